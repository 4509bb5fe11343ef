import { handedTo } from '@tests/support/handOver';
import { run } from '@tests/support/run';
import { expectOutputs, fieldsIn } from '@tests/support/tableRows';
import { testFieldErrors, testSlips, testTrends } from '@tests/support/testTool';
import { vessel } from './vessel';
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

test.each([
  // π × 6² × 2 ft³, which is 40.3 bbl.
  ['vertical', 2, 226.195],
  ['vertical', 0, 0],
  ['vertical', 20, 2261.947],
  // A segment a quarter of the diameter deep is 0.195501 of the circle.
  ['horizontal', 3, 442.213],
])('a flat-ended 12 × 20 ft tank, %s, at %d ft holds %d ft³', (orientation, level, liquid) => {
  const { outputs } = run('vessel', { orientation, heads: 'flat', diameter: 12, length: 20, level });
  expect(outputs).toMatchObject({ liquid: expect.closeTo(liquid, 2), total: expect.closeTo(2261.947, 2) });
});

test.each([
  [120, ['Level in the transmitter’s span is 120 %; checked up to 100 %.']],
  [-10, ['Level in the transmitter’s span is −10.0 %; checked down to 0 %.']],
  [100, []],
  [0, []],
])('%d %% of a span raises %j', (percent, findings) => {
  expect(run('vessel', { ...SPANNED, level: [percent, '%'] }).flags).toMatchObject(
    findings.map((finding) => ({ finding, inputKey: 'level' })),
  );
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
  [{ heads: 'flat', length: 0 }, 'length', /flat heads/],
  [{ heads: 'flat', orientation: 'vertical', length: 0 }, 'length', /flat heads/],
  [{ spanLow: 1 }, 'spanHigh', /both ends/],
  [{ spanHigh: 5 }, 'spanLow', /both ends/],
  [{ spanLow: 2, spanHigh: 2 }, 'spanHigh', /above the 0 % height/],
  [{ spanLow: 1, spanHigh: 6.1 }, 'spanHigh', 'Must be at most 6 ft, the inside height.'],
  [{ spanLow: -1, spanHigh: 5 }, 'spanLow', 'Must be at least 0 ft.'],
]);

test('blowdown gets the vapour space, and purge the total volume', () => {
  // Half of π × 3² × (20 + 2) ft³, and all of it.
  expect(handedTo('blowdown', 'vessel')).toEqual({ system: 'vessel', volume: ['311', 'ft3'] });
  expect(handedTo('purge', 'vessel')).toEqual({ volume: ['622', 'ft3'] });
});

testTrends('vessel', [['level', 0, 6, 'rises']]);

testSlips('vessel', [
  ['inches typed as feet', { diameter: 48, length: 12 }, 'checked', 'diameter', { diameter: [48, 'in'] }],
  [
    'but not a storage sphere',
    { diameter: 48, length: 12, heads: 'hemispherical' },
    'checked',
    'diameter',
    { length: 0 },
  ],
]);

test('every height names its datum', () => {
  const heights = vessel.inputs.filter(({ withinSpan }) => withinSpan);
  expect(heights.map(({ label }) => label)).toEqual(
    Array(3).fill(expect.stringMatching('above lowest inside point')),
  );
});
