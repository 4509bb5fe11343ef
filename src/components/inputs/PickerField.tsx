import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, TARGET } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch } from '../Touch';
import type { OptionGridProps } from './OptionGrid';
import { PickerSheet } from './PickerSheet';

/** A field that shows one of many options, and opens a sheet to change it. */
export function PickerField({
  testID,
  ...choice
}: OptionGridProps<string> & { testID: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const current = choice.options.find(({ id }) => id === choice.selected)?.label ?? 'Choose…';
  return (
    <>
      <Touch
        testID={testID}
        aria-label={`${choice.label}: ${current}`}
        style={styles.field}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.words}>
          <AppText type="label" tone="inkQuiet">
            {choice.label}
          </AppText>
          <AppText type="entry">{current}</AppText>
        </View>
        <Icon name="chevron-down" />
      </Touch>
      {isOpen && <PickerSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: TARGET.main, paddingHorizontal: GAP.gutter, paddingVertical: GAP.tight },
  words: { flex: 1 },
});
