import type { RoleKind, RoleTarget } from '../../directory/roles';
import type { ReadonlyStore } from '../../lib/store';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../lib/time';
import type { Platform } from '../../platform/platform';
import { subscribeToForeground } from '../../platform/subscribeToForeground';
import type { RoleCards } from '../cards/roleCards';
import type { RequestTracker } from '../tracking/requestTracker';
import { needsPolling } from './needsPolling';
import { createPoller } from './poller';
import type { RoleCatalog } from './roleCatalog';
import { listRoles } from './roleLists';
import type { RoleMetadataCache } from './roleMetadata';

/**
 * - `paused`: the account has no usable tokens.
 * - `hidden`: another account is on screen. It is read only when needsPolling says so.
 * - `visible`: also refreshes on foreground, on reconnect and after a transient failure.
 */
export type RefreshMode = 'paused' | 'hidden' | 'visible';

/** Decides when one account's roles are read. */
export interface RoleRefresher {
  /** Reads the lists, policies and scope names. Resolves without waiting for the last two. */
  refreshAll(): Promise<void>;
  refreshLists(): Promise<void>;
  /** Reads the lists, and the policy of target alone. */
  refreshRole(target: RoleTarget): Promise<void>;
  /** Changing to `visible` refreshes at once. */
  setMode(mode: RefreshMode): void;
  dispose(): void;
}

interface RoleRefresherOptions {
  platform: Pick<Platform, 'clock' | 'lifecycle' | 'networkMonitor'>;
  catalog: RoleCatalog;
  metadataCache: RoleMetadataCache;
  tracker: RequestTracker;
  cardStore: ReadonlyStore<RoleCards>;
  getEnabledKinds: () => readonly RoleKind[];
}

/** A tenant's policies are about 900 KB and rarely change, so an automatic refresh reuses them. */
export const MAX_POLICY_AGE_MS = MS_PER_HOUR;

export function createRoleRefresher(options: RoleRefresherOptions): RoleRefresher {
  const { catalog, metadataCache, tracker, cardStore, getEnabledKinds } = options;
  const { clock, lifecycle, networkMonitor } = options.platform;
  let mode: RefreshMode = 'paused';

  async function refreshWithMetadata(kind: RoleKind, maxPolicyAgeMs: number): Promise<void> {
    const listRead = catalog.refreshLists(kind);
    if (kind === 'directoryRole') {
      void metadataCache.refreshDirectoryRolePolicies(maxPolicyAgeMs);
    }
    await listRead;
    if (!catalog.failureStore.getState()[kind]) {
      const targets = listRoles(catalog.listStore.getState()[kind]).map(({ target }) => target);
      void metadataCache.refreshScopeNames(targets);
      void metadataCache.refreshGroupPolicies(targets, maxPolicyAgeMs);
    }
  }

  async function refreshKinds(refreshKind: (kind: RoleKind) => Promise<void>): Promise<void> {
    if (mode !== 'paused') {
      await Promise.all(getEnabledKinds().map(refreshKind));
    }
  }

  const refreshLists = (): Promise<void> => refreshKinds(catalog.refreshLists);

  function refreshIfVisible(): void {
    if (mode === 'visible' && networkMonitor.isOnline()) {
      void refreshKinds((kind) => refreshWithMetadata(kind, MAX_POLICY_AGE_MS));
    }
  }

  function listPolledKinds(): RoleKind[] {
    if (mode === 'paused' || lifecycle.getState() === 'background' || !networkMonitor.isOnline()) {
      return [];
    }
    return getEnabledKinds().filter((kind) =>
      needsPolling(kind, {
        cards: cardStore.getState(),
        requests: tracker.store.getState().requests,
        failure: catalog.failureStore.getState()[kind],
        isVisible: mode === 'visible',
        hasLists: kind in catalog.listStore.getState(),
      }),
    );
  }

  /** Whatever made the lists fail probably made the policies fail too. */
  function pollKind(kind: RoleKind): Promise<void> {
    const hasFailed = catalog.failureStore.getState()[kind] !== undefined;
    return hasFailed ? refreshWithMetadata(kind, MAX_POLICY_AGE_MS) : catalog.refreshLists(kind);
  }

  function getRetryAfterMs(): number {
    const delaysInSeconds = getEnabledKinds().map((kind) => {
      const failure = catalog.failureStore.getState()[kind];
      return failure?.code === 'throttled' ? failure.retryAfterSeconds : 0;
    });
    return Math.max(0, ...delaysInSeconds) * MS_PER_SECOND;
  }

  const poller = createPoller({
    clock,
    shouldPoll: () => listPolledKinds().length > 0,
    getMinDelayMs: getRetryAfterMs,
    async poll() {
      await Promise.all(listPolledKinds().map(pollKind));
    },
  });

  const subscriptions = [
    cardStore.subscribe(poller.updateSchedule),
    catalog.failureStore.subscribe(poller.updateSchedule),
    lifecycle.subscribe(poller.updateSchedule),
    networkMonitor.subscribe(poller.updateSchedule),
    networkMonitor.subscribe(refreshIfVisible),
    subscribeToForeground(lifecycle, refreshIfVisible),
    tracker.store.subscribe(({ requests }, previousState) => {
      if (requests.length > previousState.requests.length) {
        poller.resetBackoff();
      }
    }),
  ];

  return {
    refreshAll: () => refreshKinds((kind) => refreshWithMetadata(kind, 0)),
    refreshLists,

    async refreshRole(target) {
      if (mode !== 'paused') {
        await Promise.all([refreshLists(), metadataCache.refreshTargetPolicies(target)]);
      }
    },

    setMode(nextMode) {
      if (nextMode !== mode) {
        mode = nextMode;
        refreshIfVisible();
        poller.updateSchedule();
      }
    },

    dispose() {
      mode = 'paused';
      poller.updateSchedule();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
