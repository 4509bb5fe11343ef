import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/lib/announce';
import { guardTaps } from '@/lib/tapGuard';
import { endUndo, showToast, useToastStore } from '@/state/toast';
import { GAP, RADIUS, TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { Touch } from './Touch';

const SHOWN_MS = { message: 2500, undo: 10_000 };

const hideMessage = (): void => showToast(null);

function useShownFor(toast: { text: string } | null, milliseconds: number, hide: () => void): void {
  useEffect(() => {
    if (!toast) return;
    announce(toast.text);
    const timer = setTimeout(() => hide(), milliseconds);
    return () => clearTimeout(timer);
  }, [toast, milliseconds, hide]);
}

/**
 * At the top, where neither the keyboard nor the result bar covers it, and clear of the Back button. Undo lies over its
 * tool's title, where there is nothing else to press. A message lets taps through.
 */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { message, undo } = useToastStore();
  useShownFor(message, SHOWN_MS.message, hideMessage);
  useShownFor(undo, SHOWN_MS.undo, endUndo);
  if (!message && !undo) return null;

  const restore = (): void => {
    guardTaps();
    undo?.restore();
  };
  return (
    <View style={[styles.stack, { top: top + GAP.hair }]}>
      {undo && (
        <View testID="toast" style={styles.toast}>
          <AppText type="compactStrong" tone="toastInk" style={styles.text}>
            {undo.text}
          </AppText>
          <Touch style={styles.undo} onPress={restore}>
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
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: {
    position: 'absolute',
    left: TARGET.main,
    right: GAP.tight,
    gap: GAP.hair,
    pointerEvents: 'box-none',
  },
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
