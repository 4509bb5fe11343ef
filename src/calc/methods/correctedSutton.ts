import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { over, PPR, published, TEMPERATURE } from '../declare/ranges';
import { describeGas, NON_HYDROCARBONS, totalOf, type GasFields } from '../gas/description';
import { DESCRIBED_RANGES, gasReadings, HYDROCARBONS_NOTE } from '../gas/ranges';
import type { CriticalPoint } from '../physics';
import { BEYOND_THE_DATA, kay, kayAverages, wichertAzizCriticals } from './kay';
import { LIQUID_AND_TABLE_RANGES, reducedFor, sutton, suttonCriticals, type GravityState } from './sutton';

/** Sutton's, corrected for the N2, CO2 and H2S of a described gas. */
export function criticalsOf(fields: GasFields): CriticalPoint {
  const gas = describeGas(fields);
  const { tpc, ppc } = suttonCriticals(gas.hydrocarbonGravity);
  if (!gas.isDescribed) return { tpc, ppc };
  const averages = kayAverages([
    { tcR: tpc, pcPsia: ppc, molarMass: NaN, omega: NaN, y: 1 - totalOf(gas) / 100 },
    ...NON_HYDROCARBONS.map(({ key, component }) => ({ ...component, y: gas[key] / 100 })),
  ]);
  return wichertAzizCriticals(averages, gas.co2 / 100, gas.h2s / 100);
}

export const correctedSutton = defineMethod({
  id: 'correctedSutton',
  name: 'Sutton with Kay and Wichert–Aziz',
  shortName: 'Sutton · Kay · Wichert–Aziz',
  estimates: 'The critical temperature and pressure of a gas with the N2, CO2 and H2S that you enter, for Z.',
  equations: [
    ...sutton.equations.map((equation) => `Hydrocarbons: ${equation}`),
    'Tpc and Ppc of the gas are mole averages of those, and of N2, CO2 and H2S',
    ...kay.equations.slice(1, 4),
  ],
  symbols: ['SG: hydrocarbon gravity', ...kay.symbols.slice(1)],
  compute: (given: GravityState & GasFields) => {
    const gas = gasReadings(given);
    const reduced = reducedFor({ ...given, sg: gas.sg }, criticalsOf(given));
    return { ...gas, ...reduced, ppr: reduced.whole.ppr, ppc: reduced.whole.ppc, acidGas: gas.co2 + gas.h2s };
  },
  validity: [
    ...DESCRIBED_RANGES,
    ...LIQUID_AND_TABLE_RANGES,
    published(TEMPERATURE, {
      min: 40,
      below: BEYOND_THE_DATA,
      when: [over(quantity('acidGas', 'CO2 + H2S', 'molePercent'), 5), over(PPR, 1)],
    }),
  ],
  constraints: [],
  notes: [HYDROCARBONS_NOTE, 'The limits on Tpr test for liquid, and are for the hydrocarbons alone.'],
  accuracy: { kind: 'measured', studies: ['zGravityDescribed'] },
  citation: `${sutton.citation} ${kay.citation}`,
  shortCitation: 'Sutton, 2007; Wichert & Aziz, 1972',
  sourceUrl: kay.sourceUrl,
  linkNote: kay.linkNote,
});
