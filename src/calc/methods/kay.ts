import { AIR_MOLAR_MASS } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import {
  checked,
  NOT_COMPARED,
  over,
  PPR,
  PRESSURE,
  published,
  tabled,
  TEMPERATURE,
  TPR,
  under,
} from '../declare/ranges';
import { signsOfLiquid, type Constituent } from '../z/liquidSigns';
import { reducedState, type CriticalPoint } from '../physics';

interface Analysis {
  mixture: readonly Constituent[];
  /** psia */
  pressure: number;
  /** °F */
  temperature: number;
}

/** Kay (1936): mole averages. */
export function kayAverages(
  mixture: readonly Omit<Constituent, 'id' | 'name'>[],
): CriticalPoint & { molarMass: number; omega: number } {
  const mean = (key: 'tcR' | 'pcPsia' | 'molarMass' | 'omega'): number =>
    mixture.reduce((sum, part) => sum + part.y * part[key], 0);
  return { tpc: mean('tcR'), ppc: mean('pcPsia'), molarMass: mean('molarMass'), omega: mean('omega') };
}

/** Wichert and Aziz (1972), from the mole fractions of CO2 and H2S. */
export function wichertAzizCriticals({ tpc, ppc }: CriticalPoint, co2: number, h2s: number): CriticalPoint {
  const acid = co2 + h2s;
  const shift = 120 * (acid ** 0.9 - acid ** 1.6) + 15 * (h2s ** 0.5 - h2s ** 4);
  return { tpc: tpc - shift, ppc: (ppc * (tpc - shift)) / (tpc + h2s * (1 - h2s) * shift) };
}

export const BEYOND_THE_DATA = 'The acid-gas correction has no data there, so Z can be off either way.';
const DENSE_MIXTURES = {
  when: [over(PPR, 1)],
  only: 'isGasMixture',
  scope: 'For a mixture, with Kareem’s Z.',
} as const;

export const kay = defineMethod({
  id: 'kay',
  name: 'Kay’s rule with Wichert–Aziz',
  shortName: 'Kay · Wichert–Aziz',
  estimates: 'The molar mass, gravity and pseudo-critical point of a gas from its analysis.',
  equations: [
    'M, Tpc, Ppc and w are mole averages of the components’ values',
    'e = 120 (a^0.9 − a^1.6) + 15 (b^0.5 − b^4)',
    'Corrected Tpc = Tpc − e',
    'Corrected Ppc = Ppc × (Tpc − e) / (Tpc + b (1 − b) e)',
    'Gravity = M/28.9655',
  ],
  symbols: [
    'M: molar mass; w: acentric factor',
    'Tpc, Ppc: pseudo-critical temperature, °R, and pressure, psia',
    'a: mole fraction of CO2 + H2S',
    'b: mole fraction of H2S',
  ],
  compute: ({ mixture, pressure, temperature }: Analysis) => {
    const shareOf = (id: string): number => mixture.find((part) => part.id === id)?.y ?? 0;
    const [co2, h2s] = [shareOf('CO2'), shareOf('H2S')];
    const { molarMass, omega, ...averages } = kayAverages(mixture);
    const state = reducedState(wichertAzizCriticals(averages, co2, h2s), pressure, temperature);
    return {
      ...state,
      ...signsOfLiquid(mixture, pressure, temperature, state.tpr),
      molarMass,
      omega,
      sg: molarMass / AIR_MOLAR_MASS,
      isGasMixture: mixture.length > 1 && state.tpr >= 1.05,
      mixtureCO2: 100 * co2,
      mixtureH2S: 100 * h2s,
      acidGas: 100 * (co2 + h2s),
      methane: 100 * shareOf('C1'),
      /** To the other tools, oxygen is nearer to nitrogen than to any hydrocarbon. */
      inerts: 100 * (shareOf('N2') + shareOf('air') + shareOf('O2')),
      He: 100 * shareOf('He'),
      H2: 100 * shareOf('H2'),
      O2: 100 * shareOf('O2'),
    };
  },
  validity: [
    checked(quantity('saturation', 'Pressure as a share of vapour pressure', 'percent'), {
      max: 95,
      above: 'At 100 % the fluid is liquid, and close to it some may be.',
      scope: 'For a single gas.',
    }),
    checked(quantity('co2Temperature', 'CO2 temperature', 'temperature'), {
      min: -69.8,
      below: 'Dry ice can form.',
      scope: 'For pure CO2.',
    }),
    checked(quantity('liquidShare', 'Rough share of liquid', 'molePercent'), {
      max: 5,
      above: 'Liquids are likely, and Z is for gas only.',
      scope: 'For a mixture.',
    }),
    checked(quantity('coldLiquidShare', 'Rough share of liquid', 'molePercent'), {
      max: 0.01,
      when: [under(TPR, 1.15)],
      above: 'In a gas this heavy or cold, even a trace means liquids are likely.',
      scope: 'For a mixture.',
    }),
    checked(PRESSURE, { max: 3000, above: NOT_COMPARED }),
    tabled(TEMPERATURE, -40, 250),
    checked(quantity('He', 'Helium', 'molePercent'), { max: 5, above: NOT_COMPARED }),
    checked(quantity('H2', 'Hydrogen', 'molePercent'), { max: 20, above: NOT_COMPARED }),
    checked(quantity('O2', 'Oxygen', 'molePercent'), { max: 2, above: NOT_COMPARED }),
    published(quantity('mixtureCO2', 'CO2', 'molePercent'), {
      max: 54.4,
      above: BEYOND_THE_DATA,
      ...DENSE_MIXTURES,
    }),
    published(quantity('mixtureH2S', 'H2S', 'molePercent'), {
      max: 73.8,
      above: BEYOND_THE_DATA,
      ...DENSE_MIXTURES,
    }),
    published(quantity('temperature', 'Temperature', 'temperature'), {
      min: 40,
      below: BEYOND_THE_DATA,
      ...DENSE_MIXTURES,
      when: [over(quantity('acidGas', 'CO2 + H2S', 'molePercent'), 5), ...DENSE_MIXTURES.when],
    }),
  ],
  constraints: ['Slight condensation can go unnoticed.'],
  notes: [
    'Component values are from CoolProp 7.1.0, with C6+ taken as hexane. A single gas keeps its own values.',
  ],
  accuracy: { kind: 'measured', studies: ['zKareem', 'zVirial'] },
  citation:
    'Kay (1936), Ind. Eng. Chem. 28, 1014–1019. Wichert & Aziz (1972), Hydrocarbon Processing 51(5), 119–122.',
  shortCitation: 'Kay, 1936; Wichert & Aziz, 1972',
  sourceUrl: 'https://aegis4048.github.io/GasCompressibility-py/theories.html',
  linkNote: 'The link is an explanatory page, not the original papers.',
});
