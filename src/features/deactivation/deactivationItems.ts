import { MIN_ACTIVE_DURATION_MS, type ElevatedCard } from '../../roleRequests/cards/roleCards';
import { buildDropCommand, type CommandOutcome } from '../../roleRequests/writing/roleCommand';
import type { AccountServices } from '../../session/accountServices';
import { getPrivilegeStatus } from '../organisations/countPrivileges';
import type { OrganisationSummary } from '../organisations/useOrganisationSummaries';

export interface DeactivationItem {
  account: AccountServices;
  organisationName: string;
  needsSignIn: boolean;
  /** The card as it was when the user confirmed. */
  card: ElevatedCard;
  outcome?: CommandOutcome;
}

type ItemSource = Pick<
  OrganisationSummary,
  'accountServices' | 'name' | 'status' | 'elevatedCards'
>;

export function listDeactivationItems(source: ItemSource): DeactivationItem[] {
  const { accountServices: account, name: organisationName, status, elevatedCards } = source;
  const needsSignIn = status === 'signedOut';
  return account
    ? elevatedCards.map((card) => ({ account, organisationName, needsSignIn, card }))
    : [];
}

/** Returns undefined unless the five-minute rule is known to apply to card. */
export function getDeactivatableTimeMs(card: ElevatedCard): number | undefined {
  return 'deactivatableTimeMs' in card ? card.deactivatableTimeMs : undefined;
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
  const isEstablished =
    getPrivilegeStatus(card) === 'active' && getDeactivatableTimeMs(card) === undefined;
  return outcome.progress.failure.code === 'notActive' && isEstablished;
}

/** Returns when the deactivation becomes possible, if the five-minute rule refused it. */
export function getRetryTimeMs({ card, outcome }: DeactivationItem): number | undefined {
  const progress = outcome?.progress;
  if (progress?.state !== 'failed' || progress.failure.code !== 'activeDurationTooShort') {
    return undefined;
  }
  return getDeactivatableTimeMs(card) ?? progress.effectiveTimeMs + MIN_ACTIVE_DURATION_MS;
}
