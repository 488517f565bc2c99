import type { Account, SignInOptions } from '../auth/authClient';
import { AuthError } from '../auth/authError';
import type { ServerClock } from '../directory/serverClock';
import type { ReadonlyStore } from '../lib/store';
import type { NetworkMonitor } from '../platform/device';
import {
  createRoleServices,
  type RoleServices,
  type RoleServicesOptions,
} from '../roleRequests/roleServices';
import type { WritePath } from '../roleRequests/writing/writePath';
import { createPersistedStore, type JsonStorage } from '../storage/jsonStorage';

/** Everything that belongs to one account, real or demo. */
export interface AccountServices extends RoleServices {
  account: Account;
  isDemo: boolean;
  networkMonitor: NetworkMonitor;
  serverClock: ServerClock;
  /** Scoped to the account. It survives a sign-out, except for keys with CACHE_KEY_PREFIX. */
  storage: JsonStorage;
  writePath: WritePath;
  groupSettingStore: ReadonlyStore<{ areGroupsEnabled: boolean }>;
  /** Enabling opens the browser for consent, and rejects with AuthError when that fails. */
  setGroupsEnabled(areGroupsEnabled: boolean): Promise<void>;
}

export interface AccountServicesOptions extends Omit<
  RoleServicesOptions,
  'getEnabledKinds' | 'signInWithClaims'
> {
  account: Account;
  isDemo: boolean;
  writePath: WritePath;
  /** Repeats the interactive sign-in for the same account. */
  signInAgain: (options: Pick<SignInOptions, 'claims' | 'requestsGroupScopes'>) => Promise<void>;
}

export function createAccountServices(options: AccountServicesOptions): AccountServices {
  const { account, isDemo, platform, serverClock, signInAgain, storage, writePath } = options;
  const groupSettingStore = createPersistedStore(storage, 'groupSetting', {
    areGroupsEnabled: isDemo,
  });
  const roleServices = createRoleServices({
    ...options,
    getEnabledKinds: () =>
      groupSettingStore.getState().areGroupsEnabled
        ? ['directoryRole', 'group']
        : ['directoryRole'],
    signInWithClaims: (claims) => signInAgain({ claims }),
  });

  function disableGroups(): void {
    groupSettingStore.setState({ areGroupsEnabled: false });
    roleServices.catalog.clearLists('group');
  }

  async function enableGroups(): Promise<void> {
    await signInAgain({ requestsGroupScopes: true });
    groupSettingStore.setState({ areGroupsEnabled: true });
    await roleServices.refresher.refreshAll();
    // A sign-in for `.default` succeeds without the group permissions, so only a read reveals it.
    if (roleServices.catalog.failureStore.getState().group?.code === 'missingConsent') {
      disableGroups();
      throw new AuthError({ code: 'missingConsent' });
    }
  }

  return {
    ...roleServices,
    account,
    isDemo,
    networkMonitor: platform.networkMonitor,
    serverClock,
    storage,
    writePath,
    groupSettingStore,

    async setGroupsEnabled(areGroupsEnabled) {
      if (areGroupsEnabled) {
        await enableGroups();
      } else {
        disableGroups();
      }
    },
  };
}
