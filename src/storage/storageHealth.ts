import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppLifecycle } from '../platform/device';
import { subscribeToForeground } from '../platform/subscribeToForeground';

export interface StorageHealth {
  hasWriteFailed: boolean;
  /** While it is set, further failures do not interrupt the user, who may need to deactivate. */
  isFailureAcknowledged: boolean;
}

const HEALTHY_STATE: StorageHealth = { hasWriteFailed: false, isFailureAcknowledged: false };

/** An acknowledgement lasts until the next return from the background. */
export function createStorageHealthStore(lifecycle: AppLifecycle): StoreApi<StorageHealth> {
  const store = createStore(() => HEALTHY_STATE);
  subscribeToForeground(lifecycle, () => {
    if (store.getState().isFailureAcknowledged) {
      store.setState(HEALTHY_STATE);
    }
  });
  return store;
}
