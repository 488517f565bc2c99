import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { ManagedPolicy } from '../config/managedPolicy';
import { createRequiredContext } from '../lib/createRequiredContext';
import { useBatchedStore } from '../lib/useBatchedStore';
import type { NetworkMonitor } from '../platform/device';
import type { RoleCards } from '../roleRequests/cards/roleCards';
import type { AccountServices } from './accountServices';
import type { CoreServices } from './coreServices';
import type { SessionState } from './sessionState';

export const [ServicesContext, useServices] = createRequiredContext<CoreServices>('Services');

/** useAccountServices works only on screens that require a signed-in or demo account. */
export const [AccountContext, useAccountServices] =
  createRequiredContext<AccountServices>('Account');

export function useSessionState(): SessionState {
  return useStore(useServices().sessionManager.store);
}

export function useManagedPolicy(): ManagedPolicy {
  return useStore(useServices().managedPolicyStore);
}

export function useRoleCards(): RoleCards {
  return useBatchedStore(useAccountServices().cardStore);
}

export function useIsOnline(networkMonitor: NetworkMonitor): boolean {
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
