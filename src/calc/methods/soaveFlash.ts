import { R_HEAT } from '@/domain/constants';
import { amount, quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import {
  checked,
  GRAVITY,
  INLET_PRESSURE,
  NO_LIGHTER_THAN_METHANE,
  NOT_COMPARED,
  over,
  tabled,
  under,
} from '../declare/ranges';
import { outletOf, type Equipment, type Inlet } from '../flash/equipment';
import { FLASH_NOTES, FLASH_PAGE } from '../flash/pageText';
import { ANALYSIS_NOTE, DESCRIBED_RANGES, gasReadings, HYDROCARBONS_NOTE } from '../gas/ranges';
import { fahrenheit } from '../physics';

export type Passage = Inlet & { through: Equipment };

const INLET = quantity('t1', 'Inlet temperature', 'temperature');
const OUTLET_PRESSURE = quantity('p2', 'Outlet pressure', 'pressure');

const LARGELY_LIQUID = 'Gas this heavy may be largely liquid, and the result can be far off either way.';

const IN_A_VALVE = { only: 'isValve', scope: 'For a letdown.' } as const;
const IN_A_CHILLER = { only: 'isChiller', scope: 'For a chiller.' } as const;
/** The tables of chokes, from 1500 psia, and of other letdowns, up to 2015 psia, have different ends. */
const CHOKES_ONLY = { ...IN_A_VALVE, when: [over(INLET_PRESSURE, 2015)] };
const NO_CHOKES = { ...IN_A_VALVE, when: [under(INLET_PRESSURE, 1500)] };

/** Why there is no result, where every figure of the flash is NaN. */
export const NO_STATE = 'No result: the flash finds no state for a natural gas at these conditions.';

const CONDITIONS = [
  { ...tabled(INLET_PRESSURE, 100, 6000), ...IN_A_VALVE },
  checked(INLET, { min: 60, below: NOT_COMPARED, ...CHOKES_ONLY }),
  checked(INLET, { max: 160, above: NOT_COMPARED, ...NO_CHOKES }),
  { ...tabled(INLET, -10, 220), ...IN_A_VALVE },
  { ...tabled(OUTLET_PRESSURE, 200, 2000), ...CHOKES_ONLY },
  checked(quantity('t2', 'Outlet temperature', 'temperature'), {
    min: -100,
    below: 'This cold, the analysis matters too much, and the outlet can be far off either way.',
    ...IN_A_VALVE,
  }),
  { ...tabled(quantity('p1', 'Gas pressure', 'pressure'), 150, 1215), ...IN_A_CHILLER },
  { ...tabled(quantity('t1', 'Gas inlet temperature', 'temperature'), 10, 120), ...IN_A_CHILLER },
  checked(quantity('t2', 'Gas outlet temperature', 'temperature'), {
    min: -40,
    below: NOT_COMPARED,
    ...IN_A_CHILLER,
  }),
] as const;

export interface Flashed extends ReturnType<typeof gasReadings> {
  /** °F and psia */
  t2: number;
  p2: number;
  /** mol% at the outlet. */
  liquid: number;
  packing: number;
  /** Btu/lbmol */
  heatRemoved: number;
  isValve: boolean;
  isChiller: boolean;
  isBeyondDryInlets: boolean;
}

function flash({ through, ...inlet }: Passage): Flashed {
  const { kelvin, liquidFraction, packing, inletLiquidFraction, enthalpyDrop } = outletOf(inlet, through);
  const [isValve, isChiller] = [through.kind === 'valve', through.kind === 'chiller'];
  return {
    ...gasReadings(inlet),
    t2: through.kind === 'chiller' ? through.t2 : fahrenheit(1.8 * kelvin),
    p2: through.kind === 'chiller' ? inlet.p1 : through.p2,
    liquid: 100 * liquidFraction,
    packing,
    heatRemoved: 1.8 * R_HEAT * enthalpyDrop,
    isValve,
    isChiller,
    isBeyondDryInlets: isChiller || (isValve && (inletLiquidFraction > 0 || inlet.p1 > 2015)),
  };
}

export const soaveFlash = defineMethod({
  ...FLASH_PAGE,
  id: 'soaveFlash',
  name: 'Soave–Redlich–Kwong flash',
  shortName: 'SRK flash',
  estimates:
    'The outlet of a valve or expander, and the duty of a chiller, for a typical sweet gas of the given gravity, with whatever condenses.',
  compute: flash,
  validity: [
    NO_LIGHTER_THAN_METHANE,
    checked(GRAVITY, {
      max: 0.85,
      above: LARGELY_LIQUID,
      only: 'isBeyondDryInlets',
      scope: `For a chiller, and for a letdown with liquid at its inlet or from over ${amount(2015, 'absolutePressure')}.`,
    }),
    checked(GRAVITY, { max: 0.9, above: LARGELY_LIQUID }),
    ...CONDITIONS,
  ],
  notes: [
    ANALYSIS_NOTE,
    'H2S, or over 5 % N2 + CO2, misleads it. Enter them under the gravity.',
    'Letdown and Turboexpander always run the flash, and place their likely ranges by it. It leads unless the JT coefficient or the ideal-gas formula is in range and near it.',
    ...FLASH_NOTES,
  ],
  accuracy: { kind: 'measured', studies: ['letdown', 'chiller', 'expanderFlash', 'expander'] },
});

export const describedFlash = defineMethod({
  ...FLASH_PAGE,
  id: 'describedFlash',
  name: 'Soave–Redlich–Kwong flash of your gas',
  shortName: 'SRK flash of your gas',
  estimates:
    'The outlet of a valve or expander, and the duty of a chiller, for a gas with the N2, CO2 and H2S that you enter.',
  compute: flash,
  validity: [...DESCRIBED_RANGES, ...CONDITIONS],
  notes: [
    ANALYSIS_NOTE,
    HYDROCARBONS_NOTE,
    'It always leads in Letdown, since the JT coefficient knows only the gravity.',
    ...FLASH_NOTES,
  ],
  accuracy: { kind: 'measured', studies: ['letdownDescribed', 'chillerDescribed', 'expanderDescribed'] },
});
