/** Builds the release bundle for each phone, compiles it with Hermes and inspects its sources. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e)\/|^\/src\/.*\/__tests__\//;
const HERMESC_PATH = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Runs the command that the Gradle and Xcode projects run. */
function buildBundle(platform: string): string {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  execFileSync(
    process.execPath,
    [
      ...[require.resolve('expo/bin/cli'), 'export:embed', '--entry-file', 'index.js'],
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
  return bundlePath;
}

function assertReleaseSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const paths = sourceMap.sources;
  if (!paths.includes('/index.js')) throw new Error(`${bundlePath}.map does not list /index.js`);
  const developmentPaths = paths.filter(path => DEVELOPMENT_SOURCE.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentPaths.join(', ')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  assertReleaseSources(bundlePath);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
