import noop from 'lodash/noop';
import type { Unsubscribe } from './device';
import type { KeyValueStore } from './keyValueStore';
import type { Platform } from './platform';

/** A view of the platform for one generation of services, which can be revoked as a whole. */
export interface PlatformScope {
  platform: Platform;
  /**
   * Cancels every timer and listener. Afterwards storage writes throw, and asynchronous calls
   * neither start nor settle. Resolves when the writes that had already started have finished.
   */
  closeScope(): Promise<void>;
}

type Method<Args extends unknown[], Result> = (...args: Args) => Result;

export function createPlatformScope(platform: Platform): PlatformScope {
  const { deviceSecurity, fileSharing, lifecycle, networkMonitor } = platform;
  const { notificationScheduler, secureStore, storageVolume } = platform;
  const subscriptions = new Set<Unsubscribe>();
  let pendingWrites: Promise<unknown> = Promise.resolve();
  let isOpen = true;

  function guardSubscription<Args extends unknown[]>(
    subscribe: Method<Args, Unsubscribe>,
  ): Method<Args, Unsubscribe> {
    return (...args) => {
      const unsubscribe = isOpen ? subscribe(...args) : noop;
      subscriptions.add(unsubscribe);
      return () => {
        if (subscriptions.delete(unsubscribe)) {
          unsubscribe();
        }
      };
    };
  }

  function guardCall<Args extends unknown[], Result>(
    call: Method<Args, Promise<Result>>,
  ): Method<Args, Promise<Result>> {
    return (...args) =>
      isOpen
        ? call(...args).finally(() => (isOpen ? undefined : new Promise(noop)))
        : new Promise(noop);
  }

  function guardWrite<Args extends unknown[]>(
    write: Method<Args, Promise<void>>,
  ): Method<Args, Promise<void>> {
    return guardCall((...args) => {
      const result = write(...args);
      pendingWrites = Promise.allSettled([pendingWrites, result]).then(noop);
      return result;
    });
  }

  function guardStore(store: KeyValueStore): KeyValueStore {
    function getWritableStore(key: string): KeyValueStore {
      if (!isOpen) {
        throw new Error(`Storage write after the scope closed: key=${key}`);
      }
      return store;
    }
    return {
      ...store,
      setString: (key, value) => getWritableStore(key).setString(key, value),
      deleteKey: (key) => getWritableStore(key).deleteKey(key),
    };
  }

  function startTimer(delayMs: number, onElapsed: () => void): Unsubscribe {
    const cancelTimer = guardSubscription(platform.clock.startTimer)(delayMs, () => {
      cancelTimer();
      onElapsed();
    });
    return cancelTimer;
  }

  return {
    platform: {
      ...platform,
      biometrics: { getUnlockMethod: guardCall(platform.biometrics.getUnlockMethod) },
      clock: { ...platform.clock, startTimer },
      deviceSecurity: {
        ...deviceSecurity,
        subscribeToScreenCapture: guardSubscription(deviceSecurity.subscribeToScreenCapture),
        subscribeToScreenshots: guardSubscription(deviceSecurity.subscribeToScreenshots),
      },
      fileSharing: {
        ...fileSharing,
        appendToFile: guardWrite(fileSharing.appendToFile),
        deleteFiles: guardWrite(fileSharing.deleteFiles),
        shareFile: guardCall(fileSharing.shareFile),
      },
      httpClient: { sendRequest: guardCall(platform.httpClient.sendRequest) },
      lifecycle: { ...lifecycle, subscribe: guardSubscription(lifecycle.subscribe) },
      networkMonitor: { ...networkMonitor, subscribe: guardSubscription(networkMonitor.subscribe) },
      notificationScheduler: {
        getPermission: guardCall(notificationScheduler.getPermission),
        requestPermission: guardCall(notificationScheduler.requestPermission),
        listScheduledIds: guardCall(notificationScheduler.listScheduledIds),
        scheduleNotification: guardWrite(notificationScheduler.scheduleNotification),
        cancelNotification: guardWrite(notificationScheduler.cancelNotification),
        subscribeToTaps: guardSubscription(notificationScheduler.subscribeToTaps),
      },
      secureStore: {
        hasItem: guardCall(secureStore.hasItem),
        readItem: guardCall(secureStore.readItem),
        readProtectedItem: guardCall(secureStore.readProtectedItem),
        writeItem: guardWrite(secureStore.writeItem),
        deleteItem: guardWrite(secureStore.deleteItem),
      },
      storageVolume: {
        hasFiles: guardCall(storageVolume.hasFiles),
        openStore: guardCall((encryptionKey) =>
          storageVolume.openStore(encryptionKey).then(guardStore),
        ),
        archiveFiles: guardWrite(storageVolume.archiveFiles),
      },
      webAuthSession: { openUrl: guardCall(platform.webAuthSession.openUrl) },
    },

    async closeScope() {
      isOpen = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions.clear();
      await pendingWrites;
    },
  };
}
