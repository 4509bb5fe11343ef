import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked, HEAT_RATIO, naturalGasGravity, NOT_COMPARED, tabled } from '../declare/ranges';
import type { GasFields } from '../gas/description';
import { DESCRIBED_RANGES, gasReadings, HYDROCARBON_GRAVITY, HYDROCARBONS_NOTE } from '../gas/ranges';
import { circleArea, scfPerCubicFoot, speedOfSound } from '../physics';
import { fallsShort } from '../numeric/tolerance';
import { testTypedZ, TYPED_Z_RANGES, type ZInUse } from '../z/typedZ';

interface Discharge {
  /** Vessel volume ÷ (Cd × orifice area × speed of sound at the start), in s. */
  timeScale: number;
  k: number;
  /** psia */
  start: number;
  back: number;
}

const INTERVALS = 8;

function simpson(f: (x: number) => number, from: number, to: number): number {
  const step = (to - from) / INTERVALS;
  let sum = f(from) + f(to);
  for (let i = 1; i < INTERVALS; i += 1) sum += (i % 2 === 1 ? 4 : 2) * f(from + i * step);
  return (sum * step) / 3;
}

/** The Mach number that this pressure ratio would give, if the orifice did not choke. */
function throatMach(k: number, psia: number, back: number): number {
  return Math.sqrt((2 / (k - 1)) * ((psia / back) ** ((k - 1) / k) - 1));
}

/** Mass flux through the orifice, as a share of the vessel's density × its speed of sound. */
const fluxAt = (k: number, mach: number): number =>
  mach / (1 + ((k - 1) * mach * mach) / 2) ** ((k + 1) / (2 * (k - 1)));

/** Seconds to fall to a target in psia, choked at first and then subsonic. */
function botrosTime({ timeScale, k, start, back }: Discharge, target: number, adiabatic: boolean): number {
  const e = (k - 1) / (2 * k);
  const tau = timeScale / fluxAt(k, 1);
  const unchokes = Math.min(start, Math.max(target, back * ((k + 1) / 2) ** (k / (k - 1))));
  const choked = adiabatic
    ? ((2 * tau) / (k - 1)) * ((start / unchokes) ** e - 1)
    : tau * Math.log(start / unchokes);
  if (target >= unchokes) return choked;

  const [scale, power] = adiabatic ? [(start / back) ** e, (2 - k) / (k - 1)] : [k, (3 - k) / (2 * (k - 1))];
  const tail = simpson(
    (mach) => (1 + ((k - 1) * mach * mach) / 2) ** power,
    throatMach(k, target, back),
    throatMach(k, unchokes, back),
  );
  return choked + timeScale * scale * tail;
}

/** ft */
const PINHOLE = 1 / 16 / 12;

interface Vessel extends ZInUse, GasFields {
  /** ft³ */
  volume: number;
  /** ft */
  orifice: number;
  cd: number;
  /** psia */
  p1: number;
  back: number;
  /** °F */
  t1: number;
  k: number;
  /** A pipeline may rightly take days, and has its own check on the vent. */
  isVessel: boolean;
}

export const orificeDischarge = defineMethod({
  id: 'orificeDischarge',
  name: 'Orifice discharge from a vessel',
  shortName: 'Orifice discharge',
  estimates: 'The time for a vessel of gas to fall to a target pressure through an orifice.',
  equations: [
    'G = (2/(k + 1))^((k + 1)/(2(k − 1)))',
    'tau = V / (Cd × A × G × sqrt(k × Z × 49720.07 × T1/M))',
    'Pm = the larger of Pt and Pb × ((k + 1)/2)^(k/(k − 1)), at most P1',
    'Choked, isothermal: t = tau × ln(P1/Pm)',
    'Choked, adiabatic: t = 2 tau/(k − 1) × ((P1/Pm)^e − 1)',
    'Below Pm, add tau × G × s × the integral of (1 + (k − 1) Ma²/2)^n over Ma, from Ma(Pt) to Ma(Pm)',
    'Ma(P) = sqrt(2/(k − 1) × ((P/Pb)^(2e) − 1))',
    'Gas vented = V × (P1/Z1 − Pt/Zt) × (519.67/T1)/14.696',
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
  compute: (given: Vessel) => {
    const { volume, orifice, cd, p1, back, t1, sg, k, z, typedZ, isVessel } = given;
    const timeScale = volume / (cd * circleArea(orifice) * speedOfSound(k, z, t1, sg));
    const flux = fluxAt(k, Math.min(1, throatMach(k, p1, back)));
    return {
      ...gasReadings(given),
      ...testTypedZ(typedZ, given, p1, t1),
      timeConstant: timeScale / fluxAt(k, 1),
      isVesselWithNoPinhole: isVessel && !fallsShort(orifice, PINHOLE),
      /** MMSCFD */
      peakFlow: ((volume * scfPerCubicFoot(p1, t1, z) * flux) / timeScale) * (86400 / 1e6),
      timeTo: (target: number, adiabatic: boolean): number =>
        botrosTime({ timeScale, k, start: p1, back }, target, adiabatic),
    };
  },
  validity: [
    checked(quantity('orifice', 'Orifice diameter', 'diameter'), {
      min: PINHOLE,
      below: 'That is a pinhole. Check the number and its unit.',
      only: 'isVessel',
      scope: 'For a vessel.',
    }),
    checked(quantity('timeConstant', 'Time constant', 'seconds'), {
      min: 2,
      lead: 'The pressure would fall by two thirds in about',
      below: 'The opening is very wide for this volume. Check the orifice and its unit.',
    }),
    checked(quantity('timeConstant', 'Time constant', 'time'), {
      max: 6 * 3600,
      lead: 'The pressure would fall by two thirds in about',
      above: 'The opening is very small for this volume. Check the orifice and its unit.',
      only: 'isVesselWithNoPinhole',
      scope: 'For a vessel.',
    }),
    ...DESCRIBED_RANGES,
    {
      ...naturalGasGravity('It may hold liquid, and the time can be off either way.'),
      ...HYDROCARBON_GRAVITY,
    },
    checked(quantity('p1', 'Start pressure', 'pressure'), {
      min: 35,
      max: 1515,
      below: NOT_COMPARED,
      above: 'Z changes a great deal on the way down, so the time can be off either way.',
    }),
    tabled(quantity('t1', 'Start temperature', 'temperature'), -20, 140),
    ...TYPED_Z_RANGES,
    checked(quantity('z', 'Z at the start', 'unitless'), {
      min: 0.65,
      below: 'Gas this dense may drop liquid as it cools, so the time can be off either way.',
    }),
    checked(HEAT_RATIO, {
      min: 1.1,
      max: 1.41,
      below: 'That is lower than for plant gases; check the number.',
      above: 'That is higher than for plant gases, and shortens the time; use the ideal-gas value.',
    }),
    checked(quantity('cd', 'Discharge coefficient', 'unitless'), {
      min: 0.2,
      below: 'That is low even for a valve and stack; check the number.',
    }),
  ],
  constraints: [
    'The time and its likely range are for a bare orifice; a valve or stack takes longer.',
    'Gas only, inflow shut off, no fire. The vessel itself cools too, which is not worked out.',
  ],
  notes: [
    'Isothermal means the steel keeps the gas warm; adiabatic means the gas gets no heat. Isothermal is the default because it tends to read long.',
    'Gas vented is counted once the gas left behind has warmed again. A typed Z serves at both pressures. The peak rate is the rate at the start.',
    'For a vessel, API 521’s guideline is about 15 minutes to 50 % of design pressure (pool fire) or to 100 psig (690 kPag). It is a reference, not a pass mark.',
    HYDROCARBONS_NOTE,
  ],
  accuracy: {
    kind: 'measured',
    studies: [
      'blowdownIsothermal',
      'blowdownAdiabatic',
      'blowdownIsothermalDescribed',
      'blowdownAdiabaticDescribed',
    ],
  },
  citation: 'Botros, Jungowski & Weiss (1989), Can. J. Chem. Eng. 67(4), 529–539.',
  shortCitation: 'Botros et al., 1989',
  sourceUrl: 'https://doi.org/10.1002/cjce.5450670402',
  linkNote: 'The link is the original paper.',
});
