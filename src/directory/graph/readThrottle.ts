import { MS_PER_SECOND } from '../../lib/time';
import { waitForDelay, type Clock } from '../../platform/clock';
import { DirectoryError } from '../directoryError';

/** Applies one request's Retry-After to every read of the same account. */
export interface ReadThrottle {
  blockReads(delaySeconds: number): void;
  /** Rejects as `throttled` when the block ends after latestTimeMs, a monotonic time. */
  waitUntilUnblocked(latestTimeMs: number): Promise<void>;
}

export function createReadThrottle(clock: Clock): ReadThrottle {
  let blockEndTimeMs = -Infinity;
  const getRemainingMs = (): number => blockEndTimeMs - clock.getMonotonicTimeMs();

  return {
    blockReads(delaySeconds) {
      const endTimeMs = clock.getMonotonicTimeMs() + delaySeconds * MS_PER_SECOND;
      blockEndTimeMs = Math.max(blockEndTimeMs, endTimeMs);
    },

    async waitUntilUnblocked(latestTimeMs) {
      // Another response can extend the block during the wait.
      while (getRemainingMs() > 0) {
        if (blockEndTimeMs > latestTimeMs) {
          const retryAfterSeconds = Math.ceil(getRemainingMs() / MS_PER_SECOND);
          throw new DirectoryError({ code: 'throttled', retryAfterSeconds });
        }
        await waitForDelay(clock, getRemainingMs());
      }
    },
  };
}
