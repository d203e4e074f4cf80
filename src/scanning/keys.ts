import type { TextInput, TextInputProps } from "react-native";

/** A phone drops `clear()` when more keys have arrived meanwhile. */
export const CLEARING_CAN_FAIL: boolean = true;

export function softKeyboardProps(shown: boolean): TextInputProps {
  return { showSoftInputOnFocus: shown };
}

/** Android runs a focus command before the props that were sent with it. */
const PROPS_ARRIVE_MS = 100;

/** For keys that cannot reach the field by themselves. */
export interface KeyRelay {
  changed: (text: string) => void;
  hasText: () => boolean;
  end: () => void;
}

/** Gives the field a hardware scanner's keys. On a phone they stay there, also under a sheet. */
export function keepKeys(field: TextInput, _relay: KeyRelay): () => void {
  const timer = setTimeout(() => field.focus(), PROPS_ARRIVE_MS);
  return () => clearTimeout(timer);
}
