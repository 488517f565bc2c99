/** Describes a tenant's initial state. Seeds are JSON, so that the preview can send them. */
export interface RoleSeed {
  name: string;
  /** Makes this a PIM for Groups eligibility. `name` is then the group's. */
  accessId?: 'member' | 'owner';
  /** Defaults to the whole directory. */
  scope?: { type: 'administrativeUnit' | 'application'; name: string };

  /** ISO 8601. Defaults to `PT8H`. Seeds with the same name share the first one's policy. */
  maximumDuration?: string;
  requiresTicket?: boolean;
  requiresMfa?: boolean;
  requiresApproval?: boolean;
  authenticationContext?: string;
  provisioningDelaySeconds?: number;

  /** One eligibility row for each item. Defaults to `['Direct']`. */
  memberTypes?: readonly ('Direct' | 'Group')[];
  eligibilityEndsInDays?: number;

  activation?: { elapsedSeconds: number; remainingSeconds: number };
  assignment?: { endsInDays?: number };
  /** A request made in another client: scheduled if it has a start, else awaiting approval. */
  openRequest?: { startsInSeconds?: number };
}

export interface UserSeed {
  displayName: string;
  userPrincipalName: string;
  /** Makes the user a guest, whom the tenant with this domain authenticates. */
  homeDomain?: string;
}

export interface OAuthError {
  error: string;
  /** Starts with the AADSTS code. */
  description: string;
}

export interface TenantSettings {
  consentedPermissions: readonly string[];
  hasLicence: boolean;
  /** How long the lists trail a write. */
  replicationLagMs: number;
  /** How long after its deactivation a role is still refused as a duplicate. */
  reactivationDelayMs: number;
  pageSize: number;
  /** Roles that appear only among the policies. A real tenant has about 130 roles in all. */
  ineligibleRoleCount: number;
  /** `$expand` values that are refused with 400. */
  unsupportedExpansions: readonly string[];
  /** The user who signs in, whatever `login_hint` says. */
  signInUserIndex: number;
  /** Issues tokens without the claims that a sign-in asks for. */
  ignoresClaims: boolean;
  signInError: OAuthError | null;
}

export interface TenantSeed {
  domain: string;
  tenantId?: string;
  clientId?: string;
  cloud?: 'global' | 'gccHigh' | 'dod';
  users?: readonly UserSeed[];
  roles: readonly RoleSeed[];
  settings?: Partial<TenantSettings>;
}
