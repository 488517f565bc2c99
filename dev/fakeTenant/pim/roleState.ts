/** Changes to a tenant's instances and requests, each with its replication lag. */
import { randomUUID } from 'node:crypto';
import { parse as parseIsoDuration } from 'tinyduration';
import type { RoleInstance, RoleRequest, Tenant, TenantRole } from '../tenant';

export const MS_PER_DAY = 86_400_000;

export function parseDurationMs(duration = 'PT1H'): number {
  const { days = 0, hours = 0, minutes = 0 } = parseIsoDuration(duration);
  return days * MS_PER_DAY + (hours * 60 + minutes) * 60_000;
}

/** Returns the instances that grant privilege now, whatever the lists show. */
export function listHeldInstances({ instances, getTimeMs }: Tenant): RoleInstance[] {
  const nowMs = getTimeMs();
  return instances.filter(
    ({ startTimeMs, endTimeMs, revokedTimeMs }) =>
      startTimeMs <= nowMs && nowMs < Math.min(endTimeMs, revokedTimeMs),
  );
}

export function getCurrentStatus(tenant: Tenant, request: RoleRequest): string | undefined {
  return request.statusChanges.findLast(({ timeMs }) => timeMs <= tenant.getTimeMs())?.status;
}

export function addActivation(
  tenant: Tenant,
  { role, duration }: RoleRequest,
  startTimeMs: number,
): void {
  const endTimeMs = startTimeMs + parseDurationMs(duration);
  tenant.instances.push({
    role,
    assignmentType: 'Activated',
    startTimeMs,
    endTimeMs,
    revokedTimeMs: Infinity,
    listedFromMs: startTimeMs + tenant.settings.replicationLagMs,
    listedUntilMs: endTimeMs,
  });
}

export function changeStatus(
  tenant: Tenant,
  request: RoleRequest,
  status: string,
  timeMs = tenant.getTimeMs(),
): void {
  const listedFromMs = timeMs + tenant.settings.replicationLagMs;
  request.statusChanges.push({ status, timeMs, listedFromMs });
}

export function addRequest(
  tenant: Tenant,
  status: string,
  fields: Omit<RoleRequest, 'id' | 'createdTimeMs' | 'statusChanges'>,
): RoleRequest {
  const createdTimeMs = tenant.getTimeMs();
  const request = { ...fields, id: randomUUID(), createdTimeMs, statusChanges: [] };
  changeStatus(tenant, request, status);
  tenant.requests.push(request);
  return request;
}

/** Decides every request that awaits approval. */
export function decideRequests(tenant: Tenant, decision: 'approve' | 'deny'): void {
  const timeMs = tenant.getTimeMs();
  for (const request of tenant.requests) {
    if (getCurrentStatus(tenant, request) !== 'PendingApproval') {
      continue;
    }
    // The decision is listed at once, so an approved request disappears before its instance appears.
    const status = decision === 'approve' ? 'Provisioned' : 'Denied';
    request.statusChanges.push({ status, timeMs, listedFromMs: timeMs });
    if (decision === 'approve') {
      addActivation(tenant, request, timeMs);
    }
  }
}

export function addSeededState(tenant: Tenant, role: TenantRole): void {
  const nowMs = tenant.getTimeMs();
  const { activation, assignment, openRequest } = role;

  function addInstance(type: RoleInstance['assignmentType'], startMs: number, endMs: number): void {
    tenant.instances.push({
      role,
      assignmentType: type,
      startTimeMs: startMs,
      endTimeMs: endMs,
      revokedTimeMs: Infinity,
      listedFromMs: 0,
      listedUntilMs: endMs,
    });
  }

  if (activation) {
    const { elapsedSeconds, remainingSeconds } = activation;
    addInstance('Activated', nowMs - elapsedSeconds * 1000, nowMs + remainingSeconds * 1000);
  }
  if (assignment) {
    addInstance('Assigned', -Infinity, nowMs + (assignment.endsInDays ?? Infinity) * MS_PER_DAY);
  }
  const fields = { role, action: 'selfActivate', duration: 'PT1H' } as const;
  if (openRequest?.startsInSeconds !== undefined) {
    const startTimeMs = nowMs + openRequest.startsInSeconds * 1000;
    addActivation(tenant, addRequest(tenant, 'Granted', { ...fields, startTimeMs }), startTimeMs);
  } else if (openRequest) {
    addRequest(tenant, 'PendingApproval', fields);
  }
}
