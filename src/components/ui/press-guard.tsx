import { createContext, use, useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { create } from "zustand";
import { TOUCH } from "@/styles/theme";

// A second tap must do no more than the first. A control that deletes, confirms, picks, stops or
// closes results rests when it appears, moves or changes its meaning. And once it is pressed, or a
// sheet opens, the spot that was tapped is shielded from whatever comes to lie there.

const REST_MS = 500;
/** A browser sends its click a moment after the finger has left. */
const CLICK_MS = 100;

interface Spot {
  x: number;
  y: number;
}

const useShield = create<{ spot: Spot | null }>(() => ({ spot: null }));
let lastTap: (Spot & { at: number }) | null = null;
let lowering: ReturnType<typeof setTimeout> | undefined;

function noteTap(event: GestureResponderEvent | undefined): void {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A key or a screen reader presses from nowhere.
  lastTap = x > 0 || y > 0 ? { x, y, at: Date.now() } : null;
}

export function shieldLastTap(): void {
  const left = lastTap ? lastTap.at + REST_MS - Date.now() : 0;
  if (left <= 0) return;
  useShield.setState({ spot: lastTap });
  clearTimeout(lowering);
  lowering = setTimeout(() => useShield.setState({ spot: null }), left);
}

/** Lies over the whole app. */
export function TapShield(): ReactNode {
  const { spot } = useShield();
  if (!spot) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: spot.x - TOUCH / 2, top: spot.y - TOUCH / 2 }]}
    />
  );
}

/** Names the row that controls stand in, and its place. They rest when that changes. */
export const GuardPlace = createContext("");

/** True for a guarded control, or a text that changes when its meaning does. */
export type Guard = boolean | string;

interface Press {
  resting: boolean;
  onPressIn: () => void;
  onPressOut: () => void;
  onPress: (event?: GestureResponderEvent) => void;
}

/** A press does what the control meant when the finger came down, whatever arrives meanwhile. */
export function usePress(action: (() => void) | undefined, guard: Guard = false): Press {
  const place = guard === false ? null : use(GuardPlace);
  const meaning = place === null ? null : `${place}/${guard}`;
  const [state, setState] = useState({ meaning, rested: false });
  if (state.meaning !== meaning) setState({ meaning, rested: false });
  const [held, setHeld] = useState(false);
  const begun = useRef<typeof action>(undefined);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (meaning === null) return undefined;
    const timer = setTimeout(() => setState({ meaning, rested: true }), REST_MS);
    return () => clearTimeout(timer);
  }, [meaning]);

  function end(): void {
    clearTimeout(release.current);
    begun.current = undefined;
    setHeld(false);
  }

  return {
    resting: meaning !== null && !state.rested && !held,
    onPressIn() {
      clearTimeout(release.current);
      begun.current = action;
      setHeld(meaning !== null);
    },
    onPressOut() {
      if (begun.current) release.current = setTimeout(end, CLICK_MS);
    },
    onPress(event) {
      const meant = begun.current ?? action;
      end();
      noteTap(event);
      if (meaning !== null) shieldLastTap();
      meant?.();
    },
  };
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: TOUCH, height: TOUCH },
});
