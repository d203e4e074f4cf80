import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

/** Resolves to a function that plays the sound from its start. */
export async function loadSound(asset: number): Promise<() => Promise<void>> {
  // iOS is silent in silent mode unless told otherwise, whatever the documented default.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  // Without this option iOS closes and reopens its audio session around each sound.
  const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
  return async () => {
    // A finished player stays at its end, and iOS may seek anywhere unless its tolerance is zero.
    await player.seekTo(0, 0, 0);
    player.play();
  };
}
