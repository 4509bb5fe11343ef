import { defineTool } from '../declare/defineTool';
import { input, optional, output } from '../declare/inputs';
import { sendCase } from '../declare/sendTo';
import { tankGeometry, tankHeight, tankOf } from '../methods/tankGeometry';
import { blowdown } from './blowdown';
import { purge } from './purge';

const SPAN_END = { folded: true, withinSpan: true, max: 2000 };

const HALF_A_SPAN = 'Enter both ends of the transmitter’s span, or neither.';

export const vessel = defineTool({
  id: 'vessel',
  group: 'volumesFlow',
  name: 'Vessel volume',
  icon: 'storage-tank-outline',
  // prettier-ignore
  keywords: [
    'KO drum', 'knockout', 'separator', 'scrubber', 'tank', 'bullet', 'accumulator', 'level', 'inventory',
    'tank gauge', 'tank level', 'tank volume', 'gauging', 'strapping', 'dip', 'sight glass',
    'level transmitter', 'span', 'slug catcher', 'surge drum', 'flash tank', 'tower', 'storage', 'ullage',
    'outage', 'innage', 'percent full', 'liquid inventory', 'capacity', 'drum', 'pot', 'sump', 'tank chart',
    'level gauge', 'how full', 'contactor', 'treater', 'dished', 'liquid height', 'propane tank', 'NGL tank',
    'condensate tank', 'methanol tank', 'glycol tank',
  ],
  diagram: 'vessel',
  choices: [
    {
      key: 'orientation',
      label: 'Orientation',
      defaultOption: 'horizontal',
      options: [
        { id: 'horizontal', label: 'Horizontal' },
        { id: 'vertical', label: 'Vertical' },
      ],
    },
    {
      key: 'heads',
      label: 'Heads',
      defaultOption: 'elliptical',
      options: [
        { id: 'elliptical', label: '2:1 elliptical' },
        { id: 'hemispherical', label: 'Hemispherical' },
        { id: 'flat', label: 'Flat' },
      ],
    },
  ],
  inputs: [
    input('diameter', 'Inside diameter', 'vesselSize', [6, 1.8]),
    input('length', 'Length, tangent to tangent', 'vesselSize', [20, 6], { excludesMin: false }),
    // The span is read ahead of the level, whose percent depends on it.
    optional('spanLow', 'Transmitter’s 0 %, above lowest inside point', 'vesselSize', null, {
      ...SPAN_END,
      excludesMin: false,
    }),
    optional('spanHigh', 'Transmitter’s 100 %, above lowest inside point', 'vesselSize', null, {
      ...SPAN_END,
      rules: [{ is: 'above', other: 'spanLow', message: 'The 100 % height must be above the 0 % height.' }],
    }),
    input('level', 'Liquid level, above lowest inside point', 'level', [3, 0.9], {
      withinSpan: true,
      hint: 'Not from the tangent. For a transmitter’s %, enter its span under More inputs.',
    }),
  ],
  outputs: [
    output('liquid', 'Liquid volume', 'volume'),
    output('total', 'Total volume', 'volume', { restsOn: ['diameter', 'length'] }),
    output('vapour', 'Vapour space', 'volume'),
    output('percentFull', 'Full, by volume', 'percent'),
    output('height', 'Liquid height', 'vesselSize', { onlyWith: ['spanLow', 'spanHigh'] }),
  ],
  methods: () => [tankGeometry],
  constraints: (_, isFilled) =>
    isFilled('spanLow') ? [] : ['A transmitter’s percent covers its own span, not the vessel’s height.'],
  handOffs: [
    // Only the gas above the liquid blows down, while a vessel is drained before it is purged.
    sendCase(blowdown, { system: { option: 'vessel' }, volume: { from: 'vapour' } }),
    sendCase(purge, { volume: { from: 'total' } }),
  ],
  frame: (chosen, { spanLow: low, spanHigh: high, ...sizes }) => ({
    span: tankHeight(tankOf({ ...chosen, ...sizes })) || undefined,
    transmitter: low !== undefined && high !== undefined ? { low, high } : undefined,
  }),
  compute: (given, { apply, reject }) => {
    const { heads, length, spanLow, spanHigh, level } = given;
    if (heads === 'flat' && length === 0) reject('length', 'With flat heads, the length must be above 0.');
    if ((spanLow === null) !== (spanHigh === null))
      reject(spanLow === null ? 'spanLow' : 'spanHigh', HALF_A_SPAN);
    const ofSpan =
      spanLow === null || spanHigh === null ? null : (100 * (level - spanLow)) / (spanHigh - spanLow);
    return {
      ...apply(tankGeometry, { ...given, ofSpan }, { ofSpan: 'level' }),
      height: spanLow === null ? null : level,
    };
  },
});
