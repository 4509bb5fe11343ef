import { quantity } from '@/domain/measures';
import { gravityInput, heatRatioInput, input, zInput } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

export const blowdown: ToolDef = {
  id: 'blowdown',
  group: 'pressureTemp',
  name: 'Blowdown time',
  icon: 'timer-sand',
  keywords: [
    'depressure',
    'depressuring',
    'depressurize',
    'depressurise',
    'depressurization',
    'bleed down',
    'vent',
    'BDV',
    'ESD',
    'orifice',
    'API 521',
  ],
  methodId: 'orificeDischarge',
  choices: [
    {
      key: 'mode',
      label: 'Model',
      defaultOption: 'isothermal',
      hint: 'Isothermal tends to read long, and adiabatic short.',
      options: [
        { id: 'isothermal', label: 'Isothermal' },
        { id: 'adiabatic', label: 'Adiabatic' },
      ],
    },
  ],
  inputs: [
    input('volume', 'System volume', 'volume', [500, 14]),
    input('orifice', 'Orifice diameter', 'diameter', [0.75, 19]),
    input('p1', 'Start pressure', 'pressure', [1000, 7000]),
    input('t1', 'Start temperature', 'temperature', [80, 27]),
    input('target', 'Target pressure', 'pressure', [100, 700], {
      rules: [{ is: 'below', other: 'p1', message: 'Target pressure must be below start pressure.' }],
    }),
    gravityInput(0.65),
    input('back', 'Back pressure', 'pressure', 0, {
      folded: true,
      rules: [
        { is: 'atMost', other: 'target', message: 'Back pressure cannot be above the target pressure.' },
      ],
    }),
    heatRatioInput(1.28, { folded: true }),
    input('cd', 'Discharge coefficient Cd', 'unitless', 0.85, { max: 1, folded: true }),
    zInput({ label: 'Z factor at the start', folded: true }),
    input('design', 'Design pressure', 'pressure', null, { folded: true }),
  ],
  outputs: [
    quantity('time', 'Time to target', 'time'),
    { ...quantity('otherTime', 'If adiabatic', 'time'), shownFor: { mode: 'isothermal' } },
    { ...quantity('otherTime', 'If isothermal', 'time'), shownFor: { mode: 'adiabatic' } },
    { ...quantity('guidelineTime', 'Time to 50 % of design pressure', 'time'), needs: 'design' },
  ],
};
