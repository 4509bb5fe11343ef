import type { ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Touch } from '@/components/Touch';
import { guardTaps } from '@/lib/tapGuard';
import { LEAVES_FOCUS } from '@/lib/textField';
import { useFullHeight } from '@/lib/viewport';
import { COLUMN, GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { BarSummary } from './BarSummary';

/** In a window lower than this, the full bar and a keyboard leave no room for the field being typed in. */
const SHORT_WINDOW = 700;
/** In one narrower than this, two keys side by side would wrap every line of the summary. */
const NARROW_WINDOW = 480;

function putKeyboardAway(): void {
  guardTaps();
  Keyboard.dismiss();
}

interface Props {
  onShowResult: () => void;
  /** Given while the keyboard is up: a decimal pad has no Next or Done of its own. */
  onNext?: () => void;
}

/** Keeps the value, method, first flag and estimate line in view while the panel is not. */
export function ResultBar({ onShowResult, onNext }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isShort = useFullHeight() < SHORT_WINDOW;
  const showResult = (): void => {
    putKeyboardAway();
    onShowResult();
  };
  const hasKeysBeside = isShort && onNext !== undefined;
  const key = !hasKeysBeside && styles.filling;

  return (
    <View
      testID="result-bar"
      style={[
        styles.bar,
        hasKeysBeside && styles.shortBar,
        { paddingBottom: GAP.tight + (onNext ? 0 : bottom) },
      ]}
    >
      <Touch
        surface="bare"
        accessibilityHint="Shows the whole result"
        style={[styles.summary, hasKeysBeside && styles.filling]}
        onPress={showResult}
      >
        <BarSummary isShort={isShort} />
      </Touch>
      {onNext && (
        <View style={[styles.keys, hasKeysBeside && width < NARROW_WINDOW && styles.stackedKeys]}>
          <Touch surface="tonal" style={key} onPress={onNext} {...LEAVES_FOCUS}>
            <AppText type="compactStrong" tone="brandInk">
              Next
            </AppText>
          </Touch>
          <Touch surface="solid" style={key} onPress={putKeyboardAway} {...LEAVES_FOCUS}>
            <AppText type="compactStrong" tone="onBrand">
              Done
            </AppText>
          </Touch>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    ...COLUMN,
    gap: GAP.hair,
    paddingTop: GAP.hair,
    paddingHorizontal: GAP.gutter,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.edge,
    backgroundColor: palette.raised,
  },
  shortBar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAP.tight },
  summary: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  keys: { flexDirection: 'row', gap: GAP.tight },
  stackedKeys: { flexDirection: 'column', gap: GAP.hair },
  filling: { flex: 1 },
}));
