import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import min from 'lodash/min';
import type { AuditEntry, AuditEvent } from './auditEntry';
import type { EntryStore } from './entryStore';
import { GENESIS_HASH, type ChainBreak, type HashEntry } from './hashChain';

/** The ends of the chain. The keychain holds it, so rewriting the log's file cannot update it. */
export interface Checkpoint {
  chainId: string;
  firstSeq: number;
  /** prevHash of the entry at firstSeq. */
  anchorHash: string;
  /** 0 while the chain is empty. */
  lastSeq: number;
  lastHash: string;
  /** Never cleared, so that appending, trimming or undoing a change cannot erase a break. */
  firstBreak?: ChainBreak;
  /** Set when this chain replaced another. These are the fields of its `chainReset` entry. */
  previousChain?: { previousChainId: string; previousLastSeq: number; previousLastHash: string };
}

export function createEmptyCheckpoint(chainId: string): Checkpoint {
  return { chainId, firstSeq: 1, anchorHash: GENESIS_HASH, lastSeq: 0, lastHash: GENESIS_HASH };
}

export function countEntries({ firstSeq, lastSeq }: Checkpoint): number {
  return lastSeq - firstSeq + 1;
}

/** Takes seq and prevHash from checkpoint, because the stored tail may have been replaced. */
export function buildNextEntry(
  checkpoint: Checkpoint,
  event: AuditEvent,
  timeMs: number,
  hashEntry: HashEntry,
): AuditEntry {
  // RFC 8785 forbids lone surrogates.
  const wellFormedEvent = mapValues(event, (value) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  ) as AuditEvent;
  const entry = {
    seq: checkpoint.lastSeq + 1,
    timestamp: new Date(timeMs).toISOString(),
    ...wellFormedEvent,
    chainId: checkpoint.chainId,
    prevHash: checkpoint.lastHash,
  };
  return { ...entry, hash: hashEntry(entry) };
}

/** Continues a log whose checkpoint is gone, so that its entries are kept but never trusted. */
function adoptStoredEntries(entryStore: EntryStore, createChainId: () => string): Checkpoint {
  const seqs = entryStore.listSeqs();
  const firstSeq = min(seqs) ?? 1;
  const lastSeq = max(seqs) ?? 0;
  const lastEntry = entryStore.readEntry(lastSeq);
  return {
    chainId: lastEntry?.chainId ?? createChainId(),
    firstSeq,
    anchorHash: entryStore.readEntry(firstSeq)?.prevHash ?? GENESIS_HASH,
    lastSeq,
    lastHash: lastEntry?.hash ?? GENESIS_HASH,
    firstBreak: { seq: firstSeq, cause: 'checkpointMissing' },
  };
}

/** Returns the checkpoint to continue from at launch. The keychain outlives the storage file. */
export function resolveLaunchCheckpoint(
  savedCheckpoint: Checkpoint | undefined,
  entryStore: EntryStore,
  createChainId: () => string,
): Checkpoint {
  if (entryStore.hasHeldEntries()) {
    return savedCheckpoint ?? adoptStoredEntries(entryStore, createChainId);
  }
  if (!savedCheckpoint || savedCheckpoint.lastSeq === 0) {
    return savedCheckpoint ?? createEmptyCheckpoint(createChainId());
  }
  return {
    ...createEmptyCheckpoint(createChainId()),
    previousChain: {
      previousChainId: savedCheckpoint.chainId,
      previousLastSeq: savedCheckpoint.lastSeq,
      previousLastHash: savedCheckpoint.lastHash,
    },
  };
}
