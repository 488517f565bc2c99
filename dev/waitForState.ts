import type { ReadonlyStore } from '../src/lib/store';

export function waitForState<State>(
  store: ReadonlyStore<State>,
  isReached: (state: State) => unknown,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfReached);
    function resolveIfReached(): void {
      if (isReached(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfReached();
  });
}
