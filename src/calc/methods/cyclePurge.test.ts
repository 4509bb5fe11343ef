import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { cyclePurge } from './cyclePurge';

const TO_A_HEADER = { volume: 622, c0: 100, cf: 0.5, impurity: null, charge: 44.696, vent: 19.696 };

test('622 ft³ from 100 to 0.5 vol%, charged to 30 psig and vented to 5', () => {
  expect(runMethod(cyclePurge, TO_A_HEADER).out).toMatchObject({
    cycles: 7,
    residual: expect.closeTo(0.323, 3),
    nitrogen: expect.closeTo(7407, 0),
  });
});

test('oxygen in the nitrogen is a floor that each cycle closes on', () => {
  // 21 % over a floor of 3 falls by thirds to 9, 5 and 3.67 %.
  const { out } = runMethod(cyclePurge, { ...TO_A_HEADER, c0: 21, cf: 4, impurity: 3, charge: 45, vent: 15 });
  expect(out).toMatchObject({ cycles: 3, residual: expect.closeTo(3 + 2 / 3, 9) });
});

testRanges(cyclePurge, TO_A_HEADER, ['checked cf from 0.01 if isTakenAsPure', 'checked charge to 2015'], {
  impurity: 0,
});
