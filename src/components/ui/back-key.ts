import { BackHandler } from "react-native";

/** Takes over Android's back key, until the returned function is called. */
export function onBackKey(handle: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    handle();
    return true;
  });
  return () => subscription.remove();
}
