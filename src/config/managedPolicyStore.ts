import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../lib/store';
import type { Platform } from '../platform/platform';
import { subscribeToForeground } from '../platform/subscribeToForeground';
import type { ManagedPolicy } from './managedPolicy';
import { parseManagedPolicy } from './parseManagedPolicy';

/** Reads the policy now and on each foreground, because iOS does not report an MDM's writes. */
export function createManagedPolicyStore({
  lifecycle,
  managedConfigSource,
}: Pick<Platform, 'lifecycle' | 'managedConfigSource'>): ReadonlyStore<ManagedPolicy> {
  const readPolicy = (): ManagedPolicy => parseManagedPolicy(managedConfigSource.readConfig());
  const store = createStore(readPolicy);

  subscribeToForeground(lifecycle, () => {
    const policy = readPolicy();
    if (!isEqual(policy, store.getState())) {
      store.setState(policy, true);
    }
  });
  return store;
}
