import { defineMethod } from '../declare/defineMethod';
import { PRESSURE, tabled } from '../declare/ranges';
import { analysisOf, WITH_ISOBUTANE } from '../gas/analysis';
import { hydrateKelvin, STRUCTURES } from '../gas/clathrate';
import { describeGas, type GasFields } from '../gas/description';
import { ANALYSIS_NOTE, DESCRIBED_RANGES, gasReadings, HYDROCARBONS_NOTE } from '../gas/ranges';
import { fahrenheit } from '../physics';

const GUEST_LINES = STRUCTURES.flatMap(({ cavities }, structure) =>
  cavities.map(({ guests }, size) => {
    const constants = Object.entries(guests).map(([id, pair]) => `${id} ${pair?.join(', ')}`);
    return `1000 A and B in structure ${['I', 'II'][structure]}, ${['small', 'large'][size]}: ${constants.join('; ')}`;
  }),
);

export const munck = defineMethod({
  id: 'munck',
  name: 'Munck hydrate model',
  shortName: 'Munck',
  estimates: 'The temperature below which hydrates can form in a gas with N2, CO2 or H2S, and free water.',
  equations: [
    'C = (A/T) × exp(B/T), for each guest in each cavity',
    'Filled = the sum over cavities of v × ln(1 + sum(C f))',
    'Empty = dU/(R T0) − ((dH − dCp T0)(1/T0 − 1/T) + dCp ln(T/T0))/R + dV P/(R (T + T0)/2)',
    'Hydrates form below the T at which the two are equal, in whichever structure is warmer',
  ],
  symbols: [
    'T: kelvin; T0: 273.15; P: Pa; R: 8.314462 J/(mol·K)',
    'f: a guest’s fugacity in atm, from the Soave–Redlich–Kwong equation for one phase',
    'v: small and large cavities for each water molecule; dCp: −39.16 J/(mol·K)',
    'Structure I: dU 1264 and dH −4858 J/mol; dV 4.6 cm³/mol; v 1/23 and 3/23',
    'Structure II: dU 883 and dH −5201 J/mol; dV 5.0 cm³/mol; v 2/17 and 1/17',
    ...GUEST_LINES,
  ],
  compute: (given: GasFields & { pressure: number }) => {
    const analysis = analysisOf(describeGas(given), WITH_ISOBUTANE);
    const kelvin = analysis ? hydrateKelvin(analysis, given.pressure) : NaN;
    return { ...gasReadings(given), hydrateTemp: fahrenheit(1.8 * kelvin) };
  },
  validity: [...DESCRIBED_RANGES, tabled(PRESSURE, 50, 5000)],
  constraints: ['Assumes free water, with no salt or inhibitor.'],
  notes: [
    'It takes the Katz chart’s place once N2 or CO2 is entered, or H2S is over 0.5 %.',
    ANALYSIS_NOTE,
    HYDROCARBONS_NOTE,
    'Most of the error is in the propane and isobutane that are assumed. A residue gas with ethane and little else forms hydrates colder than shown.',
    'The reference for sour gas is a model of Munck’s own family, so agreement with it is weak evidence. For that reason the likely range is no narrower for sour gas than for sweet.',
    'The paper was not available, so the constants are second-hand. They were tested against measured hydrate points of sweet gases.',
  ],
  accuracy: { kind: 'measured', studies: ['hydrateDescribed'] },
  citation: 'Munck, Skjold-Jørgensen & Rasmussen (1988), Chem. Eng. Sci. 43(10), 2661–2672.',
  shortCitation: 'Munck et al., 1988',
  sourceUrl: 'https://github.com/equinor/neqsim/blob/master/docs/thermo/hydrate_models.md',
  linkNote: 'The link is an explanation of the van der Waals–Platteeuw model, not Munck’s paper.',
});
