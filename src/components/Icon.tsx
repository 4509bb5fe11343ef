import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import type { IconName } from '@/domain/icons';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const ICON_FONT_FILES = MaterialCommunityIcons.font;

/** Always decoration: the control that holds it carries the name. */
export const Icon = memo(function Icon({ name, tone = 'brandInk', size = 24 }: Props): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});
