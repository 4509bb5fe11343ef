import { handedTo } from '@tests/support/handOver';
import { run } from '@tests/support/run';
import { expectOutputs, fieldsIn } from '@tests/support/tableRows';
import { testFieldErrors, testTrends } from '@tests/support/testTool';
import { readTable } from '../../../reference/table';

const SPANNED = {
  orientation: 'vertical',
  diameter: 4,
  length: 12,
  spanLow: [18, 'in'],
  spanHigh: [50, 'in'],
};

test('vessel.csv', () => {
  for (const row of readTable('vessel')) {
    const sizes = fieldsIn(row, { diameter: 'idFt', length: 'lengthTanTanFt', level: 'levelFt' });
    const result = run('vessel', { orientation: row.text('orientation'), heads: row.text('head'), ...sizes });
    expectOutputs(result, row, { liquid: 'liquidFt3', total: 'totalFt3', percentFull: 'percentFull' }, 1e-6);
  }
});

test('50 % of a span from 18 to 50 in is a height of 34 in, and 31.42 ft³', () => {
  expect(run('vessel', { ...SPANNED, level: [50, '%'] })).toMatchObject({
    value: expect.closeTo(31.42, 2),
    outputs: { height: expect.closeTo(34 / 12, 9) },
  });
});

test('without a span a percent is of the inside height, and a height ignores any span', () => {
  expect(
    run('vessel', { ...SPANNED, spanLow: '', spanHigh: '', level: [50, '%'] }).outputs.percentFull,
  ).toBeCloseTo(50, 9);
  expect(run('vessel', { ...SPANNED, level: 7 }).outputs.percentFull).toBeCloseTo(50, 9);
});

test.each([
  { diameter: [72, 'in'], level: [1828.8, 'mm'] },
  { diameter: [80, 'in'], level: [6.66667, 'ft'] },
  { orientation: 'vertical', heads: 'hemispherical', length: 0, level: [100, '%'] },
])('a vessel filled to the top is exactly full: %j', (fields) => {
  expect(run('vessel', fields).outputs).toMatchObject({
    percentFull: expect.closeTo(100, 9),
    vapour: expect.closeTo(0, 9),
  });
});

testFieldErrors('vessel', [
  [{ level: [72.01, 'in'] }, 'level', 'Must be at most 72 in, the inside height.'],
  [{ level: [100.1, '%'] }, 'level', 'Must be at most 100 %, the inside height.'],
  [{ spanLow: 1 }, 'spanHigh', /both ends/],
  [{ spanHigh: 5 }, 'spanLow', /both ends/],
  [{ spanLow: 2, spanHigh: 2 }, 'spanHigh', /above the 0 % height/],
  [{ spanLow: 1, spanHigh: 6.1 }, 'spanHigh', 'Must be at most 6 ft, the inside height.'],
  [{ spanLow: -1, spanHigh: 5 }, 'spanLow', 'Must be at least 0 ft.'],
]);

test('blowdown and purge get the total volume, whatever the level', () => {
  // π × 3² × (20 + 2) ft³
  const volume = ['622.035', 'ft3'];
  expect(handedTo('blowdown', 'vessel')).toEqual({ system: 'vessel', volume });
  expect(handedTo('purge', 'vessel', { level: 1 })).toEqual({ volume });
});

testTrends('vessel', [['level', 0, 6, 'rises']]);
