import type { Method } from './types';

export const asmePipe: Method = {
  id: 'asmePipe',
  name: 'ASME B36.10M / B36.19M',
  estimates: 'The nominal dimensions and weight of steel pipe.',
  equations: ['ID = OD − 2 × wall', 'Flow area = pi/4 × ID²', 'Weight = 10.69 × (OD − wall) × wall'],
  symbols: ['OD, ID, wall: in', 'Weight: lb/ft, empty'],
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
};

export const nistFactors: Method = {
  id: 'nistFactors',
  name: 'NIST SP 811 factors',
  estimates: 'One value in every unit of its kind.',
  equations: [
    'Absolute pressure = gauge pressure + local atmosphere',
    '°F = 1.8 × °C + 32',
    '1 Sm³ = 35.38263 scf',
  ],
  symbols: [
    'scf: at 60 °F and 14.696 psia',
    'Sm³, e3m3: at 15 °C and 101.325 kPa',
    'Nm³: at 0 °C and 101.325 kPa',
    'inH2O: water at 60 °F, 248.84 Pa',
    'gal: US gallon; bbl: 42 US gallons',
  ],
  validity: [],
  constraints: [],
  notes: ['Standard flows are converted between bases as an ideal gas.'],
  accuracy: { kind: 'exact', statement: 'Defined factors, exact to the six figures shown.' },
  citation: 'NIST Special Publication 811 (2008), Appendix B.8.',
  shortCitation: 'NIST SP 811, 2008',
  sourceUrl:
    'https://www.nist.gov/pml/special-publication-811/nist-guide-si-appendix-b-conversion-factors/nist-guide-si-appendix-b8',
  linkNote: 'The link is the cited appendix.',
};
