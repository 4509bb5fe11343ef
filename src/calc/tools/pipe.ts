import { quantity } from '@/domain/measures';
import { findPipe, PIPE_SCHEDULES, PIPE_SIZES } from '@/domain/pipeTable';
import type { ToolDef } from '@/domain/toolDef';

const EXACT = { digits: { in: 3, mm: 2, in2: 3, cm2: 2, 'lb/ft': 2, 'kg/m': 2 } };

export const pipe: ToolDef = {
  id: 'pipe',
  group: 'reference',
  name: 'Pipe schedule',
  icon: 'circle-double',
  keywords: ['NPS', 'Sch', 'ID', 'OD', 'wall thickness', 'pipe size', 'dimensions', 'bore', 'weight'],
  methodId: 'asmePipe',
  diagram: 'pipe',
  handOff: { key: 'id', to: ['linefill', 'velocity'] },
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
      narrowing: { offers: (id, { nps = '' }) => findPipe(nps, id) !== undefined, fallback: 'STD' },
    },
  ],
  inputs: [],
  outputs: [
    quantity('id', 'Inside diameter (ID)', 'diameter'),
    quantity('od', 'Outside diameter (OD)', 'diameter'),
    quantity('wall', 'Wall', 'diameter'),
    quantity('area', 'Flow area', 'area'),
    quantity('weight', 'Weight per length', 'linearMass'),
  ].map((output) => ({ ...output, ...EXACT })),
};
