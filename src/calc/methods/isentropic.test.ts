import { degFAt, DESCRIBED_CASES, NOT_DESCRIBED } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { isentropic } from './isentropic';

const EXPANSION = { p1: 900, t1: -30, p2: 300, efficiency: 85, k: 1.3, sg: 0.62 };

test('900 psia and −30 °F to 300 psia at 85 %', () => {
  expect(runMethod(isentropic, EXPANSION).out.t2).toBeCloseTo(-111.8, 1);
});

// With k = 1.25, a ratio of 32 halves the absolute temperature.
const leavingAt = (t2) => ({ k: 1.25, efficiency: 100, p1: 960, p2: 30, t1: 2 * t2 + 459.67 });

testRanges(
  isentropic,
  EXPANSION,
  [
    ['checked pressureRatio from 1.3 to 5', (ratio) => ({ p2: 900 / ratio })],
    'checked efficiency from 70 to 92',
    'checked p1 from 150 to 1415',
    'checked sg from 0.55 to 0.9',
    DESCRIBED_CASES[0],
    ['checked inletTpr from 1.05', (tpr) => ({ t1: degFAt(tpr, 0.62) })],
    [
      'checked inletTpr from 1.25 when p1 over 700 when sg over 0.72',
      (tpr, p1, sg) => ({ t1: degFAt(tpr, sg), p1, sg }),
    ],
    'checked k from 1.25 to 1.35',
    'checked t1 from -75 to 140',
    ['checked t2 from -160', leavingAt],
  ],
  NOT_DESCRIBED,
);
