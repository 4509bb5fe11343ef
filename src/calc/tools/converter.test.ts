import { fromEngine } from '@/domain/units';
import { run } from '@tests/support/run';
import { testFieldErrors } from '@tests/support/testTool';

test('1000 psig is restated in each unit of pressure', () => {
  const { outputs, context } = run('converter', { pressure: 1000 });
  const shown = (unit) => fromEngine(outputs[unit], 'pressure', unit, context);
  expect(['psia', 'kPag'].map(shown)).toEqual([expect.closeTo(1014.696, 3), expect.closeTo(6894.757, 3)]);
});

test('a negative flow converts, with the note on contract bases', () => {
  expect(run('converter', { category: 'flow', flow: -1 })).toMatchObject({
    value: -1,
    constraints: [expect.stringMatching('14.73 psia')],
  });
});

testFieldErrors('converter', [
  [{ pressure: [-1.02, 'barg'] }, 'pressure', 'Must be at least −1.01325 barg (a perfect vacuum).'],
  [{ category: 'temperature', temperature: [-1, 'K'] }, 'temperature', /absolute zero/],
]);
