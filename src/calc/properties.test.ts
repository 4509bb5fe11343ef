import * as fc from 'fast-check';
import { buildForm } from '@/domain/form';
import { TOOL_LIST } from '@/calc/tools';
import { logText } from '@/format/logText';
import { anyCase, anySettings, between, typedCase } from '@tests/support/arbitraries';
import { expectNear } from '@tests/support/expectNear';
import { run } from '@tests/support/run';
import { evaluateTool, stepUnit } from './index';

const MAY_BE_NEGATIVE = {
  hydrateTemp: -459.67,
  t2: -459.67,
  t2s: -459.67,
  hydrateEstimate: -459.67,
  margin: -Infinity,
  drop: -Infinity,
  mu: -Infinity,
};
const turns = fc.integer({ min: 0, max: 29 });

describe.each(TOOL_LIST)('$id', (tool) => {
  test('gives a possible number or a reason, anywhere inside the hard limits', () => {
    fc.assert(
      fc.property(anyCase(tool), anySettings, turns, (drawn, settings, turn) => {
        const values = typedCase(tool, drawn, turn, settings.atmPressureKpa);
        const result = evaluateTool(tool.id, values, settings);
        const hasReason = result.error !== null || Object.keys(result.fieldErrors).length > 0;
        expect(result.value === null).toBe(hasReason);
        for (const [key, value] of Object.entries(result.outputs)) {
          expect(Number.isFinite(value ?? 0)).toBe(true);
          if (tool.id !== 'converter') expect(value ?? 0).toBeGreaterThanOrEqual(MAY_BE_NEGATIVE[key] ?? 0);
        }
        const shown = hasReason
          ? Object.values(result.fieldErrors).join()
          : logText(buildForm(tool, values, settings), result);
        expect(shown + result.flags.map(({ message }) => message)).not.toMatch(/NaN|Infinity|undefined|[{}]/);
      }),
    );
  });

  test('never throws, whatever is typed or stored', () => {
    const keys = fc.constantFrom('stray', ...[...tool.inputs, ...(tool.choices ?? [])].map(({ key }) => key));
    const text = fc.oneof(
      fc.string(),
      fc.double().map(String),
      fc.constantFrom('', 'constructor', 'psig', 'degF'),
    );
    fc.assert(
      fc.property(
        fc.dictionary(keys, fc.record({ value: text, unit: text })),
        anySettings,
        (values, settings) => {
          expect(evaluateTool(tool.id, values, settings).value).not.toBeNaN();
        },
      ),
    );
  });

  test('gives the same answer and flags in any units', () => {
    fc.assert(
      fc.property(anyCase(tool), anySettings, turns, (drawn, settings, turn) => {
        // Digits that close to vacuum or absolute zero do not survive being written in another unit.
        const hasOffset = ({ dimension }) => dimension === 'pressure' || dimension === 'temperature';
        fc.pre(tool.inputs.filter(hasOffset).every(({ key, min }) => (drawn.numbers[key] ?? 1) - min > 1e-4));
        const [a, b] = [0, turn].map((taps) =>
          evaluateTool(
            tool.id,
            typedCase(tool, drawn, taps, settings.atmPressureKpa),
            taps ? settings : { ...settings, unitSystem: 'field' },
          ),
        );
        expect(b.flags.map(({ key }) => key)).toEqual(a.flags.map(({ key }) => key));
        expect([b.error, Object.keys(b.fieldErrors)]).toEqual([a.error, Object.keys(a.fieldErrors)]);
        if (a.value !== null) expectNear(b.value, a.value, 1e-5);
      }),
    );
  });
});

test('a full cycle of any unit chip returns the typed text', () => {
  const inputs = fc.constantFrom(...TOOL_LIST.flatMap((tool) => tool.inputs));
  const text = fc.oneof(
    between(-1e4, 1e4).map(String),
    fc.constantFrom('4,026', '1 200', '+5.', '0', ''),
    fc.string(),
  );
  fc.assert(
    fc.property(inputs, text, turns, (input, value, turn) => {
      const typed = { value, unit: input.units[turn % input.units.length] };
      const context = { atmosphere: 13.2, span: 7 };
      const last = input.units.reduce((step) => stepUnit(input, step.entry, step.typed, context), {
        entry: typed,
      });
      expect(last.entry).toEqual(typed);
    }),
  );
});

const [UP, DOWN] = [1, -1];

test.each([
  ['hydrate', 'pressure', 200, 900, UP],
  ['hydrate', 'sg', 0.6, 0.75, UP],
  ['methanol', 'depression', 1, 24, UP],
  ['methanol', 'water', 0, 50, UP],
  ['methanol', 'lean', 40, 100, DOWN],
  ['glycol', 'depression', 1, 56, UP],
  ['glycol', 'lean', 50, 100, DOWN],
  ['glycol', 'rich', 36, 75, UP],
  ['letdown', 'p1', 400, 1500, DOWN],
  ['letdown', 't1', 50, 200, UP],
  ['letdown', 'p2', 0, 790, UP],
  ['letdown', 'sg', 0.56, 0.75, DOWN],
  ['expander', 'p2', 200, 800, UP],
  ['expander', 'efficiency', 70, 92, DOWN],
  ['expander', 't1', -60, 60, UP],
  ['blowdown', 'volume', 1, 1e4, UP],
  ['blowdown', 'orifice', 0.1, 6, DOWN],
  ['blowdown', 'target', 0, 990, DOWN],
  ['blowdown', 'p1', 110, 1500, UP],
  ['blowdown', 'cd', 0.6, 1, DOWN],
  ['purge', 'cf', 0.01, 20, DOWN],
  ['purge', 'volume', 1, 1e4, UP],
  ['propane', 'duty', 0, 20, UP],
  ['propane', 'evaporator', -40, 40, UP],
  ['propane', 'liquid', 0, 140, UP, 'circulation'],
  ['linefill', 'pressure', 0, 2000, UP, 'standard'],
  ['linefill', 'temperature', 0, 300, DOWN, 'standard'],
  ['vessel', 'level', 0, 6, UP],
  ['velocity', 'flow', 0, 50, UP],
  ['velocity', 'pressure', 200, 2000, DOWN],
  ['velocity', 'id', 4, 48, DOWN],
  ['flare', 'flow', 0, 40, UP],
  ['flare', 'tip', 9, 60, DOWN],
  ['gas', 'temperature', -40, 300, UP],
])('%s moves the right way with %s', (...[tool, key, low, high, direction, output]) => {
  const valueAt = (input) => {
    const result = run(tool, { [key]: input });
    expect(result.outOfRange).toEqual([]);
    return output ? result.outputs[output] : result.value;
  };
  const gap = (high - low) / 50;
  fc.assert(
    fc.property(between(low, high - gap), (input) => {
      expect(Math.sign(valueAt(input + gap) - valueAt(input))).toBe(direction);
    }),
    { numRuns: 50 },
  );
});

const PIPELINE = { sg: between(0.58, 0.75) };
const LINE = { ...PIPELINE, pressure: between(0, 1200), temperature: between(40, 140) };

test.each([
  ['hydrate', fc.record({ pressure: between(200, 900), sg: between(0.6, 0.75) })],
  [
    'letdown',
    between(300, 1200).chain((p1) =>
      fc.record({ ...PIPELINE, p1: fc.constant(p1), t1: between(60, 120), p2: between(50, p1 - 1) }),
    ),
  ],
  ['linefill', fc.record(LINE)],
  ['velocity', fc.record(LINE)],
  ['blowdown', fc.record({ ...PIPELINE, p1: between(101, 1200), t1: between(40, 140) })],
  [
    'expander',
    fc
      .record({
        p1: between(650, 1100),
        t1: between(-60, -10),
        ratio: between(2, 4),
        efficiency: between(75, 88),
        sg: between(0.59, 0.66),
      })
      .map(({ ratio, ...fields }) => ({ ...fields, p2: [(fields.p1 + 14.7) / ratio, 'psia'] })),
  ],
])('%s flags at most 5 percent of ordinary plant conditions', (tool, conditions) => {
  const results = fc.sample(conditions, 2000).map((fields) => run(tool, fields));
  expect(
    results.filter(({ value, outOfRange }) => value === null || outOfRange.length > 0).length,
  ).toBeLessThanOrEqual(100);
});
