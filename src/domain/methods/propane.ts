import { quantity } from '../measures';
import { checked } from './ranges';
import type { Method } from './types';

export const latentHeat: Method = {
  id: 'latentHeat',
  name: 'Latent-heat balance (NIST propane)',
  estimates: 'The propane that a chiller boils, and the larger amount that must circulate.',
  equations: [
    'Boiled = duty / L(Te)',
    'Circulated = duty / (L(Te) − h(Tl) + h(Te))',
    'S = −6.7722 x + 1.6938 x^1.5 − 1.3341 x^2.2 − 3.1876 x^4.8 + 0.94937 x^6.2',
    'P = 4251200 × exp(S/(1 − x))',
    'dl = 220.478 × (1 + 1.82205 x^0.345 + 0.65802 x^0.74 + 0.21109 x^2.6 + 0.083973 x^7.2)',
    'dv = 220.478 × exp(−2.4887 x^0.3785 − 5.1069 x^1.07 − 12.174 x^2.7 − 30.495 x^5.5 − 52.192 x^10 − 134.89 x^20)',
    'L = −P × (S/(1 − x) + dS/dx) × (1/dv − 1/dl)/2326',
    'h = 187.899 − 145.947 sqrt(x) − 298.56 x + 82.027 x²',
  ],
  symbols: [
    'Rates in lb/h; duty in Btu/h',
    'Te, Tl: evaporator temperature, and liquid temperature ahead of the valve',
    'x = 1 − T/369.89, with T in kelvin',
    'P: vapour pressure, Pa',
    'dl, dv: liquid and vapour density, kg/m³',
    'L: latent heat; h: liquid enthalpy; both Btu/lb',
  ],
  validity: [
    checked(quantity('liquid', 'Liquid temperature', 'temperature'), {
      max: 140,
      above: 'Most of the liquid may flash across the valve, so a small error changes the circulation a lot.',
    }),
  ],
  constraints: ['Pure propane, one letdown, and saturated vapour leaving the chiller.'],
  notes: [
    'Some liquid flashes across the valve and cools nothing, so more must circulate than boils.',
    'The liquid enthalpy h is this app’s own fit to CoolProp. The latent heat follows from Clapeyron’s equation.',
  ],
  accuracy: { kind: 'measured', studies: ['propane'] },
  citation: 'Lemmon, McLinden & Wagner (2009), J. Chem. Eng. Data 54(12), 3141–3180.',
  shortCitation: 'Lemmon et al., 2009',
  sourceUrl: 'https://doi.org/10.1021/je900217v',
  linkNote: 'The link is the original paper on propane’s properties.',
};
