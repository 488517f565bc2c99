import { MS_PER_SECOND } from '../../lib/time';
import type { CancelTimer, Clock } from '../../platform/clock';

export interface Poller {
  /** Call it whenever the result of shouldPoll may have changed. */
  updateSchedule(): void;
  /** Makes the next poll use the shortest delay. */
  resetBackoff(): void;
}

interface PollerOptions {
  clock: Clock;
  shouldPoll: () => boolean;
  /** A lower bound for the next delay, such as the service's Retry-After. */
  getMinDelayMs: () => number;
  poll: () => Promise<void>;
}

const INITIAL_DELAY_MS = 3 * MS_PER_SECOND;
const MAX_DELAY_MS = 30 * MS_PER_SECOND;

/** Calls poll with exponential backoff for as long as shouldPoll returns true. */
export function createPoller({ clock, shouldPoll, getMinDelayMs, poll }: PollerOptions): Poller {
  let cancelTimer: CancelTimer | undefined;
  let pollCount = 0;
  let isPolling = false;

  function clearSchedule(): void {
    cancelTimer?.();
    cancelTimer = undefined;
    pollCount = 0;
  }

  async function runPoll(): Promise<void> {
    cancelTimer = undefined;
    pollCount += 1;
    isPolling = true;
    try {
      await poll();
    } finally {
      isPolling = false;
      updateSchedule();
    }
  }

  function updateSchedule(): void {
    if (!shouldPoll()) {
      clearSchedule();
    } else if (!cancelTimer && !isPolling) {
      const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** pollCount, MAX_DELAY_MS);
      cancelTimer = clock.startTimer(Math.max(backoffMs, getMinDelayMs()), () => void runPoll());
    }
  }

  return {
    updateSchedule,
    resetBackoff() {
      clearSchedule();
      updateSchedule();
    },
  };
}
