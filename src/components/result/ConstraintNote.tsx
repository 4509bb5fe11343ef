import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSteady } from '@/lib/useSteady';
import { useOpenTool } from '@/state/openTool';
import { GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function ConstraintNote(): ReactElement | null {
  const constraints = useSteady(useOpenTool('deferred').result.constraints);
  const styles = useStyles();
  if (constraints.length === 0) return null;
  return (
    <View testID="constraints" style={styles.note}>
      <Icon name="information-outline" tone="noteInk" size="medium" />
      <View style={styles.lines}>
        {constraints.map((text) => (
          <AppText key={text} type="label" tone="noteInk">
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    flexDirection: 'row',
    gap: GAP.tight,
    padding: GAP.snug,
    borderRadius: RADIUS.badge,
    backgroundColor: palette.noteFill,
  },
  lines: { flex: 1, gap: GAP.hair },
}));
