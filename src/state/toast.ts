import { create } from 'zustand';

interface Undo {
  text: string;
  /** The tool on whose screen it is offered. */
  toolId: string;
  restore: () => void;
}

/** Apart, so that a passing message never takes an Undo away. */
interface Toasts {
  message: { text: string } | null;
  undo: Undo | null;
}

export const useToastStore = create<Toasts>(() => ({ message: null, undo: null }));

export function showToast(message: Toasts['message']): void {
  useToastStore.setState({ message });
}

export function offerUndo(undo: Undo): void {
  useToastStore.setState({ undo });
}

/** With a tool, it ends only that tool's Undo. */
export function endUndo(toolId?: string): void {
  const { undo } = useToastStore.getState();
  if (undo && (toolId ?? undo.toolId) === undo.toolId) useToastStore.setState({ undo: null });
}
