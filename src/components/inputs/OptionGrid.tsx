import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GAP } from '@/theme/metrics';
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

/** One choice among equal-width options, in as many columns as the longest label allows. */
export function OptionGrid<Id extends string>({
  label,
  options,
  selected,
  onSelect,
}: OptionGridProps<Id>): ReactElement {
  const longest = Math.max(...options.map((option) => option.label.length));
  const flexBasis = longest * LETTER_WIDTH * useTextScale() + 2 * GAP.tight;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.id === selected;
        return (
          <Touch
            key={option.id}
            role="radio"
            aria-label={NAMES_GROUP ? `${label}: ${option.label}` : undefined}
            aria-checked={isSelected}
            surface={isSelected ? 'solid' : 'tonal'}
            style={[styles.option, { flexBasis }]}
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
