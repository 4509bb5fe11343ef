import { findPipe } from '@/domain/pipeTable';
import { defineMethod } from '../declare/defineMethod';
import { circleArea } from '../physics';

export const asmePipe = defineMethod({
  id: 'asmePipe',
  name: 'ASME B36.10M / B36.19M',
  estimates: 'The nominal dimensions and weight of steel pipe.',
  equations: ['ID = OD − 2 × wall', 'Flow area = pi/4 × ID²', 'Weight = 10.69 × (OD − wall) × wall'],
  symbols: ['OD, ID, wall: in', 'Weight: lb/ft, empty'],
  compute: ({ nps, schedule }: { nps: string; schedule: string }) => {
    const { odIn = NaN, wallIn = NaN, idIn = NaN, weightLbPerFt = NaN } = findPipe(nps, schedule) ?? {};
    return {
      id: idIn / 12,
      od: odIn / 12,
      wall: wallIn / 12,
      area: circleArea(idIn / 12),
      weight: weightLbPerFt,
    };
  },
  validity: [],
  constraints: ['Nominal dimensions, and the weight of carbon steel.'],
  notes: [
    'Millimetres are converted from the inch values, so they can differ slightly from the standard’s rounded metric column.',
  ],
  accuracy: { kind: 'exact', statement: 'Exact table values; real pipe varies within its tolerances.' },
  citation: 'ASME B36.10M and ASME B36.19M.',
  shortCitation: 'ASME B36.10M / B36.19M',
  sourceUrl: 'https://en.wikipedia.org/wiki/Nominal_Pipe_Size',
  linkNote: 'The link is a public table, not the standards.',
});
