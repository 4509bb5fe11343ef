import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/lib/announce';
import { guardTaps } from '@/lib/tapGuard';
import { showToast, useToastStore } from '@/state/toast';
import { GAP, RADIUS, TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { Touch } from './Touch';

const SHOWN_MS = { plain: 2500, withUndo: 6000 };

/** At the top, where neither the keyboard nor the result bar covers it, and clear of the Back button. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    announce(toast.text);
    const timer = setTimeout(() => showToast(null), toast.undo ? SHOWN_MS.withUndo : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const undo = (): void => {
    guardTaps();
    toast.undo?.();
    showToast(null);
  };
  return (
    <View testID="toast" style={[styles.toast, { top: top + GAP.hair }]}>
      <AppText type="compactStrong" tone="toastInk" style={styles.text}>
        {toast.text}
      </AppText>
      {toast.undo && (
        <Touch style={styles.undo} onPress={undo}>
          <AppText type="compactStrong" tone="brandInk">
            Undo
          </AppText>
        </Touch>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: TARGET.main,
    right: GAP.tight,
    minHeight: TARGET.main,
    flexDirection: 'row',
    alignItems: 'center',
    padding: GAP.hair,
    borderRadius: RADIUS.control,
    backgroundColor: palette.toastFill,
  },
  text: { flex: 1, paddingHorizontal: GAP.snug },
  undo: { paddingHorizontal: GAP.gutter, borderRadius: RADIUS.note },
}));
