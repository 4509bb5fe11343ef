import { GAS_COMPONENTS, MINOR_COMPONENTS } from '@/domain/gasComponents';
import { chooseZ } from '../z/chooseZ';
import { defineTool } from '../declare/defineTool';
import { input, optional, output } from '../declare/inputs';
import { totalOf } from '../gas/description';
import { kareemZ } from '../methods/kareemZ';
import { kay } from '../methods/kay';
import { exceeds, fallsShort } from '../numeric/tolerance';

const DEFAULT_ANALYSIS: Record<string, number> = { C1: 87, C2: 6, C3: 3, nC4: 1.2, N2: 1.5, CO2: 1.3 };

const HINTS: Record<string, string> = {
  iC5: 'Add any neopentane here.',
  C6plus: 'Add every heavier row of the analysis here.',
};

const SHARE = { whenEmpty: '0', called: 'analysis', share: true, shownFor: { gas: 'mixture' } } as const;

const COMPONENTS = [...GAS_COMPONENTS, ...MINOR_COMPONENTS];

/** These hold for a liquid too, which has no Z. */
const OF_THE_GAS = { standsAlone: true, restsOn: COMPONENTS.map(({ id }) => id) };
const ONLY_SENT = { ...OF_THE_GAS, unlisted: true };

/** mol% */
const MOST_LIGHT_GAS = 1;

export const gas = defineTool({
  id: 'gas',
  group: 'reference',
  name: 'Gas properties',
  icon: 'molecule',
  // prettier-ignore
  keywords: [
    'Z factor', 'compressibility', 'molar mass', 'molecular weight', 'MW', 'specific gravity', 'SG',
    'analysis', 'composition', 'mixture', 'critical', 'gas gravity', 'gas analysis', 'gas density',
    'relative density', 'mole weight', 'mole percent', 'supercompressibility', 'deviation factor',
    'chromatograph', 'GC', 'lab sample', 'components', 'sour gas', 'acid gas', 'helium', 'hydrogen',
    'gravity', 'spec grav', 'real gas', 'gas mix', 'blend', 'Fpv', 'mole fraction', 'mol%', 'props', 'sample',
    'CO2', 'H2S',
  ],
  picksMethod: true,
  choices: [
    {
      key: 'gas',
      label: 'Gas',
      picker: true,
      defaultOption: 'C1',
      options: [
        { id: 'mixture', label: 'Mixture' },
        ...GAS_COMPONENTS.map(({ id, name }) => ({ id, label: name })),
      ],
    },
  ],
  inputs: [
    ...GAS_COMPONENTS.map(({ id, name }) =>
      optional(id, name, 'molePercent', DEFAULT_ANALYSIS[id] ?? null, {
        ...SHARE,
        hint: HINTS[id],
      }),
    ),
    ...MINOR_COMPONENTS.map(({ id, name }) =>
      optional(id, name, 'molePercent', null, { ...SHARE, folded: true }),
    ),
    input('pressure', 'Pressure', 'pressure', [500, 3500]),
    input('temperature', 'Temperature', 'temperature', [60, 15]),
  ] as const,
  outputs: [
    output('z', 'Z factor', 'unitless'),
    output('molarMass', 'Molar mass', 'molarMass', OF_THE_GAS),
    output('sg', 'Specific gravity (air = 1)', 'unitless', OF_THE_GAS),
    output('tpc', 'Pseudo-critical temperature', 'absoluteTemperature', OF_THE_GAS),
    output('ppc', 'Pseudo-critical pressure', 'absolutePressure', OF_THE_GAS),
    output('n2', 'N2', 'molePercent', ONLY_SENT),
    output('co2', 'CO2', 'molePercent', ONLY_SENT),
    output('h2s', 'H2S', 'concentration', ONLY_SENT),
  ],
  handOffs: [
    {
      kind: 'value',
      sends: { sg: { from: 'sg' }, n2: { from: 'n2' }, co2: { from: 'co2' }, h2s: { from: 'h2s' } },
    },
  ],
  methods: () => [kareemZ, kay],
  compute: (given, work) => {
    const parts = COMPONENTS.map((part) => ({
      ...part,
      y: given.gas === 'mixture' ? (given[part.id] ?? 0) : Number(given.gas === part.id),
    })).filter(({ y }) => y > 0);
    const total = parts.reduce((sum, { y }) => sum + y, 0);
    const mixture = parts.map((part) => ({ ...part, y: part.y / total }));
    const fluid = work.apply(
      kay,
      { ...given, mixture },
      {
        saturation: 'pressure',
        co2Temperature: 'temperature',
        liquidShare: 'temperature',
        coldLiquidShare: 'temperature',
        mixtureCO2: 'CO2',
        mixtureH2S: 'H2S',
      },
    );
    const { z, method } = chooseZ(work, fluid, { pressure: 'pressure', temperature: 'temperature' });
    work.lead(method);
    work.likely('z', {
      fit: method === kareemZ ? 'zKareem' : 'zVirial',
      at: { z, acidGas: fluid.acidGas, methane: fluid.methane },
    });
    if (exceeds(fluid.He + fluid.H2, MOST_LIGHT_GAS))
      work.warnOnHandOff(
        'They take helium and hydrogen for hydrocarbon, and so take this gas for a leaner one.',
      );
    // A gas with no hydrocarbon is known by its gravity alone.
    const amounts = { n2: fluid.inerts, co2: fluid.mixtureCO2, h2s: fluid.mixtureH2S };
    const isNatural = fallsShort(totalOf(amounts) + fluid.He + fluid.H2, 100);
    return { ...fluid, z, ...(isNatural ? amounts : { n2: null, co2: null, h2s: null }) };
  },
});
