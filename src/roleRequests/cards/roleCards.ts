import type { ActivationDetails, Role, RolePolicy } from '../../directory/roles';
import { MS_PER_MINUTE } from '../../lib/time';
import type { RequestFailure } from '../requestFailure';

/** PIM refuses to deactivate a role that has been active for less than this. */
export const MIN_ACTIVE_DURATION_MS = 5 * MS_PER_MINUTE;
export const ENDING_SOON_MS = 10 * MS_PER_MINUTE;

export interface RoleCard {
  role: Role;
  /** The administrative unit's or application's name, where the token may read it. */
  scopeName?: string;
  policy?: RolePolicy;
}

export interface EligibleCard extends RoleCard {
  eligibilityEndTimeMs?: number;
  isInherited: boolean;
}

export interface ActivatedCard extends RoleCard {
  state: 'active' | 'deactivating' | 'deactivationUnconfirmed' | 'expired';
  startTimeMs?: number;
  endTimeMs?: number;
  isEndingSoon: boolean;
  /** True when the role can be deactivated now, and is known to need no approval to return. */
  isRenewable: boolean;
  /** Set only while the five-minute rule forbids deactivation. */
  deactivatableTimeMs?: number;
  /** Known when this phone made the activation. */
  details?: ActivationDetails;
}

export interface RequestCard extends RoleCard {
  state: 'pending' | 'awaitingApproval' | 'scheduled' | 'cancelling' | 'unconfirmed';
  localId: string;
  /** Set once the service has accepted the request, which can then be cancelled. */
  requestId?: string;
  createdTimeMs: number;
  startTimeMs?: number;
  /** Why an unconfirmed request has no result. */
  failure?: RequestFailure;
}

export interface AssignedCard extends RoleCard {
  /** Absent for a permanent assignment. */
  endTimeMs?: number;
  isInherited: boolean;
}

export interface RoleCards {
  eligible: readonly EligibleCard[];
  /** Earliest end first. */
  activated: readonly ActivatedCard[];
  requests: readonly RequestCard[];
  assigned: readonly AssignedCard[];
}

/** A role that the user holds, or may come to hold, through activation. */
export type ElevatedCard = ActivatedCard | RequestCard;

export function listElevatedCards({ activated, requests }: RoleCards): ElevatedCard[] {
  return [...activated.filter(({ state }) => state !== 'expired'), ...requests];
}
