import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { FlagBanner } from '@/components/result/FlagBanner';
import { Touch } from '@/components/Touch';
import { ESTIMATE_ONLY } from '@/domain/disclaimer';
import { METHODS } from '@/domain/methods';
import { withUnit } from '@/format/display';
import { faultText, printTotal } from '@/format/statusText';
import { useOpenTool } from '@/state/openTool';
import { COLUMN, GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

interface Props {
  onShowResult: () => void;
  /** Given while the keyboard is up: a decimal pad has no Next or Done of its own. */
  onNext?: () => void;
}

/** Keeps the value, method, first flag and estimate line in view while the panel is not. */
export function ResultBar({ onShowResult, onNext }: Props): ReactElement | null {
  const {
    result,
    outputs: [main],
  } = useOpenTool();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!main) return null;
  const [flag, ...others] = result.flags;
  const fault = flag ? null : faultText(result);
  const showResult = (): void => {
    Keyboard.dismiss();
    onShowResult();
  };

  return (
    <View testID="result-bar" style={[styles.bar, { paddingBottom: GAP.tight + (onNext ? 0 : bottom) }]}>
      <Touch
        surface="bare"
        accessibilityHint="Shows the whole result"
        style={styles.summary}
        onPress={showResult}
      >
        <View style={styles.line}>
          <AppText type="compact" tone="inkQuiet" style={styles.label}>
            {main.label}
          </AppText>
          <AppText type="compact" tone="inkQuiet">
            {ESTIMATE_ONLY}
          </AppText>
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <AppText type="title" style={styles.shrinking}>
            {main.hasValue ? withUnit(main.text, main.unitLabel) : main.text}
          </AppText>
          <AppText type="compactStrong" tone="brandInk" style={styles.shrinking}>
            {result.methodId && METHODS[result.methodId].name}
          </AppText>
        </View>
      </Touch>
      {fault && (
        <AppText type="compactStrong" tone="faultInk">
          {result.total === null ? fault : `${printTotal(result.total)}. ${fault}`}
        </AppText>
      )}
      {flag && (
        <FlagBanner
          compact
          heading={others.length > 0 ? `${flag.heading} (+${others.length} more)` : flag.heading}
          text={flag.finding}
        />
      )}
      {onNext && (
        <View style={styles.keys}>
          <Touch surface="tonal" style={styles.key} onPress={onNext}>
            <AppText type="compactStrong" tone="brandInk">
              Next
            </AppText>
          </Touch>
          <Touch surface="solid" style={styles.key} onPress={Keyboard.dismiss}>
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
  summary: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP.tight,
  },
  wrapping: { flexWrap: 'wrap' },
  label: { flex: 1 },
  shrinking: { flexShrink: 1 },
  keys: { flexDirection: 'row', gap: GAP.tight },
  key: { flex: 1 },
}));
