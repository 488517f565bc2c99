/** Everything that differs in Graph between directory roles and PIM for Groups. */
import type {
  PrivilegedAccessGroupAssignmentScheduleRequest,
  UnifiedRoleAssignmentScheduleRequest,
} from '@microsoft/microsoft-graph-types';
import Joi from 'joi';
import {
  getFallbackName,
  getRoleKey,
  type GroupTarget,
  type Role,
  type RoleKind,
  type RoleTarget,
} from '../roles';
import { createParser, NAMED_OBJECT, OPTIONAL_TEXT, REQUIRED_TEXT } from './graphSchemas';
import { quoteODataString } from './odata';

interface PimResource {
  eligibilityPath: string;
  assignmentPath: string;
  requestPath: string;
  /** The navigation property that holds the display name. */
  nameExpansion: string;
  parseRole: (row: unknown) => Role;
}

export type ScheduleRequestBody =
  UnifiedRoleAssignmentScheduleRequest | PrivilegedAccessGroupAssignmentScheduleRequest;

interface DirectoryRoleRow {
  roleDefinitionId: string;
  directoryScopeId?: string;
  appScopeId?: string;
  roleDefinition?: { displayName?: string };
}

interface GroupRow {
  groupId: string;
  accessId: GroupTarget['accessId'];
  group?: { displayName?: string };
}

const parseDirectoryRoleRow = createParser(
  Joi.object<DirectoryRoleRow>({
    roleDefinitionId: REQUIRED_TEXT,
    directoryScopeId: OPTIONAL_TEXT,
    appScopeId: OPTIONAL_TEXT,
    roleDefinition: NAMED_OBJECT,
  }),
);

const parseGroupRow = createParser(
  Joi.object<GroupRow>({
    groupId: REQUIRED_TEXT,
    accessId: REQUIRED_TEXT.lowercase().valid('member', 'owner'),
    group: NAMED_OBJECT,
  }),
);

function buildRole(target: RoleTarget, displayName = getFallbackName(target)): Role {
  return { key: getRoleKey(target), target, displayName };
}

function parseDirectoryRole(row: unknown): Role {
  const { roleDefinitionId, directoryScopeId, appScopeId, roleDefinition } =
    parseDirectoryRoleRow(row);
  const target = { kind: 'directoryRole', roleDefinitionId, directoryScopeId, appScopeId } as const;
  return buildRole(target, roleDefinition?.displayName);
}

function parseGroupRole(row: unknown): Role {
  const { groupId, accessId, group } = parseGroupRow(row);
  return buildRole({ kind: 'group', groupId, accessId }, group?.displayName);
}

export const PIM_RESOURCES: Readonly<Record<RoleKind, PimResource>> = {
  directoryRole: {
    eligibilityPath: '/roleManagement/directory/roleEligibilityScheduleInstances',
    assignmentPath: '/roleManagement/directory/roleAssignmentScheduleInstances',
    requestPath: '/roleManagement/directory/roleAssignmentScheduleRequests',
    nameExpansion: 'roleDefinition',
    parseRole: parseDirectoryRole,
  },
  group: {
    eligibilityPath: '/identityGovernance/privilegedAccess/group/eligibilityScheduleInstances',
    assignmentPath: '/identityGovernance/privilegedAccess/group/assignmentScheduleInstances',
    requestPath: '/identityGovernance/privilegedAccess/group/assignmentScheduleRequests',
    nameExpansion: 'group',
    parseRole: parseGroupRole,
  },
};

/** Returns the request body fields that identify target. Scope IDs are sent as they were read. */
export function serializeTarget(target: RoleTarget): ScheduleRequestBody {
  if (target.kind === 'group') {
    return { groupId: target.groupId, accessId: target.accessId };
  }
  const { roleDefinitionId, directoryScopeId, appScopeId } = target;
  return { roleDefinitionId, directoryScopeId, appScopeId };
}

/** Returns a `$filter` that matches target, and possibly its other scopes or access types. */
export function buildTargetFilter(target: RoleTarget): string {
  return target.kind === 'group'
    ? `groupId eq ${quoteODataString(target.groupId)}`
    : `roleDefinitionId eq ${quoteODataString(target.roleDefinitionId)}`;
}

export const DIRECTORY_POLICY_FILTER = "scopeId eq '/' and scopeType eq 'DirectoryRole'";

export function buildPolicyFilter(target: RoleTarget): string {
  return target.kind === 'group'
    ? `scopeId eq ${quoteODataString(target.groupId)} and scopeType eq 'Group'`
    : `${DIRECTORY_POLICY_FILTER} and ${buildTargetFilter(target)}`;
}
