import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { latentHeat } from './latentHeat';

const CHILLER = { duty: 1e6, evaporator: -40, liquid: 100 };

test('1 MMBtu/h at −40 °F from liquid at 100 °F', () => {
  expect(runMethod(latentHeat, CHILLER).out).toMatchObject({
    boiloff: expect.closeTo(5493, 0),
    circulation: expect.closeTo(10211, 0),
    chillerPressure: expect.closeTo(16.1, 1),
  });
});

testRanges(latentHeat, CHILLER, ['checked liquid to 140']);
