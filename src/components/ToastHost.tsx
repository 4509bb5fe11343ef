import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToastStore } from '@/state/toast';
import { GAP, RADIUS, TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { OverTitle } from './OverTitle';
import { Touch } from './Touch';

/** At the top, where neither the keypad nor the result bar covers it. A message lets taps through. */
export function ToastHost({ isOverHeader }: { isOverHeader: boolean }): ReactElement | null {
  const styles = useStyles();
  const { message, undo } = useToastStore();
  if (!message && !undo) return null;
  return (
    <OverTitle isOverHeader={isOverHeader}>
      {undo && (
        <View testID="toast" style={styles.toast}>
          <AppText type="compactStrong" tone="toastInk" style={styles.text}>
            {undo.text}
          </AppText>
          <Touch style={styles.undo} onPress={undo.restore}>
            <AppText type="compactStrong" tone="brandInk">
              Undo
            </AppText>
          </Touch>
        </View>
      )}
      {message && (
        <View testID={undo ? 'toast-message' : 'toast'} style={[styles.toast, styles.untouchable]}>
          <AppText type="compactStrong" tone="toastInk" style={[styles.text, styles.untouchable]}>
            {message.text}
          </AppText>
        </View>
      )}
    </OverTitle>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    minHeight: TARGET.main,
    flexDirection: 'row',
    alignItems: 'center',
    padding: GAP.hair,
    borderRadius: RADIUS.control,
    backgroundColor: palette.toastFill,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingHorizontal: GAP.snug },
  undo: { paddingHorizontal: GAP.gutter, borderRadius: RADIUS.note },
}));
