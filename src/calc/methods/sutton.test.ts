import { degFAt, suttonPpc } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { solve, testRanges } from '@tests/support/testRanges';
import { kareemCompressibility } from './kareemZ';
import { sutton } from './sutton';

const STATE = { sg: 0.65, pressure: 1000, temperature: 60, givesZ: true };

test('gravity 0.65 at 1000 psia and 60 °F gives Z 0.80338', () => {
  const { tpr, ppr } = runMethod(sutton, STATE).out;
  expect(kareemCompressibility(tpr, ppr)).toBeCloseTo(0.80338, 5);
});

const pprFor = (z) => solve((ppr) => kareemCompressibility(1.2, ppr), z, 0.5, 2.5);

testRanges(
  sutton,
  STATE,
  [
    'checked sg from 0.55 to 0.9',
    ['checked tpr from 1.15', (tpr) => ({ temperature: degFAt(tpr, 0.65) })],
    [
      'checked denseTpr from 1.25 when pressure over 700 when sg over 0.72',
      (tpr, pressure, sg) => ({ temperature: degFAt(tpr, sg), pressure, sg }),
    ],
    [
      'checked denseZ from 0.6 if givesZ',
      (z) => ({ temperature: degFAt(1.2, 0.65), pressure: pprFor(z) * suttonPpc(0.65) }),
    ],
    'checked pressure to 3000 if givesZ',
    'checked temperature from -40 to 250 if givesZ',
  ],
  { givesZ: false },
);
