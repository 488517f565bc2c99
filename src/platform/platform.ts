import type { Clock } from './clock';
import type {
  AppInfo,
  AppLifecycle,
  Biometrics,
  CryptoProvider,
  DeviceSecurity,
  FileSharing,
  Haptics,
  ManagedConfigSource,
  NetworkMonitor,
  NotificationScheduler,
  WebAuthSession,
} from './device';
import type { HttpClient } from './httpClient';
import type { StorageVolume } from './keyValueStore';
import type { SecureStore } from './secureStore';

/** Everything that the app needs from the device, and its only injection boundary. */
export interface Platform {
  appInfo: AppInfo;
  biometrics: Biometrics;
  clock: Clock;
  cryptoProvider: CryptoProvider;
  deviceSecurity: DeviceSecurity;
  fileSharing: FileSharing;
  haptics: Haptics;
  httpClient: HttpClient;
  lifecycle: AppLifecycle;
  managedConfigSource: ManagedConfigSource;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  secureStore: SecureStore;
  storageVolume: StorageVolume;
  webAuthSession: WebAuthSession;
}
