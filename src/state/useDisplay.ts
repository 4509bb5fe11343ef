import { buildForm } from '@/domain/form';
import { findTool } from '@/calc/tools';
import { unitContext } from '@/domain/units';
import type { Display } from '@/format/display';
import { useInputsStore } from './inputs';
import { useSettings } from './settings';

/** The units of a tool's chips or, with no tool, of the unit system. */
export function useDisplay(toolId: string = ''): Display {
  const settings = useSettings();
  const tool = findTool(toolId);
  const values = useInputsStore((state) => tool && state[tool.id]) ?? {};
  const inputs = tool ? buildForm(tool, values, settings).inputs : [];
  return { values, settings, inputs, context: unitContext(settings.atmPressureKpa) };
}
