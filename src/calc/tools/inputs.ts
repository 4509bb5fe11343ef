import { RANKINE_OFFSET } from '@/domain/constants';
import { quantity, type MeasureId } from '@/domain/measures';
import type { InputDef, InputRule } from '@/domain/toolDef';

export const LARGEST_INPUT = 1e12;

type Limits = Pick<InputDef, 'min' | 'max' | 'excludesMin' | 'signed'>;

const aboveZero = (max: number): Limits => ({ min: 0, excludesMin: true, max });
const fromZero = (max: number): Limits => ({ min: 0, max });

const HARD_LIMITS = {
  pressure: aboveZero(15000),
  temperature: { min: -RANKINE_OFFSET, excludesMin: true, max: 1500, signed: true },
  difference: fromZero(300),
  diameter: aboveZero(200 / 12),
  lineLength: aboveZero(LARGEST_INPUT),
  vesselSize: aboveZero(1000),
  level: fromZero(2000),
  volume: aboveZero(LARGEST_INPUT),
  standardFlow: fromZero(LARGEST_INPUT),
  waterRate: fromZero(LARGEST_INPUT),
  duty: fromZero(LARGEST_INPUT),
  concentration: aboveZero(100),
  weightPercent: aboveZero(100),
  molePercent: fromZero(100),
  percent: aboveZero(100),
  unitless: aboveZero(LARGEST_INPUT),
} satisfies Partial<Record<MeasureId, Limits>>;

/** The default in field units and in SI; one number serves both. Null makes the input optional and empty. */
type Defaults = number | readonly [number, number] | null;

export function input(
  key: string,
  label: string,
  measure: keyof typeof HARD_LIMITS,
  defaults: Defaults,
  more?: Partial<InputDef>,
): InputDef {
  const pair = typeof defaults === 'number' ? [defaults, defaults] : defaults;
  return {
    ...quantity(key, label, measure),
    ...HARD_LIMITS[measure],
    required: pair !== null,
    ...(pair ? { defaults: { field: String(pair[0]), si: String(pair[1]) } } : { whenEmpty: 'Optional' }),
    ...more,
  };
}

export function gravityInput(sg: number, more?: Partial<InputDef>): InputDef {
  return input('sg', 'Gas gravity (air = 1)', 'unitless', sg, {
    min: 0.06,
    excludesMin: false,
    max: 3,
    ...more,
  });
}

export function heatRatioInput(k: number, more?: Partial<InputDef>): InputDef {
  const limits = { min: 1.01, excludesMin: false, max: 1.67 };
  return input('k', 'Heat capacity ratio k (ideal gas)', 'unitless', k, { ...limits, ...more });
}

export function zInput(more?: Partial<InputDef>): InputDef {
  const limits = { min: 0.2, excludesMin: false, max: 3 };
  return input('z', 'Z factor', 'unitless', null, {
    ...limits,
    whenEmpty: 'Estimated',
    estimatedBy: 'sutton',
    ...more,
  });
}

export const BELOW_INLET: InputRule = {
  is: 'below',
  other: 'p1',
  message: 'Outlet pressure must be below inlet pressure.',
};
