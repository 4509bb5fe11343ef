import { DESCRIBED_CASES, degFAt, NOT_DESCRIBED, suttonPpc } from '@tests/support/gasStates';
import { solve, testRanges } from '@tests/support/testRanges';
import { correctedSutton, criticalsOf } from './correctedSutton';
import { kareemCompressibility } from './kareemZ';

test('hydrocarbons of gravity 0.6 with 10 % CO2 and 10 % H2S', () => {
  // Kay: 0.8 × 354.856 + 54.743 + 67.158 = 405.786 °R, and 0.8 × 667.152 + 106.999 + 130.518 = 771.239 psia.
  // Wichert and Aziz: e = 120 (0.2^0.9 − 0.2^1.6) + 15 (0.1^0.5 − 0.1^4) = 23.795 °R.
  const { tpc, ppc } = criticalsOf({ sg: 0.48 + 7.80907 / 28.9655, n2: 0, co2: 10, h2s: 10 });
  expect(tpc).toBeCloseTo(381.99, 2);
  expect(ppc).toBeCloseTo((771.239 * 381.991) / (405.786 + 0.09 * 23.795), 1);
});

const NONE = { n2: 0, co2: 0, h2s: 0 };
const pprFor = (z) => solve((ppr) => kareemCompressibility(1.2, ppr), z, 0.5, 2.5);

testRanges(
  correctedSutton,
  { ...NONE, sg: 0.65, pressure: 1000, temperature: 60, givesZ: true },
  [
    ...DESCRIBED_CASES,
    ['checked tpr from 1.15', (tpr) => ({ temperature: degFAt(tpr, 0.65) })],
    [
      'checked denseTpr from 1.25 when pressure over 700 when sg over 0.72',
      (tpr, pressure, sg) => ({ temperature: degFAt(tpr, sg), pressure, sg }),
    ],
    [
      'checked denseZ from 0.6 if givesZ',
      (z) => ({ temperature: degFAt(1.2, 0.65), pressure: pprFor(z) * suttonPpc(0.65) }),
    ],
    'checked pressure to 3000 if givesZ',
    'checked temperature from -40 to 250 if givesZ',
    [
      'published temperature from 40 when acidGas over 5 when ppr over 1',
      (temperature, co2, ppr) => ({
        temperature,
        co2,
        pressure: ppr * criticalsOf({ ...NONE, sg: 0.65, co2 }).ppc,
      }),
    ],
  ],
  { ...NOT_DESCRIBED, givesZ: false },
);
