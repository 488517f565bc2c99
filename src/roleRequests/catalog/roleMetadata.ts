import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';
import type { DirectoryApi, PoliciesByKey, ScopeNamesById } from '../../directory/directoryApi';
import { requireDirectoryError } from '../../directory/directoryError';
import type { RoleTarget } from '../../directory/roles';
import type { ReadonlyStore } from '../../lib/store';
import { createPersistedStore, type JsonStorage } from '../../storage/jsonStorage';
import { CACHE_KEY_PREFIX } from './roleLists';

export interface RoleMetadata {
  policies: PoliciesByKey;
  scopeNames: ScopeNamesById;
}

/** Caches what the lists do not wait for. A failed read leaves the cache as it was. */
export interface RoleMetadataCache {
  store: ReadonlyStore<RoleMetadata>;
  refreshDirectoryRolePolicies(): Promise<void>;
  refreshGroupPolicies(targets: readonly RoleTarget[]): Promise<void>;
  /** Reads each scope once for each launch. */
  refreshScopeNames(targets: readonly RoleTarget[]): Promise<void>;
}

/** Graph has no query for the policies of several groups. */
const MAX_CONCURRENT_GROUP_READS = 4;

export function createRoleMetadataCache(
  directoryApi: DirectoryApi,
  storage: JsonStorage,
): RoleMetadataCache {
  const store = createPersistedStore<RoleMetadata>(storage, `${CACHE_KEY_PREFIX}metadata`, {
    policies: {},
    scopeNames: {},
  });
  const limitConcurrency = pLimit(MAX_CONCURRENT_GROUP_READS);
  const resolvedScopeIds = new Set<string | undefined>();
  const appliedReadIndexes = new Map<string, number>();
  let lastReadIndex = 0;

  /** Discards the result if a later read of the same scopeId has already been stored. */
  async function storePolicies(scopeId: string, read: Promise<PoliciesByKey>): Promise<void> {
    lastReadIndex += 1;
    const readIndex = lastReadIndex;
    try {
      const policies = await read;
      if (readIndex > (appliedReadIndexes.get(scopeId) ?? 0)) {
        appliedReadIndexes.set(scopeId, readIndex);
        store.setState((state) => ({ policies: { ...state.policies, ...policies } }));
      }
    } catch (error) {
      requireDirectoryError(error);
    }
  }

  return {
    store,

    refreshDirectoryRolePolicies: () =>
      storePolicies('/', directoryApi.listDirectoryRolePolicies()),

    async refreshGroupPolicies(targets) {
      const groupIds = targets.flatMap((target) => (target.kind === 'group' ? target.groupId : []));
      await Promise.all(
        uniq(groupIds).map((groupId) =>
          storePolicies(
            groupId,
            limitConcurrency(() => directoryApi.listGroupPolicies(groupId)),
          ),
        ),
      );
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
