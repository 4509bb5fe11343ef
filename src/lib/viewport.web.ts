import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** More than a browser's toolbars take when they slide in, and less than any keyboard. */
const LEAST_KEYBOARD = 130;
/** A phone on its side leaves less than the header, a field and the bar take. The browser then shows the field. */
const LEAST_ROOM = 240;

export const useViewport = create(() => ({
  fullWidth: innerWidth,
  fullHeight: innerHeight,
  isKeyboardUp: false,
}));

/** Some browsers shrink the window for the keyboard, so while a field has the focus its greatest height counts. */
function fullSize(): { fullWidth: number; fullHeight: number } {
  const { clientWidth, clientHeight } = document.documentElement;
  const { fullWidth, fullHeight } = useViewport.getState();
  const mayHaveShrunk = document.activeElement instanceof HTMLInputElement && clientWidth === fullWidth;
  return { fullWidth: clientWidth, fullHeight: Math.max(clientHeight, mayHaveShrunk ? fullHeight : 0) };
}

function fit(app: HTMLElement, view: VisualViewport): void {
  // A pinch shrinks the view too, but only by its scale.
  const room = Math.round(view.height * view.scale);
  const full = fullSize();
  const isKeyboardUp = full.fullHeight - room > LEAST_KEYBOARD;
  const wasKeyboardUp = useViewport.getState().isKeyboardUp;
  useViewport.setState({ ...full, isKeyboardUp });

  const isFitted = isKeyboardUp && room >= LEAST_ROOM;
  const height = isFitted ? `${room}px` : '';
  const isResized = app.style.height !== height;
  app.style.height = height;
  // Safari slides the page up to show the field. The app follows, as far as it takes to fill the view.
  app.style.top = isFitted ? `${Math.max(0, view.offsetTop + view.height - room)}px` : '';

  if (isFitted && isResized) document.activeElement?.scrollIntoView({ block: 'nearest' });
  // Android's Back hides the keyboard and leaves the focus, so the next tap would add to the old number.
  if (wasKeyboardUp && !isKeyboardUp) Keyboard.dismiss();
}

/** A browser lays its keyboard over the page and sends no event, so the app takes the size of what is left in view. */
export function fitAboveKeyboard(): void {
  const app = document.getElementById('root');
  const view = window.visualViewport;
  if (!app || !view) return;
  for (const change of ['resize', 'scroll']) view.addEventListener(change, () => fit(app, view));
}

export function useFullHeight(): number {
  return useViewport(({ fullHeight }) => fullHeight);
}
