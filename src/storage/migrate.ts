import type { UnitSystem } from '@/domain/settings';
import type { Entry, ToolValues } from '@/domain/toolDef';

/** An old default, as "value unit" in each system. */
type Defaults = Record<string, Record<UnitSystem, string>>;

/** Format 1 knew nothing of the line, and no answer may rest on a made-up one. */
const INHIBITOR_1: Defaults = {
  depression: { field: '20 degF', si: '11 degC' },
  pressure: { field: ' psig', si: ' kPag' },
  temperature: { field: ' degF', si: ' degC' },
  flow: { field: ' MMSCFD', si: ' e3m3/d' },
};

const INHIBITOR_2: Defaults = {
  pressure: { field: '600 psig', si: '4000 kPag' },
  temperature: { field: '42 degF', si: '6 degC' },
  sg: { field: '0.65', si: '0.65' },
  flow: { field: '5 MMSCFD', si: '140 e3m3/d' },
  water: { field: '1 bbl/d', si: '160 L/d' },
};

const LETDOWN_1: Defaults = { t1: { field: '80 degF', si: '27 degC' } };

const isInhibitor = (toolId: string): boolean => toolId === 'methanol' || toolId === 'glycol';

function toFormat3(toolId: string, format: number, values: ToolValues, system: UnitSystem): ToolValues {
  // Older formats cannot tell typed numbers from defaults, so all count as typed, unless the row holds no field at all.
  const isUntouched = Object.keys(values).every((key) => key.startsWith('result:'));
  const withDefaults = (defaults: Defaults): ToolValues => {
    const entries = Object.entries(defaults).map(([key, texts]): [string, Entry] => {
      const [value = '', unit = ''] = texts[system].split(' ');
      return [key, { value, unit, ...(isUntouched && value !== '' && { origin: 'default' }) }];
    });
    return { ...Object.fromEntries(entries), ...values };
  };

  if (toolId === 'letdown' && format < 2) return withDefaults(LETDOWN_1);
  if (!isInhibitor(toolId)) return values;
  return {
    ...withDefaults(format < 2 ? { ...INHIBITOR_2, ...INHIBITOR_1 } : INHIBITOR_2),
    waterFrom: { value: values.inletTemp?.value.trim() ? 'gas' : 'rate', unit: '' },
  };
}

function renamed(values: ToolValues, from: string, to: string): ToolValues {
  const { [from]: entry, ...others } = values;
  return entry ? { ...others, [to]: entry } : others;
}

function toFormat4(toolId: string, values: ToolValues): ToolValues {
  // One key held the free water or all the water, as the choice said.
  if (isInhibitor(toolId) && values.waterFrom?.value !== 'rate') return renamed(values, 'water', 'freeWater');
  // The key of a result's chosen unit follows its default, which was absolute.
  return toolId === 'propane' ? renamed(values, 'result:psia', 'result:psig') : values;
}

/** The values that give, today, the answer that a row of an older format gave. */
export function migrate(toolId: string, format: number, values: ToolValues, system: UnitSystem): ToolValues {
  if (format >= 4) return values;
  return toFormat4(toolId, format < 3 ? toFormat3(toolId, format, values, system) : values);
}
