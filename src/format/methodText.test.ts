import { checked, GRAVITY, over, PRESSURE, published } from '@/calc/declare/ranges';
import { assess } from '@/calc/engine/assess';
import { standingIn } from '@/calc/engine/standing';
import { findMethod, METHOD_LIST } from '@/calc/methods';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { unitContext } from '@/domain/units';
import { formOf } from '@tests/support/run';
import { describeAccuracy, describeQuantity, rangesByQuantity } from './methodText';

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
  }
  const quantities = rangesByQuantity(method).map((ranges) => describeQuantity(ranges, display));
  expect(JSON.stringify(quantities.map(Object.values))).not.toMatch(/undefined|NaN|[{}]|°F|psi/);
  for (const texts of [...quantities.flatMap(({ limits, details }) => [limits, details])])
    expect([...new Set(texts)]).toEqual(texts);
  expect(quantities.flatMap(({ details }) => details).join('\n')).not.toMatch(/(under|over) [^:\n]* or \1 /i);
  expect(describeAccuracy(method, display).join()).toMatch(
    /\d+ points.*mean error is \d|exact|not measured/i,
  );
});

test('a quantity’s published and checked ends stand together, each kind between its tightest', () => {
  const ranges = [
    published(GRAVITY, { min: 0.55, max: 1, below: 'A.', above: 'B.' }),
    checked(GRAVITY, { min: 0.55, below: 'C.' }),
    checked(GRAVITY, { min: 0.59, max: 0.9, below: 'D.', above: 'E.' }),
    checked(GRAVITY, { max: 0.7, when: [over(PRESSURE, 14.696 + 145.038)], above: 'F.' }),
  ];
  expect(describeQuantity(ranges, display)).toEqual({
    limits: [
      'Published from 0.55 to 1',
      'Checked from 0.59 to 0.9',
      'Checked up to 0.7 when pressure is over 1,000 kPag',
    ],
    details: [
      'Under 0.55: A.',
      'Under 0.55: C.',
      'Under 0.59: D.',
      'Over 1: B.',
      'Over 0.9: E.',
      'Over 0.7: F.',
    ],
  });
});

test('ends with the same consequence share a line', () => {
  const range = checked(GRAVITY, { min: 0.55, max: 0.9, below: 'A.', above: 'A.' });
  expect(describeQuantity([range], display).details).toEqual(['Under 0.55 or over 0.9: A.']);
});

/** One quantity on a method's page, as opened from this case. */
function pageOf(tool, fields, methodId, label) {
  const form = formOf(tool, fields);
  const { runs, context } = assess(form);
  const ranges = findMethod(methodId).validity.filter((range) => range.label === label);
  const readings = runs.filter(({ method }) => method.id === methodId).map((run) => run.readings);
  return describeQuantity(standingIn(ranges, readings).bearing, { ...form, context });
}

test('a page opened from a case gives the limits that apply to it', () => {
  const inlet = (p1) => pageOf('letdown', { p1 }, 'soaveFlash', 'Inlet temperature').details;
  expect(inlet(800)).toEqual([expect.stringMatching(/^Under −10 °F or over 160 °F: /)]);
  expect(inlet(3000)).toEqual([expect.stringMatching(/^Under 60 °F or over 220 °F: /)]);
  expect(pageOf('letdown', {}, 'soaveFlash', 'Gas inlet temperature').limits).toEqual([]);
});

test('a limit is given in one unit throughout', () => {
  const text = JSON.stringify(pageOf('blowdown', {}, 'orificeDischarge', 'Time constant'));
  expect(text.match(/[\d,]+ (s|min)\b/g)).toEqual(['2 s', '360 min', '2 s', '360 min']);
});
