import { findPipe, PIPE_SCHEDULES, PIPE_SIZES } from '@/domain/pipeTable';
import type { Chosen } from '@/domain/toolDef';
import { defineTool } from '../declare/defineTool';
import { output } from '../declare/inputs';
import { sendValue } from '../declare/sendTo';
import { asmePipe } from '../methods/asmePipe';
import { blowdown } from './blowdown';
import { linefill } from './linefill';
import { velocity } from './velocity';

const EXACT = { digits: { in: 3, mm: 2, in2: 3, cm2: 2, 'lb/ft': 2, 'kg/m': 2 } };

const BORE = { id: { from: 'id' } } as const;

export const pipe = defineTool({
  id: 'pipe',
  group: 'reference',
  name: 'Pipe schedule',
  icon: 'circle-double',
  // prettier-ignore
  keywords: [
    'NPS', 'Sch', 'ID', 'OD', 'wall thickness', 'pipe size', 'dimensions', 'bore', 'weight', 'pipe diameter',
    'inside diameter', 'internal diameter', 'outer diameter', 'inch pipe', 'piping', 'pipe chart',
    'pipe table', 'pipe spec', 'nominal bore', 'DN', 'extra heavy', 'extra strong', 'standard wall',
    'stainless', 'weight per foot', 'diameter', 'thickness', 'wall', 'tubing', 'XH', 'cross section',
  ],
  diagram: 'pipe',
  choices: [
    {
      key: 'nps',
      label: 'Nominal size (NPS)',
      picker: true,
      defaultOption: '6',
      options: PIPE_SIZES.map((id) => ({ id, label: `${id} in` })),
    },
    {
      key: 'schedule',
      label: 'Schedule',
      picker: true,
      defaultOption: '40',
      options: PIPE_SCHEDULES.map((id) => ({ id, label: /^\d/.test(id) ? `Sch ${id}` : id })),
      narrowing: {
        offers: (id: string, { nps = '' }: Chosen) => findPipe(nps, id) !== undefined,
        fallback: 'STD',
      },
    },
  ],
  inputs: [],
  outputs: [
    output('id', 'Inside diameter (ID)', 'diameter', EXACT),
    output('od', 'Outside diameter (OD)', 'diameter', EXACT),
    output('wall', 'Wall', 'diameter', EXACT),
    output('area', 'Flow area', 'area', EXACT),
    output('weight', 'Weight per length', 'linearMass', EXACT),
  ],
  handOffs: [
    sendValue(linefill, BORE),
    sendValue(velocity, BORE),
    sendValue(blowdown, { ...BORE, system: { option: 'pipeline' } }),
  ],
  methods: () => [asmePipe],
  compute: (given, { apply }) => apply(asmePipe, given, {}),
});
