import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { useRoom } from '../pageRoom';
import { Touch } from '../Touch';
import { BarSummary } from './BarSummary';

interface Props {
  /** It shows with the keypad anyway. */
  isWanted?: boolean;
  onShowResult?: () => void;
}

/** Keeps the value, method, first flag and estimate line in view while the panel is not. A tap puts the keypad away. */
export function ResultBar({ isWanted, onShowResult }: Props): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isKeypadUp, hasBar, hasFullBar } = useRoom();
  if (!hasBar || !(isWanted || isKeypadUp)) return null;
  return (
    <Touch
      testID="result-bar"
      surface="bare"
      accessibilityHint="Shows the whole result"
      style={[styles.bar, !isKeypadUp && { paddingBottom: GAP.tight + bottom }]}
      onPress={onShowResult}
    >
      <BarSummary isFull={hasFullBar} />
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    alignContent: 'center',
    rowGap: 2,
    columnGap: GAP.snug,
    paddingTop: GAP.hair,
    paddingHorizontal: GAP.gutter,
    borderRadius: 0,
    borderTopWidth: 1,
    backgroundColor: palette.raised,
  },
}));
