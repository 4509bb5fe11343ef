import type { Assessment, LimitFinding, RangeFinding } from '@/domain/findings';
import { amount } from '@/domain/measures';
import type { ResultFlag } from '@/domain/result';
import type { OutputDef } from '@/domain/toolDef';
import { inUserUnits, type Display } from './display';
import { conditionText, originOf, printPair, RANGE_HEADINGS } from './flagText';

const NEAR_CONSEQUENCE = 'That gap is inside the method’s error.';

export function rangeFlag(found: RangeFinding, inputs: Assessment['inputs'], display: Display): ResultFlag {
  const { method, range, side, value, limit, inputKey = '' } = found;
  const isTyped = Math.abs((inputs[inputKey] ?? NaN) - value) < 1e-9 * (1 + Math.abs(value));
  const shown = { ...(range.plain?.as ?? range), key: isTyped ? inputKey : range.key };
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
  const finding = `${range.lead ?? `${shown.label} is`} ${valueText}; ${reach}${scope}.`;
  return {
    key: [method.id, range.key, range.kind, ...(range.when ?? []).map(({ key }) => key)].join('.'),
    kind: range.kind,
    heading: RANGE_HEADINGS[range.kind],
    finding,
    message: `${finding} ${inUserUnits(range[side] ?? '', display)}`,
    quantityKey: range.key,
    inputKey: found.inputKey,
  };
}

export function limitFlag(
  { rule, isNear, value, limit }: LimitFinding,
  asides: readonly RangeFinding[],
  display: Display,
): ResultFlag {
  const { subject, against } = rule;
  const [valueText, limitText] = printPair(
    subject,
    [
      { value, origin: originOf(subject.key, display) },
      { value: limit, origin: 'key' in against ? originOf(against.key, display) : 'limit' },
    ],
    display,
  );
  const finding = `${subject.label} is ${valueText}; ${against.label} is ${limitText}.`;
  const gap = limit - value;
  const showsGap = subject.dimension === 'temperature' && gap >= 1;
  const meaning = isNear
    ? [NEAR_CONSEQUENCE]
    : [...(showsGap ? [`${subject.label} is ${amount(gap, 'difference')} below it.`] : []), rule.consequence];
  const [doubt] = asides.filter(({ outputKey }) => 'key' in against && outputKey === against.key);
  const doubts = doubt ? [`That estimate is outside its ${doubt.range.kind} range.`] : [];
  return {
    key: `${isNear ? 'near' : 'limit'}.${rule.id}`,
    kind: 'limit',
    heading: (isNear && rule.nearHeading) || rule.heading,
    finding,
    message: inUserUnits([finding, ...meaning, ...doubts].join(' '), display),
    quantityKey: subject.key,
    inputKey: rule.input,
  };
}

/** A range that qualifies one row, as a note on the result. */
export function asideNote(found: RangeFinding, rows: readonly OutputDef[], display: Display): string {
  const { heading, finding } = rangeFlag(found, {}, display);
  return `${rows.find(({ key }) => key === found.outputKey)?.label}: ${heading.toLowerCase()}. ${finding}`;
}
