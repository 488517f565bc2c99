import type { AuditEvent } from './auditEntry';

/** The append side of the audit log. Appends never reject: they resolve false on a failed write. */
export interface AuditWriter {
  appendEvent(event: AuditEvent): Promise<boolean>;
  /**
   * Idempotent, so it can be repeated after a crash. It skips event when an entry after afterSeq
   * has the same localId, and is final or has the same result.
   */
  appendRequestEvent(event: AuditEvent & { localId: string }, afterSeq: number): Promise<boolean>;
  getLastSeq(): number;
}
