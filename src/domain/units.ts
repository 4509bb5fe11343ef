import { PA_PER_PSI, RANKINE_OFFSET, STANDARD_PSIA, STANDARD_RANKINE } from './constants';

export interface UnitDef {
  label: string;
  /** Engine units in one of this unit. */
  factor: number;
  /** The engine value at this unit's zero. */
  offset?: number;
  /** A gauge pressure counts from the atmosphere; a level in percent is a share of the vessel's height. */
  relativeTo?: 'atmosphere' | 'span';
  /** The conditions at which a standard volume is stated. */
  base?: string;
}

/** What a relative unit counts from, in psia and ft. */
export interface UnitContext {
  atmosphere: number;
  /** A vessel's inside height. */
  span?: number;
  /** The heights of a level transmitter's 0 % and 100 %. With them, a percent is of that span. */
  transmitter?: { low: number; high: number };
}

const FT_PER_M = 1 / 0.3048;
const FT3_PER_M3 = FT_PER_M ** 3;
const FT3_PER_GAL = 231 / 1728;
const GAL_PER_L = FT3_PER_M3 / 1000 / FT3_PER_GAL;
const LB_PER_KG = 1 / 0.45359237;
const PSI_PER_KPA = 1000 / PA_PER_PSI;
const BTU_PER_KWH = 3600 / 1.05505585262;
const SCF_PER_SM3 =
  FT3_PER_M3 * ((101.325 * PSI_PER_KPA) / STANDARD_PSIA) * (STANDARD_RANKINE / (288.15 * 1.8));
const SCF_PER_NM3 = (SCF_PER_SM3 * 288.15) / 273.15;

export const WATER_LB_PER_GAL = 8.337;
export const STANDARD_BASES = { us: '60 °F and 14.696 psia', si: '15 °C and 101.325 kPa' } as const;
const NORMAL_BASE = '0 °C and 101.325 kPa';

const unit = (label: string, factor: number, more?: Partial<UnitDef>): UnitDef => ({
  label,
  factor,
  ...more,
});
const absolute = (label: string, pascals: number): UnitDef => unit(label, pascals / PA_PER_PSI);
const gauge = (label: string, pascals: number): UnitDef => ({
  ...absolute(label, pascals),
  relativeTo: 'atmosphere',
});
const usBase = (label: string, factor: number): UnitDef => unit(label, factor, { base: STANDARD_BASES.us });
const siBase = (label: string, factor: number): UnitDef => unit(label, factor, { base: STANDARD_BASES.si });

function gaugeAndAbsolute(id: string, label: string, pascals: number): Record<string, UnitDef> {
  return { [`${id}g`]: gauge(`${label} gauge`, pascals), [`${id}a`]: absolute(`${label} abs`, pascals) };
}

/** Every unit the app knows, by stored id. The first unit of a dimension is the one the engine works in. */
const UNITS = {
  pressure: {
    psia: absolute('psia', PA_PER_PSI),
    psig: gauge('psig', PA_PER_PSI),
    kPag: gauge('kPag', 1e3),
    kPaa: absolute('kPaa', 1e3),
    barg: gauge('barg', 1e5),
    bara: absolute('bara', 1e5),
    MPag: gauge('MPag', 1e6),
    MPaa: absolute('MPaa', 1e6),
    ...gaugeAndAbsolute('kg/cm2', 'kg/cm²', 98066.5),
    ...gaugeAndAbsolute('oz/in2', 'oz/in²', PA_PER_PSI / 16),
    ...gaugeAndAbsolute('inH2O', 'inH2O', 248.84),
    ...gaugeAndAbsolute('inHg', 'inHg', 3386.38864),
    ...gaugeAndAbsolute('mmHg', 'mmHg', 133.322387415),
    atm: absolute('atm abs', 101325),
  },
  temperature: {
    degF: unit('°F', 1),
    degC: unit('°C', 1.8, { offset: 32 }),
    K: unit('K', 1.8, { offset: -RANKINE_OFFSET }),
    degR: unit('°R', 1, { offset: -RANKINE_OFFSET }),
  },
  temperatureDifference: { degF: unit('°F', 1), degC: unit('°C', 1.8) },
  absoluteTemperature: { degR: unit('°R', 1), K: unit('K', 1.8) },
  jtCoefficient: { 'degF/psi': unit('°F/psi', 1), 'degC/bar': unit('°C/bar', 1.8 / (100 * PSI_PER_KPA)) },
  length: {
    ft: unit('ft', 1),
    in: unit('in', 1 / 12),
    mi: unit('mi', 5280),
    mm: unit('mm', FT_PER_M / 1000),
    m: unit('m', FT_PER_M),
    km: unit('km', FT_PER_M * 1000),
    '%': unit('%', 0.01, { relativeTo: 'span' }),
  },
  area: { ft2: unit('ft²', 1), in2: unit('in²', 1 / 144), cm2: unit('cm²', FT_PER_M ** 2 / 1e4) },
  volume: {
    ft3: unit('ft³', 1),
    gal: unit('gal', FT3_PER_GAL),
    bbl: unit('bbl', 42 * FT3_PER_GAL),
    m3: unit('m³', FT3_PER_M3),
    L: unit('L', FT3_PER_M3 / 1000),
    impGal: unit('Imp gal', (4.54609 * FT3_PER_M3) / 1000),
  },
  standardVolume: {
    scf: usBase('scf', 1),
    Mscf: usBase('Mscf', 1e3),
    MMscf: usBase('MMscf', 1e6),
    Sm3: siBase('Sm³', SCF_PER_SM3),
    e3m3: siBase('e3m3', SCF_PER_SM3 * 1e3),
    Nm3: unit('Nm³', SCF_PER_NM3, { base: NORMAL_BASE }),
  },
  standardFlow: {
    MMSCFD: usBase('MMSCFD', 1),
    MSCFD: usBase('MSCFD', 1e-3),
    SCFH: usBase('SCFH', 24e-6),
    SCFM: usBase('SCFM', 1440e-6),
    'e3m3/d': siBase('e3m3/d', SCF_PER_SM3 * 1e-3),
    'Sm3/d': siBase('Sm³/d', SCF_PER_SM3 * 1e-6),
    'kSm3/h': siBase('kSm³/h', SCF_PER_SM3 * 24e-3),
    'Nm3/h': unit('Nm³/h', SCF_PER_NM3 * 24e-6, { base: NORMAL_BASE }),
  },
  liquidRate: {
    'gal/d': unit('gal/d', 1),
    'gal/h': unit('gal/h', 24),
    'gal/min': unit('gal/min', 1440),
    'qt/d': unit('qt/d', 1 / 4),
    'bbl/d': unit('bbl/d', 42),
    'L/d': unit('L/d', GAL_PER_L),
    'L/h': unit('L/h', GAL_PER_L * 24),
    'L/min': unit('L/min', GAL_PER_L * 1440),
    'm3/d': unit('m³/d', GAL_PER_L * 1000),
    /** Holds for water only. */
    'lb/d': unit('lb/d', 1 / WATER_LB_PER_GAL),
  },
  waterContent: { 'lb/MMscf': unit('lb/MMscf', 1), 'mg/Sm3': unit('mg/Sm³', LB_PER_KG / SCF_PER_SM3) },
  dailyMass: { 'lb/d': unit('lb/d', 1), 'kg/d': unit('kg/d', LB_PER_KG) },
  hourlyMass: { 'lb/h': unit('lb/h', 1), 'kg/h': unit('kg/h', LB_PER_KG) },
  linearMass: { 'lb/ft': unit('lb/ft', 1), 'kg/m': unit('kg/m', LB_PER_KG / FT_PER_M) },
  density: {
    'lb/ft3': unit('lb/ft³', 1),
    'lb/gal': unit('lb/gal', 1 / FT3_PER_GAL),
    'kg/m3': unit('kg/m³', LB_PER_KG / FT3_PER_M3),
    'g/cm3': unit('g/cm³', (1000 * LB_PER_KG) / FT3_PER_M3),
  },
  duty: {
    'Btu/h': unit('Btu/h', 1),
    'MMBtu/h': unit('MMBtu/h', 1e6),
    ton: unit('ton', 12000),
    kW: unit('kW', BTU_PER_KWH),
  },
  time: { s: unit('s', 1), min: unit('min', 60), h: unit('h', 3600) },
  speed: { 'ft/s': unit('ft/s', 1), 'm/s': unit('m/s', FT_PER_M) },
  concentration: { 'vol%': unit('vol%', 1), ppm: unit('ppm', 1e-4) },
  weightPercent: { '%': unit('wt%', 1) },
  molePercent: { '%': unit('mol%', 1) },
  percent: { '%': unit('%', 1) },
  molarMass: { 'g/mol': unit('g/mol', 1) },
  unitless: { '': unit('', 1) },
} satisfies Record<string, Record<string, UnitDef>>;

export type Dimension = keyof typeof UNITS;

export function unitIds(dimension: Dimension): string[] {
  return Object.keys(UNITS[dimension]);
}

export function engineUnit(dimension: Dimension): string {
  return unitIds(dimension)[0] ?? '';
}

export function unitDef(dimension: Dimension, id: string): UnitDef {
  const found = (UNITS[dimension] as Record<string, UnitDef>)[id];
  if (!found) throw new Error(`No unit "${id}" of ${dimension}`);
  return found;
}

export function unitContext(atmPressureKpa: number): UnitContext {
  return { atmosphere: atmPressureKpa * PSI_PER_KPA };
}

function scaleOf({ factor, relativeTo }: UnitDef, { span = NaN, transmitter }: UnitContext): number {
  if (relativeTo !== 'span') return factor;
  return factor * (transmitter ? transmitter.high - transmitter.low : span);
}

function zeroOf({ offset = 0, relativeTo }: UnitDef, { atmosphere, transmitter }: UnitContext): number {
  if (relativeTo === 'atmosphere') return atmosphere;
  return relativeTo === 'span' ? (transmitter?.low ?? 0) : offset;
}

/** Adds an offset, so that 101.325 kPaa comes to 0 psig and not to rounding noise. */
function shift(value: number, offset: number): number {
  const sum = value + offset;
  return Math.abs(sum) < 1e-12 * Math.abs(offset) ? 0 : sum;
}

export function toEngine(value: number, dimension: Dimension, id: string, context: UnitContext): number {
  const def = unitDef(dimension, id);
  return shift(value * scaleOf(def, context), zeroOf(def, context));
}

export function fromEngine(value: number, dimension: Dimension, id: string, context: UnitContext): number {
  const def = unitDef(dimension, id);
  return shift(value, -zeroOf(def, context)) / scaleOf(def, context);
}

/** A field's unit, as its chip shows it. A level's says which percent it is. */
export function fieldUnitLabel(dimension: Dimension, id: string, { transmitter }: UnitContext): string {
  const { label, relativeTo } = unitDef(dimension, id);
  return relativeTo === 'span' ? `${label} of ${transmitter ? 'span' : 'height'}` : label;
}
