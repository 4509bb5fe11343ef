import { quantity } from '@/domain/measures';
import { defineTool } from '../declare/defineTool';
import { gravityInput, input, optional, output } from '../declare/inputs';
import { EMPTIED, sendTo } from '../declare/sendTo';
import { H2S_RAISES_IT, hydrateBlame, hydratePlacing, towlerMokhatab } from '../methods/towlerMokhatab';
import { glycol } from './glycol';
import { methanol } from './methanol';

const THE_LINE = {
  depression: EMPTIED,
  pressure: { from: 'pressure' },
  temperature: { from: 'temperature' },
  sg: { from: 'sg' },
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
  ],
  outputs: [
    output('hydrateTemp', 'Hydrate temperature', 'temperature'),
    output('margin', 'Margin of the line', 'difference', {
      onlyWith: ['temperature'],
      anySign: true,
    }),
  ],
  limits: [
    {
      id: 'hydrateTemp',
      subject: quantity('temperature', 'The line', 'temperature'),
      against: { key: 'hydrateTemp', label: 'the hydrate temperature' },
      flagsWhen: 'atOrBelow',
      heading: 'Hydrates can form',
      consequence: 'With free water, the line can plug.',
      nearHeading: 'Close to hydrate temperature',
      input: 'temperature',
      mark: 'Line',
      name: 'Hydrate risk',
    },
  ],
  handOffs: [sendTo(methanol, THE_LINE), sendTo(glycol, THE_LINE)],
  methods: () => [towlerMokhatab],
  constraints: () => [H2S_RAISES_IT],
  compute: ({ pressure, sg, temperature }, { apply, likely }) => {
    const { hydrateTemp } = apply(towlerMokhatab, { pressure, sg }, hydrateBlame(sg));
    likely('hydrateTemp', hydratePlacing(pressure, sg));
    return { hydrateTemp, margin: temperature === null ? null : temperature - hydrateTemp };
  },
});
