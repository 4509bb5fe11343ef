import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { printOutput, type OutputText } from '@/format/outputText';
import { useOpenTool, type OpenTool } from '@/state/openTool';
import { GAP } from '@/theme/metrics';
import type { TypeStep } from '@/theme/typography';
import { AppText } from '../AppText';
import { LiveLine } from './Live';
import { ResultUnit } from './ResultUnit';

const hasChip = ({ output }: OutputText): boolean => output.units.length > 1;

function printHeadline({ outputs: [main] }: OpenTool): string {
  if (!main) return '';
  return hasChip(main) ? main.text : printOutput(main);
}

/** A long number is set smaller, since one broken over two lines reads as two numbers. */
function typeFor({ length }: string): TypeStep {
  return length <= 7 ? 'result' : length <= 10 ? 'display' : 'title';
}

function Value(): ReactElement {
  const text = useOpenTool(printHeadline);
  return (
    <AppText testID="result-value" type={typeFor(text)} style={styles.value}>
      {text}
    </AppText>
  );
}

/** The first output, large, with its likely range. */
export function Headline(): ReactElement | null {
  const main = useOpenTool(
    ({ outputs: [row] }) =>
      row && {
        label: row.label,
        chip: hasChip(row) && { output: row.output, unit: row.unit, unitLabel: row.unitLabel },
      },
  );
  if (!main) return null;
  return (
    <View>
      <AppText type="label" tone="inkQuiet">
        {main.label}
      </AppText>
      <View style={styles.row}>
        <Value />
        {main.chip && <ResultUnit testID="result-unit" {...main.chip} />}
      </View>
      <LiveLine testID="result-likely" type="row" text={({ outputs }) => outputs[0]?.likely} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP.tight,
  },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
