import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakePlatform } from '../dev/platform/createFakePlatform';
import { AppLauncher } from '../src/app/AppLauncher';
import { createTestEnvironment, type EnvironmentOptions } from './testEnvironment';
import { advanceTime } from './userActions';

const INSETS = { top: 54, right: 0, bottom: 34, left: 0 };

// React Native's Jest preset reports a font scale of 2, which selects the stacked layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

/** Cold-starts the whole app on device. A signed-in app prompts once to unlock. */
export async function launchApp(device) {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <AppLauncher platform={createFakePlatform(device)} />
    </SafeAreaInsetsContext>,
  );
  await advanceTime(0);
}

export async function relaunchApp(device) {
  await screen.unmount();
  await launchApp(device);
}

/** Launches the app in a new environment. The device's prompt and sign-in logs start empty. */
export async function renderApp(options?: EnvironmentOptions) {
  const { cloud, device, listWrites, readAuditEntries } = await createTestEnvironment(options);
  await launchApp(device);
  device.promptReasons.length = 0;
  device.webSignInUrls.length = 0;
  return { cloud, device, listWrites, readAuditEntries };
}
