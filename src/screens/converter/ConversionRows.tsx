import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Live } from '@/components/result/Live';
import { useToolResult } from '@/state/toolResult';
import { GAP } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { LARGE_TEXT_SCALE } from '@/theme/typography';

/** A longer one is set smaller, since a number broken over two lines reads as two. */
const LONG_NUMBER = 13;

interface RowProps {
  index: number;
  unit: string;
  label: string;
  isLong: boolean;
}

function ConversionRow({ index, unit, label, isLong }: RowProps): ReactElement {
  const isInline = useTextScale() <= LARGE_TEXT_SCALE;
  return (
    <View accessible style={isInline && styles.row}>
      <AppText type="label" tone="inkQuiet" style={isInline && styles.label}>
        {label}
      </AppText>
      <AppText
        testID={`output-${unit}`}
        type={isLong ? 'compactStrong' : 'row'}
        style={[styles.value, isInline && styles.filling]}
      >
        <Live text={({ outputs }) => outputs[index]?.text} />
      </AppText>
    </View>
  );
}

/** Every number changes at every key, so the rows stay as they are and only the numbers in them are redrawn. */
export function ConversionRows(): ReactElement[] {
  const rows = useToolResult(({ outputs }) =>
    outputs.map(({ unit, label, text }) => ({ unit, label, isLong: text.length > LONG_NUMBER })),
  );
  return rows.map((row, index) => <ConversionRow key={row.unit} index={index} {...row} />);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight, minHeight: 28 },
  label: { maxWidth: '55%' },
  value: { textAlign: 'right' },
  filling: { flex: 1 },
});
