import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { listProjectFiles, readProjectFile } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

function listSyntaxErrors(language: string, source: string): string[] {
  const nodes = parse(language, source)
    .root()
    .findAll({ rule: { kind: 'ERROR' } });
  return nodes.map(node => `Line ${node.range().start.line + 1}: ${node.text()}`);
}

it.each([
  ['kotlin', 'class Broken { fun run( { }'],
  ['swift', 'class Broken { func run( { }'],
])('detects a syntax error in %s', (language, source) => {
  expect(listSyntaxErrors(language, source)).not.toEqual([]);
});

it.each(listProjectFiles('android/app/src', /\.kt$/))('parses %s', path => {
  expect(listSyntaxErrors('kotlin', readProjectFile(path))).toEqual([]);
});

it.each(listProjectFiles('ios/Klaxa', /\.swift$/))('parses %s', path => {
  expect(listSyntaxErrors('swift', readProjectFile(path))).toEqual([]);
});

it.each([
  ...listProjectFiles('android/app/src', /\.xml$/),
  ...listProjectFiles('ios/Klaxa', /\.(plist|entitlements|xcprivacy)$/),
])('parses %s', path => {
  expect(XMLValidator.validate(readProjectFile(path))).toBe(true);
});
