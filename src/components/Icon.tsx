import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactElement } from 'react';
import { ICON_GLYPHS, type IconName } from '@/domain/icons';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

const Glyph = createIconSet(
  ICON_GLYPHS,
  'material-community',
  require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
);

export const ICON_FONT_FILES = Glyph.font;

/** Always decoration: the control that holds it carries the name. */
export const Icon = memo(function Icon({ name, tone = 'brandInk', size = 24 }: Props): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});
