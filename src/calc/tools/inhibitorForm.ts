import { quantity } from '@/domain/measures';
import type { PlantLimit } from '@/domain/plantLimit';
import { ESTIMATED, input, optional, output } from '../declare/inputs';
import { gasInputs } from '../gas/inputs';
import { hydratesIn, iceIn, isStale, STALE_HYDRATE_TEMP } from './freezing';

/** The fields, rows and limits that the methanol and glycol tools share. */
// prettier-ignore
export const INHIBITOR_KEYWORDS = [
  'inhibitor', 'hydrate', 'freeze-off', 'dose', 'dosing', 'pump rate', 'depression', 'injection rate',
  'inhibit', 'prevent hydrates', 'antifreeze', 'condensed water', 'water content', 'hydrate prevention',
  'stop hydrates',
];

export const WATER_FROM = {
  key: 'waterFrom',
  label: 'Water from',
  labelled: true,
  defaultOption: 'gas',
  options: [
    { id: 'gas', label: 'Saturated gas' },
    { id: 'rate', label: 'Known rate' },
  ],
} as const;

export const FROM_GAS = { shownFor: { waterFrom: 'gas' } } as const;

/** Some cases can do without it and others cannot, so the empty field makes no promise. */
const SOMETIMES_NEEDED = { whenEmpty: undefined };

export const LINE_INPUTS = [
  optional('depression', 'Depression, if known', 'difference', null, ESTIMATED),
  optional('pressure', 'Pressure at the coldest point', 'pressure', [600, 4000], {
    ...SOMETIMES_NEEDED,
    called: 'pressure',
  }),
  optional('temperature', 'Coldest temperature', 'temperature', [42, 6], SOMETIMES_NEEDED),
  ...gasInputs(0.65),
] as const;

export const FLOW_INPUT = optional('flow', 'Gas flow', 'standardFlow', [5, 140], SOMETIMES_NEEDED);

export const WATER_INPUTS = [
  input('inletTemp', 'Saturation temperature, at separator or wellhead', 'temperature', [100, 38], FROM_GAS),
  optional('inletPressure', 'Saturation pressure', 'pressure', null, {
    ...FROM_GAS,
    ...ESTIMATED,
    whenEmpty: 'Same as the line',
  }),
  input('freeWater', 'Free water in the line', 'waterRate', 0, { ...FROM_GAS, called: 'free water' }),
  optional('water', 'All the water, with what condenses', 'waterRate', null, {
    ...SOMETIMES_NEEDED,
    called: 'water',
    shownFor: { waterFrom: 'rate' },
    excludesMin: true,
  }),
] as const;

export const RARE_LINE_INPUTS = [
  optional('hydrateTemp', 'Hydrate temperature', 'temperature', null, {
    ...ESTIMATED,
    folded: true,
  }),
  input('margin', 'Margin on the estimated depression', 'difference', [5, 3], {
    role: 'constant',
    folded: true,
    replacedBy: 'depression',
  }),
] as const;

export const WORKING = { isWorking: true } as const;

export const DEMAND_OUTPUTS = [
  output('hydrateTemp', 'Hydrate temperature used', 'temperature', { onlyWith: ['temperature'] }),
  output('hydrateEstimate', 'Hydrate estimate', 'temperature', {
    onlyWith: ['hydrateTemp', 'pressure', 'temperature'],
  }),
  output('depression', 'Depression, with margin', 'difference', { ...WORKING, onlyWithout: ['depression'] }),
  output('needed', 'Depression the line needs', 'difference', {
    ...WORKING,
    onlyWith: ['depression', 'temperature'],
  }),
  output('condensed', 'Water that condenses', 'dailyMass', { ...WORKING, onlyWith: ['inletTemp'] }),
] as const;

type Key = (typeof DEMAND_OUTPUTS)[number]['key'] | 'temperature' | 'freeWater';
type Case = Record<Key, number | null>;

const THE_LINE = {
  subject: quantity('temperature', 'The line', 'temperature'),
  input: 'temperature',
} as const;

const isUndosed = ({ depression, needed }: Case): boolean => depression === 0 && needed === 0;

/** No dose is too small, or zero, in silence. */
export const DEMAND_LIMITS: readonly PlantLimit<
  'depression' | 'temperature' | 'hydrateTemp' | 'freeWater',
  Key,
  Case
>[] = [
  {
    id: 'depression',
    subject: quantity('depression', 'Your depression', 'difference'),
    against: { key: 'needed', label: 'what the line needs', lead: 'the needed' },
    flagsWhen: 'below',
    heading: 'Depression too small for this line',
    consequence: 'Hydrates or ice can form. Empty the depression to have it estimated.',
    input: 'depression',
  },
  {
    ...THE_LINE,
    ...STALE_HYDRATE_TEMP,
    appliesTo: (values) =>
      isStale(values) &&
      !(
        values.depression && Number(values.temperature) + values.depression >= Number(values.hydrateEstimate)
      ),
  },
  {
    ...hydratesIn('the line'),
    ...THE_LINE,
    against: { key: 'hydrateTemp', label: 'the hydrate temperature' },
    appliesTo: isUndosed,
  },
  {
    ...iceIn('the line'),
    ...THE_LINE,
    appliesTo: isUndosed,
  },
  {
    id: 'noWater',
    subject: quantity('condensed', 'Water that condenses', 'dailyMass'),
    against: { value: 0, label: 'none' },
    appliesTo: ({ freeWater, depression }) => freeWater === 0 && depression !== 0,
    flagsWhen: 'atOrBelow',
    heading: 'No water is counted',
    finding: 'By this estimate none condenses, and no free water is entered.',
    consequence:
      'Any water that is there can still plug the line. Check the saturation temperature and the flow.',
    input: 'freeWater',
  },
];
