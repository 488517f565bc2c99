import minBy from 'lodash/minBy';
import type { AuditEntry } from './auditEntry';

export const GENESIS_HASH = '0'.repeat(64);
/** The export verifier relies on it: only a chain of this length starts after seq 1. */
export const MAX_ENTRY_COUNT = 10_000;

/**
 * - `edited`: the entry's content does not match its hash.
 * - `unreadable`: the text is not an entry.
 * - `missing`: nothing has this seq.
 * - `outOfOrder`: an entry with another seq is at this position.
 * - `unlinked`: prevHash is not the hash of the preceding entry.
 * - `inserted`: an entry was stored beyond the checkpoint.
 * - `rewritten`: the chain is consistent, but does not end at the checkpoint's hash.
 * - `checkpointMissing`: the log exists without a checkpoint.
 */
export type BreakCause = EntryFault | 'missing' | 'inserted' | 'rewritten' | 'checkpointMissing';
export type EntryFault = 'edited' | 'unreadable' | 'outOfOrder' | 'unlinked';

export interface ChainBreak {
  seq: number;
  cause: BreakCause;
}

/** Returns SHA-256 of prevHash followed by the RFC 8785 JSON of entry without `hash`. */
export type HashEntry = (entry: Omit<AuditEntry, 'hash'>) => string;

/**
 * canonicalize is a parameter because its package is an ES module only. The export verifier runs
 * this file as CommonJS, and has to load that package with import().
 */
export function createEntryHasher(
  canonicalize: (value: unknown) => string | undefined,
  computeSha256Hex: (text: string) => string,
): HashEntry {
  return (entry) =>
    computeSha256Hex(entry.prevHash + String(canonicalize({ ...entry, hash: undefined })));
}

/** Returns undefined when entry is intact and continues the chain at the expected position. */
export function findEntryFault(
  entry: AuditEntry | undefined,
  expected: Pick<AuditEntry, 'seq' | 'prevHash'>,
  hashEntry: HashEntry,
): EntryFault | undefined {
  if (!entry) {
    return 'unreadable';
  }
  if (entry.hash !== hashEntry(entry)) {
    return 'edited';
  }
  if (entry.seq !== expected.seq) {
    return 'outOfOrder';
  }
  return entry.prevHash === expected.prevHash ? undefined : 'unlinked';
}

/** Returns the break with the lowest seq. The earlier argument wins a tie. */
export function selectFirstBreak<Break extends { seq: number }>(
  ...breaks: (Break | undefined)[]
): Break | undefined {
  return minBy(breaks, (chainBreak) => chainBreak?.seq);
}
