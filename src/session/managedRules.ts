/** What the managed keys allow and forbid. */
import type { Account } from '../auth/authClient';
import type { AuthFailure } from '../auth/authError';
import type { ManagedPolicy } from '../config/managedPolicy';
import type { TenantConfig } from '../config/tenantConfig';
import type { Organisation } from './organisation';

/** `login_hint` only prefills the sign-in page, so LockLogin is checked on the returned account. */
export function findLoginLockFailure(
  { isLoginLocked, loginHint }: ManagedPolicy,
  account: Account,
): AuthFailure | undefined {
  const isAllowed =
    !isLoginLocked ||
    loginHint === undefined ||
    loginHint === account.userPrincipalName.toLowerCase();
  return isAllowed ? undefined : { code: 'wrongAccount', expectedUserPrincipalName: loginHint };
}

/** Returns the fields of the organisation's config that the user cannot change. */
export function getManagedConfig(
  policy: ManagedPolicy,
  organisation: Pick<Organisation, 'isManaged'>,
): Partial<TenantConfig> {
  return organisation.isManaged ? policy.tenantConfig : {};
}

export function canEditOrganisation(policy: ManagedPolicy, organisation: Organisation): boolean {
  const { clientId, tenantId } = getManagedConfig(policy, organisation);
  const hasUnmanagedId = clientId === undefined || tenantId === undefined;
  return hasUnmanagedId && !isSignInBlocked(policy, organisation);
}

export function canRemoveOrganisation(policy: ManagedPolicy, organisation: Organisation): boolean {
  const { tenantId } = getManagedConfig(policy, organisation);
  return tenantId === undefined && !isSignInBlocked(policy, organisation);
}

/** An invalid managed ID blocks only the organisation that it was meant for. */
export function isSignInBlocked(policy: ManagedPolicy, organisation?: Organisation): boolean {
  return policy.signInBlockers.length > 0 && (organisation?.isManaged ?? true);
}

/** Returns true when policy says anything about which tenant or account signs in. */
export function isIdentityManaged(policy: ManagedPolicy): boolean {
  return (
    Object.keys(policy.tenantConfig).length > 0 ||
    policy.signInBlockers.length > 0 ||
    policy.isLoginLocked ||
    policy.loginHint !== undefined
  );
}
