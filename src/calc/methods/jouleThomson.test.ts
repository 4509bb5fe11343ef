import { degFAt, suttonPpc } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { solve, testRanges } from '@tests/support/testRanges';
import { jouleThomson } from './jouleThomson';

const THROTTLE = { sg: 0.65, p1: 1000, t1: 80, p2: 300 };
const across = (args) => runMethod(jouleThomson, { ...THROTTLE, ...args });

test('1000 psia and 80 °F to 300 psia', () => {
  expect(across({}).out.t2).toBeCloseTo(33.661, 3);
});

test('there is no result under an inlet Tpr of 1.05, or over a Ppr of 15', () => {
  expect(across({ t1: degFAt(1.05, 0.65) }).refusal).toBeUndefined();
  expect(across({ t1: degFAt(1.049, 0.65) }).refusal).toMatch(/liquid/);
  expect(across({ p1: 15 * suttonPpc(0.65) }).refusal).toBeUndefined();
  expect(across({ p1: 15.01 * suttonPpc(0.65) }).refusal).toMatch(/inlet pressure/);
});

testRanges(jouleThomson, THROTTLE, [
  'checked sg from 0.55 to 0.9',
  ['checked inletTpr from 1.2', (tpr) => ({ t1: degFAt(tpr, 0.65) })],
  [
    'checked outletTpr from 1.2',
    (tpr) => ({ t1: solve((t1) => across({ t1 }).out.t2, degFAt(tpr, 0.65), 80, 0) }),
  ],
  'checked t1 from 0 to 160',
  'checked p1 from 100 to 2015',
]);
