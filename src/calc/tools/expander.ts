import { defineTool } from '../declare/defineTool';
import { BELOW_INLET, gravityInput, heatRatioInput, input, output } from '../declare/inputs';
import { isentropic } from '../methods/isentropic';
import { soaveFlash } from '../methods/soaveFlash';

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
    {
      ...gravityInput(0.62),
      hint: 'At the expander inlet. It sets the real-gas outlet and the likely range.',
    },
  ],
  outputs: [
    output('t2', 'Outlet temperature', 'temperature'),
    output('realT2', 'Allowing for real gas and liquid', 'temperature'),
    output('t2s', 'Outlet at 100 % efficiency', 'temperature'),
  ],
  methods: () => [isentropic, soaveFlash],
  compute: (given, { apply, likely }) => {
    const outlet = apply(isentropic, given, { pressureRatio: 'p2', inletTpr: 't1', t2: 't1' });
    const { sg, p1, t1, p2, efficiency } = given;
    const real = apply(
      soaveFlash,
      { sg, p1, t1, through: { kind: 'expander', p2, efficiency } },
      { t2: null },
    );
    if (Number.isNaN(real.t2)) return { ...outlet, realT2: null };
    likely(
      't2',
      { fit: 'expander', at: { drop: t1 - real.t2, liquid: real.liquid, sg } },
      (error) => real.t2 + error,
    );
    return { ...outlet, realT2: real.t2 };
  },
});
