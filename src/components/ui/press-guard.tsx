import { createContext, use, useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable, StyleSheet, type GestureResponderEvent, type ViewStyle } from "react-native";
import { create } from "zustand";
import { TOUCH } from "@/styles/theme";

// A second tap must do no more than the first. A control that deletes, confirms, picks, stops or
// closes results rests when it appears, moves or changes its meaning. And once it is pressed, or a
// sheet opens or closes, the spot that was tapped is shielded from whatever comes to lie there.

const REST_MS = 500;
/** A browser sends its click a moment after the finger has left. */
const CLICK_MS = 300;

interface Spot {
  x: number;
  y: number;
}

const useShield = create<{ spot: Spot | null }>(() => ({ spot: null }));
let lastTap: (Spot & { at: number }) | null = null;
let lowering: ReturnType<typeof setTimeout> | undefined;

/** Null for a key or a screen reader, which press from nowhere. */
function spotOf(event: GestureResponderEvent | undefined): Spot | null {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return x > 0 || y > 0 ? { x, y } : null;
}

function noteTap(spot: Spot | null): void {
  lastTap = spot && { ...spot, at: performance.now() };
}

export function shieldLastTap(): void {
  const left = lastTap ? lastTap.at + REST_MS - performance.now() : 0;
  if (left <= 0) return;
  useShield.setState({ spot: lastTap });
  clearTimeout(lowering);
  lowering = setTimeout(() => useShield.setState({ spot: null }), left);
}

/** A busy phone picks the second tap's target before it has drawn the shield. */
function isShielded(tap: Spot | null): boolean {
  const { spot } = useShield.getState();
  if (!tap || !spot) return false;
  return Math.max(Math.abs(tap.x - spot.x), Math.abs(tap.y - spot.y)) < TOUCH / 2;
}

/** Takes a tap and does nothing, so that neither a parent nor what lies behind gets it. */
export function TapCatch({ style = StyleSheet.absoluteFill }: { style?: ViewStyle }): ReactNode {
  return (
    <Pressable
      testID="tap-catch"
      aria-hidden
      accessible={false}
      focusable={false}
      tabIndex={-1}
      style={style}
    />
  );
}

/** Lies over the whole app. */
export function TapShield(): ReactNode {
  const { spot } = useShield();
  if (!spot) return null;
  const corner = { left: spot.x - TOUCH / 2, top: spot.y - TOUCH / 2 };
  return <TapCatch style={{ position: "absolute", width: TOUCH, height: TOUCH, ...corner }} />;
}

/** Names the row that controls stand in, and its place. They rest when that changes. */
export const GuardPlace = createContext("");

/** True for a guarded control, or a text that changes when its meaning does. */
export type Guard = boolean | string;

function useResting(guard: Guard): boolean {
  const meaning = guard === false ? null : `${use(GuardPlace)}/${guard}`;
  const [state, setState] = useState({ meaning, rested: false });
  if (state.meaning !== meaning) setState({ meaning, rested: false });
  useEffect(() => {
    if (meaning === null) return undefined;
    const timer = setTimeout(() => setState({ meaning, rested: true }), REST_MS);
    return () => clearTimeout(timer);
  }, [meaning]);
  return meaning !== null && !state.rested;
}

/** A pressable's props. While `disabled`, it would let taps through, and so holds a `TapCatch`. */
interface Press {
  disabled: boolean;
  onPressIn: (event?: GestureResponderEvent) => void;
  onPressOut: () => void;
  onPress: (event?: GestureResponderEvent) => void;
  onFocus: () => void;
  onBlur: () => void;
}

/** A press does what the control meant when the finger came down, whatever arrives meanwhile. */
export function usePress(action?: () => void, guard: Guard = false, disabled = false): Press {
  const resting = useResting(guard);
  const offered = resting || disabled ? undefined : action;
  const [held, setHeld] = useState(false);
  // Disabling would take the focus from someone who works by keys.
  const [keyed, setKeyed] = useState(false);
  const begun = useRef<{ meant: typeof action }>(null);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);

  function end(): void {
    clearTimeout(release.current);
    begun.current = null;
    setHeld(false);
  }

  return {
    disabled: !held && (disabled || (resting && !keyed)),
    onPressIn(event) {
      clearTimeout(release.current);
      begun.current = { meant: isShielded(spotOf(event)) ? undefined : offered };
      setHeld(true);
    },
    onPressOut() {
      if (begun.current) release.current = setTimeout(end, CLICK_MS);
    },
    onPress(event) {
      const meant = begun.current ? begun.current.meant : offered;
      end();
      if (!meant) return;
      noteTap(spotOf(event));
      if (guard !== false) shieldLastTap();
      meant();
    },
    onFocus: () => setKeyed(begun.current === null),
    onBlur: () => setKeyed(false),
  };
}
