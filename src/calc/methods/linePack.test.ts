import { typedZCases } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { linePack } from './linePack';

const LINE = {
  id: 4.026 / 12,
  length: 1000,
  pressure: 514.696,
  temperature: 60,
  sg: 0.65,
  z: 0.92,
  typedZ: null,
};

test('1000 ft of 4.026 in at 500 psig and 60 °F, with Z 0.92', () => {
  expect(runMethod(linePack, LINE).out).toMatchObject({
    actual: expect.closeTo(88.405, 3),
    standard: expect.closeTo(3365.4, 1),
  });
});

testRanges(linePack, LINE, [
  'checked sg from 0.55',
  'checked temperature from -150 to 500',
  ...typedZCases('pressure', 'temperature'),
]);
