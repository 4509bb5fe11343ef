import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROUP_NAMES } from '@/calc/tools';
import type { GroupId } from '@/domain/toolDef';
import { goBack } from '@/lib/navigation';
import { GAP } from '@/theme/metrics';
import { RoundButton } from './ActionButton';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A tool's group, named in its colour above the title. */
  group?: GroupId;
}

export function PageHeader({ title, group }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <RoundButton label="Back" icon="chevron-left" surface="bare" onPress={goBack} />
      <View style={styles.words}>
        {group && (
          <AppText type="compact" tone={`${group}Ink`}>
            {GROUP_NAMES[group]}
          </AppText>
        )}
        <AppText role="heading" type="title">
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: GAP.tight,
    paddingLeft: GAP.hair,
    paddingRight: GAP.gutter,
  },
  words: { flex: 1 },
});
