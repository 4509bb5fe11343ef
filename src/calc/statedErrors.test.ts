import { formOf } from '@tests/support/run';
import { shareOf } from '@tests/support/tableRows';
import { readTable } from '../../reference/table';
import { fieldsOf, WIDE_TABLES } from '../../scripts/accuracy/wideTables';
import { assess } from './assess';

/** Estimate less reference, in °F or in percent, on the rows that carry each flag's sentence. */
function errorsBySentence(name, table) {
  const errors = new Map();
  for (const row of readTable(`wide/${name}`)) {
    const { outputs, rows, outside } = assess(formOf(table.tool, fieldsOf(table, row)));
    const [estimate, reference] = [outputs[table.output], row.number(table.reference)];
    if (estimate === null) continue;
    const error =
      rows[0].dimension === 'temperature' ? estimate - reference : 100 * (estimate / reference - 1);
    for (const { range, side } of outside)
      errors.set(range[side], [...(errors.get(range[side]) ?? []), error]);
  }
  return [...errors];
}

const FLAGGED = Object.entries(WIDE_TABLES).flatMap(([name, table]) => errorsBySentence(name, table));

const SIGNS = { high: 1, warm: 1, low: -1, cold: -1 };
/** "33 °F warm", "24 % low", "reads high, by up to 17 °F" */
const FIGURE =
  /(?<size>[\d.]+)(?:\}| %) (?<way>high|warm|low|cold)\b|(?<wayFirst>high|low), by up to \{difference:(?<sizeAfter>[\d.]+)/g;
const USUAL_WAY = /(?:mostly reads|usually) (high|low)/;

const figures = FLAGGED.flatMap(([sentence, errors]) =>
  [...sentence.matchAll(FIGURE)].map(({ groups: { size, way, wayFirst, sizeAfter } }) => ({
    sentence,
    errors,
    size: Number(size ?? sizeAfter),
    way: way ?? wayFirst,
  })),
);

test('the flags that state a figure are found', () => {
  expect(figures.length).toBeGreaterThanOrEqual(7);
});

test.each(figures)(
  '"$size $way" is the worst on the rows that say so: $sentence',
  ({ errors, size, way }) => {
    const worst = Math.max(...errors.map((error) => error * SIGNS[way]));
    expect(worst).toBeLessThan(size + 0.05);
    expect(worst).toBeGreaterThan(size - 1);
  },
);

test.each(FLAGGED.filter(([sentence]) => USUAL_WAY.test(sentence)))(
  'most rows err as it says: %s',
  (sentence, errors) => {
    const sign = SIGNS[sentence.match(USUAL_WAY)[1]];
    expect(shareOf(errors, (error) => error * sign > 0)).toBeGreaterThan(0.75);
  },
);

test('the hydrate flags never name only the safe direction', () => {
  const sentences = errorsBySentence('hydrate', WIDE_TABLES.hydrate).map(([sentence]) => sentence);
  expect(
    sentences.filter((sentence) => /\bhigh\b/.test(sentence) && !/\blow\b|either way/.test(sentence)),
  ).toEqual([]);
});
