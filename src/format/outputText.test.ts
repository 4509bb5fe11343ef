import { evaluateForm } from '@/calc';
import { formOf } from '@tests/support/run';
import { logText } from './logText';
import { describeOutputs, printOutput } from './outputText';

function blowdown(fields) {
  const form = formOf('blowdown', { design: 1200, ...fields });
  const result = evaluateForm(form);
  const times = describeOutputs(form, result).filter(({ output }) => output.dimension === 'time');
  return { times, log: logText(form, result) };
}

// The time goes with the volume, and 500 ft³ takes about ten minutes.
test.each([
  [30, 's'],
  [100, 'min'],
  [10000, 'h'],
])(
  'the times of %d ft³, their likely range and the copied text are in %s, and the guideline’s in minutes',
  (volume, unit) => {
    const { times, log } = blowdown({ volume });
    expect(times.map(({ unitLabel }) => unitLabel)).toEqual([unit, unit, 'min']);
    expect(times[0].likely).toMatch(new RegExp(` ${unit}$`));
    expect(log).toContain(`Time to target: ${printOutput(times[0])}. ${times[0].likely}`);
  },
);

test.each([30, 10000])('a picked unit holds for %d ft³', (volume) => {
  const form = formOf('blowdown', { volume });
  const picked = { ...form, values: { ...form.values, 'result:min': { value: 'field', unit: 'min' } } };
  expect(describeOutputs(picked, evaluateForm(picked))[0].unit).toBe('min');
});
