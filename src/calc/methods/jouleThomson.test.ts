import { degFAt } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { solve, testRanges } from '@tests/support/testRanges';
import { jouleThomson, tryCoefficient } from './jouleThomson';

const THROTTLE = { sg: 0.65, p1: 1000, t1: 80, p2: 300 };
const across = (args) => runMethod(jouleThomson, { ...THROTTLE, ...args });

test('1000 psia and 80 °F to 300 psia', () => {
  expect(across({}).out.t2).toBeCloseTo(33.661, 3);
});

test.each([
  [{}, true],
  [{ p1: 1500 }, true],
  [{ p1: 1501 }, false],
  [{ t1: 161 }, false],
  [{ sg: 0.54 }, false],
  [{ t1: 40 }, false],
  [{ t1: 40, p2: 900 }, true],
])('it suits %j: %s', (args, isSuited) => {
  expect(tryCoefficient({ ...THROTTLE, ...args }).isInRange).toBe(isSuited);
});

testRanges(jouleThomson, THROTTLE, [
  'checked sg from 0.55 to 0.9',
  ['checked inletTpr from 1.2', (tpr) => ({ t1: degFAt(tpr, 0.65) })],
  [
    'checked outletTpr from 1.2',
    (tpr) => ({ t1: solve((t1) => across({ t1 }).out.t2, degFAt(tpr, 0.65), 80, 0) }),
  ],
  [
    'checked inletTpr from 1.25 when p1 over 700 when sg over 0.72',
    (tpr, p1, sg) => ({ t1: degFAt(tpr, sg), p1, sg }),
  ],
  'checked t1 from 0 to 160',
  'checked p1 from 100 to 1500',
]);
