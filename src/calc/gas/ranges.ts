/** The limits of a described gas, which every method that takes one shares. */
import { quantity } from '@/domain/measures';
import { checked, NOT_COMPARED } from '../declare/ranges';
import { describeGas, SWEET_H2S, totalOf, type GasFields } from './description';

type GasReadings = Record<'sg' | 'n2' | 'co2' | 'h2s' | 'together', number> & {
  isDescribed: boolean;
  /** The H2S, while no CO2 is entered. */
  h2sAlone: number | null;
};

/** A method returns these, so that its limits on the gravity fall on that of the hydrocarbons. */
export function gasReadings(fields: GasFields): GasReadings {
  const gas = describeGas(fields);
  const { hydrocarbonGravity: sg, n2, co2, h2s, isDescribed } = gas;
  return { sg, n2, co2, h2s, together: totalOf(gas), isDescribed, h2sAlone: fields.co2 == null ? h2s : null };
}

/** While the gas is not described it is the typed gravity, and a flag calls it that. */
export const HYDROCARBON_GRAVITY = quantity('sg', 'Hydrocarbon gravity', 'unitless');

export const WHILE_DESCRIBED = { only: 'isDescribed', scope: 'With N2, CO2 or H2S entered.' } as const;

export const DESCRIBED_GRAVITY = checked(HYDROCARBON_GRAVITY, {
  ...WHILE_DESCRIBED,
  min: 0.55,
  max: 0.85,
  below: 'The gravity is too low for those amounts of N2, CO2 and H2S. Check all four.',
  above: 'Gas this rich may be largely liquid, and the result can be far off either way.',
});

export const MOST_CO2 = checked(quantity('co2', 'CO2', 'molePercent'), {
  ...WHILE_DESCRIBED,
  max: 25,
  above: NOT_COMPARED,
});
export const MOST_H2S = checked(quantity('h2s', 'H2S', 'concentration'), {
  ...WHILE_DESCRIBED,
  max: 15,
  above: NOT_COMPARED,
});

export const CO2_ASKED_FOR = checked(quantity('h2sAlone', 'H2S with no CO2 entered', 'concentration'), {
  ...WHILE_DESCRIBED,
  max: SWEET_H2S,
  finding: 'The gas is sour, and no CO2 is entered.',
  above: 'Sour gas nearly always carries CO2, and the estimate needs it. Enter the CO2, even if it is 0.',
});

export const DESCRIBED_RANGES = [
  DESCRIBED_GRAVITY,
  checked(quantity('n2', 'N2', 'molePercent'), { ...WHILE_DESCRIBED, max: 30, above: NOT_COMPARED }),
  MOST_CO2,
  MOST_H2S,
  checked(quantity('together', 'N2 + CO2 + H2S', 'molePercent'), {
    ...WHILE_DESCRIBED,
    max: 40,
    above: NOT_COMPARED,
  }),
  CO2_ASKED_FOR,
] as const;

/** The fields behind those ranges that are not named like one. */
export const GAS_BLAME = { together: null, h2sAlone: 'co2' } as const;

export const HYDROCARBONS_NOTE =
  'The hydrocarbon gravity is that of what is left without the N2, CO2 and H2S. While none of them is entered, it is the gas gravity.';

export const ANALYSIS_NOTE =
  'The analysis is this app’s own assumption. The hydrocarbons are methane, and ethane, propane, isobutane, n-butane, pentane and hexane in the ratio 1 : 0.40 : 0.06 : 0.11 : 0.06 : 0.03, in the amount that gives the gravity. An empty N2 or CO2 is 1.1 mol%, tapering to none between gravities of 0.614 and 0.554.';
