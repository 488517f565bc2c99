import type { ScheduleRequest } from '../../directory/roles';
import { CLOCK_TOLERANCE_MS } from '../../directory/serverClock';
import type { FinalProgress, PendingProgress } from './storedRequest';

interface InterpretationTimes {
  nowMs: number;
  /** Recorded in a final result. */
  effectiveTimeMs: number;
}

const FAILURE_CODES = {
  denied: 'denied',
  cancelled: 'cancelled',
  revoked: 'cancelled',
  failed: 'provisioningFailed',
} as const;

function interpretAcceptedActivation(
  { status, startTimeMs, endTimeMs }: ScheduleRequest,
  { nowMs, effectiveTimeMs }: InterpretationTimes,
): PendingProgress | FinalProgress {
  if (startTimeMs !== undefined && startTimeMs > nowMs + CLOCK_TOLERANCE_MS) {
    return { state: 'open', status: 'scheduled', startTimeMs };
  }
  // A scheduled request can still be `granted` after its activation has run and ended.
  const hasEnded = endTimeMs !== undefined && endTimeMs <= nowMs;
  return status === 'provisioned' || hasEnded
    ? {
        state: 'succeeded',
        effectiveTimeMs,
        startTimeMs: startTimeMs ?? effectiveTimeMs,
        endTimeMs,
      }
    : { state: 'open', status: 'provisioning' };
}

/** Maps the status of a 201 body, or of a listed request, to the progress of the stored request. */
export function interpretScheduleRequest(
  scheduleRequest: ScheduleRequest,
  times: InterpretationTimes,
): PendingProgress | FinalProgress {
  const { action, status } = scheduleRequest;
  const { effectiveTimeMs } = times;

  if (action === 'deactivate' && (status === 'revoked' || status === 'provisioned')) {
    return { state: 'succeeded', effectiveTimeMs };
  }
  switch (status) {
    case 'provisioned':
    case 'granted':
      return interpretAcceptedActivation(scheduleRequest, times);
    case 'pendingApproval':
      return { state: 'open', status: 'awaitingApproval' };
    case 'provisioning':
      return { state: 'open', status: 'provisioning' };
    default:
      return { state: 'failed', effectiveTimeMs, failure: { code: FAILURE_CODES[status] } };
  }
}
