import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { evaluateForm } from '@/calc';
import { buildForm, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import type { ToolDef, ToolValues } from '@/domain/tools/types';
import { editInputs, loadInputs, saveInputsNow, useToolValues } from './inputs';
import { useSettings } from './settings';

export interface OpenTool {
  form: ToolForm;
  result: ToolResult;
  edit: (edits: ToolValues) => void;
}

/** A tool's remembered inputs and live result, for as long as its screen is open. */
export function useTool(tool: ToolDef): OpenTool {
  const values = useToolValues(tool.id);
  const settings = useSettings();

  useEffect(() => void loadInputs(tool), [tool]);
  useFocusEffect(useCallback(() => saveInputsNow, []));

  const edit = useCallback((edits: ToolValues) => editInputs(tool, edits), [tool]);
  return useMemo(() => {
    const form = buildForm(tool, values, settings);
    return { form, result: evaluateForm(form), edit };
  }, [tool, values, settings, edit]);
}
