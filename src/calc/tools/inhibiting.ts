import { FREEZING } from '@/domain/constants';
import { amount, quantity } from '@/domain/measures';
import type { MethodDef } from '@/domain/methodDef';
import type { ToolWork } from '@/domain/toolDef';
import { WATER_LB_PER_GAL } from '@/domain/units';
import { gravityInput, input, optional, output } from '../declare/inputs';
import { bukacek } from '../methods/bukacek';
import { hydrateBlame, towlerMokhatab } from '../methods/towlerMokhatab';

/** What the methanol and glycol tools share: how much depression the line needs, and for how much water. */
// prettier-ignore
export const INHIBITOR_KEYWORDS = [
  'inhibitor', 'hydrate', 'freeze-off', 'dose', 'dosing', 'pump rate', 'depression', 'injection rate',
  'inhibit', 'prevent hydrates', 'antifreeze', 'condensed water', 'water content', 'hydrate prevention',
  'stop hydrates',
];

export const LINE_INPUTS = [
  optional('depression', 'Required depression', 'difference', null, { whenEmpty: 'Estimated' }),
  optional('pressure', 'Pressure at the coldest point', 'pressure', [600, 4000]),
  optional('temperature', 'Coldest temperature', 'temperature', [42, 6]),
  gravityInput(0.65),
  optional('flow', 'Gas flow', 'standardFlow', [5, 140]),
  input('water', 'Free water already in the line', 'waterRate', [1, 160]),
  optional('inletTemp', 'Temperature where last saturated', 'temperature', null, {
    hint: 'At the well or separator. Adds the water that condenses from there on.',
  }),
] as const;

export const RARE_LINE_INPUTS = [
  input('margin', 'Margin on the estimated depression', 'difference', [5, 3], {
    folded: true,
    replacedBy: 'depression',
  }),
  optional('inletPressure', 'Pressure where last saturated', 'pressure', null, {
    folded: true,
    whenEmpty: 'As above',
  }),
] as const;

export const DEMAND_OUTPUTS = [
  output('depression', 'Depression, with margin', 'difference', { onlyWithout: ['depression'] }),
  output('needed', 'Depression the line needs', 'difference', {
    onlyWith: ['depression', 'pressure', 'temperature'],
  }),
  output('condensed', 'Water that condenses', 'dailyMass', {
    onlyWith: ['inletTemp', 'flow', 'pressure', 'temperature'],
  }),
] as const;

/** A typed depression would otherwise go stale when the weather turns. */
export const TYPED_TOO_LOW = {
  id: 'depression',
  subject: quantity('depression', 'Your depression', 'difference'),
  against: { key: 'needed', label: 'what the line needs' },
  flagsWhen: 'below',
  heading: 'Depression too small for this line',
  consequence: 'Hydrates or ice can form. Empty the depression to have it estimated.',
  input: 'depression',
} as const;

type LineKey = (typeof LINE_INPUTS | typeof RARE_LINE_INPUTS)[number]['key'];
type Line = Record<LineKey, number | null> & { sg: number; water: number };

interface Demand {
  /** °F. NaN where it is neither typed nor can be estimated. */
  depression: number;
  needed: number | null;
  /** lb/d */
  condensed: number | null;
  /** gal/d, with what condenses. */
  water: number;
}

const NAMES = { flow: 'the gas flow', pressure: 'the pressure', temperature: 'the coldest temperature' };

/** "the gas flow and the pressure": those of the line's conditions that are empty. */
export function missingFrom(line: Line): string {
  return (['flow', 'pressure', 'temperature'] as const)
    .flatMap((key) => (line[key] === null ? NAMES[key] : []))
    .join(' and ');
}

export function demandOf(line: Line, { apply, reject, note }: ToolWork<LineKey, never>): Demand {
  const { pressure, temperature, sg, flow, inletTemp } = line;
  if (inletTemp !== null && missingFrom(line))
    note(`Condensed water is not counted: enter ${missingFrom(line)}.`);
  if (pressure === null || temperature === null) {
    if (line.depression !== null)
      note(
        'The depression is not checked against the line: that needs its pressure and coldest temperature.',
      );
    else
      for (const key of ['pressure', 'temperature'] as const)
        if (line[key] === null) reject(key, `Enter ${NAMES[key]}, or type a depression.`);
    return { depression: line.depression ?? NaN, needed: null, condensed: null, water: line.water };
  }

  const { hydrateTemp } = apply(towlerMokhatab, { pressure, sg }, hydrateBlame(sg));
  const shortfall = Math.max(hydrateTemp, FREEZING) - temperature;
  const depression = line.depression ?? Math.max(0, shortfall + (line.margin ?? 0));
  if (depression === 0 && shortfall <= 0) {
    note(
      `The line is warmer than the estimated hydrate temperature${line.depression === null ? ' plus the margin' : ''}, so no depression is called for.`,
    );
  }
  if (inletTemp === null)
    note('Condensed water is not counted: enter the temperature where the gas was last saturated.');

  const inlet = inletTemp === null ? null : { inletTemp, inletPressure: line.inletPressure ?? pressure };
  const condensed =
    inlet && flow !== null ? flow * apply(bukacek, { ...inlet, pressure, temperature }, {}).condenses : null;
  return {
    depression,
    needed: Math.max(0, shortfall),
    condensed,
    water: line.water + (condensed ?? 0) / WATER_LB_PER_GAL,
  };
}

/** The methods behind the demand, as far as the filled fields tell. */
export function demandMethods(isFilled: (key: LineKey) => boolean): MethodDef[] {
  if (!isFilled('pressure') || !isFilled('temperature')) return [];
  return isFilled('inletTemp') && isFilled('flow') ? [towlerMokhatab, bukacek] : [towlerMokhatab];
}

export function tooWeak(wtPct: number): string {
  return `Too weak: this depression needs more than ${amount(wtPct, 'weightPercent')}.`;
}
