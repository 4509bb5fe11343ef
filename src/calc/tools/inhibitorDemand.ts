import { FREEZING } from '@/domain/constants';
import { amount } from '@/domain/measures';
import type { MethodDef } from '@/domain/methodDef';
import type { ToolWork } from '@/domain/toolDef';
import { WATER_LB_PER_GAL } from '@/domain/units';
import { estimateHydrates, hydrateMethods } from '../gas/chooseHydrates';
import type { GasFields } from '../gas/description';
import { gasOf } from '../gas/inputs';
import { placingFor } from '../gas/placing';
import { bukacek } from '../methods/bukacek';

type Known<Key extends string> = Record<Key, number | null>;

type Line = Known<'depression' | 'pressure' | 'temperature' | 'hydrateTemp' | 'margin'> &
  Required<GasFields> &
  (FromGas | KnownRate);

type FromGas = { waterFrom: 'gas'; inletTemp: number; freeWater: number } & Known<'flow' | 'inletPressure'>;
type KnownRate = { waterFrom: 'rate' } & Known<'water'>;

type LineKey = Exclude<keyof Line | keyof FromGas | keyof KnownRate, 'waterFrom'>;
type Work = ToolWork<LineKey, 'hydrateTemp' | 'hydrateEstimate'>;

/** In °F. */
interface Depression extends Known<'needed' | 'hydrateTemp' | 'hydrateEstimate'> {
  /** NaN where it is neither typed nor can be estimated. */
  depression: number;
}

export interface Water {
  /** lb/d */
  condensed: number | null;
  /** gal/d at the coldest point, with what condenses. */
  water: number;
  /** The same, where the line is at another °F. */
  waterAt: (degF: number) => number;
}

const NAMES = { flow: 'the gas flow', pressure: 'the pressure', temperature: 'the coldest temperature' };

function emptyAmong(line: Partial<Known<keyof typeof NAMES>>): (keyof typeof NAMES)[] {
  return (['flow', 'pressure', 'temperature'] as const).filter((key) => line[key] === null);
}

/** "the gas flow and the pressure": those of the line's conditions that are empty. */
export function missingFrom(line: Known<keyof typeof NAMES>): string {
  return emptyAmong(line)
    .map((key) => NAMES[key])
    .join(' and ');
}

function depressionOf(line: Line, gas: GasFields, work: Work): Depression {
  const { pressure, temperature, hydrateTemp: typed } = line;
  const estimate =
    pressure === null || temperature === null
      ? null
      : estimateHydrates(typed === null ? work : work.aside('hydrateEstimate'), gas, pressure, 'pressure');
  const hydrateTemp = typed ?? estimate;

  if (temperature === null || hydrateTemp === null) {
    if (line.depression !== null)
      work.note(
        'The depression is not checked against the line: that needs its pressure and coldest temperature.',
      );
    else
      for (const key of emptyAmong({ temperature, pressure: typed ?? pressure }))
        work.reject(key, `Enter ${NAMES[key]}, or type a depression.`);
    return { depression: line.depression ?? NaN, needed: null, hydrateTemp: null, hydrateEstimate: null };
  }

  const shortfall = Math.max(hydrateTemp, FREEZING) - temperature;
  const depression = line.depression ?? Math.max(0, shortfall + (line.margin ?? 0));
  if (depression === 0 && shortfall <= 0) {
    work.note(
      `The line is warmer than the hydrate temperature${line.depression === null ? ' plus the margin' : ''}, so no depression is called for.`,
    );
    // A dose of nothing rests wholly on the estimate, so its range decides whether the line is close.
    if (pressure !== null)
      work.likely(
        typed === null ? 'hydrateTemp' : 'hydrateEstimate',
        placingFor(gas, 'hydrate', { pressure }),
      );
  }
  return {
    depression,
    needed: Math.max(0, shortfall),
    hydrateTemp,
    hydrateEstimate: typed === null ? null : estimate,
  };
}

const steady = (water: number): Water => ({ condensed: null, water, waterAt: () => water });

function waterOf(line: Line, gas: GasFields, work: Work): Water {
  if (line.waterFrom === 'rate')
    return steady(line.water ?? work.reject('water', 'Enter all the water, or choose Saturated gas.'));
  const { flow, pressure, temperature, inletTemp, freeWater } = line;
  if (flow === null || pressure === null || temperature === null) {
    for (const key of emptyAmong(line))
      work.reject(key, `Enter ${NAMES[key]} to count the water, or choose Known rate.`);
    return steady(freeWater);
  }
  const cooling = { ...gas, inletTemp, inletPressure: line.inletPressure ?? pressure, pressure, temperature };
  const { condenses, condensesBy } = work.apply(bukacek, cooling, {
    acidPressure: line.inletPressure === null ? 'pressure' : 'inletPressure',
    h2sAlone: 'co2',
  });
  if (freeWater === 0 && flow * condenses > 0) work.note('No free water is counted, only what condenses.');
  const withFree = (lbPerMmscf: number): number => freeWater + (flow * lbPerMmscf) / WATER_LB_PER_GAL;
  return {
    condensed: flow * condenses,
    water: withFree(condenses),
    waterAt: (degF) => withFree(condensesBy(degF)),
  };
}

/** How much depression the line needs, and for how much water. */
export function demandOf(line: Line, work: Work): Depression & Water {
  const gas = gasOf(line, work);
  return { ...depressionOf(line, gas, work), ...waterOf(line, gas, work) };
}

/** The methods behind the demand, as far as the choice and the filled fields tell. */
export function demandMethods(
  { waterFrom }: Pick<Line, 'waterFrom'>,
  isFilled: (key: LineKey) => boolean,
): MethodDef[] {
  if (waterFrom === 'gas') return [...hydrateMethods(isFilled), bukacek];
  return isFilled('pressure') && isFilled('temperature') ? hydrateMethods(isFilled) : [];
}

export function tooWeak(wtPct: number): string {
  return `Too weak: this depression needs more than ${amount(wtPct, 'weightPercent')}.`;
}
