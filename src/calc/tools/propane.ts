import { amount, quantity } from '@/domain/measures';
import type { ToolWork } from '@/domain/toolDef';
import { defineTool } from '../declare/defineTool';
import { input, optional, output } from '../declare/inputs';
import { flashFor, flashMethods } from '../gas/chooseFlash';
import type { GasFields } from '../gas/description';
import { gasInputs, gasOf } from '../gas/inputs';
import { placingFor } from '../gas/placing';
import { GAS_BLAME } from '../gas/ranges';
import { boilingPoint, latentHeat, vapourPressure } from '../methods/latentHeat';
import { NO_STATE } from '../methods/soaveFlash';
import { fallsShort, sameButForRounding } from '../numeric/tolerance';
import { lbmolPerHour } from '../physics';

const FROM_GAS = { shownFor: { mode: 'gas' } } as const;
const LIQUID_PROPANE = { min: -100, excludesMin: false, max: 200 };

const CHILLER_PRESSURE = quantity('chillerPressure', 'Pressure in the chiller', 'pressure');

const VACUUM = {
  id: 'atmosphere',
  subject: CHILLER_PRESSURE,
  against: { key: 'atmosphere', label: 'the atmosphere' },
  flagsWhen: 'below',
  heading: 'Chiller under vacuum',
  consequence: 'Air can leak into the propane.',
} as const;

type GasFlow = Record<'flow' | 'pressure' | 'gasIn' | 'gasOut', number> & Required<GasFields>;
const BY_THE_DUTY = ['duty', 'boiloff', 'circulation'] as const;

/** Btu/h, with a likely range for it and for the rates that follow from it. */
function chillerDuty(given: GasFlow, work: ToolWork<keyof GasFlow, (typeof BY_THE_DUTY)[number]>): number {
  const { flow, pressure, gasIn, gasOut } = given;
  const gas = gasOf(given, work);
  const { heatRemoved, liquid } = work.apply(
    flashFor(gas),
    { ...gas, p1: pressure, t1: gasIn, through: { kind: 'chiller', t2: gasOut } },
    { ...GAS_BLAME, p1: 'pressure', p2: 'pressure', t1: 'gasIn', t2: 'gasOut' },
  );
  if (Number.isNaN(heatRemoved)) return work.refuse(NO_STATE);
  for (const key of BY_THE_DUTY) work.likely(key, placingFor(gas, 'chiller', { liquid, pressure }));
  return lbmolPerHour(flow) * heatRemoved;
}

export const propane = defineTool({
  id: 'propane',
  group: 'pressureTemp',
  name: 'Propane refrigeration',
  icon: 'snowflake',
  // prettier-ignore
  keywords: [
    'chiller', 'refrig', 'fridge', 'refrigerant', 'C3', 'duty', 'evaporator', 'tons', 'circulation',
    'refrigeration load', 'cooling load', 'heat load', 'heat duty', 'chill', 'kettle', 'boil-off',
    'economizer', 'propane loop', 'Btu', 'tonnage', 'refer unit', 'reefer', 'R-290', 'MRU', 'condenser',
    'suction pressure',
  ],
  usesAtmosphere: true,
  choices: [
    {
      key: 'mode',
      label: 'Start from',
      defaultOption: 'duty',
      options: [
        { id: 'duty', label: 'Known duty' },
        { id: 'gas', label: 'Gas flow' },
      ],
    },
  ],
  inputs: [
    input('evaporator', 'Evaporator temperature', 'temperature', [-20, -30], {
      ...LIQUID_PROPANE,
      replacedBy: 'suction',
    }),
    optional('suction', 'Or the chiller’s pressure', 'pressure', null, {
      min: vapourPressure(LIQUID_PROPANE.min),
      excludesMin: false,
      max: vapourPressure(LIQUID_PROPANE.max),
      called: 'chiller’s pressure',
    }),
    input('liquid', 'Liquid ahead of the valve', 'temperature', [100, 38], LIQUID_PROPANE),
    input('duty', 'Chiller duty', 'duty', [1, 300], { shownFor: { mode: 'duty' } }),
    input('flow', 'Gas flow', 'standardFlow', [10, 280], FROM_GAS),
    input('pressure', 'Gas pressure', 'pressure', [800, 5500], FROM_GAS),
    ...gasInputs(0.6, FROM_GAS),
    input('gasIn', 'Gas inlet temperature', 'temperature', [60, 15], FROM_GAS),
    input('gasOut', 'Gas outlet temperature', 'temperature', [0, -18], {
      ...FROM_GAS,
      rules: [{ is: 'below', other: 'gasIn', message: 'The gas must leave colder than it enters.' }],
    }),
  ],
  outputs: [
    output('boiloff', 'Propane boiled in the chiller', 'hourlyMass'),
    output('circulation', 'Circulated, with flash', 'hourlyMass', { inBar: true }),
    output('duty', 'Duty', 'duty'),
    { ...CHILLER_PRESSURE, onlyWithout: ['suction'] },
    output('evaporator', 'Evaporator temperature', 'temperature', { onlyWith: ['suction'] }),
  ],
  limits: [
    { ...VACUUM, input: 'evaporator', appliesTo: ({ suction }) => suction === null },
    { ...VACUUM, input: 'suction', appliesTo: ({ suction }) => suction !== null },
  ],
  methods: ({ mode }, isFilled) => [latentHeat, ...(mode === 'gas' ? flashMethods(isFilled) : [])],
  constraints: ({ mode }) =>
    mode === 'gas' ? ['Duty covers the gas and what condenses from it, but not water or glycol.'] : [],
  compute: (given, work) => {
    const { apply, reject } = work;
    const evaporator = given.evaporator ?? boilingPoint(given.suction ?? NaN);
    const isColder = (degF: number): boolean =>
      fallsShort(degF, evaporator) && !sameButForRounding(degF, evaporator);
    const thanIt = `than the evaporator${given.suction === null ? '' : `, which is at ${amount(evaporator, 'temperature')}`}.`;
    if (isColder(given.liquid)) reject('liquid', `The liquid cannot be colder ${thanIt}`);
    if (given.mode === 'gas' && isColder(given.gasOut))
      reject('gasOut', `The gas cannot leave colder ${thanIt}`);

    const duty = given.mode === 'duty' ? given.duty : chillerDuty(given, work);
    const { netCooling, ...rates } = apply(latentHeat, { ...given, evaporator, duty }, {});
    if (netCooling <= 0)
      reject('liquid', 'Too warm: all of it would flash across the valve and cool nothing.');
    return { ...rates, duty, evaporator: given.suction === null ? null : evaporator };
  },
});
