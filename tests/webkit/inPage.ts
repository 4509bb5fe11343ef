/** These run in the browser, so each may use nothing from outside itself. */

/** An element's test id, or else its text or accessible name, as a regular expression's source and flags. */
export interface Query {
  by: 'id' | 'text' | 'name';
  source: string;
  flags: string;
}

export interface Found {
  element: HTMLElement;
  testID: string;
  text: string;
  value: string;
}

/** What a page has done that leaves no mark on the screen. */
export interface Traces {
  faults: string[];
  links: string[];
  copy?: Promise<string>;
}

declare const window: Window & { traces: Traces };

/** Screens further down the stack stay in the document, and are left out. */
export function find({ by, source, flags }: Query): Found[] {
  const pattern = new RegExp(source, flags);
  const textOf = (node: Element): string => node.textContent.replace(/\s+/g, ' ').trim();
  const says = (node: Element): boolean => pattern.test(textOf(node));
  const matches = (node: HTMLElement): boolean =>
    by === 'id'
      ? pattern.test(node.dataset.testid ?? '')
      : (says(node) && ![...node.children].some(says)) ||
        (by === 'name' && pattern.test(node.ariaLabel ?? ''));
  return [...document.body.querySelectorAll<HTMLInputElement>('*')]
    .filter((node) => node.offsetHeight > 0 && matches(node))
    .map((node) => ({
      element: node,
      testID: node.dataset.testid ?? '',
      text: textOf(node),
      value: node.value,
    }));
}

/** Gives the point to press, once the element has stopped moving and nothing lies over it. */
export async function aimAt(element: HTMLElement): Promise<{ x: number; y: number } | null> {
  const middle = (): { x: number; y: number } => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: Math.round(left + width / 2), y: Math.round(top + height / 2) };
  };
  const { x, y } = middle();
  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  if (middle().x !== x || middle().y !== y) return null;
  if (element.contains(document.elementFromPoint(x, y))) return { x, y };
  element.scrollIntoView({ block: 'center' });
  return null;
}

/** Tells whether the element was marked before. */
export function markTapped(element: HTMLElement): boolean {
  const wasTapped = element.hasAttribute('data-tapped');
  element.toggleAttribute('data-tapped', true);
  return wasTapped;
}

/** Selects the field's text, and makes the next Ctrl+C copy this text instead, ready to be pasted over it. */
export function preparePaste(field: HTMLInputElement, text: string): void {
  field.focus();
  field.select();
  // WebKit copies nothing from an empty field unless this is cancelled.
  field.addEventListener('beforecopy', (event) => event.preventDefault(), { once: true });
  field.oncopy = (event) => {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  };
}

export function leaveTraces(): void {
  const traces: Traces = (window.traces = { faults: [], links: [] });
  const write = navigator.clipboard.writeText.bind(navigator.clipboard);
  // WebKit lets no script read the clipboard. A copy that it refuses leaves no text here.
  navigator.clipboard.writeText = (text) =>
    (traces.copy = write(text).then(() => text)).then(() => undefined);
  window.open = (url) => (traces.links.push(String(url)), null);
  window.addEventListener('error', ({ message }) => traces.faults.push(message));
}
