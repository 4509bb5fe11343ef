import { FREEZING } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineTool } from '../declare/defineTool';
import { input, optional, output, SETTING } from '../declare/inputs';
import { sendCase } from '../declare/sendTo';
import { estimateHydrates, hydrateMethods } from '../gas/chooseHydrates';
import { gasInputs, gasOf, THE_GAS } from '../gas/inputs';
import { placingFor } from '../gas/placing';
import { CLOSE, hydratesIn, iceIn } from './freezing';
import { glycol } from './glycol';
import { methanol } from './methanol';

const THE_LINE = {
  pressure: { from: 'pressure' },
  temperature: { from: 'temperature' },
  ...THE_GAS,
} as const;

const COLDEST_POINT = {
  subject: quantity('temperature', 'The line', 'temperature'),
  input: 'temperature',
  mark: 'Line',
} as const;

const HYDRATES = {
  ...hydratesIn('the line'),
  ...COLDEST_POINT,
  against: { key: 'hydrateTemp', label: 'the hydrate temperature', mark: 'Hydrates' },
  flagsWhen: 'atOrBelow',
  name: 'Hydrate risk',
} as const;

const ICE = { ...iceIn('the line'), ...COLDEST_POINT };

const BLEED_BOTH_SIDES =
  'Bleed a plug down from both sides. Pressure left on one side can drive it down the line.';
const TOO_COLD = 'No pressure clears a line this cold, since ice can plug it too.';

export const hydrate = defineTool({
  id: 'hydrate',
  group: 'hydrates',
  name: 'Hydrate temperature',
  icon: 'snowflake-thermometer',
  // prettier-ignore
  keywords: [
    'freeze-off', 'freeze-up', 'freezing', 'ice', 'plug', 'formation', 'hydrate point', 'Katz', 'frozen line',
    'froze', 'freeze point', 'iced up', 'plugged line', 'blockage', 'slush', 'frost', 'winter',
    'cold weather', 'hydrate curve', 'hydrate risk', 'ice in line', 'line freezing', 'frozen pipe',
    'well freezing', 'icy', 'blocked', 'clogged', 'cold snap', 'ambient', 'overnight', 'frozen',
    'freeze line',
  ],
  inputs: [
    input('pressure', 'Pressure', 'pressure', [600, 4000]),
    ...gasInputs(0.65),
    optional('temperature', 'Coldest point of the line', 'temperature', null),
  ],
  outputs: [
    output('hydrateTemp', 'Hydrate temperature', 'temperature'),
    output('margin', 'Margin above hydrates', 'difference', {
      onlyWith: ['temperature'],
      anySign: true,
    }),
    output('clearBelow', 'Clear of hydrates below', 'pressure', { ...SETTING, safeSide: 'low' }),
  ],
  limits: [HYDRATES, { ...ICE, against: { ...ICE.against, mark: 'Ice' } }],
  remedy: {
    input: 'pressure',
    output: 'clearBelow',
    clears: [HYDRATES],
    span: { low: 15, high: 15000 },
    isLogarithmic: true,
    slope: -14,
    note: ({ temperature }, isFound) =>
      isFound ? BLEED_BOTH_SIDES : Number(temperature) <= FREEZING + CLOSE.ofEstimate && TOO_COLD,
  },
  handOffs: [sendCase(methanol, THE_LINE), sendCase(glycol, THE_LINE)],
  methods: (_, isFilled) => hydrateMethods(isFilled),
  compute: (given, work) => {
    const { pressure, temperature } = given;
    const gas = gasOf(given, work);
    const hydrateTemp = estimateHydrates(work, gas, pressure, 'pressure');
    work.likely('hydrateTemp', placingFor(gas, 'hydrate', { pressure }));
    return { hydrateTemp, clearBelow: null, margin: temperature === null ? null : temperature - hydrateTemp };
  },
});
