import type { ReactElement } from 'react';
import { GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from '../AppText';

/** It sits on the field's outline, so it needs no room and nothing moves when it goes. */
export function ExampleMark({ testID }: { testID: string }): ReactElement {
  return (
    <AppText testID={testID} type="compact" tone="inkQuiet" style={useStyles().mark}>
      Example
    </AppText>
  );
}

const useStyles = themedStyles((palette) => ({
  mark: {
    position: 'absolute',
    top: -GAP.tight,
    right: GAP.gutter,
    lineHeight: 16,
    paddingHorizontal: GAP.hair,
    borderRadius: RADIUS.badge,
    backgroundColor: palette.panel,
    pointerEvents: 'none',
  },
}));
