import * as fc from 'fast-check';
import { between } from '@tests/support/arbitraries';
import { typicalGas } from './typicalGas';

test('gravity 0.70, in mol% from methane to hexane, then N2 and CO2', () => {
  const percents = typicalGas(0.7).parts.map(({ z }) => Number((100 * z).toFixed(2)));
  expect(percents).toEqual([81.17, 10.02, 4.01, 1.7, 0.6, 0.3, 1.1, 1.1]);
});

test('the analysis totals 100 % and has the gravity asked for', () => {
  fc.assert(
    fc.property(between(0.554, 1.3), (sg) => {
      const { parts } = typicalGas(sg);
      expect(parts.every(({ z }) => z >= 0)).toBe(true);
      expect(parts.reduce((sum, { z }) => sum + z, 0)).toBeCloseTo(1, 12);
      expect(parts.reduce((sum, { z, component }) => sum + z * component.molarMass, 0)).toBeCloseTo(
        28.9655 * sg,
        9,
      );
    }),
  );
});

test('a lighter gas is methane, and a far heavier one has no analysis', () => {
  expect(typicalGas(0.065).parts[0].z).toBe(1);
  expect(typicalGas(1.31)).toBeNull();
});
