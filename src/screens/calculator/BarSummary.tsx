import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FaultLine } from '@/components/result/FaultLine';
import { FlagBanner } from '@/components/result/FlagBanner';
import { Live, LiveLine } from '@/components/result/Live';
import { ESTIMATE_ONLY } from '@/domain/disclaimer';
import { marksInBrief } from '@/format/markText';
import { printOutput } from '@/format/outputText';
import { faultText, printTotal } from '@/format/statusText';
import { keepUnitsWhole } from '@/format/unbroken';
import { useToolResult, type FormAndResult } from '@/state/toolResult';
import { GAP } from '@/theme/metrics';

function secondOutput({ outputs }: FormAndResult): string | undefined {
  const second = outputs.find(({ output, hasValue }, index) => index > 0 && output.inBar && hasValue);
  return second && `${second.output.label} ${printOutput(second)}`;
}

function faultUnlessFlagged({ result }: FormAndResult): string | null {
  const fault = result.flags.length > 0 ? null : faultText(result);
  return fault && result.total !== null ? `${printTotal(result.total)}. ${fault}` : fault;
}

function FirstFlag({ isShort }: { isShort: boolean }): ReactElement | undefined {
  const banner = useToolResult(({ result: { flags } }) => {
    const [flag, ...others] = flags;
    return (
      flag && {
        heading: others.length > 0 ? `${flag.heading} (+${others.length} more)` : flag.heading,
        text: isShort ? undefined : flag.finding,
      }
    );
  });
  return banner && <FlagBanner compact {...banner} />;
}

/** The result in a few lines. A short window gets a flag's heading alone. */
export function BarSummary({ isShort }: { isShort: boolean }): ReactElement {
  return (
    <>
      <View style={styles.line}>
        <AppText type="compact" tone="inkQuiet" style={styles.label}>
          <Live text={({ outputs }) => outputs[0]?.output.label} />
        </AppText>
        <AppText type="compact" tone="inkQuiet">
          {ESTIMATE_ONLY}
        </AppText>
      </View>
      <View style={[styles.line, styles.wrapping]}>
        <AppText type="title" style={styles.shrinking}>
          <Live text={({ outputs: [main] }) => main && keepUnitsWhole(printOutput(main))} />
        </AppText>
        <AppText type="compactStrong" tone="brandInk" style={styles.shrinking}>
          <Live text={({ result }) => result.methods[0]?.name} />
        </AppText>
      </View>
      <LiveLine testID="bar-second" type="compactStrong" text={secondOutput} />
      <LiveLine
        testID="bar-examples"
        type="compact"
        tone="inkQuiet"
        text={({ result }) => marksInBrief(result)}
      />
      <FaultLine type="compactStrong" text={faultUnlessFlagged} />
      <FirstFlag isShort={isShort} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP.tight,
  },
  wrapping: { flexWrap: 'wrap' },
  label: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
