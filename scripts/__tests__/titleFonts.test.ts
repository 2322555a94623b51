import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'opentype.js';
import { CJK_TITLE_FONTS } from '../../src/shared/config/tokens';
import { PROJECT_DIRECTORY, readProjectFile } from '../../test/native/projectFiles';
import { readSourceFont } from '../readSourceFont';

// `npm run generate:title-fonts` fixes a failure.
it.each(Object.entries(CJK_TITLE_FONTS))(
  'has each character of %s.json in %s, if the source font has it',
  (language, fontName) => {
    const fontFile = readFileSync(join(PROJECT_DIRECTORY, `assets/fonts/${fontName}.otf`));
    const titleFont = parse(new Uint8Array(fontFile).buffer);
    const sourceFont = readSourceFont(language);

    const expectedCharacters = [
      ...new Set(readProjectFile(`src/shared/i18n/locales/${language}.json`)),
    ].filter(character => sourceFont.charToGlyphIndex(character) > 0);

    expect(expectedCharacters).toContain('安');
    expect(expectedCharacters.filter(character => !titleFont.charToGlyphIndex(character))).toEqual(
      [],
    );
  },
);
