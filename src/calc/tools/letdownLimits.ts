import { quantity } from '@/domain/measures';
import type { PlantLimit } from '@/domain/toolDef';
import {
  closeTo,
  hydratesIn,
  iceIn,
  isIceFirst,
  isStale,
  STALE_HYDRATE_TEMP,
  THE_ESTIMATE,
} from './freezing';

type Key = 't2' | 'mdmt' | 'hydrateTemp' | 'hydrateEstimate';
type Limit = PlantLimit<
  't1' | 'mdmt' | 'hydrateTemp',
  Key,
  Record<Key, number | null> & { water: 'wet' | 'dry' }
>;

const subject = quantity('t2', 'The outlet', 'temperature');
const VALVE = 'the valve or line';

/** °F: ordinary carbon steel is often rated down to this. */
const ORDINARY_MDMT = -20;

const STEEL: Limit[] = [
  {
    subject,
    id: 'mdmt',
    mark: 'MDMT',
    against: { key: 'mdmt', label: 'your MDMT' },
    flagsWhen: 'below',
    heading: 'Below your MDMT',
    consequence: 'Steel this cold can turn brittle.',
    near: closeTo('your MDMT'),
    input: 'mdmt',
    name: 'Your MDMT',
  },
  {
    subject,
    id: 'coldSteel',
    mark: 'Steel',
    against: { value: ORDINARY_MDMT, label: 'a usual rating' },
    appliesTo: ({ mdmt }) => mdmt === null,
    flagsWhen: 'below',
    heading: 'Colder than ordinary steel’s rating',
    consequence: 'Steel this cold can turn brittle. Enter your MDMT.',
    near: closeTo('ordinary steel’s rating'),
    input: 'mdmt',
  },
];

const WATER: Limit[] = [
  {
    ...hydratesIn(VALVE),
    subject,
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
    appliesTo: ({ hydrateTemp, hydrateEstimate }) => hydrateTemp === null && !isIceFirst(hydrateEstimate),
    input: 't1',
  },
  { ...STALE_HYDRATE_TEMP, subject, mark: 'Estimate', appliesTo: isStale },
  {
    ...iceIn(VALVE),
    subject,
    mark: 'Ice',
    appliesTo: ({ hydrateTemp, hydrateEstimate }) => isIceFirst(hydrateTemp ?? hydrateEstimate),
    input: 't1',
  },
];

export const LETDOWN_LIMITS: readonly Limit[] = [
  ...STEEL,
  ...WATER.map((limit): Limit => ({
    ...limit,
    appliesTo: (values) => values.water === 'wet' && limit.appliesTo?.(values) !== false,
  })),
];
