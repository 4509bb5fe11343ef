import { quantity } from '@/domain/measures';
import { gravityInput, heatRatioInput, input } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

const MACH = quantity('mach', 'Tip Mach number', 'unitless');

export const flare: ToolDef = {
  id: 'flare',
  group: 'volumesFlow',
  name: 'Flare tip check',
  icon: 'fire',
  keywords: ['flare rate', 'flaring', 'Mach', 'stack', 'relief', 'sonic', 'exit velocity', 'API 521'],
  methodId: 'tipMach',
  usesAtmosphere: true,
  inputs: [
    input('flow', 'Flare rate', 'standardFlow', [20, 560]),
    input('tip', 'Tip inside diameter', 'diameter', [12, 300]),
    input('temperature', 'Gas temperature', 'temperature', [60, 15]),
    gravityInput(0.65),
    heatRatioInput(1.27),
    input('limit', 'Mach limit', 'unitless', 0.5, {
      max: 1,
      hint: 'Guidance: 0.5 for short emergency peaks, 0.2 for continuous flow.',
    }),
  ],
  outputs: [
    MACH,
    quantity('velocity', 'Tip velocity', 'speed'),
    quantity('massRate', 'Mass rate', 'hourlyMass'),
    quantity('maxFlow', 'Flow at the limit', 'standardFlow'),
  ],
  limits: [
    {
      subject: MACH,
      against: { key: 'limit', label: 'your limit' },
      flagsWhen: 'above',
      heading: 'Above your Mach limit',
      consequence: 'The flame can lift off or blow out.',
      input: 'flow',
    },
  ],
};
