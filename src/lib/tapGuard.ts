import { useRef } from 'react';
import { create } from 'zustand';

/** Longer than a gloved double tap, and shorter than it takes to read a new screen and aim. */
const GUARD_MS = 330;

export const useTapsGuarded = create<boolean>(() => false);

let timer: ReturnType<typeof setTimeout> | undefined;

/** Call it when what is under the finger changes, so that the second half of a double tap does nothing. */
export function guardTaps(): void {
  useTapsGuarded.setState(true);
  clearTimeout(timer);
  timer = setTimeout(() => useTapsGuarded.setState(false), GUARD_MS);
}

/** For a control with two states, where a double tap would undo itself. Ask at each tap whether it counts. */
export function useFirstTap(): () => boolean {
  const isResting = useRef(false);
  return () => {
    if (isResting.current) return false;
    isResting.current = true;
    setTimeout(() => (isResting.current = false), GUARD_MS);
    return true;
  };
}
