import { getPolicyClaims } from '../../directory/policyClaims';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../lib/time';
import { waitForDelay, type Clock } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { RequestFailure } from '../requestFailure';
import type { RequestUpdate } from '../tracking/storedRequest';
import { buildStoredRequest, type RequestSources } from './buildStoredRequest';
import type { CommandOutcome, RenewalCommand, RequestCommand } from './roleCommand';
import { buildFailure, sendCommand, signInForClaims, type SendContext } from './sendCommand';

interface RenewalContext extends SendContext, RequestSources {
  platform: Pick<Platform, 'clock' | 'cryptoProvider' | 'lifecycle'>;
}

type RenewalResult = Omit<CommandOutcome, 'command'>;

export const RENEWAL_RETRY_MS = 2 * MS_PER_MINUTE;
const INITIAL_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_DELAY_MS = 10 * MS_PER_SECOND;

/** After each of these the tenant has certainly not acted, and may accept the request later. */
const RETRYABLE_CODES: readonly RequestFailure['code'][] = [
  'alreadyActive',
  'alreadyRequested',
  'offline',
  'throttled',
];

/** Returns undefined when update is not worth a retry. */
function getRetryDelayMs({ progress }: RequestUpdate, retryIndex: number): number | undefined {
  if (progress.state !== 'failed' || !RETRYABLE_CODES.includes(progress.failure.code)) {
    return undefined;
  }
  return progress.failure.code === 'throttled'
    ? progress.failure.retryAfterSeconds * MS_PER_SECOND
    : Math.min(INITIAL_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
}

/** PIM refuses the activation as a duplicate until the previous one has cleared. */
async function activateWithBackoff(
  activation: RequestCommand,
  context: SendContext & { clock: Clock; deadlineMs: number; isInterrupted: () => boolean },
): Promise<RequestUpdate> {
  const { clock, deadlineMs, isInterrupted, serverClock } = context;
  for (let retryIndex = 0; clock.getMonotonicTimeMs() < deadlineMs; retryIndex += 1) {
    const update = await sendCommand(activation, context);
    const delayMs = getRetryDelayMs(update, retryIndex);
    if (delayMs === undefined) {
      // Only a new instance in the lists confirms a renewal.
      return update.progress.state === 'succeeded'
        ? { ...update, progress: { state: 'open', status: 'provisioning' } }
        : update;
    }
    await waitForDelay(clock, Math.min(delayMs, deadlineMs - clock.getMonotonicTimeMs()));
    if (isInterrupted()) {
      break;
    }
  }
  const code = isInterrupted() ? 'interrupted' : 'renewalTimedOut';
  return { progress: buildFailure({ code }, serverClock) };
}

async function replaceActivation(
  { role, details, scheduleWarning }: RenewalCommand,
  context: RenewalContext,
  isInterrupted: () => boolean,
): Promise<RenewalResult> {
  const { platform, serverClock, tracker } = context;
  const { clock } = platform;
  const deactivation = { action: 'deactivate', role } as const;
  const activation = { action: 'activate', role, details } as const;
  const deactivationRequest = buildStoredRequest(deactivation, context, 'renewal');
  const activationRequest = buildStoredRequest(activation, context, 'renewal');
  if (!tracker.storeRequests([deactivationRequest, activationRequest])) {
    return { progress: buildFailure({ code: 'notStored' }, serverClock), wasStored: false };
  }
  tracker.trackRequest(deactivationRequest);
  tracker.trackRequest(activationRequest);
  await scheduleWarning();

  const deadlineMs = clock.getMonotonicTimeMs() + RENEWAL_RETRY_MS;
  const deactivationUpdate: RequestUpdate = isInterrupted()
    ? { progress: buildFailure({ code: 'interrupted' }, serverClock) }
    : await sendCommand(deactivation, context);
  tracker.updateRequest(deactivationRequest.localId, deactivationUpdate);

  // If the role may be gone, the first activation is sent even after an interruption.
  const { progress } = deactivationUpdate;
  const isStillActive = progress.state === 'failed' && progress.failure.code !== 'notActive';
  const activationUpdate = isStillActive
    ? { progress }
    : await activateWithBackoff(activation, { ...context, clock, deadlineMs, isInterrupted });
  tracker.updateRequest(activationRequest.localId, activationUpdate);
  return { progress: activationUpdate.progress, wasStored: true };
}

/** PIM cannot extend an activation, so this deactivates the role and activates it again. */
export async function renewRole(
  command: RenewalCommand,
  context: RenewalContext,
): Promise<RenewalResult> {
  const { cardStore, platform } = context;
  const { policy } =
    cardStore.getState().activated.find(({ role }) => role.key === command.role.key) ?? {};
  // Any sign-in comes first, while a failure still costs no access.
  const claims = policy && getPolicyClaims(policy);
  const signInFailure = claims === undefined ? undefined : await signInForClaims(claims, context);
  if (signInFailure) {
    return { progress: signInFailure.progress, wasStored: false };
  }

  let wasInBackground = platform.lifecycle.getState() === 'background';
  const unsubscribe = platform.lifecycle.subscribe((appState) => {
    wasInBackground ||= appState === 'background';
  });
  try {
    return await replaceActivation(
      command,
      context,
      () => wasInBackground || command.isAppLocked(),
    );
  } finally {
    unsubscribe();
  }
}
