import countBy from 'lodash/countBy';
import type { ElevatedCard } from '../../roleRequests/cards/roleCards';

/** The values are also user-facing adjectives. */
const PRIVILEGE_STATUSES = ['active', 'unconfirmed', 'requested'] as const;

export type PrivilegeStatus = (typeof PRIVILEGE_STATUSES)[number];

interface PrivilegeCount {
  status: PrivilegeStatus;
  roleCount: number;
}

/** A request is never reported as active, because the service has not said that it is. */
export function getPrivilegeStatus(card: ElevatedCard): PrivilegeStatus {
  if (!('localId' in card)) {
    return 'active';
  }
  return card.state === 'unconfirmed' ? 'unconfirmed' : 'requested';
}

/** Omits the statuses that no card has. */
export function countPrivileges(cards: readonly ElevatedCard[]): PrivilegeCount[] {
  const countsByStatus = countBy(cards, getPrivilegeStatus);
  return PRIVILEGE_STATUSES.flatMap((status) => {
    const roleCount = countsByStatus[status];
    return roleCount === undefined ? [] : { status, roleCount };
  });
}
