import { amount, quantity } from '@/domain/measures';
import type { MethodDef } from '@/domain/methodDef';
import { checked } from './ranges';

export interface Purging {
  /** ft³ */
  volume: number;
  /** vol% of the gas being removed, at the start and at the target. */
  c0: number;
  cf: number;
  /** vol% of that gas in the nitrogen. */
  impurity: number | null;
  /** psia: what the system vents into. */
  vent: number;
}

/** The highest pressure at which nitrogen is taken as an ideal gas. */
export const IDEAL_NITROGEN_PSIA = 2015;

/** What the two ways of purging share. */
export const PURGE: Omit<MethodDef, 'id' | 'name' | 'estimates' | 'equations' | 'validity'> = {
  symbols: [
    'V: system volume, ft³',
    'C0, Cf: start and target concentration of the gas being removed',
    'Ci: oxygen in the nitrogen, when freeing a system of air',
    'Pv: vent pressure, psia',
    'Nitrogen is in scf.',
  ],
  constraints: [
    'Nitrogen suffocates without warning.',
    'A catalytic LEL sensor reads falsely low without oxygen.',
    'Poor mixing and dead legs can need four times more. Confirm with a gas test.',
    `Nitrogen at about ${amount(60, 'temperature')}, and pure unless you enter its oxygen.`,
  ],
  accuracy: { kind: 'unmeasured', statement: 'Error not measured: there is no reference for real mixing.' },
  citation: 'Crowl & Louvar, Chemical Process Safety, 3rd ed. (2011), chapter 7.',
  shortCitation: 'Crowl & Louvar, 2011',
  sourceUrl: 'https://studylib.net/doc/5835378/inerting-purging-operations',
  linkNote: 'The link is a set of course notes based on the book, not the book.',
};

export const BEYOND_THE_NITROGEN = checked(quantity('cf', 'Target concentration', 'concentration'), {
  min: 0.01,
  only: 'isTakenAsPure',
  below:
    'So low a target can take far more nitrogen than shown. If you are removing oxygen, the nitrogen may itself hold more than that: enter it under More inputs.',
  scope: 'While no oxygen in the nitrogen is entered.',
});
