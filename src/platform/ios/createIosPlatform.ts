import * as fileSystem from '@dr.pogodin/react-native-fs';
import { AppState as NativeAppState, Share, type EventSubscription } from 'react-native';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import * as keychain from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import * as notifyKit from 'react-native-notify-kit';
import type { AppState, NetworkMonitor, Unsubscribe } from '../device';
import type { Platform } from '../platform';
import { createIosFileSharing } from './iosFileSharing';
import { createIosHttpClient } from './iosHttpClient';
import { createIosBiometrics, createIosSecureStore } from './iosKeychain';
import { createIosNotificationScheduler } from './iosNotificationScheduler';
import { createIosStorageVolume } from './iosStorageVolume';
import nativeDevice from './NativeDevice';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

function toUnsubscribe(subscription: EventSubscription): Unsubscribe {
  return () => subscription.remove();
}

function toAppState(nativeState: string | null | undefined): AppState {
  return nativeState === 'active' || nativeState === 'background' ? nativeState : 'inactive';
}

function createNetworkMonitor(): NetworkMonitor {
  // Until the first event arrives, requests are attempted and report their own failure.
  let isOnline = true;
  nativeDevice.onNetworkChange((isPathSatisfied) => {
    isOnline = isPathSatisfied;
  });
  return {
    isOnline: () => isOnline,
    subscribe: (listener) => toUnsubscribe(nativeDevice.onNetworkChange(listener)),
  };
}

export function createIosPlatform(): Platform {
  const networkMonitor = createNetworkMonitor();
  nativeDevice.startEmittingEvents();

  return {
    appInfo: nativeDevice.getAppInfo(),
    biometrics: createIosBiometrics(keychain),
    clock: {
      getWallTimeMs: () => Date.now(),
      getMonotonicTimeMs: () => nativeDevice.getMonotonicTimeMs(),
      startTimer(delayMs, onElapsed) {
        const timerId = setTimeout(onElapsed, delayMs);
        return () => clearTimeout(timerId);
      },
    },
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
    lifecycle: {
      getState: () => toAppState(NativeAppState.currentState),
      subscribe: (listener) =>
        toUnsubscribe(
          NativeAppState.addEventListener('change', (state) => listener(toAppState(state))),
        ),
    },
    managedConfigSource: { readConfig: () => nativeDevice.readManagedConfig() },
    networkMonitor,
    notificationScheduler: createIosNotificationScheduler(notifyKit),
    secureStore: createIosSecureStore(keychain, nativeDevice),
    storageVolume: createIosStorageVolume(fileSystem, createMMKV),
    webAuthSession: {
      openUrl: async (url, callbackScheme) =>
        (await nativeDevice.openWebAuthSession(url, callbackScheme)) ?? undefined,
    },
  };
}
