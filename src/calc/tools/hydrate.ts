import { quantity } from '@/domain/measures';
import { defineTool } from '../declare/defineTool';
import { gravityInput, input, optional, output } from '../declare/inputs';
import { sendCase } from '../declare/sendTo';
import { estimateHydrates, hydratePlacing, towlerMokhatab } from '../methods/towlerMokhatab';
import { H2S_INPUT, hydratesIn, iceIn, isIceFirst } from './freezing';
import { glycol } from './glycol';
import { methanol } from './methanol';

const THE_LINE = {
  pressure: { from: 'pressure' },
  temperature: { from: 'temperature' },
  sg: { from: 'sg' },
  h2s: { from: 'h2s', unlessEmpty: true },
} as const;

const COLDEST_POINT = {
  subject: quantity('temperature', 'The line', 'temperature'),
  input: 'temperature',
  mark: 'Line',
} as const;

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
    gravityInput(0.65),
    optional('temperature', 'Coldest point of the line', 'temperature', null),
    H2S_INPUT,
  ],
  outputs: [
    output('hydrateTemp', 'Hydrate temperature', 'temperature'),
    output('margin', 'Margin above hydrates', 'difference', {
      onlyWith: ['temperature'],
      anySign: true,
    }),
  ],
  limits: [
    {
      ...hydratesIn('the line'),
      ...COLDEST_POINT,
      against: { key: 'hydrateTemp', label: 'the hydrate temperature' },
      appliesTo: ({ hydrateTemp }) => !isIceFirst(hydrateTemp),
      flagsWhen: 'atOrBelow',
      name: 'Hydrate risk',
    },
    { ...iceIn('the line'), ...COLDEST_POINT, appliesTo: ({ hydrateTemp }) => isIceFirst(hydrateTemp) },
  ],
  handOffs: [sendCase(methanol, THE_LINE), sendCase(glycol, THE_LINE)],
  methods: () => [towlerMokhatab],
  constraints: (_, isFilled) => (isFilled('h2s') ? [] : ['H2S raises the real hydrate temperature.']),
  compute: ({ pressure, sg, h2s, temperature }, work) => {
    const hydrateTemp = estimateHydrates(work, { pressure, sg, h2s }, 'pressure');
    work.likely('hydrateTemp', hydratePlacing(pressure, sg));
    return { hydrateTemp, margin: temperature === null ? null : temperature - hydrateTemp };
  },
});
