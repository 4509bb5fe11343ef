import { amount, quantity } from '@/domain/measures';
import type { MethodWork, ValidityRange } from '@/domain/methodDef';
import { defineMethod } from '../declare/defineMethod';
import {
  checked,
  INLET_PRESSURE,
  naturalGasGravity,
  NOT_COMPARED,
  reducedTemperature,
  tabled,
} from '../declare/ranges';
import { rankine, type CriticalPoint } from '../physics';
import { exceeds, fallsShort } from '../tolerance';
import { heatCapacityOverR, KAREEM_2014, kareemHeat, LOWEST_PPR, LOWEST_TPR } from './kareemHeat';
import { kareemCompressibility, kareemZ } from './kareemZ';
import { sutton } from './sutton';

interface Throttling {
  sg: number;
  /** psia */
  p1: number;
  p2: number;
  /** °F */
  t1: number;
}

const TPR_STEP = 1e-4;
const STEPS = 16;

/** °F after a throttle, by midpoint steps: the coefficient changes too much for its inlet value to serve. */
function march({ sg, p1, t1, p2 }: Throttling, { tpc, ppc }: CriticalPoint): number {
  const coefficientAt = (psia: number, degF: number): number => {
    const tpr = Math.max(rankine(degF) / tpc, LOWEST_TPR);
    const ppr = Math.max(psia / ppc, LOWEST_PPR);
    const slope =
      (kareemCompressibility(tpr + TPR_STEP, ppr) - kareemCompressibility(tpr - TPR_STEP, ppr)) /
      (2 * TPR_STEP);
    return ((tpc / ppc) * ((tpr * tpr) / ppr) * slope) / heatCapacityOverR(sg, tpc, tpr, ppr);
  };
  const drop = (p1 - p2) / STEPS;
  let degF = t1;
  for (let step = 0; step < STEPS; step += 1) {
    const psia = p1 - step * drop;
    const halfway = degF - (coefficientAt(psia, degF) * drop) / 2;
    degF -= coefficientAt(psia - drop / 2, halfway) * drop;
  }
  return degF;
}

function allGas<Key extends string>(
  key: Key,
  end: string,
): ValidityRange<NoInfer<Key> | 'tpc', never> & { key: NoInfer<Key> } {
  return checked(reducedTemperature(key, `${end} Tpr`, `${end} temperature`), {
    min: 1.2,
    below: `The gas is cold enough for liquids, and the outlet can read ${amount(33, 'difference')} warm or ${amount(20, 'difference')} cold.`,
  });
}

export const jouleThomson = defineMethod({
  id: 'jouleThomson',
  name: 'Real-gas JT coefficient',
  estimates: 'The temperature of natural gas after a valve, choke or regulator.',
  equations: ['T2 = T1 − mu × (P1 − P2)', 'mu = (Tpc/Ppc) × (Tpr²/Ppr) × (dZ/dTpr) / (cp/R)'],
  symbols: [
    'T1, T2: inlet and outlet temperature, °F',
    'P1, P2: inlet and outlet pressure, psia',
    'mu: JT coefficient, °F/psi, averaged over 16 steps down the pressure drop',
    'Tpc, Ppc: from gravity (Sutton 2007); Z: Kareem 2016; cp/R: Kareem 2014',
    'Tpr = T/Tpc and Ppr = P/Ppc, both absolute.',
    'Tpr is held at 1.2 or more, and Ppr at 0.2 or more.',
  ],
  compute: (given: Throttling, { apply, refuse }: MethodWork<keyof Throttling>) => {
    const { sg, p1, t1 } = given;
    // Each part is checked at the inlet. The outlet's own range covers the way down.
    const inlet = apply(
      sutton,
      { sg, pressure: p1, temperature: t1, givesZ: false },
      { tpr: 't1', pressure: 'p1', temperature: 't1', denseTpr: 't1', denseZ: 'p1' },
    );
    apply(
      kareemHeat,
      { sg, pressure: p1, gasIn: t1, gasOut: t1, isChiller: false },
      { outletTpr: 't1', pressure: 'p1', gasIn: 't1', gasOut: 't1' },
    );
    apply(
      kareemZ,
      { ...inlet, ppr: Math.max(inlet.ppr, LOWEST_PPR), omega: null },
      { tpr: 't1', ppr: 'p1', omega: null },
    );

    const t2 = fallsShort(inlet.tpr, 1.05)
      ? refuse('No result: the inlet is likely to be liquid or close to it.')
      : exceeds(inlet.ppr, 15)
        ? refuse('No result: the correlations break down at this inlet pressure.')
        : march(given, inlet);
    return { t2, tpc: inlet.tpc, inletTpr: inlet.tpr, outletTpr: rankine(t2) / inlet.tpc };
  },
  validity: [
    naturalGasGravity('The cooling may be far off.'),
    allGas('inletTpr', 'Inlet'),
    allGas('outletTpr', 'Outlet'),
    tabled(quantity('t1', 'Inlet temperature', 'temperature'), 0, 160),
    checked(INLET_PRESSURE, {
      min: 100,
      max: 2015,
      below: NOT_COMPARED,
      above: 'Above that the real outlet can be much colder.',
    }),
  ],
  constraints: ['The inlet is all gas, with no liquid.'],
  notes: [
    'Each part is published, but their assembly is this app’s own: no single published approximation was accurate enough.',
    'There is no result when the inlet Tpr is under 1.05, or the inlet Ppr is over 15.',
  ],
  accuracy: { kind: 'measured', studies: ['letdown'] },
  ...KAREEM_2014,
  citation: `${KAREEM_2014.citation} With Sutton (2007) and Kareem, Iwalewa & Al-Marhoun (2016).`,
  linkNote: 'The link is the paper for the heat capacity. The other parts link from their own pages.',
});
