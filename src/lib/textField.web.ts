import { useEffect, useEffectEvent, type MouseEvent, type RefObject, type SyntheticEvent } from 'react';
import type { FieldEvents } from './textField';

let reselection: ReturnType<typeof setTimeout> | undefined;
let hadLineBreak = false;

document.addEventListener('beforeinput', ({ data }) => {
  clearTimeout(reselection);
  hadLineBreak = /[\r\n]/.test(data?.trim() ?? '');
});

/** Twice, since a phone's browser may place its own caret after the last event of a tap. */
export function selectText(field: HTMLInputElement, text: string, start: number, end: number): void {
  // After a key that changes nothing, React puts the text back only later, and that would move the caret.
  if (field.value !== text) field.value = text;
  field.setSelectionRange(start, end);
  clearTimeout(reselection);
  reselection = setTimeout(() => {
    if (document.activeElement === field && field.value === text) field.setSelectionRange(start, end);
  });
}

export function useFieldEvents(
  field: RefObject<HTMLInputElement | null>,
  { text, onTap, onRetype }: FieldEvents,
): { onMouseDown: (event: MouseEvent<HTMLInputElement>) => void } {
  const hearInput = useEffectEvent(() => field.current?.value === text && onRetype());
  useEffect(() => {
    const element = field.current;
    const listener = (): unknown => hearInput();
    element?.addEventListener('input', listener);
    return () => element?.removeEventListener('input', listener);
  }, [field]);

  // WebKit collapses the selection after `mouseup`, unless that is cancelled. The page may have moved by then.
  const endTap = (event: Event): void => {
    if (document.activeElement === field.current && onTap()) event.preventDefault();
  };
  const onMouseDown = ({ button, shiftKey, currentTarget }: MouseEvent<HTMLInputElement>): void => {
    if (button !== 0) return;
    // A touch on selected text would leave it selected, and place no caret.
    if (!shiftKey && document.activeElement === currentTarget)
      currentTarget.setSelectionRange(text.length, text.length);
    document.addEventListener('mouseup', endTap, { once: true });
  };
  return { onMouseDown };
}

export const LEAVES_FOCUS = { onMouseDown: (event: SyntheticEvent): void => event.preventDefault() };

/** A browser turns a pasted line break into a space, which would join two cells into one number. A tab it keeps. */
export function withPastedBreaks(text: string): string {
  return hadLineBreak ? text.replace(/ /g, '\t') : text;
}
