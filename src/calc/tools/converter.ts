import { RANKINE_OFFSET } from '@/domain/constants';
import { MEASURES, offering, type Measure } from '@/domain/measures';
import type { InputDef, OutputDef } from '@/domain/toolDef';
import { unitDef, unitIds } from '@/domain/units';
import { defineTool } from '../declare/defineTool';
import { LARGEST_INPUT } from '../declare/inputs';
import { nistFactors } from '../methods/nistFactors';

interface Category {
  id: string;
  label: string;
  measure: Measure;
  /** The lowest possible value, in engine units. Without one, any negative value converts. */
  min?: number;
  example: string;
  constraint?: string;
}

/** A level in % needs a vessel, and a rate in lb/d holds for water only. */
const NOT_GENERAL = ['%', 'lb/d'];

const everyUnitOf = (measure: Measure): Measure => ({
  ...measure,
  units: unitIds(measure.dimension).filter((id) => !NOT_GENERAL.includes(id)),
});

const CONTRACT_BASES = 'Contracts on a 14.65 or 14.73 psia base differ by up to 0.3 %.';
const US_GALLONS = 'A gal is a US gallon, and a bbl is 42 of them.';

const CATEGORIES: readonly Category[] = [
  { id: 'pressure', label: 'Pressure', measure: everyUnitOf(MEASURES.pressure), min: 0, example: '100' },
  {
    id: 'temperature',
    label: 'Temperature',
    measure: everyUnitOf(MEASURES.temperature),
    min: -RANKINE_OFFSET,
    example: '60',
    constraint: 'For readings, not differences: a change of 10 °C is a change of 18 °F.',
  },
  {
    id: 'flow',
    label: 'Flow',
    measure: everyUnitOf(MEASURES.standardFlow),
    example: '1',
    constraint: CONTRACT_BASES,
  },
  {
    id: 'gasVolume',
    label: 'Gas volume',
    measure: { ...everyUnitOf(MEASURES.standardVolume), defaultUnit: 'Mscf', siUnit: 'e3m3' },
    example: '1',
    constraint: CONTRACT_BASES,
  },
  {
    id: 'liquidRate',
    label: 'Liquid rate',
    measure: everyUnitOf(MEASURES.pumpRate),
    example: '1',
    constraint: US_GALLONS,
  },
  {
    id: 'volume',
    label: 'Volume',
    measure: everyUnitOf(MEASURES.volume),
    example: '1',
    constraint: US_GALLONS,
  },
  { id: 'length', label: 'Length', measure: everyUnitOf(MEASURES.lineLength), example: '1' },
  {
    id: 'density',
    label: 'Density',
    measure: offering('density', unitIds('density'), 'kg/m3'),
    min: 0,
    example: '1',
  },
];

function inputOf({ id, label, measure, min = -LARGEST_INPUT, example }: Category): InputDef {
  return {
    ...measure,
    key: id,
    label,
    min,
    max: LARGEST_INPUT,
    required: true,
    role: 'constant',
    called: id,
    defaults: { field: example, si: example },
    shownFor: { category: id },
  };
}

function outputsOf({ id, measure: { dimension, units } }: Category): OutputDef[] {
  return units.map((unit) => ({
    ...offering(dimension, [unit]),
    key: unit,
    label: unitDef(dimension, unit).label,
    digits: 'six',
    anySign: true,
    shownFor: { category: id },
  }));
}

/** Its keys come from the table of categories. */
export const converter = defineTool({
  id: 'converter',
  group: 'reference',
  name: 'Unit converter',
  icon: 'swap-horizontal',
  // prettier-ignore
  keywords: [
    'convert', 'conversion', 'units', 'metric', 'gauge', 'absolute', 'psi', 'kPa', 'bar', 'inH2O', 'Celsius',
    'Fahrenheit', 'MMSCFD', 'e3m3', 'barrels', 'density', 'change units', 'imperial', 'SI', 'inches',
    'inches of water', 'water column', 'mercury', 'mbar', 'vacuum', 'degrees', 'deg', 'centigrade', 'kelvin',
    'Rankine', 'F to C', 'C to F', 'scf', 'Sm3', 'Mscf', 'Nm3', 'gpm to', 'gph', 'bpd', 'bph', 'lpm', 'lph', 'to gpm',
  ],
  hasSeparateCases: true,
  listsUnits: true,
  choices: [
    {
      key: 'category',
      label: 'Category',
      defaultOption: 'pressure',
      options: CATEGORIES.map(({ id, label }) => ({ id, label })),
    },
  ],
  inputs: CATEGORIES.map(inputOf),
  outputs: CATEGORIES.flatMap(outputsOf),
  methods: () => [nistFactors],
  constraints: ({ category }) =>
    CATEGORIES.flatMap(({ id, constraint }) => (id === category && constraint) || []),
  compute: (given, { apply }) => {
    const { id = '', measure } = CATEGORIES.find((category) => category.id === given.category) ?? {};
    return apply(nistFactors, { value: given[id] ?? NaN, units: measure?.units ?? [] }, {}).byUnit;
  },
});
