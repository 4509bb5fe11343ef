import { MEASURES, quantity, type Quantity } from '@/domain/measures';
import { gravityInput, input } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

const FROM_GAS = { shownFor: { mode: 'gas' } };
const LIQUID_PROPANE = { min: -100, excludesMin: false, max: 200 };

const CHILLER_PRESSURE: Quantity = {
  ...quantity('chillerPressure', 'Propane pressure in the chiller', 'absolutePressure'),
  units: MEASURES.pressure.units,
};

export const propane: ToolDef = {
  id: 'propane',
  group: 'pressureTemp',
  name: 'Propane refrigeration',
  icon: 'snowflake',
  keywords: ['chiller', 'refrig', 'fridge', 'refrigerant', 'C3', 'duty', 'evaporator', 'tons', 'circulation'],
  methodId: 'latentHeat',
  usesAtmosphere: true,
  choices: [
    {
      key: 'mode',
      label: 'Start from',
      defaultOption: 'duty',
      options: [
        { id: 'duty', label: 'Known duty' },
        { id: 'gas', label: 'Gas flow', alsoUses: 'kareemHeat' },
      ],
    },
  ],
  inputs: [
    input('evaporator', 'Evaporator temperature', 'temperature', [-20, -30], LIQUID_PROPANE),
    input('liquid', 'Liquid ahead of the valve', 'temperature', [100, 38], {
      ...LIQUID_PROPANE,
      rules: [
        { is: 'atLeast', other: 'evaporator', message: 'The liquid cannot be colder than the evaporator.' },
      ],
    }),
    input('duty', 'Chiller duty', 'duty', [1, 300], { shownFor: { mode: 'duty' } }),
    input('flow', 'Gas flow', 'standardFlow', [10, 280], FROM_GAS),
    input('pressure', 'Gas pressure', 'pressure', [800, 5500], FROM_GAS),
    gravityInput(0.6, FROM_GAS),
    input('gasIn', 'Gas inlet temperature', 'temperature', [60, 15], FROM_GAS),
    input('gasOut', 'Gas outlet temperature', 'temperature', [0, -18], {
      ...FROM_GAS,
      rules: [
        { is: 'below', other: 'gasIn', message: 'The gas must leave colder than it enters.' },
        { is: 'atLeast', other: 'evaporator', message: 'The gas cannot leave colder than the evaporator.' },
      ],
    }),
  ],
  outputs: [
    quantity('boiloff', 'Propane boiled in the chiller', 'hourlyMass'),
    quantity('circulation', 'Propane circulated, with flash', 'hourlyMass'),
    quantity('duty', 'Duty', 'duty'),
    CHILLER_PRESSURE,
  ],
  limits: [
    {
      subject: CHILLER_PRESSURE,
      against: { key: 'atmosphere', label: 'the atmosphere' },
      flagsWhen: 'below',
      heading: 'Chiller under vacuum',
      consequence: 'Air can leak into the propane.',
      input: 'evaporator',
    },
  ],
};
