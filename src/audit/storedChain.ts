import canonicalize from 'canonicalize';
import type { Clock } from '../platform/clock';
import type { KeyValueStore } from '../platform/keyValueStore';
import type { Platform } from '../platform/platform';
import type { Checkpoint } from './checkpoint';
import { createEntryStore, type EntryStore } from './entryStore';
import { createEntryHasher, findEntryFault, type ChainBreak, type HashEntry } from './hashChain';
import { runInBatches } from './runInBatches';

/** The stored entries, with what is needed to check them. */
export interface StoredChain {
  clock: Clock;
  entryStore: EntryStore;
  hashEntry: HashEntry;
}

export function createStoredChain(
  { clock, cryptoProvider }: Pick<Platform, 'clock' | 'cryptoProvider'>,
  keyValueStore: KeyValueStore,
): StoredChain {
  return {
    clock,
    entryStore: createEntryStore(keyValueStore),
    hashEntry: createEntryHasher(canonicalize, (text) => cryptoProvider.computeSha256Hex(text)),
  };
}

/** Returns the hash that the next entry must name, and the break at seq if there is one. */
export function checkStoredEntry(
  { entryStore, hashEntry }: StoredChain,
  seq: number,
  prevHash: string,
): { hash: string; chainBreak?: ChainBreak } {
  const entry = entryStore.readEntry(seq);
  const isMissing = !entry && !entryStore.hasEntry(seq);
  const cause = isMissing ? 'missing' : findEntryFault(entry, { seq, prevHash }, hashEntry);
  return { hash: entry?.hash ?? prevHash, chainBreak: cause && { seq, cause } };
}

/** Recomputes the chain between the ends in checkpoint. After an abort, undefined proves nothing. */
export async function findChainBreak(
  chain: StoredChain,
  { firstSeq, anchorHash, lastSeq, lastHash }: Checkpoint,
  signal?: AbortSignal,
): Promise<ChainBreak | undefined> {
  let lastCheck: ReturnType<typeof checkStoredEntry> = { hash: anchorHash };
  await runInBatches({
    clock: chain.clock,
    firstSeq,
    lastSeq,
    signal,
    visitSeq(seq) {
      if (!lastCheck.chainBreak) {
        lastCheck = checkStoredEntry(chain, seq, lastCheck.hash);
      }
    },
  });

  if (lastCheck.chainBreak || signal?.aborted) {
    return lastCheck.chainBreak;
  }
  return lastCheck.hash === lastHash ? undefined : { seq: lastSeq, cause: 'rewritten' };
}
