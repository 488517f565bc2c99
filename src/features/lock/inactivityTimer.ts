import type { CancelTimer, Clock } from '../../platform/clock';

export interface InactivityTimer {
  restartTimer(): void;
  /** Calls onTimeout if the timeout has passed. Timers stop while the app is suspended. */
  checkTimeout(): void;
}

/** Measures on the monotonic clock, so changing the date neither postpones nor causes a timeout. */
export function createInactivityTimer(
  clock: Clock,
  getTimeoutMs: () => number,
  onTimeout: () => void,
): InactivityTimer {
  let startTimeMs = clock.getMonotonicTimeMs();
  let cancelTimer: CancelTimer | undefined;

  function checkTimeout(): void {
    cancelTimer?.();
    const remainingMs = startTimeMs + getTimeoutMs() - clock.getMonotonicTimeMs();
    if (remainingMs > 0) {
      cancelTimer = clock.startTimer(remainingMs, checkTimeout);
    } else {
      onTimeout();
    }
  }

  return {
    checkTimeout,
    restartTimer() {
      startTimeMs = clock.getMonotonicTimeMs();
      checkTimeout();
    },
  };
}
