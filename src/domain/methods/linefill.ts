import { gasTemperature, TYPED_Z } from './ranges';
import type { Method } from './types';

export const linePack: Method = {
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
  validity: [gasTemperature('temperature', 'Temperature'), TYPED_Z],
  constraints: [
    'Gas only, at one pressure and temperature along the line.',
    'Total inventory, including the gas left at zero gauge pressure.',
  ],
  accuracy: { kind: 'exact', statement: 'The formula is exact for the Z used.' },
  citation: 'Menon, Gas Pipeline Hydraulics (2005).',
  shortCitation: 'Menon, 2005',
  sourceUrl: 'https://midstreamcalculator.com/engineering/pipe-volume-fundamentals.html',
  linkNote: 'The link is an explanatory page, not the book.',
};
