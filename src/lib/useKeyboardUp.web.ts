import { useViewport } from './viewport.web';

export function useKeyboardUp(): boolean {
  return useViewport(({ isKeyboardUp }) => isKeyboardUp);
}
