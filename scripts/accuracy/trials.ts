import type { FitId, StudyId } from '@/domain/studies';
import { readTable } from '../../reference/table';
import {
  deepMethanolPoints,
  dosePoint,
  hammerschmidtPoints,
  vapourLossPoint,
  waterPoint,
} from './inhibitorPoints';
import { pointOf, widePoints, type Point } from './points';
import { WIDE_TABLES, type Comparison } from './wideTables';

export interface Trial {
  points: Point[];
  /** No unflagged error may fall outside this. */
  band?: readonly [number, number];
  maxMean?: number;
}

const PROPANE: Comparison = {
  tool: 'propane',
  output: 'circulation',
  reference: 'ref_circulation_lb_h',
  columns: { evaporator: 't_evap_F', liquid: 't_liquid_F' },
};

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
  const analyses = [...widePoints('z_analysis'), ...widePoints('z_blends')];

  return {
    hydrate: { points: widePoints('hydrate') },
    methanol: inhibitor('methanol'),
    glycol: inhibitor('MEG'),
    deepMethanol: { points: deepMethanolPoints(inhibitors), band: [-5, 5] },
    vapourLoss: { points: readTable('methanol_loss').map(vapourLossPoint) },
    dose: { points: readTable('dose').map(dosePoint), band: [-10, Infinity] },
    water: { points: water.map(waterPoint) },
    coldWater: { points: water.filter((row) => row.number('t_f') < 60).map(waterPoint) },
    letdown: { points: widePoints('letdown') },
    expander: { points: widePoints('expander') },
    blowdownIsothermal: { points: widePoints('blowdown') },
    blowdownAdiabatic: {
      points: readTable('wide/blowdown').map((row) =>
        pointOf(WIDE_TABLES.blowdown, row, { mode: 'adiabatic' }),
      ),
    },
    pipeline: { points: widePoints('pipeline'), maxMean: 5 },
    propane: {
      points: readTable('propane').map((row) =>
        pointOf(PROPANE, row, { duty: row.number('duty_btu_h') / 1e6 }),
      ),
      band: [-0.5, 0.5],
    },
    chiller: { points: widePoints('chiller') },
    zKareem: placedIn('zKareem', analyses),
    zVirial: placedIn('zVirial', analyses),
    zGravity: { points: widePoints('z_gravity') },
  };
}
