/** The one description of the gas, for every tool that works from a gravity. */
import { amount } from '@/domain/measures';
import type { InputDef, ToolWork } from '@/domain/toolDef';
import { gravityInput, optional } from '../declare/inputs';
import { exceeds, fallsShort } from '../numeric/tolerance';
import { describeGas, hydrocarbonMass, NON_HYDROCARBONS, totalOf, type GasFields } from './description';

export type GasKey = keyof GasFields;

const UNDER_THE_GRAVITY = { inGasFold: true, excludesMin: false } as const;

export const AMOUNT_INPUTS = [
  optional('n2', 'N2 in the gas', 'molePercent', null, {
    ...UNDER_THE_GRAVITY,
    called: 'N2',
    whenEmpty: 'Typical',
  }),
  optional('co2', 'CO2 in the gas', 'molePercent', null, {
    ...UNDER_THE_GRAVITY,
    called: 'CO2',
    whenEmpty: 'Typical',
  }),
  optional('h2s', 'H2S in the gas', 'concentration', null, {
    ...UNDER_THE_GRAVITY,
    called: 'H2S',
    whenEmpty: 'None',
  }),
] as const;

type GasInputs = readonly [ReturnType<typeof gravityInput>, ...typeof AMOUNT_INPUTS];

type EachWith<Inputs, More> = { [At in keyof Inputs]: Inputs[At] & More };

export function gasInputs<const More extends Pick<InputDef, 'shownFor'> = object>(
  sg: number,
  more?: More,
): EachWith<GasInputs, NoInfer<More>> {
  const [n2, co2, h2s] = AMOUNT_INPUTS;
  const withMore = <Input extends object>(input: Input): Input & More => Object.assign({}, input, more);
  return [withMore(gravityInput(sg)), withMore(n2), withMore(co2), withMore(h2s)];
}

/** The gas travels whole with a case. An H2S that the case does not state is too dangerous to drop. */
export const THE_GAS = {
  sg: { from: 'sg' },
  n2: { from: 'n2' },
  co2: { from: 'co2' },
  h2s: { from: 'h2s', unlessEmpty: true },
} as const;

/** Whether the filled fields say that the gas is described. Undefined where that turns on how much H2S there is. */
export function isDescribedBy(isFilled: (key: GasKey) => boolean): boolean | undefined {
  return isFilled('n2') || isFilled('co2') || (isFilled('h2s') ? undefined : false);
}

/** The gas of a case. It says what is assumed, and rejects amounts that cannot be. */
export function gasOf(
  { sg, n2, co2, h2s }: Required<GasFields>,
  { note, reject }: Pick<ToolWork<GasKey>, 'note' | 'reject'>,
): Required<GasFields> {
  const fields = { sg, n2, co2, h2s };
  const gas = describeGas(fields);
  if (!gas.isDescribed) return fields;

  const { key: most } = NON_HYDROCARBONS.reduce((a, b) => (gas[b.key] > gas[a.key] ? b : a));
  if (!fallsShort(totalOf(gas), 100))
    reject(most, 'N2, CO2 and H2S must total under 100 %, to leave some hydrocarbon.');
  else if (!exceeds(hydrocarbonMass(gas), 0))
    reject(most, 'These amounts alone weigh more than the gas gravity allows.');

  const assumed = [n2 === null && 'N2', co2 === null && 'CO2'].filter(Boolean);
  const typical = amount(n2 === null ? gas.n2 : gas.co2, 'molePercent');
  if (assumed.length > 0)
    note(`${assumed.join(' and ')} ${assumed.length > 1 ? 'are each' : 'is'} taken as a typical ${typical}.`);
  return fields;
}
