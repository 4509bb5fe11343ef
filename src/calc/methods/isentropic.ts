import { amount, quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import {
  checked,
  HEAT_RATIO,
  INLET_PRESSURE,
  naturalGasGravity,
  NOT_COMPARED,
  over,
  reducedTemperature,
  tabled,
} from '../declare/ranges';
import type { GasFields } from '../gas/description';
import { DESCRIBED_GRAVITY, gasReadings, HYDROCARBON_GRAVITY, HYDROCARBONS_NOTE } from '../gas/ranges';
import { fahrenheit, rankine } from '../physics';
import { DENSE, RICH_GAS, suttonCriticals } from './sutton';

interface Expansion extends GasFields {
  /** psia */
  p1: number;
  p2: number;
  /** °F */
  t1: number;
  /** % */
  efficiency: number;
  k: number;
}

function expandedTemperature({ p1, t1, p2, efficiency, k }: Expansion): { t2: number; t2s: number } {
  const t2s = fahrenheit(rankine(t1) * (p2 / p1) ** ((k - 1) / k));
  return { t2: t1 - (efficiency / 100) * (t1 - t2s), t2s };
}

/** °F: it leads only this near to the flash. */
export const NEAR_THE_FLASH = 8;

const OUTLET = quantity('t2', 'Outlet temperature', 'temperature');

export const isentropic = defineMethod({
  id: 'isentropic',
  name: 'Ideal-gas isentropic expansion',
  estimates: 'The outlet temperature of a turboexpander, from its pressures and efficiency.',
  equations: ['T2s = T1 × (P2/P1)^((k − 1)/k)', 'T2 = T1 − E × (T1 − T2s)'],
  symbols: [
    'T1, T2: inlet and outlet temperature, °R',
    'T2s: outlet temperature at 100 % efficiency, °R',
    'P1, P2: inlet and outlet pressure, psia',
    'k: ideal-gas heat capacity ratio',
    'E: isentropic efficiency, as a fraction',
  ],
  compute: (given: Expansion) => {
    const gas = gasReadings(given);
    const { tpc } = suttonCriticals(gas.sg);
    return {
      ...gas,
      ...expandedTemperature(given),
      pressureRatio: given.p1 / given.p2,
      tpc,
      inletTpr: rankine(given.t1) / tpc,
    };
  },
  validity: [
    checked(quantity('pressureRatio', 'Pressure ratio (inlet ÷ outlet)', 'unitless'), {
      min: 1.3,
      max: 5,
      below: NOT_COMPARED,
      above: 'The error grows with the ratio, either way.',
    }),
    checked(quantity('efficiency', 'Efficiency', 'percent'), {
      min: 70,
      max: 92,
      below:
        'A poor expander cools partly like a JT valve. The formula leaves that out, and the flash was not compared with a reference there.',
      above: 'That is more than expanders usually reach; check the number.',
    }),
    checked(INLET_PRESSURE, {
      min: 150,
      max: 1415,
      below: NOT_COMPARED,
      above: 'Gas this dense is far from ideal, and the real outlet can be much colder or warmer.',
    }),
    DESCRIBED_GRAVITY,
    { ...naturalGasGravity('The outlet may be far off.'), ...HYDROCARBON_GRAVITY },
    checked(reducedTemperature('inletTpr', 'Inlet Tpr', 'Inlet temperature'), {
      min: 1.05,
      below: 'The inlet is likely to be liquid or close to it, and the result is for gas only.',
    }),
    checked(reducedTemperature('inletTpr', 'Inlet Tpr', 'Inlet temperature'), {
      min: RICH_GAS.tpr,
      when: [over(INLET_PRESSURE, RICH_GAS.psia), over(HYDROCARBON_GRAVITY, RICH_GAS.sg)],
      below: DENSE,
    }),
    checked(HEAT_RATIO, {
      min: 1.25,
      max: 1.35,
      below: 'For natural gas the real outlet can then be much colder.',
      above: 'The outlet can be far off. Use the ideal-gas value, about 1.3, not a simulator’s Cp/Cv.',
    }),
    tabled(quantity('t1', 'Inlet temperature', 'temperature'), -75, 140),
    checked(OUTLET, {
      min: -160,
      below: 'Methane itself may condense, and the outlet can be far off either way.',
    }),
  ],
  constraints: [
    'The formula takes an ideal gas with no liquid.',
    'Not for checking metal-temperature or freezing limits.',
  ],
  notes: [
    'Gas gravity does not enter the formula. It sets the flags, and the real-gas outlet that the Soave–Redlich–Kwong flash gives.',
    `The formula leads where it is in range and within ${amount(NEAR_THE_FLASH, 'difference')} of the flash, or where k is not 1.3. Otherwise the flash leads. The likely range is built around the flash, and stretched to hold the headline.`,
    HYDROCARBONS_NOTE,
  ],
  accuracy: { kind: 'measured', studies: ['expanderFormula', 'expander', 'expanderDescribed'] },
  citation: 'NASA Glenn Research Center, “Power Turbine Thermodynamics”.',
  shortCitation: 'NASA Glenn',
  sourceUrl: 'https://www.grc.nasa.gov/www/k-12/airplane/powtrbth.html',
  linkNote: 'The link is the cited page, which explains this textbook relation.',
});
