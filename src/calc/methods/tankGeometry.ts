import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked } from '../declare/ranges';

/** All lengths in one unit. */
interface Tank {
  vertical: boolean;
  radius: number;
  /** Tangent to tangent. */
  length: number;
  headDepth: number;
}

export function tankHeight({ vertical, radius, length, headDepth }: Tank): number {
  return vertical ? length + 2 * headDepth : 2 * radius;
}

function tankCapacity({ radius, length, headDepth }: Tank): number {
  return Math.PI * radius * radius * (length + (4 * headDepth) / 3);
}

/** The volume under a level in the lower half. */
function lowerVolume({ vertical, radius: r, length, headDepth: a }: Tank, h: number): number {
  if (vertical) return Math.PI * r * r * (h < a ? (h * h * (3 * a - h)) / (3 * a * a) : h - a / 3);
  // The segment is written by its angle, which keeps its digits, and its sign, at a very low level.
  const angle = 4 * Math.asin(Math.sqrt(h / (2 * r)));
  return (length * r * r * (angle - Math.sin(angle))) / 2 + Math.PI * a * h * h * (1 - h / (3 * r));
}

function jonesLiquidVolume(tank: Tank, level: number): number {
  const empty = tankHeight(tank) - level;
  return level <= empty ? lowerVolume(tank, level) : tankCapacity(tank) - lowerVolume(tank, empty);
}

interface Shape {
  orientation?: string;
  heads?: string;
  diameter?: number;
  length?: number;
}

/** As a share of the diameter. */
const HEAD_DEPTHS: Record<string, number> = { elliptical: 1 / 4, hemispherical: 1 / 2, flat: 0 };

/** A size that is not yet known is NaN. */
export function tankOf({ orientation, heads = '', diameter = NaN, length = NaN }: Shape): Tank {
  const headDepth = diameter * (HEAD_DEPTHS[heads] ?? NaN);
  return { vertical: orientation === 'vertical', radius: diameter / 2, length, headDepth };
}

const BEYOND_THE_SPAN =
  'A transmitter cannot measure outside its span. If the level came from it, check the reading and the span.';

export const tankGeometry = defineMethod({
  id: 'tankGeometry',
  name: 'Exact tank geometry (Jones)',
  estimates:
    'The liquid, vapour and total volume of a cylindrical vessel or tank, with curved or flat heads.',
  equations: [
    'Total = pi r² (L + 4a/3)',
    'Horizontal: L × (r² acos((r − h)/r) − (r − h) sqrt(h (2r − h))) + pi a h² (1 − h/(3r))',
    'Vertical, in the bottom head: cap(h)',
    'Vertical, in the shell: pi r² (h − a/3)',
    'Vertical, in the top head: total − cap(L + 2a − h)',
    'cap(y) = pi r² y² (3a − y)/(3a²)',
  ],
  symbols: [
    'r: inside radius',
    'L: length, tangent to tangent',
    'a: head depth, r/2 for 2:1 elliptical heads, r for hemispherical and 0 for flat',
    'h: level from the lowest inside point',
  ],
  compute: ({ level, ...shape }: Required<Shape> & { level: number; ofSpan: number | null }) => {
    const tank = tankOf(shape);
    const total = tankCapacity(tank);
    const liquid = jonesLiquidVolume(tank, level);
    const isSquat = tank.headDepth > 0 && shape.length > 0 && shape.length < shape.diameter;
    return { liquid, total, vapour: total - liquid, percentFull: 100 * (liquid / total), isSquat };
  },
  validity: [
    checked(quantity('ofSpan', 'Level in the transmitter’s span', 'percent'), {
      min: 0,
      max: 100,
      below: BEYOND_THE_SPAN,
      above: BEYOND_THE_SPAN,
      scope: 'While a transmitter’s span is entered.',
    }),
    checked(quantity('diameter', 'Inside diameter', 'vesselSize'), {
      max: 20,
      above: 'That is very wide for a vessel this short. Check the unit.',
      only: 'isSquat',
      scope: 'With curved heads, on a shell that is shorter than it is wide.',
    }),
  ],
  constraints: ['A level vessel with no internals or boot.'],
  notes: [
    'With both ends of a transmitter’s span entered, a level in % is of that span. Otherwise it is of the inside height.',
  ],
  accuracy: { kind: 'exact', statement: 'The geometry is exact.' },
  citation: 'Jones, “Computing Fluid Tank Volumes”, Chemical Processing, November 2002.',
  shortCitation: 'Jones, 2002',
  sourceUrl: 'https://fluids.readthedocs.io/fluids.geometry.html',
  linkNote: 'The link is software documentation that gives the equations, not the original article.',
});
