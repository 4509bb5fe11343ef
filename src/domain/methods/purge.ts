import { amount, quantity } from '../measures';
import { checked } from './ranges';
import type { Method } from './types';

const PURGE: Omit<Method, 'id' | 'name' | 'estimates' | 'equations' | 'validity'> = {
  symbols: [
    'V: system volume, ft³',
    'C0, Cf: start and target concentration of the gas being removed',
    'Patm: local atmosphere, psia',
    'Nitrogen is in scf.',
  ],
  constraints: [
    `Pure nitrogen at about ${amount(60, 'temperature')}, vented to atmosphere.`,
    'Poor mixing and dead legs can need four times more.',
    'Confirm with a gas test.',
  ],
  accuracy: { kind: 'unmeasured', statement: 'Error not measured: there is no reference for real mixing.' },
  citation: 'Crowl & Louvar, Chemical Process Safety, 3rd ed. (2011), chapter 7.',
  shortCitation: 'Crowl & Louvar, 2011',
  sourceUrl: 'https://studylib.net/doc/5835378/inerting-purging-operations',
  linkNote: 'The link is a set of course notes based on the book, not the book.',
};

export const dilutionPurge: Method = {
  ...PURGE,
  id: 'dilutionPurge',
  name: 'Dilution purge (perfect mixing)',
  estimates: 'The nitrogen that must flow through a system to dilute a gas to a target.',
  equations: ['Purge volume = V × ln(C0/Cf)', 'Nitrogen = purge volume × Patm/14.696'],
  validity: [],
};

export const cyclePurge: Method = {
  ...PURGE,
  id: 'cyclePurge',
  name: 'Pressure-cycle purge',
  estimates: 'How many times to charge a system with nitrogen and vent it, to dilute a gas to a target.',
  equations: [
    'n = ln(Cf/C0) / ln(Patm/Pc), rounded up',
    'Left after n cycles = C0 × (Patm/Pc)^n',
    'Nitrogen = n × V × (Pc − Patm)/14.696',
  ],
  symbols: ['n: cycles', 'Pc: charge pressure, psia', ...PURGE.symbols],
  validity: [
    checked(quantity('charge', 'Charge pressure', 'pressure'), {
      max: 2015,
      above: 'Nitrogen is no longer close to an ideal gas, so each cycle dilutes less than shown.',
    }),
  ],
};
