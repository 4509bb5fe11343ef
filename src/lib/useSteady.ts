import { useShallow } from 'zustand/react/shallow';

/** The previous list for as long as its items are the same, so that what is drawn from it is not drawn again. */
export function useSteady<Item>(items: readonly Item[]): readonly Item[] {
  return useShallow((list: readonly Item[]) => list)(items);
}
