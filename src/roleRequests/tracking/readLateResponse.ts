import range from 'lodash/range';
import type { AuditReader } from '../../audit/auditReader';
import type { AuditWriter } from '../../audit/auditWriter';
import type { RequestUpdate, StoredRequest } from './storedRequest';

export type RequestAuditLog = AuditWriter & Pick<AuditReader, 'readEntry'>;

/**
 * A response that arrives after a sign-out reaches only the audit log. Without its result, the
 * restored request could be confirmed by the evidence of another request for the same role.
 */
export function readLateResponse(
  { localId, auditSeq, createdTimeMs, progress }: StoredRequest,
  auditLog: RequestAuditLog,
): RequestUpdate | undefined {
  if (progress.state !== 'unconfirmed' || progress.failure.code !== 'interrupted') {
    return undefined;
  }
  const entry = range(auditSeq + 1, auditLog.getLastSeq() + 1, 1)
    .map((seq) => auditLog.readEntry(seq))
    .findLast((candidate) => candidate?.localId === localId);

  return {
    requestId: entry?.requestId,
    progress:
      entry?.result === 'failure'
        ? { state: 'failed', effectiveTimeMs: createdTimeMs, failure: progress.failure }
        : progress,
  };
}
