import { quantity } from '@/domain/measures';
import { gravityInput, input } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

export const hydrate: ToolDef = {
  id: 'hydrate',
  group: 'hydrates',
  name: 'Hydrate temperature',
  icon: 'snowflake-thermometer',
  keywords: ['freeze-off', 'freeze-up', 'freezing', 'ice', 'plug', 'formation', 'hydrate point', 'Katz'],
  methodId: 'towlerMokhatab',
  inputs: [
    input('pressure', 'Pressure', 'pressure', [600, 4000]),
    gravityInput(0.65),
    input('temperature', 'Coldest point of the line', 'temperature', null),
  ],
  outputs: [
    quantity('hydrateTemp', 'Hydrate temperature', 'temperature'),
    { ...quantity('margin', 'Margin above hydrate temperature', 'difference'), needs: 'temperature' },
  ],
  limits: [
    {
      subject: quantity('temperature', 'The line', 'temperature'),
      against: { key: 'hydrateTemp', label: 'the hydrate temperature' },
      flagsWhen: 'atOrBelow',
      heading: 'Hydrates can form',
      consequence: 'With free water, the line can plug.',
      nearHeading: 'Close to hydrate temperature',
      input: 'temperature',
    },
  ],
};
