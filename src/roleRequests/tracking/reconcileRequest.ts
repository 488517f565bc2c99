import type { ScheduleRequest } from '../../directory/roles';
import { CLOCK_TOLERANCE_MS } from '../../directory/serverClock';
import { interpretScheduleRequest } from './interpretScheduleRequest';
import {
  findMatch,
  findNewInstance,
  hasOtherListedActivation,
  type RoleEvidence,
} from './matchEvidence';
import {
  isEarlierInstance,
  REPLICATION_LAG_MS,
  type FinalProgress,
  type PendingProgress,
  type RequestUpdate,
  type StoredRequest,
} from './storedRequest';

export type PendingRequest = StoredRequest & { progress: PendingProgress };

function interpretMatch(match: ScheduleRequest, evidence: RoleEvidence): RequestUpdate {
  const { createdTimeMs = evidence.readStartTimeMs, completedTimeMs = 0 } = match;
  const progress = interpretScheduleRequest(match, {
    nowMs: evidence.readStartTimeMs,
    effectiveTimeMs:
      match.status === 'provisioned'
        ? Math.max(createdTimeMs, completedTimeMs, match.startTimeMs ?? 0)
        : evidence.readStartTimeMs,
  });
  return { progress, requestId: match.id };
}

/** Keeps progress until its evidence has been missing for REPLICATION_LAG_MS, then concludes. */
function awaitEvidence(
  progress: PendingProgress,
  conclusion: PendingProgress | FinalProgress,
  { readStartTimeMs }: RoleEvidence,
): PendingProgress | FinalProgress {
  const missingSinceMs = progress.missingSinceMs ?? readStartTimeMs;
  return readStartTimeMs >= missingSinceMs + REPLICATION_LAG_MS
    ? conclusion
    : { ...progress, missingSinceMs };
}

function buildMissingFailure({ progress }: PendingRequest, evidence: RoleEvidence): FinalProgress {
  const code = progress.state === 'open' ? 'noLongerListed' : 'notReceived';
  return { state: 'failed', effectiveTimeMs: evidence.readStartTimeMs, failure: { code } };
}

function awaitInstance(
  { progress }: PendingRequest,
  reported: RequestUpdate,
  evidence: RoleEvidence,
): RequestUpdate {
  const provisioning: PendingProgress =
    progress.state === 'open' && progress.status === 'provisioning'
      ? progress
      : { state: 'open', status: 'provisioning' };
  return { ...reported, progress: awaitEvidence(provisioning, reported.progress, evidence) };
}

/** Returns true when match is not proof enough of the activation and its times. */
function needsInstance(request: PendingRequest, match: ScheduleRequest): boolean {
  const { hasApprovalStage, completedTimeMs = 0, startTimeMs = completedTimeMs } = match;
  // A delayed request can keep its requested times, so only the instance has the real ones.
  const wasDelayed =
    request.progress.state === 'open' ||
    hasApprovalStage ||
    completedTimeMs > startTimeMs + CLOCK_TOLERANCE_MS;
  // A renewal's deactivation may still be in progress, and may end the new activation too.
  return wasDelayed || request.origin === 'renewal';
}

function reconcileActivation(request: PendingRequest, evidence: RoleEvidence): RequestUpdate {
  const match = findMatch(request, evidence);
  const reported = match && interpretMatch(match, evidence);
  // Without an ID, a failed match may be an earlier request while this one is still replicating.
  if (reported?.progress.state === 'failed' && request.requestId !== undefined) {
    return reported;
  }

  const isAccepted = reported !== undefined && reported.progress.state !== 'failed';
  const instance = findNewInstance(request, evidence);
  if (instance && (isAccepted || !hasOtherListedActivation(evidence))) {
    const { startTimeMs = evidence.readStartTimeMs, endTimeMs } = instance;
    return {
      progress: { state: 'succeeded', effectiveTimeMs: startTimeMs, startTimeMs, endTimeMs },
      requestId: isAccepted ? reported.requestId : undefined,
    };
  }
  if (!match || !isAccepted) {
    const conclusion = reported?.progress ?? buildMissingFailure(request, evidence);
    return { progress: awaitEvidence(request.progress, conclusion, evidence) };
  }
  return reported.progress.state === 'succeeded' && needsInstance(request, match)
    ? awaitInstance(request, reported, evidence)
    : reported;
}

function reconcileDeactivation(request: PendingRequest, evidence: RoleEvidence): RequestUpdate {
  const match = findMatch(request, evidence);
  if (match) {
    return interpretMatch(match, evidence);
  }
  const { instance, readStartTimeMs } = evidence;
  const conclusion: FinalProgress =
    instance && isEarlierInstance(request, instance.startTimeMs)
      ? buildMissingFailure(request, evidence)
      : { state: 'failed', effectiveTimeMs: readStartTimeMs, failure: { code: 'notActive' } };
  return { progress: awaitEvidence(request.progress, conclusion, evidence) };
}

function reconcileCancellation(request: PendingRequest, evidence: RoleEvidence): RequestUpdate {
  const wasCancelledByOther = evidence.otherRequests.some(
    ({ action, requestId, progress }) =>
      action === 'cancelRequest' &&
      requestId === request.requestId &&
      progress.state === 'succeeded',
  );
  if (findMatch(request, evidence)?.status === 'cancelled' && !wasCancelledByOther) {
    return { progress: { state: 'succeeded', effectiveTimeMs: evidence.readStartTimeMs } };
  }
  const conclusion = buildMissingFailure(request, evidence);
  return { progress: awaitEvidence(request.progress, conclusion, evidence) };
}

/** Decides what a read means for a request whose outcome is unknown or still open. */
export function reconcileRequest(request: PendingRequest, evidence: RoleEvidence): RequestUpdate {
  switch (request.action) {
    case 'activate':
      return reconcileActivation(request, evidence);
    case 'deactivate':
      return reconcileDeactivation(request, evidence);
    case 'cancelRequest':
      return reconcileCancellation(request, evidence);
  }
}
