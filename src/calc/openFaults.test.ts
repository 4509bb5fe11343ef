import { run } from '@tests/support/run';

test.each([
  ['expander', { p1: 1150, t1: 35, p2: 800, sg: 0.8 }, 't1'],
  ['letdown', { p1: 1150, t1: 58, p2: 1100, sg: 0.8 }, 't1'],
  ['linefill', { z: 0.65, sg: 0.065 }, 'sg'],
  ['blowdown', { p1: 1200, t1: 40, sg: 0.7 }, 'p1'],
])('%s %j has a checked flag on %s', (tool, fields, inputKey) => {
  expect(run(tool, fields).flags).toContainEqual(expect.objectContaining({ kind: 'checked', inputKey }));
});
