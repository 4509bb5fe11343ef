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

test.each([
  // 28.3168 m³ × 288.15 K/288.706 K.
  ['gasVolume', 'Mscf', 'standardVolume', 'e3m3', 0.0282624],
  // NIST SP 811: 1 gal/min is 6.309 020 E−02 L/s.
  ['liquidRate', 'gal/min', 'liquidRate', 'L/min', 3.785412],
  ['liquidRate', 'gal/min', 'liquidRate', 'bbl/d', 1440 / 42],
])('%s: 1 %s as a %s in %s', (category, from, dimension, to, expected) => {
  const { outputs, context } = run('converter', { category, [category]: [1, from] });
  expect(fromEngine(outputs[to], dimension, to, context)).toBeCloseTo(expected, 6);
});

test('lb/d, which holds for water only, is no general liquid rate', () => {
  const { rows } = run('converter', { category: 'liquidRate' });
  expect(rows.map(({ key }) => key)).not.toContain('lb/d');
  expect(run('converter', { category: 'liquidRate', liquidRate: [1, 'lb/d'] }).value).toBeNull();
});

testFieldErrors('converter', [
  [{ pressure: [-1.02, 'barg'] }, 'pressure', 'Must be at least −1.01325 barg (a perfect vacuum).'],
  [{ category: 'temperature', temperature: [-1, 'K'] }, 'temperature', /absolute zero/],
]);
