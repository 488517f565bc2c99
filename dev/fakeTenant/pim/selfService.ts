/** PIM's rules for self-activation, self-deactivation and cancellation. Refusals are thrown. */
import type { Grant } from '../entra/grants';
import { createGraphError } from '../graph/graphError';
import type { RoleRequest, Tenant, TenantRole } from '../tenant';
import {
  addActivation,
  addRequest,
  changeStatus,
  getCurrentStatus,
  listHeldInstances,
  parseDurationMs,
} from './roleState';

export interface ScheduleRequestBody {
  action?: string;
  principalId?: string;
  roleDefinitionId?: string;
  directoryScopeId?: string;
  groupId?: string;
  accessId?: string;
  justification?: string;
  scheduleInfo?: { startDateTime?: string; expiration?: { duration?: string } };
  ticketInfo?: { ticketNumber?: string; ticketSystem?: string };
}

const MIN_ACTIVE_DURATION_MS = 5 * 60_000;

function isOpen(tenant: Tenant, request: RoleRequest): boolean {
  const status = getCurrentStatus(tenant, request) ?? '';
  const isScheduled = status === 'Granted' && (request.startTimeMs ?? 0) > tenant.getTimeMs();
  return isScheduled || status.startsWith('Pending');
}

function checkConflicts(tenant: Tenant, role: TenantRole): void {
  const nowMs = tenant.getTimeMs();
  const isActiveOrClearing = tenant.instances.some(
    (instance) =>
      instance.role === role &&
      instance.assignmentType === 'Activated' &&
      instance.startTimeMs <= nowMs &&
      nowMs < instance.endTimeMs &&
      nowMs < instance.revokedTimeMs + tenant.settings.reactivationDelayMs,
  );
  if (isActiveOrClearing) {
    throw createGraphError(400, 'RoleAssignmentExists', 'The Role assignment already exists.');
  }
  if (tenant.requests.some((request) => request.role === role && isOpen(tenant, request))) {
    throw createGraphError(400, 'PendingRoleAssignmentRequest', 'A request is already pending.');
  }
}

export function createPolicyError(ruleNames: readonly string[]): Error {
  const message = `The following policy rules failed: ${JSON.stringify(ruleNames)}`;
  return createGraphError(400, 'RoleAssignmentRequestPolicyValidationFailed', message);
}

function checkPolicy(grant: Grant, { policy }: TenantRole, body: ScheduleRequestBody): void {
  const duration = body.scheduleInfo?.expiration?.duration;
  const failuresByRuleName = {
    ExpirationRule:
      !duration || parseDurationMs(duration) > parseDurationMs(policy.maximumDuration ?? 'PT8H'),
    JustificationRule: !body.justification,
    TicketingRule: policy.requiresTicket && !body.ticketInfo?.ticketNumber,
    MfaRule: policy.requiresMfa && !grant.hasMfa,
  };
  const failedRules = Object.entries(failuresByRuleName).filter(([, hasFailed]) => hasFailed);
  if (failedRules.length > 0) {
    throw createPolicyError(failedRules.map(([ruleName]) => ruleName));
  }

  const value = policy.authenticationContext;
  if (value !== undefined && (grant.authenticationContext !== value || !grant.handlesChallenges)) {
    const claims = JSON.stringify({ access_token: { acrs: { essential: true, value } } });
    const message = `&claims=${encodeURIComponent(claims)}`;
    throw createGraphError(400, 'RoleAssignmentRequestAcrsValidationFailed', message);
  }
}

export function activateRole(
  grant: Grant,
  role: TenantRole,
  body: ScheduleRequestBody,
): RoleRequest {
  const { tenant } = grant;
  checkConflicts(tenant, role);
  checkPolicy(grant, role, body);

  const nowMs = tenant.getTimeMs();
  const { justification, scheduleInfo } = body;
  const duration = scheduleInfo?.expiration?.duration;
  const fields = { role, action: 'selfActivate', duration, justification } as const;
  if (role.policy.requiresApproval) {
    return addRequest(tenant, 'PendingApproval', fields);
  }

  const requestedStartMs = Date.parse(scheduleInfo?.startDateTime ?? '');
  if (requestedStartMs > nowMs) {
    const request = addRequest(tenant, 'Granted', { ...fields, startTimeMs: requestedStartMs });
    addActivation(tenant, request, requestedStartMs);
    return request;
  }

  const provisionedTimeMs = nowMs + (role.policy.provisioningDelaySeconds ?? 0) * 1000;
  const request = addRequest(tenant, 'PendingProvisioning', { ...fields, startTimeMs: nowMs });
  changeStatus(tenant, request, 'Provisioned', provisionedTimeMs);
  addActivation(tenant, request, provisionedTimeMs);
  return request;
}

export function deactivateRole(tenant: Tenant, role: TenantRole): RoleRequest {
  const nowMs = tenant.getTimeMs();
  const instance = listHeldInstances(tenant).find(
    (held) => held.role === role && held.assignmentType === 'Activated',
  );
  if (!instance) {
    const message = 'The Role assignment does not exist.';
    throw createGraphError(400, 'RoleAssignmentDoesNotExist', message);
  }
  if (nowMs - instance.startTimeMs < MIN_ACTIVE_DURATION_MS) {
    const message = 'The Active duration is too short. Miniumum Required is 5 minutes.';
    throw createGraphError(400, 'ActiveDurationTooShort', message);
  }
  instance.revokedTimeMs = nowMs;
  instance.listedUntilMs = Math.min(instance.endTimeMs, nowMs + tenant.settings.replicationLagMs);
  return addRequest(tenant, 'Revoked', { role, action: 'selfDeactivate' });
}

export function cancelRequest(tenant: Tenant, requestId: string): void {
  const request = tenant.requests.find(({ id }) => id === requestId);
  if (!request) {
    throw createGraphError(404, 'RoleAssignmentRequestNotFound', 'The request was not found.');
  }
  if (!isOpen(tenant, request) || getCurrentStatus(tenant, request) === 'PendingProvisioning') {
    throw createGraphError(400, 'BadRequest', 'The request cannot be cancelled in its status.');
  }
  changeStatus(tenant, request, 'Canceled');
  tenant.instances = tenant.instances.filter(
    ({ role, startTimeMs }) => role !== request.role || startTimeMs <= tenant.getTimeMs(),
  );
}
