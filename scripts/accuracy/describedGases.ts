import { ESTIMATES, type Estimate, type Targets } from './comparisons';

/** At least 85 % of the rows must get a range. */
const within = (meanError: number | undefined, width: number): Targets => ({ meanError, width, noRange: 15 });

/** The same estimate, with all three amounts entered. */
function described(estimate: Estimate, tables: Record<string, Targets>): Estimate {
  return {
    ...estimate,
    columns: { ...estimate.columns, n2: 'n2_pct', co2: 'co2_pct', h2s: 'h2s_pct' },
    // The limit is on the hydrocarbons' gravity, which gas/ranges.test.ts holds to these tables.
    open: { ...estimate.open, sg: ['high'] },
    tables: Object.fromEntries(
      Object.entries(tables).map(([name, targets]) => [`described/${name}`, targets]),
    ),
  };
}

/**
 * The targets were set for real gases. These tables hold far more gas near the limits, where the flash errs most, so
 * the letdown's mean error and both figures of the rich chiller have wider caps here: 1.5 °F, 4.5 % and 28 % for real gases.
 */
export const DESCRIBED = {
  hydrate: described(ESTIMATES.hydrate, { hydrate: within(1.7, 9), sour_hydrate: within(1.7, 9) }),
  letdown: described(ESTIMATES.letdown, {
    letdown: within(1.7, 10),
    choke: within(3, 14),
    jt_skid: within(2.5, 16),
  }),
  expander: described(ESTIMATES.expander, { expander: within(3, 20.5) }),
  blowdown: described(ESTIMATES.blowdown, {
    blowdown: within(undefined, 22.6),
    edge_blowdown: within(16, 23.5),
  }),
  pipeline: described(ESTIMATES.pipeline, { pipeline: within(5, 19) }),
  chiller: described(ESTIMATES.chiller, { chiller: within(4.5, 28), rich_chiller: within(7.5, 33) }),
  zGravity: described(ESTIMATES.zGravity, { z: within(1, 5) }),
};
