import { useId, useLayoutEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { afterKey, startVisit, type Key, type Visit } from '@/calc/typing/visit';
import { selectText } from '@/lib/textField';
import { endVisit, leaveField, useOpenVisit, visitTo } from './openVisit';

/** What happens in the text input itself. */
export interface BoxKeys {
  focus: () => void;
  blur: () => void;
  /** Answers whether the app keeps the selection. */
  tap: () => boolean;
  type: (text: string) => void;
  moveCaret: (tail: number) => void;
}

interface VisitKeys extends BoxKeys {
  sign: () => void;
  /** Takes the focus from any other field, so that the next digits cannot land there. */
  chip: () => void;
  restate: (text: string) => void;
}

/** Feeds one field's keys to the rule of a visit, and shows the selection that it asks for. */
export function useVisit(
  field: RefObject<TextInput | null>,
  text: string,
  onType: (text: string, isSignOnly?: boolean) => void,
): [Visit | undefined, VisitKeys] {
  const fieldId = useId();
  const visit = useOpenVisit((open) => visitTo(fieldId, open));
  /** What the platform shows. Read from here, no handler changes as the text does. */
  const shown = useRef({ text, tail: 0 });

  useLayoutEffect(() => {
    shown.current.text = text;
    // Something other than a key has set the text, as Undo does.
    const open = visitTo(fieldId);
    if (open && open.text !== text) useOpenVisit.setState({ visit: startVisit(text) });
  }, [fieldId, text]);

  useLayoutEffect(() => {
    if (!visit?.selection || !field.current || visit.text !== text) return;
    shown.current.tail = text.length - visit.selection[1];
    selectText(field.current, text, ...visit.selection);
  }, [field, visit, text]);

  // A removed input can no longer put its own keyboard away.
  useLayoutEffect(() => () => visitTo(fieldId) && leaveField(), [fieldId]);

  const press = (key: Key): Visit => {
    const next = afterKey(visitTo(fieldId) ?? startVisit(shown.current.text), key);
    useOpenVisit.setState({ fieldId, visit: next });
    return next;
  };
  const keys: VisitKeys = {
    focus: () => void press({ is: 'focus' }),
    blur: () => visitTo(fieldId) && endVisit(),
    tap: () => press({ is: 'tap' }).selection !== undefined,
    // Text can arrive with no visit, as from a drop or a screen reader.
    type: (typed) => onType(visitTo(fieldId) ? press({ is: 'typed', text: typed }).text : typed),
    moveCaret: (tail) => void (shown.current.tail = tail),
    sign: () => {
      field.current?.focus();
      onType(press({ is: 'sign', tail: shown.current.tail }).text, true);
    },
    chip: () => {
      if (!useOpenVisit.getState().visit) return;
      field.current?.focus();
      press({ is: 'focus' });
    },
    restate: (restated) => void (visitTo(fieldId) && press({ is: 'restated', text: restated })),
  };
  return [visit, keys];
}
