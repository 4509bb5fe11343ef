import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { ICON_GLYPHS, type IconName } from '@/domain/icons';
import type { FontName } from '@/theme/fonts';
import type { Tone } from '@/theme/palettes';
import { useTextTones } from '@/theme/theme';

const sized = (fontSize: number): { fontFamily: string; fontSize: number } => ({
  fontFamily: 'MaterialDesignIcons' satisfies FontName,
  fontSize,
});

const SIZES = StyleSheet.create({ small: sized(18), medium: sized(22), large: sized(26), logo: sized(40) });

interface Props {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** Always decoration: the control that holds it carries the name. */
export function Icon({ name, tone = 'brandInk', size = 'large' }: Props): ReactElement {
  const tones = useTextTones();
  return (
    <Text aria-hidden allowFontScaling={false} style={[SIZES[size], tones[tone]]}>
      {String.fromCodePoint(ICON_GLYPHS[name])}
    </Text>
  );
}
