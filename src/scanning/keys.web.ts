import type { TextInput, TextInputProps } from "react-native";
import type { KeyRelay } from "./keys";

export const CLEARING_CAN_FAIL: boolean = false;

export function softKeyboardProps(shown: boolean): TextInputProps {
  return { inputMode: shown ? "text" : "none" };
}

/**
 * A tap moves the focus to its button, which a scanner's Enter would then press. Under a sheet the
 * field is inert and cannot take the focus back, so there its keys are put in by hand.
 */
export function keepKeys(field: TextInput, relay: KeyRelay): () => void {
  function listener(event: KeyboardEvent): void {
    const { key, ctrlKey, metaKey } = event;
    if (!(field instanceof HTMLInputElement) || document.activeElement === field) return;
    const isEnding = (key === "Enter" || key === "Tab") && relay.hasText();
    const isCharacter = /^\S$/u.test(key) || (key === " " && relay.hasText());
    if (ctrlKey || metaKey || !(isEnding || isCharacter)) return;
    field.focus();
    if (isCharacter && document.activeElement === field) return;
    event.preventDefault();
    event.stopPropagation();
    if (isEnding) relay.end();
    else relay.changed((field.value += key));
  }
  field.focus();
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
}
