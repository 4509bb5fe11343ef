import type { Dimension } from './units';

/** A dimension with the units that one kind of field or result offers, in the order its chip cycles. */
export interface Measure {
  dimension: Dimension;
  units: readonly string[];
  /** The default in field units. */
  defaultUnit: string;
  siUnit: string;
  /** Units in which nobody means a thousand, so that "4,026" is 4.026. */
  commaIsDecimalIn?: readonly string[];
  /** Until the user picks a unit, a result takes the first of these whose `from`, in engine units, it reaches. */
  bySize?: readonly { unit: string; from: number }[];
}

export function offering(dimension: Dimension, units: readonly string[], siUnit?: string): Measure {
  const defaultUnit = units[0] ?? '';
  return { dimension, units, defaultUnit, siUnit: siUnit ?? defaultUnit };
}

const small = (dimension: Dimension, id: string): Measure => ({
  ...offering(dimension, [id]),
  commaIsDecimalIn: [id],
});

export const MEASURES = {
  pressure: offering('pressure', ['psig', 'psia', 'kPag', 'kPaa', 'barg', 'bara'], 'kPag'),
  absolutePressure: offering('pressure', ['psia', 'kPaa', 'bara'], 'kPaa'),
  temperature: offering('temperature', ['degF', 'degC'], 'degC'),
  difference: offering('temperatureDifference', ['degF', 'degC'], 'degC'),
  absoluteTemperature: offering('absoluteTemperature', ['degR', 'K'], 'K'),
  jtCoefficient: offering('jtCoefficient', ['degF/psi', 'degC/bar'], 'degC/bar'),
  diameter: { ...offering('length', ['in', 'mm'], 'mm'), commaIsDecimalIn: ['in'] },
  lineLength: offering('length', ['ft', 'mi', 'm', 'km'], 'm'),
  vesselSize: offering('length', ['ft', 'in', 'm', 'mm'], 'm'),
  level: { ...offering('length', ['ft', 'in', 'm', 'mm', '%'], 'm'), commaIsDecimalIn: ['%'] },
  area: offering('area', ['in2', 'cm2'], 'cm2'),
  volume: offering('volume', ['ft3', 'gal', 'bbl', 'm3', 'L'], 'm3'),
  standardVolume: offering('standardVolume', ['scf', 'Mscf', 'MMscf', 'Sm3', 'e3m3', 'Nm3'], 'Sm3'),
  standardFlow: offering('standardFlow', ['MMSCFD', 'MSCFD', 'e3m3/d', 'Sm3/d', 'kSm3/h', 'Nm3/h'], 'e3m3/d'),
  waterRate: offering('liquidRate', ['bbl/d', 'gal/d', 'lb/d', 'L/d', 'm3/d'], 'L/d'),
  condensateRate: offering('liquidRate', ['bbl/d', 'm3/d'], 'm3/d'),
  pumpRate: offering('liquidRate', ['gal/d', 'gal/h', 'gal/min', 'qt/d', 'L/d', 'L/h', 'L/min'], 'L/d'),
  waterContent: offering('waterContent', ['lb/MMscf', 'mg/Sm3'], 'mg/Sm3'),
  dailyMass: offering('dailyMass', ['lb/d', 'kg/d'], 'kg/d'),
  hourlyMass: offering('hourlyMass', ['lb/h', 'kg/h'], 'kg/h'),
  linearMass: offering('linearMass', ['lb/ft', 'kg/m'], 'kg/m'),
  duty: offering('duty', ['MMBtu/h', 'ton', 'kW'], 'kW'),
  time: {
    ...offering('time', ['min', 's', 'h']),
    bySize: [
      { unit: 'h', from: 7200 },
      { unit: 'min', from: 60 },
      { unit: 's', from: 0 },
    ],
  },
  minutes: offering('time', ['min']),
  seconds: offering('time', ['s']),
  speed: offering('speed', ['ft/s', 'm/s'], 'm/s'),
  concentration: { ...offering('concentration', ['vol%', 'ppm']), commaIsDecimalIn: ['vol%'] },
  weightPercent: small('weightPercent', '%'),
  molePercent: small('molePercent', '%'),
  percent: small('percent', '%'),
  molarMass: offering('molarMass', ['g/mol']),
  unitless: small('unitless', ''),
} satisfies Record<string, Measure>;

export type MeasureId = keyof typeof MEASURES;

/** A named value that a tool reads, reports or checks. */
export interface Quantity<Key extends string = string> extends Measure {
  key: Key;
  label: string;
}

export function quantity<Key extends string>(
  key: Key,
  label: string,
  measure: MeasureId,
): Quantity<NoInfer<Key>> {
  return { ...MEASURES[measure], key, label };
}

/** A figure inside a sentence, in engine units. It is printed in the user's units. */
export function amount(value: number, measure: MeasureId): string {
  return `{${measure}:${value}}`;
}

export const AMOUNT_PATTERN = /\{(\w+):([^}]+)\}/g;
