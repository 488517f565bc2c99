import { waitForDelay, type Clock } from '../platform/clock';

interface BatchOptions {
  clock: Clock;
  firstSeq: number;
  lastSeq: number;
  /** Checked between batches. */
  signal?: AbortSignal;
  visitSeq: (seq: number) => void;
  onBatchEnd?: () => Promise<void>;
}

/** Two scans can run at once, and still leave part of a 16 ms frame for rendering. */
const MAX_BATCH_MS = 4;
/** Limits the memory that an export holds between file writes. */
const MAX_BATCH_SIZE = 250;

/** Visits firstSeq to lastSeq in order, and yields to the event loop between batches. */
export async function runInBatches(options: BatchOptions): Promise<void> {
  const { clock, lastSeq, signal, visitSeq, onBatchEnd } = options;
  let seq = options.firstSeq;

  while (seq <= lastSeq && !signal?.aborted) {
    const deadlineMs = clock.getMonotonicTimeMs() + MAX_BATCH_MS;
    const batchLastSeq = Math.min(lastSeq, seq + MAX_BATCH_SIZE - 1);
    do {
      visitSeq(seq);
      seq += 1;
    } while (seq <= batchLastSeq && clock.getMonotonicTimeMs() < deadlineMs);

    await onBatchEnd?.();
    if (seq <= lastSeq) {
      await waitForDelay(clock, 0);
    }
  }
}
