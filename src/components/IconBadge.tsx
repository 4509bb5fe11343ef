import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/domain/icons';
import type { GroupId } from '@/domain/toolDef';
import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';
import { Icon } from './Icon';

export interface BadgeProps {
  icon: IconName;
  tint?: GroupId | 'brand';
}

export function IconBadge({ icon, tint = 'brand' }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tint}Wash`] }]}>
      <Icon name={icon} tone={`${tint}Ink`} />
    </View>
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
