/** What an app registration must contain, and how requests refer to it. */
import { CLOUDS } from '../../config/clouds';
import type { TenantConfig } from '../../config/tenantConfig';

export const STANDARD_PERMISSIONS = ['User.Read', 'RoleManagement.ReadWrite.Directory'];

/** Sufficient in place of STANDARD_PERMISSIONS when usesRegisteredPermissions is set. */
export const LEAST_PRIVILEGE_PERMISSIONS = [
  'User.Read',
  'RoleEligibilitySchedule.Read.Directory',
  'RoleAssignmentSchedule.ReadWrite.Directory',
  'RoleManagementPolicy.Read.Directory',
];

export const GROUP_PERMISSIONS = [
  'PrivilegedEligibilitySchedule.Read.AzureADGroup',
  'PrivilegedAssignmentSchedule.ReadWrite.AzureADGroup',
  'RoleManagementPolicy.Read.AzureADGroup',
];

/** `offline_access` yields the refresh token; the other two yield the ID token and its claims. */
const OPENID_SCOPES = ['offline_access', 'openid', 'profile'];

export function getCallbackScheme(bundleId: string): string {
  return `msauth.${bundleId}`;
}

export function getRedirectUri(bundleId: string): string {
  return `${getCallbackScheme(bundleId)}://auth`;
}

export function getEndpointUrl(config: TenantConfig, endpoint: 'authorize' | 'token'): string {
  const { loginHost } = CLOUDS[config.cloudId];
  return `https://${loginHost}/${encodeURIComponent(config.tenantId)}/oauth2/v2.0/${endpoint}`;
}

export function buildScopeParameter(config: TenantConfig, includesGroups: boolean): string {
  const { graphHost } = CLOUDS[config.cloudId];
  // Entra refuses `.default` together with named permissions.
  const permissions = config.usesRegisteredPermissions
    ? ['.default']
    : [...STANDARD_PERMISSIONS, ...(includesGroups ? GROUP_PERMISSIONS : [])];
  const graphScopes = permissions.map((permission) => `https://${graphHost}/${permission}`);
  return [...graphScopes, ...OPENID_SCOPES].join(' ');
}
