export type Unsubscribe = () => void;

export interface AppInfo {
  bundleId: string;
  version: string;
  buildNumber: string;
}

export interface WebAuthSession {
  /** Shows url in the system browser. Resolves the callback URL, or undefined if dismissed. */
  openUrl(url: string, callbackScheme: string): Promise<string | undefined>;
}

/** `none` means that the phone has no passcode. */
export type UnlockMethod = 'faceId' | 'touchId' | 'passcode' | 'none';

/** The prompt itself is SecureStore.readProtectedItem, so that the keychain enforces its result. */
export interface Biometrics {
  getUnlockMethod(): Promise<UnlockMethod>;
}

/** Text is hashed as UTF-8. Base64url output has no padding. */
export interface CryptoProvider {
  createRandomBase64Url(byteCount: number): string;
  createUuid(): string;
  computeSha256Hex(text: string): string;
  computeSha256Base64Url(text: string): string;
}

/** `inactive` includes the time that a system prompt, such as Face ID, covers the app. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppState;
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface IntegrityReport {
  /** Names of the jailbreak checks that matched. Empty on an unmodified phone. */
  jailbreakIndicators: readonly string[];
  isDebuggerAttached: boolean;
}

export interface DeviceSecurity {
  checkIntegrity(): IntegrityReport;
  /** True while the screen is recorded, mirrored or shared. */
  isScreenCaptured(): boolean;
  subscribeToScreenCapture(listener: (isCaptured: boolean) => void): Unsubscribe;
  subscribeToScreenshots(listener: () => void): Unsubscribe;
}

export interface ManagedConfigSource {
  /** Returns the current MDM dictionary, unvalidated. Empty on an unmanaged phone. */
  readConfig(): Readonly<Record<string, unknown>>;
}

export interface FileSharing {
  /** Appends UTF-8 text to a temporary file, and creates the file on the first call. */
  appendToFile(fileName: string, text: string): Promise<void>;
  /** Opens the share sheet, and resolves when it closes. It may not settle after dismissShareSheet. */
  shareFile(fileName: string): Promise<void>;
  dismissShareSheet(): void;
  /** Deletes every file that appendToFile created, in this launch or an earlier one. */
  deleteFiles(): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export type NotificationPermission = 'notRequested' | 'granted' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Delivery time on the device's wall clock. Must be in the future. */
  wallTimeMs: number;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Prompts only while the permission is `notRequested`. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<readonly string[]>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
}
