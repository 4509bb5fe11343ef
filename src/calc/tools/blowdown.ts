import { zFromGravity } from '../chooseZ';
import { defineTool } from '../declare/defineTool';
import { gravityInput, heatRatioInput, input, optional, output, Z_INPUT } from '../declare/inputs';
import { orificeDischarge } from '../methods/orificeDischarge';
import { sutton } from '../methods/sutton';

export const blowdown = defineTool({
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
    { ...heatRatioInput(1.28), folded: true },
    input('cd', 'Discharge coefficient Cd', 'unitless', 0.85, { max: 1, folded: true }),
    { ...Z_INPUT, label: 'Z factor at the start', folded: true },
    optional('design', 'Design pressure', 'pressure', null, { folded: true }),
  ],
  outputs: [
    output('time', 'Time to target', 'time'),
    output('otherTime', 'If adiabatic', 'time', { shownFor: { mode: 'isothermal' } }),
    output('otherTime', 'If isothermal', 'time', { shownFor: { mode: 'adiabatic' } }),
    output('guidelineTime', 'Time to 50 % of design pressure', 'time', { onlyWith: ['design'] }),
  ],
  methods: (_, isFilled) => [orificeDischarge, ...(isFilled('z') ? [] : [sutton])],
  compute: (given, work) => {
    const { p1, t1, sg, target, back, design, atmosphere } = given;
    const z =
      given.z ??
      zFromGravity(work, { sg, pressure: p1, temperature: t1 }, { pressure: 'p1', temperature: 't1' });
    const { timeTo } = work.apply(orificeDischarge, { ...given, z, typedZ: given.z }, { typedZ: 'z' });
    const adiabatic = given.mode === 'adiabatic';
    const halfDesign = ((design ?? NaN) + atmosphere) / 2;
    return {
      time: timeTo(target, adiabatic),
      otherTime: timeTo(target, !adiabatic),
      guidelineTime: halfDesign >= back && halfDesign < p1 ? timeTo(halfDesign, adiabatic) : null,
    };
  },
});
