import type { Account } from '../auth/authClient';
import type { AuthFailure } from '../auth/authError';
import { listElevatedCards } from '../roleRequests/cards/roleCards';
import type { Session } from './sessionController';

/** Returns why account may not sign in to the organisation, given the other sessions. */
export function findAccountConflict(
  sessions: readonly Session[],
  organisationId: string,
  account: Account,
): AuthFailure | undefined {
  const owner = sessions.find(({ organisation }) => organisation.account?.key === account.key);
  if (owner) {
    return owner.organisation.id === organisationId ? undefined : { code: 'duplicateAccount' };
  }
  // Replacing an expired account would hide its active roles without the sign-out warning.
  const { accountServices: previous } =
    sessions.find(({ organisation }) => organisation.id === organisationId) ?? {};
  return previous && listElevatedCards(previous.cardStore.getState()).length > 0
    ? { code: 'wrongAccount', expectedUserPrincipalName: previous.account.userPrincipalName }
    : undefined;
}
