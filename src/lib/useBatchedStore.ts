import { useLayoutEffect, useState } from 'react';
import type { ReadonlyStore } from './store';

/**
 * Like zustand's useStore, but changes that arrive together, such as the responses to concurrent
 * requests, cause one render. useStore renders synchronously after each of them.
 */
export function useBatchedStore<State extends object>(store: ReadonlyStore<State>): State {
  const [, setRenderedState] = useState(store.getState);
  useLayoutEffect(() => {
    const scheduleRender = (): void => setRenderedState(store.getState());
    // The state may have changed since this component rendered.
    scheduleRender();
    return store.subscribe(scheduleRender);
  }, [store]);
  return store.getState();
}
