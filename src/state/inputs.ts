import isEqual from 'fast-deep-equal';
import throttle from 'lodash/throttle';
import { create } from 'zustand';
import { TOOL_LIST } from '@/calc/tools';
import { applyEdits, mergeEdits } from '@/domain/edits';
import type { ToolDef, ToolValues } from '@/domain/toolDef';
import {
  followLastInputs,
  readLastInputs,
  removeAllLastInputs,
  writeLastInputs,
} from '@/storage/lastInputsRow';
import { currentSettings } from './settings';
import { endUndo, showToast } from './toast';

const SAVE_INTERVAL_MS = 500;

const NO_VALUES: ToolValues = {};

/** By tool id. A tool is missing until its stored row has been read. */
export const useInputsStore = create<Partial<Record<string, ToolValues>>>(() => ({}));

export const valuesOf = ({ id }: ToolDef): ToolValues => useInputsStore.getState()[id] ?? NO_VALUES;

/** For each tool with a write pending, the values that it had before. */
const unsaved = new Map<ToolDef, ToolValues>();
/** Tools whose row a newer release wrote. They run in memory, and leave that row as it is. */
const heldByNewer = new Set<ToolDef>();

const saveSoon = throttle(
  () => {
    for (const tool of unsaved.keys()) writeLastInputs(tool.id, valuesOf(tool));
    unsaved.clear();
  },
  SAVE_INTERVAL_MS,
  { leading: false },
);

export function saveInputsNow(): void {
  saveSoon.flush();
}

/** Any change ends an Undo, which would otherwise overwrite it. */
export function replaceInputs(tool: ToolDef, values: ToolValues): void {
  if (heldByNewer.has(tool))
    showToast({ text: 'Not saved: a newer version of the app stored this tool’s inputs.' });
  else if (!unsaved.has(tool)) unsaved.set(tool, valuesOf(tool));
  endUndo();
  useInputsStore.setState({ [tool.id]: values });
  saveSoon();
}

export function editInputs(tool: ToolDef, edits: ToolValues): void {
  replaceInputs(tool, applyEdits(tool, valuesOf(tool), edits, currentSettings().unitSystem));
}

const isLoaded = ({ id }: ToolDef): boolean => id in useInputsStore.getState();

async function readRow(tool: ToolDef): Promise<ToolValues | null> {
  const stored = await readLastInputs(tool, currentSettings().unitSystem);
  if (stored) heldByNewer.delete(tool);
  else {
    heldByNewer.add(tool);
    unsaved.delete(tool);
  }
  return stored;
}

/** Reads a tool's stored row once. */
export async function loadInputs(tool: ToolDef): Promise<void> {
  if (isLoaded(tool)) return;
  const stored = await readRow(tool);
  if (!isLoaded(tool)) useInputsStore.setState({ [tool.id]: stored ?? NO_VALUES });
}

/** Takes in what another window stored. */
async function rereadInputs(tool: ToolDef): Promise<void> {
  const stored = isLoaded(tool) && (await readRow(tool));
  if (!stored) return;
  const here = valuesOf(tool);
  const merged = mergeEdits(unsaved.get(tool) ?? here, here, stored);
  if (isEqual(merged, here)) return;
  if (unsaved.has(tool)) unsaved.set(tool, stored);
  endUndo();
  useInputsStore.setState({ [tool.id]: merged });
}

for (const tool of TOOL_LIST) followLastInputs(tool.id, () => void rereadInputs(tool));

/** False if the stored rows could not be removed. */
export function clearAllInputs(): Promise<boolean> {
  saveSoon.cancel();
  unsaved.clear();
  heldByNewer.clear();
  useInputsStore.setState(Object.fromEntries(TOOL_LIST.map(({ id }) => [id, NO_VALUES])));
  return removeAllLastInputs();
}
