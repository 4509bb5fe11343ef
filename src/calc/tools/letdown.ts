import { amount, quantity } from '@/domain/measures';
import { letDown } from './chooseLetdown';
import { defineTool } from '../declare/defineTool';
import { BELOW_INLET, ESTIMATED, gravityInput, input, optional, output } from '../declare/inputs';
import { sendCase } from '../declare/sendTo';
import { jouleThomson } from '../methods/jouleThomson';
import { soaveFlash } from '../methods/soaveFlash';
import { estimateHydrates, hydratePlacing, SWEET_H2S, towlerMokhatab } from '../methods/towlerMokhatab';
import { exceeds } from '../numeric/tolerance';
import { H2S_INPUT } from './freezing';
import { glycol } from './glycol';
import { LETDOWN_LIMITS } from './letdownLimits';
import { methanol } from './methanol';

const OUTLET = quantity('t2', 'Outlet temperature', 'temperature');

const AT_THE_OUTLET = {
  waterFrom: { option: 'gas' },
  pressure: { from: 'p2' },
  temperature: { from: 't2', coldEnd: true },
  sg: { from: 'sg' },
  h2s: { from: 'h2s', unlessEmpty: true },
  hydrateTemp: { from: 'hydrateTemp' },
  inletTemp: { from: 't1' },
  inletPressure: { from: 'p1' },
} as const;

const dewPointNote = (coldEnd: number): string =>
  `Hydrates and ice are not checked. To stay dry, the gas needs a water dew point under ${amount(Math.floor(coldEnd), 'temperature')} at the outlet pressure.`;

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
  picksMethod: true,
  choices: [
    {
      key: 'water',
      label: 'Water',
      defaultOption: 'wet',
      options: [
        { id: 'wet', label: 'Wet gas' },
        { id: 'dry', label: 'Dry gas' },
      ],
    },
  ],
  inputs: [
    input('p1', 'Inlet pressure', 'pressure', [800, 5500]),
    input('t1', 'Inlet temperature', 'temperature', [100, 38]),
    input('p2', 'Outlet pressure', 'pressure', [300, 2000], { rules: [BELOW_INLET] }),
    { ...gravityInput(0.65), hint: 'Of the whole stream, with any liquid.' },
    optional('hydrateTemp', 'Hydrate temperature at outlet', 'temperature', null, {
      ...ESTIMATED,
      shownFor: { water: 'wet' },
    }),
    optional('mdmt', 'MDMT (coldest metal rating)', 'temperature', null),
    H2S_INPUT,
  ],
  outputs: [
    OUTLET,
    output('drop', 'Temperature drop', 'difference', { anySign: true }),
    output('hydrateEstimate', 'Hydrate estimate', 'temperature'),
    output('mu', 'Mean JT coefficient', 'jtCoefficient', { anySign: true }),
  ],
  limits: LETDOWN_LIMITS,
  handOffs: [sendCase(methanol, AT_THE_OUTLET), sendCase(glycol, AT_THE_OUTLET)],
  methods: () => [jouleThomson, soaveFlash, towlerMokhatab],
  compute: (given, work) => {
    const { p1, t1, p2, sg, h2s } = given;
    const t2 = letDown(given, work);

    // Where the hydrate check rests on the estimate for a sour gas, a note under its row would be too quiet.
    const isInDoubt = given.water === 'wet' && given.hydrateTemp === null && exceeds(h2s ?? 0, SWEET_H2S);
    const hydrateEstimate = estimateHydrates(
      work,
      { pressure: p2, sg, h2s },
      'p2',
      isInDoubt ? undefined : 'hydrateEstimate',
    );
    work.likely('hydrateEstimate', hydratePlacing(p2, sg));
    if (given.water === 'dry') work.note((likely) => dewPointNote(likely.t2?.low ?? t2));
    return { t2, drop: t1 - t2, hydrateEstimate, mu: (t1 - t2) / (p1 - p2) };
  },
});
