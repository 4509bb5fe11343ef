import { StyleSheet, type TextStyle } from 'react-native';
import type { FONT_FILES } from './fonts';
import { UNAPPLIED_TEXT_SCALE } from './textScale';

type Step = readonly [family: keyof typeof FONT_FILES, size: number, lineHeight: number, maxScale: number];

/** Text that is already large, or that must leave room for the keyboard, grows less with the user's text size. */
const STEPS = {
  result: ['Onest_700Bold', 48, 56, 1.2],
  display: ['Onest_600SemiBold', 34, 40, 1.2],
  title: ['Onest_600SemiBold', 24, 30, 1.3],
  entry: ['Onest_600SemiBold', 24, 30, 1.6],
  heading: ['Onest_600SemiBold', 20, 26, 1.7],
  row: ['Onest_600SemiBold', 17, 22, 1.65],
  body: ['Onest_400Regular', 16, 22, 2],
  strong: ['Onest_600SemiBold', 16, 22, 1.75],
  label: ['Onest_500Medium', 14, 19, 2],
  compact: ['Onest_500Medium', 14, 18, 1.3],
  compactStrong: ['Onest_700Bold', 15, 19, 1.3],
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

function textType(step: TypeStep): TextStyle {
  return {
    ...inputType(step),
    lineHeight: STEPS[step][2] * Math.min(UNAPPLIED_TEXT_SCALE, maxScaleOf(step)),
  };
}

export const TEXT_TYPES = StyleSheet.create(
  Object.fromEntries(Object.keys(STEPS).map((step) => [step, textType(step as TypeStep)])) as Record<
    TypeStep,
    TextStyle
  >,
);
