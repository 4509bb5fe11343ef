import { METHOD_LIST } from '@/calc/methods';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { unitContext } from '@/domain/units';
import { describeAccuracy, describeRange } from './methodText';

const display = {
  values: {},
  inputs: [],
  settings: { ...INITIAL_SETTINGS, unitSystem: 'si' },
  context: unitContext(101.325),
};

test.each(METHOD_LIST)('$id says what goes wrong beyond each limit, and how wrong it is', (method) => {
  for (const range of method.validity) {
    expect([range.below, range.above].map(Boolean)).toEqual(
      [range.min, range.max].map((limit) => limit !== undefined),
    );
    const { limits, details } = describeRange(range, display);
    expect([limits, ...details].join()).not.toMatch(/undefined|NaN|[{}]|°F|psi/);
    expect(limits.toLowerCase().startsWith(range.kind)).toBe(true);
  }
  expect(describeAccuracy(method, display).join()).toMatch(
    /\d+ points.*mean error is \d|exact|not measured/i,
  );
});
