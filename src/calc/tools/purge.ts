import { quantity } from '@/domain/measures';
import { input } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

const DILUTION = { shownFor: { mode: 'dilution' } };
const CYCLES = { shownFor: { mode: 'cycles' } };

export const purge: ToolDef = {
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
  methodId: 'dilutionPurge',
  usesAtmosphere: true,
  choices: [
    {
      key: 'mode',
      label: 'Purge by',
      defaultOption: 'dilution',
      options: [
        { id: 'dilution', label: 'Dilution' },
        { id: 'cycles', label: 'Pressure cycles', methodId: 'cyclePurge' },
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
    { ...quantity('purgeVolume', 'Purge volume at atmospheric pressure', 'volume'), ...DILUTION },
    { ...quantity('changes', 'Volume changes', 'unitless'), ...DILUTION },
    { ...quantity('cycles', 'Pressure cycles', 'unitless'), digits: 'whole', ...CYCLES },
    { ...quantity('residual', 'Left after the last cycle', 'concentration'), ...CYCLES },
    quantity('nitrogen', 'Nitrogen', 'standardVolume'),
  ],
};
