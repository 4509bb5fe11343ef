import { TOOLS } from '@/calc/tools';
import { stepUnit } from './unitChip';

const inputOf = (tool, key) => TOOLS[tool].inputs.find((input) => input.key === key);
const CONTEXT = { atmosphere: 14.5, span: 6 };

test.each([
  ['methanol', 'depression', ['18', 'degF'], ['10', 'degC']],
  ['hydrate', 'temperature', ['32', 'degF'], ['0', 'degC']],
  ['hydrate', 'temperature', ['', 'degF'], ['', 'degC']],
  ['hydrate', 'pressure', ['600', 'psig'], ['614.5', 'psia']],
  ['hydrate', 'pressure', ['1,200', 'psig'], ['1,200', 'psia']],
  ['purge', 'cf', ['1,000', 'ppm'], ['1,000', 'ppm']],
  ['linefill', 'id', ['4,026', 'in'], ['102.26', 'mm']],
  ['vessel', 'level', ['914.4', 'mm'], ['50', '%']],
])('%s %s: %j becomes %j', (tool, key, [value, unit], next) => {
  expect(Object.values(stepUnit(inputOf(tool, key), { value, unit }, undefined, CONTEXT).entry)).toEqual(
    next,
  );
});

test('typed text that no longer matches the field is not converted from', () => {
  // 50 % became 3 ft in a 6 ft vessel, which is now 8 ft.
  const step = stepUnit(
    inputOf('vessel', 'level'),
    { value: '3', unit: 'ft' },
    { value: '50', unit: '%' },
    { ...CONTEXT, span: 8 },
  );
  expect(step.entry).toEqual({ value: '36', unit: 'in' });
});

test('a level skips % while the vessel’s height is unknown', () => {
  const step = stepUnit(inputOf('vessel', 'level'), { value: '304.8', unit: 'mm' }, undefined, {
    atmosphere: 14.5,
  });
  expect(step.entry).toEqual({ value: '1', unit: 'ft' });
});
