import { accepted, FRESH_INSTALL, tapEach, type } from '@tests/journeys/operator';
import { memoryStore } from '@tests/support/memoryStore';
import { phone, sendToBackground, wait } from './phoneOperator';

const KEY = 'lastInputs:hydrate';
const rowOf = (values) =>
  JSON.stringify({ toolId: 'hydrate', values, updatedAt: '2027-01-06T06:00:00.000Z' });
const storedValues = () => JSON.parse(memoryStore.rows.get(KEY)).values;
const REMEMBERED = { pressure: { value: '55', unit: 'barg' }, sg: { value: '0.7', unit: '' } };

/** Holds up one kind of call until the returned function is called. */
function holdUp(heldCall, heldKey) {
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  memoryStore.before = (call, key) => (call === heldCall && key.startsWith(heldKey) ? gate : undefined);
  return async () => {
    release();
    await wait();
  };
}

test.each(['{"values":', '', 'null', '[]', '42', '{}', rowOf([])])(
  'the row %j is deleted, and defaults are used',
  async (row) => {
    await phone.launch('/tool/hydrate', { ...accepted(), [KEY]: row });
    await phone.holds('input-pressure', '600');
    expect(await phone.storedRows()).toEqual(accepted());
  },
);

test.each([5, null, [[]], { value: 700, unit: 'psig' }, { value: '700' }])(
  'the entry %j costs only itself',
  async (pressure) => {
    await phone.launch('/tool/hydrate', { ...accepted(), [KEY]: rowOf({ ...REMEMBERED, pressure }) });
    await phone.holds('input-pressure', '600');
    await phone.holds('input-sg', '0.7');
    expect(storedValues().sg).toEqual(REMEMBERED.sg);
  },
);

test('an unknown key, unit or preference costs only that field', async () => {
  const values = {
    ...REMEMBERED,
    pressure: { value: '5', unit: 'furlong' },
    colour: { value: '1', unit: '' },
  };
  await phone.launch('/tool/hydrate', {
    ...accepted({ theme: 'sepia', unitSystem: 'si' }),
    [KEY]: rowOf(values),
  });
  await phone.holds('input-pressure', '4000');
  await phone.holds('input-sg', '0.7');
});

test('storage that always throws leaves the app working in memory', async () => {
  memoryStore.before = () => {
    throw new Error('Disk failure');
  };
  await phone.launch('/', FRESH_INSTALL);
  await phone.tap('I understand');
  await phone.tapId('tile-hydrate');
  await type(phone, { pressure: '700' });
  await phone.tap('Back');
  await phone.tapId('tile-hydrate');
  await phone.holds('input-pressure', '700');
  await tapEach(phone, 'Back', 'Settings', 'Clear all remembered inputs', 'Clear all', 'Back');
  await phone.tapId('tile-hydrate');
  await phone.holds('input-pressure', '600');
});

test('nothing shows while the settings are being read', async () => {
  const finishRead = holdUp('getItem', 'settings');
  await phone.launch('/tool/hydrate', FRESH_INSTALL);
  await phone.lacks('page');
  await finishRead();
  await phone.sees('I understand');
  await phone.lacks('result-panel');
});

test('a slow read shows no default, and loses no field', async () => {
  const finishRead = holdUp('getItem', KEY);
  await phone.launch('/tool/hydrate', { ...accepted(), [KEY]: rowOf(REMEMBERED) });
  await wait(2000);
  await phone.lacks('input-pressure');
  await phone.lacks('result-panel');
  await finishRead();
  await type(phone, { pressure: '7' });
  await phone.holds('input-pressure', '7');
  await phone.holds('input-sg', '0.7');
  await wait(500);
  expect(storedValues()).toMatchObject({ pressure: { value: '7', unit: 'barg' }, sg: REMEMBERED.sg });
});

test('steady typing is written once every 500 ms at most', async () => {
  await phone.launch('/tool/hydrate');
  const writes = [];
  memoryStore.before = (call) => void (call === 'setItem' && writes.push(Date.now()));
  for (let key = 1; key <= 20; key += 1) {
    await type(phone, { pressure: String(600 + key) });
    await wait(90);
  }
  await wait(500);
  expect(writes.length).toBeGreaterThanOrEqual(3);
  for (let at = 1; at < writes.length; at += 1)
    expect(writes[at] - writes[at - 1]).toBeGreaterThanOrEqual(500);
  expect(storedValues().pressure.value).toBe('620');
});

test.each([
  ['leaving the screen', () => phone.tap('Back')],
  ['going to the background', sendToBackground],
])('%s writes at once', async (_, leave) => {
  await phone.launch('/tool/hydrate');
  await type(phone, { pressure: '700' });
  expect(memoryStore.rows.has(KEY)).toBe(false);
  await leave();
  expect(storedValues().pressure.value).toBe('700');
});

test('Clear all resets an open screen, and outlasts a slow write', async () => {
  await phone.launch('/tool/converter', { ...accepted(), 'lastInputs:retired': '{}' });
  const finishWrite = holdUp('setItem', 'lastInputs:');
  await type(phone, { pressure: '7' });
  await tapEach(phone, 'Atmosphere: 14.696 psia', 'Clear all remembered inputs', 'Clear all', 'Back');
  await finishWrite();
  await wait(1000);
  await phone.holds('input-pressure', '100');
  expect(await phone.storedRows()).toEqual(accepted());
});

test('Clear all outlasts a slow read', async () => {
  const finishRead = holdUp('getItem', KEY);
  await phone.launch('/tool/hydrate', { ...accepted(), [KEY]: rowOf(REMEMBERED) });
  await tapEach(phone, 'Back', 'Settings', 'Clear all remembered inputs', 'Clear all', 'Back');
  await finishRead();
  await phone.tapId('tile-hydrate');
  await phone.holds('input-pressure', '600');
});

test('Clear all says that it cleared only if it did', async () => {
  await phone.launch('/settings', { ...accepted(), [KEY]: rowOf(REMEMBERED) });
  memoryStore.before = (call) =>
    call === 'removeItem' ? Promise.reject(new Error('Disk failure')) : undefined;
  await tapEach(phone, 'Clear all remembered inputs', 'Clear all');
  await phone.reads('toast', /Could not clear/);
  memoryStore.before = () => undefined;
  await tapEach(phone, 'Clear all remembered inputs', 'Clear all');
  await phone.reads('toast', 'Remembered inputs cleared');
});

test.each([{ fields: [] }, { values: REMEMBERED }])(
  'a row of a newer format, %j, is left as it is',
  async (rest) => {
    const rows = { ...accepted(), [KEY]: JSON.stringify({ format: 99, ...rest }) };
    await phone.launch('/tool/hydrate', rows);
    await phone.holds('input-pressure', '600');
    await type(phone, { pressure: '700' });
    await phone.sees(/Not saved: a newer version/);
    await phone.tap('Reset inputs');
    await wait(1000);
    expect(await phone.storedRows()).toEqual(rows);
  },
);

function failReads(ofKey, times) {
  let left = times;
  memoryStore.before = (call, key) => {
    if (call === 'getItem' && key === ofKey && left-- > 0) throw new Error('Disk busy');
  };
}

describe('a row that could not be read', () => {
  const LETDOWN = 'lastInputs:letdown';
  const rows = {
    ...accepted(),
    [LETDOWN]: JSON.stringify({ format: 4, values: { mdmt: { value: '-45', unit: 'degF' } } }),
  };

  test('is read again before an edit is saved, and both are kept', async () => {
    failReads(LETDOWN, 1);
    await phone.launch('/tool/letdown', rows);
    await type(phone, { p1: '950' });
    await wait(500);
    await phone.reads('example-mdmt', 'Last case');
    await phone.relaunch('/tool/letdown');
    await phone.holds('input-p1', '950');
    await phone.holds('input-mdmt', '-45');
  });

  test('is left as it is while the reads fail, and the screen says so', async () => {
    failReads(LETDOWN, Infinity);
    await phone.launch('/tool/letdown', rows);
    await type(phone, { p1: '950' });
    await phone.tap('Reset inputs');
    await wait(500);
    await phone.sees('Not saved: the stored inputs could not be read.');
    expect(await phone.storedRows()).toEqual(rows);
  });

  test.each([1, Infinity])('keeps SI and the atmosphere through %d failed reads', async (times) => {
    failReads('settings', times);
    await phone.launch('/', accepted({ unitSystem: 'si', atmPressureKpa: 93 }));
    await phone.tap('I understand');
    expect(JSON.parse((await phone.storedRows()).settings)).toMatchObject({
      unitSystem: 'si',
      atmPressureKpa: 93,
    });
    if (times > 1) await phone.sees('Not saved: the stored settings could not be read.');
  });
});
