import { useContext, useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenField, whereIs } from '@/state/openField';
import { COLUMN, GAP } from '@/theme/metrics';
import { PageContext } from './pageRoom';

/** A browser counts any scroll as a drag, even the one that brings a focused field into view. */
const DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

type Props = Pick<ScrollViewProps, 'children' | 'testID' | 'onScroll'> & { ref?: Ref<ScrollView | null> };

/** The part of a page that scrolls. It keeps the open field and its message in view. */
export function PageBody({ ref, children, testID, onScroll }: Props): ReactElement {
  const { pageId, header } = useContext(PageContext);
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

  const reveal = (): void => {
    const where = whereIs(useOpenField.getState().field);
    if (where?.pageId !== pageId || !content.current) return;
    where.row.current?.measureLayout(content.current, (_x, rowTop, _width, rowHeight) => {
      const { top, height } = view.current;
      // Where the whole row cannot fit, its label is what goes.
      const y = Math.max(Math.min(top, rowTop), rowTop + rowHeight + GAP.hair - height);
      if (y === top) return;
      view.current.top = y;
      scroller.current?.scrollTo({ y, animated: false });
    });
  };
  useEffect(() =>
    useOpenField.subscribe((now, before) => {
      if (now.field !== before.field || now.isFresh !== before.isFresh) reveal();
    }),
  );

  return (
    <ScrollView
      ref={scroller}
      testID={testID}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_MODE}
      // From 17 up, Android drops events, and the last of a fling may be among them.
      scrollEventThrottle={16}
      contentContainerStyle={styles.filling}
      onScroll={(event) => {
        view.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        reveal();
      }}
    >
      <View ref={content} style={[styles.content, { paddingBottom: bottom + GAP.gutter }]} onLayout={reveal}>
        {header && <View style={styles.header}>{header}</View>}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  content: { ...COLUMN, flexGrow: 1, gap: GAP.tight, paddingHorizontal: GAP.gutter },
  header: { marginHorizontal: -GAP.gutter, marginBottom: -GAP.tight },
});
