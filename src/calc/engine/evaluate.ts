import { buildForm, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import type { CalcSettings } from '@/domain/settings';
import type { Entry, InputDef, ToolValues } from '@/domain/toolDef';
import type { UnitContext } from '@/domain/units';
import { describeFault } from '@/format/fieldErrorText';
import { inWords } from '@/format/resultText';
import { assess } from './assess';
import type { Parsed } from '../typing/parseNumber';
import { checkEntry } from '../typing/checkEntry';
import { TOOLS, type ToolId } from '../tools';

export function evaluateForm(form: ToolForm): ToolResult {
  return inWords(assess(form), form);
}

/** Works out a tool's result from its fields as typed. A missing key takes its default. It never throws. */
export function evaluateTool(toolId: ToolId, values: ToolValues, settings: CalcSettings): ToolResult {
  return evaluateForm(buildForm(TOOLS[toolId], values, settings));
}

/** One field on its own: its value in engine units, or a message. */
export function readEntry(input: InputDef, entry: Entry, context: UnitContext): Parsed {
  const checked = checkEntry(input, entry, context);
  return 'value' in checked ? checked : describeFault(checked, input.dimension, entry.unit, context);
}
