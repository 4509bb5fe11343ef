import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useOpenField } from '@/state/openField';
import { GAP } from '@/theme/metrics';

type OnLayout = (event: LayoutChangeEvent) => void;

interface ResultInView {
  /** The value or a flag is outside the screen. */
  isOffScreen: boolean;
  showResult: () => void;
  onFrameLayout: OnLayout;
  onInputsLayout: OnLayout;
  onSummaryLayout: OnLayout;
  bodyProps: Pick<ScrollViewProps, 'onScroll'> & { ref: RefObject<ScrollView | null> };
}

/** Follows where the result is. The frame holds the body and the bar together, so the bar's coming and going cannot change the answer. */
export function useResultInView(opensOffScreen: boolean): ResultInView {
  const body = useRef<ScrollView>(null);
  const sizes = useRef({ frame: 0, inputsEnd: 0, summary: 0, scrolled: 0 });
  const [isOffScreen, setIsOffScreen] = useState(opensOffScreen);

  const record = (name: keyof typeof sizes.current, size: number): void => {
    sizes.current[name] = size;
    const { frame, inputsEnd, summary, scrolled } = sizes.current;
    // The bar is up anyway while the keypad is.
    if (frame === 0 || inputsEnd === 0 || summary === 0 || useOpenField.getState().field) return;
    const top = inputsEnd + GAP.tight + GAP.gutter - scrolled;
    setIsOffScreen(top < -GAP.gutter || top + summary > frame);
  };

  return {
    isOffScreen,
    showResult: () => body.current?.scrollTo({ y: sizes.current.inputsEnd }),
    onFrameLayout: ({ nativeEvent }) => record('frame', nativeEvent.layout.height),
    onInputsLayout: ({ nativeEvent: { layout } }) => record('inputsEnd', layout.y + layout.height),
    onSummaryLayout: ({ nativeEvent }) => record('summary', nativeEvent.layout.height),
    bodyProps: { ref: body, onScroll: ({ nativeEvent }) => record('scrolled', nativeEvent.contentOffset.y) },
  };
}
