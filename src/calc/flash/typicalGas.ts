import { AIR_MOLAR_MASS } from '@/domain/constants';
import { GAS_COMPONENTS, type GasComponent } from '@/domain/gasComponents';

interface Recipe {
  /** Its share of ethane and heavier, against ethane's 1. */
  heavy?: number;
  /** Its share of the inerts. */
  inert?: number;
  /** Ideal-gas cp/R = c0 + c1 K + c2 K², fitted to CoolProp over 170 to 400 K. */
  cp: readonly [c0: number, c1: number, c2: number];
}

const RECIPES: Partial<Record<string, Recipe>> = {
  C1: { cp: [4.4354, -5.216e-3, 15.917e-6] },
  C2: { heavy: 1, cp: [3.6236, 4.0048e-3, 16.734e-6] },
  C3: { heavy: 0.4, cp: [3.5335, 12.652e-3, 16.946e-6] },
  nC4: { heavy: 0.17, cp: [5.3112, 14.449e-3, 24.904e-6] },
  nC5: { heavy: 0.06, cp: [7.1049, 13.302e-3, 37.632e-6] },
  C6plus: { heavy: 0.03, cp: [9.078, 10.056e-3, 56.844e-6] },
  N2: { inert: 0.5, cp: [3.5268, -0.2356e-3, 0.52518e-6] },
  CO2: { inert: 0.5, cp: [2.5405, 7.4797e-3, -3.4597e-6] },
};

const PARTS = GAS_COMPONENTS.flatMap((component) => {
  const recipe = RECIPES[component.id];
  return recipe ? { component, heavy: 0, inert: 0, ...recipe } : [];
});

const METHANE = GAS_COMPONENTS[0];
/** A little above this, ethane and heavier would leave no room for methane. */
const HEAVIEST = 1.3;

export interface Gas {
  /** `z` is the mole fraction in the whole stream. */
  parts: readonly { component: GasComponent; z: number }[];
  cp: Recipe['cp'];
}

const sum = (of: (part: (typeof PARTS)[number]) => number): number =>
  PARTS.reduce((total, part) => total + of(part), 0);

/** The molar mass that a mole of each group adds in place of methane. */
const HEAVY_GAIN = sum(({ heavy, component }) => heavy * (component.molarMass - METHANE.molarMass));
const INERT_GAIN = sum(({ inert, component }) => inert * (component.molarMass - METHANE.molarMass));
const HEAVY_MOLES = sum(({ heavy }) => heavy);

/** The analysis assumed for a gravity: methane for any lighter gas, and null for one far too heavy. */
export function typicalGas(sg: number): Gas | null {
  if (sg > HEAVIEST) return null;
  const inerts = 0.022 * Math.min(1, Math.max(0, (sg - 0.554) / 0.06));
  const ethane = Math.max(0, (sg * AIR_MOLAR_MASS - METHANE.molarMass - inerts * INERT_GAIN) / HEAVY_GAIN);
  const methane = 1 - inerts - ethane * HEAVY_MOLES;

  let [c0, c1, c2] = [0, 0, 0];
  const parts = PARTS.map(({ component, heavy, inert, cp }) => {
    const z = component === METHANE ? methane : heavy * ethane + inert * inerts;
    c0 += z * cp[0];
    c1 += z * cp[1];
    c2 += z * cp[2];
    return { component, z };
  });
  return { parts, cp: [c0, c1, c2] };
}
