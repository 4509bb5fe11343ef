import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSync } from 'fontkit';
import { FONT_SOURCES } from '../scripts/fontSources';

const ROOT = join(__dirname, '..');
const sources = readdirSync(join(ROOT, 'src'), { recursive: true })
  .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
  .map((name) => readFileSync(join(ROOT, 'src', name), 'utf8'))
  .join('');

describe.each(FONT_SOURCES)('$family', ({ family, path, characters }) => {
  const whole = openSync(path);
  const wanted = [...new Set(characters + sources)]
    .map((character) => character.codePointAt(0))
    .filter((point) => point > 0x20 && whole.hasGlyphForCodePoint(point))
    .filter((point) => family.startsWith('Onest') || point > 0xffff);

  test.each([`assets/fonts/${family}.ttf`, `public/fonts/${family}.woff2`])(
    '%s has every glyph in use, or else run `npm run fonts`',
    (file) => {
      const subset = openSync(join(ROOT, file));
      expect(wanted.length).toBeGreaterThan(30);
      expect(wanted.filter((point) => !subset.hasGlyphForCodePoint(point))).toEqual([]);
      expect(subset.postscriptName).toBe(family);
    },
  );
});
