import {
  listElevatedCards,
  MIN_ACTIVE_DURATION_MS,
  type ElevatedCard,
  type RoleCards,
} from '../../roleRequests/cards/roleCards';
import { buildDropCommand, type CommandOutcome } from '../../roleRequests/writing/roleCommand';
import type { AccountServices } from '../../session/accountServices';

export interface DeactivationItem {
  account: AccountServices;
  organisationName: string;
  /** The card as it was when the user confirmed. */
  card: ElevatedCard;
  outcome?: CommandOutcome;
}

export function listDeactivationItems(
  account: AccountServices,
  organisationName: string,
  cards: RoleCards,
): DeactivationItem[] {
  return listElevatedCards(cards).map((card) => ({ account, organisationName, card }));
}

export function isCancellation({ card }: DeactivationItem): boolean {
  return buildDropCommand(card).action === 'cancelRequest';
}

/** Returns true when the service has said that the user no longer holds the privilege. */
export function isDropped({ card, outcome }: DeactivationItem): boolean {
  if (outcome?.progress.state !== 'failed') {
    return outcome?.progress.state === 'succeeded';
  }
  // PIM also denies knowing an activation that is pending or has only just started.
  const isEstablished = 'isEndingSoon' in card && card.deactivatableTimeMs === undefined;
  return outcome.progress.failure.code === 'notActive' && isEstablished;
}

/** Returns when the deactivation becomes possible, if the five-minute rule refused it. */
export function getRetryTimeMs({ card, outcome }: DeactivationItem): number | undefined {
  const progress = outcome?.progress;
  if (progress?.state !== 'failed' || progress.failure.code !== 'activeDurationTooShort') {
    return undefined;
  }
  const knownTimeMs = 'isEndingSoon' in card ? card.deactivatableTimeMs : undefined;
  return knownTimeMs ?? progress.effectiveTimeMs + MIN_ACTIVE_DURATION_MS;
}
