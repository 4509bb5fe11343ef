import { R_HEAT } from '@/domain/constants';
import { amount, quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import {
  checked,
  GRAVITY,
  INLET_PRESSURE,
  NO_LIGHTER_THAN_METHANE,
  NOT_COMPARED,
  over,
  tabled,
  under,
} from '../declare/ranges';
import { outletOf, type Equipment, type Inlet } from '../flash/equipment';
import { fahrenheit } from '../physics';

type Passage = Inlet & { through: Equipment };

const INLET = quantity('t1', 'Inlet temperature', 'temperature');
const OUTLET_PRESSURE = quantity('p2', 'Outlet pressure', 'pressure');

const LARGELY_LIQUID = 'Gas this heavy may be largely liquid, and the result can be far off either way.';

const IN_A_VALVE = { only: 'isValve', scope: 'For a letdown.' } as const;
const IN_A_CHILLER = { only: 'isChiller', scope: 'For a chiller.' } as const;
/** The tables of chokes, from 1500 psia, and of other letdowns, up to 2015 psia, have different ends. */
const CHOKES_ONLY = { ...IN_A_VALVE, when: [over(INLET_PRESSURE, 2015)] };
const NO_CHOKES = { ...IN_A_VALVE, when: [under(INLET_PRESSURE, 1500)] };

/** Why there is no result, where every figure of the flash is NaN. */
export const NO_STATE = 'No result: the flash finds no state for a natural gas at these conditions.';

export const soaveFlash = defineMethod({
  id: 'soaveFlash',
  name: 'Soave–Redlich–Kwong flash',
  shortName: 'SRK flash',
  estimates:
    'The outlet of a valve or expander, and the duty of a chiller, for a typical gas of the given gravity, with whatever condenses.',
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
  compute: ({ through, ...inlet }: Passage) => {
    const { kelvin, liquidFraction, packing, inletLiquidFraction, enthalpyDrop } = outletOf(inlet, through);
    return {
      t2: through.kind === 'chiller' ? through.t2 : fahrenheit(1.8 * kelvin),
      p2: through.kind === 'chiller' ? inlet.p1 : through.p2,
      /** mol% at the outlet. */
      liquid: 100 * liquidFraction,
      packing,
      /** Btu/lbmol */
      heatRemoved: 1.8 * R_HEAT * enthalpyDrop,
      isValve: through.kind === 'valve',
      isChiller: through.kind === 'chiller',
      isBeyondDryInlets:
        through.kind !== 'expander' &&
        (through.kind === 'chiller' || inletLiquidFraction > 0 || inlet.p1 > 2015),
    };
  },
  validity: [
    NO_LIGHTER_THAN_METHANE,
    checked(GRAVITY, {
      max: 0.85,
      above: LARGELY_LIQUID,
      only: 'isBeyondDryInlets',
      scope: `For a chiller, and for a letdown with liquid at its inlet or from over ${amount(2015, 'absolutePressure')}.`,
    }),
    checked(GRAVITY, { max: 0.9, above: LARGELY_LIQUID }),
    { ...tabled(INLET_PRESSURE, 100, 6000), ...IN_A_VALVE },
    checked(INLET, { min: 60, below: NOT_COMPARED, ...CHOKES_ONLY }),
    checked(INLET, { max: 160, above: NOT_COMPARED, ...NO_CHOKES }),
    { ...tabled(INLET, -10, 220), ...IN_A_VALVE },
    { ...tabled(OUTLET_PRESSURE, 200, 2000), ...CHOKES_ONLY },
    checked(quantity('t2', 'Outlet temperature', 'temperature'), {
      min: -100,
      below: 'This cold, the analysis matters too much, and the outlet can be far off either way.',
      ...IN_A_VALVE,
    }),
    { ...tabled(quantity('p1', 'Gas pressure', 'pressure'), 150, 1215), ...IN_A_CHILLER },
    { ...tabled(quantity('t1', 'Gas inlet temperature', 'temperature'), 10, 120), ...IN_A_CHILLER },
    checked(quantity('t2', 'Gas outlet temperature', 'temperature'), {
      min: -40,
      below: NOT_COMPARED,
      ...IN_A_CHILLER,
    }),
  ],
  constraints: [
    'Takes a typical analysis for the whole stream’s gravity; H2S or over 5 % N2 + CO2 misleads it.',
  ],
  notes: [
    'The typical gas is this app’s own assumption, and not Soave’s. It has 2.2 mol% of N2 and CO2 in equal parts, tapering to none between gravities of 0.614 and 0.554. Ethane, propane, butane, pentane and hexane are in the ratio 1 : 0.40 : 0.17 : 0.06 : 0.03, in the amount that gives the gravity. The rest is methane.',
    'A real gas of the same gravity condenses more or less than that, which is most of the error. The inlet may hold liquid, so give the gravity of the whole stream. Water is left out.',
    'There are no interaction parameters. Component constants are from CoolProp 7.1.0, and ideal-gas heat capacities are this app’s fits to it.',
    'Letdown and Turboexpander always run the flash, and place their likely ranges by it. It leads unless the JT coefficient or the ideal-gas formula is in range and near it.',
    `There is no result for a gravity over 1.3, under ${amount(-297, 'temperature')} or over ${amount(620, 'temperature')}, or where the search does not converge.`,
  ],
  accuracy: { kind: 'measured', studies: ['letdown', 'chiller', 'expanderFlash', 'expander'] },
  citation: 'Soave (1972), Chem. Eng. Sci. 27(6), 1197–1203.',
  shortCitation: 'Soave, 1972',
  sourceUrl: 'https://doi.org/10.1016/0009-2509(72)80096-4',
  linkNote: 'The link is the original paper on the equation of state.',
});
