import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { keepUnitsWhole } from '@/format/unbroken';
import type { Tone } from '@/theme/palettes';
import { useTextScale } from '@/theme/textScale';
import { useTextTones } from '@/theme/theme';
import { textTypes, type TypeStep } from '@/theme/typography';

interface Props extends TextProps {
  type?: TypeStep;
  tone?: Tone;
}

export function AppText({ type = 'body', tone = 'ink', style, children, ...rest }: Props): ReactElement {
  const tones = useTextTones();
  const types = textTypes(useTextScale());
  return (
    <Text allowFontScaling={false} style={[types[type], tones[tone], style]} {...rest}>
      {typeof children === 'string' ? keepUnitsWhole(children) : children}
    </Text>
  );
}
