import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToolResult } from '@/state/toolResult';
import { GAP, RADIUS } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { themedStyles } from '@/theme/theme';
import { LARGE_TEXT_SCALE } from '@/theme/typography';
import { AppText } from '../AppText';

const INK = { type: 'label', tone: 'noteInk' } as const;

export function ConstraintNote(): ReactElement | null {
  const constraints = useToolResult(({ result }) => result.constraints);
  const styles = useStyles();
  // In large text, a long word needs the room that a hanging bullet would take.
  const isTight = useTextScale() > LARGE_TEXT_SCALE;
  if (constraints.length === 0) return null;
  return (
    <View testID="constraints" style={[styles.note, isTight && styles.tight]}>
      {constraints.map((text) =>
        isTight ? (
          <AppText key={text} {...INK}>{`• ${text}`}</AppText>
        ) : (
          <View key={text} style={styles.item}>
            <AppText aria-hidden {...INK}>
              •
            </AppText>
            <AppText {...INK} style={styles.words}>
              {text}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: { gap: 2, padding: GAP.snug, borderRadius: RADIUS.badge, backgroundColor: palette.noteFill },
  tight: { gap: GAP.tight, paddingHorizontal: GAP.tight },
  item: { flexDirection: 'row', gap: GAP.tight },
  words: { flex: 1 },
}));
