import { PALETTES } from './palettes';

const TEXT_ON = {
  ink: ['canvas', 'panel', 'raised', 'pressed', 'brandWash', 'noteFill', 'faultFill'],
  inkQuiet: ['canvas', 'panel', 'raised', 'pressed', 'brandWash', 'noteFill', 'faultFill'],
  inkHint: ['canvas', 'panel', 'raised'],
  brandInk: ['canvas', 'panel', 'raised', 'brandWash', 'pressed'],
  onBrand: ['brand', 'brandPressed'],
  cautionInk: ['cautionFill'],
  cautionText: ['canvas', 'panel', 'raised'],
  noteInk: ['noteFill'],
  faultInk: ['canvas', 'panel', 'raised', 'faultFill'],
  toastInk: ['toastFill'],
  hydratesInk: ['canvas', 'panel', 'raised', 'hydratesWash'],
  pressureTempInk: ['canvas', 'panel', 'raised', 'pressureTempWash'],
  volumesFlowInk: ['canvas', 'panel', 'raised', 'volumesFlowWash'],
  referenceInk: ['canvas', 'panel', 'raised', 'referenceWash'],
};

/** WCAG 2 relative luminance. */
function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

describe.each(Object.entries(PALETTES))('%s', (_, palette) => {
  test.each(Object.entries(TEXT_ON))(
    '%s has 7:1 on every ground it is used on, pressed ones too',
    (ink, grounds) => {
      for (const ground of grounds) {
        const pair = [ink, ground].map((tone) => luminance(palette[tone]) + 0.05);
        expect(Math.max(...pair) / Math.min(...pair)).toBeGreaterThanOrEqual(7);
      }
    },
  );
});
