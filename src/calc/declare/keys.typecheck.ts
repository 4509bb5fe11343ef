/**
 * Run by `npm run typecheck`. Each line under a directive has one key renamed on one side, and must not compile.
 * The first declaration of each kind is sound, so the rename is the only fault.
 */
import { quantity } from '@/domain/measures';
import { defineMethod } from './defineMethod';
import { defineTool } from './defineTool';
import { input, optional, output } from './inputs';
import { checked, over, PPR } from './ranges';
import { sendCase } from './sendTo';
import { linePack } from '../methods/linePack';

const [SIZE, AREA, RENAMED] = [
  quantity('size', 'Size', 'unitless'),
  quantity('area', 'Area', 'unitless'),
  quantity('renamed', 'Renamed', 'unitless'),
] as const;

const METHOD = {
  ...linePack,
  compute: ({ size }: { size: number }) => ({ area: size * size, isLarge: size > 1, ppr: size }),
};

const square = defineMethod({
  ...METHOD,
  validity: [checked(SIZE, { max: 1 }), checked(AREA, { max: 1, when: [over(SIZE, 0)], only: 'isLarge' })],
});

// @ts-expect-error A range's key.
defineMethod({ ...METHOD, validity: [checked(RENAMED, { max: 1 })] });
// @ts-expect-error A result that a range checks.
defineMethod({ ...METHOD, compute: () => ({ renamed: 1 }), validity: [checked(AREA, { max: 1 })] });
// @ts-expect-error A condition's key.
defineMethod({ ...METHOD, validity: [checked(AREA, { max: 1, when: [over(RENAMED, 0)] })] });
// @ts-expect-error A switch.
defineMethod({ ...METHOD, validity: [checked(AREA, { max: 1, only: 'renamed' })] });
// @ts-expect-error The value that restates a reduced one, which this method does not return.
defineMethod({ ...METHOD, validity: [checked(PPR, { max: 1 })] });

const SIZE_INPUT = input('size', 'Size', 'unitless', 1);
const MOST = optional('most', 'Most', 'unitless', null, {
  rules: [{ is: 'above', other: 'size', message: '' }],
});
const AREA_OUTPUT = output('area', 'Area', 'unitless', { onlyWith: ['most'] });
const LIMIT = {
  id: 'most',
  subject: AREA,
  against: { key: 'most', label: '' },
  flagsWhen: 'above',
  heading: '',
  consequence: '',
  input: 'most',
} as const;
const TOOL = {
  id: 'sample',
  group: 'reference',
  name: 'Sample',
  icon: 'pipe',
  keywords: [],
  choices: [{ key: 'mode', label: '', defaultOption: 'one', options: [{ id: 'one', label: '' }] }],
  inputs: [SIZE_INPUT, MOST],
  outputs: [AREA_OUTPUT],
  methods: () => [square],
  compute: () => ({ area: 1 }),
} as const;

const receiver = defineTool({
  ...TOOL,
  limits: [LIMIT],
  compute: (given, { apply }) => apply(square, given, { area: 'size' }),
});
defineTool({ ...TOOL, handOffs: [sendCase(receiver, { size: { from: 'area' }, mode: { option: 'one' } })] });

defineTool({
  ...TOOL,
  // @ts-expect-error An input that names a method.
  methods: (_, isFilled) => (isFilled('renamed') ? [square] : []),
  compute: (given, { apply, reject, likely }) => {
    // @ts-expect-error An input.
    apply(square, { size: given.renamed }, { area: 'size' });
    // @ts-expect-error An optional input, taken for a number.
    apply(square, { size: given.most }, { area: 'size' });
    // @ts-expect-error A method's argument.
    apply(square, { renamed: 1 }, { area: 'size' });
    // @ts-expect-error The field to blame.
    apply(square, given, { area: 'renamed' });
    // @ts-expect-error The value to blame it for.
    apply(square, given, { renamed: 'size' });
    // @ts-expect-error A checked value with no field behind it, left out.
    apply(square, given, {});
    // @ts-expect-error The field at fault.
    reject('renamed', '');
    // @ts-expect-error The output that has a likely range.
    likely('renamed', { fit: 'hydrate', at: { sg: 1, pressure: 1 } });
    likely('area', { fit: 'hydrate', at: { sg: 1, pressure: 1 } });
    // @ts-expect-error A quantity that places the case.
    likely('area', { fit: 'hydrate', at: { sg: 1, renamed: 1 } });
    // @ts-expect-error One of them, left out.
    likely('area', { fit: 'hydrate', at: { sg: 1 } });
    // @ts-expect-error Those of another fit.
    likely('area', { fit: 'zGravity', at: { sg: 1, pressure: 1 } });
    return { area: 1 };
  },
});

// @ts-expect-error An output, as computed.
defineTool({ ...TOOL, compute: () => ({ renamed: 1 }) });
// @ts-expect-error An output, as declared.
defineTool({ ...TOOL, outputs: [RENAMED] });
// @ts-expect-error The input that an output needs.
defineTool({ ...TOOL, outputs: [{ ...AREA_OUTPUT, onlyWith: ['renamed'] }] });
// @ts-expect-error The input that a rule looks at.
defineTool({ ...TOOL, inputs: [input('renamed', '', 'unitless', 1), MOST] });
// @ts-expect-error The input that replaces another.
defineTool({ ...TOOL, inputs: [{ ...SIZE_INPUT, replacedBy: 'renamed' }, MOST] });
// @ts-expect-error The option that shows an input.
defineTool({ ...TOOL, inputs: [{ ...SIZE_INPUT, shownFor: { mode: 'renamed' } }, MOST] });

// @ts-expect-error A limit's subject.
defineTool({ ...TOOL, limits: [{ ...LIMIT, subject: RENAMED }] });
// @ts-expect-error What it is checked against.
defineTool({ ...TOOL, limits: [{ ...LIMIT, against: { key: 'renamed', label: '' } }] });
// @ts-expect-error The field that it marks.
defineTool({ ...TOOL, limits: [{ ...LIMIT, input: 'renamed' }] });

// @ts-expect-error What a hand-off sends.
defineTool({ ...TOOL, handOffs: [sendCase(receiver, { size: { from: 'renamed' } })] });
// @ts-expect-error The field that receives it.
sendCase(receiver, { renamed: { from: 'area' } });
// @ts-expect-error The option that it picks.
sendCase(receiver, { mode: { option: 'renamed' } });
