import { quantity } from '../measures';
import { checked, gasTemperature, GRAVITY, HEAT_RATIO, TYPED_Z } from './ranges';
import type { Method } from './types';

export const orificeDischarge: Method = {
  id: 'orificeDischarge',
  name: 'Orifice discharge from a vessel',
  estimates: 'The time for a vessel of gas to fall to a target pressure through an orifice.',
  equations: [
    'G = (2/(k + 1))^((k + 1)/(2(k − 1)))',
    'tau = V / (Cd × A × G × sqrt(k × Z × 49720.07 × T1/M))',
    'Pm = the larger of Pt and Pb × ((k + 1)/2)^(k/(k − 1)), at most P1',
    'Choked, isothermal: t = tau × ln(P1/Pm)',
    'Choked, adiabatic: t = 2 tau/(k − 1) × ((P1/Pm)^e − 1)',
    'Below Pm, add tau × G × s × the integral of (1 + (k − 1) Ma²/2)^n over Ma, from Ma(Pt) to Ma(Pm)',
    'Ma(P) = sqrt(2/(k − 1) × ((P/Pb)^(2e) − 1))',
  ],
  symbols: [
    't, tau: time and time constant, s',
    'V: volume, ft³; A: orifice area, ft²; Cd: discharge coefficient',
    'P1, Pt, Pb: start, target and back pressure, psia',
    'Pm: the pressure at which the flow stops being choked',
    'T1: start temperature, °R; M: molar mass; k: heat capacity ratio',
    'e = (k − 1)/(2k)',
    'Isothermal: s = k, n = (3 − k)/(2(k − 1))',
    'Adiabatic: s = (P1/Pb)^e, n = (2 − k)/(k − 1)',
  ],
  validity: [
    checked(quantity('p1', 'Start pressure', 'pressure'), {
      max: 1515,
      above: 'Z changes a great deal on the way down, and the method holds it fixed.',
    }),
    checked(quantity('z', 'Z at the start', 'unitless'), {
      min: 0.7,
      below: 'Gas this dense may drop liquid as it cools, so the time is less certain.',
    }),
    { ...TYPED_Z, min: undefined, below: undefined },
    checked(GRAVITY, { max: 1, above: 'Gas this heavy may hold liquid, which takes longer to blow down.' }),
    checked(HEAT_RATIO, {
      min: 1.1,
      max: 1.41,
      below: 'That is lower than for plant gases; check the number.',
      above: 'That is higher than for plant gases, and shortens the time; use the ideal-gas value.',
    }),
    checked(quantity('cd', 'Discharge coefficient', 'unitless'), {
      min: 0.6,
      below: 'That is lower than for a plain orifice, so something else may be limiting the flow.',
    }),
    gasTemperature('t1', 'Start temperature'),
  ],
  constraints: [
    'Gas only, inflow shut off, no fire.',
    'The orifice is the only restriction: long pipelines and vent piping take longer.',
    'Cold metal is not checked.',
    'For reference, not a pass mark: API 521’s guideline is about 15 minutes to 50 % of design pressure (pool fire) or to 100 psig (690 kPag).',
  ],
  notes: [
    'Isothermal means the steel keeps the gas warm; adiabatic means the gas gets no heat. Isothermal is the default because it tends to read long.',
  ],
  accuracy: { kind: 'measured', studies: ['blowdownIsothermal', 'blowdownAdiabatic'] },
  citation: 'Botros, Jungowski & Weiss (1989), Can. J. Chem. Eng. 67(4), 529–539.',
  shortCitation: 'Botros et al., 1989',
  sourceUrl: 'https://doi.org/10.1002/cjce.5450670402',
  linkNote: 'The link is the original paper.',
};
