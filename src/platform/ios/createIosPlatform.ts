import * as fileSystem from '@dr.pogodin/react-native-fs';
import { AppState, Share, type EventSubscription } from 'react-native';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import * as keychain from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import * as notifyKit from 'react-native-notify-kit';
import type { Clock } from '../clock';
import type { Unsubscribe } from '../device';
import type { Platform } from '../platform';
import { createIosFileSharing } from './iosFileSharing';
import { createIosHttpClient } from './iosHttpClient';
import { createIosBiometrics, createIosSecureStore } from './iosKeychain';
import { createIosLifecycle } from './iosLifecycle';
import { createIosNetworkMonitor } from './iosNetworkMonitor';
import { createIosNotificationScheduler } from './iosNotificationScheduler';
import { createIosStorageVolume } from './iosStorageVolume';
import nativeDevice from './NativeDevice';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

const clock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => nativeDevice.getMonotonicTimeMs(),
  startTimer(delayMs, onElapsed) {
    const timerId = setTimeout(onElapsed, delayMs);
    return () => clearTimeout(timerId);
  },
};

function toUnsubscribe(subscription: EventSubscription): Unsubscribe {
  return () => subscription.remove();
}

export function createIosPlatform(): Platform {
  const networkMonitor = createIosNetworkMonitor(nativeDevice);
  nativeDevice.startEmittingEvents();

  return {
    appInfo: nativeDevice.getAppInfo(),
    biometrics: createIosBiometrics(keychain),
    clock,
    cryptoProvider: nativeDevice,
    deviceSecurity: {
      checkIntegrity: () => ({
        jailbreakIndicators: nativeDevice.findJailbreakIndicators(),
        isDebuggerAttached: nativeDevice.isDebuggerAttached(),
      }),
      isScreenCaptured: () => nativeDevice.isScreenCaptured(),
      subscribeToScreenCapture: (listener) =>
        toUnsubscribe(nativeDevice.onScreenCaptureChange(listener)),
      subscribeToScreenshots: (listener) => toUnsubscribe(nativeDevice.onScreenshot(listener)),
    },
    fileSharing: createIosFileSharing(fileSystem, Share, nativeDevice),
    haptics: { playFeedback: (feedback) => triggerHaptic(HAPTIC_TYPES[feedback]) },
    httpClient: createIosHttpClient(nativeDevice),
    lifecycle: createIosLifecycle(AppState, nativeDevice, clock),
    managedConfigSource: { readConfig: () => nativeDevice.readManagedConfig() },
    networkMonitor,
    notificationScheduler: createIosNotificationScheduler(notifyKit, clock),
    secureStore: createIosSecureStore(keychain, nativeDevice),
    storageVolume: createIosStorageVolume(fileSystem, createMMKV, nativeDevice),
    webAuthSession: {
      openUrl: async (url, callbackScheme) =>
        (await nativeDevice.openWebAuthSession(url, callbackScheme)) ?? undefined,
    },
  };
}
