import { RANKINE_OFFSET } from '@/domain/constants';
import { quantity, type MeasureId, type Quantity } from '@/domain/measures';
import type { InputDef, InputField, OutputDef } from '@/domain/toolDef';

export const LARGEST_INPUT = 1e12;

type Limits = Pick<InputDef, 'min' | 'max' | 'excludesMin'>;

const aboveZero = (max: number): Limits => ({ min: 0, excludesMin: true, max });
const fromZero = (max: number): Limits => ({ min: 0, max });

const HARD_LIMITS = {
  pressure: aboveZero(15000),
  temperature: { min: -RANKINE_OFFSET, excludesMin: true, max: 1500 },
  difference: fromZero(300),
  diameter: aboveZero(200 / 12),
  lineLength: aboveZero(LARGEST_INPUT),
  vesselSize: aboveZero(1000),
  level: fromZero(2000),
  volume: aboveZero(LARGEST_INPUT),
  standardFlow: fromZero(LARGEST_INPUT),
  waterRate: fromZero(LARGEST_INPUT),
  condensateRate: fromZero(LARGEST_INPUT),
  duty: fromZero(LARGEST_INPUT),
  concentration: aboveZero(100),
  weightPercent: aboveZero(100),
  molePercent: fromZero(100),
  percent: aboveZero(100),
  unitless: aboveZero(LARGEST_INPUT),
} satisfies Partial<Record<MeasureId, Limits>>;

/** The default in field units and in SI; one number serves both. Null leaves the field empty. */
type Defaults = number | readonly [number, number] | null;

type Extras = Partial<Omit<InputDef, 'key' | 'required'>>;

type Declared<Key extends string, Required, More> = InputField<Key> & { required: Required } & More;

const inputOf =
  <Required extends boolean>(required: Required) =>
  <Key extends string, const More extends Extras = object>(
    key: Key,
    label: string,
    measure: keyof typeof HARD_LIMITS,
    defaults: Defaults,
    more?: More,
  ): NoInfer<Declared<Key, Required, More>> => {
    const pair = typeof defaults === 'number' ? [defaults, defaults] : defaults;
    const field: InputField<Key> & { required: Required } = {
      ...quantity(key, label, measure),
      ...HARD_LIMITS[measure],
      required,
      defaults: pair ? { field: String(pair[0]), si: String(pair[1]) } : undefined,
      called: label.replace(/(,| \().*/, '').replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase()),
      whenEmpty: required ? undefined : 'Optional',
    };
    return Object.assign(field, more);
  };

export const input = inputOf(true);
/** The computation gets null while it is empty. */
export const optional = inputOf(false);

export function output<Key extends string, const More extends Partial<OutputDef> = object>(
  key: Key,
  label: string,
  measure: MeasureId,
  more?: More,
): NoInfer<Quantity<Key> & More> {
  return Object.assign(quantity(key, label, measure), more);
}

const inclusive = (min: number, max: number): Limits => ({ min, excludesMin: false, max });

export function gravityInput(sg: number): Declared<'sg', true, Limits> {
  return input('sg', 'Gas gravity (air = 1)', 'unitless', sg, { ...inclusive(0.06, 3), called: 'gravity' });
}

export function heatRatioInput(k: number): Declared<'k', true, Limits> {
  return input('k', 'Heat capacity ratio k (ideal gas)', 'unitless', k, {
    ...inclusive(1.01, 1.67),
    role: 'constant',
  });
}

export const ESTIMATED = { role: 'estimate', whenEmpty: 'Estimated' } as const;

/** The output of a tool's remedy. */
export const SETTING = { hiddenAtZero: true, inBar: true } as const;

export const Z_INPUT = optional('z', 'Z factor', 'unitless', null, {
  ...inclusive(0.2, 3),
  ...ESTIMATED,
});

export const BELOW_INLET = {
  is: 'below',
  other: 'p1',
  message: 'Outlet pressure must be below inlet pressure.',
} as const;
