import type { AuditWriter } from '../../audit/auditWriter';
import { CLOCK_TOLERANCE_MS, type ServerClock } from '../../directory/serverClock';
import type { ReadonlyStore } from '../../lib/store';
import type { Platform } from '../../platform/platform';
import type { RoleCards } from '../cards/roleCards';
import type { RoleCatalog } from '../catalog/roleCatalog';
import type { RequestTracker } from '../tracking/requestTracker';
import type { StoredRequest } from '../tracking/storedRequest';
import type { RequestCommand } from './roleCommand';

export interface RequestSources {
  platform: Pick<Platform, 'cryptoProvider'>;
  auditWriter: AuditWriter;
  cardStore: ReadonlyStore<RoleCards>;
  catalog: RoleCatalog;
  serverClock: ServerClock;
  tracker: RequestTracker;
}

/** Returns a server time that has certainly passed, also when the device's clock is wrong. */
function getPastTimeMs({ role }: RequestCommand, sources: RequestSources): number {
  const { catalog, serverClock, tracker } = sources;
  if (serverClock.isSynchronized()) {
    return serverClock.getTimeMs() - CLOCK_TOLERANCE_MS;
  }
  const lastReadTimeMs = catalog.listStore.getState()[role.target.kind]?.readStartTimeMs ?? 0;
  const responseTimesMs = tracker.store
    .getState()
    .requests.map(({ progress }) =>
      progress.state === 'succeeded' ? progress.effectiveTimeMs : 0,
    );
  return Math.max(lastReadTimeMs, ...responseTimesMs) - CLOCK_TOLERANCE_MS;
}

export function buildStoredRequest(
  command: RequestCommand,
  sources: RequestSources,
  origin: StoredRequest['origin'],
): StoredRequest {
  const { activated } = sources.cardStore.getState();
  const knownStartTimeMs =
    activated.find(({ role }) => role.key === command.role.key)?.startTimeMs ?? 0;

  return {
    ...command,
    localId: sources.platform.cryptoProvider.createUuid(),
    origin,
    createdTimeMs: sources.serverClock.getTimeMs(),
    // The instance on the card is older than this request, however recently it started.
    notBeforeMs: Math.max(getPastTimeMs(command, sources), knownStartTimeMs + 1),
    auditSeq: sources.auditWriter.getLastSeq(),
    progress: { state: 'sending' },
  };
}
