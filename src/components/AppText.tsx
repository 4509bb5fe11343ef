import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { keepUnitsWhole } from '@/format/unbroken';
import type { Tone } from '@/theme/palettes';
import { useTextTones } from '@/theme/theme';
import { maxScaleOf, TEXT_TYPES, type TypeStep } from '@/theme/typography';

interface Props extends TextProps {
  type?: TypeStep;
  tone?: Tone;
}

export function AppText({ type = 'body', tone = 'ink', style, children, ...rest }: Props): ReactElement {
  const tones = useTextTones();
  return (
    <Text maxFontSizeMultiplier={maxScaleOf(type)} style={[TEXT_TYPES[type], tones[tone], style]} {...rest}>
      {typeof children === 'string' ? keepUnitsWhole(children) : children}
    </Text>
  );
}
