import { toAuthFailure } from '../../auth/authError';
import type { DirectoryApi } from '../../directory/directoryApi';
import { requireDirectoryError } from '../../directory/directoryError';
import type { ServerClock } from '../../directory/serverClock';
import type { RequestFailure } from '../requestFailure';
import { interpretScheduleRequest } from '../tracking/interpretScheduleRequest';
import type { FinalProgress, RequestUpdate } from '../tracking/storedRequest';
import type { RequestCommand } from './roleCommand';

export interface SendContext {
  directoryApi: DirectoryApi;
  serverClock: ServerClock;
  /** Signs the same principal in again with claims. Rejects with AuthError. */
  satisfyClaims: (claims: string) => Promise<void>;
}

export function buildFailure(failure: RequestFailure, serverClock: ServerClock): FinalProgress {
  return { state: 'failed', effectiveTimeMs: serverClock.getTimeMs(), failure };
}

async function callDirectory(
  command: RequestCommand,
  { directoryApi, serverClock }: SendContext,
): Promise<RequestUpdate> {
  const { target } = command.role;
  if (command.action === 'cancelRequest') {
    await directoryApi.cancelRequest(target.kind, command.requestId);
    return { progress: { state: 'succeeded', effectiveTimeMs: serverClock.getTimeMs() } };
  }
  const scheduleRequest = await (command.action === 'activate'
    ? directoryApi.activateRole(target, command.details)
    : directoryApi.deactivateRole(target));
  const nowMs = serverClock.getTimeMs();
  const progress = interpretScheduleRequest(scheduleRequest, { nowMs, effectiveTimeMs: nowMs });
  return { progress, requestId: scheduleRequest.id };
}

async function sendAttempt(command: RequestCommand, context: SendContext): Promise<RequestUpdate> {
  try {
    return await callDirectory(command, context);
  } catch (error) {
    const { failure, isOutcomeUnknown } = requireDirectoryError(error);
    return {
      progress: isOutcomeUnknown
        ? { state: 'unconfirmed', failure }
        : buildFailure(failure, context.serverClock),
    };
  }
}

/** Returns a failure, or undefined once the account's token has claims. */
export async function signInForClaims(
  claims: string,
  context: SendContext,
): Promise<RequestUpdate | undefined> {
  try {
    await context.satisfyClaims(claims);
    return undefined;
  } catch (error) {
    const failure = { code: 'signInFailed', authFailure: toAuthFailure(error) } as const;
    return { progress: buildFailure(failure, context.serverClock) };
  }
}

/** Sends command. After a claims challenge, it signs in with the claims and sends it once more. */
export async function sendCommand(
  command: RequestCommand,
  context: SendContext,
): Promise<RequestUpdate> {
  const update = await sendAttempt(command, context);
  const { progress } = update;
  if (progress.state !== 'failed' || progress.failure.code !== 'claimsChallenge') {
    return update;
  }
  return (await signInForClaims(progress.failure.claims, context)) ?? sendAttempt(command, context);
}
