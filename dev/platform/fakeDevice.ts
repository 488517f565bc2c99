import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  AppState,
  HapticFeedback,
  IntegrityReport,
  LocalNotification,
  NotificationPermission,
  UnlockMethod,
} from '../../src/platform/device';
import type { ItemProtection } from '../../src/platform/secureStore';

/** What the user, iOS and the MDM do. `wait` keeps a prompt open until the value changes. */
export interface DeviceState extends IntegrityReport {
  appState: AppState;
  isOnline: boolean;
  isNetworkUntrusted: boolean;
  unlockMethod: UnlockMethod;
  promptResult: 'pass' | 'cancel' | 'fail' | 'wait';
  webSignInResult: 'complete' | 'cancel' | 'wait';
  isScreenCaptured: boolean;
  screenshotCount: number;
  managedConfig: Record<string, unknown>;
  notificationPermission: NotificationPermission;
  notificationPromptResult: 'granted' | 'denied';
  /** Each new object is one tap. */
  notificationTap?: { id: string };
  /** Set it to false to close the sheet. */
  isShareSheetOpen: boolean;
  /** Added to both clocks. Increasing it fires the timers that become due. */
  clockOffsetMs: number;
  /** Added to the wall clock alone, as when the user changes the date. */
  wallClockSkewMs: number;
  failsStorageWrites: boolean;
  failsKeychainReads: boolean;
  failsKeychainWrites: boolean;
  failsFileWrites: boolean;
}

export interface StorageFile {
  encryptionKey: string;
  values: Map<string, string>;
}

/** The part of a phone that outlives the app's process. */
export interface FakeDevice extends StoreApi<DeviceState> {
  fetchUrl: (url: string, init: RequestInit) => Promise<Response>;
  keychain: Map<string, { value: string; protection: ItemProtection }>;
  storageFile?: StorageFile;
  archivedStorageFiles: StorageFile[];
  temporaryFiles: Map<string, string>;
  /** Includes the notifications that have been delivered. */
  notifications: Map<string, LocalNotification>;
  /** Called after each write to the keychain or the storage file. */
  onWrite?: () => void;
  /** Stops the running app: its timers, listeners, pending calls and writes have no more effect. */
  killApp?: () => void;

  promptReasons: string[];
  webSignInUrls: string[];
  hapticFeedbacks: HapticFeedback[];
  sharedFiles: { fileName: string; text: string }[];
}

const DEFAULT_STATE: DeviceState = {
  appState: 'active',
  isOnline: true,
  isNetworkUntrusted: false,
  unlockMethod: 'faceId',
  promptResult: 'pass',
  webSignInResult: 'complete',
  jailbreakIndicators: [],
  isDebuggerAttached: false,
  isScreenCaptured: false,
  screenshotCount: 0,
  managedConfig: {},
  notificationPermission: 'notRequested',
  notificationPromptResult: 'granted',
  isShareSheetOpen: false,
  clockOffsetMs: 0,
  wallClockSkewMs: 0,
  failsStorageWrites: false,
  failsKeychainReads: false,
  failsKeychainWrites: false,
  failsFileWrites: false,
};

export function createFakeDevice(
  fetchUrl: FakeDevice['fetchUrl'],
  initialState: Partial<DeviceState> = {},
): FakeDevice {
  return {
    ...createStore<DeviceState>(() => ({ ...DEFAULT_STATE, ...initialState })),
    fetchUrl,
    keychain: new Map(),
    archivedStorageFiles: [],
    temporaryFiles: new Map(),
    notifications: new Map(),
    promptReasons: [],
    webSignInUrls: [],
    hapticFeedbacks: [],
    sharedFiles: [],
  };
}

export function takeScreenshot(device: FakeDevice): void {
  device.setState(({ screenshotCount }) => ({ screenshotCount: screenshotCount + 1 }));
}

/** iOS deletes the access-controlled keychain items together with the passcode. */
export function removePasscode(device: FakeDevice): void {
  for (const [name, { protection }] of device.keychain) {
    if (protection === 'userPresence') {
      device.keychain.delete(name);
    }
  }
  device.setState({ unlockMethod: 'none' });
}
