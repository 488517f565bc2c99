import min from 'lodash/min';
import { createTaskQueue } from '../lib/taskQueue';
import type { KeyValueStore } from '../platform/keyValueStore';
import type { Platform } from '../platform/platform';
import type { AuditEvent } from './auditEntry';
import { createExporter, type ExportLog } from './auditExport';
import type { AuditReader } from './auditReader';
import type { AuditWriter } from './auditWriter';
import { createChainWriter } from './chainWriter';
import { resolveLaunchCheckpoint, type Checkpoint } from './checkpoint';
import { openCheckpointKeychain } from './checkpointKeychain';
import type { ChainBreak } from './hashChain';
import { createStoredChain, findChainBreak } from './storedChain';

export { getEntryKey } from './entryStore';

export interface AuditLog extends AuditReader, AuditWriter {
  exportLog: ExportLog;
}

export interface AuditLogOptions {
  platform: Pick<Platform, 'clock' | 'cryptoProvider' | 'fileSharing' | 'secureStore'>;
  keyValueStore: KeyValueStore;
  getTimeMs: () => number;
  onWriteFailure: () => void;
}

export async function openAuditLog(options: AuditLogOptions): Promise<AuditLog> {
  const { platform, keyValueStore, getTimeMs, onWriteFailure } = options;
  const chain = createStoredChain(platform, keyValueStore);
  const { entryStore } = chain;
  const keychain = await openCheckpointKeychain(platform.secureStore, entryStore.hasEntry);
  const launchCheckpoint = resolveLaunchCheckpoint(keychain.getSavedCheckpoint(), entryStore, () =>
    platform.cryptoProvider.createUuid(),
  );
  const writer = createChainWriter({
    chain,
    keychain,
    launchCheckpoint,
    getTimeMs,
    onWriteFailure,
  });
  const { checkpointStore, retainEntries } = writer;
  const enqueueTask = createTaskQueue();

  /** Resolves the checkpoint that write produced, or undefined if write failed. */
  function enqueueWrite(write: () => Promise<void>): Promise<Checkpoint | undefined> {
    return enqueueTask(async () => {
      try {
        await write();
        return checkpointStore.getState();
      } catch {
        onWriteFailure();
        return undefined;
      }
    });
  }

  function isRecorded(event: AuditEvent, afterSeq: number): boolean {
    const { firstSeq, lastSeq } = checkpointStore.getState();
    for (let seq = lastSeq; seq > afterSeq && seq >= firstSeq; seq -= 1) {
      const entry = entryStore.readEntry(seq);
      if (entry && entry.localId === event.localId) {
        return entry.result !== 'pending' || event.result === 'pending';
      }
    }
    return false;
  }

  function findInsertedEntry(): ChainBreak | undefined {
    const { lastSeq } = checkpointStore.getState();
    const seq = min(entryStore.listSeqs().filter((storedSeq) => storedSeq > lastSeq));
    return seq === undefined ? undefined : { seq, cause: 'inserted' };
  }

  async function verifyChain(signal?: AbortSignal): Promise<ChainBreak | undefined> {
    const chainBreak =
      (await retainEntries(() => findChainBreak(chain, checkpointStore.getState(), signal))) ??
      findInsertedEntry();
    if (chainBreak) {
      await enqueueWrite(() => writer.recordBreak(chainBreak));
    }
    return checkpointStore.getState().firstBreak;
  }

  await enqueueWrite(writer.writeChainReset);

  return {
    checkpointStore,
    verifyChain,
    readEntry: entryStore.readEntry,
    getLastSeq: () => checkpointStore.getState().lastSeq,

    appendEvent: (event) => enqueueWrite(() => writer.writeEvent(() => event)).then(Boolean),

    appendRequestEvent: (event, afterSeq) =>
      enqueueWrite(async () => {
        if (!isRecorded(event, afterSeq)) {
          await writer.writeEvent(() => event);
        }
      }).then(Boolean),

    exportLog: createExporter({
      chain,
      checkpointStore,
      fileSharing: platform.fileSharing,
      retainEntries,
      verifyChain,
      appendEvent: (buildEvent) => enqueueWrite(() => writer.writeEvent(buildEvent)),
    }),
  };
}
