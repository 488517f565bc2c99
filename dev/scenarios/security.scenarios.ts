import { takeScreenshot, type DeviceState } from '../platform/fakeDevice';
import {
  corruptStorageFile,
  reinstallApp,
  replaceStoredValue,
  restoreBackup,
} from '../platform/storageFaults';
import { getCurrentAccount } from '../prepareInstallation';
import { ELEVATED_TENANT, SAMPLE_MANAGED_CONFIG } from './sampleData';
import type { Scenario, Scenarios } from './scenario';
import { pressButton, waitForText } from './userActions';

const JAILBREAK_INDICATORS = ['/var/jb', 'ellekit'];
const MANAGED_STATE = { managedConfig: SAMPLE_MANAGED_CONFIG };

/** Applies deviceState after the earlier launch has signed in. */
function buildDeviceScenario(
  expectedText: string | RegExp,
  deviceState: Partial<DeviceState>,
): Scenario {
  return {
    tenants: [ELEVATED_TENANT],
    arrange: ({ device }) => device.setState(deviceState),
    act: () => waitForText(expectedText),
  };
}

function buildFaultScenario(arrange: Scenario['arrange']): Scenario {
  return { arrange, act: () => waitForText('Reset app') };
}

const UNREADABLE_SCENARIO = buildFaultScenario(({ device }) => corruptStorageFile(device));

export const SCENARIOS: Scenarios = {
  locked: buildDeviceScenario('Unlock', { promptResult: 'cancel' }),
  'locked-failed-attempt': buildDeviceScenario(/check failed/, { promptResult: 'fail' }),
  'locked-managed': buildDeviceScenario('Unlock', { promptResult: 'cancel', ...MANAGED_STATE }),

  'security-jailbreak': buildDeviceScenario('I understand', {
    jailbreakIndicators: JAILBREAK_INDICATORS,
  }),
  'security-debugger': buildDeviceScenario('I understand', { isDebuggerAttached: true }),
  'security-both-warnings': buildDeviceScenario('I understand', {
    jailbreakIndicators: JAILBREAK_INDICATORS,
    isDebuggerAttached: true,
    ...MANAGED_STATE,
  }),
  'security-recording': buildDeviceScenario(/being captured/, { isScreenCaptured: true }),
  'security-screenshot': {
    tenants: [ELEVATED_TENANT],
    async act({ device, cloud }) {
      await waitForText('Exchange Administrator');
      await cloud.waitUntilIdle();
      takeScreenshot(device);
    },
  },

  'storage-unreadable': UNREADABLE_SCENARIO,
  'storage-unreadable-managed': { ...UNREADABLE_SCENARIO, deviceState: MANAGED_STATE },
  'storage-reset': { ...UNREADABLE_SCENARIO, act: () => pressButton('Reset app') },
  'storage-restored-backup': buildFaultScenario(({ device }) => restoreBackup(device)),
  'storage-newer-format': buildFaultScenario(({ device }) =>
    replaceStoredValue(device, 'formatVersion', '99'),
  ),
  'storage-keychain-error': buildDeviceScenario('Try again', { failsKeychainReads: true }),
  'storage-write-failed': buildDeviceScenario('Continue', { failsStorageWrites: true }),
  'storage-full-at-install': buildFaultScenario(({ device }) => {
    reinstallApp(device);
    device.setState({ failsStorageWrites: true });
  }),
  'unexpected-error': buildFaultScenario(({ services }) =>
    getCurrentAccount(services).storage.writeValue('presets', { presets: null }),
  ),
};
