const NORMAL_PX = 16;

/** React Native Web sets text in pixels, which ignore the browser's text size. */
export const UNAPPLIED_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_PX;

export function useTextScale(): number {
  return UNAPPLIED_TEXT_SCALE;
}
