import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { readText, runCommand } from './iosFiles';

const OUTPUT_DIRECTORY = 'build/ios';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/main.jsbundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/main.hbc`;
const HERMESC_DIRECTORY = { darwin: 'osx-bin', linux: 'linux64-bin' }[process.platform];

let sourcePaths;

beforeAll(() => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runCommand('npx', [
    ...['react-native', 'bundle', '--platform', 'ios', '--dev', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', BUNDLE_PATH],
    ...['--sourcemap-output', SOURCE_MAP_PATH],
  ]);
  sourcePaths = JSON.parse(readText(SOURCE_MAP_PATH)).sections.flatMap(({ map }) => map.sources).map((sourcePath) => path.relative('.', sourcePath));
});

test('the release bundle holds the iOS platform', () => {
  expect(sourcePaths).toContain('src/platform/ios/createIosPlatform.ts');
});

test('the release bundle holds no development code', () => {
  const developmentPattern = /^(dev|test|bench|scripts)\/|\/(react-native-web|react-dom|hono)\//;

  expect(sourcePaths.filter((sourcePath) => developmentPattern.test(sourcePath))).toEqual([]);
});

test('hermesc compiles the release bundle', () => {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

  runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', BYTECODE_PATH, BUNDLE_PATH]);

  expect(statSync(BYTECODE_PATH).size).toBeGreaterThan(0);
});
