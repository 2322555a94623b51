/** Runs the steps of a native build that need only Node: codegen and autolinking. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import packageJson from '../package.json';

const PROJECT_DIRECTORY = join(__dirname, '..');
const KOTLIN_DIRECTORY = join(PROJECT_DIRECTORY, 'android/app/src/main/java');
const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

function runNode(scriptPath: string, ...parameters: string[]): string {
  const options = { cwd: PROJECT_DIRECTORY, encoding: 'utf8', maxBuffer: Infinity } as const;
  return execFileSync(process.execPath, [join('node_modules', scriptPath), ...parameters], options);
}

function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(suffix))
    .map(path => join(directory, path));
}

/** Fails if a Kotlin module lacks a method of the Java class that codegen derives from its spec. */
function checkKotlinModule(specPath: string): void {
  const specName = basename(specPath, '.java');
  const kotlinSource = listFiles(KOTLIN_DIRECTORY, '.kt')
    .map(path => readFileSync(path, 'utf8'))
    .find(source => source.includes(` ${specName}(`));
  assert(kotlinSource, `No Kotlin class extends ${specName}`);

  const methods = readFileSync(specPath, 'utf8').matchAll(
    /public abstract [^(\n]* (\w+)\((.*)\);/g,
  );
  for (const [, name, javaParameters = ''] of methods) {
    const kotlinParameters: string | undefined = new RegExp(
      `override fun ${name}\\(([^)]*)\\)`,
    ).exec(kotlinSource)?.[1];
    assert(kotlinParameters !== undefined, `${specName}.${name} is not implemented`);
    const javaTypes = [...javaParameters.matchAll(/(\w+) \w+(?:,|$)/g)].map(([, type]) =>
      type?.toLowerCase(),
    );
    const kotlinTypes: unknown[] = [...kotlinParameters.matchAll(/: (\w+)/g)].map(([, type]) =>
      type?.toLowerCase(),
    );
    assert.deepEqual(kotlinTypes, javaTypes, `The parameter types of ${specName}.${name} differ`);
  }
}

/** Fails if an iOS module's class lacks a method of the protocol that codegen derives for it. */
function checkObjectiveCModule(className: string, specHeader: string): void {
  const source = readFileSync(join(PROJECT_DIRECTORY, 'ios/Klaxa', `${className}.mm`), 'utf8');
  const protocolName = new RegExp(`@interface ${className} : NSObject <(\\w+)>`).exec(source)?.[1];
  const protocol = new RegExp(`@protocol ${protocolName} [^]*?@end`).exec(specHeader)?.[0];
  assert(protocol, `${className} conforms to no generated protocol`);
  for (const [signature] of protocol.matchAll(/^- [^;]+/gm)) {
    assert(source.includes(signature), `${className} does not implement ${signature}`);
  }
}

function checkCodegen(outputDirectory: string): void {
  const { name, jsSrcsDir, android, ios } = packageJson.codegenConfig;
  const schemaPath = join(outputDirectory, 'schema.json');
  runNode(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    jsSrcsDir,
  );
  for (const platform of PLATFORMS) {
    runNode(
      'react-native/scripts/generate-specs-cli.js',
      ...['--platform', platform, '--schemaPath', schemaPath, '--libraryType', 'modules'],
      ...['--outputDir', join(outputDirectory, platform), '--libraryName', name],
      ...['--javaPackageName', android.javaPackageName],
    );
  }
  const javaSpecPaths = listFiles(outputDirectory, '.java');
  const iosClassNames = Object.values(ios.modulesProvider);
  const moduleCount = javaSpecPaths.length + iosClassNames.length;
  assert.equal(moduleCount, readdirSync(jsSrcsDir).length, `A file in ${jsSrcsDir} has no module`);
  javaSpecPaths.forEach(checkKotlinModule);
  const specHeader = readFileSync(join(outputDirectory, 'ios', name, `${name}.h`), 'utf8');
  iosClassNames.forEach(className => checkObjectiveCModule(className, specHeader));
  console.log(`Codegen: ${moduleCount} modules match their native classes`);
}

/** Asks Expo's autolinking, with the commands that Gradle and CocoaPods run. */
function listLinkedPackages(platform: Platform): string[] {
  const runAutolinking = (command: string, platformName: string) =>
    JSON.parse(runNode('expo/bin/autolinking', command, '--json', '--platform', platformName));
  const expoModules: { packageName: string }[] = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ).modules;
  return [
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...expoModules.map(({ packageName }) => packageName),
  ];
}

function checkAutolinking(platform: Platform): void {
  const linkedPackages = listLinkedPackages(platform);
  const nativePackages = Object.keys(packageJson.dependencies).filter(
    name =>
      name !== 'react-native' &&
      existsSync(join(PROJECT_DIRECTORY, 'node_modules', name, platform)),
  );
  const unlinkedPackages = nativePackages.filter(name => !linkedPackages.includes(name));
  assert.deepEqual(unlinkedPackages, [], `Native packages are not linked on ${platform}`);
  console.log(
    `Autolinking: ${nativePackages.length} native dependencies are linked on ${platform}`,
  );
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'klaxa-codegen-'));
try {
  checkCodegen(outputDirectory);
  PLATFORMS.forEach(checkAutolinking);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
