import type { AxisOf, FitId } from '@/domain/studies';
import type { FitPlan } from './fit';

const VESSEL = {
  knots: { fall: [0.03, 0.15, 0.4, 0.9], z: [0.65, 0.8, 0.92, 1] },
  tail: 0.01,
  allowance: 0.002,
};

/** Pressures are in psia, a drop in °F, and liquid in mol% at the outlet. A fall is target ÷ start pressure. */
export const FIT_PLANS: { [Id in FitId]: FitPlan<AxisOf<Id>> } = {
  // The allowance also covers the model's own 0.6 °F from measurements.
  hydrate: {
    knots: { sg: [0.56, 0.575, 0.595, 0.62, 0.67, 0.74, 0.85], pressure: [60, 200, 500, 1300, 2500, 5000] },
    tail: 0.01,
    allowance: 0.6,
  },
  letdown: {
    knots: { drop: [0, 20, 45, 80, 130], liquid: [0, 1, 5, 25], p1: [800, 1500, 3000, 5000] },
    tail: 0.005,
    allowance: 0.7,
    lowGuard: 1,
  },
  expander: {
    knots: { drop: [20, 60, 110], liquid: [0, 5, 25], sg: [0.58, 0.66, 0.85] },
    tail: 0.01,
    allowance: 0.8,
  },
  blowdownIsothermal: VESSEL,
  blowdownAdiabatic: VESSEL,
  pipeline: {
    knots: { frictionNumber: [0, 0.3, 1.5, 10, 100], fall: [0.02, 0.15, 0.5, 0.9], z: [0.75, 1] },
    tail: 0.005,
    allowance: 0.012,
  },
  chiller: {
    knots: { liquid: [0, 2, 8, 30], pressure: [200, 700, 1200], sg: [0.57, 0.65, 0.85] },
    tail: 0.01,
    allowance: 0.018,
  },
  zGravity: {
    knots: { z: [0.6, 0.75, 0.87, 0.95, 1], sg: [0.56, 0.6, 0.66, 0.8] },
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
