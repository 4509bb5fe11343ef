import { useRef, useState, type RefObject } from 'react';
import {
  Dimensions,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  type TextInput,
  type View,
} from 'react-native';
import { useFieldFocus, type FieldFocus } from '@/components/inputs/useFieldFocus';
import type { ToolDef } from '@/domain/toolDef';
import { currentResult } from '@/state/toolResult';
import { GAP, TARGET } from '@/theme/metrics';

type OnLayout = (event: LayoutChangeEvent) => void;

/** Room under the active field for its error line. */
const FIELD_MARGIN = 40;

/** Least heights. `surroundings` is the page's header, the panel's padding and the headline. */
const LEAST = {
  surroundings: 170,
  field: TARGET.main + GAP.tight,
  choice: TARGET.least + GAP.tight,
  line: 23,
};

/** Known before any layout, so that a long form opens with its bar in the first frame. */
function cannotFit(tool: ToolDef): boolean {
  const { inputs, choices } = currentResult(tool).form;
  const fields = inputs.filter(({ folded }) => !folded);
  const rows = fields.length + (fields.length < inputs.length ? 1 : 0);
  const lines =
    [...fields, ...choices].filter(({ hint }) => hint).length + (choices.length > 1 ? choices.length : 0);
  const least = LEAST.surroundings + rows * LEAST.field + choices.length * LEAST.choice + lines * LEAST.line;
  return least > Dimensions.get('window').height;
}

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
export function useResultInView(tool: ToolDef, isKeyboardUp: boolean): ResultInView {
  const body = useRef<ScrollView>(null);
  const inputs = useRef<View>(null);
  const sizes = useRef({ frame: 0, body: 0, inputs: 0, summary: 0, scrolled: 0 });
  const [isOffScreen, setIsOffScreen] = useState(() => cannotFit(tool));

  const reveal = (field: TextInput | undefined): void => {
    if (!inputs.current) return;
    field?.measureLayout(inputs.current, (_x, y, _width, height) => {
      const needed = y + height + FIELD_MARGIN - sizes.current.body;
      if (needed > sizes.current.scrolled) body.current?.scrollTo({ y: Math.min(needed, y) });
    });
  };
  const focus = useFieldFocus(reveal);
  const record = (name: keyof typeof sizes.current, size: number): void => {
    sizes.current[name] = size;
    const { frame, inputs: above, summary, scrolled } = sizes.current;
    if (frame === 0 || above === 0 || summary === 0) return;
    const top = above + GAP.tight + GAP.gutter - scrolled;
    const isOutside = top < -GAP.gutter || top + summary > frame;
    // Flags and errors come and go as a number is typed, and the bar would flicker with them.
    const isTyping = name !== 'scrolled' && focus.active() !== undefined;
    if (isOutside || !isTyping) setIsOffScreen(isOutside);
  };

  return {
    isOffScreen,
    focus,
    showResult: () => body.current?.scrollTo({ y: sizes.current.inputs }),
    onFrameLayout: ({ nativeEvent }) => record('frame', nativeEvent.layout.height),
    onSummaryLayout: ({ nativeEvent }) => record('summary', nativeEvent.layout.height),
    inputsProps: { ref: inputs, onLayout: ({ nativeEvent }) => record('inputs', nativeEvent.layout.height) },
    bodyProps: {
      ref: body,
      onScroll: ({ nativeEvent }) => record('scrolled', nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent: { layout } }) => {
        const hasShrunk = layout.height < sizes.current.body;
        record('body', layout.height);
        if (hasShrunk && isKeyboardUp) reveal(focus.active());
      },
    },
  };
}
