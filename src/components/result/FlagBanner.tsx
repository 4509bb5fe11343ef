import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  heading: string;
  /** One line, or several. */
  text?: string | readonly string[];
  /** For the result bar, which shares the screen with the keypad. */
  compact?: boolean;
  style?: ViewStyle;
  testID?: string;
}

export function FlagBanner({ heading, text = [], compact, style, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} accessible style={[styles.banner, compact && styles.compact, style]}>
      <View style={styles.headingRow}>
        <Icon name="alert" tone="cautionInk" size={compact ? 'small' : 'medium'} />
        <AppText type={compact ? 'compactStrong' : 'strong'} tone="cautionInk" style={styles.heading}>
          {heading}
        </AppText>
      </View>
      {[text].flat().map((line, at) => (
        <AppText
          key={at}
          type={compact ? 'compact' : 'body'}
          tone="cautionInk"
          style={at > 0 && styles.nextLine}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    gap: 2,
    padding: GAP.snug,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: palette.cautionEdge,
    backgroundColor: palette.cautionFill,
  },
  compact: { marginTop: GAP.hair, paddingVertical: GAP.hair, paddingHorizontal: GAP.tight },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight },
  heading: { flex: 1 },
  nextLine: { marginTop: GAP.hair },
}));
