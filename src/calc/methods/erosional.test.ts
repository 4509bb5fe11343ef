import { typedZCases } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { erosional } from './erosional';

const LINE = {
  flow: 20,
  id: 6.065 / 12,
  pressure: 814.696,
  temperature: 80,
  sg: 0.65,
  c: 100,
  z: 0.88,
  typedZ: null,
};

test('20 MMSCFD in 6.065 in at 800 psig and 80 °F, with Z 0.88', () => {
  expect(runMethod(erosional, LINE).out).toMatchObject({
    velocity: expect.closeTo(19.0, 1),
    erosional: expect.closeTo(57.6, 1),
  });
});

// At standard conditions a bore of 1 ft passes 0.0864 × π/4 MMSCFD for each ft/s.
const SONIC_MMSCFD = Math.sqrt((1.28 * 49720.07 * 519.67) / (0.65 * 28.9655)) * 0.0864 * (Math.PI / 4);

testRanges(erosional, LINE, [
  'published c to 250',
  'checked sg from 0.55',
  [
    'checked mach to 0.5',
    (mach) => ({ flow: mach * SONIC_MMSCFD, id: 1, pressure: 14.696, temperature: 60, z: 1 }),
  ],
  'checked temperature from -150 to 500',
  ...typedZCases('pressure', 'temperature'),
]);
