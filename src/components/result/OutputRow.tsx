import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ownsUnitChip } from '@/domain/resultUnits';
import { likelyLine } from '@/format/outputText';
import { useToolResult } from '@/state/toolResult';
import { GAP, TARGET } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { LARGE_TEXT_SCALE } from '@/theme/typography';
import { AppText } from '../AppText';
import { Live, LiveLine } from './Live';
import { ResultUnit } from './ResultUnit';

const LONG_NUMBER = 10;
const LETTER_WIDTH = 8;

/** Room for a name's longest word, and for the whole in about two lines. With less, the number moves under it. */
function leastWidth(name: string): number {
  return (
    LETTER_WIDTH * Math.max(Math.min(name.length / 2, 12), ...name.split(' ').map(({ length }) => length))
  );
}

interface Props {
  index: number;
  /** The same on every row, which puts the numbers in one column. */
  unitWidth: number;
}

/** An output after the first: its name over its likely range, and its number and unit. Every row is as tall as a chip. */
export function OutputRow({ index, unitWidth }: Props): ReactElement | null {
  const scale = useTextScale();
  const row = useToolResult(({ outputs, result }) => {
    const shown = outputs[index];
    if (!shown) return null;
    const { output, unit, unitLabel, flagged, text } = shown;
    return {
      unit: { output, unit, unitLabel },
      flagged,
      isLong: text.length > LONG_NUMBER,
      hasChip: ownsUnitChip(output, result.rows),
      isFirstEstimate: outputs.find(({ likely }) => likely) === shown,
    };
  });
  if (!row) return null;

  const { key, label } = row.unit.output;
  const isStacked = scale > LARGE_TEXT_SCALE;
  const unitCell = isStacked ? undefined : { minWidth: unitWidth * scale };
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <AppText
        type="label"
        tone="inkQuiet"
        style={!isStacked && [styles.name, { flexBasis: leastWidth(label) * scale }]}
      >
        {label}
        <Live text={({ outputs }) => outputs[index]?.likely && '\n'} />
        <LiveLine
          testID={row.isFirstEstimate ? 'result-likely' : `likely-${key}`}
          type="label"
          tone="inkQuiet"
          text={({ outputs }) => outputs[index] && likelyLine(outputs[index])}
        />
      </AppText>
      <View
        testID={row.hasChip ? undefined : `output-${key}`}
        accessible={!row.hasChip}
        style={styles.reading}
      >
        <AppText
          testID={row.hasChip ? `output-${key}` : undefined}
          type={row.isLong ? 'row' : 'heading'}
          tone={row.flagged ? 'cautionText' : 'ink'}
          style={styles.number}
        >
          <Live text={({ outputs }) => outputs[index]?.text} />
        </AppText>
        {row.hasChip ? (
          <ResultUnit
            testID={`result-unit-${key}`}
            {...row.unit}
            surface="bare"
            style={[styles.chip, unitCell]}
          />
        ) : (
          <AppText tone="inkQuiet" style={unitCell}>
            <Live
              text={({ outputs }) =>
                outputs[index]?.hasValue ? ` ${outputs[index].unitLabel}`.trimEnd() : ''
              }
            />
          </AppText>
        )}
      </View>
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
  stack: { marginBottom: GAP.tight },
  name: { flexGrow: 1, flexShrink: 1 },
  reading: {
    minHeight: TARGET.least,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: GAP.hair,
  },
  number: { flexShrink: 1, maxWidth: '100%' },
  chip: { minWidth: TARGET.least, justifyContent: 'flex-start', paddingLeft: GAP.hair, paddingRight: 0 },
});
