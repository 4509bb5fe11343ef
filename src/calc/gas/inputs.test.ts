import * as fc from 'fast-check';
import { gasSummary } from '@/format/gasText';
import { describeOutputs, likelyLine } from '@/format/outputText';
import { between } from '@tests/support/arbitraries';
import { expectNear } from '@tests/support/expectNear';
import { analysis, gravityWith } from '@tests/support/gasStates';
import { handedTo, sendTo, typeInto } from '@tests/support/handOver';
import { formOf, run } from '@tests/support/run';
import { shareOf } from '@tests/support/tableRows';
import { casesOf, SHIFT_JOBS } from '../../../scripts/accuracy/shiftJobs';

const SOUR = { sg: 0.7, n2: 1, co2: 3, h2s: 6 };
const CHILLER = { mode: 'gas', flow: 1, pressure: 800, gasIn: 45, gasOut: -15 };

// Each is from another implementation of the same equations.
test.each([
  [{ sg: 0.7, n2: 16, co2: 0.5 }, 59.0, 0.843, 50.7, 88200],
  [{ sg: 0.72, n2: 1, co2: 12 }, 57.7, 0.822, 37.5, 91000],
  [SOUR, 67.4, 0.8, 35.3, 117200],
])(
  '%j has hydrates at %d °F, Z %d, a choke at %d °F and a duty of %d Btu/h',
  (gas, hydrates, z, choke, duty) => {
    expect(Math.abs(run('hydrate', { ...gas, pressure: 800 }).value - hydrates)).toBeLessThan(0.3);
    expectNear(run('linefill', { ...gas, pressure: 1000, temperature: 60 }).outputs.z, z, 0.005);
    expect(Math.abs(run('letdown', { ...gas, p1: 3000, t1: 120, p2: 900 }).value - choke)).toBeLessThan(0.3);
    expectNear(run('propane', { ...gas, ...CHILLER }).outputs.duty, duty, 0.02);
  },
);

describe.each([
  ['hydrate', {}, 'munck'],
  ['methanol', { temperature: 50 }, 'munck'],
  ['glycol', {}, 'munck'],
  ['letdown', {}, 'describedFlash'],
  ['expander', {}, 'describedFlash'],
  ['blowdown', {}, 'correctedSutton'],
  ['propane', { mode: 'gas' }, 'describedFlash'],
  ['linefill', {}, 'correctedSutton'],
  ['velocity', {}, 'correctedSutton'],
])('%s', (tool, mode, method) => {
  const withGas = (gas) => run(tool, { ...mode, ...gas });
  const rangeFlags = (gas) => withGas(gas).flags.filter(({ kind }) => kind !== 'limit');

  test('names the method for a described gas, and for no other', () => {
    const names = (gas) => withGas(gas).methodIds.includes(method);
    expect([{}, { h2s: 0.5 }, { h2s: 0.51 }, { n2: 0 }, { co2: 0 }].map(names)).toEqual([
      false,
      false,
      true,
      true,
      true,
    ]);
    expect(rangeFlags(SOUR)).toEqual([]);
  });

  test('a trace of H2S changes nothing', () => {
    fc.assert(
      fc.property(between(0.555, 0.9), between(0, 0.5), (sg, h2s) => {
        const [plain, traced] = [{ sg }, { sg, h2s }].map((gas) => ({ ...withGas(gas), inputs: null }));
        expect(traced).toEqual(plain);
      }),
      { numRuns: 20 },
    );
  });

  test('asks for the CO2 of a sour gas, and says what it assumes', () => {
    expect(rangeFlags({ sg: 0.7, h2s: 4 })).toMatchObject([{ kind: 'checked', inputKey: 'co2' }]);
    expect(withGas({ sg: 0.7, n2: 9 }).notes).toContain('CO2 is taken as a typical 1.1 mol%.');
    expect(withGas(SOUR).notes.join()).not.toMatch('typical');
  });

  test('flags a gravity too low for the amounts, once, and judges a high one by its hydrocarbons', () => {
    expect(rangeFlags({ sg: 0.6, n2: 20, co2: 0 })).toMatchObject([
      {
        inputKey: 'sg',
        message: expect.stringMatching(/^Hydrocarbon gravity is 0.508.*too low for those amounts/),
      },
    ]);
    const amounts = { n2: 15, co2: 24 };
    expect(
      rangeFlags({ ...amounts, sg: gravityWith(0.68, amounts) }).map(({ inputKey }) => inputKey),
    ).not.toContain('sg');
  });

  test.each([
    [{ n2: 60, co2: 40 }, 'n2', /under 100 %/],
    [{ sg: 0.6, co2: 45 }, 'co2', /weigh more/],
  ])('%j is an error on %s', (gas, key, message) => {
    expect(withGas(gas)).toMatchObject({
      value: null,
      fieldErrors: { [key]: expect.stringMatching(message) },
    });
  });
});

test('typical amounts give an answer inside the range for the gravity alone, nine times in ten', () => {
  for (const job of SHIFT_JOBS) {
    const share = shareOf(casesOf(job, 60), (fields) => {
      const typical = 1.1 * Math.min(1, (fields.sg - 0.554) / 0.06);
      const [plain, described] = [{}, { n2: typical, co2: typical }].map((gas) =>
        run(job[1], { ...fields, ...gas }),
      );
      const [key, { low, high }] = Object.entries(plain.nearestLikely)[0];
      const answer = key === plain.rows[0].key ? described.value : described.outputs[key];
      return answer >= low && answer <= high;
    });
    expect([job[0], share >= 0.9]).toEqual([job[0], true]);
  }
});

test('a range for the gravity alone says which gases it is for, once', () => {
  const lines = (tool, fields) =>
    describeOutputs(formOf(tool, fields), run(tool, fields)).flatMap((output) => likelyLine(output) ?? []);
  expect(lines('letdown', {})).toEqual([
    expect.stringMatching(/°F for a typical sweet gas$/),
    expect.stringMatching(/°F$/),
  ]);
  expect(lines('linefill', {})[0]).toMatch(/scf for a typical sweet gas$/);
  expect([...lines('letdown', SOUR), ...lines('gas', {})].join()).not.toMatch('sweet');
});

test.each([
  [{}, 'Assumes typical N2 and CO2, no H2S'],
  [SOUR, 'N2 1 %, CO2 3 %, H2S 6 %'],
  [{ h2s: [900, 'ppm'] }, 'N2 typical, CO2 typical, H2S 900 ppm'],
  [{ n2: 16 }, 'N2 16 %, CO2 typical, H2S none'],
])('the folded row of %j reads "%s"', (fields, text) => {
  expect(gasSummary(formOf('hydrate', fields))).toBe(text);
});

test.each(['methanol', 'glycol'])(
  '%s flags the water in an acid gas, with its hydrate temperature typed too',
  (tool) => {
    for (const gas of [
      { sg: 1, co2: 40 },
      { sg: 0.9, co2: 20, h2s: 14, pressure: 1800 },
    ])
      expect(run(tool, { ...gas, n2: 1, hydrateTemp: 75, temperature: 65 }).flags).toMatchObject([
        { kind: 'checked', meaning: expect.stringMatching('dose may be too small') },
      ]);
  },
);

test('a case brings its whole gas, and leaves only an H2S that it does not state, marked', () => {
  const held = typeInto('glycol', {}, SOUR);
  expect(sendTo('glycol', held, ['hydrate', { sg: 0.66, n2: 5 }])).toMatchObject({
    sg: { value: '0.66' },
    n2: { value: '5' },
    co2: { value: '' },
    h2s: { value: '6', origin: 'lastCase' },
  });
  expect(sendTo('glycol', held, ['letdown', { h2s: 0 }]).h2s).toEqual({ value: '0', unit: 'vol%' });
});

test.each([
  [analysis({ C1: 82, C2: 8, N2: 1, CO2: 3, H2S: 6 }), ['0.663', '1', '3', '6']],
  [analysis({ C1: 90, N2: 4, air: 6 }), ['0.597', '10', '0', '0']],
  [{ gas: 'C1' }, ['0.554', '0', '0', '0']],
  [{ gas: 'N2' }, ['0.967', '', '', '']],
])('Gas properties sends %j as %j', (fields, texts) => {
  expect(Object.values(handedTo('letdown', 'gas', fields)).map((sent) => [sent].flat()[0])).toEqual(texts);
});
