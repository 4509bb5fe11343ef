import { psia, run, SI } from '@tests/support/run';

const messages = (...args) => run(...args).flags.map(({ heading, message }) => `${heading}: ${message}`);

test('a flag gives the value, the limit and which way the answer errs, and the value stays', () => {
  expect(run('methanol', { depression: 30 })).toMatchObject({
    value: expect.any(Number),
    outOfRange: [expect.any(String)],
    flags: [
      {
        kind: 'published',
        heading: 'Outside published range',
        message:
          'The total is already corrected for this. Needs 29.1 wt%; published up to 25 wt%. Above that the equation reads low, so the total holds Nielsen–Bucklin’s strength.',
        inputKey: 'depression',
      },
    ],
  });
});

test('digits are added until the value differs from its limit', () => {
  expect(messages('methanol', { depression: 24.33 })[0]).toMatch('Needs 25.01 wt%; published up to 25 wt%');
  expect(messages('expander', { p1: 1400.4, p2: 500 })[0]).toMatch('1,400.4 psig; checked up to 1,400 psig');
});

test('flags and constraints speak the user’s units', () => {
  expect(messages('blowdown', { p1: [110, 'bara'] }).join()).toMatch('110 bara; checked up to 104.5 bara');
  expect(run('glycol', {}, SI).constraints).toContain('Very strong glycol can freeze: pure EG at −12.8 °C.');
});

test('a flag is in the unit that the result is shown in, whatever was typed', () => {
  // The outlet is 33.66 °F, or 0.92 °C.
  const letdown = { p1: psia(1000), t1: 80, p2: psia(300), mdmt: 50 };
  const inCelsius = { 'result:degF': ['field', 'degC'] };
  expect(messages('letdown', { ...letdown, ...inCelsius })[0]).toMatch('9.1 °C below your MDMT of 10 °C.');
  expect(messages('letdown', { ...letdown, mdmt: [10, 'degC'] })[0]).toMatch(
    '16 °F below your MDMT of 50 °F.',
  );
  expect(messages('hydrate', { temperature: 50, ...inCelsius })[0]).toMatch('The line is 3.3 °C below it.');
  expect(messages('velocity', { flow: 80, z: 0.88, 'result:ft/s': ['field', 'm/s'] })[0]).toMatch(
    /5\.\d m\/s above the erosional limit of 17\.\d m\/s/,
  );
});

test('a reduced value is given as the temperature or pressure that it stands for', () => {
  // For gravity 0.65, Tpr 1.15 is −31.44 °F and Ppr 15 is 9,986 psia.
  expect(messages('linefill', { pressure: 20, temperature: -35 })[0]).toMatch(
    'Temperature is −35 °F; checked down to −31.4 °F for this gas.',
  );
  expect(messages('linefill', { pressure: psia(11000) }).join()).toMatch(
    'Pressure is 11,000 psia; published up to 9,990 psia for this gas.',
  );
});

test('a range under a condition names the condition', () => {
  expect(messages('letdown', { p1: 2500, t1: 50, water: 'dry' }).join()).toMatch(
    '50 °F; checked down to 60 °F when inlet pressure is over 2,000 psig.',
  );
});

test('a limit’s flag does not repeat the headline', () => {
  // The outlet is 33.66 °F.
  expect(messages('letdown', { p1: psia(1000), t1: 80, p2: psia(300) })).toEqual([
    'Hydrates can form: 12 °F below the estimated 45.8 °F. With free water, the valve or line can plug.',
  ]);
});

test('a near limit is called inside the likely range only where the scale draws it so', () => {
  const { high } = run('hydrate', { pressure: 400 }).likely.hydrateTemp;
  const says = (temperature) => messages('hydrate', { pressure: 400, temperature })[0];
  expect(says(high - 0.1)).toMatch(/^Close to.*That is inside the likely range\.$/);
  expect(says(high + 0.1)).toMatch(/^Close to.*That is too close to rely on\.$/);
});

test('a typed value goes by the name of its own field', () => {
  expect(messages('methanol', { inletTemp: 50 })[0]).toMatch(
    'Saturation temperature is 50 °F; published down to 60 °F.',
  );
  expect(messages('blowdown', { t1: -45 }).join()).not.toMatch(': Temperature is');
});

test('the app’s own limits are never called published', () => {
  expect(messages('expander', { k: 1.6 }).join()).not.toMatch(/published/i);
});

test('a gap too small to print is "just" on its side', () => {
  const { value } = run('hydrate');
  expect(messages('hydrate', { temperature: value - 0.013 })[0]).toMatch('The line is just below it.');
  const { maxFlow } = run('flare').outputs;
  expect(messages('flare', { flow: maxFlow * 1.00004 })[0]).toMatch('Just above your limit of 0.5.');
});

test('a temperature within a tenth of its limit is rounded away from it', () => {
  expect(messages('hydrate', { pressure: 60, temperature: 31.98 })[0]).toMatch(
    '31.9 °F, below freezing at 32 °F',
  );
});

test('a banner says "Needs" once', () => {
  expect(
    messages('methanol', { depression: 70 })
      .join()
      .match(/Needs [\d.]+ wt%/g),
  ).toHaveLength(1);
});
