import type { TextInput, TextInputProps } from "react-native";

/** A phone drops `clear()` when more keys have arrived meanwhile. */
export const CLEARING_CAN_FAIL: boolean = true;

export function softKeyboardProps(shown: boolean): TextInputProps {
  return { showSoftInputOnFocus: shown };
}

/** Keeps a hardware scanner's keys going to the field. On a phone, a tap leaves the focus there. */
export function keepKeys(_field: TextInput): () => void {
  return () => {};
}
