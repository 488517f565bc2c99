import { createStore, type StoreApi } from 'zustand/vanilla';
import { openAuditLog, type AuditLog } from '../audit/auditLog';
import { createStepUp, type StepUp } from '../auth/stepUp';
import { openTokenStore } from '../auth/tokenStore';
import type { ManagedPolicy } from '../config/managedPolicy';
import { createManagedPolicyStore } from '../config/managedPolicyStore';
import { createServerClock, type ServerClock } from '../directory/serverClock';
import type { ReadonlyStore } from '../lib/store';
import type { UnlockMethod } from '../platform/device';
import type { Platform } from '../platform/platform';
import { subscribeToForeground } from '../platform/subscribeToForeground';
import { assertValuesReadable, createJsonStorage, type JsonStorage } from '../storage/jsonStorage';
import { openStorage } from '../storage/openStorage';
import { createStorageHealthStore, type StorageHealth } from '../storage/storageHealth';
import { createSessionManager, type SessionManager } from './sessionManager';

/** The services that every feature may use. */
export interface CoreServices {
  platform: Platform;
  auditLog: AuditLog;
  managedPolicyStore: ReadonlyStore<ManagedPolicy>;
  serverClock: ServerClock;
  sessionManager: SessionManager;
  /** Only for use without an account. Otherwise use sessionManager.verifyUser. */
  stepUp: StepUp;
  /** For values that belong to the installation. An account's go in AccountServices.storage. */
  storage: JsonStorage;
  /** Every failed write, the audit log's included, sets hasWriteFailed. */
  storageHealthStore: StoreApi<StorageHealth>;
  unlockMethodStore: ReadonlyStore<UnlockMethod>;
}

/** The audit log reports its own corrupt values, as a broken chain. */
const AUDIT_KEY_PREFIX = 'audit/';

/** Reads the method again on each foreground, because the user can change it in iOS Settings. */
async function openUnlockMethodStore(platform: Platform): Promise<ReadonlyStore<UnlockMethod>> {
  const initialMethod = await platform.biometrics.getUnlockMethod();
  const store = createStore(() => initialMethod);
  subscribeToForeground(platform.lifecycle, () => {
    void platform.biometrics.getUnlockMethod().then((method) => store.setState(method));
  });
  return store;
}

/** Rejects with StorageFaultError when stored data cannot be read. It makes no network request. */
export async function createCoreServices(platform: Platform): Promise<CoreServices> {
  const keyValueStore = await openStorage(platform);
  // Checked before any service starts, so that nothing is written to a damaged store.
  assertValuesReadable(keyValueStore, AUDIT_KEY_PREFIX);
  const storageHealthStore = createStorageHealthStore(platform.lifecycle);
  const onWriteFailure = (): void => storageHealthStore.setState({ hasWriteFailed: true });
  const storage = createJsonStorage(keyValueStore, onWriteFailure);
  const serverClock = createServerClock(platform.clock, storage);

  const [auditLog, tokenStore, unlockMethodStore] = await Promise.all([
    openAuditLog({ platform, keyValueStore, getTimeMs: serverClock.getTimeMs, onWriteFailure }),
    openTokenStore(platform, storage),
    openUnlockMethodStore(platform),
  ]);
  const managedPolicyStore = createManagedPolicyStore(platform);
  const stepUp = createStepUp(platform.secureStore);
  const sessionManager = createSessionManager({
    platform,
    auditWriter: auditLog,
    managedPolicyStore,
    serverClock,
    stepUp,
    storage,
    tokenStore,
  });

  return {
    platform,
    auditLog,
    managedPolicyStore,
    serverClock,
    sessionManager,
    stepUp,
    storage,
    storageHealthStore,
    unlockMethodStore,
  };
}
