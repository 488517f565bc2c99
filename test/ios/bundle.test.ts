import { statSync } from 'node:fs';
import path from 'node:path';
import { buildReleaseBundle } from '../../scripts/buildReleaseBundle';
import { readText } from './iosFiles';

let bundle;
let sourcePaths;

beforeAll(() => {
  bundle = buildReleaseBundle();
  sourcePaths = JSON.parse(readText(bundle.sourceMapPath))
    .sections.flatMap(({ map }) => map.sources)
    .map((sourcePath) => path.relative('.', sourcePath));
});

test('the release bundle holds the iOS platform', () => {
  expect(sourcePaths).toContain('src/platform/ios/createIosPlatform.ts');
});

test('the release bundle holds no development code', () => {
  const developmentPattern = /^(dev|test|bench|scripts)\/|\/(react-native-web|react-dom|hono)\//;

  expect(sourcePaths.filter((sourcePath) => developmentPattern.test(sourcePath))).toEqual([]);
});

test('hermesc compiles the release bundle', () => {
  expect(statSync(bundle.bytecodePath).size).toBeGreaterThan(0);
});
