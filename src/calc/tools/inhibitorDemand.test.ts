import * as fc from 'fast-check';
import { between } from '@tests/support/arbitraries';
import { expectNear } from '@tests/support/expectNear';
import { psia, run } from '@tests/support/run';
import { testFieldErrors, testLimits, testMarks, testSlips } from '@tests/support/testTool';

const BARREL = { waterFrom: 'rate', water: 1 };

// The hydrate temperature at the default 600 psig and gravity 0.65 is 56.01 °F, so 42 °F needs 14.01 °F.
describe.each(['methanol', 'glycol'])('%s', (tool) => {
  test('an empty depression is what the line needs, plus the margin', () => {
    expect(run(tool).outputs.depression).toBeCloseTo(19.01, 2);
    expect(run(tool, { margin: 0 }).outputs.depression).toBeCloseTo(14.01, 2);
    expect(run(tool, { depression: 20, margin: 'x' })).toMatchObject({
      fieldErrors: {},
      outputs: { depression: 20 },
    });
  });

  test('where water freezes before hydrate forms, the depression is from 32 °F', () => {
    expect(run(tool, { pressure: 50, temperature: 20 }).outputs.depression).toBeCloseTo(17, 9);
  });

  test('a warm line takes nothing, and is never called safe', () => {
    const { value, notes, flags } = run(tool, { temperature: 70 });
    expect([value, flags]).toEqual([0, []]);
    expect(notes.join()).toMatch('warmer than the hydrate temperature plus the margin');
    expect(notes.join()).not.toMatch(/safe/i);
    expect(run(tool, { temperature: 61 }).notes.join()).not.toMatch('warmer');
    expect(run(tool, { depression: 0 }).notes.join()).not.toMatch('warmer');
  });

  test('water that condenses from the inlet is dosed with the free water', () => {
    // Bukacek gives 60.40 and 9.748 lb/MMscf at the two ends.
    const line = { flow: 10, pressure: psia(900), temperature: 40, depression: 24 };
    const { outputs } = run(tool, {
      ...line,
      freeWater: [100, 'lb/d'],
      inletTemp: 100,
      inletPressure: psia(1000),
    });
    expectNear(outputs.condensed, 506.52, 2e-4);
    expectNear(
      outputs.rate,
      run(tool, { ...line, waterFrom: 'rate', water: [606.52, 'lb/d'] }).outputs.rate,
      2e-4,
    );
  });

  test('a dose for the condensed water alone says so', () => {
    const says = (fields) => /No free water is counted/.test(run(tool, fields).notes.join());
    expect([{}, { freeWater: 0 }, { freeWater: 5 }, BARREL].map(says)).toEqual([true, true, false, false]);
  });

  test('a typed depression with no line stands, and says that it is not checked', () => {
    const { value, notes } = run(tool, { ...BARREL, depression: 20, pressure: '' });
    expect(value).toBeGreaterThan(0);
    expect(notes.join()).toMatch('The depression is not checked against the line');
  });

  test('a typed hydrate temperature takes the estimate’s place, and the one used is shown', () => {
    const shown = ({ rows, outputs }) => rows.some(({ key }) => key === 'hydrateTemp') && outputs;
    expect(shown(run(tool))).toMatchObject({ hydrateTemp: expect.closeTo(56.01, 2) });
    expect(shown(run(tool, { hydrateTemp: 60 }))).toMatchObject({ hydrateTemp: 60, depression: 23 });
    expect(shown(run(tool, { ...BARREL, hydrateTemp: 60, pressure: '' }))).toMatchObject({ depression: 23 });
  });

  test('a colder line never lowers the dose', () => {
    const line = fc.record({
      waterFrom: fc.constantFrom('gas', 'rate'),
      pressure: between(0, 2500),
      sg: between(0.55, 0.9),
      flow: between(0.1, 100),
      water: between(-3, 1).map((power) => 10 ** power),
      freeWater: between(0, 10),
      inletTemp: between(20, 140),
      margin: between(0, 10),
    });
    const fall = between(-2, 1.3).map((power) => 10 ** power);
    fc.assert(
      fc.property(line, between(-40, 90), fall, (fields, warm, colder) => {
        const [before, after] = [warm, warm - colder].map(
          (temperature) => run(tool, { ...fields, temperature, lean: 100 }).value,
        );
        expect(after).toBeGreaterThanOrEqual(before * (1 - 1e-9));
      }),
      { numRuns: 1000 },
    );
  });

  testFieldErrors(tool, [
    [{ freeWater: -1 }, 'freeWater', 'Must be at least 0 bbl/d.'],
    [{ depression: 301 }, 'depression', 'Must be at most 300 °F.'],
    [{ flow: '' }, 'flow', 'Enter the gas flow to count the water, or choose Known rate.'],
    [{ depression: 20, pressure: '' }, 'pressure', /to count the water/],
    [{ inletTemp: '' }, 'inletTemp', 'Enter a number.'],
    [{ waterFrom: 'rate', freeWater: 2 }, 'water', 'Enter all the water, or choose Saturated gas.'],
    [{ waterFrom: 'rate', water: 0 }, 'water', 'Must be above 0 bbl/d.'],
    [{ ...BARREL, pressure: '' }, 'pressure', 'Enter the pressure, or type a depression.'],
    [{ ...BARREL, temperature: '' }, 'temperature', 'Enter the coldest temperature, or type a depression.'],
    [{ pressure: -15 }, 'pressure', /vacuum/],
    [{ temperature: -500 }, 'temperature', /absolute zero/],
    [{ flow: -1 }, 'flow', 'Must be at least 0 MMSCFD.'],
    [{ inletTemp: -500 }, 'inletTemp', /absolute zero/],
    [{ inletPressure: -15 }, 'inletPressure', /vacuum/],
    [{ margin: '' }, 'margin', 'Enter a number.'],
    [{ margin: -1 }, 'margin', 'Must be at least 0 °F.'],
    [{ lean: 10 }, 'lean', /^Too weak/],
  ]);

  testLimits(tool, [
    [{ depression: 14 }, ['Depression too small for this line: depression']],
    [{ depression: 14.02 }, []],
    [{ ...BARREL, depression: 1, temperature: '' }, []],
    [{ temperature: 58, margin: 0 }, ['Close to hydrate temperature: temperature']],
    [{ pressure: 30, temperature: 35, margin: 0 }, ['Close to freezing: temperature']],
    [{ hydrateTemp: 30 }, ['Hydrates can form in wet gas: hydrateTemp']],
    [{ hydrateTemp: 30, depression: 20 }, []],
    [{ hydrateTemp: 52 }, []],
    [
      { inletTemp: 65, inletPressure: 1200, pressure: 150, temperature: 35 },
      ['No water is counted: freeWater'],
    ],
    [{ inletTemp: 65, inletPressure: 1200, pressure: 150, temperature: 35, freeWater: 1 }, []],
  ]);

  testMarks(tool, [
    [{ depression: 60 }, 'wtPct', 'depression'],
    [{ temperature: 0 }, 'wtPct', 'temperature'],
    [{ lean: tool === 'glycol' ? 36 : 24 }, 'leanMargin', 'lean'],
    [{ pressure: 5100 }, 'pressure', 'pressure'],
    [{ sg: 0.065 }, 'sg', 'sg'],
    [{ inletTemp: 50 }, 'inletTemp', 'inletTemp'],
  ]);

  testSlips(tool, [['gravity lighter than methane', { sg: 0.065 }, 'checked', 'sg', { sg: 0.65 }]]);
});
