import isEqual from 'fast-deep-equal';
import throttle from 'lodash/throttle';
import { create } from 'zustand';
import { TOOL_LIST } from '@/calc/tools';
import { applyEdits, asLastCase, mergeEdits } from '@/domain/edits';
import type { Measure } from '@/domain/measures';
import { chooseResultUnit } from '@/domain/resultUnits';
import type { ToolDef, ToolValues } from '@/domain/toolDef';
import {
  followLastInputs,
  readLastInputs,
  removeAllLastInputs,
  writeLastInputs,
  type Hold,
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
/** These tools run in memory, and leave their rows as they are. */
const holds = new Map<ToolDef, Hold>();

const NOT_SAVED: Record<Hold, string> = {
  newer: 'Not saved: a newer version of the app stored this tool’s inputs.',
  unread: 'Not saved: the stored inputs could not be read.',
};

async function save(tool: ToolDef): Promise<void> {
  if (holds.get(tool) === 'unread') await rereadInputs(tool);
  const hold = holds.get(tool);
  if (hold) return showToast({ text: NOT_SAVED[hold] });
  unsaved.delete(tool);
  writeLastInputs(tool.id, valuesOf(tool));
}

export function saveInputsNow(): void {
  saveSoon.cancel();
  for (const tool of unsaved.keys()) void save(tool);
}

const saveSoon = throttle(saveInputsNow, SAVE_INTERVAL_MS, { leading: false });

function setInputs(tool: ToolDef, values: ToolValues): void {
  if (holds.get(tool) === 'newer') showToast({ text: NOT_SAVED.newer });
  else if (!unsaved.has(tool)) unsaved.set(tool, valuesOf(tool));
  useInputsStore.setState({ [tool.id]: values });
  saveSoon();
}

/** It ends an Undo, which would otherwise overwrite the change. */
export function replaceInputs(tool: ToolDef, values: ToolValues): void {
  endUndo();
  setInputs(tool, values);
}

export function editInputs(tool: ToolDef, edits: ToolValues): void {
  replaceInputs(tool, applyEdits(tool, valuesOf(tool), edits, currentSettings().unitSystem));
}

/** How a result is read is no change to the case, so an Undo stays. */
export function pickResultUnit(tool: ToolDef, result: Measure, unit: string): void {
  setInputs(tool, { ...valuesOf(tool), ...chooseResultUnit(result, unit, currentSettings()) });
}

const isLoaded = ({ id }: ToolDef): boolean => id in useInputsStore.getState();

async function readRow(tool: ToolDef): Promise<ToolValues | undefined> {
  const stored = await readLastInputs(tool, currentSettings().unitSystem);
  if (typeof stored === 'string') {
    holds.set(tool, stored);
    if (stored === 'newer') unsaved.delete(tool);
    return undefined;
  }
  // A case that turns up while another is being typed is the last one.
  const isLate = holds.get(tool) === 'unread' && unsaved.has(tool);
  holds.delete(tool);
  return isLate ? asLastCase(tool, stored) : stored;
}

/** Reads a tool's stored row, unless that has been done. */
export async function loadInputs(tool: ToolDef): Promise<void> {
  if (isLoaded(tool)) return holds.get(tool) === 'unread' ? rereadInputs(tool) : undefined;
  const stored = await readRow(tool);
  if (!isLoaded(tool)) useInputsStore.setState({ [tool.id]: stored ?? NO_VALUES });
}

/** Takes in what another window stored, or what could not be read before. */
async function rereadInputs(tool: ToolDef): Promise<void> {
  const stored = isLoaded(tool) && (await readRow(tool));
  if (!stored) return;
  const here = valuesOf(tool);
  const merged = mergeEdits(unsaved.get(tool) ?? here, here, stored);
  if (unsaved.has(tool)) {
    unsaved.set(tool, stored);
    saveSoon();
  }
  if (isEqual(merged, here)) return;
  endUndo();
  useInputsStore.setState({ [tool.id]: merged });
}

for (const tool of TOOL_LIST) followLastInputs(tool.id, () => void rereadInputs(tool));

/** False if the stored rows could not be removed. */
export function clearAllInputs(): Promise<boolean> {
  saveSoon.cancel();
  unsaved.clear();
  holds.clear();
  useInputsStore.setState(Object.fromEntries(TOOL_LIST.map(({ id }) => [id, NO_VALUES])));
  return removeAllLastInputs();
}
