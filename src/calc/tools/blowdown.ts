import { quantity } from '@/domain/measures';
import { zFromGravity, zMethods } from '../z/chooseZ';
import { defineTool } from '../declare/defineTool';
import { heatRatioInput, input, optional, output, Z_INPUT } from '../declare/inputs';
import { gasInputs, gasOf } from '../gas/inputs';
import { placingFor } from '../gas/placing';
import { GAS_BLAME } from '../gas/ranges';
import { lineFriction } from '../methods/lineFriction';
import { orificeDischarge } from '../methods/orificeDischarge';
import { typedZBlame } from '../z/typedZ';
import { circleArea, scfPerCubicFoot } from '../physics';
import { letDown } from './chooseLetdown';
import { BRITTLE, MDMT_INPUT, steelLimits } from './steelLimits';

const VESSEL = { shownFor: { system: 'vessel' } } as const;
const PIPELINE = { shownFor: { system: 'pipeline' } } as const;

const Z_AT_THE_START = { ...Z_INPUT, label: 'Z factor at the start', folded: true };

const FIRST_GAS = quantity('firstGas', 'The first gas out', 'temperature');
const STEEL = steelLimits(FIRST_GAS, `${BRITTLE} The vessel or line itself cools too.`);

const GUIDELINE = 'API 521 guideline, not a pass mark: about 15 min to half of design pressure.';
const BRIEF_GUIDELINE = 'API 521 guideline: 15 min to half of design.';

/** Why the blowdown has no time to half of design pressure, or null if it has one. Pressures are in psia. */
function noGuidelineTime(halfDesign: number, start: number, back: number): string | null {
  if (start <= halfDesign) return 'The start is already at or under half of design.';
  return back > halfDesign ? 'The back pressure is above half of design, so it never gets there.' : null;
}

export const blowdown = defineTool({
  id: 'blowdown',
  group: 'pressureTemp',
  name: 'Blowdown time',
  icon: 'timer-sand',
  // prettier-ignore
  keywords: [
    'depressure', 'depressuring', 'depressurize', 'depressurise', 'depressurization', 'bleed down', 'vent',
    'BDV', 'ESD', 'orifice', 'API 521', 'blowdown valve', 'blow off', 'bleed off', 'pressure down',
    'de-pressure', 'depressurizing', 'dump', 'vent time', 'how long', 'duration', 'gas vented', 'emissions',
    'gas lost', 'emergency shutdown', 'restriction orifice', 'RO', '15 minutes', 'fire case',
    'pipeline blowdown', 'depress', 'bleed', 'blow', 'leak down', 'drawdown', 'release', 'evacuate',
    'de-inventory', 'vented volume', 'vent down', 'line friction',
  ],
  choices: [
    {
      key: 'system',
      label: 'System',
      defaultOption: 'vessel',
      options: [
        { id: 'vessel', label: 'Vessel' },
        { id: 'pipeline', label: 'Pipeline' },
      ],
    },
    {
      ...VESSEL,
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
    input('volume', 'System volume', 'volume', [500, 14], VESSEL),
    input('id', 'Inside diameter', 'diameter', [12, 300], PIPELINE),
    input('length', 'Length', 'lineLength', [5, 8], { ...PIPELINE, defaultUnit: 'mi', siUnit: 'km' }),
    input('orifice', 'Orifice diameter', 'diameter', [0.75, 19], {
      rules: [{ is: 'below', other: 'id', message: 'The orifice must be narrower than the line.' }],
    }),
    input('p1', 'Start pressure', 'pressure', [1000, 7000]),
    input('t1', 'Start temperature', 'temperature', [80, 27]),
    input('target', 'Target pressure', 'pressure', [100, 700], {
      rules: [{ is: 'below', other: 'p1', message: 'Target pressure must be below start pressure.' }],
    }),
    ...gasInputs(0.65),
    input('back', 'Back pressure', 'pressure', 0, {
      role: 'usual',
      folded: true,
      rules: [
        {
          is: 'atMost',
          other: 'target',
          message: 'Back pressure cannot be above the target pressure.',
          ifOtherIsVacuum: 'Target pressure cannot be below the back pressure: venting draws no vacuum.',
        },
      ],
    }),
    { ...heatRatioInput(1.28), folded: true },
    input('cd', 'Discharge coefficient Cd', 'unitless', 0.85, {
      role: 'constant',
      max: 1,
      folded: true,
      hint: '0.85 suits a bare orifice. A valve and stack pass less, so a lower Cd is right for them.',
    }),
    Z_AT_THE_START,
    optional('design', 'Design pressure', 'pressure', null, { ...VESSEL, folded: true }),
    { ...MDMT_INPUT, folded: true },
  ],
  outputs: [
    output('time', 'Time to target', 'time'),
    output('otherTime', 'By the other model', 'time', VESSEL),
    output('guidelineTime', 'To half of design pressure', 'minutes', { ...VESSEL, onlyWith: ['design'] }),
    output('vented', 'Gas vented', 'standardVolume'),
    output('peakFlow', 'Peak rate', 'standardFlow'),
    { ...FIRST_GAS, unlisted: true },
  ],
  limits: [
    {
      id: 'design',
      subject: quantity('p1', 'Start pressure', 'pressure'),
      against: { key: 'design', label: 'your design pressure' },
      flagsWhen: 'above',
      heading: 'Start is above design pressure',
      consequence: 'Check both numbers: the system should never hold that much.',
      input: 'design',
    },
    STEEL.own,
    // Marking the empty MDMT would open its fold under the operator's finger.
    { ...STEEL.ordinary, input: 't1' },
  ],
  methods: ({ system }, isFilled) => [
    ...(system === 'pipeline' ? [lineFriction] : []),
    orificeDischarge,
    ...zMethods(isFilled),
  ],
  constraints: ({ system }) => (system === 'vessel' ? ['For a long line, choose Pipeline.'] : []),
  compute: (given, work) => {
    const { p1, t1, target, back, atmosphere } = given;
    const gas = gasOf(given, work);
    const zAt = (pressure: number): number =>
      given.z ??
      zFromGravity(work, gas, { pressure, temperature: t1 }, { pressure: 'p1', temperature: 't1' });
    const z = zAt(p1);
    const volume = given.system === 'vessel' ? given.volume : circleArea(given.id) * given.length;
    const discharge = work.apply(
      orificeDischarge,
      { ...given, volume, z, typedZ: given.z, isVessel: given.system === 'vessel' },
      { ...GAS_BLAME, ...typedZBlame('p1', 't1'), timeConstant: 'orifice', z: given.z === null ? 'p1' : 'z' },
    );
    const vented =
      volume * Math.max(0, scfPerCubicFoot(p1, t1, z) - scfPerCubicFoot(target, t1, zAt(target)));
    const { peakFlow, timeTo } = discharge;
    const fall = target / p1;
    const outlet = letDown(gas, { p1, t1, p2: back }, work.aside('firstGas'), {
      output: 'firstGas',
      p2: 'back',
    });
    const firstGas = Number.isNaN(outlet) ? null : outlet;
    if (firstGas === null)
      work.note('Cold steel is not checked: the first gas out cannot be estimated here.');

    if (given.system === 'pipeline') {
      const { correction, frictionNumber } = work.apply(lineFriction, given, {
        areaRatio: 'orifice',
        resistance: 'length',
        fall: 'target',
      });
      work.relabel('time', 'Time to target, at the far end');
      work.likely('time', placingFor(gas, 'pipeline', { frictionNumber, fall, z }));
      return { time: correction * timeTo(target, false), vented, peakFlow, firstGas };
    }

    const adiabatic = given.mode === 'adiabatic';
    work.relabel('otherTime', adiabatic ? 'If isothermal' : 'If adiabatic');
    work.likely('time', placingFor(gas, adiabatic ? 'blowdownAdiabatic' : 'blowdownIsothermal', { fall, z }));
    const halfDesign = given.design === null ? null : (given.design + atmosphere) / 2;
    const whyNot = halfDesign === null ? null : noGuidelineTime(halfDesign, p1, back);
    work.note(halfDesign === null ? BRIEF_GUIDELINE : whyNot ? `${GUIDELINE} ${whyNot}` : GUIDELINE);
    return {
      time: timeTo(target, adiabatic),
      otherTime: timeTo(target, !adiabatic),
      guidelineTime: halfDesign === null || whyNot ? null : timeTo(halfDesign, adiabatic),
      vented,
      peakFlow,
      firstGas,
    };
  },
});
