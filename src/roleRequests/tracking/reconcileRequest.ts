import maxBy from 'lodash/maxBy';
import type { ActiveRole, ScheduleRequest } from '../../directory/roles';
import { CLOCK_TOLERANCE_MS } from '../../directory/serverClock';
import { interpretScheduleRequest } from './interpretScheduleRequest';
import {
  isEarlierInstance,
  REPLICATION_LAG_MS,
  type FinalProgress,
  type PendingProgress,
  type RequestUpdate,
  type StoredRequest,
} from './storedRequest';

export type PendingRequest = StoredRequest & { progress: PendingProgress };

/** What one successful read says about one role. */
export interface RoleEvidence {
  readStartTimeMs: number;
  /** The role's newest activated instance. */
  instance: ActiveRole | undefined;
  history: readonly ScheduleRequest[];
  /** The role's other stored requests, whose results must not be taken for this one's. */
  otherRequests: readonly StoredRequest[];
}

function findMatch(request: PendingRequest, evidence: RoleEvidence): ScheduleRequest | undefined {
  if (request.requestId !== undefined) {
    return evidence.history.find(({ id }) => id === request.requestId);
  }
  const candidates = evidence.history.filter(
    ({ id, action, createdTimeMs = 0 }) =>
      action === request.action &&
      createdTimeMs >= request.notBeforeMs &&
      !evidence.otherRequests.some(({ requestId }) => requestId === id),
  );
  return maxBy(candidates, ({ createdTimeMs }) => createdTimeMs);
}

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

function findNewInstance(request: PendingRequest, evidence: RoleEvidence): ActiveRole | undefined {
  const { progress } = request;
  const startTimeMs = evidence.instance?.startTimeMs ?? 0;
  const scheduledStartMs = progress.state === 'open' ? (progress.startTimeMs ?? 0) : 0;
  const belongsToOtherRequest = evidence.otherRequests.some(
    (other) =>
      other.action === 'activate' &&
      other.progress.state === 'succeeded' &&
      Math.abs((other.progress.startTimeMs ?? 0) - startTimeMs) <= CLOCK_TOLERANCE_MS,
  );
  const isNew =
    !isEarlierInstance(request, startTimeMs) &&
    startTimeMs >= scheduledStartMs - CLOCK_TOLERANCE_MS &&
    !belongsToOtherRequest;
  return isNew ? evidence.instance : undefined;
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

function reconcileActivation(request: PendingRequest, evidence: RoleEvidence): RequestUpdate {
  const match = findMatch(request, evidence);
  const reported = match && interpretMatch(match, evidence);
  // Without an ID, a failed match may be an earlier request while this one is still replicating.
  if (reported?.progress.state === 'failed' && request.requestId !== undefined) {
    return reported;
  }

  const instance = findNewInstance(request, evidence);
  if (instance) {
    const { startTimeMs = evidence.readStartTimeMs, endTimeMs } = instance;
    return {
      progress: { state: 'succeeded', effectiveTimeMs: startTimeMs, startTimeMs, endTimeMs },
      requestId: match?.id,
    };
  }
  if (!reported || reported.progress.state === 'failed') {
    const conclusion = reported?.progress ?? buildMissingFailure(request, evidence);
    return { progress: awaitEvidence(request.progress, conclusion, evidence) };
  }

  // An approved request can keep its requested times, so only the instance has the real ones. A
  // renewal's deactivation may still be in progress, so only the instance proves that it held.
  const needsInstance = match.hasApprovalStage || request.origin === 'renewal';
  return reported.progress.state === 'succeeded' && needsInstance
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
  if (findMatch(request, evidence)?.status === 'cancelled') {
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
