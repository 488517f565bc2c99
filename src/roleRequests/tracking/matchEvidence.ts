/** Finds the listed request and the instance that a stored request has caused. */
import maxBy from 'lodash/maxBy';
import type { ActiveRole, ScheduleRequest } from '../../directory/roles';
import { CLOCK_TOLERANCE_MS } from '../../directory/serverClock';
import {
  hasCreatedInstance,
  isEarlierInstance,
  isPending,
  type StoredRequest,
} from './storedRequest';

/** What one successful read says about one role. */
export interface RoleEvidence {
  readStartTimeMs: number;
  /** The role's newest activated instance. */
  instance: ActiveRole | undefined;
  history: readonly ScheduleRequest[];
  /** The role's other stored requests, whose results must not be taken for this one's. */
  otherRequests: readonly StoredRequest[];
}

/** Without a requestId, the match is the newest listed request that no other request explains. */
export function findMatch(
  request: StoredRequest,
  { history, otherRequests }: RoleEvidence,
): ScheduleRequest | undefined {
  if (request.requestId !== undefined) {
    return history.find(({ id }) => id === request.requestId);
  }
  const candidates = history.filter(
    ({ id, action, createdTimeMs = 0, startTimeMs }) =>
      action === request.action &&
      createdTimeMs >= request.notBeforeMs &&
      !otherRequests.some(
        (other) => other.requestId === id || hasCreatedInstance(other, startTimeMs),
      ),
  );
  return maxBy(candidates, ({ createdTimeMs }) => createdTimeMs);
}

export function findNewInstance(
  request: StoredRequest,
  { instance, otherRequests }: RoleEvidence,
): ActiveRole | undefined {
  const { progress } = request;
  const startTimeMs = instance?.startTimeMs ?? 0;
  const scheduledStartMs = progress.state === 'open' ? (progress.startTimeMs ?? 0) : 0;
  const isNew =
    !isEarlierInstance(request, startTimeMs) &&
    startTimeMs >= scheduledStartMs - CLOCK_TOLERANCE_MS &&
    !otherRequests.some((other) => hasCreatedInstance(other, startTimeMs));
  return isNew ? instance : undefined;
}

/** Returns true when the service lists another activation of the role that is still pending here. */
export function hasOtherListedActivation(evidence: RoleEvidence): boolean {
  return evidence.otherRequests.some(
    (other) =>
      other.action === 'activate' && isPending(other.progress) && findMatch(other, evidence),
  );
}
