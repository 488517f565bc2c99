import omit from 'lodash/omit';
import { createStore } from 'zustand/vanilla';
import type { DirectoryApi } from '../../directory/directoryApi';
import {
  ignoreQueryRefusal,
  requireDirectoryError,
  type DirectoryFailure,
} from '../../directory/directoryError';
import type { RoleKind, RoleTarget, ScheduleRequest } from '../../directory/roles';
import type { ServerClock } from '../../directory/serverClock';
import type { ReadonlyStore } from '../../lib/store';
import type { Clock } from '../../platform/clock';
import { createPersistedStore, type JsonStorage } from '../../storage/jsonStorage';
import { applyRead, type RoleRead } from '../tracking/applyRead';
import type { RequestTracker } from '../tracking/requestTracker';
import { isPending } from '../tracking/storedRequest';
import {
  CACHE_KEY_PREFIX,
  fillMissingNames,
  normalizeRoleLists,
  type RoleListsByKind,
} from './roleLists';

export type ReadFailuresByKind = Partial<Record<RoleKind, DirectoryFailure>>;

/** Caches one account's role lists. */
export interface RoleCatalog {
  listStore: ReadonlyStore<RoleListsByKind>;
  /** The failure of the newest read, if it failed. */
  failureStore: ReadonlyStore<ReadFailuresByKind>;
  /** A failure leaves the cache as it was and goes to failureStore. */
  refreshLists(kind: RoleKind): Promise<void>;
  /** Also discards the reads of kind that are in flight, and its finished requests. */
  clearLists(kind: RoleKind): void;
}

interface RoleCatalogOptions {
  clock: Clock;
  directoryApi: DirectoryApi;
  serverClock: ServerClock;
  storage: JsonStorage;
  tracker: RequestTracker;
}

export function createRoleCatalog(options: RoleCatalogOptions): RoleCatalog {
  const { clock, directoryApi, serverClock, storage, tracker } = options;
  const listStore = createPersistedStore<RoleListsByKind>(storage, `${CACHE_KEY_PREFIX}lists`, {});
  const failureStore = createStore<ReadFailuresByKind>(() => ({}));
  const appliedReadIndexes: Record<RoleKind, number> = { directoryRole: 0, group: 0 };
  let lastReadIndex = 0;

  /** A tenant that refuses this read leaves the lists as the only evidence. */
  function readHistory(target: RoleTarget): Promise<readonly ScheduleRequest[]> {
    return directoryApi.listRequestHistory(target).catch(ignoreQueryRefusal);
  }

  async function readRoles(kind: RoleKind): Promise<RoleRead> {
    const startMonotonicMs = clock.getMonotonicTimeMs();
    const historyReads = tracker.store
      .getState()
      .requests.filter(({ role, progress }) => role.target.kind === kind && isPending(progress))
      .map(async ({ localId, role }) => ({ localId, history: await readHistory(role.target) }));

    const [eligibleRoles, activeRoles, openRequests, histories] = await Promise.all([
      directoryApi.listEligibleRoles(kind),
      directoryApi.listActiveRoles(kind),
      directoryApi.listOpenRequests(kind),
      Promise.all(historyReads),
    ]);
    // Calculated afterwards, because the responses may have corrected serverClock.
    const elapsedMs = Math.ceil(clock.getMonotonicTimeMs() - startMonotonicMs);
    const readStartTimeMs = serverClock.getTimeMs() - elapsedMs;
    const lists = normalizeRoleLists(
      fillMissingNames({ eligibleRoles, activeRoles, readStartTimeMs }, listStore.getState()[kind]),
    );
    return { kind, lists, openRequests, histories };
  }

  return {
    listStore,
    failureStore,

    async refreshLists(kind) {
      lastReadIndex += 1;
      const readIndex = lastReadIndex;
      const result = await readRoles(kind).catch(requireDirectoryError);
      if (readIndex <= appliedReadIndexes[kind]) {
        return;
      }
      if (result instanceof Error) {
        failureStore.setState({ [kind]: result.failure });
        return;
      }
      appliedReadIndexes[kind] = readIndex;
      listStore.setState({ [kind]: result.lists });
      applyRead(tracker, result);
      failureStore.setState({ [kind]: undefined });
    },

    clearLists(kind) {
      appliedReadIndexes[kind] = lastReadIndex;
      for (const { localId, role } of tracker.store.getState().requests) {
        if (role.target.kind === kind) {
          tracker.releaseRequest(localId);
        }
      }
      listStore.setState((lists) => omit(lists, kind), true);
      failureStore.setState({ [kind]: undefined });
    },
  };
}
