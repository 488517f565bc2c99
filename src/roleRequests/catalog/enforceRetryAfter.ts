import type { DirectoryApi } from '../../directory/directoryApi';
import { DirectoryError, requireDirectoryError } from '../../directory/directoryError';
import { MS_PER_SECOND } from '../../lib/time';
import type { Clock } from '../../platform/clock';

/**
 * After any call fails as `throttled`, reads fail the same way without a request until its
 * Retry-After has passed. Writes are always sent, so that the app never blocks a deactivation.
 */
export function enforceRetryAfter(directoryApi: DirectoryApi, clock: Clock): DirectoryApi {
  let retryTimeMs = -Infinity;

  async function recordThrottling<Result>(call: Promise<Result>): Promise<Result> {
    try {
      return await call;
    } catch (error) {
      const { failure } = requireDirectoryError(error);
      if (failure.code === 'throttled') {
        const delayMs = failure.retryAfterSeconds * MS_PER_SECOND;
        retryTimeMs = Math.max(retryTimeMs, clock.getMonotonicTimeMs() + delayMs);
      }
      throw error;
    }
  }

  async function sendRead<Result>(startRead: () => Promise<Result>): Promise<Result> {
    const remainingMs = retryTimeMs - clock.getMonotonicTimeMs();
    if (remainingMs > 0) {
      const retryAfterSeconds = Math.ceil(remainingMs / MS_PER_SECOND);
      throw new DirectoryError({ code: 'throttled', retryAfterSeconds });
    }
    return recordThrottling(startRead());
  }

  return {
    listEligibleRoles: (kind) => sendRead(() => directoryApi.listEligibleRoles(kind)),
    listActiveRoles: (kind) => sendRead(() => directoryApi.listActiveRoles(kind)),
    listOpenRequests: (kind) => sendRead(() => directoryApi.listOpenRequests(kind)),
    listRequestHistory: (target) => sendRead(() => directoryApi.listRequestHistory(target)),
    listDirectoryRolePolicies: () => sendRead(() => directoryApi.listDirectoryRolePolicies()),
    listGroupPolicies: (groupId) => sendRead(() => directoryApi.listGroupPolicies(groupId)),
    listScopeNames: (targets) => sendRead(() => directoryApi.listScopeNames(targets)),
    activateRole: (target, details) => recordThrottling(directoryApi.activateRole(target, details)),
    deactivateRole: (target) => recordThrottling(directoryApi.deactivateRole(target)),
    cancelRequest: (kind, requestId) =>
      recordThrottling(directoryApi.cancelRequest(kind, requestId)),
  };
}
