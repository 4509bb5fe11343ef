import type { MethodDef, RangeKind, ValidityRange } from '@/domain/methodDef';
import { LIKELY_FITS } from '@/domain/studies';
import { inUserUnits, type Display } from './display';
import { conditionText, printLimit, RANGE_KINDS } from './flagText';
import { groupsOf } from './groups';
import { studyDetail } from './studyText';

const RANGE_MEANINGS: Record<RangeKind, string> = {
  published: 'Published: stated for the method by its source or its usual references.',
  checked: 'Checked: this app’s own limit, from comparison with a reference or from engineering judgement.',
};

const NO_PUBLISHED_RANGE = 'No published range.';

function hasPublishedRange(method: MethodDef): boolean {
  return method.validity.some(({ kind }) => kind === 'published');
}

export function methodTitle({ name, variant }: MethodDef): string {
  return variant ? `${name} (${variant})` : name;
}

export function rangeLegend(method: MethodDef): string[] {
  const meanings = [...new Set(method.validity.map(({ kind }) => RANGE_MEANINGS[kind]))];
  return hasPublishedRange(method) ? meanings : [NO_PUBLISHED_RANGE, ...meanings];
}

export type Ranges = readonly [ValidityRange, ...ValidityRange[]];

/** The method's ranges, gathered by the quantity that they limit. */
export function rangesByQuantity({ validity }: MethodDef): Ranges[] {
  return groupsOf(validity, ({ label }) => label);
}

interface QuantityText {
  /** "Published from 0.55 to 1" */
  limits: string[];
  /** What goes wrong beyond each end. */
  details: string[];
}

/** Ranges of one kind that hold in the same cases are one span, between their tightest ends. */
function describeSpan(ranges: Ranges, display: Display): string {
  const [first] = ranges;
  const printEnd = (end: 'min' | 'max', pick: (...limits: number[]) => number): string | undefined => {
    const limit = pick(...ranges.flatMap((range) => range[end] ?? []));
    const owner = ranges.find((range) => range[end] === limit);
    return owner && printLimit(limit, owner, display);
  };
  const [min, max] = [printEnd('min', Math.max), printEnd('max', Math.min)];
  const span = min && max ? `from ${min} to ${max}` : min ? `down to ${min}` : `up to ${max}`;
  const scope = first.scope ? `. ${inUserUnits(first.scope, display)}` : '';
  return `${RANGE_KINDS[first.kind]} ${span}${conditionText(first.when ?? [], display)}${scope}`;
}

/** Each consequence once, after all the ends that have it: "Under 50 psia or over 5,000 psia: …". */
function describeBeyond(ranges: readonly ValidityRange[], display: Display): string[] {
  const endsOn = (
    side: string,
    end: 'min' | 'max',
    way: 'below' | 'above',
  ): { where: string; meaning: string }[] =>
    ranges.flatMap((range) => {
      const limit = range[end];
      return limit === undefined
        ? []
        : { where: `${side} ${printLimit(limit, range, display)}`, meaning: range[way] ?? '' };
    });
  const ends = [...endsOn('under', 'min', 'below'), ...endsOn('over', 'max', 'above')];
  const lines = groupsOf(ends, ({ meaning }) => meaning).map((same) => {
    const wheres = [...new Set(same.map(({ where }) => where))];
    const isOneEachWay = new Set(wheres.map((where) => where.split(' ')[0])).size === wheres.length;
    const places = isOneEachWay ? wheres.join(' or ') : 'beyond these';
    return `${places.charAt(0).toUpperCase()}${places.slice(1)}: ${inUserUnits(same[0].meaning, display)}`;
  });
  return lines.filter((line, at) => lines.findIndex((other) => other.startsWith(line)) === at);
}

export function describeQuantity(ranges: readonly ValidityRange[], display: Display): QuantityText {
  const spans = groupsOf(ranges, ({ kind, when, scope }) =>
    [kind, conditionText(when ?? [], display), scope].join(),
  );
  return {
    limits: spans.map((same) => describeSpan(same, display)),
    details: describeBeyond(ranges, display),
  };
}

export function describeAccuracy({ accuracy }: MethodDef, display: Display): string[] {
  if (accuracy.kind !== 'measured') return [accuracy.statement];
  return accuracy.studies.flatMap(studyDetail).map((line) => inUserUnits(line, display));
}

const WHAT_LIKELY_MEANS = [
  'A result’s likely range holds the reference answer in at least 95 of 100 cases like yours. So about one time in twenty, or less, the answer is outside it.',
  'It covers the method’s own error, and nothing else. A wrong input, such as a gauge reading, Cd or efficiency, is not in it. The references are computer models, not plant measurements.',
  'There is none outside the method’s ranges, or for a kind of case that was not measured.',
];

/** Empty for a method with no likely range. */
export function explainLikely({ accuracy }: MethodDef): readonly string[] {
  return accuracy.kind === 'measured' && accuracy.studies.some((id) => id in LIKELY_FITS)
    ? WHAT_LIKELY_MEANS
    : [];
}
