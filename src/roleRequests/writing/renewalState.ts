import type { RoleCards } from '../cards/roleCards';
import type { StoredRequest } from '../tracking/storedRequest';

/**
 * What a renewal means for the user's access.
 * - `confirming`: the service has accepted the activation, and no list shows its instance yet.
 * - `unchanged`: the renewal failed before the previous activation ended.
 * - `inactive`: the previous activation has ended, and no other has replaced it.
 */
export type RenewalState =
  'sending' | 'confirming' | 'renewed' | 'unchanged' | 'inactive' | 'unknown';

/** progress is that of the renewal's activation request. */
export function getRenewalState(
  { role, progress }: Pick<StoredRequest, 'role' | 'progress'>,
  cards: RoleCards,
): RenewalState {
  switch (progress.state) {
    case 'sending':
      return 'sending';
    case 'succeeded':
      return 'renewed';
    case 'unconfirmed':
      return 'unknown';
    case 'open':
      return progress.status === 'provisioning' ? 'confirming' : 'inactive';
    case 'failed': {
      const card = cards.activated.find((activated) => activated.role.key === role.key);
      if (!card || card.state === 'expired') {
        return 'inactive';
      }
      return card.state === 'active' ? 'unchanged' : 'unknown';
    }
  }
}
