import { defineTool } from '../declare/defineTool';
import { BELOW_INLET, gravityInput, heatRatioInput, input, output } from '../declare/inputs';
import { expandedTemperature, isentropic } from '../methods/isentropic';

/** The error was measured at this k, and the real outlet does not move with the one typed. */
const MEASURED_K = 1.3;

export const expander = defineTool({
  id: 'expander',
  group: 'pressureTemp',
  name: 'Turboexpander',
  icon: 'fan',
  // prettier-ignore
  keywords: [
    'expander', 'turbo', 'turbine', 'cryo', 'cryogenic', 'isentropic', 'efficiency', 'turbo expander',
    'expansion', 'discharge temperature', 'demethanizer', 'recompressor', 'cold box', 'exp', 'TEX', 'wheel',
    'guide vanes', 'cryo unit', 'cryo plant',
  ],
  inputs: [
    input('p1', 'Inlet pressure', 'pressure', [900, 6200]),
    input('t1', 'Inlet temperature', 'temperature', [-30, -35]),
    input('p2', 'Outlet pressure', 'pressure', [300, 2000], { rules: [BELOW_INLET] }),
    input('efficiency', 'Isentropic efficiency', 'percent', 80),
    heatRatioInput(1.3),
    { ...gravityInput(0.62), hint: 'At the expander inlet. Used only for the flags.' },
  ],
  outputs: [
    output('t2', 'Outlet temperature', 'temperature'),
    output('t2s', 'Outlet at 100 % efficiency', 'temperature'),
  ],
  methods: () => [isentropic],
  compute: (given, { apply, likely }) => {
    const outlet = apply(isentropic, given, { pressureRatio: 'p2', inletTpr: 't1', t2: 't1' });
    const asMeasured = expandedTemperature({ ...given, k: MEASURED_K }).t2;
    likely(
      't2',
      { fit: 'expander', at: [given.sg, given.p1 - given.p2, asMeasured] },
      (error) => asMeasured + error,
    );
    return outlet;
  },
});
