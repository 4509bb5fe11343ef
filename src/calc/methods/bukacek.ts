import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked, published, under } from '../declare/ranges';
import type { GasFields } from '../gas/description';
import { CO2_ASKED_FOR, gasReadings, MOST_CO2, MOST_H2S, WHILE_DESCRIBED } from '../gas/ranges';
import { rankine } from '../physics';

interface Cooling extends GasFields {
  /** psia and °F, where the gas was last saturated. */
  inletPressure: number;
  inletTemp: number;
  /** psia and °F, at the coldest point. */
  pressure: number;
  temperature: number;
}

/** Wagner and Pruss (1993), in psia. */
function waterVapourPressure(degF: number): number {
  const reduced = rankine(degF) / 1.8 / 647.096;
  const t = 1 - reduced;
  const root = Math.sqrt(t);
  const t3 = t * t * t;
  const sum =
    t * (-7.85951783 + 1.84408259 * root) +
    t3 * (-11.7866497 + 22.6807411 * root - 15.9618719 * t + 1.80122502 * t3 * t * root);
  return 3200.11 * Math.exp(sum / reduced);
}

/** lb/MMscf in saturated gas. */
function waterContent(psia: number, degF: number): number {
  return (47484 * waterVapourPressure(degF)) / psia + 10 ** (6.69449 - 3083.87 / (degF + 459.6));
}

/** How much of H2S's effect on the water the same amount of CO2 has, in reference/described/water.csv. */
const CO2_AS_H2S = 0.35;

const SATURATED_AT = quantity('inletTemp', 'Temperature where last saturated', 'temperature');

const ACID_PRESSURE = {
  ...quantity('acidPressure', `Partial pressure of H2S + ${CO2_AS_H2S} × CO2`, 'absolutePressure'),
  plain: {
    as: quantity('inletPressure', 'Saturation pressure', 'pressure'),
    by: 'perAcidPressure',
    holdsFor: 'this gas and temperature',
  },
} as const;

const HOLDS_MORE = {
  ...WHILE_DESCRIBED,
  above:
    'Acid gas can hold a quarter more water than is counted, or over twice as much, so the dose may be too small.',
};

export const bukacek = defineMethod({
  id: 'bukacek',
  name: 'Bukacek water content',
  shortName: 'Bukacek',
  estimates: 'The water that saturated gas holds, and so the water that condenses as it cools.',
  equations: [
    'B = 47484 × Pv/P + 10^(6.69449 − 3083.87/(T + 459.6))',
    'Condensed = Q × (B where last saturated − B at the coldest point)',
    'Pv = 3200.11 × exp(S/(1 − t))',
    'S = −7.85951783 t + 1.84408259 t^1.5 − 11.7866497 t³ + 22.6807411 t^3.5 − 15.9618719 t^4 + 1.80122502 t^7.5',
  ],
  symbols: [
    'B: water in saturated gas, lb/MMscf',
    'P, Pv: gas pressure and the vapour pressure of water, psia',
    'T: temperature, °F; Q: gas flow, MMSCFD',
    't = 1 − K/647.096, with K the temperature in kelvin',
  ],
  compute: ({ inletPressure, inletTemp, pressure, temperature, ...fields }: Cooling) => {
    const gas = gasReadings(fields);
    const acidShare = (gas.h2s + CO2_AS_H2S * gas.co2) / 100;
    const held = waterContent(inletPressure, inletTemp);
    const condensesBy = (degF: number): number => Math.max(0, held - waterContent(pressure, degF));
    return {
      ...gas,
      acidPressure: acidShare * inletPressure,
      perAcidPressure: 1 / acidShare,
      held,
      condenses: condensesBy(temperature),
      condensesBy,
    };
  },
  validity: [
    published(SATURATED_AT, {
      min: 60,
      max: 460,
      below: 'The condensed water is less certain, either way.',
      above: 'That is far hotter than plant gas; check the number and its unit.',
    }),
    checked(ACID_PRESSURE, { ...HOLDS_MORE, max: 150, when: [under(SATURATED_AT, 110)] }),
    checked(ACID_PRESSURE, { ...HOLDS_MORE, max: 190, when: [under(SATURATED_AT, 160)] }),
    checked(ACID_PRESSURE, { ...HOLDS_MORE, max: 400 }),
    { ...MOST_CO2, above: HOLDS_MORE.above },
    { ...MOST_H2S, above: HOLDS_MORE.above },
    CO2_ASKED_FOR,
  ],
  constraints: [],
  notes: [
    'For sweet gas over liquid water, also below freezing. CO2 and H2S make a gas hold more, so it is flagged from where the reference first shows it a fifth low.',
    'At the coldest point it is used below its published range. Gas that cold holds little water, so the miss is small: see the measured error.',
  ],
  accuracy: { kind: 'measured', studies: ['water', 'coldWater', 'acidWater'] },
  citation:
    'Bukacek (1955), IGT Research Bulletin 8. Vapour pressure: Wagner & Pruss (1993), J. Phys. Chem. Ref. Data 22, 783.',
  shortCitation: 'Bukacek, 1955',
  sourceUrl:
    'https://github.com/mwburgoyne/pyResToolbox/blob/e14432e4f8ccd1ac424d24923a627d78fcc82221/pyrestoolbox/gas/gas.py#L2193',
  linkNote:
    'The link is open code for the same equation, with another vapour pressure, and not the bulletin. It credits Danesh’s book, PVT and Phase Behaviour of Petroleum Reservoir Fluids, and does not name Bukacek.',
});
