import { quantity } from '@/domain/measures';
import { describeScale, labelLines } from './scaleText';

function scaleOf(measure, unit, value, marks, likely) {
  const output = quantity('main', 'Estimate', measure);
  const result = {
    value,
    marks: Object.entries(marks).map(([label, at]) => ({ label, value: at, flagged: false })),
    likely: { main: likely },
    context: { atmosphere: 14.696 },
  };
  return describeScale(result, {
    output,
    label: 'Estimate',
    text: '−1.11',
    hasValue: true,
    unit,
    unitLabel: '°C',
  });
}

test('limits are placed in order and in proportion, and read in the headline’s unit', () => {
  const scale = scaleOf('temperature', 'degC', 30, { Hydrates: 50, MDMT: -50 }, { low: 25, high: 34 });
  expect(scale).toEqual({
    estimateAt: 80,
    band: { from: 75, to: 84 },
    limits: [
      { name: 'MDMT', reading: '−45.6 °C', at: 0, flagged: false },
      { name: 'Hydrates', reading: '10 °C', at: 100, flagged: false },
    ],
    description: 'Estimate −1.11 °C. Above the mark “MDMT −45.6 °C”. Below the mark “Hydrates 10 °C”.',
  });
});

test('a limit four degrees away is drawn near the estimate', () => {
  expect(scaleOf('temperature', 'degF', 30, { Ice: 34 })).toMatchObject({
    estimateAt: 45,
    limits: [{ at: 55 }],
  });
});

test('a speed is drawn from zero', () => {
  expect(scaleOf('speed', 'ft/s', 15, { Limit: 60 })).toMatchObject({
    estimateAt: 25,
    limits: [{ at: 100 }],
  });
});

test('there is no scale without a value or without a limit', () => {
  expect(scaleOf('speed', 'ft/s', null, { Limit: 60 })).toBeNull();
  expect(scaleOf('speed', 'ft/s', 15, {})).toBeNull();
});

test('labels that could push each other from under their ticks take a line each', () => {
  const linesAt = (...places) =>
    labelLines(places.map((at) => ({ at }))).map((line) => line.map(({ at }) => at));
  expect(linesAt(0, 100)).toEqual([[0, 100]]);
  expect(linesAt(60, 100)).toEqual([[60], [100]]);
  expect(linesAt(0, 1, 78, 100)).toEqual([
    [0, 78],
    [1, 100],
  ]);
});
