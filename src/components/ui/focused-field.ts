import { TextInput, type NativeMethods } from "react-native";

export function focusedField(): Pick<NativeMethods, "measureLayout" | "blur"> | null {
  return TextInput.State.currentlyFocusedInput();
}
