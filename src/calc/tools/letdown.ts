import { quantity } from '@/domain/measures';
import { BELOW_INLET, gravityInput, input } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

const OUTLET = quantity('t2', 'Outlet temperature', 'temperature');

export const letdown: ToolDef = {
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
  methodId: 'jouleThomson',
  alsoUses: 'kareemZ',
  inputs: [
    input('p1', 'Inlet pressure', 'pressure', [800, 5500]),
    input('t1', 'Inlet temperature', 'temperature', [80, 27]),
    input('p2', 'Outlet pressure', 'pressure', [300, 2000], { rules: [BELOW_INLET] }),
    gravityInput(0.65),
    input('hydrateTemp', 'Hydrate temperature at outlet', 'temperature', null),
    input('mdmt', 'MDMT (coldest metal rating)', 'temperature', null),
  ],
  outputs: [
    OUTLET,
    quantity('drop', 'Temperature drop', 'difference'),
    quantity('mu', 'Mean JT coefficient', 'jtCoefficient'),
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
};
