import { quantity } from '@/domain/measures';
import { gravityInput, input, zInput } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

export const linefill: ToolDef = {
  id: 'linefill',
  group: 'volumesFlow',
  name: 'Line fill',
  icon: 'pipe',
  keywords: ['line pack', 'pipeline', 'pipe volume', 'inventory', 'gas loss'],
  methodId: 'linePack',
  inputs: [
    input('id', 'Inside diameter', 'diameter', [4.026, 102]),
    input('length', 'Length', 'lineLength', [1000, 300]),
    input('pressure', 'Pressure', 'pressure', [500, 3500], { signed: true }),
    input('temperature', 'Temperature', 'temperature', [60, 15]),
    zInput(),
    gravityInput(0.65, { replacedBy: 'z', hint: 'Used only while Z is empty.' }),
  ],
  outputs: [
    quantity('actual', 'Actual volume', 'volume'),
    quantity('standard', 'Standard volume', 'standardVolume'),
    quantity('z', 'Z used', 'unitless'),
  ],
};
