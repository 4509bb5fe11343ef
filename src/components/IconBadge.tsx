import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/domain/icons';
import type { GroupId } from '@/domain/toolDef';
import { Box } from '@/lib/plain';
import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';
import { Icon } from './Icon';

export interface BadgeProps {
  icon: IconName;
  tint?: GroupId | 'brand';
}

export function IconBadge({ icon, tint = 'brand' }: BadgeProps): ReactElement {
  return (
    <Box style={[styles.badge, { backgroundColor: usePalette()[`${tint}Wash`] }]}>
      <Icon name={icon} tone={`${tint}Ink`} />
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
