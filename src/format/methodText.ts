import type { MethodDef, RangeKind, ValidityRange } from '@/domain/methodDef';
import { LIKELY_FITS } from '@/domain/studies';
import { inUserUnits, type Display } from './display';
import { conditionText, printLimit } from './flagText';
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

interface RangeText {
  label: string;
  /** "Published from 0.55 to 1" */
  limits: string;
  details: string[];
}

export function describeRange(range: ValidityRange, display: Display): RangeText {
  const [min, max] = [range.min, range.max].map((limit) =>
    limit === undefined ? undefined : printLimit(limit, range, display),
  );
  const span = min && max ? `from ${min} to ${max}` : min ? `down to ${min}` : `up to ${max}`;
  const beyond =
    min && max
      ? [`Under ${min}: ${range.below}`, `Over ${max}: ${range.above}`]
      : [range.below ?? range.above];
  return {
    label: range.label,
    limits: `${range.kind === 'published' ? 'Published' : 'Checked'} ${span}${conditionText(range.when ?? [], display)}`,
    details: [range.scope, ...beyond].flatMap((text) => (text ? inUserUnits(text, display) : [])),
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
