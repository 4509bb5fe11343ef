import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/domain/icons';
import { GAP, RADIUS, TARGET } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touch, type Surface } from './Touch';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  surface?: Surface;
  disabled?: boolean;
}

const INKS: Partial<Record<Surface, Tone>> = { solid: 'onBrand', danger: 'faultInk' };

export function ActionButton({ label, icon, surface = 'panel', ...rest }: Props): ReactElement {
  const tone = rest.disabled ? 'inkQuiet' : (INKS[surface] ?? 'brandInk');
  return (
    <Touch surface={surface} style={styles.button} {...rest}>
      {icon && <Icon name={icon} tone={tone} size="medium" />}
      <AppText type="row" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}

/** Buttons side by side, or stacked where they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function RoundButton({ label, icon, ...rest }: Props & { icon: IconName }): ReactElement {
  return (
    <Touch aria-label={label} style={styles.round} {...rest}>
      <Icon name={icon} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET.main,
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: GAP.snug,
    paddingVertical: GAP.tight,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.tight },
  round: { borderRadius: RADIUS.round },
});
