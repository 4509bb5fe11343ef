import { evaluateTool } from '@/calc/engine/evaluate';
import { TOOLS, type ToolId } from '@/calc/tools';
import { buildForm, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import { resultUnitKey } from '@/domain/resultUnits';
import { INITIAL_SETTINGS, type CalcSettings } from '@/domain/settings';
import type { ToolValues } from '@/domain/toolDef';

/** Fields by key: a value in the field's default unit, an option id, or a value with its unit. */
export type Fields = Record<string, number | string | readonly [number | string, string]>;

export function valuesOf(toolId: ToolId, fields: Fields): ToolValues {
  const { inputs, choices = [], outputs } = TOOLS[toolId];
  const keys = [...[...inputs, ...choices].map(({ key }) => key), ...outputs.map(resultUnitKey)];
  const entries = Object.entries(fields).map(([key, field]) => {
    const defaultUnit = inputs.find((input) => input.key === key)?.defaultUnit ?? '';
    if (!keys.includes(key)) throw new Error(`${toolId} has no key "${key}"`);
    const [value, unit] = typeof field === 'object' ? field : [field, defaultUnit];
    return [key, { value: String(value), unit }];
  });
  return Object.fromEntries(entries);
}

export function run(toolId: ToolId, fields: Fields = {}, settings: Partial<CalcSettings> = {}): ToolResult {
  return evaluateTool(toolId, valuesOf(toolId, fields), { ...INITIAL_SETTINGS, ...settings });
}

/** For the engine's steps before the words. */
export function formOf(toolId: ToolId, fields: Fields): ToolForm {
  return buildForm(TOOLS[toolId], valuesOf(toolId, fields), INITIAL_SETTINGS);
}

export const psia = (value: number): [number, string] => [value, 'psia'];

export const SI = { unitSystem: 'si', stdCondition: 'si' } as const;

export const flagKeys = ({ flags }: ToolResult): string[] => flags.map(({ key }) => key);
