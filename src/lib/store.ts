import type { StoreApi } from 'zustand/vanilla';

/** A store whose state only its owner changes. Components read it with zustand's useStore. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
