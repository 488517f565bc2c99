import { createHash } from 'node:crypto';
import { GROUP_PERMISSIONS, ROLE_PERMISSIONS, SAMPLE_CLIENT_ID } from './sampleTenant';
import type { RoleSeed, TenantSeed, TenantSettings, UserSeed } from './tenantSeed';

export interface TenantRole extends RoleSeed {
  /** The role definition's or the group's ID. */
  id: string;
  directoryScopeId: string;
  policy: RoleSeed;
}

/** Lists show an instance from listedFromMs to listedUntilMs. The tenant holds it from start to end. */
export interface RoleInstance {
  role: TenantRole;
  assignmentType: 'Activated' | 'Assigned';
  startTimeMs: number;
  endTimeMs: number;
  revokedTimeMs: number;
  listedFromMs: number;
  listedUntilMs: number;
}

export interface StatusChange {
  status: string;
  timeMs: number;
  listedFromMs: number;
}

export interface RoleRequest {
  id: string;
  role: TenantRole;
  action: 'selfActivate' | 'selfDeactivate';
  createdTimeMs: number;
  startTimeMs?: number;
  duration?: string;
  justification?: string;
  /** Oldest first. Can include changes that lie in the future. */
  statusChanges: StatusChange[];
}

export interface Tenant {
  id: string;
  domain: string;
  clientIds: Set<string>;
  loginHost: string;
  graphHost: string;
  users: readonly (UserSeed & { id: string })[];
  settings: TenantSettings;
  roles: readonly TenantRole[];
  instances: RoleInstance[];
  requests: RoleRequest[];
  getTimeMs: () => number;
}

const HOSTS = {
  global: { loginHost: 'login.microsoftonline.com', graphHost: 'graph.microsoft.com' },
  gccHigh: { loginHost: 'login.microsoftonline.us', graphHost: 'graph.microsoft.us' },
  dod: { loginHost: 'login.microsoftonline.us', graphHost: 'dod-graph.microsoft.us' },
};

const DEFAULT_SETTINGS: TenantSettings = {
  consentedPermissions: [...ROLE_PERMISSIONS, ...GROUP_PERMISSIONS],
  hasLicence: true,
  replicationLagMs: 0,
  reactivationDelayMs: 0,
  pageSize: 1000,
  ineligibleRoleCount: 0,
  unsupportedExpansions: [],
  signInUserIndex: 0,
  ignoresClaims: false,
  signInError: null,
};

/** The same name always gives the same GUID, so that tests can predict IDs. */
export function deriveGuid(name: string): string {
  const digest = createHash('sha256').update(name).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

function getDirectoryScopeId({ scope }: RoleSeed): string {
  if (!scope) {
    return '/';
  }
  const prefix = scope.type === 'administrativeUnit' ? '/administrativeUnits/' : '/';
  return prefix + deriveGuid(scope.name);
}

export function createTenant(seed: TenantSeed, getTimeMs: () => number): Tenant {
  const users = seed.users ?? [
    { displayName: 'Demo Admin', userPrincipalName: `admin@${seed.domain}` },
    { displayName: 'Second Admin', userPrincipalName: `second@${seed.domain}` },
  ];
  const findPolicy = (role: RoleSeed): RoleSeed =>
    seed.roles.find(({ name, accessId }) => name === role.name && accessId === role.accessId) ??
    role;

  return {
    id: seed.tenantId ?? deriveGuid(seed.domain),
    domain: seed.domain,
    clientIds: new Set([seed.clientId ?? SAMPLE_CLIENT_ID]),
    ...HOSTS[seed.cloud ?? 'global'],
    users: users.map((user) => ({ ...user, id: deriveGuid(user.userPrincipalName) })),
    settings: { ...DEFAULT_SETTINGS, ...seed.settings },
    roles: seed.roles.map((role) => ({
      ...role,
      id: deriveGuid(role.name),
      directoryScopeId: getDirectoryScopeId(role),
      policy: findPolicy(role),
    })),
    instances: [],
    requests: [],
    getTimeMs,
  };
}
