import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { guardTaps } from '@/lib/tapGuard';
import { KEEPS_FOCUS } from '@/lib/textInput';
import { leaveField } from '@/state/openField';
import { GAP, RADIUS, TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

export type Surface = 'panel' | 'tonal' | 'solid' | 'danger' | 'bare';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  surface?: Surface;
  style?: StyleProp<ViewStyle>;
  /** It stays where it is and counts every tap. Any other control guards the spot that was tapped. */
  repeats?: boolean;
  /** It serves the open field. Any other control leaves that field. */
  servesField?: boolean;
}

/** The base of every control: a glove-sized, outlined row that changes colour while held. */
export function Touch(props: TouchProps): ReactElement {
  const { surface = 'panel', style, disabled, repeats, servesField, onPress, ...rest } = props;
  const styles = useStyles();
  const held = surface === 'solid' ? styles.solidHeld : surface === 'danger' ? styles.panel : styles.held;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.base,
        disabled ? styles.disabled : styles[surface],
        style,
        pressed && held,
      ]}
      onPress={(event) => {
        if (!repeats) guardTaps();
        if (!servesField) leaveField();
        onPress?.(event);
      }}
      {...(servesField && KEEPS_FOCUS)}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  base: {
    minHeight: TARGET.least,
    minWidth: TARGET.least,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.tight,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
  },
  panel: { backgroundColor: palette.panel },
  tonal: { backgroundColor: palette.brandWash },
  solid: { backgroundColor: palette.brand, borderColor: palette.brand },
  danger: { backgroundColor: palette.faultFill, borderColor: palette.faultEdge },
  bare: { borderWidth: 0, borderRadius: RADIUS.badge },
  disabled: { borderStyle: 'dashed' },
  held: { backgroundColor: palette.pressed },
  solidHeld: { backgroundColor: palette.brandPressed },
}));
