import { quantity } from '@/domain/measures';
import { BELOW_INLET, gravityInput, heatRatioInput, input } from './inputs';
import type { ToolDef } from '@/domain/toolDef';

export const expander: ToolDef = {
  id: 'expander',
  group: 'pressureTemp',
  name: 'Turboexpander',
  icon: 'fan',
  keywords: ['expander', 'turbo', 'turbine', 'cryo', 'cryogenic', 'isentropic', 'efficiency'],
  methodId: 'isentropic',
  inputs: [
    input('p1', 'Inlet pressure', 'pressure', [900, 6200]),
    input('t1', 'Inlet temperature', 'temperature', [-30, -35]),
    input('p2', 'Outlet pressure', 'pressure', [300, 2000], { rules: [BELOW_INLET] }),
    input('efficiency', 'Isentropic efficiency', 'percent', 80),
    heatRatioInput(1.3),
    gravityInput(0.62, { hint: 'At the expander inlet. Used only for the flags.' }),
  ],
  outputs: [
    quantity('t2', 'Outlet temperature', 'temperature'),
    quantity('t2s', 'Outlet at 100 % efficiency', 'temperature'),
  ],
};
