import * as fc from 'fast-check';
import { STD_CONDITIONS, UNIT_SYSTEMS, type CalcSettings } from '@/domain/settings';
import type { InputDef, ToolDef, ToolValues } from '@/domain/toolDef';
import { fromEngine, toEngine, unitContext } from '@/domain/units';

/** Evenly spread, where `fc.double` would crowd around zero. */
export function between(low: number, high: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((step) => low + ((high - low) * step) / 1e6);
}

export const anySettings: fc.Arbitrary<CalcSettings> = fc.record({
  unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
  stdCondition: fc.constantFrom(...STD_CONDITIONS),
  atmPressureKpa: between(50, 110),
});

/** In engine units: near the default, anywhere inside the hard limits, and on or very near their ends. */
function anyValue(input: InputDef): fc.Arbitrary<number | null> {
  const { min, max, dimension, defaultUnit, defaults } = input;
  const usual = toEngine(
    Number(defaults?.field ?? (min + max) / 3),
    dimension,
    defaultUnit,
    unitContext(100),
  );
  return fc.oneof(
    { weight: 6, arbitrary: between(0.5, 1.5).map((factor) => Math.min(max, Math.max(min, usual * factor))) },
    { weight: 2, arbitrary: between(min, max) },
    { weight: 1, arbitrary: between(-16, 0).map((power) => min + (max - min) * 10 ** power) },
    { weight: 1, arbitrary: fc.constantFrom(input.excludesMin ? max : min, max) },
    { weight: input.required ? 0 : 6, arbitrary: fc.constant(null) },
  );
}

export interface ToolCase {
  chosen: Record<string, string>;
  numbers: Record<string, number | null>;
}

export function anyCase(tool: ToolDef): fc.Arbitrary<ToolCase> {
  const chosen = (tool.choices ?? []).map(({ key, options }) => {
    const ids = options.map(({ id }) => id);
    return [key, fc.oneof(fc.constant(ids[0]), fc.constantFrom(...ids))];
  });
  const numbers = tool.inputs.map((input) => [input.key, anyValue(input)]);
  return fc
    .record<ToolCase>({
      chosen: fc.record(Object.fromEntries(chosen)),
      numbers: fc.record(Object.fromEntries(numbers)),
    } as never)
    .map((drawn) => {
      const parts = tool.inputs.filter(({ share }) => share).map(({ key }) => key);
      const total = parts.reduce((sum, key) => sum + (drawn.numbers[key] ?? 0), 0);
      const shares = total > 0 ? parts.map((key) => [key, 100 * ((drawn.numbers[key] ?? 0) / total)]) : [];
      return { ...drawn, numbers: { ...drawn.numbers, ...Object.fromEntries(shares) } };
    });
}

/** The case as typed, with each input in the unit that is `turns` taps along its chip. */
export function typedCase(
  tool: ToolDef,
  { chosen, numbers }: ToolCase,
  turns: number,
  atmKpa: number,
): ToolValues {
  const choices = Object.entries(chosen).map(([key, value]) => [key, { value, unit: '' }]);
  const inputs = tool.inputs.map(({ key, dimension, units }) => {
    const absolute = units.filter((id) => id !== '%' || units.length === 1);
    const unit = absolute[turns % absolute.length] ?? '';
    const value = numbers[key] ?? null;
    return [
      key,
      { unit, value: value === null ? '' : String(fromEngine(value, dimension, unit, unitContext(atmKpa))) },
    ];
  });
  return Object.fromEntries([...choices, ...inputs]);
}
