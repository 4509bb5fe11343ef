import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ESTIMATE_ADVICE, ESTIMATE_ONLY } from '@/domain/disclaimer';
import { basisLines, faultText } from '@/format/statusText';
import { useOpenTool, type Timing } from '@/state/openTool';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Panel, Rule } from '../Panel';
import { ConstraintNote } from './ConstraintNote';
import { FlagBanner } from './FlagBanner';
import { MethodLinks } from './MethodLinks';
import { SourceRow } from './SourceRow';

function Warnings({ timing }: { timing: Timing }): ReactElement {
  const { result } = useOpenTool(timing);
  const fault = faultText(result);
  return (
    <>
      {fault && (
        <AppText testID="result-error" type="strong" tone="faultInk">
          {fault}
        </AppText>
      )}
      {result.flags.map(({ key, kind, heading, message }) => (
        <FlagBanner key={key} testID={`flag-${kind}`} heading={heading} text={message} />
      ))}
    </>
  );
}

function Status(): ReactElement | null {
  const { form, result, outputs } = useOpenTool('deferred');
  const lines = [...result.notes, ...basisLines(form, outputs)].join('\n');
  return lines === '' ? null : (
    <AppText testID="result-status" type="label" tone="inkQuiet">
      {lines}
    </AppText>
  );
}

interface Props {
  /** The timing of the main value among the children. */
  timing: Timing;
  /** Reports the part from the value down to the last flag. */
  onSummaryLayout?: (event: LayoutChangeEvent) => void;
  /** The output rows. */
  children: ReactNode;
}

/** What stands around every result: its methods, flags, constraints, estimate line and source. */
export function ResultPanel({ timing, onSummaryLayout, children }: Props): ReactElement {
  const { methods, flags } = useOpenTool(timing).result;
  const flagged = flags.length > 0;
  return (
    <Panel testID="result-panel" flagged={flagged}>
      <View style={styles.summary} onLayout={onSummaryLayout}>
        {children}
        <Rule />
        <MethodLinks />
        <Warnings timing={timing} />
      </View>
      <Status />
      <ConstraintNote />
      <AppText>
        <AppText type="strong">{ESTIMATE_ONLY}.</AppText> {ESTIMATE_ADVICE}
      </AppText>
      <Rule />
      {methods[0] && <SourceRow method={methods[0]} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ summary: { gap: GAP.tight } });
