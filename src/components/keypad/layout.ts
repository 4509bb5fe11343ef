import { TARGET } from '@/theme/metrics';

export const KEY_GAP = 6;

const FOUR_ROWS = ['1 2 3 back', '4 5 6 clear', '7 8 9 next', '- 0 . done'].map((row) => row.split(' '));
const TWO_ROWS = ['1 2 3 4 5 - back next', '6 7 8 9 0 . clear done'].map((row) => row.split(' '));

/** Under this, a window on its side has no room for four rows and a field. */
const SHORT_WINDOW = 520;

interface Size {
  width: number;
  height: number;
}

export function keyRows({ width, height }: Size): readonly string[][] {
  return height < SHORT_WINDOW && width > height ? TWO_ROWS : FOUR_ROWS;
}

export function keypadHeight(window: Size): number {
  return keyRows(window).length * (TARGET.least + KEY_GAP) + KEY_GAP;
}
