/** What the tools that watch for cold steel share. */
import type { Quantity } from '@/domain/measures';
import type { PlantLimit } from '@/domain/plantLimit';
import { optional } from '../declare/inputs';
import { closeTo } from './freezing';

export const MDMT_INPUT = optional('mdmt', 'MDMT (coldest metal rating)', 'temperature', null);

/** °F: ordinary carbon steel is often rated down to this. */
const ORDINARY_MDMT = -20;

type SteelLimit<Key extends string> = PlantLimit<'mdmt', Key | 'mdmt', { mdmt: number | null }>;

/** The operator's own rating, and ordinary steel's while there is none. */
export function steelLimits<Key extends string>(
  subject: Quantity<Key>,
  consequence: string,
): Record<'own' | 'ordinary', SteelLimit<Key>> {
  const steel = { subject, flagsWhen: 'below', input: 'mdmt' } as const;
  return {
    own: {
      ...steel,
      id: 'mdmt',
      against: { key: 'mdmt', label: 'your MDMT' },
      heading: 'Below your MDMT',
      consequence,
      near: closeTo('your MDMT'),
    },
    ordinary: {
      ...steel,
      id: 'coldSteel',
      against: { value: ORDINARY_MDMT, label: 'a usual rating' },
      appliesTo: ({ mdmt }) => mdmt === null,
      heading: 'Colder than ordinary steel’s rating',
      consequence: `${consequence} Enter your MDMT.`,
      near: closeTo('ordinary steel’s rating'),
    },
  };
}

export const BRITTLE = 'Steel this cold can turn brittle.';
