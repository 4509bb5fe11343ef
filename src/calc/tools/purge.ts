import { defineTool } from '../declare/defineTool';
import { input, output } from '../declare/inputs';
import { cyclePurge } from '../methods/cyclePurge';
import { dilutionPurge } from '../methods/dilutionPurge';

const DILUTION = { shownFor: { mode: 'dilution' } } as const;
const CYCLES = { shownFor: { mode: 'cycles' } } as const;

export const purge = defineTool({
  id: 'purge',
  group: 'pressureTemp',
  name: 'Nitrogen purge',
  icon: 'gas-cylinder',
  keywords: [
    'N2',
    'purging',
    'inert',
    'inerting',
    'sweep',
    'oxygen',
    'O2',
    'air free',
    'gas free',
    'LEL',
    'cycles',
  ],
  usesAtmosphere: true,
  choices: [
    {
      key: 'mode',
      label: 'Purge by',
      defaultOption: 'dilution',
      options: [
        { id: 'dilution', label: 'Dilution' },
        { id: 'cycles', label: 'Pressure cycles' },
      ],
    },
  ],
  inputs: [
    input('volume', 'System volume', 'volume', [500, 14]),
    input('c0', 'Start concentration', 'concentration', 20.9, {
      hint: 'Of the gas being removed, by volume. Air is 20.9 vol% oxygen.',
    }),
    input('cf', 'Target concentration', 'concentration', 2, {
      hint: 'By volume, not %LEL: 10 %LEL of methane is 0.5 vol%.',
      rules: [{ is: 'below', other: 'c0', message: 'The target must be below the start concentration.' }],
    }),
    input('charge', 'Charge pressure', 'pressure', [50, 350], {
      ...CYCLES,
      rules: [{ is: 'above', other: 'atmosphere', message: 'Charge pressure must be above atmospheric.' }],
    }),
  ],
  outputs: [
    output('purgeVolume', 'Purge volume at atmospheric pressure', 'volume', DILUTION),
    output('changes', 'Volume changes', 'unitless', DILUTION),
    output('cycles', 'Pressure cycles', 'unitless', { digits: 'whole', ...CYCLES }),
    output('residual', 'Left after the last cycle', 'concentration', CYCLES),
    output('nitrogen', 'Nitrogen', 'standardVolume'),
  ],
  methods: ({ mode }) => [mode === 'cycles' ? cyclePurge : dilutionPurge],
  compute: (given, { apply }) =>
    given.mode === 'cycles' ? apply(cyclePurge, given, {}) : apply(dilutionPurge, given, {}),
});
