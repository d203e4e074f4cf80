import * as Haptics from "expo-haptics";
import { useEffect } from "react";
import { usePreferences } from "@/preferences/preferences";
import type { Cue } from "@/scanning/feedback/cue";
import { loadSound } from "@/scanning/feedback/load-sound";
import added from "../../../assets/sounds/added.wav";
import attention from "../../../assets/sounds/attention.wav";
import duplicate from "../../../assets/sounds/duplicate.wav";
import failed from "../../../assets/sounds/failed.wav";
import found from "../../../assets/sounds/found.wav";
import misplaced from "../../../assets/sounds/misplaced.wav";
import miss from "../../../assets/sounds/miss.wav";
import read from "../../../assets/sounds/read.wav";
import waiting from "../../../assets/sounds/waiting.wav";

const SOUNDS: Record<Cue, number> = {
  read,
  added,
  attention,
  waiting,
  duplicate,
  failed,
  found,
  miss,
  misplaced,
};

/** One player a sound for the life of the app, so that no scan waits for a file to load. */
const players = new Map<number, ReturnType<typeof loadSound>>();

function playerOf(sound: number): ReturnType<typeof loadSound> {
  const player = players.get(sound) ?? loadSound(sound);
  players.set(sound, player);
  // The next cue tries again: a phone call, say, holds the audio only for a while.
  player.catch(() => players.delete(sound));
  return player;
}

async function beep(cue: Cue): Promise<void> {
  if (!usePreferences.getState().scanSound) return;
  const play = await playerOf(SOUNDS[cue]);
  await play();
}

/** After the read's own buzz, the hand feels more only when staff should look at the screen. */
async function buzz(cue: Cue): Promise<void> {
  if (cue === "read") await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  if (cue === "failed") await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  if (["attention", "duplicate", "miss", "misplaced"].includes(cue)) {
    await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  }
}

function giveFeedback(cue: Cue): void {
  // The screen shows every outcome too, so a speaker or motor that fails must not disturb a scan.
  void Promise.allSettled([beep(cue), buzz(cue)]);
}

export function useFeedback(): (cue: Cue) => void {
  const scanSound = usePreferences((preferences) => preferences.scanSound);
  useEffect(() => {
    if (scanSound) Object.values(SOUNDS).forEach((sound) => void playerOf(sound));
  }, [scanSound]);
  return giveFeedback;
}
