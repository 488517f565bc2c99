import type { ActivationDetails, Role } from '../../directory/roles';
import type { ElevatedCard, RoleCards } from '../cards/roleCards';
import type { RequestFailure } from '../requestFailure';
import type { FinalProgress, PendingProgress } from '../tracking/storedRequest';
import { getActivationLimits, validateActivation } from './activationRules';

export type RoleCommand =
  | { action: 'activate'; role: Role; details: ActivationDetails }
  | { action: 'deactivate'; role: Role }
  | { action: 'cancelRequest'; role: Role; requestId: string };

export interface CommandOutcome {
  command: RoleCommand;
  progress: PendingProgress | FinalProgress;
  /** True when the command was sent although it could not be stored. */
  isUnrecorded?: boolean;
}

/** Returns the command that gives up the privilege that card stands for. */
export function buildDropCommand(card: ElevatedCard): RoleCommand {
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
  if (command.action !== 'activate') {
    return undefined;
  }
  const card = cards.eligible.find(({ role }) => role.key === command.role.key);
  if (!card) {
    return { code: 'notEligible' };
  }
  const { errors } = validateActivation(command.details, getActivationLimits(card.policy));
  return errors && { code: 'invalidDetails' };
}
