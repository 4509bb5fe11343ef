import type { StudyId } from '@/domain/studies';
import { readTable } from '../../reference/table';
import {
  deepMethanolPoints,
  dosePoint,
  inhibitorPoint,
  vapourLossPoint,
  waterPoint,
} from './inhibitorPoints';
import {
  analysisZPoint,
  blowdownPoint,
  chillerPoint,
  expanderPoint,
  gravityZPoint,
  hydratePoint,
  letdownPoint,
  pipelinePoint,
  propanePoint,
  sumOf,
  type Point,
} from './points';

export interface Target {
  /** No unflagged error may fall outside this. */
  band: readonly [number, number];
  maxFlaggedPercent?: number;
  /** How many times smaller than the rule of thumb's the mean error must be. */
  beatsRuleBy?: number;
}

export interface Trial {
  points: Point[];
  target?: Target;
}

const within = (size: number): Target['band'] => [-size, size];

/** Runs the shipped engine over the reference tables. */
export function runTrials(): Record<StudyId, Trial> {
  const zRows = readTable('z');
  const z = zRows.map(analysisZPoint);
  const sweetRows = zRows.filter(
    (row) => row.number('C1') > 50 && sumOf(row, 'N2', 'CO2') < 5 && row.number('H2S') === 0,
  );
  const inhibitor = (name: string): Trial => ({
    points: readTable('inhibitor')
      .filter((row) => row.text('inhibitor') === name)
      .map((row) => inhibitorPoint(row)),
    target: { band: within(5) },
  });
  // Each row runs twice, as users do: with the real Z typed in, and with Z left empty.
  const blowdown = (mode: string): Point[] =>
    readTable('blowdown').flatMap((row) =>
      [row.text('z'), ''].map((z) => blowdownPoint(row, 'ref_real_wall_s', { mode, z })),
    );

  return {
    hydrate: {
      points: readTable('hydrate').map(hydratePoint),
      target: { band: within(5), maxFlaggedPercent: 70, beatsRuleBy: 1.8 },
    },
    methanol: inhibitor('methanol'),
    glycol: inhibitor('MEG'),
    deepMethanol: { points: deepMethanolPoints(readTable('inhibitor')) },
    vapourLoss: { points: readTable('methanol_loss').map(vapourLossPoint) },
    dose: {
      points: readTable('dose')
        .filter((row) => row.text('kind') === 'ordinary')
        .map(dosePoint),
    },
    water: { points: readTable('water').map(waterPoint) },
    coldWater: {
      points: readTable('water')
        .filter((row) => row.number('t_f') < 60)
        .map(waterPoint),
    },
    pipeline: { points: readTable('wide/pipeline').map(pipelinePoint) },
    letdown: {
      points: readTable('jt')
        .filter((row) => sumOf(row, 'N2', 'CO2', 'H2S') <= 10)
        .map(letdownPoint),
      target: { band: within(10), maxFlaggedPercent: 15, beatsRuleBy: 3 },
    },
    expander: {
      points: readTable('expander').map(expanderPoint),
      target: { band: within(25), maxFlaggedPercent: 45 },
    },
    blowdownIsothermal: {
      points: blowdown('isothermal'),
      target: { band: [-15, 40], maxFlaggedPercent: 30 },
    },
    blowdownAdiabatic: { points: blowdown('adiabatic') },
    propane: {
      points: readTable('propane').map(propanePoint),
      target: { band: within(0.5), maxFlaggedPercent: 30 },
    },
    chiller: {
      points: readTable('chiller').map(chillerPoint),
      target: { band: [-10, 20], maxFlaggedPercent: 60 },
    },
    z: { points: z, target: { band: within(7), maxFlaggedPercent: 12, beatsRuleBy: 8 } },
    zKareem: { points: z.filter(({ methodId }) => methodId === 'kareemZ') },
    zVirial: { points: z.filter(({ methodId }) => methodId === 'virialZ') },
    zGravity: { points: sweetRows.map(gravityZPoint), target: { band: within(7) } },
  };
}
