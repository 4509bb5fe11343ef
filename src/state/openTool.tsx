import { useFocusEffect } from 'expo-router';
import {
  createContext,
  useCallback,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { evaluateForm } from '@/calc';
import { buildForm, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import type { ToolDef, ToolValues } from '@/domain/toolDef';
import { describeOutputs, type OutputText } from '@/format/outputText';
import { editInputs, loadInputs, saveInputsNow, useToolValues } from './inputs';
import { useSettings } from './settings';

export interface OpenTool {
  form: ToolForm;
  result: ToolResult;
  outputs: readonly OutputText[];
  edit: (edits: ToolValues) => void;
}

const LiveContext = createContext<OpenTool | null>(null);
const DeferredContext = createContext<OpenTool | null>(null);

/** Holds a tool's remembered inputs and live result. A key press redraws only the parts that read them. */
export function OpenToolProvider({ tool, children }: { tool: ToolDef; children: ReactNode }): ReactElement {
  const values = useToolValues(tool.id);
  const settings = useSettings();

  useEffect(() => void loadInputs(tool), [tool]);
  useFocusEffect(useCallback(() => saveInputsNow, []));

  const edit = useCallback((edits: ToolValues) => editInputs(tool, edits), [tool]);
  const open = useMemo(() => {
    const form = buildForm(tool, values, settings);
    const result = evaluateForm(form);
    return { form, result, outputs: describeOutputs(form, result), edit };
  }, [tool, values, settings, edit]);
  const deferred = useDeferredValue(open);

  return (
    <LiveContext value={open}>
      <DeferredContext value={deferred}>{children}</DeferredContext>
    </LiveContext>
  );
}

/**
 * A `deferred` part follows a key press by a frame. A main value and its flags must share one timing, so that the
 * value is never painted without them.
 */
export type Timing = 'live' | 'deferred';

export function useOpenTool(timing: Timing = 'live'): OpenTool {
  const open = useContext(timing === 'live' ? LiveContext : DeferredContext);
  if (!open) throw new Error('useOpenTool needs an OpenToolProvider above it');
  return open;
}
