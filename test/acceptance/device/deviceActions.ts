import { screen } from '@testing-library/react-native';
import omit from 'lodash/omit';
import { launchApp } from '../../renderApp';
import { createTestEnvironment } from '../../testEnvironment';
import { advanceTime } from '../../userActions';

export const DEFAULT_TIMEOUT_MS = 5 * 60_000;

/** Unlike renderApp, it applies deviceState only to this launch, and keeps the launch's prompts. */
export async function launchSignedInApp(deviceState) {
  const environment = await createTestEnvironment();
  environment.device.killApp();
  environment.device.setState(deviceState);
  environment.cloud.requestLog.length = 0;
  await launchApp(environment.device);
  return environment;
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: /is locked$/ });
}

export function waitForLock() {
  return advanceTime(DEFAULT_TIMEOUT_MS);
}

/** Includes covered routes, accessibility labels and field values, which queries can miss. */
export function readMountedText() {
  const listStrings = (node) =>
    typeof node === 'string'
      ? [node]
      : [
          ...Object.values(omit(node.props, 'screenId')).filter(
            (value) => typeof value === 'string',
          ),
          ...(node.children ?? []).flatMap(listStrings),
        ];
  return listStrings(screen.toJSON()).join('\n');
}

export function listTokenItems(device) {
  return [...device.keychain.keys()].filter((name) => name.startsWith('tokens.'));
}
