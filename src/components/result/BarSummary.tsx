import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ESTIMATE_ONLY } from '@/domain/disclaimer';
import { barOutputs } from '@/format/barText';
import { marksInBrief } from '@/format/markText';
import { printOutput } from '@/format/outputText';
import { faultText, printTotal } from '@/format/statusText';
import { useToolResult, type FormAndResult } from '@/state/toolResult';
import { useTextScale } from '@/theme/textScale';
import { AppText } from '../AppText';
import { FaultLine } from './FaultLine';
import { FlagBanner } from './FlagBanner';
import { Live, LiveLine } from './Live';

function mainLabel({ form, outputs }: FormAndResult): string | undefined {
  return form.tool.listsUnits ? undefined : outputs[0]?.output.label;
}

/** A value of more characters than this is set small, to stay on one line. */
const LONG_VALUE = 15;

function MainValue(): ReactElement {
  const text = useToolResult(({ form, outputs }) => {
    const { main } = barOutputs(form, outputs);
    return main ? printOutput(main) : '';
  });
  return (
    <AppText testID="bar-value" type={text.length > LONG_VALUE ? 'compactStrong' : 'title'}>
      {text}
    </AppText>
  );
}

function secondOutput({ form, outputs }: FormAndResult): string | undefined {
  const { second } = barOutputs(form, outputs);
  return second && `${second.output.label} ${printOutput(second)}`;
}

function methodLine({
  result: {
    methods: [main],
  },
}: FormAndResult): string {
  return main ? `${main.shortName ?? main.name} · ${ESTIMATE_ONLY}` : ESTIMATE_ONLY;
}

function faultUnlessFlagged({ result }: FormAndResult): string | null {
  const fault = result.flags.length > 0 ? null : faultText(result);
  return fault && result.total !== null ? `${printTotal(result.total)}. ${fault}` : fault;
}

function FirstFlag({ isFull }: { isFull: boolean }): ReactElement | undefined {
  const banner = useToolResult(({ result: { flags } }) => {
    const [flag, ...others] = flags;
    return (
      flag && {
        heading: others.length > 0 ? `${flag.heading} (+${others.length} more)` : flag.heading,
        text: isFull ? flag.finding : undefined,
      }
    );
  });
  return banner && <FlagBanner compact style={styles.wide} {...banner} />;
}

/** The parts of the result bar. In a wide window they share one line. */
export function BarSummary({ isFull }: { isFull: boolean }): ReactElement {
  return (
    <>
      <View style={styles.value}>
        {isFull && <LiveLine type="compact" tone="inkQuiet" text={mainLabel} />}
        <MainValue />
      </View>
      <View style={[styles.basis, { flexBasis: 130 * useTextScale() }]}>
        <AppText type="compact" tone="brandInk">
          <Live text={methodLine} />
        </AppText>
        <LiveLine
          testID="bar-examples"
          type="compact"
          tone="inkQuiet"
          text={({ result }) => (result.value === null && !isFull ? null : marksInBrief(result))}
        />
      </View>
      {isFull && (
        <LiveLine testID="bar-second" type="compactStrong" style={styles.wide} text={secondOutput} />
      )}
      <FaultLine type="compactStrong" style={styles.wide} text={faultUnlessFlagged} />
      <FirstFlag isFull={isFull} />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, maxWidth: '100%' },
  basis: { flexGrow: 1, flexShrink: 1 },
  wide: { flexGrow: 1, flexShrink: 1, flexBasis: 280, marginTop: 0 },
});
