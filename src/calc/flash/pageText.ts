import { amount } from '@/domain/measures';
import type { MethodDef } from '@/domain/methodDef';

/** What the pages of the two flashes share. */
export const FLASH_PAGE: Omit<MethodDef, 'id' | 'name' | 'estimates' | 'validity' | 'accuracy' | 'notes'> = {
  equations: [
    'Valve: H2 = H1',
    'Expander: H2 = H1 − E × (H1 − Hs), where Hs is at P2 and the inlet’s S',
    'Chiller: duty = n × (H1 − H2)',
    'm = 0.480 + 1.574 w − 0.176 w²',
    'ai = sqrt(0.42748 Pr)/Tr × (1 + m (1 − sqrt Tr))',
    'bi = 0.08664 Pr/Tr',
    'di = −sqrt(0.42748 Pr)/Tr × m × sqrt(Tr)/2',
    'a = sum(x ai); A = a²; B = sum(x bi); D = 2 a × sum(x di)',
    'Z³ − Z² + (A − B − B²) Z − A B = 0',
    'L = ln(1 + B/Z)/B',
    'ln fi = (bi/B)(Z − 1) − ln(Z − B) − A L (2 ai/a − bi/B)',
    'Ki = fi in the liquid / fi in the vapour',
    'sum(z (Ki − 1)/(1 − V + V Ki)) = 0',
    'H/RT = ideal H/RT + Z − 1 + (D − A) L',
    'S/R = ideal S/R − ln P − sum(x ln x) + ln(Z − B) + D L',
  ],
  symbols: [
    'H, S: enthalpy and entropy of a mole, summed over both phases; 1: inlet; 2: outlet',
    'E: isentropic efficiency; n: molar flow',
    'Tr, Pr, w: a component’s reduced temperature and pressure, and its acentric factor',
    'z, x: its mole fraction in the stream, and in one phase',
    'fi: its fugacity coefficient; Ki: its mole fraction in the vapour ÷ that in the liquid',
    'V: the share of the moles that is vapour',
    'Z: of the roots, the one with the least Gibbs energy',
  ],
  constraints: [],
  citation: 'Soave (1972), Chem. Eng. Sci. 27(6), 1197–1203.',
  shortCitation: 'Soave, 1972',
  sourceUrl: 'https://doi.org/10.1016/0009-2509(72)80096-4',
  linkNote: 'The link is the original paper on the equation of state.',
};

export const FLASH_NOTES = [
  'A real gas of the same gravity condenses more or less than the assumed one, which is most of the error. The gravity is against air, and counts any hydrocarbon mist or condensate that the gas carries. Water is left out.',
  'There are no interaction parameters, and isobutane counts as n-butane. Component constants are from CoolProp 7.1.0, and ideal-gas heat capacities are this app’s fits to it.',
  `There is no result for a hydrocarbon gravity over 1.3, under ${amount(-297, 'temperature')} or over ${amount(620, 'temperature')}, or where the search does not converge.`,
];
