import { degFAt } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { kareemHeat } from './kareemHeat';

const CHILLER = { sg: 0.6, pressure: 800, gasIn: 60, gasOut: 0, isChiller: true };

test('gravity 0.6 at 1200 psia and 30 °F, worked from the equations apart from the engine', () => {
  expect(
    runMethod(kareemHeat, { ...CHILLER, pressure: 1200, gasIn: 30, gasOut: 30 }).out.meanCpOverR,
  ).toBeCloseTo(7.60921, 5);
});

test('the mean is taken at the middle of eight equal steps', () => {
  const at = (degF) => runMethod(kareemHeat, { ...CHILLER, gasIn: degF, gasOut: degF }).out.meanCpOverR;
  const sum = [5, 15, 25, 35, 45, 55, 65, 75].reduce((total, degF) => total + at(degF), 0);
  expect(runMethod(kareemHeat, { ...CHILLER, gasIn: 80 }).out.meanCpOverR).toBeCloseTo(sum / 8, 9);
});

testRanges(
  kareemHeat,
  CHILLER,
  [
    'checked sg from 0.55 to 0.62 if isChiller',
    ['checked outletTpr from 1.2 if isChiller', (tpr) => ({ gasOut: degFAt(tpr, 0.6) })],
    'checked pressure from 150 to 1215 if isChiller',
    'checked gasIn from 10 to 120 if isChiller',
    'checked gasOut from -35 if isChiller',
  ],
  { isChiller: false },
);
