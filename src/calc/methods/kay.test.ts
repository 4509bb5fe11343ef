import { GAS_COMPONENTS, MINOR_COMPONENTS } from '@/domain/gasComponents';
import { expectNear } from '@tests/support/expectNear';
import { runMethod } from '@tests/support/runMethod';
import { solve, testRanges } from '@tests/support/testRanges';
import { kay } from './kay';

const mixtureOf = (percents) =>
  [...GAS_COMPONENTS, ...MINOR_COMPONENTS].flatMap((part) =>
    percents[part.id] ? { ...part, y: percents[part.id] / 100 } : [],
  );
const inMethane = (id, percent) => mixtureOf({ [id]: percent, C1: 100 - percent });
const USUAL = { mixture: inMethane('C2', 10), pressure: 500, temperature: 60 };
const stateOf = (args) => runMethod(kay, { ...USUAL, ...args }).out;

test.each([
  ['C1', 16.0428, 343.02, 667.06, 0.0114],
  ['C2', 30.069, 549.58, 706.65, 0.099],
  ['C3', 44.0956, 665.8, 616.58, 0.1521],
  ['iC4', 58.1222, 734.06, 526.34, 0.1835],
  ['nC4', 58.1222, 765.23, 550.56, 0.2008],
  ['iC5', 72.1488, 828.63, 489.97, 0.2274],
  ['nC5', 72.1488, 845.46, 488.42, 0.251],
  ['C6plus', 86.1754, 914.08, 441.51, 0.3003],
  ['N2', 28.0135, 227.15, 492.52, 0.0372],
  ['CO2', 44.0098, 547.43, 1069.99, 0.2239],
  ['H2S', 34.0809, 671.58, 1305.18, 0.1005],
  ['air', 28.9655, 238.56, 549.11, 0.0335],
  ['He', 4.0026, 9.35, 33.1, -0.3835],
  ['H2', 2.0159, 59.66, 188, -0.219],
  ['O2', 31.9988, 278.28, 731.9, 0.0222],
])('%s alone keeps CoolProp’s constants', (id, molarMass, tpc, ppc, omega) => {
  expect(stateOf({ mixture: mixtureOf({ [id]: 100 }) })).toMatchObject({
    molarMass,
    tpc,
    ppc: expect.closeTo(ppc, 9),
    omega,
  });
});

test('Wichert–Aziz for 10 % CO2 and 20 % H2S in methane', () => {
  // By hand: the averages are 429.173 °R and 834.977 psia, and ε = 120 × 0.192707 + 15 × 0.445614 = 29.809 °R.
  expect(stateOf({ mixture: mixtureOf({ C1: 70, CO2: 10, H2S: 20 }) })).toMatchObject({
    tpc: expect.closeTo(399.364, 2),
    ppc: expect.closeTo(768.44, 1),
    sg: expect.closeTo(0.77496, 4),
  });
});

test('propane’s vapour pressure at 60 °F is 107.7 psia', () => {
  const at = (pressure) => stateOf({ mixture: mixtureOf({ C3: 100 }), pressure });
  expectNear(at(107.7).saturation, 100, 0.01);
  expect([at(106).isLiquid, at(109.5).isLiquid]).toEqual([false, true]);
});

/** The mol% of pentane in methane at which Wilson's K-values give this liquid fraction. */
function pentaneFor(liquid, psia, degF) {
  const [methane, pentane] = [
    [343.02, 667.06, 0.0114],
    [845.46, 488.42, 0.251],
  ].map(([tc, pc, omega]) => {
    const k = (pc / psia) * Math.exp(5.37 * (1 + omega) * (1 - tc / (degF + 459.67)));
    return (k - 1) / (liquid + (1 - liquid) * k);
  });
  return inMethane('nC5', (100 * methane) / (methane - pentane));
}

test('the share of liquid is Wilson’s, at no more than 500 psia', () => {
  const rich = stateOf({ mixture: pentaneFor(0.05, 500, 100), pressure: 600, temperature: 100 });
  expectNear(rich.liquidShare, 5, 1e-4);
  const heavy = stateOf({ mixture: pentaneFor(1e-4, 15, 80), pressure: 15, temperature: 80 });
  expectNear(heavy.coldLiquidShare, 0.01, 1e-4);
});

test('a mixture under Tpr 1 is liquid when over half of it is', () => {
  const isLiquid = (share) => stateOf({ mixture: pentaneFor(share, 400, 60), pressure: 400 }).isLiquid;
  expect([isLiquid(0.49), isLiquid(0.51)]).toEqual([false, true]);
});

const reaching = (key, value, args) => ({
  ...args,
  pressure: solve((pressure) => stateOf({ ...args, pressure })[key], value, 0.1, 500),
});
const dense = (mixture, ppr, temperature = 250) => ({
  mixture,
  temperature,
  pressure: ppr * stateOf({ mixture }).ppc,
});
const WET = inMethane('nC5', 10);

testRanges(
  kay,
  USUAL,
  [
    [
      'checked saturation to 95',
      (share) => reaching('saturation', share, { mixture: mixtureOf({ C3: 100 }) }),
    ],
    [
      'checked co2Temperature from -69.8',
      (temperature) => ({ mixture: mixtureOf({ CO2: 100 }), temperature }),
    ],
    ['checked liquidShare to 5', (share) => reaching('liquidShare', share, { mixture: WET })],
    [
      'checked coldLiquidShare to 0.01 when tpr under 1.15',
      (share, tpr) =>
        reaching('coldLiquidShare', share, { mixture: WET, temperature: (tpr - 1e-12) * 393.264 - 459.67 }),
    ],
    'checked pressure to 3000',
    'checked temperature from -40 to 250',
    ['checked He to 5', (percent) => ({ mixture: inMethane('He', percent) })],
    ['checked H2 to 20', (percent) => ({ mixture: inMethane('H2', percent) })],
    ['checked O2 to 2', (percent) => ({ mixture: inMethane('O2', percent) })],
    [
      'published mixtureCO2 to 54.4 when ppr over 1 if isGasMixture',
      (percent, ppr) => dense(inMethane('CO2', percent), ppr),
    ],
    [
      'published mixtureH2S to 73.8 when ppr over 1 if isGasMixture',
      (percent, ppr) => dense(inMethane('H2S', percent), ppr),
    ],
    [
      'published temperature from 40 when acidGas over 5 when ppr over 1 if isGasMixture',
      (degF, acid, ppr) => dense(inMethane('CO2', acid), ppr, degF),
    ],
  ],
  { temperature: -100 },
);

test('the acid-gas correction’s ranges do not apply to a single gas', () => {
  expect(runMethod(kay, dense(mixtureOf({ CO2: 100 }), 1.5)).outside).toEqual([]);
});
