import type { ActivationDetails, Role } from '../../directory/roles';
import type { ElevatedCard, RoleCard, RoleCards } from '../cards/roleCards';
import type { RequestFailure } from '../requestFailure';
import type { FinalProgress, PendingProgress } from '../tracking/storedRequest';
import { getActivationLimits, validateActivation } from './activationRules';

/** Maps to one request to the service. */
export type RequestCommand =
  | { action: 'activate'; role: Role; details: ActivationDetails }
  | { action: 'deactivate'; role: Role }
  | { action: 'cancelRequest'; role: Role; requestId: string };

export interface RenewalCommand {
  action: 'renew';
  role: Role;
  details: ActivationDetails;
  /** A lock stops the retries. */
  isAppLocked: () => boolean;
  /** Awaited before the deactivation, so that the user is told even if the app is then killed. */
  scheduleWarning: () => Promise<void>;
}

export type RoleCommand = RequestCommand | RenewalCommand;

export interface CommandOutcome {
  command: RoleCommand;
  progress: PendingProgress | FinalProgress;
  /** False for a refused command, and for a deactivation that was sent without its record. */
  wasStored: boolean;
}

/** Returns the command that gives up the privilege that card stands for. */
export function buildDropCommand(card: ElevatedCard): RequestCommand {
  const { role } = card;
  return 'requestId' in card && card.requestId !== undefined
    ? { action: 'cancelRequest', role, requestId: card.requestId }
    : { action: 'deactivate', role };
}

/**
 * Returns the reason why command must not be sent. Giving up privilege is never refused on the
 * strength of the cards, which can be out of date.
 */
export function validateCommand(
  command: RoleCommand,
  cards: RoleCards,
): RequestFailure | undefined {
  if (command.action === 'deactivate' || command.action === 'cancelRequest') {
    return undefined;
  }
  const candidates: readonly RoleCard[] =
    command.action === 'renew'
      ? cards.activated.filter(({ isRenewable }) => isRenewable)
      : cards.eligible;
  const card = candidates.find(({ role }) => role.key === command.role.key);
  if (!card) {
    return { code: 'notEligible' };
  }
  const { errors } = validateActivation(command.details, getActivationLimits(card.policy));
  return errors && { code: 'invalidDetails' };
}
