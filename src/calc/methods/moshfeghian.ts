import { METHANOL_MOLAR_MASS, WATER_MOLAR_MASS } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked } from '../declare/ranges';
import { rankine } from '../physics';

interface Contact {
  /** psia */
  pressure: number;
  /** °F */
  temperature: number;
  /** wt% of methanol in the water. */
  strength: number;
}

/** lb/MMscf */
export function moshfeghianLoss({ pressure, temperature, strength }: Contact): number {
  const p = pressure / 35;
  const t = rankine(temperature) / 615;
  const omega = 2.95 - 0.02607 * p + 8.92828e-5 * p * p - 0.851257 / t;
  const moles = strength / METHANOL_MOLAR_MASS;
  const x = moles / (moles + (100 - strength) / WATER_MOLAR_MASS);
  return (84431 * x * Math.exp(5.37 * (1 + omega) * (1 - 1 / t))) / p;
}

export const moshfeghian = defineMethod({
  id: 'moshfeghian',
  name: 'Moshfeghian vapour loss',
  shortName: 'Moshfeghian',
  estimates: 'The methanol that the gas carries away as vapour.',
  equations: [
    'Loss = 84431 × x × exp(5.37 (1 + o)(1 − 1/t))/p',
    'o = 2.95 − 0.02607 p + 8.92828e-5 p² − 0.851257/t',
    'Solution to make it up = loss × (100 − w)/(C − w)',
  ],
  symbols: [
    'Loss: pure methanol, lb/MMscf',
    'p = psia/35; t = °R/615',
    'x, w: methanol in the water, as a mole fraction and in wt%',
    'C: strength as injected, wt%',
  ],
  compute: (contact: Contact) => ({ lbPerMmscf: moshfeghianLoss(contact) }),
  validity: [
    checked(quantity('pressure', 'Line pressure', 'pressure'), {
      min: 100,
      max: 1215,
      below: 'The loss to the gas is large here, and can be far off either way.',
      above: 'With rich gas the loss to the gas can read a third low.',
    }),
    checked(quantity('temperature', 'Coldest temperature', 'temperature'), {
      min: -10,
      max: 100,
      below: 'The loss to the gas can be off either way.',
      above: 'The loss to the gas is large here, and can be far off either way.',
    }),
  ],
  constraints: [],
  notes: [
    'Condensate is allowed 1.5 lb of methanol a barrel (0.5 wt% at 300 lb/bbl), from Petroleum and Gas Field Processing (Marcel Dekker, 2003). That is generous.',
    'The reference model holds 25 to 37 % too little methanol in the gas, so its answers are floors, and the total has no likely range.',
  ],
  accuracy: { kind: 'measured', studies: ['vapourLoss', 'dose'] },
  citation: 'Moshfeghian (2011), Campbell Tip of the Month, August.',
  shortCitation: 'Moshfeghian, 2011',
  sourceUrl:
    'https://jmcampbell.com/tip-of-the-month/2011/08/a-simple-model-for-estimation-of-methanol-loss-to-vapor-phase',
  linkNote: 'The link is the original article.',
});
