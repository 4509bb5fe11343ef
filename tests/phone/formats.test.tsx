import storedFormat1 from '@tests/fixtures/storedFormat1.json';
import storedInhibitors from '@tests/fixtures/storedFormat1Inhibitors.json';
import storedFormat2 from '@tests/fixtures/storedFormat2.json';
import storedFormat3 from '@tests/fixtures/storedFormat3.json';
import storedFormat4 from '@tests/fixtures/storedFormat4.json';
import { accepted, type } from '@tests/journeys/operator';
import { phone } from './phoneOperator';

const rowsOf = (sample) =>
  Object.fromEntries(Object.entries(sample).map(([key, row]) => [key, JSON.stringify(row)]));

async function holdsNoLine() {
  for (const key of ['pressure', 'temperature']) await phone.holds(`input-${key}`, '');
}

test('what format 1 stored opens whole', async () => {
  await phone.launch('/tool/linefill', rowsOf(storedFormat1));
  await phone.holds('input-id', '1,682');
  // This case is a row of reference/linefill.csv.
  await phone.reads('result-value', '7.51');
  await phone.reads('output-standard', /^1,610/);
  expect(await phone.pageColour()).toBe('#0E1322');
  await phone.relaunch('/tool/pipe');
  await phone.reads('result-value', '134.49');
  await phone.relaunch('/tool/converter');
  await phone.reads('output-degF', '−40');
  expect(await phone.storedRows()).toEqual(rowsOf(storedFormat1));
});

// A depression of 20 °F takes 14.53 gal of methanol, or 29.25 gal of glycol, for each barrel of water.
test('a format 1 methanol row gives the answer that it gave, and still does once edited', async () => {
  await phone.launch('/tool/methanol', rowsOf(storedInhibitors));
  await holdsNoLine();
  await phone.reads('result-value', '29.1');
  await phone.reads('unit-water', /^gal\/d/);
  await phone.lacks('result-examples');
  await phone.sees(/No total: the loss to the gas needs the gas flow/);
  await type(phone, { water: '42' });
  await phone.relaunch('/tool/methanol');
  await holdsNoLine();
  await phone.reads('result-value', '14.5');
  expect(JSON.parse((await phone.storedRows())['lastInputs:methanol']).format).toBe(4);
});

test('a format 1 row that left its inputs at their defaults keeps those defaults', async () => {
  await phone.launch('/tool/glycol', rowsOf(storedInhibitors));
  await holdsNoLine();
  await phone.holds('input-depression', '20');
  await phone.reads('result-value', '117');

  const bare = JSON.stringify({ values: { 'result:degF': { value: 'si', unit: 'degF' } } });
  await phone.launch('/tool/glycol', {
    ...accepted({ unitSystem: 'si' }),
    'lastInputs:glycol': bare,
    'lastInputs:letdown': bare,
  });
  await phone.holds('input-depression', '11');
  await phone.relaunch('/tool/letdown');
  await phone.holds('input-t1', '27');
});

test('what format 2 stored opens whole', async () => {
  await phone.launch('/tool/methanol', rowsOf(storedFormat2));
  await phone.reads('result-value', '82.3');
  await phone.reads('unit-depression', /^°C/);
  await phone.lacks('result-examples');
  await phone.relaunch('/tool/glycol');
  await phone.holds('input-water', '1');
  await phone.reads('result-examples', /pressure/);
  await phone.holds('input-depression', '');
  await phone.relaunch('/tool/blowdown');
  await phone.reads('result-value', '1,860');
  await phone.relaunch('/tool/vessel');
  await phone.reads('result-value', '31.4');
  expect(await phone.storedRows()).toEqual(rowsOf(storedFormat2));
});

test('what format 3 stored opens whole, and what was sent counts as typed', async () => {
  await phone.launch('/tool/methanol', rowsOf(storedFormat3));
  await phone.reads('result-value', '165');
  await phone.reads('result-examples', 'Still an example: free water.');
  await phone.relaunch('/tool/letdown');
  await phone.reads('result-examples', 'Still an example: outlet pressure, gravity.');
  await phone.reads('result-status', /dew point/);
  await phone.relaunch('/tool/gas');
  expect(await phone.storedRows()).toEqual(rowsOf(storedFormat3));

  await phone.tap('Use in…');
  await phone.tapId('send-all');
  await phone.relaunch('/tool/methanol');
  await phone.holds('input-pressure', '250');
});

test('what format 4 stored opens whole, with its marks and both waters', async () => {
  await phone.launch('/tool/methanol', rowsOf(storedFormat4));
  await phone.reads('result-value', '74.8');
  await phone.reads('result-examples', 'Last case: gas flow. Still an example: gravity.');
  await phone.relaunch('/tool/propane');
  await phone.reads('result-unit-chillerPressure', /^psia/);
  expect(await phone.storedRows()).toEqual(rowsOf(storedFormat4));
  await phone.relaunch('/tool/methanol');
  await phone.tap('Known rate');
  await phone.holds('input-water', '300');
  await phone.reads('example-water', 'Last case');
});
