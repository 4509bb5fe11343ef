import { AIR_MOLAR_MASS } from './constants';

export interface GasComponent {
  id: string;
  name: string;
  molarMass: number;
  tcR: number;
  pcPsia: number;
  /** The acentric factor. */
  omega: number;
}

/** Constants from CoolProp 7.1.0. Hexanes-plus is taken as n-hexane. */
export const GAS_COMPONENTS = [
  { id: 'C1', name: 'Methane (C1)', molarMass: 16.0428, tcR: 343.02, pcPsia: 667.06, omega: 0.0114 },
  { id: 'C2', name: 'Ethane (C2)', molarMass: 30.069, tcR: 549.58, pcPsia: 706.65, omega: 0.099 },
  { id: 'C3', name: 'Propane (C3)', molarMass: 44.0956, tcR: 665.8, pcPsia: 616.58, omega: 0.1521 },
  { id: 'iC4', name: 'Isobutane (iC4)', molarMass: 58.1222, tcR: 734.06, pcPsia: 526.34, omega: 0.1835 },
  { id: 'nC4', name: 'n-Butane (nC4)', molarMass: 58.1222, tcR: 765.23, pcPsia: 550.56, omega: 0.2008 },
  { id: 'iC5', name: 'Isopentane (iC5)', molarMass: 72.1488, tcR: 828.63, pcPsia: 489.97, omega: 0.2274 },
  { id: 'nC5', name: 'n-Pentane (nC5)', molarMass: 72.1488, tcR: 845.46, pcPsia: 488.42, omega: 0.251 },
  { id: 'C6plus', name: 'C6+ (as hexane)', molarMass: 86.1754, tcR: 914.08, pcPsia: 441.51, omega: 0.3003 },
  { id: 'N2', name: 'Nitrogen (N2)', molarMass: 28.0135, tcR: 227.15, pcPsia: 492.52, omega: 0.0372 },
  {
    id: 'CO2',
    name: 'Carbon dioxide (CO2)',
    molarMass: 44.0098,
    tcR: 547.43,
    pcPsia: 1069.99,
    omega: 0.2239,
  },
  {
    id: 'H2S',
    name: 'Hydrogen sulphide (H2S)',
    molarMass: 34.0809,
    tcR: 671.58,
    pcPsia: 1305.18,
    omega: 0.1005,
  },
  { id: 'air', name: 'Air', molarMass: AIR_MOLAR_MASS, tcR: 238.56, pcPsia: 549.11, omega: 0.0335 },
] as const satisfies readonly GasComponent[];

/** Offered only in an analysis. Constants from CoolProp. */
export const MINOR_COMPONENTS = [
  { id: 'He', name: 'Helium (He)', molarMass: 4.0026, tcR: 9.35, pcPsia: 33.1, omega: -0.3835 },
  { id: 'H2', name: 'Hydrogen (H2)', molarMass: 2.0159, tcR: 59.66, pcPsia: 188, omega: -0.219 },
  { id: 'O2', name: 'Oxygen (O2)', molarMass: 31.9988, tcR: 278.28, pcPsia: 731.9, omega: 0.0222 },
] as const satisfies readonly GasComponent[];

export type ComponentId = (typeof GAS_COMPONENTS)[number]['id'];

const BY_ID = Object.fromEntries(GAS_COMPONENTS.map((component) => [component.id, component]));

export const componentOf = (id: ComponentId): GasComponent => BY_ID[id] as GasComponent;
