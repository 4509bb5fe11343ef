import type { Assessment, LimitFinding } from '@/domain/findings';
import type { ResultFlag } from '@/domain/result';
import { inUserUnits, printShown, showQuantity, type Display } from './display';
import { originOf, printPair } from './flagText';

type Case = Pick<Assessment, 'rows' | 'likely' | 'asides'>;

/** A gap under this share of the value does not show in its three figures. */
const SLIGHT = 1e-3;

const limitKeyOf = ({ rule: { against } }: LimitFinding): string | undefined =>
  'key' in against ? against.key : undefined;

/** The headline stands just above the banner, so the finding gives only the gap from it. */
function findingOf(found: LimitFinding, headline: string | undefined, display: Display): string {
  const { rule, value, limit } = found;
  const { subject, against } = rule;
  const limitKey = limitKeyOf(found);
  const [valueText, limitText] = printPair(
    subject,
    [
      { value, origin: originOf(subject.key, display) },
      { value: limit, origin: limitKey ? originOf(limitKey, display) : 'limit' },
    ],
    display,
  );
  const theLimit = `${against.lead ?? `${against.label} of`} ${limitText}`;
  const side = value === limit ? 'at' : value < limit ? 'below' : 'above';
  if (subject.key !== headline && limitKey !== headline)
    return `${subject.label} is ${valueText}, ${side} ${theLimit}.`;

  const shown = showQuantity(value, subject, display);
  const gap = Math.abs(shown.value - showQuantity(limit, subject, display).value);
  const isSlight = gap < (shown.inTenths ? 0.05 : SLIGHT * Math.abs(shown.value));
  const size = isSlight ? 'Just' : printShown({ ...shown, value: gap }, gap < 100 ? 2 : 3);
  const distance = gap === 0 ? 'Right at' : `${size} ${side}`;
  return subject.key === headline
    ? `${distance} ${theLimit}.`
    : `${subject.label} is ${distance.replace(/^[A-Z]/, (initial) => initial.toLowerCase())} it.`;
}

/** It speaks of the likely range only where the scale draws the tick inside the band. */
function whyClose({ rule, value, limit }: LimitFinding, { rows: [headline], likely }: Case): string {
  const band = headline && likely[headline.key];
  const tick = rule.subject.key === headline?.key ? limit : value;
  return band && tick >= band.low && tick <= band.high
    ? 'That is inside the likely range.'
    : 'That is too close to rely on.';
}

export function limitFlag(found: LimitFinding, assessed: Case, display: Display): ResultFlag {
  const { rule, isNear, value, limit } = found;
  const { consequence } = rule;
  const finding = rule.finding ?? findingOf(found, assessed.rows[0]?.key, display);
  const doubt = assessed.asides.find(
    ({ outputKey }) => outputKey === limitKeyOf(found) || outputKey === rule.subject.key,
  );
  const sentences = [
    isNear
      ? whyClose(found, assessed)
      : typeof consequence === 'string'
        ? consequence
        : consequence(value, limit),
    ...(doubt ? [`That estimate is outside its ${doubt.range.kind} range.`] : []),
  ];
  const meaning = inUserUnits(sentences.join(' '), display);
  return {
    key: `${isNear ? 'near' : 'limit'}.${rule.id}`,
    kind: 'limit',
    heading: (isNear && rule.near?.heading) || rule.heading,
    finding,
    meaning,
    message: `${finding} ${meaning}`,
    quantityKey: rule.subject.key,
    inputKey: rule.input,
  };
}
