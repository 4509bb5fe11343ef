import type { FitId } from '@/domain/studies';
import type { FitPlan } from './fit';

const GRAVITIES = [0.56, 0.6, 0.66, 0.8];
const FALLS = [0.03, 0.15, 0.4, 0.9];

/** The quantities are those that each tool gives `likely`, in that order. */
export const FIT_PLANS: Record<FitId, FitPlan> = {
  // Gravity and psia. The allowance also covers the model's own 0.6 °F from measurements.
  hydrate: {
    knots: [
      [0.59, 0.62, 0.67, 0.74, 0.85],
      [150, 500, 1300],
    ],
    tail: 0.01,
    allowance: 0.6,
  },
  // The drop in °F, and the inlet's psia.
  letdown: {
    knots: [
      [0, 10, 30, 60, 120],
      [200, 1100, 2000],
    ],
    tail: 0.008,
    allowance: 0.2,
  },
  // Gravity, the drop in psi, and the outlet's °F.
  expander: { knots: [GRAVITIES, [100, 400, 700, 1050], [-150, -60, 60]], tail: 0.035, allowance: 0.5 },
  // Target ÷ start pressure, and the start's psia.
  blowdownIsothermal: { knots: [FALLS, [150, 800, 1500]], tail: 0.01, allowance: 0.002 },
  blowdownAdiabatic: { knots: [FALLS, [150, 800, 1500]], tail: 0.01, allowance: 0.002 },
  // The friction correction, and target ÷ start pressure.
  pipeline: {
    knots: [
      [1, 1.15, 1.6, 4],
      [0.02, 0.15, 0.5],
    ],
    tail: 0.005,
    allowance: 0.012,
  },
  // psia, and the outlet's °F.
  chiller: {
    knots: [
      [150, 500, 850, 1200],
      [-35, 20, 90],
    ],
    tail: 0.015,
    allowance: 0.005,
  },
  // Z and gravity.
  zGravity: { knots: [[0.6, 0.75, 0.87, 0.95, 1], GRAVITIES], tail: 0.005, allowance: 0.002 },
  // Z, the mol% of CO2 + H2S, and that of methane, so that odd blends do not widen the range of natural gas.
  zKareem: {
    knots: [
      [0.4, 0.65, 0.8, 0.92, 1],
      [0, 8, 50],
      [30, 70, 90],
    ],
    tail: 0.005,
    allowance: 0.002,
  },
  zVirial: {
    knots: [
      [0.85, 0.92, 0.97, 1],
      [0, 100],
      [30, 80],
    ],
    tail: 0.005,
    allowance: 0.001,
  },
};
