import type { Platform } from '../../src/platform/platform';
import { startAppProcess } from './appProcess';
import { createFakeClock } from './fakeClock';
import { fakeCryptoProvider } from './fakeCryptoProvider';
import type { FakeDevice } from './fakeDevice';
import { createFakeFileSharing, createFakeStorageVolume } from './fakeFiles';
import { createFakeHttpClient, createFakeWebAuthSession } from './fakeNetwork';
import { createFakeNotificationScheduler } from './fakeNotificationScheduler';
import { createFakeSecureStore } from './fakeSecureStore';

/** Returns the platform for a new launch on device. The previous launch, if any, is killed. */
export function createFakePlatform(device: FakeDevice): Platform {
  const appProcess = startAppProcess(device);
  const { callNative, subscribeToField } = appProcess;
  const clock = createFakeClock(appProcess);

  return {
    appInfo: { bundleId: 'app.roleactivation.ios', version: '1.0.0', buildNumber: '1' },
    biometrics: { getUnlockMethod: () => callNative(() => device.getState().unlockMethod) },
    clock,
    cryptoProvider: fakeCryptoProvider,
    deviceSecurity: {
      checkIntegrity() {
        const { jailbreakIndicators, isDebuggerAttached } = device.getState();
        return { jailbreakIndicators, isDebuggerAttached };
      },
      isScreenCaptured: () => device.getState().isScreenCaptured,
      subscribeToScreenCapture: (listener) => subscribeToField('isScreenCaptured', listener),
      subscribeToScreenshots: (listener) => subscribeToField('screenshotCount', () => listener()),
    },
    fileSharing: createFakeFileSharing(appProcess),
    haptics: { playFeedback: (feedback) => device.hapticFeedbacks.push(feedback) },
    httpClient: createFakeHttpClient(appProcess, clock),
    lifecycle: {
      getState: () => device.getState().appState,
      subscribe: (listener) => subscribeToField('appState', listener),
    },
    managedConfigSource: { readConfig: () => device.getState().managedConfig },
    networkMonitor: {
      isOnline: () => device.getState().isOnline,
      subscribe: (listener) => subscribeToField('isOnline', listener),
    },
    notificationScheduler: createFakeNotificationScheduler(appProcess, clock),
    secureStore: createFakeSecureStore(appProcess),
    storageVolume: createFakeStorageVolume(appProcess),
    webAuthSession: createFakeWebAuthSession(appProcess),
  };
}
