import { defineTool } from '../declare/defineTool';
import { input, optional, output } from '../declare/inputs';
import { cyclePurge } from '../methods/cyclePurge';
import { dilutionPurge } from '../methods/dilutionPurge';

const DILUTION = { shownFor: { mode: 'dilution' } } as const;
const CYCLES = { shownFor: { mode: 'cycles' } } as const;

export const purge = defineTool({
  id: 'purge',
  group: 'pressureTemp',
  name: 'Nitrogen purge',
  icon: 'gas-cylinder',
  // prettier-ignore
  keywords: [
    'N2', 'purging', 'inert', 'inerting', 'sweep', 'oxygen', 'O2', 'air free', 'gas free', 'LEL', 'cycles',
    'nitrogen bottles', 'displace air', 'blanket', 'pad', 'flush', 'hot work', 'startup', 'explosive',
    'flammable', 'pressure swing', 'purity', 'impurity', 'nitro', 'cylinders', 'six pack', 'truck',
    'commissioning', 'hydrocarbon free', 'entry',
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
      hint: 'Of the gas being removed: 100 vol% for a system full of gas, or 20.9 for the oxygen in air.',
    }),
    input('cf', 'Target concentration', 'concentration', 2, {
      hint: 'By volume, not %LEL: 10 %LEL of methane is 0.5 vol%.',
      rules: [{ is: 'below', other: 'c0', message: 'The target must be below the start concentration.' }],
    }),
    input('charge', 'Charge pressure', 'pressure', [50, 350], {
      ...CYCLES,
      rules: [{ is: 'above', other: 'atmosphere', message: 'Charge pressure must be above atmospheric.' }],
    }),
    input('vent', 'Vent pressure', 'pressure', 0, {
      role: 'usual',
      hint: 'Atmospheric, or the pressure of the vent header.',
      rules: [
        { is: 'atLeast', other: 'atmosphere', message: 'Vent pressure cannot be below atmospheric.' },
        { is: 'below', other: 'charge', message: 'Vent pressure must be below the charge pressure.' },
      ],
    }),
    optional('impurity', 'Oxygen in the nitrogen', 'concentration', null, {
      folded: true,
      excludesMin: false,
      hint: 'Only when freeing a system of air.',
      rules: [
        {
          is: 'below',
          other: 'cf',
          message:
            'This nitrogen can never reach the target: its oxygen must be below the target concentration.',
        },
      ],
    }),
  ],
  outputs: [
    output('cycles', 'Pressure cycles', 'unitless', { digits: 'whole', ...CYCLES }),
    output('residual', 'Left after the last cycle', 'concentration', CYCLES),
    output('nitrogen', 'Nitrogen', 'standardVolume'),
    output('purgeVolume', 'Purge volume at vent pressure', 'volume', DILUTION),
    output('changes', 'Volume changes', 'unitless', DILUTION),
  ],
  methods: ({ mode }) => [mode === 'cycles' ? cyclePurge : dilutionPurge],
  compute: (given, { apply }) =>
    given.mode === 'cycles' ? apply(cyclePurge, given, {}) : apply(dilutionPurge, given, {}),
});
