import { createStore } from 'zustand/vanilla';
import type { ServerClock } from '../../directory/serverClock';
import type { ReadonlyStore } from '../../lib/store';
import { MS_PER_DAY, MS_PER_SECOND } from '../../lib/time';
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

/** A timer's delay must fit in 32 bits. */
const MAX_DELAY_MS = MS_PER_DAY;
/** Before the first response, the time is an estimate that any account's response can correct. */
const UNSYNCHRONIZED_MAX_DELAY_MS = 10 * MS_PER_SECOND;

/** Returns the times, past ones included, at which time alone changes a card. */
function listChangeTimesMs({ activated, requests }: RoleCards): number[] {
  return [
    ...activated.flatMap(({ deactivatableTimeMs = 0, endTimeMs = 0 }) => [
      deactivatableTimeMs,
      endTimeMs - ENDING_SOON_MS,
      endTimeMs,
    ]),
    ...requests.flatMap(({ startTimeMs }) => startTimeMs ?? []),
  ];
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

  function scheduleUpdate(changeTimesMs: readonly number[], nowMs: number): void {
    cancelTimer?.();
    if (changeTimesMs.length > 0) {
      const delaysMs = changeTimesMs
        .filter((timeMs) => timeMs > nowMs)
        .map((timeMs) => timeMs - nowMs);
      const maxDelayMs = serverClock.isSynchronized() ? MAX_DELAY_MS : UNSYNCHRONIZED_MAX_DELAY_MS;
      cancelTimer = platform.clock.startTimer(Math.min(...delaysMs, maxDelayMs), updateCards);
    }
  }

  function updateCards(): void {
    const nowMs = serverClock.getTimeMs();
    const cards = deriveRoleCards({
      ...metadataCache.store.getState(),
      listsByKind: catalog.listStore.getState(),
      requests: tracker.store.getState().requests,
      minActiveDurationMs: options.minActiveDurationMs,
      nowMs,
    });
    scheduleUpdate(listChangeTimesMs(cards), nowMs);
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
