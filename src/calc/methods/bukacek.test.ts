import { expectNear } from '@tests/support/expectNear';
import { DESCRIBED_CASES, NOT_DESCRIBED } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { bukacek } from './bukacek';

const COOLING = { sg: 0.9, inletPressure: 1000, inletTemp: 100, pressure: 900, temperature: 40 };

test.each([
  [1000, 100, 60.4],
  [900, 40, 9.748],
  [500, 20, 6.955],
])('gas at %d psia and %d °F holds %d lb/MMscf', (inletPressure, inletTemp, held) => {
  expectNear(runMethod(bukacek, { ...COOLING, inletPressure, inletTemp }).out.held, held, 1e-4);
});

test('what the cold gas cannot hold condenses, and warming takes none back', () => {
  expect(runMethod(bukacek, COOLING).out.condenses).toBeCloseTo(60.4 - 9.748, 1);
  expect(runMethod(bukacek, { ...COOLING, temperature: 120 }).out.condenses).toBe(0);
});

/** 6.5 % H2S and 10 % CO2 count as a tenth of the pressure. */
const acid = (psia, inletTemp = 200) => ({ h2s: 6.5, co2: 10, inletPressure: 10 * psia, inletTemp });

testRanges(
  bukacek,
  COOLING,
  [
    'published inletTemp from 60 to 460',
    ['checked acidPressure to 150 when inletTemp under 110 if isDescribed', acid],
    ['checked acidPressure to 190 when inletTemp under 160 if isDescribed', acid],
    ['checked acidPressure to 400 if isDescribed', acid],
    ...DESCRIBED_CASES.filter(([name]) => /co2|h2s/.test(name)),
  ],
  NOT_DESCRIBED,
);
