import { useMemo, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps, TextInput, View } from 'react-native';
import { useFieldFocus, type FieldFocus } from '@/components/inputs/useFieldFocus';
import { GAP } from '@/theme/metrics';

type OnLayout = (event: LayoutChangeEvent) => void;

/** Room under the active field for its error line. */
const FIELD_MARGIN = 40;

interface ResultInView {
  /** The value or a flag is outside the screen. */
  isOffScreen: boolean;
  focus: FieldFocus;
  showResult: () => void;
  onFrameLayout: OnLayout;
  onSummaryLayout: OnLayout;
  bodyProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  inputsProps: { onLayout: OnLayout; ref: RefObject<View | null> };
}

/**
 * Follows where the result is, and keeps the active field above the result bar. The frame holds the body and the bar
 * together, so the bar's coming and going cannot change the answer.
 */
export function useResultInView(isKeyboardUp: boolean): ResultInView {
  const body = useRef<ScrollView>(null);
  const inputs = useRef<View>(null);
  const sizes = useRef({ frame: 0, body: 0, inputs: 0, summary: 0, scrolled: 0 });
  const [isOffScreen, setIsOffScreen] = useState(false);

  const { reveal, record } = useMemo(
    () => ({
      reveal: (field: TextInput | undefined): void => {
        if (!inputs.current) return;
        field?.measureLayout(inputs.current, (_x, y, _width, height) => {
          const needed = y + height + FIELD_MARGIN - sizes.current.body;
          if (needed > sizes.current.scrolled) body.current?.scrollTo({ y: Math.min(needed, y) });
        });
      },
      record: (name: keyof typeof sizes.current, size: number): void => {
        sizes.current[name] = size;
        const { frame, inputs: above, summary, scrolled } = sizes.current;
        const top = above + GAP.tight + GAP.gutter - scrolled;
        setIsOffScreen(frame > 0 && (top < -GAP.gutter || top + summary > frame));
      },
    }),
    [],
  );
  const focus = useFieldFocus(reveal);

  return {
    isOffScreen,
    focus,
    showResult: () => body.current?.scrollTo({ y: sizes.current.inputs }),
    onFrameLayout: ({ nativeEvent }) => record('frame', nativeEvent.layout.height),
    onSummaryLayout: ({ nativeEvent }) => record('summary', nativeEvent.layout.height),
    inputsProps: { ref: inputs, onLayout: ({ nativeEvent }) => record('inputs', nativeEvent.layout.height) },
    bodyProps: {
      ref: body,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => record('scrolled', nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent: { layout } }) => {
        const hasShrunk = layout.height < sizes.current.body;
        record('body', layout.height);
        if (hasShrunk && isKeyboardUp) reveal(focus.active());
      },
    },
  };
}
