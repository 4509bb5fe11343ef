import { handedTo } from '@tests/support/handOver';
import { run } from '@tests/support/run';
import { testFieldErrors } from '@tests/support/testTool';

test('6 in Sch 40 has a bore of 6.065 in, and 28.89 in²', () => {
  const { outputs } = run('pipe', { nps: '6', schedule: '40' });
  expect([outputs.id * 12, outputs.area * 144]).toEqual([expect.closeTo(6.065, 9), expect.closeTo(28.89, 2)]);
});

testFieldErrors('pipe', [[{ nps: '22', schedule: '40' }, 'schedule', /listed/]]);

test('the bore goes to line fill, velocity, and blowdown as a pipeline', () => {
  const id = ['11.938', 'in'];
  const sent = ['linefill', 'velocity', 'blowdown'].map((to) => handedTo(to, 'pipe', { nps: '12' }));
  expect(sent).toEqual([{ id }, { id }, { id, system: 'pipeline' }]);
});
