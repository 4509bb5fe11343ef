import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { nielsenBucklin } from './nielsenBucklin';

test.each([
  [25, 27.45],
  [50, 45.57],
])('%d °F needs %d wt%', (depression, strength) => {
  expect(runMethod(nielsenBucklin, { depression, lean: 100 }).out.strength).toBeCloseTo(strength, 2);
});

const needing = (wtPct) => ({ depression: 129.6 * Math.log(1 + (wtPct / (100 - wtPct)) * (18.015 / 32.04)) });

testRanges(nielsenBucklin, { depression: 30, lean: 100 }, [
  ['checked strength to 50', needing],
  ['checked leanMargin from 5', (gap) => ({ ...needing(40), lean: 40 + gap })],
]);
