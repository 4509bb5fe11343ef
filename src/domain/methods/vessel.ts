import type { Method } from './types';

export const tankGeometry: Method = {
  id: 'tankGeometry',
  name: 'Exact tank geometry (Jones)',
  estimates: 'The liquid, vapour and total volume of a cylindrical vessel with two heads.',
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
    'a: head depth, r/2 for 2:1 elliptical heads and r for hemispherical',
    'h: level from the lowest inside point',
  ],
  validity: [],
  constraints: [
    'A level vessel with no internals or boot.',
    'A transmitter’s percent covers its own span, not the vessel’s height.',
  ],
  accuracy: { kind: 'exact', statement: 'The geometry is exact.' },
  citation: 'Jones, “Computing Fluid Tank Volumes”, Chemical Processing, November 2002.',
  shortCitation: 'Jones, 2002',
  sourceUrl: 'https://fluids.readthedocs.io/fluids.geometry.html',
  linkNote: 'The link is software documentation that gives the equations, not the original article.',
};
