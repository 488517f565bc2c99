import type { DirectoryApi } from '../directory/directoryApi';
import type { RoleKind } from '../directory/roles';
import type { ServerClock } from '../directory/serverClock';
import type { ReadonlyStore } from '../lib/store';
import type { Platform } from '../platform/platform';
import type { JsonStorage } from '../storage/jsonStorage';
import type { RoleCards } from './cards/roleCards';
import { createRoleCardStore } from './cards/roleCardStore';
import { createRoleCatalog, type RoleCatalog } from './catalog/roleCatalog';
import { createRoleMetadataCache, type RoleMetadata } from './catalog/roleMetadata';
import { createRoleRefresher, type RoleRefresher } from './catalog/roleRefresher';
import type { RequestAuditLog } from './tracking/readLateResponse';
import { createRequestTracker, type RequestTracker } from './tracking/requestTracker';
import { createActivationResults, type ActivationResults } from './writing/activationResults';
import { createRoleWriter, type RoleWriter } from './writing/roleWriter';

/** Reads and writes the roles of one account. */
export interface RoleServices {
  cardStore: ReadonlyStore<RoleCards>;
  metadataStore: ReadonlyStore<RoleMetadata>;
  requestStore: RequestTracker['store'];
  activationResults: ActivationResults;
  catalog: RoleCatalog;
  refresher: RoleRefresher;
  writer: RoleWriter;
  /** Stops timers and reads. A write in flight still finishes, and is audited. */
  dispose(): void;
}

export interface RoleServicesOptions {
  platform: Pick<Platform, 'clock' | 'cryptoProvider' | 'lifecycle' | 'networkMonitor'>;
  auditWriter: RequestAuditLog;
  directoryApi: DirectoryApi;
  serverClock: ServerClock;
  storage: JsonStorage;
  /** How long a role must be active before it can be deactivated. */
  minActiveDurationMs: number;
  getEnabledKinds: () => readonly RoleKind[];
  signInWithClaims: RoleWriter['signInWithClaims'];
}

export function createRoleServices(options: RoleServicesOptions): RoleServices {
  const { clock } = options.platform;
  const tracker = createRequestTracker(options.storage, options.auditWriter);
  const catalog = createRoleCatalog({ ...options, clock, tracker });
  const metadataCache = createRoleMetadataCache(options.directoryApi, options.storage, clock);
  const cardStore = createRoleCardStore({ ...options, catalog, metadataCache, tracker });
  const refresher = createRoleRefresher({ ...options, catalog, metadataCache, tracker, cardStore });
  const writer = createRoleWriter({ ...options, catalog, tracker, cardStore, refresher });

  return {
    cardStore,
    metadataStore: metadataCache.store,
    requestStore: tracker.store,
    activationResults: createActivationResults(tracker),
    catalog,
    refresher,
    writer,
    dispose() {
      refresher.dispose();
      cardStore.dispose();
    },
  };
}
