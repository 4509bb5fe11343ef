import { TOOLS } from '../tools';
import { defineTool } from './defineTool';

test('a rule that names a later input fails at definition', () => {
  expect(() => defineTool(TOOLS.letdown)).not.toThrow();
  expect(() => defineTool({ ...TOOLS.letdown, inputs: [...TOOLS.letdown.inputs].reverse() })).toThrow(
    'A rule of "p2" names "p1", which must come before it',
  );
});
