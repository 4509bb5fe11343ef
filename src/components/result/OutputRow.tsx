import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { unitAfter } from '@/domain/form';
import { chooseResultUnit } from '@/domain/resultUnits';
import type { ToolValues } from '@/domain/toolDef';
import { printOutput, type OutputText } from '@/format/outputText';
import { currentSettings } from '@/state/settings';
import { GAP } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import type { TypeStep } from '@/theme/typography';
import { AppText } from '../AppText';
import { UnitChip } from '../inputs/UnitChip';

interface Props extends OutputText {
  isMain?: boolean;
  /** Given to the rows that have a unit chip. */
  onEdit?: (edits: ToolValues) => void;
}

/** With less room than this, at normal text size, the value moves under its name. */
const LEAST_NAME_WIDTH = 104;

/** A long number is set smaller, since one broken over two lines reads as two numbers. */
function typeOf({ text: { length }, isMain }: Props): TypeStep {
  if (isMain) return length <= 7 ? 'result' : length <= 10 ? 'display' : 'title';
  return length <= 10 ? 'heading' : 'row';
}

export const OutputRow = memo(function OutputRow(props: Props): ReactElement {
  const { output, label, text, unit, unitLabel, flagged, isMain, onEdit } = props;
  const nameWidth = LEAST_NAME_WIDTH * useTextScale();
  const chip = onEdit && (
    <UnitChip
      testID={isMain ? 'result-unit' : `result-unit-${output.key}`}
      of={label}
      unitLabel={unitLabel}
      onPress={() => onEdit(chooseResultUnit(output, unitAfter(output, unit), currentSettings()))}
    />
  );
  const name = (
    <AppText type="label" tone="inkQuiet" style={!isMain && [styles.name, { flexBasis: nameWidth }]}>
      {label}
    </AppText>
  );
  const digits = chip ? text : printOutput(props);
  const value = (
    <AppText
      testID={isMain ? 'result-value' : `output-${output.key}`}
      type={typeOf(props)}
      tone={flagged && !isMain ? 'cautionText' : 'ink'}
      style={[styles.value, isMain && styles.mainValue]}
    >
      {digits}
    </AppText>
  );

  return isMain ? (
    <View>
      {name}
      <View style={styles.row}>
        {value}
        {chip}
      </View>
    </View>
  ) : (
    <View style={styles.row}>
      {name}
      {chip ? (
        <View style={styles.reading}>
          {value}
          {chip}
        </View>
      ) : (
        value
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP.tight,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP.tight,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
  mainValue: { flexGrow: 1 },
});
