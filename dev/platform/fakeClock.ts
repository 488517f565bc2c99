import type { Clock } from '../../src/platform/clock';
import type { AppProcess } from './appProcess';

/** Follows Date.now and setTimeout, so Jest's fake timers drive it. */
export function createFakeClock({ device, isRunning, subscribeToField }: AppProcess): Clock {
  const getTrueTimeMs = (): number => Date.now() + device.getState().clockOffsetMs;
  const originMs = getTrueTimeMs();

  return {
    getWallTimeMs: () => getTrueTimeMs() + device.getState().wallClockSkewMs,
    getMonotonicTimeMs: () => getTrueTimeMs() - originMs,

    startTimer(delayMs, onElapsed) {
      const dueTimeMs = getTrueTimeMs() + delayMs;
      let timeoutId = setTimeout(fireTimer, delayMs);
      const subscriptions = [
        subscribeToField('clockOffsetMs', rescheduleTimer),
        subscribeToField('appState', rescheduleTimer),
      ];

      function cancelTimer(): void {
        clearTimeout(timeoutId);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      }

      function rescheduleTimer(): void {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(fireTimer, Math.max(0, dueTimeMs - getTrueTimeMs()));
      }

      function fireTimer(): void {
        // A suspended app's timer fires when the app returns.
        if (isRunning() && device.getState().appState !== 'background') {
          cancelTimer();
          onElapsed();
        }
      }

      return cancelTimer;
    },
  };
}
