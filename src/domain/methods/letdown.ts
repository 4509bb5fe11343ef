import { amount } from '../measures';
import { KAREEM_2014 } from './heatCapacity';
import { checked, INLET_PRESSURE, naturalGasGravity, reducedTemperature } from './ranges';
import type { Method, ValidityRange } from './types';

function allGas(key: string, name: string, input: string): ValidityRange {
  return checked(reducedTemperature(key, name), {
    min: 1.2,
    max: 3,
    below: `The gas is cold enough for liquids, and the outlet can be ${amount(20, 'difference')} off.`,
    above: 'The gas is hotter than the correlations cover.',
    inputs: [input],
  });
}

export const jouleThomson: Method = {
  id: 'jouleThomson',
  name: 'Real-gas JT coefficient',
  estimates: 'The temperature of natural gas after a valve, choke or regulator.',
  equations: ['T2 = T1 − mu × (P1 − P2)', 'mu = (Tpc/Ppc) × (Tpr²/Ppr) × (dZ/dTpr) / (cp/R)'],
  symbols: [
    'T1, T2: inlet and outlet temperature, °F',
    'P1, P2: inlet and outlet pressure, psia',
    'mu: JT coefficient, °F/psi, averaged over 16 steps down the pressure drop',
    'Tpc, Ppc: from gravity (Sutton 2007); Z: Kareem 2016; cp/R: Kareem 2014',
    'Tpr = T/Tpc and Ppr = P/Ppc, both absolute.',
    'Tpr is held at 1.2 or more, and Ppr at 0.2 or more.',
  ],
  validity: [
    naturalGasGravity('The cooling may be far off.'),
    allGas('inletTpr', 'Inlet Tpr', 't1'),
    allGas('outletTpr', 'Outlet Tpr', 'p2'),
    checked(INLET_PRESSURE, { max: 2015, above: 'Above that the real outlet is colder.' }),
  ],
  constraints: [
    'The inlet is all gas, with N2 + CO2 + H2S under 10 %.',
    `Any free water freezes below ${amount(32, 'temperature')}.`,
  ],
  notes: [
    'Each part is published, but their assembly is this app’s own: no single published approximation was accurate enough.',
    'There is no result when the inlet Tpr is under 1.05, or the inlet Ppr is over 15.',
  ],
  builtFrom: ['sutton', 'kareemHeat'],
  accuracy: { kind: 'measured', studies: ['letdown'] },
  ...KAREEM_2014,
  citation: `${KAREEM_2014.citation} With Sutton (2007) and Kareem, Iwalewa & Al-Marhoun (2016).`,
  linkNote: 'The link is the paper for the heat capacity. The other parts link from their own pages.',
};
