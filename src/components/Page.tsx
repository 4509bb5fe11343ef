import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GAP } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { TapCover } from './TapCover';

/** A screen, clear of the status bar and the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      testID="page"
      role="main"
      behavior="padding"
      style={[useStyles().page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
      <TapCover />
    </KeyboardAvoidingView>
  );
}

/** A browser counts any scroll as a drag, even the one that brings a focused field into view. */
const DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

export function PageBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_MODE}
      // From 17 up, Android drops events, and the last of a fling may be among them.
      scrollEventThrottle={16}
      contentContainerStyle={[useStyles().body, { paddingBottom: bottom + GAP.gutter }]}
      {...props}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.canvas },
  body: { ...COLUMN, flexGrow: 1, gap: GAP.tight, paddingHorizontal: GAP.gutter },
}));
