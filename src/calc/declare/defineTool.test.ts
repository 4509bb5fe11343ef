import { TOOLS } from '../tools';
import { defineTool } from './defineTool';

test('a rule that names a later input fails at definition', () => {
  expect(() => defineTool(TOOLS.letdown)).not.toThrow();
  expect(() => defineTool({ ...TOOLS.letdown, inputs: [...TOOLS.letdown.inputs].reverse() })).toThrow(
    'A rule of "p2" names "p1", which must come before it',
  );
});

test.each(['p1', 'water'])('a second field with the key %s fails at definition', (key) => {
  const { inputs } = TOOLS.letdown;
  expect(() => defineTool({ ...TOOLS.letdown, inputs: [...inputs, { ...inputs[0], key }] })).toThrow(
    `Two fields have the key "${key}"`,
  );
});
