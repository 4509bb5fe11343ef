import throttle from 'lodash/throttle';
import { create } from 'zustand';
import { applyEdits, keptOnReset } from '@/domain/edits';
import { buildForm } from '@/domain/form';
import { TOOL_LIST } from '@/calc/tools';
import type { ToolDef, ToolValues } from '@/domain/toolDef';
import { guardTaps } from '@/lib/tapGuard';
import { readLastInputs, removeAllLastInputs, writeLastInputs } from '@/storage/lastInputsRow';
import { currentSettings } from './settings';
import { showToast } from './toast';

const SAVE_INTERVAL_MS = 500;

interface ToolMemory {
  values: ToolValues;
  /** Until the stored row is read, `values` holds only new edits, and saving them would lose the rest. */
  loaded: boolean;
}

const UNREAD: ToolMemory = { values: {}, loaded: false };

export const useInputsStore = create<Partial<Record<string, ToolMemory>>>(() => ({}));

const memoryOf = (toolId: string): ToolMemory => useInputsStore.getState()[toolId] ?? UNREAD;

const unsaved = new Set<string>();

const saveSoon = throttle(
  () => {
    unsaved.forEach((toolId) => writeLastInputs(toolId, memoryOf(toolId).values));
    unsaved.clear();
  },
  SAVE_INTERVAL_MS,
  { leading: false },
);

export function saveInputsNow(): void {
  saveSoon.flush();
}

function replaceInputs(toolId: string, values: ToolValues): void {
  useInputsStore.setState({ [toolId]: { values, loaded: true } });
  unsaved.add(toolId);
  saveSoon();
}

export function editInputs(tool: ToolDef, edits: ToolValues): void {
  const { values, loaded } = memoryOf(tool.id);
  if (loaded) replaceInputs(tool.id, applyEdits(tool, values, edits, currentSettings().unitSystem));
  else useInputsStore.setState({ [tool.id]: { values: { ...values, ...edits }, loaded } });
}

/** The case that each reset replaced, so that Undo restores it after a second Reset too. */
const beforeReset = new WeakMap<ToolValues, ToolValues>();

export function resetInputs(tool: ToolDef): void {
  const { values } = memoryOf(tool.id);
  const typed = beforeReset.get(values) ?? values;
  const kept = keptOnReset(buildForm(tool, values, currentSettings()));
  beforeReset.set(kept, typed);
  guardTaps();
  replaceInputs(tool.id, kept);
  showToast({ text: 'Inputs reset', undo: () => replaceInputs(tool.id, typed) });
}

/** Reads a tool's stored row once. Anything typed while it was being read wins. */
export async function loadInputs(tool: ToolDef): Promise<void> {
  if (memoryOf(tool.id).loaded) return;
  const stored = await readLastInputs(tool, currentSettings().unitSystem);
  const { values: edits, loaded } = memoryOf(tool.id);
  if (loaded) return;
  const isEdited = Object.keys(edits).length > 0;
  // With nothing stored, keeping the same object spares the screen a second render.
  const values = Object.keys(stored).length > 0 ? stored : edits;
  useInputsStore.setState({ [tool.id]: { values, loaded: true } });
  if (isEdited) editInputs(tool, edits);
}

export function clearAllInputs(): void {
  saveSoon.cancel();
  unsaved.clear();
  useInputsStore.setState(Object.fromEntries(TOOL_LIST.map(({ id }) => [id, { values: {}, loaded: true }])));
  removeAllLastInputs();
}
