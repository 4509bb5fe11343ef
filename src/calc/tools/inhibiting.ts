import { amount } from '@/domain/measures';
import { input } from '../declare/inputs';

/** What the methanol and glycol tools share. */
export const DEMAND_INPUTS = [
  input('depression', 'Required depression', 'difference', [20, 11]),
  input('water', 'Free water rate', 'waterRate', [1, 160]),
] as const;

export const INHIBITOR_KEYWORDS = [
  'inhibitor',
  'hydrate',
  'freeze-off',
  'dose',
  'dosing',
  'pump rate',
  'depression',
];

export function tooWeak(wtPct: number): string {
  return `Too weak: this depression needs more than ${amount(wtPct, 'weightPercent')}.`;
}
