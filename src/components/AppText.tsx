import type { ReactElement } from 'react';
import { keepUnitsWhole } from '@/format/unbroken';
import { Words, type WordsProps } from '@/lib/plain';
import type { Tone } from '@/theme/palettes';
import { useTextScale } from '@/theme/textScale';
import { useTextTones } from '@/theme/theme';
import { textTypes, type TypeStep } from '@/theme/typography';

interface Props extends WordsProps {
  type?: TypeStep;
  tone?: Tone;
}

export function AppText({ type = 'body', tone = 'ink', style, children, ...rest }: Props): ReactElement {
  const tones = useTextTones();
  const types = textTypes(useTextScale());
  return (
    <Words allowFontScaling={false} style={[types[type], tones[tone], style]} {...rest}>
      {typeof children === 'string' ? keepUnitsWhole(children) : children}
    </Words>
  );
}
