import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';
import { COLUMN, GAP, TARGET } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { AppText } from '../AppText';
import { Touch } from '../Touch';

export interface OptionGridProps<Id extends string> {
  label: string;
  options: readonly { id: Id; label: string }[];
  selected: string | undefined;
  onSelect: (id: Id) => void;
}

/** A phone flattens the group's view away, and its name with it. */
const NAMES_GROUP = Platform.OS !== 'web';

/** A generous width for one letter of a label, at normal text size. */
const LETTER_WIDTH = 8.5;

const widthOf = ({ length }: string, scale: number): number =>
  Math.max(TARGET.least, length * LETTER_WIDTH * scale + 2 * GAP.hair + 2);

const rowWidth = (widths: readonly number[]): number =>
  widths.reduce((sum, width) => sum + GAP.tight + width, -GAP.tight);

/** Options are equally wide. Three that would wrap as two and one take their own widths, or else a row each. */
function basesOf(labels: readonly string[], scale: number, room: number): DimensionValue[] {
  const own = labels.map((label) => widthOf(label, scale));
  const equal = own.map(() => Math.max(...own));
  if (labels.length !== 3 || rowWidth(equal) <= room) return equal;
  return rowWidth(own) <= room ? own : own.map(() => '100%');
}

/** One choice among side-by-side options. */
export function OptionGrid<Id extends string>({
  label,
  options,
  selected,
  onSelect,
}: OptionGridProps<Id>): ReactElement {
  const room = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - 2 * GAP.gutter;
  const bases = basesOf(
    options.map((option) => option.label),
    useTextScale(),
    room,
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option, at) => {
        const isSelected = option.id === selected;
        return (
          <Touch
            key={option.id}
            role="radio"
            aria-label={NAMES_GROUP ? `${label}: ${option.label}` : undefined}
            aria-checked={isSelected}
            surface={isSelected ? 'solid' : 'tonal'}
            style={[styles.option, { flexBasis: bases[at] }]}
            onPress={() => onSelect(option.id)}
          >
            <AppText type="strong" tone={isSelected ? 'onBrand' : 'brandInk'} style={styles.label}>
              {option.label}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.tight },
  option: { flexGrow: 1, flexShrink: 1, padding: GAP.hair },
  label: { flexShrink: 1, textAlign: 'center' },
});
