import * as fc from 'fast-check';
import { strict as assert } from 'node:assert';
import { buildForm, isFilled } from '@/domain/form';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { fromEngine, unitContext } from '@/domain/units';
import { bannersOf } from '@/format/banners';
import { logText } from '@/format/logText';
import { anyCase, anySettings, between, typedCase } from '@tests/support/arbitraries';
import { flagKeys, formOf, run, SI } from '@tests/support/run';
import { assess } from './engine/assess';
import { evaluateForm, evaluateTool, stepUnit } from './index';
import { METHOD_LIST } from './methods';
import { TOOL_LIST } from './tools';

const turns = fc.integer({ min: 0, max: 29 });

/** Every combination of the side-by-side choices, and each option that brings inputs of its own. */
function modesOf({ choices = [], inputs }) {
  return choices.reduce(
    (modes, { key, options, picker, defaultOption }) => {
      const offered = options.filter(
        ({ id }) => !picker || id === defaultOption || inputs.some(({ shownFor }) => shownFor?.[key] === id),
      );
      return modes.flatMap((mode) => offered.map(({ id }) => ({ ...mode, [key]: id })));
    },
    [{}],
  );
}

// These run thousands of times, where node's assert is many times quicker than expect.
const ALWAYS = {
  'gives a possible number or a reason': ({ value, error, fieldErrors, outputs }, form) => {
    assert.equal(value === null, error !== null || Object.keys(fieldErrors).length > 0);
    for (const { key, dimension, anySign } of form.outputs) {
      const least = anySign ? -Infinity : dimension === 'temperature' ? -459.67 : 0;
      assert(Number.isFinite(outputs[key] ?? 0) && (outputs[key] ?? 0) >= least, key);
    }
  },
  'prints no raw value, and no Tpr or Ppr in a flag': (result, form) => {
    const shown = result.value === null ? Object.values(result.fieldErrors) : logText(form, result);
    const flags = result.flags.map(({ heading, message }) => `${heading} ${message}`);
    assert.doesNotMatch([shown, flags, result.notes].join(), /NaN|Infinity|undefined|[{}]/);
    assert.doesNotMatch([flags, result.notes].join(), /[TP]pr/);
  },
  'names only registered methods, and with no result only those that it then runs': (
    { methods, value },
    form,
  ) => {
    assert(methods.every((method) => METHOD_LIST.includes(method)));
    const declared = form.tool.picksMethod
      ? []
      : form.tool.methods(form.chosen, (key) => isFilled(form, key));
    if (value !== null) for (const method of declared) assert(methods.includes(method), method.id);
  },
  'has at most four constraints, none twice': ({ constraints }) => {
    assert(constraints.length <= 4 && new Set(constraints).size === constraints.length, constraints.join());
  },
  'has a likely range only around its estimate, and never under a range flag': ({
    likely,
    outputs,
    outOfRange,
  }) => {
    for (const [key, { low, high }] of Object.entries(likely))
      assert(
        outOfRange.length === 0 && outputs[key] !== null && low <= outputs[key] && outputs[key] <= high,
        key,
      );
  },
  'puts crossed limits before near ones, and those before range flags': ({ flags, outOfRange }) => {
    const ranks = flags.map(({ key, kind }) => (kind !== 'limit' ? 2 : Number(key.startsWith('near.'))));
    assert.deepEqual(ranks, [...ranks].sort());
    assert.equal(outOfRange.length, ranks.filter((rank) => rank === 2).length);
  },
  'shows every flag, in at most three banners': ({ flags }) => {
    const banners = bannersOf(flags);
    assert(banners.length <= 3 && banners.filter(({ kind }) => kind !== 'limit').length <= 1);
    for (const { finding } of flags)
      assert(
        banners.some(({ lines }) => lines.join().includes(finding)),
        finding,
      );
  },
  'gives each flag its own key, and marks only fields on show': ({ flags }, form) => {
    assert.equal(new Set(flags.map(({ key }) => key)).size, flags.length, flags.map(({ key }) => key).join());
    for (const { inputKey } of flags)
      assert(!inputKey || form.inputs.some(({ key }) => key === inputKey), inputKey);
  },
};

describe.each(TOOL_LIST.filter(({ methodId }) => methodId))('$id', (tool) => {
  test.each(modesOf(tool))('the defaults of %j raise no flag, in either unit system', (mode) => {
    for (const settings of [{}, SI])
      // A known water rate has no default: only the operator knows it.
      expect(run(tool.id, mode.waterFrom === 'rate' ? { ...mode, water: 1 } : mode, settings)).toMatchObject({
        value: expect.any(Number),
        flags: [],
        error: null,
      });
  });

  test('keeps the rules of a result, anywhere inside the hard limits', () => {
    fc.assert(
      fc.property(anyCase(tool), anySettings, turns, (drawn, settings, turn) => {
        const form = buildForm(tool, typedCase(tool, drawn, turn, settings.atmPressureKpa), settings);
        const result = evaluateForm(form);
        for (const check of Object.values(ALWAYS)) check(result, form);
      }),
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
        const outcome = (result) => [flagKeys(result), result.error, Object.keys(result.fieldErrors)];
        assert.deepEqual(outcome(b), outcome(a));
        assert(Math.abs(b.value - a.value) <= 1e-5 * Math.abs(a.value) + 1e-12);
      }),
    );
  });
});

test.each(TOOL_LIST)('$id never throws, whatever is typed or stored', (tool) => {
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
      (values, settings) => !Number.isNaN(evaluateTool(tool.id, values, settings).value),
    ),
  );
});

test('an input on the end of a range is inside it, in every unit', () => {
  const context = unitContext(INITIAL_SETTINGS.atmPressureKpa);
  const cases = TOOL_LIST.flatMap((tool) => modesOf(tool).map((mode) => ({ tool, mode }))).flatMap(
    ({ tool, mode }) => {
      const ranges = run(tool.id, mode).methods.flatMap(({ validity }) => validity);
      return formOf(tool.id, mode).inputs.flatMap((input) =>
        ranges.filter(({ key }) => key === input.key).map((range) => ({ tool, mode, input, range })),
      );
    },
  );
  const flagged = cases.flatMap(({ tool, mode, input: { key, dimension, units }, range }) =>
    [range.min ?? [], range.max ?? []].flat().flatMap((limit) =>
      units.flatMap((unit) => {
        const typed = { ...mode, [key]: [fromEngine(limit, dimension, unit, context), unit] };
        return assess(formOf(tool.id, typed)).outside.some((found) => found.range === range) ? typed : [];
      }),
    ),
  );
  expect(cases.length).toBeGreaterThan(50);
  expect(flagged).toEqual([]);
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
