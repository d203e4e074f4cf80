import type { TextInput, TextInputProps } from "react-native";

export const CLEARING_CAN_FAIL: boolean = false;

export function softKeyboardProps(shown: boolean): TextInputProps {
  return { inputMode: shown ? "text" : "none" };
}

/** A tap moves the focus to its button, which a scanner's Enter would then press. */
export function keepKeys(field: TextInput): () => void {
  function listener({ key, ctrlKey, metaKey }: KeyboardEvent): void {
    if (/^\S$/u.test(key) && !ctrlKey && !metaKey) field.focus();
  }
  field.focus();
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
}
