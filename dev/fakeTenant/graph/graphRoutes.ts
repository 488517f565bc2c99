import { Hono } from 'hono';
import type { Grant, GrantRegistry } from '../entra/grants';
import { getCurrentStatus } from '../pim/roleState';
import {
  activateRole,
  cancelRequest,
  createPolicyError,
  deactivateRole,
  type ScheduleRequestBody,
} from '../pim/selfService';
import type { RoleRequest, TenantRole } from '../tenant';
import { authorizeGraphRequest } from './authorizeGraphRequest';
import { createGraphError, createNestedError } from './graphError';
import {
  buildAssignmentRows,
  buildEligibilityRows,
  buildRequestRow,
  buildRequestRows,
} from './graphRows';
import { buildPage } from './odataQuery';
import { buildPolicyRows } from './policyRows';

const ROLE_MANAGEMENT = 'RoleManagement.ReadWrite.Directory';

const DIRECTORY_ROLES = {
  eligibilityPath: '/roleManagement/directory/roleEligibilityScheduleInstances',
  assignmentPath: '/roleManagement/directory/roleAssignmentScheduleInstances',
  requestPath: '/roleManagement/directory/roleAssignmentScheduleRequests',
  eligibilityPermissions: ['RoleEligibilitySchedule.Read.Directory', ROLE_MANAGEMENT],
  assignmentPermissions: ['RoleAssignmentSchedule.ReadWrite.Directory', ROLE_MANAGEMENT],
  policyPermissions: ['RoleManagementPolicy.Read.Directory', ROLE_MANAGEMENT],
  includesRole: (role: TenantRole) => role.accessId === undefined,
};

const GROUPS: typeof DIRECTORY_ROLES = {
  eligibilityPath: '/identityGovernance/privilegedAccess/group/eligibilityScheduleInstances',
  assignmentPath: '/identityGovernance/privilegedAccess/group/assignmentScheduleInstances',
  requestPath: '/identityGovernance/privilegedAccess/group/assignmentScheduleRequests',
  eligibilityPermissions: ['PrivilegedEligibilitySchedule.Read.AzureADGroup'],
  assignmentPermissions: ['PrivilegedAssignmentSchedule.ReadWrite.AzureADGroup'],
  policyPermissions: ['RoleManagementPolicy.Read.AzureADGroup'],
  includesRole: (role) => role.accessId !== undefined,
};

const SCOPE_OBJECT_PERMISSIONS = {
  '/directory/administrativeUnits': 'AdministrativeUnit.Read.All',
  '/applications': 'Application.Read.All',
};

function isRequestedRole(role: TenantRole, body: ScheduleRequestBody): boolean {
  return role.accessId
    ? role.id === body.groupId && role.accessId === body.accessId
    : role.id === body.roleDefinitionId && role.directoryScopeId === body.directoryScopeId;
}

function createRequest(
  grant: Grant,
  roles: readonly TenantRole[],
  body: ScheduleRequestBody,
): RoleRequest {
  const role = roles.find((candidate) => isRequestedRole(candidate, body));
  if (!role || body.principalId !== grant.user.id) {
    throw createPolicyError(['EligibilityRule']);
  }
  switch (body.action) {
    case 'selfActivate':
      return activateRole(grant, role, body);
    case 'selfDeactivate':
      return deactivateRole(grant.tenant, role);
    default:
      throw createGraphError(400, 'BadRequest', `Unsupported action: ${String(body.action)}`);
  }
}

export function createGraphRoutes(registry: GrantRegistry): Hono {
  const routes = new Hono();

  for (const resource of [DIRECTORY_ROLES, GROUPS]) {
    const { requestPath, assignmentPermissions, includesRole } = resource;
    const lists = [
      [resource.eligibilityPath, resource.eligibilityPermissions, buildEligibilityRows],
      [resource.assignmentPath, assignmentPermissions, buildAssignmentRows],
      [requestPath, assignmentPermissions, buildRequestRows],
    ] as const;

    for (const [path, permissions, buildRows] of lists) {
      routes.get(`${path}/:functionCall`, ({ req, json }) => {
        const grant = authorizeGraphRequest(registry, req, permissions);
        if (req.param('functionCall') !== "filterByCurrentUser(on='principal')") {
          throw createGraphError(403, 'Forbidden', 'The caller has no administrator role.');
        }
        const roles = grant.tenant.roles.filter(includesRole);
        const rows = roles.flatMap((role) => buildRows(grant, role, req.query('$expand')));
        return json(buildPage(rows, req.url, grant.tenant.settings));
      });
    }

    routes.post(requestPath, async ({ req, json }) => {
      const grant = authorizeGraphRequest(registry, req, assignmentPermissions);
      const { tenant } = grant;
      const request = createRequest(grant, tenant.roles.filter(includesRole), await req.json());
      const status = getCurrentStatus(tenant, request) ?? 'Failed';
      return json(buildRequestRow(grant, request, { status, timeMs: tenant.getTimeMs() }), 201);
    });

    routes.post(`${requestPath}/:requestId/cancel`, ({ req, body }) => {
      const { tenant } = authorizeGraphRequest(registry, req, assignmentPermissions);
      cancelRequest(tenant, req.param('requestId'));
      return body(null, 204);
    });
  }

  routes.get('/policies/roleManagementPolicyAssignments', ({ req, json }) => {
    const filter = req.query('$filter') ?? '';
    const resource = filter.includes("scopeType eq 'Group'") ? GROUPS : DIRECTORY_ROLES;
    const { tenant } = authorizeGraphRequest(registry, req, resource.policyPermissions);
    if (!filter.includes('scopeId eq') || !filter.includes('scopeType eq')) {
      throw createNestedError(400, { errorCode: 'MissingProvider', message: 'Filter by scope.' });
    }
    const rows = buildPolicyRows(tenant, req.query('$expand'));
    return json(buildPage(rows, req.url, tenant.settings));
  });

  for (const [path, permission] of Object.entries(SCOPE_OBJECT_PERMISSIONS)) {
    routes.get(`${path}/:id`, ({ req, json }) => {
      const { tenant } = authorizeGraphRequest(registry, req, [permission]);
      const id = req.param('id');
      const role = tenant.roles.find(({ directoryScopeId }) => directoryScopeId.endsWith(id));
      if (!role?.scope) {
        throw createGraphError(404, 'Request_ResourceNotFound', 'The object does not exist.');
      }
      return json({ id, displayName: role.scope.name });
    });
  }

  return routes;
}
