import type { AuditEvent, AuditResult } from '../../audit/auditEntry';
import type { Role } from '../../directory/roles';
import type { RequestFailure } from '../requestFailure';
import type { RequestProgress, StoredRequest } from './storedRequest';

export function getRoleAuditFields({ displayName, target }: Role): Partial<AuditEvent> {
  if (target.kind === 'group') {
    return { roleName: displayName, groupId: target.groupId, accessId: target.accessId };
  }
  const { roleDefinitionId, directoryScopeId, appScopeId } = target;
  return { roleName: displayName, roleDefinitionId, directoryScopeId, appScopeId };
}

/** Returns the failure's code, followed by the service's own code if it has one. */
function formatFailure(failure: RequestFailure): string {
  const serviceCode = 'serviceCode' in failure ? failure.serviceCode : undefined;
  return serviceCode === undefined ? failure.code : `${failure.code}: ${serviceCode}`;
}

function describeProgress(progress: RequestProgress): { result: AuditResult; detail: string } {
  switch (progress.state) {
    case 'succeeded':
      return { result: 'success', detail: 'confirmed' };
    case 'failed':
      return { result: 'failure', detail: formatFailure(progress.failure) };
    case 'open':
      return { result: 'pending', detail: progress.status };
    default:
      return { result: 'pending', detail: 'unconfirmed' };
  }
}

export function buildRequestAuditEvent(request: StoredRequest): AuditEvent & { localId: string } {
  return {
    action: request.action,
    ...describeProgress(request.progress),
    ...getRoleAuditFields(request.role),
    ...request.details,
    requestId: request.requestId,
    localId: request.localId,
  };
}
