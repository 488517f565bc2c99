import canonicalize from 'canonicalize';
import type { Clock } from '../platform/clock';
import type { KeyValueStore } from '../platform/keyValueStore';
import type { Platform } from '../platform/platform';
import { parseEntry } from './auditEntry';
import type { Checkpoint } from './checkpoint';
import { getHashIfUnchanged } from './entryJson';
import { createEntryStore, type EntryStore } from './entryStore';
import { createEntryHasher, findEntryFault, type ChainBreak, type HashEntry } from './hashChain';
import { runInBatches } from './runInBatches';

/** The stored entries, with what is needed to check them. */
export interface StoredChain {
  clock: Clock;
  entryStore: EntryStore;
  computeSha256Hex: (text: string) => string;
  hashEntry: HashEntry;
}

export function createStoredChain(
  { clock, cryptoProvider }: Pick<Platform, 'clock' | 'cryptoProvider'>,
  keyValueStore: KeyValueStore,
): StoredChain {
  const computeSha256Hex = (text: string): string => cryptoProvider.computeSha256Hex(text);
  return {
    clock,
    entryStore: createEntryStore(keyValueStore),
    computeSha256Hex,
    hashEntry: createEntryHasher(canonicalize, computeSha256Hex),
  };
}

interface EntryCheck {
  /** The prevHash that the next entry must have. */
  hash: string;
  chainBreak?: ChainBreak;
}

export function checkStoredEntry(
  { entryStore, computeSha256Hex, hashEntry }: StoredChain,
  seq: number,
  prevHash: string,
): EntryCheck {
  const json = entryStore.readJson(seq);
  if (json === undefined) {
    return { hash: prevHash, chainBreak: { seq, cause: 'missing' } };
  }
  const hash = getHashIfUnchanged(json, prevHash, computeSha256Hex);
  if (hash !== undefined) {
    return { hash };
  }
  const entry = parseEntry(json);
  const cause = findEntryFault(entry, { seq, prevHash }, hashEntry);
  return { hash: entry?.hash ?? prevHash, chainBreak: cause && { seq, cause } };
}

/** Recomputes the chain between the ends in checkpoint. After an abort, undefined proves nothing. */
export async function findChainBreak(
  chain: StoredChain,
  { firstSeq, anchorHash, lastSeq, lastHash }: Checkpoint,
  signal?: AbortSignal,
): Promise<ChainBreak | undefined> {
  let lastCheck: EntryCheck = { hash: anchorHash };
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
