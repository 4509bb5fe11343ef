import { expectNear } from '@tests/support/expectNear';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { hammerschmidtGlycol, hammerschmidtMethanol } from './hammerschmidt';

const METHANOL = { depression: 20, water: 42, lean: 100, rich: null, temperature: null, hasTotal: true };
const GLYCOL = { ...METHANOL, lean: 80 };

test.each([
  ['methanol', hammerschmidtMethanol, METHANOL, 21.51, 14.53],
  ['glycol', hammerschmidtGlycol, GLYCOL, 34.69, 29.25],
])('%s: 20 °F on 1 bbl/d', (_, method, args, wtPct, rate) => {
  expect(runMethod(method, args).out).toMatchObject({
    wtPct: expect.closeTo(wtPct, 2),
    rate: expect.closeTo(rate, 2),
  });
});

test.each([
  [20, 966.6, 1024.1],
  [40, 934.7, 1051.4],
  [50, 915.6, 1064.5],
  [60, 894.4, 1076.5],
  [70, 871.5, 1088],
  [75, 859.15, 1093],
  [80, 846.8, 1098],
  [90, 820.4, 1107],
  [100, 791.7, 1113.3],
])('solutions of %d wt% weigh %d and %d kg/m³', (lean, methanol, glycol) => {
  const kgPerM3 = (method) => runMethod(method, { ...METHANOL, lean }).out.lbPerGal * 119.826427;
  expectNear(kgPerM3(hammerschmidtMethanol), methanol, 1e-6);
  expectNear(kgPerM3(hammerschmidtGlycol), glycol, 1e-6);
});

const needing = (wtPct, molarMass) => ({ depression: (2335 * wtPct) / (molarMass * (100 - wtPct)) });

testRanges(
  hammerschmidtMethanol,
  METHANOL,
  [
    ['published wtPct to 25 if hasTotal', (wtPct) => needing(wtPct, 32)],
    ['published wtPct to 25', (wtPct) => needing(wtPct, 32)],
    ['checked leanMargin from 5', (gap) => ({ ...needing(20, 32), lean: 20 + gap })],
  ],
  { hasTotal: false },
);

testRanges(
  hammerschmidtGlycol,
  { ...GLYCOL, temperature: 15 },
  [
    ['published wtPct to 60', (wtPct) => needing(wtPct, 62)],
    ['checked leanMargin from 5', (gap) => ({ rich: 80 - gap })],
    'checked lean to 85 if mayBeCold',
  ],
  { temperature: 15.001 },
);
