import { findPipe, PIPE_SCHEDULES, PIPE_SIZES } from '@/domain/pipeTable';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { readTable } from '../../../reference/table';
import { asmePipe } from './asmePipe';

test('pipe.csv, and no other row', () => {
  const rows = readTable('pipe');
  for (const row of rows) {
    const { od, wall, id, weight } = runMethod(asmePipe, {
      nps: row.text('nps'),
      schedule: row.text('schedule'),
    }).out;
    const inches = [od, wall, id, od - 2 * wall].map((ft) => (ft * 12).toFixed(3));
    expect(inches).toEqual(['odIn', 'wallIn', 'idIn', 'idIn'].map(row.text));
    expect(Math.abs(weight - row.number('weightLbPerFt'))).toBeLessThan(0.00501);
  }
  expect(rows).toHaveLength(360);
  expect(
    PIPE_SIZES.flatMap((nps) => PIPE_SCHEDULES.filter((schedule) => findPipe(nps, schedule))),
  ).toHaveLength(360);
});

test('pipes that tables often get wrong', () => {
  expect(findPipe('5', '10S').idIn).toBeCloseTo(5.295, 9);
  expect([findPipe('12', '40').wallIn, findPipe('12', 'STD').wallIn]).toEqual([0.406, 0.375]);
});

testRanges(asmePipe, { nps: '6', schedule: '40' }, []);
