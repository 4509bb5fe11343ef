import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useOpenTool } from '@/state/openTool';
import { GAP } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { LARGE_TEXT_SCALE } from '@/theme/typography';

/** Every row of each category but pressure, and as many as fit above a keyboard. */
const ROWS_IN_VIEW = 8;

/** A bare string, which React updates without redrawing the text element around it. */
function Converted({ index }: { index: number }): string | undefined {
  return useOpenTool(index < ROWS_IN_VIEW ? 'live' : 'deferred').outputs[index]?.text;
}

interface RowProps {
  index: number;
  unit: string;
  label: string;
}

const ConversionRow = memo(function ConversionRow({ index, unit, label }: RowProps): ReactElement {
  const isInline = useTextScale() <= LARGE_TEXT_SCALE;
  return (
    <View accessible style={isInline && styles.row}>
      <AppText type="label" tone="inkQuiet" style={isInline && styles.label}>
        {label}
      </AppText>
      <AppText testID={`output-${unit}`} type="row" style={[styles.value, isInline && styles.filling]}>
        <Converted index={index} />
      </AppText>
    </View>
  );
});

/** Every number changes at every key, so the rows stay as they are and only the numbers in them are redrawn. */
export function ConversionRows(): ReactElement[] {
  return useOpenTool().outputs.map(({ unit, label }, index) => (
    <ConversionRow key={unit} index={index} unit={unit} label={label} />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight, minHeight: 28 },
  label: { maxWidth: '55%' },
  value: { textAlign: 'right' },
  filling: { flex: 1 },
});
