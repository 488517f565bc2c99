import type { AuditWriter } from '../../audit/auditWriter';
import type { DirectoryApi } from '../../directory/directoryApi';
import type { Platform } from '../../platform/platform';
import type { RoleRefresher } from '../catalog/roleRefresher';
import type { RequestFailure } from '../requestFailure';
import { buildStoredRequest, type RequestSources } from './buildStoredRequest';
import { renewRole } from './renewRole';
import {
  validateCommand,
  type CommandOutcome,
  type RequestCommand,
  type RoleCommand,
} from './roleCommand';
import { buildFailure, sendCommand, type SendContext } from './sendCommand';

/** One account's half of the write path. Only WritePath calls it. */
export interface RoleWriter {
  auditWriter: AuditWriter;
  signInWithClaims: SendContext['satisfyClaims'];
  /** Returns an outcome if command is refused. Otherwise its role is busy until releaseRole. */
  reserveRole(command: RoleCommand): CommandOutcome | undefined;
  releaseRole(command: RoleCommand): void;
  /** Stores, sends and tracks command. The caller must have verified the user. */
  runCommand(
    command: RoleCommand,
    satisfyClaims: SendContext['satisfyClaims'],
  ): Promise<CommandOutcome>;
}

interface RoleWriterOptions extends RequestSources {
  platform: Pick<Platform, 'clock' | 'cryptoProvider' | 'lifecycle' | 'networkMonitor'>;
  directoryApi: DirectoryApi;
  refresher: RoleRefresher;
  signInWithClaims: SendContext['satisfyClaims'];
}

/** Refusals which show that the cached lists or policies are out of date. */
const STALE_CACHE_CODES: readonly RequestFailure['code'][] = [
  'alreadyActive',
  'alreadyRequested',
  'notActive',
  'policyViolation',
  'rejected',
];

export function createRoleWriter(options: RoleWriterOptions): RoleWriter {
  const { platform, cardStore, refresher, serverClock, tracker } = options;
  const busyRoleKeys = new Set<string>();

  function findRefusal(command: RoleCommand): RequestFailure | undefined {
    if (busyRoleKeys.has(command.role.key)) {
      return { code: 'busy' };
    }
    return platform.networkMonitor.isOnline()
      ? validateCommand(command, cardStore.getState())
      : { code: 'offline' };
  }

  function finishCancelledActivation(cancelledRequestId: string): void {
    const activation = tracker.store
      .getState()
      .requests.find(
        ({ action, requestId }) => action === 'activate' && requestId === cancelledRequestId,
      );
    if (activation) {
      const progress = buildFailure({ code: 'cancelled' }, serverClock);
      tracker.updateRequest(activation.localId, { progress });
    }
  }

  async function runRequest(
    command: RequestCommand,
    context: SendContext,
  ): Promise<CommandOutcome> {
    const request = buildStoredRequest(command, options, 'app');
    const wasStored = tracker.trackRequestsIfStored([request]);
    // Giving up privilege matters more than its record. Gaining privilege does not.
    if (!wasStored) {
      if (command.action === 'activate') {
        return { command, progress: buildFailure({ code: 'notStored' }, serverClock), wasStored };
      }
      tracker.trackRequest(request);
    }

    const update = await sendCommand(command, context);
    tracker.updateRequest(request.localId, update);
    if (command.action === 'cancelRequest' && update.progress.state === 'succeeded') {
      finishCancelledActivation(command.requestId);
    }
    return { command, progress: update.progress, wasStored };
  }

  return {
    auditWriter: options.auditWriter,
    signInWithClaims: options.signInWithClaims,

    reserveRole(command) {
      const refusal = findRefusal(command);
      if (refusal) {
        return { command, progress: buildFailure(refusal, serverClock), wasStored: false };
      }
      busyRoleKeys.add(command.role.key);
      return undefined;
    },

    releaseRole: (command) => busyRoleKeys.delete(command.role.key),

    async runCommand(command, satisfyClaims) {
      const context = { ...options, satisfyClaims };
      const outcome =
        command.action === 'renew'
          ? { command, ...(await renewRole(command, context)) }
          : await runRequest(command, context);
      const { progress } = outcome;
      if (progress.state === 'failed' && STALE_CACHE_CODES.includes(progress.failure.code)) {
        void refresher.refreshRole(command.role.target);
      }
      return outcome;
    },
  };
}
