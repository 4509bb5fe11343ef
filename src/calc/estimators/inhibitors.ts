import { unitDef, WATER_LB_PER_GAL } from '@/domain/units';
import { ESTIMATE_FIGURES, toFigures } from '@/format/number';
import {
  GLYCOL,
  hammerschmidtStrength,
  METHANOL,
  solutionDensity,
  type Inhibitor,
} from '../correlations/hydrates';
import type { Estimate } from '../estimate';
import { fallsShort } from '../tolerance';

const LB_PER_GAL_IN_KG_PER_M3 = unitDef('density', 'kg/m3').factor / unitDef('density', 'lb/gal').factor;

interface Given {
  depression: number;
  water: number;
  lean: number;
  rich?: number;
}

function estimateInjection(inhibitor: Inhibitor, { depression, water, lean, rich = 0 }: Given): Estimate {
  const wtPct = hammerschmidtStrength(depression, inhibitor.molarMass);
  if (!fallsShort(wtPct, lean)) {
    const needed = toFigures(wtPct, ESTIMATE_FIGURES);
    return {
      outputs: { wtPct },
      fieldErrors: { lean: `Too weak: this depression needs more than ${needed} wt%.` },
    };
  }
  const held = Math.max(wtPct, rich);
  const massRate = (water * WATER_LB_PER_GAL * held) / (lean - held);
  return {
    outputs: {
      rate: massRate / (solutionDensity(inhibitor, lean) * LB_PER_GAL_IN_KG_PER_M3),
      wtPct,
      massRate,
    },
    derived: { leanMargin: lean - held },
    outputLabels: rich > wtPct ? { rate: 'Rate to hold the rich strength' } : {},
  };
}

export const estimateMethanol = (given: Given): Estimate => estimateInjection(METHANOL, given);
export const estimateGlycol = (given: Given): Estimate => estimateInjection(GLYCOL, given);
