import sortBy from 'lodash/sortBy';
import { getPolicyKey, type EligibleRole, type Role } from '../../directory/roles';
import { MS_PER_MINUTE } from '../../lib/time';
import type { RoleListsByKind } from '../catalog/roleLists';
import type { RoleMetadata } from '../catalog/roleMetadata';
import {
  hasCreatedInstance,
  isEarlierInstance,
  isFinal,
  isReplicated,
  type StoredRequest,
} from '../tracking/storedRequest';
import { overlayRequests, type ActivatedInstance } from './overlayRequests';
import {
  ENDING_SOON_MS,
  type ActivatedCard,
  type EligibleCard,
  type RequestCard,
  type RoleCard,
  type RoleCards,
} from './roleCards';

export interface CardSources extends RoleMetadata {
  listsByKind: RoleListsByKind;
  requests: readonly StoredRequest[];
  minActiveDurationMs: number;
  nowMs: number;
}

export function buildRoleCard(role: Role, { policies, scopeNames }: RoleMetadata): RoleCard {
  const { target } = role;
  return {
    role,
    scopeName: target.kind === 'group' ? undefined : scopeNames[target.directoryScopeId ?? '/'],
    policy: policies[getPolicyKey(target)],
  };
}

/** Runs for every eligible role at every change, so it avoids the cost of object spread. */
function buildEligibleCard(eligibleRole: EligibleRole, metadata: RoleMetadata): EligibleCard {
  const { role, eligibilityEndTimeMs, isInherited } = eligibleRole;
  const { scopeName, policy } = buildRoleCard(role, metadata);
  return { role, scopeName, policy, eligibilityEndTimeMs, isInherited };
}

function getActivatedState(
  { startTimeMs, endTimeMs = Infinity }: ActivatedInstance,
  roleRequests: readonly StoredRequest[],
  nowMs: number,
): ActivatedCard['state'] {
  if (endTimeMs <= nowMs) {
    return 'expired';
  }
  const deactivation = roleRequests.findLast(
    (request) =>
      request.action === 'deactivate' &&
      !isFinal(request.progress) &&
      isEarlierInstance(request, startTimeMs),
  );
  if (!deactivation) {
    return 'active';
  }
  return deactivation.progress.state === 'unconfirmed' ? 'deactivationUnconfirmed' : 'deactivating';
}

/** Returns true when nothing known would stop or shorten a new activation of role. */
function canReactivate({ role, policy }: RoleCard, { listsByKind, nowMs }: CardSources): boolean {
  const eligibility = listsByKind[role.target.kind]?.eligibleRoles.find(
    (eligible) => eligible.role.key === role.key,
  );
  if (!eligibility || policy?.maxDurationMinutes === undefined || policy.requiresApproval) {
    return false;
  }
  const { eligibilityEndTimeMs = Infinity } = eligibility;
  return eligibilityEndTimeMs > nowMs + policy.maxDurationMinutes * MS_PER_MINUTE;
}

function buildActivatedCard(instance: ActivatedInstance, sources: CardSources): ActivatedCard {
  const { role, startTimeMs, endTimeMs } = instance;
  const { nowMs } = sources;
  const roleRequests = sources.requests.filter((request) => request.role.key === role.key);
  const deactivatableTimeMs = (startTimeMs ?? 0) + sources.minActiveDurationMs;
  const activation = roleRequests.findLast((request) => hasCreatedInstance(request, startTimeMs));
  const card = buildRoleCard(role, sources);
  const state = getActivatedState(instance, roleRequests, nowMs);

  return {
    ...card,
    state,
    startTimeMs,
    endTimeMs,
    isEndingSoon: endTimeMs !== undefined && endTimeMs - ENDING_SOON_MS <= nowMs,
    isRenewable:
      state === 'active' &&
      deactivatableTimeMs <= nowMs &&
      roleRequests.every(({ progress }) => isFinal(progress)) &&
      canReactivate(card, sources),
    deactivatableTimeMs: deactivatableTimeMs > nowMs ? deactivatableTimeMs : undefined,
    details: activation?.details,
  };
}

function getRequestState(request: StoredRequest, sources: CardSources): RequestCard['state'] {
  const { progress } = request;
  if (progress.state !== 'open') {
    return progress.state === 'sending' ? 'pending' : 'unconfirmed';
  }
  const isCancelling = sources.requests.some(
    (other) =>
      other.action === 'cancelRequest' &&
      other.requestId === request.requestId &&
      other.progress.state === 'sending',
  );
  if (isCancelling) {
    return 'cancelling';
  }
  // After its start, a scheduled role may be held, although no read has shown it yet.
  const hasStarted = progress.startTimeMs !== undefined && progress.startTimeMs <= sources.nowMs;
  return progress.status === 'provisioning' || hasStarted ? 'pending' : progress.status;
}

function buildRequestCard(request: StoredRequest, sources: CardSources): RequestCard {
  const { role, localId, requestId, createdTimeMs, progress } = request;
  return {
    ...buildRoleCard(role, sources),
    state: getRequestState(request, sources),
    localId,
    requestId,
    createdTimeMs,
    startTimeMs: progress.state === 'open' ? progress.startTimeMs : undefined,
    failure: 'failure' in progress ? progress.failure : undefined,
  };
}

/** Overlays the stored requests on Graph's lists. Nothing else holds card state. */
export function deriveRoleCards(sources: CardSources): RoleCards {
  const { listsByKind, requests } = sources;
  const allLists = Object.values(listsByKind);
  const activeRoles = allLists.flatMap((lists) => lists.activeRoles);
  const overlay = overlayRequests(
    activeRoles.filter(({ assignmentType }) => assignmentType === 'activated'),
    requests.filter(
      (request) =>
        !isReplicated(request, listsByKind[request.role.target.kind]?.readStartTimeMs ?? 0),
    ),
  );

  const activated = [...overlay.instancesByRoleKey.values()].map((instance) =>
    buildActivatedCard(instance, sources),
  );
  const openRequests = requests.filter(
    ({ action, progress: { state } }) =>
      action === 'activate' && (state === 'sending' || state === 'open'),
  );
  const assignedRoles = activeRoles.filter(({ assignmentType }) => assignmentType === 'assigned');
  const occupiedRoleKeys = new Set(
    [
      ...activated.filter(({ state }) => state !== 'expired'),
      ...openRequests,
      ...assignedRoles,
    ].map(({ role }) => role.key),
  );
  const isUnoccupied = ({ role }: { role: Role }): boolean => !occupiedRoleKeys.has(role.key);
  // An unconfirmed role is in both segments: it may be held, and it can be requested again.
  const unconfirmedRequests = [...overlay.unconfirmedByRoleKey.values()].filter(isUnoccupied);

  return {
    eligible: allLists
      .flatMap((lists) => lists.eligibleRoles)
      .filter(isUnoccupied)
      .map((eligibleRole) => buildEligibleCard(eligibleRole, sources)),
    activated: sortBy(activated, ({ endTimeMs = Infinity }) => endTimeMs),
    requests: [...openRequests, ...unconfirmedRequests].map((request) =>
      buildRequestCard(request, sources),
    ),
    assigned: assignedRoles.map(({ role, endTimeMs, isInherited }) => ({
      ...buildRoleCard(role, sources),
      endTimeMs,
      isInherited,
    })),
  };
}
