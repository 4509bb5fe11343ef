/** The rule for gloves: after a tap, the spot that it touched ignores a second one, whatever has come to lie there. */
import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Longer than a gloved double tap, and shorter than it takes to read a new screen and aim. */
export const DOUBLE_TAP_MS = 330;
/** A screen that comes later than this, or a change made from a keyboard, follows no tap. */
const LONGEST_TAP_MS = 1000;

interface Spot {
  x: number;
  y: number;
}

export const useGuardedSpot = create<Spot | null>(() => null);

let lastTouch: (Spot & { at: number }) | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Props for the root of a screen or sheet. They note where each touch lands, and claim none. */
export const WATCHES_TOUCHES = {
  onStartShouldSetResponderCapture: ({ nativeEvent }: GestureResponderEvent): boolean => {
    lastTouch = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: Date.now() };
    return false;
  },
};

export function guardTaps(): void {
  if (!lastTouch || Date.now() - lastTouch.at > LONGEST_TAP_MS) return;
  useGuardedSpot.setState(lastTouch, true);
  clearTimeout(timer);
  timer = setTimeout(() => useGuardedSpot.setState(null, true), DOUBLE_TAP_MS);
}
