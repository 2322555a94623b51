/**
 * Builds the Japanese and Chinese title fonts: the glyphs of Fusion Pixel that each translation uses.
 * The font's licence reserves its name, so the subsets have their own.
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Font, Glyph } from 'opentype.js';
import { CJK_TITLE_FONTS } from '../src/shared/config/tokens';
import { readSourceFont } from './readSourceFont';

const PROJECT_DIRECTORY = join(__dirname, '..');
const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => index + 32),
);

function createSubset(source: Font, fontName: string, text: string): Font {
  const characters = [...new Set(PRINTABLE_ASCII + text)].filter(character =>
    source.hasChar(character),
  );
  const glyphs = characters.sort().map(character => {
    const { advanceWidth, path } = source.charToGlyph(character);
    const unicode = character.codePointAt(0);
    return new Glyph({ name: `u${unicode}`, unicode, advanceWidth, path });
  });
  return new Font({
    familyName: fontName.replace('-Regular', ''),
    styleName: 'Regular',
    postScriptName: fontName,
    license: 'SIL Open Font License 1.1. Derived from Fusion Pixel by TakWolf.',
    unitsPerEm: source.unitsPerEm,
    ascender: source.ascender,
    descender: source.descender,
    glyphs: [source.glyphs.get(0), ...glyphs],
  });
}

for (const [language, fontName] of Object.entries(CJK_TITLE_FONTS)) {
  const text = readFileSync(
    join(PROJECT_DIRECTORY, `src/shared/i18n/locales/${language}.json`),
    'utf8',
  );
  const subset = createSubset(readSourceFont(language), fontName, text);
  writeFileSync(
    join(PROJECT_DIRECTORY, `assets/fonts/${fontName}.otf`),
    Buffer.from(subset.toArrayBuffer()),
  );
}
