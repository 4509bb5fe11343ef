import { FREEZING } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import type { PlantLimit, Remedy } from '@/domain/plantLimit';
import { closeTo, hydratesIn, iceIn, isStale, STALE_HYDRATE_TEMP, THE_ESTIMATE } from './freezing';
import { BRITTLE, steelLimits } from './steelLimits';

type Key = 't2' | 'mdmt' | 'hydrateTemp' | 'hydrateEstimate';
type Input = 't1' | 'mdmt' | 'hydrateTemp';
type Case = Record<Key, number | null> & { water: 'wet' | 'dry' };
type Limit = PlantLimit<Input, Key, Case>;

const subject = quantity('t2', 'The outlet', 'temperature');
const VALVE = 'the valve or line';

const { own, ordinary } = steelLimits(subject, BRITTLE);

const STEEL: Limit[] = [
  { ...own, mark: 'MDMT', name: 'Your MDMT' },
  { ...ordinary, mark: 'Steel' },
];

const ICE: Limit = { ...iceIn(VALVE), subject, mark: 'Ice', input: 't1' };

const WATER: Limit[] = [
  {
    ...hydratesIn(VALVE),
    subject,
    // The operator's own figure is flagged even beside ice.
    hazard: undefined,
    mark: 'Hydrates',
    against: { key: 'hydrateTemp', label: 'your hydrate temperature' },
    heading: 'Below your hydrate temperature',
    near: closeTo('your hydrate temperature'),
    input: 'hydrateTemp',
  },
  {
    ...hydratesIn(VALVE),
    subject,
    id: 'hydrateEstimate',
    mark: 'Hydrates',
    against: THE_ESTIMATE,
    appliesTo: ({ hydrateTemp }) => hydrateTemp === null,
    input: 't1',
  },
  { ...STALE_HYDRATE_TEMP, subject, mark: 'Estimate', appliesTo: isStale },
  { ...ICE, appliesTo: ({ hydrateTemp }) => hydrateTemp === null || hydrateTemp < FREEZING },
];

export const LETDOWN_LIMITS: readonly Limit[] = [
  ...STEEL,
  ...WATER.map((limit): Limit => ({
    ...limit,
    appliesTo: (values) => values.water === 'wet' && limit.appliesTo?.(values) !== false,
  })),
];

export const HEAT_THE_INLET: Remedy<Input, Key | 'inletNeeded', Case> = {
  input: 't1',
  output: 'inletNeeded',
  // Dry gas raises no flag for ice, but it frosts the pipe and freezes the ground.
  clears: [...LETDOWN_LIMITS, ICE],
  span: { low: -100, high: 250 },
  slope: 1.2,
  note: ({ water }, isFound) =>
    isFound && water === 'dry' && 'The inlet shown keeps the outlet above freezing.',
};
