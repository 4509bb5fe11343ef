import { evaluateTool } from '@/calc';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { valuesOf } from '@tests/support/run';
import { migrate } from './migrate';

const SI_CASE = {
  pressure: [4000, 'kPag'],
  temperature: [6, 'degC'],
  sg: 0.65,
  flow: [140, 'e3m3/d'],
  water: [160, 'L/d'],
};

describe.each(['methanol', 'glycol'])('%s', (tool) => {
  const opened = (format, fields, system) => migrate(tool, format, valuesOf(tool, fields), system);

  test.each([
    [{ inletTemp: [30, 'degC'] }, 'gas'],
    [{ inletTemp: ['', 'degC'] }, 'rate'],
    [{}, 'rate'],
  ])('a format 2 row with %j opens as %s, with the same fields and units, all typed', (more, waterFrom) => {
    const values = opened(2, { ...SI_CASE, ...more }, 'field');
    const { water, ...line } = SI_CASE;
    const key = waterFrom === 'gas' ? 'freeWater' : 'water';
    expect(values).toEqual(valuesOf(tool, { ...line, ...more, waterFrom, [key]: water }));
    expect(evaluateTool(tool, values, INITIAL_SETTINGS)).toMatchObject({
      value: expect.any(Number),
      examples: tool === 'glycol' ? ['lean glycol strength'] : [],
    });
  });

  test('a missing field takes its old default, in the units of the system in use', () => {
    expect(opened(2, { lean: 90 }, 'si')).toEqual(
      valuesOf(tool, { ...SI_CASE, lean: 90, waterFrom: 'rate' }),
    );
    expect(opened(2, { lean: 90 }, 'field').water).toEqual({ value: '1', unit: 'bbl/d' });
    expect(opened(1, { lean: 90 }, 'si')).toMatchObject({
      depression: { value: '11', unit: 'degC' },
      flow: { value: '' },
    });
    expect(opened(1, { lean: 90 }, 'field').depression).toEqual({ value: '20', unit: 'degF' });
  });

  test('a row that counted no water asks for it, in place of a dose of nothing', () => {
    const { value, fieldErrors } = evaluateTool(tool, opened(2, { water: 0 }, 'field'), INITIAL_SETTINGS);
    expect([value, Object.keys(fieldErrors)]).toEqual([null, ['water']]);
  });

  test.each([
    [{ water: 5 }, { freeWater: 5 }],
    [
      { waterFrom: 'gas', water: 5 },
      { waterFrom: 'gas', freeWater: 5 },
    ],
    [
      { waterFrom: 'rate', water: 5 },
      { waterFrom: 'rate', water: 5 },
    ],
    [{ lean: 90 }, { lean: 90 }],
  ])('the format 3 row %j opens as %j', (row, fields) => {
    expect(opened(3, row, 'si')).toEqual(valuesOf(tool, fields));
  });

  test('a format 4 row is left alone', () => {
    expect(opened(4, { water: 5, freeWater: 1 }, 'si')).toEqual(valuesOf(tool, { water: 5, freeWater: 1 }));
  });
});

test('a format 2 methanol row gives the total that it gave', () => {
  const values = migrate('methanol', 2, valuesOf('methanol', { depression: 20 }), 'field');
  expect(evaluateTool('methanol', values, INITIAL_SETTINGS).value).toBeCloseTo(38.62, 2);
});

test('a format 1 letdown keeps its old inlet temperature', () => {
  const inletIn = (system) => migrate('letdown', 1, valuesOf('letdown', { p1: 900 }), system).t1;
  expect([inletIn('field'), inletIn('si')]).toEqual([
    { value: '80', unit: 'degF' },
    { value: '27', unit: 'degC' },
  ]);
});

test('a unit picked for the chiller’s pressure in format 3 is kept', () => {
  const picked = { value: 'field', unit: 'bara' };
  expect(migrate('propane', 3, { 'result:psia': picked }, 'field')).toEqual({ 'result:psig': picked });
});
