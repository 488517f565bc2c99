import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../lib/store';
import type { AuditEvent } from './auditEntry';
import { buildNextEntry, countEntries, type Checkpoint } from './checkpoint';
import type { CheckpointKeychain } from './checkpointKeychain';
import { MAX_ENTRY_COUNT, selectFirstBreak, type ChainBreak } from './hashChain';
import { checkStoredEntry, type StoredChain } from './storedChain';

/** Calls to writeEvent, writeChainReset and recordBreak must not overlap. They reject on failure. */
export interface ChainWriter {
  checkpointStore: ReadonlyStore<Checkpoint>;
  /** buildEvent receives the firstSeq that the chain has once the event is appended. */
  writeEvent(buildEvent: (firstSeq: number) => AuditEvent): Promise<void>;
  /** Writes the first entry of a chain that replaced another, unless it has been written. */
  writeChainReset(): Promise<void>;
  recordBreak(chainBreak: ChainBreak): Promise<void>;
  /** Keeps trimmed entries in storage until scan settles, so that it sees no false gap. */
  retainEntries<Result>(scan: () => Promise<Result>): Promise<Result>;
}

interface ChainWriterOptions {
  chain: StoredChain;
  keychain: CheckpointKeychain;
  launchCheckpoint: Checkpoint;
  getTimeMs: () => number;
  onWriteFailure: () => void;
}

export function createChainWriter(options: ChainWriterOptions): ChainWriter {
  const { chain, keychain, launchCheckpoint, getTimeMs, onWriteFailure } = options;
  const { entryStore, hashEntry } = chain;
  const checkpointStore = createStore(() => launchCheckpoint);
  let scanCount = 0;

  /** Deletes oldest first, so that the next call finds whatever a crash leaves. */
  function deleteTrimmedEntries(firstSeq: number): void {
    let seq = firstSeq;
    while (entryStore.hasEntry(seq - 1)) {
      seq -= 1;
    }
    try {
      for (; seq < firstSeq; seq += 1) {
        entryStore.deleteEntry(seq);
      }
    } catch {
      onWriteFailure();
    }
  }

  /** Checks the oldest entry of a full chain for the last time, and moves the anchor past it. */
  function trimCheckpoint(checkpoint: Checkpoint): Checkpoint {
    if (countEntries(checkpoint) < MAX_ENTRY_COUNT) {
      return checkpoint;
    }
    const { firstSeq, anchorHash } = checkpoint;
    const { hash, chainBreak } = checkStoredEntry(chain, firstSeq, anchorHash);
    const firstBreak = selectFirstBreak(checkpoint.firstBreak, chainBreak);
    return { ...checkpoint, firstSeq: firstSeq + 1, anchorHash: hash, firstBreak };
  }

  async function writeEntry(buildEvent: (firstSeq: number) => AuditEvent): Promise<void> {
    // An interrupted append falls back to the saved checkpoint, so that must be the current one.
    if (keychain.getSavedCheckpoint() !== checkpointStore.getState()) {
      await keychain.saveCheckpoint(checkpointStore.getState());
    }

    const checkpoint = trimCheckpoint(checkpointStore.getState());
    const event = buildEvent(checkpoint.firstSeq);
    const entry = buildNextEntry(checkpoint, event, getTimeMs(), hashEntry);
    const { seq, hash } = entry;
    const firstBreak = selectFirstBreak<ChainBreak>(
      checkpoint.firstBreak,
      entryStore.hasEntry(seq) ? { seq, cause: 'inserted' } : undefined,
    );
    const nextCheckpoint = { ...checkpoint, lastSeq: seq, lastHash: hash, firstBreak };

    await keychain.saveCheckpoint(nextCheckpoint, () => {
      entryStore.writeEntry(entry);
      checkpointStore.setState(nextCheckpoint, true);
    });
    if (scanCount === 0) {
      deleteTrimmedEntries(nextCheckpoint.firstSeq);
    }
  }

  async function writeChainReset(): Promise<void> {
    const { lastSeq, previousChain } = checkpointStore.getState();
    if (lastSeq === 0 && previousChain) {
      const event = { action: 'chainReset', result: 'success', detail: 'storageReplaced' } as const;
      await writeEntry(() => ({ ...event, ...previousChain }));
    }
  }

  return {
    checkpointStore,
    writeChainReset,

    async writeEvent(buildEvent) {
      await writeChainReset();
      await writeEntry(buildEvent);
    },

    async recordBreak(chainBreak) {
      if (selectFirstBreak(checkpointStore.getState().firstBreak, chainBreak) === chainBreak) {
        // Set first, so that the break is shown even if the keychain refuses the write.
        checkpointStore.setState({ firstBreak: chainBreak });
        await keychain.saveCheckpoint(checkpointStore.getState());
      }
    },

    async retainEntries(scan) {
      scanCount += 1;
      try {
        return await scan();
      } finally {
        scanCount -= 1;
      }
    },
  };
}
