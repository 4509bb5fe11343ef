import { amount, quantity } from '@/domain/measures';
import { letDown } from './chooseLetdown';
import { defineTool } from '../declare/defineTool';
import { BELOW_INLET, ESTIMATED, input, optional, output, SETTING } from '../declare/inputs';
import { sendCase } from '../declare/sendTo';
import { estimateHydrates, hydrateMethods } from '../gas/chooseHydrates';
import { gasInputs, gasOf, THE_GAS } from '../gas/inputs';
import { placingFor } from '../gas/placing';
import { jouleThomson } from '../methods/jouleThomson';
import { glycol } from './glycol';
import { HEAT_THE_INLET, LETDOWN_LIMITS } from './letdownLimits';
import { methanol } from './methanol';
import { MDMT_INPUT } from './steelLimits';

const OUTLET = quantity('t2', 'Outlet temperature', 'temperature');

const WET = { shownFor: { water: 'wet' } } as const;

const AT_THE_OUTLET = {
  waterFrom: { option: 'gas' },
  pressure: { from: 'p2' },
  temperature: { from: 't2', coldEnd: true },
  ...THE_GAS,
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
    ...gasInputs(0.65),
    optional('hydrateTemp', 'Hydrate temperature at outlet', 'temperature', null, { ...ESTIMATED, ...WET }),
    MDMT_INPUT,
  ],
  outputs: [
    OUTLET,
    output('inletNeeded', 'Heat the inlet to', 'temperature', { ...SETTING, safeSide: 'high' }),
    output('drop', 'Temperature drop', 'difference', { anySign: true }),
    output('hydrateEstimate', 'Hydrate estimate', 'temperature', WET),
    output('mu', 'Mean JT coefficient', 'jtCoefficient', { anySign: true }),
  ],
  limits: LETDOWN_LIMITS,
  remedy: HEAT_THE_INLET,
  handOffs: [sendCase(methanol, AT_THE_OUTLET), sendCase(glycol, AT_THE_OUTLET)],
  methods: ({ water }, isFilled) => [jouleThomson, ...(water === 'wet' ? hydrateMethods(isFilled) : [])],
  constraints: () => ['Gas only: not NGL, propane or a dump valve.'],
  compute: (given, work) => {
    const { p1, t1, p2 } = given;
    const gas = gasOf(given, work);
    const t2 = letDown(gas, given, work, { output: 't2', p2: 'p2' });
    const outlet = { t2, inletNeeded: null, drop: t1 - t2, mu: (t1 - t2) / (p1 - p2) };
    if (given.water === 'dry') {
      work.note((likely) => dewPointNote(likely.t2?.low ?? t2));
      return outlet;
    }
    const estimate = estimateHydrates(work.aside('hydrateEstimate'), gas, p2, 'p2');
    work.likely('hydrateEstimate', placingFor(gas, 'hydrate', { pressure: p2 }));
    return { ...outlet, hydrateEstimate: Number.isNaN(estimate) ? null : estimate };
  },
});
