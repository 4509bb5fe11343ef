import { defineMethod } from '../declare/defineMethod';

/** The factors themselves are the unit table's: each restatement is one engine value, printed in its own unit. */
export const nistFactors = defineMethod({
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
    'gal, qt: US gallon and quart; bbl: 42 US gallons',
  ],
  compute: ({ value, units }: { value: number; units: readonly string[] }) => ({
    byUnit: Object.fromEntries(units.map((unit) => [unit, value])),
  }),
  validity: [],
  constraints: [],
  notes: ['Standard volumes and flows are converted between bases as an ideal gas.'],
  accuracy: { kind: 'exact', statement: 'Defined factors, exact to the six figures shown.' },
  citation: 'NIST Special Publication 811 (2008), Appendix B.8.',
  shortCitation: 'NIST SP 811, 2008',
  sourceUrl:
    'https://www.nist.gov/pml/special-publication-811/nist-guide-si-appendix-b-conversion-factors/nist-guide-si-appendix-b8',
  linkNote: 'The link is the cited appendix.',
});
