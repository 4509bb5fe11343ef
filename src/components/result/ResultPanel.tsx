import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ESTIMATE_ADVICE, ESTIMATE_ONLY } from '@/domain/disclaimer';
import { bannersOf } from '@/format/banners';
import { markLines } from '@/format/markText';
import { faultText, noteLines } from '@/format/statusText';
import { useToolResult } from '@/state/toolResult';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Panel, Rule } from '../Panel';
import { ConstraintNote } from './ConstraintNote';
import { FaultLine } from './FaultLine';
import { FlagBanner } from './FlagBanner';
import { LiveLine } from './Live';
import { MethodsRow } from './MethodsRow';
import { SourceRow } from './SourceRow';

function Flags(): ReactElement[] {
  const banners = useToolResult(({ result }) => bannersOf(result.flags));
  return banners.map(({ kind, heading, lines }, at) => (
    <FlagBanner key={at} testID={`flag-${kind}`} heading={heading} text={lines} />
  ));
}

function Source(): ReactElement | undefined {
  const method = useToolResult(({ result }) => result.methods[0]);
  return method && <SourceRow method={method} />;
}

function Frame({ children }: { children: ReactNode }): ReactElement {
  const flagged = useToolResult(({ result }) => result.flags.length > 0);
  return (
    <Panel testID="result-panel" flagged={flagged}>
      {children}
    </Panel>
  );
}

/** A flag's own edge parts the headline from the rows under it. */
function RuleUnlessFlagged(): ReactElement | null {
  return useToolResult(({ result }) => result.flags.length > 0 || result.rows.length < 2) ? null : <Rule />;
}

function Notes(): ReactElement | null {
  const notes = useToolResult(({ form, result, outputs }) => noteLines(form, result, outputs));
  if (notes.length === 0) return null;
  return (
    <View testID="result-status" style={styles.notes}>
      {notes.map((note) => (
        <AppText key={note} type="label" tone="inkQuiet">
          {note}
        </AppText>
      ))}
    </View>
  );
}

interface Props {
  /** What stands above the flags. */
  headline: ReactNode;
  /** Reports the part from the headline down to the last flag. */
  onSummaryLayout?: (event: LayoutChangeEvent) => void;
  /** For a first frame, in which the rest is out of view. */
  isSummaryOnly?: boolean;
  /** The other outputs. */
  children?: ReactNode;
}

/** What stands around every result: its flags, notes, methods, constraints, estimate line and source. */
export function ResultPanel({ headline, onSummaryLayout, isSummaryOnly, children }: Props): ReactElement {
  return (
    <Frame>
      <View style={styles.summary} onLayout={onSummaryLayout}>
        {headline}
        <FaultLine testID="result-error" type="strong" text={({ result }) => faultText(result)} />
        <LiveLine testID="result-examples" type="label" text={({ result }) => markLines(result).join('\n')} />
        <Flags />
      </View>
      {!isSummaryOnly && (
        <>
          {children && <RuleUnlessFlagged />}
          {children}
          <Notes />
          <Rule />
          <MethodsRow />
          <ConstraintNote />
          <AppText>
            <AppText type="strong">{`${ESTIMATE_ONLY}.`}</AppText>
            {` ${ESTIMATE_ADVICE}`}
          </AppText>
          <Rule />
          <Source />
        </>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ summary: { gap: GAP.tight }, notes: { gap: GAP.hair } });
