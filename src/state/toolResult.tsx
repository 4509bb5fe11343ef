import { useFocusEffect } from 'expo-router';
import isEqual from 'fast-deep-equal';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { evaluateForm } from '@/calc';
import { buildForm, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import type { ToolDef } from '@/domain/toolDef';
import { describeOutputs, type OutputText } from '@/format/outputText';
import { loadInputs, saveInputsNow, useInputsStore, valuesOf } from './inputs';
import { currentSettings, useSettingsStore } from './settings';
import { endUndo } from './toast';

export interface FormAndResult {
  form: ToolForm;
  result: ToolResult;
  outputs: readonly OutputText[];
}

const latest = new Map<ToolDef, FormAndResult>();

/** Worked out once for each change of the inputs or settings, however many parts read it. */
export function currentResult(tool: ToolDef): FormAndResult {
  const values = valuesOf(tool);
  const settings = currentSettings();
  const known = latest.get(tool);
  if (known?.form.values === values && known.form.settings === settings) return known;
  const form = buildForm(tool, values, settings);
  const result = evaluateForm(form);
  const worked = { form, result, outputs: describeOutputs(form, result) };
  latest.set(tool, worked);
  return worked;
}

function subscribe(onChange: () => void): () => void {
  const stops = [useInputsStore.subscribe(onChange), useSettingsStore.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

function leave(tool: ToolDef): void {
  saveInputsNow();
  endUndo(tool.id);
}

const ToolContext = createContext<ToolDef | null>(null);

/** Draws nothing until the stored inputs are read, so that the defaults and their result never pass for the user's. */
export function ToolProvider({ tool, children }: { tool: ToolDef; children: ReactNode }): ReactNode {
  const isLoaded = useInputsStore((state) => tool.id in state);
  useEffect(() => void loadInputs(tool), [tool]);
  useFocusEffect(useCallback(() => () => leave(tool), [tool]));
  return isLoaded && <ToolContext value={tool}>{children}</ToolContext>;
}

export function useTool(): ToolDef {
  const tool = useContext(ToolContext);
  if (!tool) throw new Error('A ToolProvider must be above this component');
  return tool;
}

/**
 * One part of the open tool. The caller is redrawn only when that part's contents change. React commits every reader
 * of an external store together, so the screen never holds parts of two results.
 */
export function useToolResult<Part>(select: (whole: FormAndResult) => Part): Part {
  const tool = useTool();
  const drawn = useRef<{ part: Part }>(undefined);
  return useSyncExternalStore(subscribe, () => {
    const part = select(currentResult(tool));
    if (!drawn.current || !isEqual(drawn.current.part, part)) drawn.current = { part };
    return drawn.current.part;
  });
}
