import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenField, whereIs } from '@/state/openField';
import { useTextScale } from '@/theme/textScale';
import { keypadHeight } from './keypad/layout';

/** `header` is given while it has no room of its own, and scrolls with the body. */
export const PageContext = createContext<{ pageId: string; header?: ReactNode }>({ pageId: '' });

/** The least room, at normal text size, that holds a field with each of these. */
const LEAST = { fullBar: 520, header: 250, bar: 200 };

interface Room {
  isKeypadUp: boolean;
  hasHeader: boolean;
  hasBar: boolean;
  /** The bar has room for a second output, and for more of a flag than its heading. */
  hasFullBar: boolean;
}

/** What fits above the keypad. The header gives way first, then the result bar, and the form last. */
export function useRoom(ownId?: string): Room {
  const page = useContext(PageContext);
  const isKeypadUp = useOpenField(({ field }) => whereIs(field)?.pageId === (ownId ?? page.pageId));
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = window.height - top - bottom - (isKeypadUp ? keypadHeight(window) : 0);
  const perText = room / useTextScale();
  return {
    isKeypadUp,
    hasHeader: perText >= LEAST.header,
    hasBar: room >= LEAST.bar,
    hasFullBar: perText >= LEAST.fullBar,
  };
}
