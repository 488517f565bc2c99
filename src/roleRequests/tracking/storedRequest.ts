import type { ActivationDetails, Role } from '../../directory/roles';
import { CLOCK_TOLERANCE_MS } from '../../directory/serverClock';
import { MS_PER_MINUTE } from '../../lib/time';
import type { RequestFailure } from '../requestFailure';

/** A read that starts this long after a write is trusted to include the write. */
export const REPLICATION_LAG_MS = 2 * MS_PER_MINUTE + CLOCK_TOLERANCE_MS;

export type RequestAction = 'activate' | 'deactivate' | 'cancelRequest';

export type OpenStatus = 'awaitingApproval' | 'scheduled' | 'provisioning';

/** `missingSinceMs` is the start of the first read that lacked the expected evidence. */
export type PendingProgress =
  | { state: 'unconfirmed'; failure: RequestFailure; missingSinceMs?: number }
  | { state: 'open'; status: OpenStatus; startTimeMs?: number; missingSinceMs?: number };

/** `effectiveTimeMs` is when the tenant reached the result. REPLICATION_LAG_MS counts from it. */
export type FinalProgress =
  | { state: 'succeeded'; effectiveTimeMs: number; startTimeMs?: number; endTimeMs?: number }
  | { state: 'failed'; effectiveTimeMs: number; failure: RequestFailure };

export type RequestProgress = { state: 'sending' } | PendingProgress | FinalProgress;

/** A write, stored before it is sent. Every time is server time. */
export interface StoredRequest {
  localId: string;
  action: RequestAction;
  role: Role;
  details?: ActivationDetails;
  /** An `external` request was made in another client. It is followed, but not audited. */
  origin: 'app' | 'renewal' | 'external';
  createdTimeMs: number;
  /** Requests and instances that are older than this cannot result from this request. */
  notBeforeMs: number;
  /** The audit log's last seq when this request was created. */
  auditSeq: number;
  /** The schedule request's ID. For `cancelRequest`, the ID of the request to cancel. */
  requestId?: string;
  progress: RequestProgress;
}

export interface RequestUpdate {
  progress: PendingProgress | FinalProgress;
  requestId?: string;
}

export function isFinal(progress: RequestProgress): progress is FinalProgress {
  return progress.state === 'succeeded' || progress.state === 'failed';
}

/** Returns true when only a read can move the request forward. */
export function isPending(progress: RequestProgress): progress is PendingProgress {
  return progress.state === 'unconfirmed' || progress.state === 'open';
}

/** Returns true when a read that started at readStartTimeMs includes the result of request. */
export function isReplicated({ progress }: StoredRequest, readStartTimeMs: number): boolean {
  return isFinal(progress) && readStartTimeMs >= progress.effectiveTimeMs + REPLICATION_LAG_MS;
}

/** Returns true when the instance that started at startTimeMs existed before request was sent. */
export function isEarlierInstance(request: StoredRequest, startTimeMs = 0): boolean {
  return startTimeMs < request.notBeforeMs;
}

/** Returns true when request is the activation behind the instance that started at startTimeMs. */
export function hasCreatedInstance({ progress }: StoredRequest, startTimeMs = 0): boolean {
  return (
    progress.state === 'succeeded' &&
    progress.startTimeMs !== undefined &&
    Math.abs(progress.startTimeMs - startTimeMs) <= CLOCK_TOLERANCE_MS
  );
}
