import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { tipMach } from './tipMach';

const TIP = { flow: 20, tip: 1, temperature: 60, sg: 0.65, k: 1.27, limit: 0.5, atmosphere: 14.696 };

test('the example of API RP 521', () => {
  const flow = ((100000 / 46.1) * 379.48276 * 24) / 1e6;
  const { out } = runMethod(tipMach, {
    ...TIP,
    flow,
    sg: 46.1 / 28.9655,
    temperature: 760 - 459.67,
    k: 1.1,
    tip: 1.5,
  });
  expect(out.mach).toBeCloseTo(0.199, 3);
  expect(out.massRate).toBeCloseTo(100000, 3);
});

const SONIC_MMSCFD = Math.sqrt((1.27 * 49720.07 * 519.67) / (0.65 * 28.9655)) * (Math.PI / 4) * 0.0864;

testRanges(tipMach, TIP, [
  'checked sg from 0.55',
  ['checked mach to 1', (mach) => ({ flow: mach * SONIC_MMSCFD })],
  'checked temperature from -150 to 500',
]);
