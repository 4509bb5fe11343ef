import { create } from 'zustand';
import { announce } from '@/lib/announce';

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

const SHOWN_MS = { message: 2500, undo: 10_000 };

const timers: Partial<Record<keyof Toasts, ReturnType<typeof setTimeout>>> = {};

function show<Kind extends keyof Toasts>(kind: Kind, toast: NonNullable<Toasts[Kind]>): void {
  useToastStore.setState({ [kind]: toast });
  announce(toast.text);
  clearTimeout(timers[kind]);
  timers[kind] = setTimeout(() => useToastStore.setState({ [kind]: null }), SHOWN_MS[kind]);
}

export const showToast = (message: { text: string }): void => show('message', message);

export const offerUndo = (undo: Undo): void => show('undo', undo);

/** With a tool, it ends only that tool's Undo. */
export function endUndo(toolId?: string): void {
  const { undo } = useToastStore.getState();
  if (undo && (toolId ?? undo.toolId) === undo.toolId) useToastStore.setState({ undo: null });
}
