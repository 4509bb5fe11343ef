import { expectNear } from '@tests/support/expectNear';
import { DESCRIBED_CASES, NOT_DESCRIBED, typedZCases } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { orificeDischarge } from './orificeDischarge';

const VESSEL = {
  volume: 500,
  orifice: 0.75 / 12,
  cd: 0.85,
  p1: 1014.696,
  back: 14.696,
  t1: 80,
  sg: 0.65,
  k: 1.28,
  z: 0.85,
  typedZ: null,
  isVessel: true,
};
const discharge = (args) => runMethod(orificeDischarge, { ...VESSEL, ...args }).out;

test.each([
  [100, 572.3, 504.9],
  [0, 1182, 1192],
])('500 ft³ through 0.75 in, from 1000 to %d psig', (psig, isothermal, adiabatic) => {
  expectNear(discharge({}).timeTo(psig + 14.696, false), isothermal, 4e-4);
  expectNear(discharge({}).timeTo(psig + 14.696, true), adiabatic, 4e-4);
});

test.each([1014.696, 20])('the peak rate from %d psia is the gas lost in the first moment', (p1) => {
  const { peakFlow, timeTo } = discharge({ p1 });
  const scfLost = (500 * (0.001 / 14.696) * (519.67 / 539.67)) / 0.85;
  expectNear(peakFlow, (0.0864 * scfLost) / timeTo(p1 - 0.001, false), 1e-3);
});

const TAU_PER_FT3 =
  1 /
  (0.85 *
    (Math.PI / 4) *
    (0.75 / 12) ** 2 *
    (2 / 2.28) ** (2.28 / 0.56) *
    Math.sqrt((1.28 * 0.85 * 49720.07 * 539.67) / (0.65 * 28.9655)));

testRanges(
  orificeDischarge,
  VESSEL,
  [
    ['checked timeConstant from 2', (tau) => ({ volume: tau / TAU_PER_FT3 })],
    ['checked timeConstant to 21600 if isVesselWithNoPinhole', (tau) => ({ volume: tau / TAU_PER_FT3 })],
    `checked orifice from ${1 / 16 / 12} if isVessel`,
    'checked sg from 0.55 to 0.9',
    'checked p1 from 35 to 1515',
    'checked t1 from -20 to 140',
    'checked z from 0.65',
    'checked k from 1.1 to 1.41',
    'checked cd from 0.2',
    ...DESCRIBED_CASES,
    ...typedZCases('p1', 't1'),
  ],
  { ...NOT_DESCRIBED, isVessel: false },
);
