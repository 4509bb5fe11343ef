import { virialSlope } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { virialZ } from './virialZ';

const PROPANE = {
  tpc: 665.8,
  ppc: 616.58,
  tpr: 519.67 / 665.8,
  ppr: 50 / 616.58,
  omega: 0.1521,
  isLiquid: false,
  saturation: null,
};

test('propane at 50 psia and 60 °F', () => {
  expect(runMethod(virialZ, PROPANE).out.z).toBeCloseTo(0.93795, 5);
});

const giving = (z, tpr = 1) => ({ tpr, ppr: (z - 1) / virialSlope(tpr), omega: 0 });

test('a vapour that would have a Z under 0.70 is taken for a liquid', () => {
  expect(runMethod(virialZ, { ...PROPANE, ...giving(0.7001) }).refusal).toBeUndefined();
  expect(runMethod(virialZ, { ...PROPANE, ...giving(0.6999) })).toMatchObject({
    out: { z: NaN, liquidTpr: 1 },
    refusal: expect.stringMatching(/liquid/),
  });
});

testRanges(
  virialZ,
  PROPANE,
  [
    ['checked z from 0.85', giving],
    ['checked liquidTpr from 1.05', (tpr) => ({ tpr, isLiquid: true })],
    ['checked liquidTpr from 1.05 if isLiquid', (tpr) => ({ tpr, isLiquid: true })],
  ],
  { isLiquid: false },
);
