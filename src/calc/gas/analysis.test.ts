import * as fc from 'fast-check';
import { between } from '@tests/support/arbitraries';
import { analysisOf, BUTANES_AS_ONE, WITH_ISOBUTANE } from './analysis';
import { describeGas } from './description';

const percents = (fields, heavyEnds) =>
  analysisOf(describeGas(fields), heavyEnds).map(({ z }) => Number((100 * z).toFixed(2)));

test('gravity 0.70, in mol% from methane to hexane, then N2 and CO2', () => {
  expect(percents({ sg: 0.7 }, BUTANES_AS_ONE)).toEqual([81.17, 10.02, 4.01, 1.7, 0.6, 0.3, 1.1, 1.1]);
});

test('gravity 0.70 with 16 % N2 and 0.5 % CO2', () => {
  const fields = { sg: 0.7, n2: 16, co2: 0.5 };
  expect(describeGas(fields).hydrocarbonGravity).toBeCloseTo(0.644, 3);
  expect(percents(fields, WITH_ISOBUTANE).slice(0, 3)).toEqual([73.95, 5.75, 2.3]);
});

test('the analysis totals 100 % and has the gravity asked for', () => {
  const amount = fc.option(between(0, 12));
  const fields = fc.oneof(
    fc.record({ sg: between(0.554, 1.3) }),
    fc.record({ sg: between(0.8, 1.2), n2: amount, co2: amount, h2s: amount }),
  );
  fc.assert(
    fc.property(fields, fc.constantFrom(BUTANES_AS_ONE, WITH_ISOBUTANE), (gas, heavyEnds) => {
      const parts = analysisOf(describeGas(gas), heavyEnds);
      expect(parts.reduce((sum, { z }) => sum + z, 0)).toBeCloseTo(1, 12);
      expect(parts.reduce((sum, { z, component }) => sum + z * component.molarMass, 0)).toBeCloseTo(
        28.9655 * gas.sg,
        9,
      );
    }),
  );
});

test('a lighter gas is methane, and a far heavier one has no analysis', () => {
  expect(percents({ sg: 0.065 }, BUTANES_AS_ONE)).toEqual([100]);
  expect(analysisOf(describeGas({ sg: 1.31 }), BUTANES_AS_ONE)).toBeNull();
});
