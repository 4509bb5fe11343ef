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

const ROW_HEIGHT = 36;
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
  /** Every row is as tall as a chip. Otherwise a chip reaches into the rows beside it. */
  isRoomy: boolean;
}

/** An output after the first: its name, number and unit, and its likely range under them. */
export function OutputRow({ index, unitWidth, isRoomy }: Props): ReactElement | null {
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
  const isTall = isRoomy && !isStacked;
  const unitCell = isStacked ? undefined : { minWidth: unitWidth * scale };
  return (
    <View style={[isStacked ? styles.stack : styles.row, row.hasChip && styles.overNeighbours]}>
      <AppText
        type="label"
        tone="inkQuiet"
        style={!isStacked && [styles.name, { flexBasis: leastWidth(label) * scale }]}
      >
        {label}
      </AppText>
      <View
        testID={row.hasChip ? undefined : `output-${key}`}
        accessible={!row.hasChip}
        style={[styles.reading, isTall && styles.tallReading]}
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
            style={[styles.chip, !isTall && !isStacked && styles.reaching, unitCell]}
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
      <LiveLine
        testID={row.isFirstEstimate ? 'result-likely' : `likely-${key}`}
        type="label"
        tone="inkQuiet"
        style={[styles.likely, isTall && styles.raised]}
        text={({ outputs }) => outputs[index] && likelyLine(outputs[index])}
      />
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
  overNeighbours: { zIndex: 1 },
  stack: { marginBottom: GAP.tight },
  name: { flexGrow: 1, flexShrink: 1 },
  reading: {
    minHeight: ROW_HEIGHT,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: GAP.hair,
  },
  tallReading: { minHeight: TARGET.least },
  number: { flexShrink: 1, maxWidth: '100%' },
  chip: { minWidth: TARGET.least, justifyContent: 'flex-start', paddingLeft: GAP.hair, paddingRight: 0 },
  reaching: { marginVertical: (ROW_HEIGHT - TARGET.least) / 2 },
  likely: { width: '100%', marginBottom: GAP.hair, pointerEvents: 'none' },
  raised: { marginTop: -GAP.snug },
});
