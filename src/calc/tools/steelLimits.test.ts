import { flagKeys, run } from '@tests/support/run';
import { testLimits } from '@tests/support/testTool';

const COLD_START = { p1: 850, t1: -10 };

test.each(['vessel', 'pipeline'])(
  'a %s blown down from 850 psig and −10 °F lets out gas near −108 °F',
  (system) => {
    const { outputs, flags } = run('blowdown', { ...COLD_START, system });
    expect(Math.abs(outputs.firstGas + 108)).toBeLessThan(2);
    expect(flags[0].message).toMatch(/^The first gas out is −10\d °F, below .*itself cools too/);
  },
);

test('the first gas out is Letdown’s outlet at the back pressure', () => {
  const start = { p1: 900, t1: 40, sg: 0.72, co2: 6, h2s: 3 };
  expect(run('blowdown', { ...start, back: 50 }).outputs.firstGas).toBe(
    run('letdown', { ...start, p2: 50 }).value,
  );
});

testLimits('blowdown', [
  [COLD_START, ['Colder than ordinary steel’s rating: t1']],
  [{ ...COLD_START, mdmt: -50 }, ['Below your MDMT: mdmt']],
  [{ ...COLD_START, mdmt: -150 }, []],
  [{ t1: 64 }, ['Close to ordinary steel’s rating: t1']],
]);

test('an empty MDMT reads "not checked" only while steel is not flagged', () => {
  expect(run('letdown').notes).toContain('Your MDMT: not checked.');
  const cold = run('letdown', { p1: 900, t1: 45, p2: 30 });
  expect(flagKeys(cold)).toContain('limit.coldSteel');
  expect(cold.notes.join()).not.toMatch('not checked');
});
