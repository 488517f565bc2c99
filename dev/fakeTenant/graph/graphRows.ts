/** Serializes a tenant's state in Graph's shapes. */
import type { Grant } from '../entra/grants';
import { MS_PER_DAY } from '../pim/roleState';
import { deriveGuid, type RoleRequest, type StatusChange, type TenantRole } from '../tenant';

export type GraphRow = Record<string, unknown>;

/** Graph writes seven fractional digits. */
function formatTimestamp(timeMs = Infinity): string | null {
  return Number.isFinite(timeMs) ? new Date(timeMs).toISOString().replace('Z', '0000Z') : null;
}

function buildTargetFields(role: TenantRole, expansion: string | undefined): GraphRow {
  const namedObject = { id: role.id, displayName: role.name };
  if (role.accessId) {
    const group = expansion === 'group' ? namedObject : undefined;
    return { groupId: role.id, accessId: role.accessId, group };
  }
  return {
    roleDefinitionId: role.id,
    directoryScopeId: role.directoryScopeId,
    appScopeId: null,
    roleDefinition: expansion === 'roleDefinition' ? namedObject : undefined,
    directoryScope: expansion === 'directoryScope' ? { displayName: role.scope?.name } : undefined,
  };
}

export function buildEligibilityRows(
  grant: Grant,
  role: TenantRole,
  expansion?: string,
): GraphRow[] {
  const endTimeMs =
    grant.tenant.getTimeMs() + (role.eligibilityEndsInDays ?? Infinity) * MS_PER_DAY;
  return (role.memberTypes ?? ['Direct']).map((memberType) => ({
    id: `${role.id}-${memberType}`,
    // A group-derived eligibility has been reported with the group's ID as its principal.
    principalId: memberType === 'Group' ? deriveGuid('role-assignable group') : grant.user.id,
    ...buildTargetFields(role, expansion),
    startDateTime: '2024-01-01T00:00:00Z',
    endDateTime: formatTimestamp(endTimeMs),
    memberType,
  }));
}

export function buildAssignmentRows(
  grant: Grant,
  role: TenantRole,
  expansion?: string,
): GraphRow[] {
  const nowMs = grant.tenant.getTimeMs();
  return grant.tenant.instances
    .filter((instance) => instance.role === role)
    .filter(({ listedFromMs, listedUntilMs }) => listedFromMs <= nowMs && nowMs < listedUntilMs)
    .map(({ assignmentType, startTimeMs, endTimeMs }) => ({
      // The ID is the same for every activation of the role.
      id: `${role.id}-1`,
      principalId: grant.user.id,
      ...buildTargetFields(role, expansion),
      startDateTime: formatTimestamp(startTimeMs),
      endDateTime: formatTimestamp(endTimeMs),
      assignmentType,
      memberType: role.memberTypes?.[0] ?? 'Direct',
    }));
}

export function buildRequestRow(
  grant: Grant,
  request: RoleRequest,
  { status, timeMs }: Pick<StatusChange, 'status' | 'timeMs'>,
): GraphRow {
  const { id, role, action, duration, justification, createdTimeMs } = request;
  const hasApproval = request.statusChanges[0]?.status === 'PendingApproval';
  const scheduleInfo = {
    startDateTime: formatTimestamp(request.startTimeMs),
    expiration: { type: 'afterDuration', endDateTime: null, duration },
  };
  return {
    id,
    status,
    action,
    principalId: grant.user.id,
    ...buildTargetFields(role, undefined),
    createdDateTime: formatTimestamp(createdTimeMs),
    completedDateTime: formatTimestamp(hasApproval ? createdTimeMs : timeMs),
    approvalId: hasApproval ? id : null,
    justification: justification ?? null,
    scheduleInfo: action === 'selfActivate' ? scheduleInfo : null,
  };
}

export function buildRequestRows(grant: Grant, role: TenantRole): GraphRow[] {
  const nowMs = grant.tenant.getTimeMs();
  return grant.tenant.requests
    .filter((request) => request.role === role)
    .flatMap((request) => {
      const change = request.statusChanges.findLast(({ listedFromMs }) => listedFromMs <= nowMs);
      return change ? [buildRequestRow(grant, request, change)] : [];
    });
}
