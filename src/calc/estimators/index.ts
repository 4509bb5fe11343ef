import type { Estimate } from '../estimate';
import { estimateBlowdown } from './blowdown';
import { restateInEveryUnit } from './converter';
import { estimateExpander } from './expander';
import { estimateFlare } from './flare';
import { estimateGas } from './gas';
import { estimateHydrate } from './hydrate';
import { estimateGlycol, estimateMethanol } from './inhibitors';
import { estimateLetdown } from './letdown';
import { estimateLinefill } from './linefill';
import { lookUpPipe } from './pipe';
import { estimatePropane } from './propane';
import { estimatePurge } from './purge';
import { estimateVelocity } from './velocity';
import { estimateVessel } from './vessel';

/** Each takes its tool's choices, its inputs in engine units, and `atmosphere` in psia. */
export const ESTIMATORS: Record<string, (given: never) => Estimate> = {
  hydrate: estimateHydrate,
  methanol: estimateMethanol,
  glycol: estimateGlycol,
  letdown: estimateLetdown,
  expander: estimateExpander,
  blowdown: estimateBlowdown,
  purge: estimatePurge,
  propane: estimatePropane,
  linefill: estimateLinefill,
  vessel: estimateVessel,
  velocity: estimateVelocity,
  flare: estimateFlare,
  pipe: lookUpPipe,
  gas: estimateGas,
  converter: restateInEveryUnit,
  glossary: () => ({ outputs: {}, refusal: 'The glossary has nothing to work out.' }),
};
