import type { Unsubscribe } from '../../src/platform/device';
import { waitForState } from '../waitForState';
import type { DeviceState, FakeDevice } from './fakeDevice';

/** One launch of the app on a FakeDevice. */
export interface AppProcess {
  device: FakeDevice;
  isRunning(): boolean;
  /** Runs operation asynchronously, like a native call. It never settles once the app is killed. */
  callNative<Result>(operation: () => Result | Promise<Result>): Promise<Result>;
  subscribeToField<Field extends keyof DeviceState>(
    field: Field,
    listener: (value: DeviceState[Field]) => void,
  ): Unsubscribe;
  waitUntil(isReached: (state: DeviceState) => boolean): Promise<void>;
}

/** Kills the device's previous process. */
export function startAppProcess(device: FakeDevice): AppProcess {
  let isRunning = true;
  device.killApp?.();
  device.killApp = () => {
    isRunning = false;
  };

  const haltIfKilled = (): Promise<void> =>
    new Promise((resolve) => {
      if (isRunning) {
        resolve();
      }
    });

  return {
    device,
    isRunning: () => isRunning,

    callNative: (operation) => haltIfKilled().then(operation).finally(haltIfKilled),

    subscribeToField: (field, listener) =>
      device.subscribe((state, previousState) => {
        if (isRunning && state[field] !== previousState[field]) {
          listener(state[field]);
        }
      }),

    waitUntil: (isReached) => waitForState(device, isReached),
  };
}
