import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { dilutionPurge } from './dilutionPurge';

const AIR_FREEING = { volume: 500, c0: 20.9, cf: 5, impurity: null, vent: 14.696 };

test('500 ft³ from 20.9 to 5 vol%, with 3 % oxygen in the nitrogen', () => {
  expect(runMethod(dilutionPurge, { ...AIR_FREEING, impurity: 3 }).out.purgeVolume).toBeCloseTo(1096, 0);
});

testRanges(dilutionPurge, AIR_FREEING, ['checked cf from 0.01 if isTakenAsPure', 'checked vent to 2015'], {
  impurity: 0,
});
