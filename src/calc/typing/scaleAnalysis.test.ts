import * as fc from 'fast-check';
import { evaluateTool } from '@/calc';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { between } from '@tests/support/arbitraries';
import { analysis } from '@tests/support/gasStates';
import { formOf, run } from '@tests/support/run';
import { canScale, scaledAnalysis } from './scaleAnalysis';

const caseOf = (fields) => [formOf('gas', fields), run('gas', fields)];

test.each([
  [84.99, false],
  [85, true],
  [89.89, true],
  [89.9, false],
  [90.53, true],
  [95, true],
  [95.01, false],
])('%d %% methane with 10 %% ethane can be scaled: %s', (C1, isOffered) => {
  expect(canScale(...caseOf(analysis({ C1, C2: 10 })))).toBe(isOffered);
});

test('an analysis with a row that cannot be read is not scaled', () => {
  expect(canScale(...caseOf(analysis({ C1: 97, C2: '3..' })))).toBe(false);
});

test('a scaled analysis totals 100 and keeps its proportions and its examples', () => {
  fc.assert(
    fc.property(between(82, 92), (C1) => {
      const [form, result] = caseOf({ gas: 'mixture', C1 });
      const after = evaluateTool(
        'gas',
        { ...form.values, ...scaledAnalysis(form, result) },
        INITIAL_SETTINGS,
      );
      expect(after.total).toBeCloseTo(100, 2);
      expect(after.inputs.C1 / after.inputs.C2).toBeCloseTo(C1 / 6, 2);
      expect(after.examples).toContain('analysis');
    }),
  );
});
