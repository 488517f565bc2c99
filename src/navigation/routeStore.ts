import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRequiredContext } from '../lib/createRequiredContext';
import { memoizeByOwner } from '../lib/memoizeByOwner';

const [RouteScopeContext, useRouteScope] = createRequiredContext<object>('RouteScope');

/** Provides an object that lives exactly as long as the route. */
export { RouteScopeContext };

/**
 * Returns a hook for state that must survive the lock. Locking unmounts a screen's content, which
 * resets useState, but keeps its route.
 */
export function defineRouteStore<State>(initialState: State): () => StoreApi<State> {
  const getStore = memoizeByOwner(() => createStore<State>(() => initialState));

  return function useRouteStore() {
    return getStore(useRouteScope());
  };
}
