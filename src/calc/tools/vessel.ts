import { quantity } from '@/domain/measures';
import { input } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

export const vessel: ToolDef = {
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
  methodId: 'tankGeometry',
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
    quantity('liquid', 'Liquid volume', 'volume'),
    quantity('total', 'Total volume', 'volume'),
    quantity('vapour', 'Vapour space', 'volume'),
    quantity('percentFull', 'Full, by volume', 'percent'),
  ],
};
