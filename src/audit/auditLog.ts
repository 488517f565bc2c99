import mapValues from 'lodash/mapValues';
import { createTaskQueue } from '../lib/taskQueue';
import type { KeyValueStore } from '../platform/keyValueStore';
import type { Platform } from '../platform/platform';
import { computeEntryHash, GENESIS_HASH, type AuditEntry, type AuditEvent } from './auditEntry';
import type { AuditWriter } from './auditWriter';
import { openCheckpointStore } from './checkpointStore';

export interface AuditLog extends AuditWriter {
  readEntry(seq: number): AuditEntry | undefined;
}

export interface AuditLogOptions {
  platform: Pick<Platform, 'clock' | 'cryptoProvider' | 'fileSharing' | 'secureStore'>;
  keyValueStore: KeyValueStore;
  getTimeMs: () => number;
  onWriteFailure: () => void;
}

export function getEntryKey(seq: number): string {
  return `audit/entry/${seq}`;
}

/** RFC 8785 forbids lone surrogates. */
function toWellFormedEvent(event: AuditEvent): AuditEvent {
  return mapValues(event, (value) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  ) as AuditEvent;
}

export async function openAuditLog(options: AuditLogOptions): Promise<AuditLog> {
  const { keyValueStore, getTimeMs, onWriteFailure } = options;
  const { cryptoProvider, secureStore } = options.platform;
  const enqueueAppend = createTaskQueue();

  function readEntry(seq: number): AuditEntry | undefined {
    const json = keyValueStore.getString(getEntryKey(seq));
    return json === undefined ? undefined : (JSON.parse(json) as AuditEntry);
  }

  const checkpointStore = await openCheckpointStore(secureStore, (seq) => Boolean(readEntry(seq)));
  const getLastSeq = (): number => checkpointStore.getCheckpoint()?.lastSeq ?? 0;

  async function writeEntry(event: AuditEvent): Promise<boolean> {
    const checkpoint = checkpointStore.getCheckpoint() ?? {
      chainId: cryptoProvider.createUuid(),
      firstSeq: 1,
      anchorHash: GENESIS_HASH,
      lastSeq: 0,
      lastHash: GENESIS_HASH,
    };
    const seq = checkpoint.lastSeq + 1;
    const entry = {
      seq,
      timestamp: new Date(getTimeMs()).toISOString(),
      ...toWellFormedEvent(event),
      chainId: checkpoint.chainId,
      prevHash: checkpoint.lastHash,
    };
    const hash = computeEntryHash(entry, (text) => cryptoProvider.computeSha256Hex(text));

    try {
      await checkpointStore.commitCheckpoint({ ...checkpoint, lastSeq: seq, lastHash: hash }, () =>
        keyValueStore.setString(getEntryKey(seq), JSON.stringify({ ...entry, hash })),
      );
      return true;
    } catch {
      onWriteFailure();
      return false;
    }
  }

  function isRecorded(event: AuditEvent, afterSeq: number): boolean {
    for (let seq = getLastSeq(); seq > afterSeq; seq -= 1) {
      const entry = readEntry(seq);
      if (entry && entry.localId === event.localId) {
        return entry.result !== 'pending' || event.result === 'pending';
      }
    }
    return false;
  }

  return {
    readEntry,
    getLastSeq,
    appendEvent: (event) => enqueueAppend(() => writeEntry(event)),
    appendRequestEvent: (event, afterSeq) =>
      enqueueAppend(async () => isRecorded(event, afterSeq) || writeEntry(event)),
  };
}
