import type { SyntheticEvent } from 'react';

/** Twice, since the tap that gives a field the focus places its caret afterwards. */
export function selectText(field: HTMLInputElement, start: number, end: number): void {
  const { value } = field;
  field.setSelectionRange(start, end);
  setTimeout(() => {
    if (document.activeElement === field && field.value === value) field.setSelectionRange(start, end);
  });
}

export function onFieldTap(listener: () => void): { onClick: () => void } {
  return { onClick: listener };
}

export const LEAVES_FOCUS = { onMouseDown: (event: SyntheticEvent): void => event.preventDefault() };

let hadLineBreak = false;
document.addEventListener('beforeinput', ({ data }) => (hadLineBreak = /[\r\n]/.test(data?.trim() ?? '')));

/** A browser turns a pasted line break into a space, which would join two cells into one number. A tab it keeps. */
export function withPastedBreaks(text: string): string {
  return hadLineBreak ? text.replace(/ /g, '\t') : text;
}
