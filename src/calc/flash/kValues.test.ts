import { GAS_COMPONENTS } from '@/domain/gasComponents';
import { vapourFraction, wilsonLnK } from './kValues';

test('Wilson’s K is 1 at a component’s critical point, and follows its acentric factor at Tr 0.7', () => {
  for (const component of GAS_COMPONENTS) {
    const { pcPsia, tcR, omega } = component;
    expect(wilsonLnK(component, pcPsia, tcR)).toBeCloseTo(0, 12);
    // The acentric factor is defined by log10(Psat/Pc) = −1 − w there.
    expect(wilsonLnK(component, pcPsia * 10 ** (-1 - omega), 0.7 * tcR)).toBeCloseTo(0, 2);
  }
});

test.each([
  // For two components, V = −(z1 (K1 − 1) + z2 (K2 − 1)) / ((K1 − 1)(K2 − 1)).
  [3, 0.2, 0.375],
  [1.1, 0.2, 0],
  [9, 0.9, 1],
])('equal parts with K of %d and %d are %d vapour', (light, heavy, vapour) => {
  const shares = [light, heavy].map((k) => ({ z: 0.5, k }));
  expect(vapourFraction(shares, NaN, 1e-9)).toBeCloseTo(vapour, 9);
});
