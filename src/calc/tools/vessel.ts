import { defineTool } from '../declare/defineTool';
import { input, output } from '../declare/inputs';
import { tankGeometry, tankHeight, tankOf } from '../methods/tankGeometry';

export const vessel = defineTool({
  id: 'vessel',
  group: 'volumesFlow',
  name: 'Vessel volume',
  icon: 'storage-tank-outline',
  keywords: [
    'KO drum',
    'knockout',
    'separator',
    'scrubber',
    'tank',
    'bullet',
    'accumulator',
    'level',
    'inventory',
  ],
  diagram: 'vessel',
  choices: [
    {
      key: 'orientation',
      label: 'Orientation',
      defaultOption: 'horizontal',
      options: [
        { id: 'horizontal', label: 'Horizontal' },
        { id: 'vertical', label: 'Vertical' },
      ],
    },
    {
      key: 'heads',
      label: 'Heads',
      defaultOption: 'elliptical',
      options: [
        { id: 'elliptical', label: '2:1 elliptical' },
        { id: 'hemispherical', label: 'Hemispherical' },
      ],
    },
  ],
  inputs: [
    input('diameter', 'Inside diameter', 'vesselSize', [6, 1.8]),
    input('length', 'Length, tangent to tangent', 'vesselSize', [20, 6], { excludesMin: false }),
    input('level', 'Liquid level', 'level', [3, 0.9], {
      withinSpan: true,
      hint: 'From the lowest inside point. % is of the inside height.',
    }),
  ],
  outputs: [
    output('liquid', 'Liquid volume', 'volume'),
    output('total', 'Total volume', 'volume'),
    output('vapour', 'Vapour space', 'volume'),
    output('percentFull', 'Full, by volume', 'percent'),
  ],
  methods: () => [tankGeometry],
  frame: (chosen, sizes) => ({ span: tankHeight(tankOf({ ...chosen, ...sizes })) || undefined }),
  compute: (given, { apply }) => apply(tankGeometry, given, {}),
});
