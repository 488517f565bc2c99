import type { RoleKind, ScheduleRequest } from '../../directory/roles';
import { CLOCK_TOLERANCE_MS } from '../../directory/serverClock';
import { findActivatedInstance, type RoleLists } from '../catalog/roleLists';
import { interpretScheduleRequest } from './interpretScheduleRequest';
import { reconcileRequest } from './reconcileRequest';
import type { RequestTracker } from './requestTracker';
import { isFinal, isPending, isReplicated, type StoredRequest } from './storedRequest';

/** The result of one successful read of one kind of role. */
export interface RoleRead {
  kind: RoleKind;
  lists: RoleLists;
  openRequests: readonly ScheduleRequest[];
  /** One item for each request that was pending when the read started, oldest first. */
  histories: readonly { localId: string; history: readonly ScheduleRequest[] }[];
}

function listRoleRequests(tracker: RequestTracker, roleKey: string): StoredRequest[] {
  return tracker.store.getState().requests.filter(({ role }) => role.key === roleKey);
}

/** Returns true when the service may know request under an ID that the app has not learnt. */
function isUnidentified({ requestId, progress }: StoredRequest): boolean {
  return requestId === undefined && !isFinal(progress);
}

function reconcilePendingRequests(tracker: RequestTracker, read: RoleRead): void {
  const readLocalIds = new Set(read.histories.map(({ localId }) => localId));
  // Newest first, so that the result of a retry is attributed to the retry.
  for (const { localId, history } of [...read.histories].reverse()) {
    const request = tracker.store.getState().requests.find((stored) => stored.localId === localId);
    if (!request || !isPending(request.progress)) {
      continue;
    }
    const roleKey = request.role.key;
    const otherRequests = listRoleRequests(tracker, roleKey).filter((other) => other !== request);
    // A write that overlapped the read has no result yet, so its evidence looks like this one's.
    if (
      otherRequests.some((other) => !isFinal(other.progress) && !readLocalIds.has(other.localId))
    ) {
      continue;
    }
    const update = reconcileRequest(
      { ...request, progress: request.progress },
      {
        readStartTimeMs: read.lists.readStartTimeMs,
        instance: findActivatedInstance(read.lists.activeRoles, roleKey),
        history: [...history, ...read.openRequests.filter(({ role }) => role.key === roleKey)],
        otherRequests,
      },
    );
    tracker.updateRequest(localId, update);
  }
}

/** Tracking a request made elsewhere keeps its card between its approval and its instance. */
function trackExternalRequests(tracker: RequestTracker, { lists, openRequests }: RoleRead): void {
  const nowMs = lists.readStartTimeMs;
  for (const openRequest of openRequests) {
    const { id, role, action, status, createdTimeMs = nowMs, startTimeMs = 0 } = openRequest;
    const progress = interpretScheduleRequest(openRequest, { nowMs, effectiveTimeMs: nowMs });
    const mayBeTracked = listRoleRequests(tracker, role.key).some(
      (stored) => stored.requestId === id || isUnidentified(stored),
    );
    // After its start, a granted request is represented by its instance.
    const hasStarted = status === 'granted' && startTimeMs <= nowMs;
    if (action === 'activate' && !mayBeTracked && !hasStarted) {
      tracker.trackRequest({
        localId: id,
        requestId: id,
        action,
        // Requests are read without role names.
        role: lists.eligibleRoles.find((eligible) => eligible.role.key === role.key)?.role ?? role,
        origin: 'external',
        createdTimeMs,
        notBeforeMs: createdTimeMs - CLOCK_TOLERANCE_MS,
        auditSeq: 0,
        progress,
      });
    }
  }
}

function releaseReplicatedRequests(tracker: RequestTracker, { kind, lists }: RoleRead): void {
  for (const request of tracker.store.getState().requests) {
    const { role, action, progress } = request;
    if (role.target.kind !== kind || !isReplicated(request, lists.readStartTimeMs)) {
      continue;
    }
    const roleRequests = listRoleRequests(tracker, role.key);
    // A running activation's card shows its ticket, and its renewal reuses its details.
    const isRunning =
      action === 'activate' &&
      progress.state === 'succeeded' &&
      roleRequests.findLast((stored) => stored.progress.state === 'succeeded') === request &&
      findActivatedInstance(lists.activeRoles, role.key) !== undefined;
    // Unfinished requests need this one's ID to exclude its evidence from their own.
    if (!isRunning && roleRequests.every((stored) => isFinal(stored.progress))) {
      tracker.releaseRequest(request.localId);
    }
  }
}

export function applyRead(tracker: RequestTracker, read: RoleRead): void {
  tracker.applyLateResponses();
  reconcilePendingRequests(tracker, read);
  trackExternalRequests(tracker, read);
  releaseReplicatedRequests(tracker, read);
}
