import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { FlagBanner } from '@/components/result/FlagBanner';
import { Touch } from '@/components/Touch';
import { ESTIMATE_ONLY } from '@/domain/disclaimer';
import { printOutput } from '@/format/outputText';
import { faultText, printTotal } from '@/format/statusText';
import { useOpenTool } from '@/state/openTool';
import { COLUMN, GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

/** A bare string, which React updates without redrawing the controls around it. */
function Live({ part }: { part: 'label' | 'value' | 'method' }): string | null {
  const {
    result,
    outputs: [main],
  } = useOpenTool();
  if (!main || !result.methods[0]) return null;
  return { label: main.label, value: printOutput(main), method: result.methods[0].name }[part];
}

function FirstWarning(): ReactElement | null {
  const { result } = useOpenTool();
  const [flag, ...others] = result.flags;
  if (flag) {
    const heading = others.length > 0 ? `${flag.heading} (+${others.length} more)` : flag.heading;
    return <FlagBanner compact heading={heading} text={flag.finding} />;
  }
  const fault = faultText(result);
  return fault === null ? null : (
    <AppText type="compactStrong" tone="faultInk">
      {result.total === null ? fault : `${printTotal(result.total)}. ${fault}`}
    </AppText>
  );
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
            <Live part="label" />
          </AppText>
          <AppText type="compact" tone="inkQuiet">
            {ESTIMATE_ONLY}
          </AppText>
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <AppText type="title" style={styles.shrinking}>
            <Live part="value" />
          </AppText>
          <AppText type="compactStrong" tone="brandInk" style={styles.shrinking}>
            <Live part="method" />
          </AppText>
        </View>
      </Touch>
      <FirstWarning />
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
