import type { Assessment, RangeFinding } from '@/domain/findings';
import type { ResultFlag } from '@/domain/result';
import type { OutputDef } from '@/domain/toolDef';
import { inUserUnits, type Display } from './display';
import { conditionText, printPair, RANGE_HEADINGS } from './flagText';

/** A value that stands in a field goes by that field's name. */
export function rangeFlag(found: RangeFinding, inputs: Assessment['inputs'], display: Display): ResultFlag {
  const { method, range, side, value, limit, inputKey = '' } = found;
  const isTyped = Math.abs((inputs[inputKey] ?? NaN) - value) < 1e-9 * (1 + Math.abs(value));
  const field = isTyped ? display.inputs.find(({ key }) => key === inputKey) : undefined;
  const plain = range.plain?.as ?? range;
  const shown = {
    ...plain,
    key: field?.key ?? range.key,
    label: field?.label.replace(/(,| \().*/, '') ?? plain.label,
  };
  const [valueText, limitText] = printPair(
    shown,
    [
      { value, origin: isTyped ? 'typed' : 'estimate' },
      { value: limit, origin: range.plain ? 'estimate' : 'limit' },
    ],
    display,
  );
  const reach = `${range.kind} ${side === 'below' ? 'down to' : 'up to'} ${limitText}`;
  const known = range.when?.filter(({ plain }) => !plain) ?? [];
  const scope = range.plain ? ` for ${range.plain.holdsFor}` : conditionText(known, display);
  const finding = range.finding ?? `${range.lead ?? `${shown.label} is`} ${valueText}; ${reach}${scope}.`;
  const meaning = inUserUnits(range[side] ?? '', display);
  return {
    key: [method.id, range.key, range.kind, ...(range.when ?? []).map(({ key }) => key)].join('.'),
    kind: range.kind,
    heading: RANGE_HEADINGS[range.kind],
    finding,
    meaning,
    message: `${finding} ${meaning}`,
    quantityKey: range.key,
    inputKey: found.inputKey,
  };
}

/** A range that qualifies one row, as a note on the result. */
export function asideNote(found: RangeFinding, rows: readonly OutputDef[], display: Display): string {
  const { heading, finding } = rangeFlag(found, {}, display);
  return `${rows.find(({ key }) => key === found.outputKey)?.label}: ${heading.toLowerCase()}. ${finding}`;
}
