import { useSyncExternalStore } from 'react';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import { MS_PER_SECOND } from '../../lib/time';
import type { CancelTimer, Clock } from '../../platform/clock';
import type { Unsubscribe } from '../../platform/device';
import { useAccountServices, useServices } from '../../session/serviceHooks';

/** The app's one one-second timer. It runs only while it has a listener. */
const getTickSubscriber = memoizeByOwner((clock: Clock) => {
  const listeners = new Set<() => void>();
  let cancelTimer: CancelTimer | undefined;

  function scheduleTick(): void {
    cancelTimer = clock.startTimer(
      MS_PER_SECOND - (clock.getMonotonicTimeMs() % MS_PER_SECOND),
      () => {
        scheduleTick();
        listeners.forEach((listener) => listener());
      },
    );
  }

  return function subscribeToTicks(listener: () => void): Unsubscribe {
    if (listeners.size === 0) {
      scheduleTick();
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        cancelTimer?.();
      }
    };
  };
});

/**
 * Evaluates selectValue with the server time once a second, and renders again only when the result
 * changes. The result must not change more often than that.
 */
export function useTickedValue<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { serverClock } = useAccountServices();
  const subscribeToTicks = getTickSubscriber(useServices().platform.clock);
  return useSyncExternalStore(subscribeToTicks, () => selectValue(serverClock.getTimeMs()));
}
