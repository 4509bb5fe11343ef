import type { UnitSystem } from '@/domain/settings';
import type { Entry, ToolValues } from '@/domain/toolDef';

const empty = (unit: string): Entry => ({ value: '', unit });

/** Format 1 knew nothing of the line, and no answer may rest on a made-up one. */
const NO_LINE = { pressure: empty('psig'), temperature: empty('degF'), flow: empty('MMSCFD') };

const INHIBITOR = {
  field: { ...NO_LINE, depression: { value: '20', unit: 'degF' } },
  si: { ...NO_LINE, depression: { value: '11', unit: 'degC' } },
};

/** What a missing key meant in format 1, where that is no longer its default. */
const MISSING_KEYS: Partial<Record<string, Record<UnitSystem, ToolValues>>> = {
  methanol: INHIBITOR,
  glycol: INHIBITOR,
  letdown: { field: { t1: { value: '80', unit: 'degF' } }, si: { t1: { value: '27', unit: 'degC' } } },
};

/** The values that give, today, the answer that a format 1 row gave. */
export function fromFormat1(toolId: string, values: ToolValues, system: UnitSystem): ToolValues {
  return { ...MISSING_KEYS[toolId]?.[system], ...values };
}
