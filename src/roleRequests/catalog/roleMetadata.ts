import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';
import type { DirectoryApi, PoliciesByKey, ScopeNamesById } from '../../directory/directoryApi';
import { requireDirectoryError } from '../../directory/directoryError';
import type { RoleTarget } from '../../directory/roles';
import type { ReadonlyStore } from '../../lib/store';
import type { Clock } from '../../platform/clock';
import { createPersistedStore, type JsonStorage } from '../../storage/jsonStorage';
import { CACHE_KEY_PREFIX } from './roleLists';

export interface RoleMetadata {
  policies: PoliciesByKey;
  scopeNames: ScopeNamesById;
}

/** Caches what the lists do not wait for. A failed read leaves the cache as it was. */
export interface RoleMetadataCache {
  store: ReadonlyStore<RoleMetadata>;
  /** Skips the read when this launch completed it less than maxAgeMs ago. */
  refreshDirectoryRolePolicies(maxAgeMs: number): Promise<void>;
  /** Applies maxAgeMs to each group separately. */
  refreshGroupPolicies(targets: readonly RoleTarget[], maxAgeMs: number): Promise<void>;
  refreshTargetPolicies(target: RoleTarget): Promise<void>;
  /** Reads each scope once for each launch. */
  refreshScopeNames(targets: readonly RoleTarget[]): Promise<void>;
}

/** Graph has no query for the policies of several groups. */
const MAX_CONCURRENT_GROUP_READS = 4;

export function createRoleMetadataCache(
  directoryApi: DirectoryApi,
  storage: JsonStorage,
  clock: Clock,
): RoleMetadataCache {
  const store = createPersistedStore<RoleMetadata>(storage, `${CACHE_KEY_PREFIX}metadata`, {
    policies: {},
    scopeNames: {},
  });
  const limitConcurrency = pLimit(MAX_CONCURRENT_GROUP_READS);
  const resolvedScopeIds = new Set<string | undefined>();
  const readIndexesByPolicyKey = new Map<string, number>();
  const readTimesMsByScopeId = new Map<string, number>();
  let lastReadIndex = 0;

  /** Skips each policy that a later read has already stored. */
  function storePolicies(readPolicies: PoliciesByKey, readIndex: number): void {
    const policies = { ...store.getState().policies };
    for (const [policyKey, policy] of Object.entries(readPolicies)) {
      if (readIndex > (readIndexesByPolicyKey.get(policyKey) ?? 0)) {
        readIndexesByPolicyKey.set(policyKey, readIndex);
        policies[policyKey] = policy;
      }
    }
    if (!isEqual(policies, store.getState().policies)) {
      store.setState({ policies });
    }
  }

  /** Returns false when listPolicies fails. */
  async function refreshPolicies(listPolicies: () => Promise<PoliciesByKey>): Promise<boolean> {
    lastReadIndex += 1;
    const readIndex = lastReadIndex;
    try {
      storePolicies(await listPolicies(), readIndex);
      return true;
    } catch (error) {
      requireDirectoryError(error);
      return false;
    }
  }

  async function refreshStalePolicies(
    scopeId: string,
    maxAgeMs: number,
    listPolicies: () => Promise<PoliciesByKey>,
  ): Promise<void> {
    const nowMs = clock.getMonotonicTimeMs();
    const ageMs = nowMs - (readTimesMsByScopeId.get(scopeId) ?? -Infinity);
    if (ageMs >= maxAgeMs && (await refreshPolicies(listPolicies))) {
      readTimesMsByScopeId.set(scopeId, nowMs);
    }
  }

  return {
    store,

    refreshDirectoryRolePolicies: (maxAgeMs) =>
      refreshStalePolicies('/', maxAgeMs, () => directoryApi.listDirectoryRolePolicies()),

    async refreshGroupPolicies(targets, maxAgeMs) {
      const groupTargets = targets.filter((target) => target.kind === 'group');
      await Promise.all(
        uniqBy(groupTargets, 'groupId').map((target) =>
          refreshStalePolicies(target.groupId, maxAgeMs, () =>
            limitConcurrency(() => directoryApi.listTargetPolicies(target)),
          ),
        ),
      );
    },

    async refreshTargetPolicies(target) {
      await refreshPolicies(() => directoryApi.listTargetPolicies(target));
    },

    async refreshScopeNames(targets) {
      const unresolvedTargets = uniqBy(
        targets.filter((target) => target.kind === 'directoryRole'),
        (target) => target.directoryScopeId,
      ).filter(
        ({ directoryScopeId = '/' }) =>
          directoryScopeId !== '/' && !resolvedScopeIds.has(directoryScopeId),
      );
      if (unresolvedTargets.length === 0) {
        return;
      }
      try {
        const scopeNames = await directoryApi.listScopeNames(unresolvedTargets);
        unresolvedTargets.forEach((target) => resolvedScopeIds.add(target.directoryScopeId));
        store.setState((state) => ({ scopeNames: { ...state.scopeNames, ...scopeNames } }));
      } catch (error) {
        requireDirectoryError(error);
      }
    },
  };
}
