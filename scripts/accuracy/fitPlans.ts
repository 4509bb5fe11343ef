import type { AxisOf, FitId } from '@/domain/studies';
import type { FitPlan } from './fit';

const VESSEL = {
  knots: { fall: [0.03, 0.15, 0.4, 0.9], z: [0.65, 0.8, 0.92, 1] },
  tail: 0.01,
  allowance: 0.002,
};

const LETDOWN_KNOTS = { drop: [0, 20, 45, 80, 130], liquid: [0, 1, 5, 25], p1: [800, 1500, 3000, 5000] };
const CHILLER_KNOTS = { liquid: [0, 2, 8, 30], pressure: [200, 700, 1200], sg: [0.57, 0.65, 0.85] };

const EXPANDER = {
  knots: { drop: [20, 60, 110], liquid: [0, 5, 25], sg: [0.58, 0.66, 0.85] },
  tail: 0.01,
  allowance: 0.8,
};

const PIPELINE = {
  knots: { frictionNumber: [0, 0.3, 1.5, 10, 100], fall: [0.02, 0.15, 0.5, 0.9], z: [0.75, 1] },
  tail: 0.005,
  allowance: 0.012,
};

/** A gravity is that of the hydrocarbons. Pressures are in psia, a drop in °F, and liquid in mol% at the outlet. A fall is target ÷ start pressure. */
export const FIT_PLANS: { [Id in FitId]: FitPlan<AxisOf<Id>> } = {
  // The allowance also covers the model's own 0.6 °F from measurements.
  hydrate: {
    knots: { sg: [0.56, 0.575, 0.595, 0.62, 0.67, 0.74, 0.85], pressure: [60, 200, 500, 1300, 2500, 5000] },
    tail: 0.01,
    allowance: 0.6,
  },
  letdown: { knots: LETDOWN_KNOTS, tail: 0.005, allowance: 0.7, lowGuard: 1 },
  expander: EXPANDER,
  blowdownIsothermal: VESSEL,
  blowdownAdiabatic: VESSEL,
  pipeline: PIPELINE,
  chiller: { knots: CHILLER_KNOTS, tail: 0.01, allowance: 0.018 },
  zGravity: {
    knots: { z: [0.6, 0.75, 0.87, 0.95, 1], sg: [0.56, 0.6, 0.66, 0.8] },
    tail: 0.005,
    allowance: 0.002,
  },
  // Sweet and sour gases share it, so it is no narrower where the reference is weaker.
  hydrateDescribed: {
    knots: { sg: [0.555, 0.565, 0.58, 0.6, 0.63, 0.68, 0.85], pressure: [60, 300, 1300, 5000] },
    tail: 0.01,
    allowance: 1.2,
  },
  letdownDescribed: {
    knots: { ...LETDOWN_KNOTS, acidGas: [0, 25] },
    tail: 0.005,
    allowance: 0.1,
    lowGuard: 0.6,
  },
  expanderDescribed: { ...EXPANDER, allowance: 1.2 },
  chillerDescribed: { knots: { ...CHILLER_KNOTS, acidGas: [0, 25] }, tail: 0.015, allowance: 0.002 },
  blowdownIsothermalDescribed: { ...VESSEL, tail: 0.02, allowance: 0 },
  blowdownAdiabaticDescribed: { ...VESSEL, tail: 0.02, allowance: 0 },
  pipelineDescribed: { ...PIPELINE, allowance: 0.004 },
  zGravityDescribed: {
    knots: { z: [0.6, 0.75, 0.87, 0.95, 1], sg: [0.56, 0.62, 0.8], acidGas: [0, 20] },
    tail: 0.005,
    allowance: 0.002,
  },
  // Methane, in mol% like CO2 + H2S, keeps odd blends from widening the range of natural gas.
  zKareem: {
    knots: { z: [0.4, 0.65, 0.8, 0.92, 1], acidGas: [0, 8, 50], methane: [30, 70, 90] },
    tail: 0.005,
    allowance: 0.002,
  },
  zVirial: {
    knots: { z: [0.85, 0.92, 0.97, 1], acidGas: [0, 100], methane: [30, 80] },
    tail: 0.005,
    allowance: 0.001,
  },
};
