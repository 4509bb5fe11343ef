import { quantity } from '@/domain/measures';
import { gravityInput, input, zInput } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

const VELOCITY = quantity('velocity', 'Gas velocity', 'speed');

export const velocity: ToolDef = {
  id: 'velocity',
  group: 'volumesFlow',
  name: 'Gas velocity',
  icon: 'speedometer',
  keywords: ['erosion', 'erosional', 'speed', 'API 14E', 'line size', 'max flow', 'C factor'],
  methodId: 'erosional',
  inputs: [
    input('flow', 'Gas flow', 'standardFlow', [20, 560]),
    input('id', 'Inside diameter', 'diameter', [6.065, 154]),
    input('pressure', 'Pressure', 'pressure', [800, 5500], { signed: true }),
    input('temperature', 'Temperature', 'temperature', [80, 27]),
    gravityInput(0.65),
    zInput(),
    input('c', 'Erosional constant C', 'unitless', 100, {
      hint: 'In field units: 100 for continuous service, 125 for intermittent.',
    }),
  ],
  outputs: [
    VELOCITY,
    quantity('erosional', 'Erosional limit', 'speed'),
    quantity('maxFlow', 'Flow at the limit', 'standardFlow'),
    quantity('z', 'Z used', 'unitless'),
  ],
  limits: [
    {
      subject: VELOCITY,
      against: { key: 'erosional', label: 'the erosional limit' },
      flagsWhen: 'above',
      heading: 'Above the erosional limit',
      consequence: 'Bends and fittings can wear.',
      input: 'flow',
    },
  ],
};
