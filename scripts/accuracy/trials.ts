import { jouleThomson } from '@/calc/methods/jouleThomson';
import type { FitId, StudyId } from '@/domain/studies';
import { readTable } from '../../reference/table';
import { DESCRIBED } from './describedGases';
import {
  acidWaterPoint,
  deepMethanolPoints,
  dosePoint,
  hammerschmidtPoints,
  vapourLossPoint,
  waterPoint,
} from './inhibitorPoints';
import { pointOf, pointsByTable, tablePoints, type Point } from './points';
import { ESTIMATES, type Comparison, type Estimate } from './comparisons';

export interface Trial {
  points: Point[];
  /** No unflagged error may fall outside this. */
  band?: readonly [number, number];
  /** The largest mean error allowed. */
  mostMean?: number;
}

const PROPANE: Comparison = {
  tool: 'propane',
  output: 'circulation',
  reference: 'ref_circulation_lb_h',
  columns: { evaporator: 't_evap_F', liquid: 't_liquid_F' },
};

const ADIABATIC = { fixed: { mode: 'adiabatic' } };

const pointsOf = (estimate: Estimate): Point[] => Object.values(pointsByTable(estimate)).flat();

/** The same rows, put to the tool in another way. */
const variedPoints = (estimate: Estimate, change: Partial<Comparison>): Point[] =>
  Object.keys(estimate.tables).flatMap((table) => tablePoints({ ...estimate, ...change }, table));

const placedIn = (fit: FitId, points: Point[]): Trial => ({
  points: points.filter(({ placing }) => placing?.fit === fit),
});

/** Runs the shipped engine over the reference tables. */
export function runTrials(): Record<StudyId, Trial> {
  const inhibitors = readTable('inhibitor');
  const inhibitor = (name: string): Trial => ({
    points: hammerschmidtPoints(inhibitors, name),
    band: [-5, 5],
  });
  const water = readTable('water');
  const analyses = [...pointsOf(ESTIMATES.zAnalysis), ...pointsOf(ESTIMATES.zBlends)];

  return {
    hydrate: { points: pointsOf(ESTIMATES.hydrate) },
    methanol: inhibitor('methanol'),
    glycol: inhibitor('MEG'),
    deepMethanol: { points: deepMethanolPoints(inhibitors), band: [-5, 5] },
    vapourLoss: { points: readTable('methanol_loss').map(vapourLossPoint) },
    dose: { points: readTable('dose').map(dosePoint), band: [-10, Infinity] },
    water: { points: water.map(waterPoint) },
    coldWater: { points: water.filter((row) => row.number('t_f') < 60).map(waterPoint) },
    letdown: { points: pointsOf(ESTIMATES.letdown) },
    letdownCoefficient: {
      points: pointsOf(ESTIMATES.letdown).filter(({ methodId }) => methodId === jouleThomson.id),
    },
    expander: { points: pointsOf(ESTIMATES.expander), mostMean: 4.5 },
    expanderFormula: { points: variedPoints(ESTIMATES.expander, { output: 't2' }) },
    expanderFlash: { points: variedPoints(ESTIMATES.expander, { output: 'realT2' }) },
    blowdownIsothermal: { points: pointsOf(ESTIMATES.blowdown) },
    blowdownAdiabatic: { points: variedPoints(ESTIMATES.blowdown, ADIABATIC) },
    pipeline: { points: pointsOf(ESTIMATES.pipeline) },
    propane: {
      points: readTable('propane').map((row) =>
        pointOf(PROPANE, row, { duty: row.number('duty_btu_h') / 1e6 }),
      ),
      band: [-0.5, 0.5],
    },
    chiller: { points: pointsOf(ESTIMATES.chiller) },
    zKareem: placedIn('zKareem', analyses),
    zVirial: placedIn('zVirial', analyses),
    zGravity: { points: pointsOf(ESTIMATES.zGravity) },
    acidWater: { points: readTable('described/water').map(acidWaterPoint), band: [-20, Infinity] },
    hydrateDescribed: { points: pointsOf(DESCRIBED.hydrate) },
    letdownDescribed: { points: pointsOf(DESCRIBED.letdown) },
    expanderDescribed: { points: pointsOf(DESCRIBED.expander) },
    chillerDescribed: { points: pointsOf(DESCRIBED.chiller) },
    blowdownIsothermalDescribed: { points: pointsOf(DESCRIBED.blowdown) },
    blowdownAdiabaticDescribed: { points: variedPoints(DESCRIBED.blowdown, ADIABATIC) },
    pipelineDescribed: { points: pointsOf(DESCRIBED.pipeline) },
    zGravityDescribed: { points: pointsOf(DESCRIBED.zGravity) },
  };
}
