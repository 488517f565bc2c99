import noop from 'lodash/noop';
import { createTaskQueue } from '../lib/taskQueue';
import type { FileSharing } from '../platform/device';
import type { AuditActor, AuditEvent } from './auditEntry';
import type { AuditReader } from './auditReader';
import type { ChainWriter } from './chainWriter';
import type { Checkpoint } from './checkpoint';
import { runInBatches } from './runInBatches';
import type { StoredChain } from './storedChain';

/** Except for `notRecorded`, this is also the detail of an export/failure entry. */
export type ExportFailure = 'notRecorded' | 'fileNotWritten' | 'notShared' | 'cancelled';

export interface ExportOptions {
  actor: AuditActor;
  /** Stops the export, closes its share sheet and deletes its file. */
  signal: AbortSignal;
  /** Called once the file is complete. The share sheet opens only if it returns true. */
  confirmShare: () => boolean;
}

/** Resolves once the file has been deleted again, with undefined if the share sheet opened. */
export type ExportLog = (options: ExportOptions) => Promise<ExportFailure | undefined>;

interface ExporterDependencies
  extends Pick<ChainWriter, 'checkpointStore' | 'retainEntries'>, Pick<AuditReader, 'verifyChain'> {
  chain: StoredChain;
  fileSharing: FileSharing;
  /** Resolves the checkpoint that ends with the new entry, or undefined if the write failed. */
  appendEvent: (buildEvent: (firstSeq: number) => AuditEvent) => Promise<Checkpoint | undefined>;
}

const SHORT_CHAIN_ID_LENGTH = 8;
/** JSON allows the last three inside a string, but some log tools end a line at them. */
const LINE_BREAK_PATTERN = /[\n\r\u0085\u2028\u2029]/g;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function getFileName({ chainId, lastSeq }: Checkpoint): string {
  const shortChainId = encodeURIComponent(chainId).slice(0, SHORT_CHAIN_ID_LENGTH);
  return `audit-log-${shortChainId}-${lastSeq}.jsonl`;
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

/** Also deletes any export that an earlier launch left behind. */
export function createExporter(dependencies: ExporterDependencies): ExportLog {
  const { chain, checkpointStore, fileSharing, appendEvent, retainEntries } = dependencies;
  // Serialized, because deleteFiles would also delete the file of a concurrent export.
  const enqueueExport = createTaskQueue();
  // If this fails, the next export or launch deletes the file.
  const deleteFiles = (): Promise<void> => fileSharing.deleteFiles().catch(noop);

  function buildExportEvent(firstSeq: number): AuditEvent {
    const { lastSeq, firstBreak } = checkpointStore.getState();
    const exportSeq = lastSeq + 1;
    return {
      action: 'export',
      result: 'success',
      detail: firstBreak ? `broken: ${firstBreak.cause}` : 'verified',
      firstSeq,
      entryCount: exportSeq - firstSeq + 1,
      firstBrokenSeq: firstBreak?.seq,
    };
  }

  /** Copies the stored text without parsing it, so that an altered entry reaches the reviewer. */
  function writeFile(checkpoint: Checkpoint, signal: AbortSignal): Promise<void> {
    const lines: string[] = [];
    return runInBatches({
      clock: chain.clock,
      firstSeq: checkpoint.firstSeq,
      lastSeq: checkpoint.lastSeq,
      signal,
      visitSeq(seq) {
        const json = chain.entryStore.readJson(seq);
        if (json !== undefined) {
          lines.push(`${json.replace(LINE_BREAK_PATTERN, escapeCharacter)}\n`);
        }
      },
      onBatchEnd: () => fileSharing.appendToFile(getFileName(checkpoint), lines.splice(0).join('')),
    });
  }

  async function shareFile(fileName: string, signal: AbortSignal): Promise<void> {
    await Promise.race([fileSharing.shareFile(fileName), waitForAbort(signal)]);
    if (signal.aborted) {
      fileSharing.dismissShareSheet();
    }
  }

  const runExport: ExportLog = async ({ actor, signal, confirmShare }) => {
    const isAborted = (): boolean => signal.aborted;
    await dependencies.verifyChain(signal);
    if (isAborted()) {
      return 'cancelled';
    }
    const checkpoint = await appendEvent((firstSeq) => ({
      ...buildExportEvent(firstSeq),
      ...actor,
    }));
    if (!checkpoint) {
      return 'notRecorded';
    }
    try {
      await writeFile(checkpoint, signal);
    } catch {
      return 'fileNotWritten';
    }
    if (isAborted() || !confirmShare()) {
      return 'cancelled';
    }
    return shareFile(getFileName(checkpoint), signal).then(
      () => undefined,
      () => 'notShared',
    );
  };

  void enqueueExport(deleteFiles);

  return (options) =>
    enqueueExport(async () => {
      const failure = await retainEntries(() => runExport(options)).finally(deleteFiles);
      if (failure && failure !== 'notRecorded') {
        const event = { action: 'export', result: 'failure', detail: failure } as const;
        await appendEvent(() => ({ ...event, ...options.actor }));
      }
      return failure;
    });
}
