/** Cuts the fonts down to what the app draws: TrueType for phones, WOFF2 for browsers. Run it after adding an icon. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { FONT_SOURCES } from './fontSources';

const ROOT = join(__dirname, '..');

/** The licence and its address, in a font's name table. */
const preserveNameIds = [13, 14];

async function main(): Promise<void> {
  for (const { family, path, characters } of FONT_SOURCES) {
    const cut = (targetFormat: 'truetype' | 'woff2'): Promise<Buffer> =>
      subsetFont(readFileSync(path), characters, { targetFormat, preserveNameIds });
    writeFileSync(join(ROOT, `assets/fonts/${family}.ttf`), await cut('truetype'));
    writeFileSync(join(ROOT, `public/fonts/${family}.woff2`), await cut('woff2'));
  }
}

void main();
