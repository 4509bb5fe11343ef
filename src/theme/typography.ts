import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';
import { UNAPPLIED_TEXT_SCALE } from './textScale';

/** One family for each weight, since Android ignores `fontWeight` on a bundled font. */
export const FONT_FILES = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold, Onest_700Bold };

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

/** Live numbers keep their width as they change. In a sentence, a tabular 1 looks like a gap. */
const FOR_NUMBERS: readonly TypeStep[] = ['result', 'entry', 'heading'];

/** Above this text size, rows give up their icons or stack their parts. */
export const LARGE_TEXT_SCALE = 1.4;

export function maxScaleOf(step: TypeStep): number {
  return STEPS[step][3];
}

/** Without a line height, which misplaces the text of an input. */
export function inputType(step: TypeStep): TextStyle {
  const [fontFamily, size] = STEPS[step];
  const fontSize = size * Math.min(UNAPPLIED_TEXT_SCALE, maxScaleOf(step));
  return { fontFamily, fontSize, fontVariant: FOR_NUMBERS.includes(step) ? ['tabular-nums'] : undefined };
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
