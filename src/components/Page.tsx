import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GroupId } from '@/domain/toolDef';
import { WATCHES_TOUCHES } from '@/lib/tapGuard';
import { leaveField } from '@/state/openField';
import { COLUMN } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { ReadingsHost } from './inputs/Readings';
import { Keypad } from './keypad/Keypad';
import { PageHeader } from './PageHeader';
import { PageContext, useRoom } from './pageRoom';
import { TapCover } from './TapCover';
import { ToastHost } from './ToastHost';

interface Props {
  /** With one, the page has a header and a Back button. */
  title?: string;
  group?: GroupId;
  children: ReactNode;
}

/** A screen, clear of the status bar and of a search's keyboard, with the keypad at its foot while a field is open. */
export function Page({ title, group, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const pageId = useId();
  const { isKeypadUp, hasHeader, hasFullBar } = useRoom(pageId);
  // A link can open a page over one with an open field.
  useEffect(() => leaveField(), []);

  const header = title && <PageHeader title={title} group={hasFullBar ? group : undefined} />;
  const inBody = hasHeader ? undefined : header;
  const isOverHeader = hasHeader && !!title;
  return (
    <KeyboardAvoidingView
      testID="page"
      role="main"
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      {...WATCHES_TOUCHES}
    >
      <PageContext value={{ pageId, header: inBody }}>
        <View style={styles.top}>
          {hasHeader && header}
          <ReadingsHost isOverHeader={isOverHeader} />
          <ToastHost isOverHeader={isOverHeader} />
        </View>
        {children}
      </PageContext>
      {isKeypadUp && <Keypad />}
      <TapCover />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.canvas },
  top: { ...COLUMN, zIndex: 1 },
}));
