import { MS_PER_SECOND } from '../lib/time';
import type { Clock } from '../platform/clock';
import type { JsonStorage } from '../storage/jsonStorage';

/** The service's time, advanced by the monotonic clock, so that the device's date is irrelevant. */
export interface ServerClock {
  getTimeMs(): number;
  /** False until this launch's first response. The time is then an estimate from the last skew. */
  isSynchronized(): boolean;
  /** sentTimeMs is the monotonic time at which the request was sent. */
  observeDateHeader(dateHeader: string | undefined, sentTimeMs: number): void;
}

/** Allows for the Date header's one-second resolution and for network latency. */
export const CLOCK_TOLERANCE_MS = 5 * MS_PER_SECOND;

const CLOCK_SKEW_KEY = 'clockSkewMs';

export function createServerClock(clock: Clock, storage: JsonStorage): ServerClock {
  let skewMs = Number(storage.readValue(CLOCK_SKEW_KEY) ?? 0);
  let offsetMs = clock.getWallTimeMs() + skewMs - clock.getMonotonicTimeMs();
  let isSynchronized = false;

  const getTimeMs = (): number => Math.round(clock.getMonotonicTimeMs() + offsetMs);

  return {
    getTimeMs,
    isSynchronized: () => isSynchronized,

    observeDateHeader(dateHeader, sentTimeMs) {
      const headerTimeMs = Date.parse(dateHeader ?? '');
      if (Number.isNaN(headerTimeMs)) {
        return;
      }
      isSynchronized = true;

      // The header was stamped between sentTimeMs and now, and truncated to whole seconds. An
      // offset inside those bounds is kept, so that countdowns do not jump with every response.
      const minOffsetMs = headerTimeMs - clock.getMonotonicTimeMs();
      const maxOffsetMs = headerTimeMs + MS_PER_SECOND - sentTimeMs;
      if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
        offsetMs = minOffsetMs;
      }

      const observedSkewMs = getTimeMs() - clock.getWallTimeMs();
      if (Math.abs(observedSkewMs - skewMs) > MS_PER_SECOND) {
        skewMs = observedSkewMs;
        storage.writeValue(CLOCK_SKEW_KEY, skewMs);
      }
    },
  };
}
