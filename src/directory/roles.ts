export interface DirectoryRoleTarget {
  kind: 'directoryRole';
  roleDefinitionId: string;
  /** `/`, `/administrativeUnits/{id}` or `/{applicationObjectId}`. Absent with appScopeId. */
  directoryScopeId?: string;
  appScopeId?: string;
}

export interface GroupTarget {
  kind: 'group';
  groupId: string;
  accessId: 'member' | 'owner';
}

/** What a request activates: a directory role at one scope, or one kind of access to a group. */
export type RoleTarget = DirectoryRoleTarget | GroupTarget;

export type RoleKind = RoleTarget['kind'];

export interface Role {
  /** getRoleKey(target). Unique within an account. */
  key: string;
  target: RoleTarget;
  displayName: string;
}

export interface EligibleRole {
  role: Role;
  eligibilityEndTimeMs?: number;
  /** True when the principal holds it only through a group. */
  isInherited: boolean;
}

export interface ActiveRole {
  role: Role;
  assignmentType: 'activated' | 'assigned';
  startTimeMs?: number;
  /** Absent for a permanent assignment. */
  endTimeMs?: number;
  isInherited: boolean;
}

export interface RolePolicy {
  /** Absent when the policy has no readable expiration rule. */
  maxDurationMinutes?: number;
  requiresTicket: boolean;
  requiresMfa: boolean;
  requiresApproval: boolean;
  /** A Conditional Access authentication context, such as `c1`. */
  authenticationContextId?: string;
}

export interface ActivationDetails {
  durationMinutes: number;
  justification: string;
  ticketNumber?: string;
  ticketSystem?: string;
}

/** `granted` is accepted but not yet in effect. `provisioning` covers every other open status. */
export type ScheduleRequestStatus =
  | 'pendingApproval'
  | 'granted'
  | 'provisioning'
  | 'provisioned'
  | 'revoked'
  | 'cancelled'
  | 'denied'
  | 'failed';

/** The service's record of an activation or a deactivation. */
export interface ScheduleRequest {
  id: string;
  role: Role;
  action: 'activate' | 'deactivate' | 'other';
  status: ScheduleRequestStatus;
  hasApprovalStage: boolean;
  createdTimeMs?: number;
  completedTimeMs?: number;
  startTimeMs?: number;
  endTimeMs?: number;
}

export type DirectoryScope =
  { type: 'directory' } | { type: 'administrativeUnit' | 'application' | 'other'; id: string };

const SHORT_ID_LENGTH = 8;

export function shortenId(id: string): string {
  return id.slice(0, SHORT_ID_LENGTH);
}

/** The displayName of a role that Graph returned without its name. */
export function getFallbackName(target: RoleTarget): string {
  return target.kind === 'group'
    ? `Group ${shortenId(target.groupId)}`
    : `Role ${shortenId(target.roleDefinitionId)}`;
}

export function getRoleKey(target: RoleTarget): string {
  if (target.kind === 'group') {
    return getPolicyKey(target);
  }
  // `/` in either scope field means the whole tenant, as does an absent field.
  const scopeKey = `${target.directoryScopeId ?? '/'}:${target.appScopeId ?? '/'}`;
  return `${getPolicyKey(target)}:${scopeKey.toLowerCase()}`;
}

/** A directory role has one policy for all of its scopes. */
export function getPolicyKey(target: RoleTarget): string {
  return target.kind === 'group'
    ? `group:${target.groupId.toLowerCase()}:${target.accessId}`
    : `role:${target.roleDefinitionId.toLowerCase()}`;
}

export function getDirectoryScope(target: DirectoryRoleTarget): DirectoryScope {
  const { directoryScopeId = '/', appScopeId = '/' } = target;
  if (directoryScopeId === '/') {
    return appScopeId === '/' ? { type: 'directory' } : { type: 'other', id: appScopeId };
  }
  const unitId = /^\/administrativeUnits\/([\w-]+)$/i.exec(directoryScopeId)?.[1];
  if (unitId !== undefined) {
    return { type: 'administrativeUnit', id: unitId };
  }
  const applicationId = /^\/([\w-]+)$/.exec(directoryScopeId)?.[1];
  return applicationId === undefined
    ? { type: 'other', id: directoryScopeId }
    : { type: 'application', id: applicationId };
}
