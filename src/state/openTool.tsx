import { useFocusEffect } from 'expo-router';
import { createContext, useCallback, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { evaluateForm } from '@/calc';
import { buildForm, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import type { ToolDef, ToolValues } from '@/domain/tools/types';
import { describeOutputs, type OutputText } from '@/format/outputText';
import { editInputs, loadInputs, saveInputsNow, useToolValues } from './inputs';
import { useSettings } from './settings';

interface OpenTool {
  form: ToolForm;
  result: ToolResult;
  outputs: readonly OutputText[];
  edit: (edits: ToolValues) => void;
}

const OpenToolContext = createContext<OpenTool | null>(null);

/** Holds a tool's remembered inputs and live result. A key press redraws only the parts that read them. */
export function OpenToolProvider({ tool, children }: { tool: ToolDef; children: ReactNode }): ReactElement {
  const values = useToolValues(tool.id);
  const settings = useSettings();

  useEffect(() => void loadInputs(tool), [tool]);
  useFocusEffect(useCallback(() => saveInputsNow, []));

  const edit = useCallback((edits: ToolValues) => editInputs(tool, edits), [tool]);
  const form = buildForm(tool, values, settings);
  const result = evaluateForm(form);
  return (
    <OpenToolContext value={{ form, result, outputs: describeOutputs(form, result), edit }}>
      {children}
    </OpenToolContext>
  );
}

export function useOpenTool(): OpenTool {
  const open = useContext(OpenToolContext);
  if (!open) throw new Error('useOpenTool needs an OpenToolProvider above it');
  return open;
}
