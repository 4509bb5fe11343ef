import { useEffect } from 'react';
import { assess } from '@/calc/engine/assess';
import { findTool } from '@/calc/tools';
import type { MethodRun } from '@/domain/findings';
import { buildForm } from '@/domain/form';
import { unitContext } from '@/domain/units';
import type { Display } from '@/format/display';
import { loadInputs, useInputsStore } from './inputs';
import { useSettings } from './settings';

/** A tool's units and the methods that its case ran. With no tool, the unit system's units and no case. */
export function useToolCase(toolId: string = ''): { display: Display; runs: readonly MethodRun[] } {
  const settings = useSettings();
  const tool = findTool(toolId);
  const values = useInputsStore((state) => tool && state[tool.id]);
  useEffect(() => void (tool && loadInputs(tool)), [tool]);
  if (!tool || !values)
    return {
      display: { values: {}, settings, inputs: [], context: unitContext(settings.atmPressureKpa) },
      runs: [],
    };
  const form = buildForm(tool, values, settings);
  const { context, runs } = assess(form);
  return { display: { values, settings, inputs: form.inputs, context }, runs };
}
