import { fromEngine, toEngine, unitContext } from '@/domain/units';
import { expectNear } from '@tests/support/expectNear';
import { testRanges } from '@tests/support/testRanges';
import { readTable } from '../../../reference/table';
import { nistFactors } from './nistFactors';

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

testRanges(nistFactors, { value: 1, units: ['ft', 'm'] }, []);
