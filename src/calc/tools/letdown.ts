import { FREEZING } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineTool } from '../declare/defineTool';
import { BELOW_INLET, gravityInput, input, optional, output } from '../declare/inputs';
import { EMPTIED, sendTo } from '../declare/sendTo';
import { jouleThomson } from '../methods/jouleThomson';
import { kareemHeat } from '../methods/kareemHeat';
import { kareemZ } from '../methods/kareemZ';
import { sutton } from '../methods/sutton';
import { hydratePlacing, towlerMokhatab } from '../methods/towlerMokhatab';
import { glycol } from './glycol';
import { methanol } from './methanol';

const OUTLET = quantity('t2', 'Outlet temperature', 'temperature');

const BELOW = { subject: { ...OUTLET, label: 'The outlet' }, flagsWhen: 'below' } as const;
const ESTIMATE = { key: 'hydrateEstimate', label: 'the estimated hydrate temperature' } as const;
const CAN_PLUG = 'With free water, the valve or line can plug.';

/** °F: ordinary carbon steel is often rated down to this. */
const ORDINARY_MDMT = -20;
/** °F: a typed hydrate temperature further than this below the estimate may be left from another case. */
const STALE_GAP = 5;

const AT_THE_OUTLET = {
  depression: EMPTIED,
  pressure: { from: 'p2' },
  temperature: { from: 't2' },
  sg: { from: 'sg' },
  inletTemp: { from: 't1' },
  inletPressure: { from: 'p1' },
} as const;

export const letdown = defineTool({
  id: 'letdown',
  group: 'pressureTemp',
  name: 'Joule–Thomson letdown',
  icon: 'valve',
  // prettier-ignore
  keywords: [
    'JT', 'choke', 'valve', 'regulator', 'pressure drop', 'pressure cut', 'throttle', 'cooling', 'MDMT',
    'JT valve', 'control valve', 'PCV', 'throttling', 'pressure reduction', 'reducing station',
    'temperature drop', 'downstream', 'regulator freezing', 'valve freezing', 'auto-refrigeration',
    'line heater', 'brittle', 'cold steel', 'expansion valve', 'reg', 'PRV', 'reducer', 'valve frost',
    'sweating', 'wellhead', 'pressure loss', 'delta P', 'dP', 'LTS', 'Thompson', 'valve icing',
    'temperature loss', 'choking', 'choke back', 'chill down',
  ],
  inputs: [
    input('p1', 'Inlet pressure', 'pressure', [800, 5500]),
    input('t1', 'Inlet temperature', 'temperature', [100, 38]),
    input('p2', 'Outlet pressure', 'pressure', [300, 2000], { rules: [BELOW_INLET] }),
    gravityInput(0.65),
    optional('hydrateTemp', 'Hydrate temperature at outlet', 'temperature', null, { whenEmpty: 'Estimated' }),
    optional('mdmt', 'MDMT (coldest metal rating)', 'temperature', null),
  ],
  outputs: [
    OUTLET,
    output('drop', 'Temperature drop', 'difference', { anySign: true }),
    output('hydrateEstimate', 'Hydrate estimate', 'temperature'),
    output('mu', 'Mean JT coefficient', 'jtCoefficient', { anySign: true }),
  ],
  limits: [
    {
      ...BELOW,
      id: 'mdmt',
      mark: 'MDMT',
      against: { key: 'mdmt', label: 'your MDMT' },
      heading: 'Below your MDMT',
      consequence: 'Steel this cold can turn brittle.',
      nearHeading: 'Close to your MDMT',
      input: 'mdmt',
      name: 'Your MDMT',
    },
    {
      ...BELOW,
      id: 'coldSteel',
      mark: 'Steel',
      against: { value: ORDINARY_MDMT, label: 'a usual rating for carbon steel' },
      appliesTo: ({ mdmt }) => mdmt === null,
      heading: 'Colder than ordinary steel’s rating',
      consequence: 'Steel this cold can turn brittle. Enter your MDMT.',
      nearHeading: 'Close to ordinary steel’s rating',
      input: 'mdmt',
    },
    {
      ...BELOW,
      id: 'hydrateTemp',
      mark: 'Hydrates',
      against: { key: 'hydrateTemp', label: 'your hydrate temperature' },
      heading: 'Below your hydrate temperature',
      consequence: CAN_PLUG,
      nearHeading: 'Close to your hydrate temperature',
      input: 'hydrateTemp',
    },
    {
      ...BELOW,
      id: 'hydrateEstimate',
      mark: 'Hydrates',
      against: ESTIMATE,
      appliesTo: ({ hydrateTemp, hydrateEstimate }) =>
        hydrateTemp === null && Number(hydrateEstimate) >= FREEZING,
      heading: 'Hydrates can form',
      consequence: CAN_PLUG,
      nearHeading: 'Close to hydrate temperature',
      input: 't1',
    },
    {
      ...BELOW,
      id: 'staleHydrateTemp',
      mark: 'Estimate',
      against: ESTIMATE,
      appliesTo: ({ hydrateTemp, hydrateEstimate }) =>
        hydrateTemp !== null && Number(hydrateEstimate) - hydrateTemp > STALE_GAP,
      heading: 'Hydrates can form in wet gas',
      consequence: 'Yours is right only for dry or inhibited gas; otherwise empty it.',
      input: 'hydrateTemp',
    },
    {
      ...BELOW,
      id: 'freezing',
      mark: 'Ice',
      against: { value: FREEZING, label: 'freezing' },
      appliesTo: ({ hydrateTemp, hydrateEstimate }) => Number(hydrateTemp ?? hydrateEstimate) < FREEZING,
      heading: 'Water can freeze',
      consequence: 'With free water, ice can plug the valve or line.',
      nearHeading: 'Close to freezing',
      input: 't1',
    },
  ],
  handOffs: [sendTo(methanol, AT_THE_OUTLET), sendTo(glycol, AT_THE_OUTLET)],
  methods: () => [jouleThomson, sutton, kareemHeat, kareemZ, towlerMokhatab],
  compute: (given, { apply, applyFor, likely }) => {
    const { p1, t1, p2, sg } = given;
    const { t2 } = apply(jouleThomson, given, { inletTpr: 't1', outletTpr: 'p2' });
    const { hydrateTemp } = applyFor('hydrateEstimate', towlerMokhatab, { pressure: p2, sg });
    likely('t2', { fit: 'letdown', at: [t1 - t2, p1] });
    likely('hydrateEstimate', hydratePlacing(p2, sg));
    return { t2, drop: t1 - t2, hydrateEstimate: hydrateTemp, mu: (t1 - t2) / (p1 - p2) };
  },
});
