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
