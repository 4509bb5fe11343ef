import { findPipe, PIPE_SCHEDULES, PIPE_SIZES } from '@/domain/pipeTable';
import { fromEngine, toEngine, unitContext } from '@/domain/units';
import { expectNear } from '@tests/support/expectNear';
import { run } from '@tests/support/run';
import { readTable } from '../../reference/table';
import { blowdownFields } from '../../scripts/accuracy/points';

const pick = (row, columns) =>
  Object.fromEntries(Object.entries(columns).map(([key, column]) => [key, row.number(column)]));

function expectOutputs(result, row, columns, share) {
  for (const [key, expected] of Object.entries(pick(row, columns)))
    expectNear(result.outputs[key], expected, share);
}

const atmosphereOf = (row) => ({ atmPressureKpa: row.number('atmKpa') });
const hasLimitFlag = ({ flags }) => Number(flags.some(({ kind }) => kind === 'limit'));

test('vessel.csv', () => {
  for (const row of readTable('vessel')) {
    const sizes = pick(row, { diameter: 'idFt', length: 'lengthTanTanFt', level: 'levelFt' });
    const result = run('vessel', { orientation: row.text('orientation'), heads: row.text('head'), ...sizes });
    expectOutputs(result, row, { liquid: 'liquidFt3', total: 'totalFt3', percentFull: 'percentFull' }, 1e-6);
  }
});

test('linefill.csv', () => {
  for (const row of readTable('linefill')) {
    const fields = pick(row, {
      id: 'idIn',
      length: 'lengthFt',
      pressure: 'psig',
      temperature: 'tempF',
      z: 'z',
    });
    const result = run('linefill', fields, atmosphereOf(row));
    expectOutputs(result, row, { actual: 'actualFt3', standard: 'scf' }, 2e-4);
    expectNear(
      fromEngine(result.outputs.standard, 'standardVolume', 'Sm3', result.context),
      row.number('sm3'),
      2e-4,
    );
  }
});

test('velocity.csv', () => {
  for (const row of readTable('velocity')) {
    const columns = {
      flow: 'mmscfd',
      id: 'idIn',
      pressure: 'psig',
      temperature: 'tempF',
      z: 'z',
      sg: 'sg',
      c: 'c',
    };
    const result = run('velocity', pick(row, columns), atmosphereOf(row));
    expectOutputs(
      result,
      row,
      { velocity: 'velocityFtS', erosional: 'erosionalFtS', maxFlow: 'mmscfdAtErosional' },
      2e-4,
    );
    expect(hasLimitFlag(result)).toBe(row.number('overErosional'));
  }
});

test('flare.csv', () => {
  for (const row of readTable('flare')) {
    const fields = pick(row, {
      flow: 'mmscfd',
      tip: 'tipIdIn',
      temperature: 'tempF',
      k: 'k',
      limit: 'machLimit',
    });
    const result = run('flare', { ...fields, sg: row.number('molarMass') / 28.9655 }, atmosphereOf(row));
    expectOutputs(
      result,
      row,
      { mach: 'mach', velocity: 'velocityFtS', massRate: 'lbPerH', maxFlow: 'mmscfdAtLimit' },
      2e-4,
    );
    expect([hasLimitFlag(result), result.outOfRange.length]).toEqual([
      row.number('overLimit'),
      row.number('sonic'),
    ]);
  }
});

test('blowdown.csv', () => {
  for (const row of readTable('blowdown')) {
    const result = run('blowdown', blowdownFields(row));
    expectOutputs(result, row, { time: 'exact_isothermal_s', otherTime: 'exact_adiabatic_s' }, 1e-3);
  }
});

test('pipe.csv, and no other row', () => {
  const rows = readTable('pipe');
  for (const row of rows) {
    const { outputs } = run('pipe', { nps: row.text('nps'), schedule: row.text('schedule') });
    const inches = [outputs.od, outputs.wall, outputs.id, outputs.od - 2 * outputs.wall].map((ft) =>
      (ft * 12).toFixed(3),
    );
    expect(inches).toEqual(['odIn', 'wallIn', 'idIn', 'idIn'].map(row.text));
    expect(Math.abs(outputs.weight - row.number('weightLbPerFt'))).toBeLessThan(0.00501);
  }
  expect(rows).toHaveLength(360);
  expect(
    PIPE_SIZES.flatMap((nps) => PIPE_SCHEDULES.filter((schedule) => findPipe(nps, schedule))),
  ).toHaveLength(360);
});

test('pipes that tables often get wrong', () => {
  expect(findPipe('5', '10S').idIn).toBeCloseTo(5.295, 9);
  expect([findPipe('12', '40').wallIn, findPipe('12', 'STD').wallIn]).toEqual([0.406, 0.375]);
  expect(run('pipe', { nps: '22', schedule: '40' })).toMatchObject({
    value: null,
    fieldErrors: { schedule: expect.any(String) },
  });
});

const UNIT_IDS = { C: 'degC', F: 'degF', R: 'degR', USgal: 'gal', Impgal: 'impGal', 'lb/USgal': 'lb/gal' };

function unitOf(row, end) {
  const name = row.text(`${end}Unit`);
  if (row.text('category') === 'temperatureDifference') return 'CK'.includes(name) ? 'degC' : 'degF';
  return UNIT_IDS[name] ?? (name === 'atm' ? name : name + row.text(`${end}Basis`).slice(0, 1));
}

test('units.csv', () => {
  for (const row of readTable('units')) {
    const [dimension, context] = [row.text('category'), unitContext(row.number('atmKpa'))];
    const inEngine = toEngine(row.number('value'), dimension, unitOf(row, 'from'), context);
    expectNear(fromEngine(inEngine, dimension, unitOf(row, 'to'), context), row.number('expected'), 1e-4);
  }
});
