import { useRef, useState, type RefObject } from 'react';
import { Dimensions, type LayoutChangeEvent, type ScrollView, type ScrollViewProps } from 'react-native';
import type { ToolDef } from '@/domain/toolDef';
import { useOpenField } from '@/state/openField';
import { currentResult } from '@/state/toolResult';
import { GAP, TARGET } from '@/theme/metrics';

type OnLayout = (event: LayoutChangeEvent) => void;

/** Least heights. `surroundings` is the page's header, the panel's padding and the headline. */
const LEAST = {
  surroundings: 170,
  field: TARGET.main + GAP.gutter,
  choice: TARGET.least + GAP.tight,
  line: 23,
};

/** Known before any layout, so that a long form opens with its bar in the first frame. */
function cannotFit(tool: ToolDef): boolean {
  const { inputs, choices } = currentResult(tool).form;
  const fields = inputs.filter(({ folded, inGasFold }) => !folded && !inGasFold);
  const lines =
    [...fields, ...choices].filter(({ hint }) => hint).length + (choices.length > 1 ? choices.length : 0);
  const least =
    LEAST.surroundings + fields.length * LEAST.field + choices.length * LEAST.choice + lines * LEAST.line;
  return least > Dimensions.get('window').height;
}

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
export function useResultInView(tool: ToolDef): ResultInView {
  const body = useRef<ScrollView>(null);
  const sizes = useRef({ frame: 0, inputsEnd: 0, summary: 0, scrolled: 0 });
  const [isOffScreen, setIsOffScreen] = useState(() => cannotFit(tool));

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
