export type CancelTimer = () => void;

export interface Clock {
  /** Unix time according to the device. The user can change it. */
  getWallTimeMs(): number;
  /** Never decreases and counts sleep. Its origin is arbitrary and changes at restart. */
  getMonotonicTimeMs(): number;
  /** Timers do not fire while the app is suspended. */
  startTimer(delayMs: number, onElapsed: () => void): CancelTimer;
}

export function waitForDelay(clock: Pick<Clock, 'startTimer'>, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    clock.startTimer(delayMs, resolve);
  });
}
