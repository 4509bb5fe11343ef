import { psia, run } from '@tests/support/run';
import { testLimits } from '@tests/support/testTool';

// The outlet here is 33.66 °F, and the hydrate estimate 45.8 °F.
const LETDOWN = { p1: psia(1000), t1: 80, p2: psia(300) };

const HYDRATES = 'Hydrates can form: t1';
const WET = 'Hydrates can form in wet gas: hydrateTemp';
const BELOW_TYPED = 'Below your hydrate temperature: hydrateTemp';
const ICE = 'Water can freeze: t1';
const NEAR_MDMT = 'Close to your MDMT: mdmt';
const { value: outlet, outputs, likely } = run('letdown', LETDOWN);
const clear = Math.min(outlet - 5, likely.t2.low - 2);
const FROZEN = { p1: 900, t1: 45, p2: 30, sg: 0.62 };

testLimits('letdown', [
  [{ ...LETDOWN, hydrateTemp: 33.7 }, [BELOW_TYPED, WET]],
  [
    { ...LETDOWN, hydrateTemp: 33.6, mdmt: 28.7 },
    [WET, NEAR_MDMT, 'Close to your hydrate temperature: hydrateTemp'],
  ],
  [{ ...LETDOWN, hydrateTemp: outputs.hydrateEstimate - 4.99 }, [BELOW_TYPED]],
  [{ ...LETDOWN, hydrateTemp: outputs.hydrateEstimate - 5.01 }, [BELOW_TYPED, WET]],
  [{ ...LETDOWN, mdmt: 33.7 }, ['Below your MDMT: mdmt', HYDRATES]],
  [{ ...LETDOWN, mdmt: outlet }, [HYDRATES, NEAR_MDMT]],
  [{ ...LETDOWN, mdmt: clear + 0.01 }, [HYDRATES, NEAR_MDMT]],
  [{ ...LETDOWN, mdmt: clear - 0.01 }, [HYDRATES]],
  [{ ...LETDOWN, t1: 92 }, ['Close to hydrate temperature: t1']],
  [{ ...LETDOWN, t1: 75, hydrateTemp: -10 }, [WET, ICE]],
  [{ ...LETDOWN, hydrateTemp: -10, t1: 120 }, []],
  [FROZEN, ['Colder than ordinary steel’s rating: mdmt', ICE]],
  [{ ...FROZEN, t1: 50 }, [ICE, 'Close to ordinary steel’s rating: mdmt']],
  [{ ...FROZEN, mdmt: -50 }, [ICE]],
  [{ p1: 200, t1: 45, p2: 30 }, ['Close to freezing: t1']],
]);

test('the scale keeps three marks, and drops one that is not flagged first', () => {
  const { marks } = run('letdown', { ...LETDOWN, t1: 75, hydrateTemp: 30, mdmt: -50 });
  expect(marks).toMatchObject([
    { label: 'Hydrates', value: 30, flagged: true },
    { label: 'Estimate', flagged: true },
    { label: 'Ice', value: 32, flagged: true },
  ]);
});

testLimits('letdown', [
  [{ ...LETDOWN, t1: 92, hydrateTemp: 20 }, ['Close to hydrates in wet gas: hydrateTemp']],
  [{ ...LETDOWN, water: 'dry', hydrateTemp: 60 }, []],
  [{ ...FROZEN, water: 'dry' }, ['Colder than ordinary steel’s rating: mdmt']],
]);

test('the hydrate flag mentions ice once the outlet is below freezing too', () => {
  const [warm, cold] = [80, 70].map((t1) => run('letdown', { ...LETDOWN, t1 }).flags);
  expect(warm).toMatchObject([
    { heading: 'Hydrates can form', message: expect.not.stringMatching(/\bice\b/) },
  ]);
  expect(cold).toMatchObject([{ heading: 'Hydrates can form', message: expect.stringMatching(/\bice\b/) }]);
});

test('dry gas gets the dew point that it must be under, at the cold end of the outlet’s range', () => {
  const { notes, marks } = run('letdown', { ...LETDOWN, water: 'dry' });
  expect(notes[0]).toMatch(`water dew point under ${Math.floor(likely.t2.low)} °F`);
  expect(marks.map(({ label }) => label)).toEqual(['Steel']);
});
