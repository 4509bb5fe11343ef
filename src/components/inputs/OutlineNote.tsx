import type { ReactElement } from 'react';
import { GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from '../AppText';

interface Props {
  text: string;
  isCentred?: boolean;
  testID?: string;
}

/** A word or two on its parent's top outline, where it needs no room, so that nothing moves when it goes. */
export function OutlineNote({ text, isCentred, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <AppText testID={testID} type="compact" tone="inkQuiet" style={[styles.note, !isCentred && styles.atEnd]}>
      {text}
    </AppText>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    position: 'absolute',
    top: -GAP.tight,
    lineHeight: 16,
    paddingHorizontal: GAP.hair,
    borderRadius: RADIUS.badge,
    backgroundColor: palette.panel,
    pointerEvents: 'none',
  },
  atEnd: { right: GAP.gutter },
}));
