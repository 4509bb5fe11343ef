import { TOOLS, type ToolId } from '@/calc/tools';
import type { FlagKind } from '@/domain/result';
import { run, type Fields } from './run';

/** Each case has this one field error, and no value. */
export function testFieldErrors(
  tool: ToolId,
  cases: readonly [Fields, key: string, message: string | RegExp][],
): void {
  test.each(cases)('%j is an error on %s', (fields, key, message) => {
    const result = run(tool, fields);
    expect(result).toMatchObject({ value: null, error: null });
    expect(result.methodId).toEqual(TOOLS[tool].picksMethod ? null : expect.any(String));
    expect(result.fieldErrors).toEqual({ [key]: expect.stringMatching(/./) });
    expect(result.fieldErrors[key]).toMatch(message);
  });
}

/** Each case has a flag and a reason in place of a number that would be nonsense. */
export function testNoResult(tool: ToolId, cases: readonly [Fields, FlagKind][]): void {
  test.each(cases)('%j has no result, and a %s flag', (fields, kind) => {
    const result = run(tool, fields);
    expect(result).toMatchObject({ value: null, error: expect.stringMatching(/^No result/), likely: {} });
    expect(result.flags.map((flag) => flag.kind)).toContain(kind);
  });
}

/** Each case raises a range flag on this quantity, which marks this field. */
export function testMarks(
  tool: ToolId,
  cases: readonly [Fields, quantity: string, input: string | null][],
): void {
  test.each(cases)('%j flags %s, and marks %s', (fields, quantity, input) => {
    const flags = run(tool, fields).flags.filter(
      ({ kind, quantityKey }) => kind !== 'limit' && quantityKey === quantity,
    );
    expect([...new Set(flags.map(({ inputKey }) => inputKey ?? null))]).toEqual([input]);
  });
}

/** Each case raises just these plant limits, in order, as "heading: marked field". */
export function testLimits(tool: ToolId, cases: readonly [Fields, string[]][]): void {
  test.each(cases)('%j raises the limits %j', (fields, expected) => {
    const { value, flags } = run(tool, fields);
    const limits = flags.filter(({ kind }) => kind === 'limit');
    expect(limits.map(({ heading, inputKey }) => `${heading}: ${inputKey}`)).toEqual(expected);
    expect(value).toEqual(expect.any(Number));
  });
}

/** Each slip raises a flag of this kind on this field. With `neighbour` typed over it, there is no flag at all. */
export function testSlips(
  tool: ToolId,
  cases: readonly [name: string, slip: Fields, FlagKind, input: string, neighbour: Fields][],
): void {
  test.each(cases)('slip: %s', (...[, slip, kind, inputKey, neighbour]) => {
    expect(run(tool, slip).flags).toContainEqual(expect.objectContaining({ kind, inputKey }));
    expect(run(tool, { ...slip, ...neighbour })).toMatchObject({ value: expect.any(Number), flags: [] });
  });
}

export function testNamedMethods(tool: ToolId, cases: readonly [Fields, string[]][]): void {
  test.each(cases)('%j names %j', (fields, methodIds) => {
    expect(run(tool, fields)).toMatchObject({ methodId: methodIds[0], methodIds });
  });
}

const STEPS = 50;

/** The headline, or another output, moves one way all along an input's unflagged span. */
export function testTrends(
  tool: ToolId,
  cases: readonly [input: string, from: number, to: number, 'rises' | 'falls', output?: string][],
): void {
  test.each(cases)('as %s goes from %d to %d the result %s', (...[input, from, to, trend, output]) => {
    const results = Array.from({ length: STEPS + 1 }, (_, at) =>
      run(tool, { [input]: from + ((to - from) * at) / STEPS }),
    );
    const values = results.map((result) => (output ? result.outputs[output] : result.value) ?? NaN);
    const moves = values.slice(1).map((value, at) => Math.sign(value - Number(values[at])));
    expect(moves).toEqual(Array(STEPS).fill(trend === 'rises' ? 1 : -1));
    expect(results.flatMap(({ outOfRange }) => outOfRange)).toEqual([]);
  });
}
