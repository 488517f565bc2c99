import { MS_PER_MINUTE, MS_PER_SECOND } from '../../lib/time';
import { REQUEST_TIMEOUT_MS } from '../../platform/httpClient';
import type { Platform } from '../../platform/platform';
import type { RoleRefresher } from '../catalog/roleRefresher';
import type { RequestFailure } from '../requestFailure';
import type { RequestUpdate } from '../tracking/storedRequest';
import { buildStoredRequest, type RequestSources } from './buildStoredRequest';
import { prepareRenewal } from './prepareRenewal';
import type { CommandOutcome, RenewalCommand, RequestCommand } from './roleCommand';
import { buildFailure, sendCommand, type SendContext } from './sendCommand';

interface RenewalContext extends SendContext, RequestSources {
  platform: Pick<Platform, 'clock' | 'cryptoProvider' | 'lifecycle'>;
  refresher: RoleRefresher;
}

type RenewalResult = Omit<CommandOutcome, 'command'>;

const RETRY_PERIOD_MS = 2 * MS_PER_MINUTE;
const INITIAL_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_DELAY_MS = 10 * MS_PER_SECOND;

/** The deactivation, the retry period and the last activation attempt. */
export const MAX_RENEWAL_DURATION_MS = REQUEST_TIMEOUT_MS + RETRY_PERIOD_MS + REQUEST_TIMEOUT_MS;

const DUPLICATE_CODES: readonly RequestFailure['code'][] = ['alreadyActive', 'alreadyRequested'];

/** A request that has failed with one of these had no effect, and may be accepted later. */
const RETRYABLE_CODES: readonly RequestFailure['code'][] = [
  ...DUPLICATE_CODES,
  'offline',
  'serviceUnavailable',
  'throttled',
  'untrustedNetwork',
];

/** Returns undefined when no retry within remainingMs can succeed. */
function getRetryDelayMs(
  failure: RequestFailure,
  retryIndex: number,
  remainingMs: number,
): number | undefined {
  const minDelayMs = failure.code === 'throttled' ? failure.retryAfterSeconds * MS_PER_SECOND : 0;
  const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS, remainingMs);
  return minDelayMs < remainingMs ? Math.max(backoffMs, minDelayMs) : undefined;
}

/** A suspended app's timers do not fire, so the background ends the wait while code still runs. */
function waitForDelayOrBackground(
  { clock, lifecycle }: RenewalContext['platform'],
  delayMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(delayMs, endWait);
    const unsubscribe = lifecycle.subscribe((appState) => {
      if (appState === 'background') {
        endWait();
      }
    });
    function endWait(): void {
      cancelTimer();
      unsubscribe();
      resolve();
    }
  });
}

/** PIM refuses the activation as a duplicate until the previous one has cleared. */
async function activateWithBackoff(
  activation: RequestCommand,
  context: RenewalContext,
  isInterrupted: () => boolean,
): Promise<RequestUpdate> {
  const { platform, serverClock } = context;
  const deadlineMs = platform.clock.getMonotonicTimeMs() + RETRY_PERIOD_MS;
  let retryIndex = 0;
  // The role may be inactive already, so the first attempt is sent even after an interruption.
  do {
    const update = await sendCommand(activation, context);
    const { progress } = update;
    if (progress.state === 'succeeded') {
      // Only a new instance in the lists confirms a renewal.
      return { ...update, progress: { state: 'open', status: 'provisioning' } };
    }
    if (progress.state !== 'failed' || !RETRYABLE_CODES.includes(progress.failure.code)) {
      return update;
    }
    const remainingMs = deadlineMs - platform.clock.getMonotonicTimeMs();
    const delayMs = getRetryDelayMs(progress.failure, retryIndex, remainingMs);
    if (delayMs === undefined) {
      // The cards would take a refused duplicate as evidence that the role is active.
      return DUPLICATE_CODES.includes(progress.failure.code)
        ? { progress: buildFailure({ code: 'renewalTimedOut' }, serverClock) }
        : update;
    }
    if (!isInterrupted()) {
      await waitForDelayOrBackground(platform, delayMs);
    }
    retryIndex += 1;
  } while (!isInterrupted());
  return { progress: buildFailure({ code: 'interrupted' }, serverClock) };
}

async function replaceActivation(
  { role, details, scheduleWarning }: RenewalCommand,
  context: RenewalContext,
  isInterrupted: () => boolean,
): Promise<RenewalResult> {
  const { platform, serverClock, tracker } = context;
  const deactivation = { action: 'deactivate', role } as const;
  const activation = { action: 'activate', role, details } as const;
  const deactivationRequest = buildStoredRequest(deactivation, context, 'renewal');
  const activationRequest = buildStoredRequest(activation, context, 'renewal');
  if (!tracker.trackRequestsIfStored([deactivationRequest, activationRequest])) {
    return { progress: buildFailure({ code: 'notStored' }, serverClock), wasStored: false };
  }
  const stepUpExpiryMs = platform.clock.getMonotonicTimeMs() + RETRY_PERIOD_MS;
  await scheduleWarning();

  const buildInterruption = (): RequestUpdate => ({
    progress: buildFailure({ code: 'interrupted' }, serverClock),
  });

  async function sendActivation({ progress }: RequestUpdate): Promise<RequestUpdate> {
    if (progress.state === 'failed' && progress.failure.code !== 'notActive') {
      return { progress };
    }
    // After a long suspension, the biometric check no longer counts as fresh.
    return platform.clock.getMonotonicTimeMs() > stepUpExpiryMs
      ? buildInterruption()
      : activateWithBackoff(activation, context, isInterrupted);
  }

  const deactivationUpdate = isInterrupted()
    ? buildInterruption()
    : await sendCommand(deactivation, context);
  tracker.updateRequest(deactivationRequest.localId, deactivationUpdate);
  const activationUpdate = await sendActivation(deactivationUpdate);
  tracker.updateRequest(activationRequest.localId, activationUpdate);
  return { progress: activationUpdate.progress, wasStored: true };
}

/** PIM cannot extend an activation, so this deactivates the role and activates it again. */
export async function renewRole(
  command: RenewalCommand,
  context: RenewalContext,
): Promise<RenewalResult> {
  const { platform, refresher } = context;
  const refusal = await prepareRenewal(command, context);
  if (refusal) {
    void refresher.refreshRole(command.role.target);
    return { progress: refusal.progress, wasStored: false };
  }

  // Observed only from here, because a sign-in can switch to an authenticator app and back.
  let wasInBackground = platform.lifecycle.getState() === 'background';
  const unsubscribe = platform.lifecycle.subscribe((appState) => {
    wasInBackground ||= appState === 'background';
  });
  const isInterrupted = (): boolean => wasInBackground || command.isAppLocked();
  const result = await replaceActivation(command, context, isInterrupted).finally(unsubscribe);
  void refresher.refreshLists();
  return result;
}
