import { StyleSheet, type TextStyle } from 'react-native';
import type { FontName } from './fonts';
import { UNAPPLIED_TEXT_SCALE } from './textScale';

type Step = readonly [family: FontName, size: number, lineHeight: number, maxScale: number];

/** Text that is already large, or that must leave room for the keyboard, grows less with the user's text size. */
const STEPS = {
  result: ['Onest-Bold', 48, 56, 1.2],
  display: ['Onest-SemiBold', 34, 40, 1.2],
  title: ['Onest-SemiBold', 24, 30, 1.3],
  entry: ['Onest-SemiBold', 24, 30, 1.6],
  heading: ['Onest-SemiBold', 20, 26, 1.7],
  row: ['Onest-SemiBold', 17, 22, 1.65],
  body: ['Onest-Regular', 16, 22, 2],
  strong: ['Onest-SemiBold', 16, 22, 1.75],
  label: ['Onest-Medium', 14, 19, 2],
  compact: ['Onest-Medium', 14, 18, 1.3],
  compactStrong: ['Onest-Bold', 15, 19, 1.3],
} as const satisfies Record<string, Step>;

export type TypeStep = keyof typeof STEPS;

/** Above this text size, rows give up their icons or stack their parts. */
export const LARGE_TEXT_SCALE = 1.4;

export function maxScaleOf(step: TypeStep): number {
  return STEPS[step][3];
}

/** Without a line height, which misplaces the text of an input. */
export function inputType(step: TypeStep): TextStyle {
  const [fontFamily, size] = STEPS[step];
  const fontSize = size * Math.min(UNAPPLIED_TEXT_SCALE, maxScaleOf(step));
  return { fontFamily, fontSize };
}

/** Scaled here, since Android caps a font's growth but not that of its line height. */
function textType(step: TypeStep, textScale: number): TextStyle {
  const [fontFamily, size, lineHeight, maxScale] = STEPS[step];
  const scale = Math.min(textScale, maxScale);
  return { fontFamily, fontSize: size * scale, lineHeight: lineHeight * scale };
}

type TextTypes = Record<string, TextStyle>;

const sheets: Record<number, TextTypes> = {};

/** Every step at one text size. */
export function textTypes(scale: number): TextTypes {
  return (sheets[scale] ??= StyleSheet.create(
    Object.fromEntries(Object.keys(STEPS).map((step) => [step, textType(step as TypeStep, scale)])),
  ));
}
