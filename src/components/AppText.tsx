import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { PALETTES, type Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';
import { maxScaleOf, TEXT_TYPES, type TypeStep } from '@/theme/typography';

interface Props extends TextProps {
  type?: TypeStep;
  tone?: Tone;
}

const TEXT_TONES = (Object.keys(PALETTES.dark) as Tone[]).filter((tone) => /ink|text|^on/i.test(tone));

const useTones = themedStyles((palette) =>
  Object.fromEntries(TEXT_TONES.map((tone) => [tone, { color: palette[tone] }])),
);

export function AppText({ type = 'body', tone = 'ink', style, ...rest }: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={maxScaleOf(type)}
      style={[TEXT_TYPES[type], useTones()[tone], style]}
      {...rest}
    />
  );
}
