import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenTool } from '@/state/openTool';
import { GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from '../AppText';

export function ConstraintNote(): ReactElement | null {
  const constraints = useOpenTool(({ result }) => result.constraints);
  const styles = useStyles();
  if (constraints.length === 0) return null;
  return (
    <View testID="constraints" style={styles.note}>
      {constraints.map((text) => (
        <View key={text} style={styles.item}>
          <AppText aria-hidden type="label" tone="noteInk">
            •
          </AppText>
          <AppText type="label" tone="noteInk" style={styles.words}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: { gap: 2, padding: GAP.snug, borderRadius: RADIUS.badge, backgroundColor: palette.noteFill },
  item: { flexDirection: 'row', gap: GAP.tight },
  words: { flex: 1 },
}));
