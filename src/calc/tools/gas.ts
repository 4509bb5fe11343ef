import { GAS_COMPONENTS } from '@/domain/gasComponents';
import { quantity } from '@/domain/measures';
import { input } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

const DEFAULT_ANALYSIS: Record<string, number> = { C1: 87, C2: 6, C3: 3, nC4: 1.2, N2: 1.5, CO2: 1.3 };

export const gas: ToolDef = {
  id: 'gas',
  group: 'reference',
  name: 'Gas properties',
  icon: 'molecule',
  keywords: [
    'Z factor',
    'compressibility',
    'molar mass',
    'molecular weight',
    'MW',
    'specific gravity',
    'SG',
    'analysis',
    'composition',
    'mixture',
    'critical',
  ],
  methodId: 'kareemZ',
  alsoUses: 'kay',
  choices: [
    {
      key: 'gas',
      label: 'Gas',
      picker: true,
      defaultOption: 'C1',
      options: [
        { id: 'mixture', label: 'Mixture' },
        ...GAS_COMPONENTS.map(({ id, name }) => ({ id, label: name })),
      ],
    },
  ],
  inputs: [
    ...GAS_COMPONENTS.map(({ id, name }) =>
      input(id, name, 'molePercent', DEFAULT_ANALYSIS[id] ?? null, {
        required: false,
        whenEmpty: '0',
        share: true,
        shownFor: { gas: 'mixture' },
      }),
    ),
    input('pressure', 'Pressure', 'pressure', [500, 3500], { signed: true }),
    input('temperature', 'Temperature', 'temperature', [60, 15]),
  ],
  outputs: [
    quantity('z', 'Z factor', 'unitless'),
    quantity('molarMass', 'Molar mass', 'molarMass'),
    quantity('sg', 'Specific gravity (air = 1)', 'unitless'),
    quantity('tpc', 'Pseudo-critical temperature', 'absoluteTemperature'),
    quantity('ppc', 'Pseudo-critical pressure', 'absolutePressure'),
  ],
};
