import * as fc from 'fast-check';
import { TOOL_LIST } from '@/calc/tools';
import { applyEdits } from '@/domain/edits';
import { entryOf } from '@/domain/form';
import { INITIAL_SETTINGS } from '@/domain/settings';

const CASES = TOOL_LIST.filter(({ inputs, hasSeparateCases }) => inputs.length > 0 && !hasSeparateCases);

test.each(CASES)('once $id is edited, a change of system moves its empty fields and nothing else', (tool) => {
  const edits = fc.array(fc.tuple(fc.constantFrom(...tool.inputs), fc.constantFrom('', '7')), {
    minLength: 1,
  });
  fc.assert(
    fc.property(edits, (typed) => {
      let values = {};
      for (const [{ key, defaultUnit }, value] of typed)
        values = applyEdits(tool, values, { [key]: { value, unit: defaultUnit } }, 'field');
      const under = (unitSystem) => ({
        values,
        inputs: tool.inputs,
        settings: { ...INITIAL_SETTINGS, unitSystem },
      });
      for (const input of tool.inputs) {
        const before = entryOf(under('field'), input);
        expect(entryOf(under('si'), input)).toMatchObject(
          before.value ? before : { value: '', unit: input.siUnit },
        );
      }
    }),
  );
});

test.each(CASES)('inputs of $id that share a key share their default and units too', ({ inputs }) => {
  for (const { key, defaults, units } of inputs)
    expect(inputs.find((input) => input.key === key)).toMatchObject({ defaults, units });
});
