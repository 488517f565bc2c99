import type { ReadonlyStore } from '../lib/store';
import type { AuditEntry } from './auditEntry';
import type { Checkpoint } from './checkpoint';
import type { ChainBreak } from './hashChain';

/** The read side of the audit log. Demo mode has a sample implementation. */
export interface AuditReader {
  /** Changes with every append, and when a break is found. */
  checkpointStore: ReadonlyStore<Checkpoint>;
  /** Returns undefined when the entry is absent or unreadable. */
  readEntry(seq: number): AuditEntry | undefined;
  /** Resolves the chain's first break. After an abort, undefined does not mean that it is intact. */
  verifyChain(signal?: AbortSignal): Promise<ChainBreak | undefined>;
}
