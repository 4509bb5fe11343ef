import { quantity } from '@/domain/measures';
import { defineTool } from '../declare/defineTool';
import { gravityInput, heatRatioInput, input, output } from '../declare/inputs';
import { tipMach } from '../methods/tipMach';

const MACH = quantity('mach', 'Tip Mach number', 'unitless');

export const flare = defineTool({
  id: 'flare',
  group: 'volumesFlow',
  name: 'Flare tip check',
  icon: 'fire',
  // prettier-ignore
  keywords: [
    'flare rate', 'flaring', 'Mach', 'stack', 'relief', 'sonic', 'exit velocity', 'API 521', 'flare velocity',
    'tip speed', 'flame', 'lift-off', 'blowout', 'burner', 'flare capacity', 'PSV', 'noise', 'flare header',
    'flare size', 'flare load', 'smokeless', 'vent stack',
  ],
  usesAtmosphere: true,
  inputs: [
    input('flow', 'Flare rate', 'standardFlow', [20, 560]),
    input('tip', 'Tip inside diameter', 'diameter', [12, 300]),
    input('temperature', 'Gas temperature', 'temperature', [60, 15]),
    gravityInput(0.65),
    heatRatioInput(1.27),
    input('limit', 'Mach limit', 'unitless', 0.5, {
      role: 'constant',
      max: 1,
      hint: 'Guidance: 0.5 for short emergency peaks, 0.2 for continuous flow.',
    }),
  ],
  outputs: [
    MACH,
    output('velocity', 'Tip velocity', 'speed'),
    output('massRate', 'Mass rate', 'hourlyMass'),
    output('maxFlow', 'Flow at the limit', 'standardFlow', { safeSide: 'low' }),
  ],
  limits: [
    {
      id: 'limit',
      subject: MACH,
      against: { key: 'limit', label: 'your limit' },
      flagsWhen: 'above',
      heading: 'Above your Mach limit',
      consequence: 'The flame can lift off or blow out.',
      mark: 'Limit',
      input: 'flow',
    },
  ],
  methods: () => [tipMach],
  compute: (given, { apply }) => apply(tipMach, given, { mach: 'flow' }),
});
