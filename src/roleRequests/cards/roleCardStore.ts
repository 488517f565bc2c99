import { createStore } from 'zustand/vanilla';
import type { ServerClock } from '../../directory/serverClock';
import type { ReadonlyStore } from '../../lib/store';
import { MS_PER_DAY } from '../../lib/time';
import type { CancelTimer } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { subscribeToForeground } from '../../platform/subscribeToForeground';
import type { RoleCatalog } from '../catalog/roleCatalog';
import type { RoleMetadataCache } from '../catalog/roleMetadata';
import type { RequestTracker } from '../tracking/requestTracker';
import { deriveRoleCards } from './deriveRoleCards';
import { ENDING_SOON_MS, type RoleCards } from './roleCards';

export interface RoleCardStore extends ReadonlyStore<RoleCards> {
  dispose(): void;
}

interface RoleCardStoreOptions {
  platform: Pick<Platform, 'clock' | 'lifecycle'>;
  serverClock: ServerClock;
  catalog: RoleCatalog;
  metadataCache: RoleMetadataCache;
  tracker: RequestTracker;
  minActiveDurationMs: number;
}

/** Returns the delay until time alone changes a card, or Infinity. */
function getNextChangeDelayMs(cards: RoleCards, nowMs: number): number {
  const changeTimesMs = cards.activated.flatMap(({ deactivatableTimeMs = 0, endTimeMs = 0 }) => [
    deactivatableTimeMs,
    endTimeMs - ENDING_SOON_MS,
    endTimeMs,
  ]);
  return Math.min(...changeTimesMs.filter((timeMs) => timeMs > nowMs)) - nowMs;
}

/** Holds the result of deriveRoleCards, and derives it again when an input or the time changes it. */
export function createRoleCardStore(options: RoleCardStoreOptions): RoleCardStore {
  const { platform, serverClock, catalog, metadataCache, tracker } = options;
  const store = createStore<RoleCards>(() => ({
    eligible: [],
    activated: [],
    requests: [],
    assigned: [],
  }));
  let cancelTimer: CancelTimer | undefined;

  function updateCards(): void {
    const nowMs = serverClock.getTimeMs();
    const cards = deriveRoleCards({
      ...metadataCache.store.getState(),
      listsByKind: catalog.listStore.getState(),
      requests: tracker.store.getState().requests,
      minActiveDurationMs: options.minActiveDurationMs,
      nowMs,
    });
    const delayMs = getNextChangeDelayMs(cards, nowMs);
    cancelTimer?.();
    if (delayMs !== Infinity) {
      // A timer's delay must fit in 32 bits.
      cancelTimer = platform.clock.startTimer(Math.min(delayMs, MS_PER_DAY), updateCards);
    }
    store.setState(cards);
  }

  const subscriptions = [
    catalog.listStore.subscribe(updateCards),
    metadataCache.store.subscribe(updateCards),
    tracker.store.subscribe(updateCards),
    subscribeToForeground(platform.lifecycle, updateCards),
  ];
  updateCards();

  return {
    ...store,
    dispose() {
      cancelTimer?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
