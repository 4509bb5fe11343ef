import { METHOD_LIST } from '@/calc/methods';
import { run } from '@tests/support/run';

// Each limit is reached by an input worked out here, apart from the engine.
const tpc = (sg) => 120.1 + 429 * sg - 62.9 * sg ** 2;
const ppc = (sg) => 671.1 + 14 * sg - 34.3 * sg ** 2;
const degFAt = (tpr, sg) => tpr * tpc(sg) - 459.67;
const hydratePsia = (degF, sg) =>
  Math.exp((degF + 20.35 - 34.27 * Math.log(sg)) / (13.47 - 1.675 * Math.log(sg)));
const depressionAt = (wtPct, molarMass) => (2335 * wtPct) / (molarMass * (100 - wtPct));
const virialPsia = (z, tpr, sg) => ((z - 1) * tpr * ppc(sg)) / (0.083 - 0.422 / tpr ** 1.6);
const MACH_1_MMSCFD =
  (Math.sqrt((1.27 * 49720.07 * 519.67) / (0.65 * 28.9655)) * (Math.PI / 4) * 0.0864 * 14.6959487755) /
  14.696;

const F = (value) => ({ field: [value, 'degF'], si: [(value - 32) / 1.8, 'degC'] });
const dF = (value) => ({ field: [value, 'degF'], si: [value / 1.8, 'degC'] });
const P = (value) => ({ field: [value, 'psia'], si: [value * 6.894757293168 - 101.325, 'kPag'] });
const Q = (value) => ({ field: [value, 'MMSCFD'], si: [value * 28.26245504942, 'e3m3/d'] });
const N = (value) => ({ field: value, si: value });

const [LOW, HIGH] = [-1, 1];
const GAS = { mode: 'gas' };
const analysis = (parts) => ({ gas: 'mixture', C1: 0, C2: 0, C3: 0, nC4: 0, N2: 0, CO2: 0, ...parts });
const withMethane = (key) => (value) => analysis({ [key]: value, C1: 100 - value });
const gasTemperature = (method, tool, key, fields = {}) => [
  [`${method}.${key}.checked`, tool, key, F, -150, LOW, fields],
  [`${method}.${key}.checked`, tool, key, F, 500, HIGH, fields],
];
const between = (flag, tool, key, min, max, fields) => [
  [flag, tool, key, N, min, LOW, fields],
  [flag, tool, key, N, max, HIGH, fields],
];

/** flag, tool, input, its units, its value at the limit, the side that is outside, other fields, precision */
const LIMITS = [
  [
    'nielsenBucklin.strength.checked',
    'methanol',
    'depression',
    dF,
    129.6 * Math.log(1 + 18.015 / 32.04),
    HIGH,
  ],
  [
    'nielsenBucklin.leanMargin.checked',
    'methanol',
    'lean',
    N,
    55,
    LOW,
    { depression: 129.6 * Math.log(1 + 18.015 / 32.04) },
  ],
  ['moshfeghian.pressure.checked', 'methanol', 'pressure', P, 100, LOW],
  ['moshfeghian.pressure.checked', 'methanol', 'pressure', P, 1215, HIGH],
  ['moshfeghian.temperature.checked', 'methanol', 'temperature', F, -10, LOW],
  ['moshfeghian.temperature.checked', 'methanol', 'temperature', F, 100, HIGH],
  ['bukacek.inletTemp.published', 'glycol', 'inletTemp', F, 60, LOW],
  ['bukacek.inletTemp.published', 'glycol', 'inletTemp', F, 460, HIGH],
  [
    'lineFriction.areaRatio.published',
    'blowdown',
    'cd',
    N,
    0.75,
    HIGH,
    { system: 'pipeline', id: 12, orifice: 8 },
  ],
  [
    'lineFriction.resistance.checked',
    'blowdown',
    'length',
    (value) => ({ field: [value, 'mi'], si: [value * 1.609344, 'km'] }),
    (7000 * (2 * Math.log10((3.7 * 12) / 0.0007)) ** 2) / 5280,
    HIGH,
    { system: 'pipeline', id: 12 },
  ],
  ['kay.He.checked', 'gas', withMethane('He'), N, 5, HIGH],
  ['kay.H2.checked', 'gas', withMethane('H2'), N, 20, HIGH],
  ['kay.O2.checked', 'gas', withMethane('O2'), N, 2, HIGH],
  ...between('towlerMokhatab.sg.published', 'hydrate', 'sg', 0.55, 1),
  ['towlerMokhatab.sg.checked', 'hydrate', 'sg', N, 0.59, LOW],
  ['towlerMokhatab.hydrateTemp.checked', 'hydrate', 'pressure', P, hydratePsia(32, 0.65), LOW],
  ['towlerMokhatab.hydrateTemp.checked', 'hydrate', 'pressure', P, hydratePsia(65, 0.65), HIGH],
  ['hammerschmidtMethanol.wtPct.published', 'methanol', 'depression', dF, depressionAt(25, 32), HIGH],
  [
    'hammerschmidtMethanol.leanMargin.checked',
    'methanol',
    'lean',
    N,
    25,
    LOW,
    { depression: depressionAt(20, 32) },
  ],
  ['hammerschmidtGlycol.wtPct.published', 'glycol', 'depression', dF, depressionAt(60, 62), HIGH],
  ['hammerschmidtGlycol.leanMargin.checked', 'glycol', 'rich', N, 75, HIGH],
  ...between('jouleThomson.sg.checked', 'letdown', 'sg', 0.55, 0.9),
  ['jouleThomson.inletTpr.checked', 'letdown', 't1', F, degFAt(1.2, 0.65), LOW],
  ['jouleThomson.inletTpr.checked', 'letdown', 't1', F, degFAt(3, 0.65), HIGH],
  [
    'jouleThomson.outletTpr.checked',
    'letdown',
    't1',
    F,
    degFAt(1.2, 0.65),
    LOW,
    { p1: 800, p2: 799.99 },
    1e-3,
  ],
  [
    'jouleThomson.outletTpr.checked',
    'letdown',
    't1',
    F,
    degFAt(3, 0.65),
    HIGH,
    { p1: 800, p2: 799.99 },
    1e-3,
  ],
  ['jouleThomson.p1.checked', 'letdown', 'p1', P, 2015, HIGH],
  ['isentropic.pressureRatio.checked', 'expander', 'p2', P, 200, LOW, { p1: [1000, 'psia'] }],
  ...between('isentropic.efficiency.checked', 'expander', 'efficiency', 70, 92),
  ['isentropic.p1.checked', 'expander', 'p1', P, 1415, HIGH],
  ...between('isentropic.sg.checked', 'expander', 'sg', 0.55, 0.9),
  ['isentropic.inletTpr.checked', 'expander', 't1', F, degFAt(1.05, 0.62), LOW],
  ...between('isentropic.k.checked', 'expander', 'k', 1.25, 1.35),
  ...gasTemperature('isentropic', 'expander', 't1'),
  // With k = 1.25, a ratio of 32 halves the absolute temperature.
  [
    'isentropic.t2.checked',
    'expander',
    't1',
    F,
    139.67,
    LOW,
    { k: 1.25, efficiency: 100, p1: [960, 'psia'], p2: [30, 'psia'] },
  ],
  ['isentropic.sg.checked.t2', 'expander', 'sg', N, 0.58, LOW],
  ['isentropic.sg.checked.t2', 'expander', 'sg', N, 0.7, HIGH],
  [
    'isentropic.sg.checked.t2',
    'expander',
    't1',
    F,
    379.67,
    LOW,
    { sg: 0.57, k: 1.25, efficiency: 100, p1: [960, 'psia'], p2: [30, 'psia'] },
  ],
  [
    'isentropic.sg.checked.t2',
    'expander',
    't1',
    F,
    419.67,
    LOW,
    { sg: 0.71, k: 1.25, efficiency: 100, p1: [960, 'psia'], p2: [30, 'psia'] },
  ],
  ['orificeDischarge.p1.checked', 'blowdown', 'p1', P, 1515, HIGH],
  ['orificeDischarge.z.checked', 'blowdown', 'z', N, 0.7, LOW],
  ['orificeDischarge.typedZ.checked', 'blowdown', 'z', N, 1.3, HIGH],
  ['orificeDischarge.sg.checked', 'blowdown', 'sg', N, 1, HIGH],
  ...between('orificeDischarge.k.checked', 'blowdown', 'k', 1.1, 1.41),
  ['orificeDischarge.cd.checked', 'blowdown', 'cd', N, 0.6, LOW],
  ...gasTemperature('orificeDischarge', 'blowdown', 't1'),
  ['cyclePurge.charge.checked', 'purge', 'charge', P, 2015, HIGH, { mode: 'cycles' }],
  ['latentHeat.liquid.checked', 'propane', 'liquid', F, 140, HIGH],
  ...between('kareemHeat.sg.checked', 'propane', 'sg', 0.55, 0.62, GAS),
  [
    'kareemHeat.outletTpr.checked',
    'propane',
    'gasOut',
    F,
    degFAt(1.2, 0.6),
    LOW,
    { ...GAS, evaporator: -60 },
  ],
  ['kareemHeat.pressure.checked', 'propane', 'pressure', P, 1215, HIGH, GAS],
  ['kareemHeat.gasIn.checked', 'propane', 'gasIn', F, 500, HIGH, GAS],
  ...gasTemperature('linePack', 'linefill', 'temperature'),
  ...between('linePack.typedZ.checked', 'linefill', 'z', 0.5, 1.3),
  ['erosional.c.published', 'velocity', 'c', N, 250, HIGH],
  ...gasTemperature('erosional', 'velocity', 'temperature'),
  ...between('erosional.typedZ.checked', 'velocity', 'z', 0.5, 1.3),
  ['tipMach.mach.checked', 'flare', 'flow', Q, MACH_1_MMSCFD, HIGH, { tip: 12, temperature: 60 }],
  ...gasTemperature('tipMach', 'flare', 'temperature'),
  ...between('sutton.sg.checked', 'linefill', 'sg', 0.55, 0.9),
  ['sutton.tpr.checked', 'linefill', 'temperature', F, degFAt(1.15, 0.65), LOW, { pressure: 20 }],
  ['kareemZ.tpr.published', 'linefill', 'temperature', F, degFAt(1.15, 0.65), LOW, { pressure: 1000 }],
  ['kareemZ.tpr.published', 'linefill', 'temperature', F, degFAt(3, 0.65), HIGH],
  ['kareemZ.ppr.published', 'linefill', 'pressure', P, 15 * ppc(0.65), HIGH],
  [
    'virialZ.z.checked',
    'linefill',
    'pressure',
    P,
    virialPsia(0.8, 1, 0.65),
    HIGH,
    { temperature: degFAt(1, 0.65) },
  ],
  [
    'virialZ.liquidTpr.checked',
    'linefill',
    'pressure',
    P,
    virialPsia(0.7, 1, 0.65),
    HIGH,
    { temperature: degFAt(1, 0.65) },
    1e-6,
  ],
  [
    'kareemZ.omega.checked.ppr',
    'gas',
    withMethane('C2'),
    N,
    (100 * (0.09 - 0.0114)) / (0.099 - 0.0114),
    HIGH,
    { pressure: 1000, temperature: 250 },
  ],
  // Propane's vapour pressure at 60 °F is 107.7 psia.
  ['kay.saturation.checked', 'gas', 'pressure', P, 0.95 * 107.7, HIGH, { gas: 'C3', temperature: 60 }, 0.01],
  ['kay.co2Temperature.checked', 'gas', 'temperature', F, -69.8, LOW, { gas: 'CO2', pressure: 0 }],
  [
    'kay.mixtureCO2.published.ppr',
    'gas',
    withMethane('CO2'),
    N,
    54.4,
    HIGH,
    { pressure: 1500, temperature: 200 },
  ],
  [
    'kay.mixtureH2S.published.ppr',
    'gas',
    withMethane('H2S'),
    N,
    73.8,
    HIGH,
    { pressure: 1500, temperature: 250 },
  ],
  [
    'kay.temperature.published.acidGas.ppr',
    'gas',
    'temperature',
    F,
    40,
    LOW,
    { ...withMethane('CO2')(6), pressure: 1000 },
  ],
  [
    'kay.temperature.published.acidGas.ppr',
    'gas',
    withMethane('CO2'),
    N,
    5,
    HIGH,
    { pressure: 1000, temperature: 30 },
  ],
  [
    'kay.liquidShare.checked',
    'gas',
    withMethane('nC5'),
    N,
    pentaneFor(0.05, 500, 100),
    HIGH,
    { pressure: 600, temperature: 100 },
    1e-4,
  ],
  [
    'kay.coldLiquidShare.checked.tpr',
    'gas',
    withMethane('nC5'),
    N,
    pentaneFor(1e-4, 15, 80),
    HIGH,
    { pressure: [15, 'psia'], temperature: 80 },
    1e-4,
  ],
];

/** The mol% of pentane in methane at which Wilson's K-values give this liquid fraction. */
function pentaneFor(liquid, psia, degF) {
  const [methane, pentane] = [
    [343.02, 667.06, 0.0114],
    [845.46, 488.42, 0.251],
  ].map(([tc, pc, omega]) => {
    const k = (pc / psia) * Math.exp(5.37 * (1 + omega) * (1 - tc / (degF + 459.67)));
    return (k - 1) / (liquid + (1 - liquid) * k);
  });
  return (100 * methane) / (methane - pentane);
}

describe.each(['field', 'si'])('in %s units', (unitSystem) => {
  test.each(LIMITS.map((row) => [row[0], row[4], row]))('%s at %d', (_, __, row) => {
    const [flag, tool, input, units, limit, outside, fields = {}, precision] = row;
    const flagsAt = (steps) => {
      const value = units(limit + steps * outside * Math.abs(limit) * (precision ?? 1e-6))[unitSystem];
      const varied = typeof input === 'function' ? input(value) : { [input]: value };
      const result = run(tool, { ...fields, ...varied }, { unitSystem });
      expect(result.fieldErrors).toEqual({});
      return result.outOfRange;
    };
    expect(flagsAt(-1)).not.toContain(flag);
    if (!precision) expect(flagsAt(0)).not.toContain(flag);
    expect(flagsAt(1)).toContain(flag);
  });
});

test('every range has a case above', () => {
  // The two Z methods share their tests for liquid.
  const name = (text) =>
    text
      .replace(/^(kareemZ|virialZ)/, 'z')
      .split('.')
      .slice(0, 3)
      .join('.');
  const ranges = METHOD_LIST.flatMap(({ id, validity }) =>
    validity.map(({ key, kind }) => `${id}.${key}.${kind}`),
  );
  expect(new Set(LIMITS.map(([flag]) => name(flag)))).toEqual(new Set(ranges.map(name)));
});
