import type { Account } from '../auth/authClient';
import { isGuid, type TenantConfig } from '../config/tenantConfig';
import { shortenId } from '../directory/roles';

/** One app registration, and the account that is signed in to it. */
export interface Organisation {
  id: string;
  /** Chosen by the user. */
  name?: string;
  config: TenantConfig;
  /** True for the one organisation that the managed keys apply to. */
  isManaged: boolean;
  /** Kept when the session expires, and removed at sign-out. */
  account?: Account;
  /** Every account that has signed in, so that removing the organisation deletes their data. */
  accountKeys: readonly string[];
}

function getDefaultName({ config: { tenantId }, account }: Organisation): string {
  if (!isGuid(tenantId) || !account) {
    return tenantId;
  }
  // A guest's domain names their home tenant, and so is the same for every customer.
  const domain = account.isGuest ? undefined : account.userPrincipalName.split('@')[1];
  return domain ?? `Tenant ${shortenId(tenantId)}`;
}

export function getOrganisationName(organisation: Organisation): string {
  return organisation.name ?? getDefaultName(organisation);
}

/** A tenant can be named by its GUID or by a domain. The account tells the GUID. */
export function hasTenantId({ config, account }: Organisation, tenantId?: string): boolean {
  return tenantId !== undefined && [config.tenantId, account?.tenantId].includes(tenantId);
}

/** Returns true when the tokens of organisation remain valid under config. */
export function isSameRegistration(organisation: Organisation, config: TenantConfig): boolean {
  return (
    hasTenantId(organisation, config.tenantId) &&
    organisation.config.clientId === config.clientId &&
    organisation.config.cloudId === config.cloudId
  );
}
