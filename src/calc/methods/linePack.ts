import { defineMethod } from '../declare/defineMethod';
import { GAS_TEMPERATURE, NO_LIGHTER_THAN_METHANE } from '../declare/ranges';
import type { GasFields } from '../gas/description';
import { circleArea, scfPerCubicFoot } from '../physics';
import { testTypedZ, TYPED_Z_RANGES, type ZInUse } from '../z/typedZ';

interface Line extends ZInUse, Omit<GasFields, 'sg'> {
  /** ft */
  id: number;
  length: number;
  /** psia */
  pressure: number;
  /** °F */
  temperature: number;
  sg: number | null;
}

export const linePack = defineMethod({
  id: 'linePack',
  name: 'Line pack (real-gas law)',
  estimates: 'The volume inside a line, and the gas that it holds at standard conditions.',
  equations: ['V = pi/4 × ID² × L', 'Standard volume = V × (P/14.696) × (519.67/T) / Z'],
  symbols: [
    'V: actual volume, ft³',
    'ID, L: inside diameter and length, ft',
    'P: pressure, psia',
    'T: temperature, °R',
    'Z: compressibility factor, typed or estimated from gravity',
  ],
  compute: ({ id, length, pressure, temperature, sg, z, typedZ, ...amounts }: Line) => {
    const actual = circleArea(id) * length;
    return {
      actual,
      standard: actual * scfPerCubicFoot(pressure, temperature, z),
      ...testTypedZ(typedZ, sg === null ? null : { ...amounts, sg }, pressure, temperature),
    };
  },
  validity: [NO_LIGHTER_THAN_METHANE, GAS_TEMPERATURE, ...TYPED_Z_RANGES],
  constraints: [
    'Gas only, at one pressure and temperature along the line.',
    'Total inventory, including the gas left at zero gauge pressure.',
  ],
  accuracy: {
    kind: 'exact',
    statement:
      'The formula is exact for the Z used. An estimated Z brings its own error: see Sutton’s pseudo-criticals.',
  },
  citation: 'Menon, Gas Pipeline Hydraulics (2005).',
  shortCitation: 'Menon, 2005',
  sourceUrl: 'https://midstreamcalculator.com/engineering/pipe-volume-fundamentals.html',
  linkNote: 'The link is an explanatory page, not the book.',
});
