import { quantity } from '@/domain/measures';
import { defineTool } from '../declare/defineTool';
import { BELOW_INLET, gravityInput, input, optional, output } from '../declare/inputs';
import { jouleThomson } from '../methods/jouleThomson';
import { kareemHeat } from '../methods/kareemHeat';
import { kareemZ } from '../methods/kareemZ';
import { sutton } from '../methods/sutton';

const OUTLET = quantity('t2', 'Outlet temperature', 'temperature');

export const letdown = defineTool({
  id: 'letdown',
  group: 'pressureTemp',
  name: 'Joule–Thomson letdown',
  icon: 'valve',
  keywords: [
    'JT',
    'choke',
    'valve',
    'regulator',
    'pressure drop',
    'pressure cut',
    'throttle',
    'cooling',
    'MDMT',
  ],
  inputs: [
    input('p1', 'Inlet pressure', 'pressure', [800, 5500]),
    input('t1', 'Inlet temperature', 'temperature', [80, 27]),
    input('p2', 'Outlet pressure', 'pressure', [300, 2000], { rules: [BELOW_INLET] }),
    gravityInput(0.65),
    optional('hydrateTemp', 'Hydrate temperature at outlet', 'temperature', null),
    optional('mdmt', 'MDMT (coldest metal rating)', 'temperature', null),
  ],
  outputs: [
    OUTLET,
    output('drop', 'Temperature drop', 'difference', { anySign: true }),
    output('mu', 'Mean JT coefficient', 'jtCoefficient', { anySign: true }),
  ],
  limits: [
    {
      subject: OUTLET,
      against: { key: 'mdmt', label: 'your MDMT' },
      flagsWhen: 'below',
      heading: 'Below your MDMT',
      consequence: 'Steel this cold can turn brittle.',
      nearHeading: 'Close to your MDMT',
      input: 'mdmt',
      name: 'MDMT',
    },
    {
      subject: OUTLET,
      against: { key: 'hydrateTemp', label: 'your hydrate temperature' },
      flagsWhen: 'below',
      heading: 'Below your hydrate temperature',
      consequence: 'With free water, the valve or line can plug.',
      nearHeading: 'Close to your hydrate temperature',
      input: 'hydrateTemp',
      name: 'Hydrate temperature',
    },
  ],
  methods: () => [jouleThomson, sutton, kareemHeat, kareemZ],
  compute: (given, { apply }) => {
    const { t2 } = apply(jouleThomson, given, { inletTpr: 't1', outletTpr: 'p2' });
    const drop = given.t1 - t2;
    return { t2, drop, mu: drop / (given.p1 - given.p2) };
  },
});
