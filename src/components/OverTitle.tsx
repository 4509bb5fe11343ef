import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GAP, TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

interface Props {
  /** Without a header to lie over, it floats at the top of the page, or with `takesRoom` pushes the page down. */
  isOverHeader: boolean;
  takesRoom?: boolean;
  children: ReactNode;
}

/** Hides the whole title of the screen in front, where it moves nothing and no finger is heading. */
export function OverTitle({ isOverHeader, takesRoom, children }: Props): ReactElement | null {
  const styles = useStyles();
  if (!useIsFocused()) return null;
  return (
    <View style={[styles.cover, isOverHeader ? styles.overHeader : !takesRoom && styles.floating]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: {
    justifyContent: 'center',
    gap: GAP.hair,
    paddingHorizontal: GAP.tight,
    backgroundColor: palette.canvas,
    pointerEvents: 'box-none',
  },
  overHeader: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: TARGET.least + GAP.hair,
    minHeight: '100%',
    paddingLeft: 0,
  },
  floating: { position: 'absolute', top: 0, right: 0, left: 0, minHeight: TARGET.main + GAP.gutter },
}));
