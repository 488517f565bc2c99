import type { RolePolicy } from './roles';

/** The claims request that satisfies PIM's `MfaRule`. */
export const MFA_CLAIMS = JSON.stringify({ access_token: { amr: { values: ['mfa'] } } });

/** Returns the claims that a token needs to pass policy, or undefined when it needs none. */
export function getPolicyClaims(policy: RolePolicy): string | undefined {
  const { requiresMfa, authenticationContextId } = policy;
  if (authenticationContextId === undefined) {
    return requiresMfa ? MFA_CLAIMS : undefined;
  }
  return JSON.stringify({
    access_token: {
      acrs: { essential: true, value: authenticationContextId },
      amr: requiresMfa ? { values: ['mfa'] } : undefined,
    },
  });
}
