import { Asset } from "expo-asset";

/**
 * Browsers refuse sound until the page has been touched. expo-audio drops the promise that says so,
 * which would leave an unhandled rejection for each scan.
 */
export async function loadSound(asset: number): Promise<() => Promise<void>> {
  const audio = new Audio(Asset.fromModule(asset).uri);
  return async () => {
    audio.currentTime = 0;
    await audio.play();
  };
}
