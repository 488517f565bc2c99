import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { runCommand } from '../../scripts/buildReleaseBundle';

function hasPodspec(packageName) {
  return readdirSync(`node_modules/${packageName}`).some((name) => name.endsWith('.podspec'));
}

test('the CLI has the command that `npm run ios` runs', () => {
  expect(runCommand('npx', ['react-native', '--help'])).toContain('run-ios');
});

test('autolinking finds every native dependency', () => {
  const expectedNames = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(name),
  );

  const config = JSON.parse(runCommand('npx', ['react-native', 'config']));

  const linkedPackages = Object.values(config.dependencies).filter(
    ({ platforms }) => platforms.ios,
  );
  expect(linkedPackages.map(({ name }) => name)).toEqual(expectedNames);
});
