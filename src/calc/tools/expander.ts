import { defineTool } from '../declare/defineTool';
import { BELOW_INLET, heatRatioInput, input, output } from '../declare/inputs';
import { isInRange } from '../engine/checkRanges';
import { flashFor } from '../gas/chooseFlash';
import { gasInputs, gasOf } from '../gas/inputs';
import { placingFor } from '../gas/placing';
import { GAS_BLAME } from '../gas/ranges';
import { isentropic, NEAR_THE_FLASH } from '../methods/isentropic';
import { specLeads } from './specOrFlash';

const USUAL_K = 1.3;
const OUTLET = 'Outlet temperature';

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
  picksMethod: true,
  inputs: [
    input('p1', 'Inlet pressure', 'pressure', [900, 6200]),
    input('t1', 'Inlet temperature', 'temperature', [-30, -35]),
    input('p2', 'Outlet pressure', 'pressure', [300, 2000], { rules: [BELOW_INLET] }),
    input('efficiency', 'Isentropic efficiency', 'percent', 80),
    heatRatioInput(USUAL_K),
    ...gasInputs(0.62),
  ],
  outputs: [
    output('t2', OUTLET, 'temperature'),
    output('realT2', 'Allowing for real gas and liquid', 'temperature'),
    output('t2s', 'Formula at 100 % efficiency', 'temperature'),
  ],
  methods: () => [isentropic],
  compute: (given, work) => {
    const { apply, likely, lead, relabel } = work;
    const gas = gasOf(given, work);
    const flash = flashFor(gas);
    const outlet = apply(isentropic, given, { pressureRatio: 'p2', inletTpr: 't1', t2: 't1' });
    const { p1, t1, p2, efficiency } = given;
    const real = apply(
      flash,
      { ...gas, p1, t1, through: { kind: 'expander', p2, efficiency } },
      { ...GAS_BLAME, t2: null },
    );
    if (Number.isNaN(real.t2)) return { ...outlet, realT2: null };

    // The flash has no k, so a k of the operator's own asks for the formula.
    const byFormula = { ...outlet, isInRange: isInRange(isentropic, { ...given, ...outlet }) };
    const headline = given.k !== USUAL_K || specLeads(byFormula, real.t2, NEAR_THE_FLASH) ? 't2' : 'realT2';
    if (headline === 'realT2') {
      lead(flash, headline);
      relabel('realT2', OUTLET);
      relabel('t2', 'By the ideal-gas formula');
    }
    const at = { drop: t1 - real.t2, liquid: real.liquid };
    likely(headline, placingFor(gas, 'expander', at), (error) => real.t2 + error);
    return { ...outlet, realT2: real.t2 };
  },
});
