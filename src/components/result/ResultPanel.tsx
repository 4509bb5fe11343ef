import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ESTIMATE_ADVICE, ESTIMATE_ONLY } from '@/domain/disclaimer';
import { METHODS } from '@/domain/methods';
import { basisLines, faultText, statusLines } from '@/format/statusText';
import type { OutputText } from '@/format/outputText';
import type { OpenTool } from '@/state/useTool';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Panel, Rule } from '../Panel';
import { ConstraintNote } from './ConstraintNote';
import { FlagBanner } from './FlagBanner';
import { MethodLinks } from './MethodLinks';
import { SourceRow } from './SourceRow';

interface Props {
  open: OpenTool;
  outputs: readonly OutputText[];
  /** Reports the part from the value down to the last flag. */
  onSummaryLayout?: (event: LayoutChangeEvent) => void;
  /** The output rows. */
  children: ReactNode;
}

const ESTIMATE_LINE = (
  <AppText>
    <AppText type="strong">{ESTIMATE_ONLY}.</AppText> {ESTIMATE_ADVICE}
  </AppText>
);

/** What stands around every result: its methods, flags, constraints, estimate line and source. */
export function ResultPanel({
  open: { form, result },
  outputs,
  onSummaryLayout,
  children,
}: Props): ReactElement {
  const fault = faultText(result);
  const status = [...statusLines(form, result), ...basisLines(form, outputs)];
  return (
    <Panel testID="result-panel" flagged={result.flags.length > 0}>
      <View testID="result-summary" style={styles.summary} onLayout={onSummaryLayout}>
        {children}
        <Rule />
        <MethodLinks methodIds={result.methodIds} toolId={form.tool.id} />
        {fault && (
          <AppText testID="result-error" type="strong" tone="faultInk">
            {fault}
          </AppText>
        )}
        {result.flags.map(({ key, kind, heading, message }) => (
          <FlagBanner key={key} testID={`flag-${kind}`} heading={heading} text={message} />
        ))}
      </View>
      {status.length > 0 && (
        <AppText testID="result-status" type="label" tone="inkQuiet">
          {status.join('\n')}
        </AppText>
      )}
      <ConstraintNote constraints={result.constraints} />
      {ESTIMATE_LINE}
      <Rule />
      {result.methodId && <SourceRow method={METHODS[result.methodId]} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ summary: { gap: GAP.tight } });
