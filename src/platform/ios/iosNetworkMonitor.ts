import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../device';
import type { Spec } from './NativeDevice';

/**
 * The native event repeats its value on every path change and calls its listeners in no defined
 * order. The store notifies only on a change, and after isOnline reflects it.
 */
export function createIosNetworkMonitor(
  nativeDevice: Pick<Spec, 'onNetworkChange'>,
): NetworkMonitor {
  // Until the first event arrives, requests are attempted and report their own failure.
  const onlineStore = createStore<boolean>(() => true);
  nativeDevice.onNetworkChange((isOnline) => onlineStore.setState(isOnline));

  return {
    isOnline: onlineStore.getState,
    subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
