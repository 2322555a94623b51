import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../languages';
import english from '../locales/en';

const PROJECT_DIRECTORY = join(__dirname, '../../../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function readSources(directory) {
  return readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true })
    .filter(path => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    .map(path => readFileSync(join(PROJECT_DIRECTORY, directory, path), 'utf8'))
    .join('\n');
}

const getPlaceholders = text => [...new Set(text.match(/{{.*?}}/g))].sort();
const englishTexts = new Map(flattenTexts(english));

describe.each(LANGUAGES)('%s', language => {
  const texts = new Map(
    language === 'en' ? englishTexts : flattenTexts(require(`../locales/${language}.json`)),
  );

  it('has each English key, in each of its own plural forms, and no other key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
        : key,
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return getPlaceholders(text).join() !== getPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });

  it('has no blank text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has no U+202F, which the fonts lack', () => {
    expect([...texts].filter(([, text]) => text.includes('\u202f'))).toEqual([]);
  });
});

/** A key that is built at run time, such as `alarms.type.${type}`, matches one segment per variable. */
function createKeyMatcher(source) {
  const keyPatterns = [...source.matchAll(/`([a-z]\w*\.[\w.]*\${[^`]*)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .split(/\${.*?}/)
          .map(part => part.replace(/\W/g, '\\$&'))
          .join('\\w+')}$`,
      ),
  );
  return key =>
    source.includes(`'${key}'`) ||
    source.includes(`'${key.replace(/\.\w+$/, '')}', { returnObjects: true }`) ||
    keyPatterns.some(pattern => pattern.test(key));
}

it('uses each key in the app or the server', () => {
  const isUsedInApp = createKeyMatcher(readSources('src'));
  const isUsedInServer = createKeyMatcher(readSources('server/src'));
  const isUsed = key =>
    key.startsWith('server.') ? isUsedInServer(key.replace('server.', '')) : isUsedInApp(key);

  const keys = [...englishTexts.keys()].map(key => key.replace(PLURAL_SUFFIX, ''));

  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
