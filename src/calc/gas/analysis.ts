/** The analysis that is assumed for a gas, from its gravity and its N2, CO2 and H2S. */
import { componentOf, type ComponentId, type GasComponent } from '@/domain/gasComponents';
import { hydrocarbonMass, NON_HYDROCARBONS, totalOf, type NaturalGas } from './description';

/** `z` is the mole fraction in the whole stream. */
export type Analysis = readonly { component: GasComponent; z: number }[];

/** Ethane and heavier, with each one's moles against ethane's 1. */
interface HeavyEnds {
  ratios: Analysis;
  moles: number;
  /** The mass that they add in place of methane. */
  gain: number;
}

const METHANE = componentOf('C1');
/** A little above this hydrocarbon gravity, ethane and heavier would leave no room for methane. */
const HEAVIEST = 1.3;

function heavyEnds(byId: Partial<Record<ComponentId, number>>): HeavyEnds {
  const ratios = Object.entries(byId).map(([id, z]) => ({ component: componentOf(id as ComponentId), z }));
  return {
    ratios,
    moles: ratios.reduce((sum, { z }) => sum + z, 0),
    gain: ratios.reduce((sum, { z, component }) => sum + z * (component.molarMass - METHANE.molarMass), 0),
  };
}

export const WITH_ISOBUTANE = heavyEnds({ C2: 1, C3: 0.4, iC4: 0.06, nC4: 0.11, nC5: 0.06, C6plus: 0.03 });
/** Isobutane matters only to hydrates, and each component costs a flash time. */
export const BUTANES_AS_ONE = heavyEnds({ C2: 1, C3: 0.4, nC4: 0.17, nC5: 0.06, C6plus: 0.03 });

/** The hydrocarbons are methane for any lighter gas. Null for one far too heavy. */
export function analysisOf(gas: NaturalGas, { ratios, moles, gain }: HeavyEnds): Analysis | null {
  if (!(gas.hydrocarbonGravity <= HEAVIEST)) return null;
  const hydrocarbons = 1 - totalOf(gas) / 100;
  const ethane = Math.max(0, (hydrocarbonMass(gas) - hydrocarbons * METHANE.molarMass) / gain);
  return [
    { component: METHANE, z: hydrocarbons - ethane * moles },
    ...ratios.map(({ component, z }) => ({ component, z: z * ethane })),
    ...NON_HYDROCARBONS.map(({ key, component }) => ({ component, z: gas[key] / 100 })),
  ].filter(({ z }) => z > 0);
}
