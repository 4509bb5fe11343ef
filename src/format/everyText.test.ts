import * as fc from 'fast-check';
import { deliveriesFrom, evaluateForm } from '@/calc';
import { TOOL_LIST } from '@/calc/tools';
import { buildForm } from '@/domain/form';
import { anySettings } from '@tests/support/arbitraries';
import { formOf, valuesOf } from '@tests/support/run';
import { describeDeliveries } from './handOffText';
import { logText } from './logText';
import { describeOutputs } from './outputText';
import { describeScale } from './scaleText';
import { noteLines } from './statusText';

/** Everything that a screen prints of a result. */
function textsOf(form) {
  const result = evaluateForm(form);
  const outputs = describeOutputs(form, result);
  return [
    result.value === null ? result.flags.map(({ message }) => message) : logText(form, result),
    Object.values(result.fieldErrors),
    noteLines(form, result, outputs),
    outputs.flatMap(({ text, likely = '' }) => [text, likely]),
    JSON.stringify(describeScale(result, outputs[0]) ?? ''),
    describeDeliveries(deliveriesFrom(form, result), () => ({})).map(({ text }) => text),
  ]
    .flat()
    .join('\n');
}

test('a line 1e-100 ft long has a result that can be printed', () => {
  expect(textsOf(formOf('linefill', { length: '1e-100' }))).toMatch(/Likely \d\.\de-100 to \d\.\de-100 scf/);
});

const extreme = fc
  .tuple(
    fc.constantFrom('', '', '-'),
    fc.integer({ min: 1, max: 9 }),
    fc.oneof(fc.integer({ min: -324, max: 12 }), fc.integer({ min: -12, max: 12 })),
  )
  .map(([sign, digit, power]) => `${sign}${digit}e${power}`);

test.each(TOOL_LIST.filter(({ inputs }) => inputs.length > 0))(
  '$id prints short, sound text for numbers of any size',
  (tool) => {
    const choices = fc.record(
      Object.fromEntries(
        (tool.choices ?? []).map(({ key, options }) => [
          key,
          fc.constantFrom(...options.map(({ id }) => id)),
        ]),
      ),
    );
    const numbers = fc.dictionary(fc.constantFrom(...tool.inputs.map(({ key }) => key)), extreme, {
      minKeys: 1,
      maxKeys: 2,
    });
    fc.assert(
      fc.property(choices, numbers, anySettings, (chosen, typed, settings) => {
        const text = textsOf(buildForm(tool, valuesOf(tool.id, { ...chosen, ...typed }), settings));
        expect(text).not.toMatch(/NaN|Infinity|undefined|null|\{\w+:|[\d,.]{26}/);
      }),
    );
  },
);

test.each([
  ['letdown', 't1'],
  ['expander', 't1'],
  ['hydrate', 'temperature'],
  ['methanol', 'temperature'],
])('%s prints no temperature finer than a tenth, and ranges in whole degrees', (tool, key) => {
  fc.assert(
    fc.property(fc.integer({ min: -400, max: 1200 }), anySettings, (tenths, settings) => {
      const text = textsOf({ ...formOf(tool, { [key]: tenths / 10 }), settings });
      expect(text).not.toMatch(/\.\d\d+ °[FC](?!\/)|Likely (\S+\.\d to \S+|\S+ to \S+\.\d) °/);
    }),
    { numRuns: 200 },
  );
});
