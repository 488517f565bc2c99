import { isTransientFailure, type DirectoryFailure } from '../../directory/directoryError';
import type { Role, RoleKind } from '../../directory/roles';
import type { ActivatedCard, RoleCards } from '../cards/roleCards';
import { isPending, type StoredRequest } from '../tracking/storedRequest';

interface PollingState {
  cards: RoleCards;
  requests: readonly StoredRequest[];
  /** The failure of the kind's newest read. */
  failure: DirectoryFailure | undefined;
  /** True when the account is on screen. */
  isVisible: boolean;
  /** False until the kind's first successful read, so roles may be active without a card. */
  hasLists: boolean;
}

/** Returns true when the clock or a deactivation's response contradicts the list behind card. */
function hasProbablyEnded(card: ActivatedCard, requests: readonly StoredRequest[]): boolean {
  const lastChange = requests.findLast(
    ({ role, progress }) =>
      role.key === card.role.key &&
      (progress.state === 'succeeded' ||
        (progress.state === 'failed' && progress.failure.code === 'notActive')),
  );
  return card.state === 'expired' || lastChange?.action === 'deactivate';
}

/** Returns true when another read of kind can change a card without any action by the user. */
export function needsPolling(kind: RoleKind, state: PollingState): boolean {
  const { cards, requests, failure, isVisible, hasLists } = state;
  const hasKind = ({ role }: { role: Role }): boolean => role.target.kind === kind;
  const isScheduled = ({ localId }: StoredRequest): boolean =>
    cards.requests.some((card) => card.localId === localId && card.state === 'scheduled');

  const hasPendingRequest = requests
    .filter(hasKind)
    .some((request) => isPending(request.progress) && !isScheduled(request));
  if (hasPendingRequest) {
    return true;
  }
  // The first read of a visible account is already in flight.
  const isUnsettled =
    (!hasLists && !isVisible) ||
    cards.requests.filter(hasKind).some((card) => card.state === 'unconfirmed') ||
    cards.activated.filter(hasKind).some((card) => hasProbablyEnded(card, requests));
  return failure ? isTransientFailure(failure) && (isVisible || isUnsettled) : isUnsettled;
}
