import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useOpenTool } from '@/state/openTool';
import { GAP } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { LARGE_TEXT_SCALE, numberType } from '@/theme/typography';

function Converted({ index, isStacked }: { index: number; isStacked: boolean }): ReactElement | null {
  const row = useOpenTool().outputs[index];
  if (!row) return null;
  return (
    <AppText
      testID={`output-${row.output.key}`}
      type={numberType(row.text)}
      style={[styles.value, !isStacked && styles.filling]}
    >
      {row.text}
    </AppText>
  );
}

const ConversionRow = memo(function ConversionRow({
  index,
  label,
}: {
  index: number;
  label: string;
}): ReactElement {
  const isStacked = useTextScale() > LARGE_TEXT_SCALE;
  return (
    <View accessible style={!isStacked && styles.row}>
      <AppText type="label" tone="inkQuiet" style={!isStacked && styles.label}>
        {label}
      </AppText>
      <Converted index={index} isStacked={isStacked} />
    </View>
  );
});

/** Every number changes at every key, so the rows stay as they are and only the numbers in them are redrawn. */
export function ConversionRows(): ReactElement[] {
  return useOpenTool().outputs.map(({ output, label }, index) => (
    <ConversionRow key={output.key} index={index} label={label} />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight, minHeight: 28 },
  label: { maxWidth: '55%' },
  value: { textAlign: 'right' },
  filling: { flex: 1 },
});
