import type { ActiveRole } from '../../directory/roles';
import { CLOCK_TOLERANCE_MS } from '../../directory/serverClock';
import { isEarlierInstance, type StoredRequest } from '../tracking/storedRequest';

export type ActivatedInstance = Pick<ActiveRole, 'role' | 'startTimeMs' | 'endTimeMs'>;

export interface RoleOverlay {
  instancesByRoleKey: Map<string, ActivatedInstance>;
  /** Activations that may have given the user a role that no list shows. */
  unconfirmedByRoleKey: Map<string, StoredRequest>;
}

/** A refused duplicate is evidence of an activation that the lists do not show yet. */
function isUnconfirmedActivation({ action, progress }: StoredRequest): boolean {
  const failureCode = progress.state === 'failed' ? progress.failure.code : undefined;
  const isDuplicate = failureCode === 'alreadyActive' || failureCode === 'alreadyRequested';
  return action === 'activate' && (progress.state === 'unconfirmed' || isDuplicate);
}

/** Replays, oldest first, the requests whose results listedInstances may not include yet. */
export function overlayRequests(
  listedInstances: readonly ActivatedInstance[],
  unreplicatedRequests: readonly StoredRequest[],
): RoleOverlay {
  const instancesByRoleKey = new Map(listedInstances.map((listed) => [listed.role.key, listed]));
  const unconfirmedByRoleKey = new Map<string, StoredRequest>();

  for (const request of unreplicatedRequests) {
    const { role, action, progress } = request;
    const knownStartTimeMs = instancesByRoleKey.get(role.key)?.startTimeMs ?? 0;

    if (isUnconfirmedActivation(request)) {
      unconfirmedByRoleKey.set(role.key, request);
    }
    if (progress.state !== 'succeeded') {
      continue;
    }
    const { startTimeMs = progress.effectiveTimeMs, endTimeMs } = progress;
    if (action === 'activate' && knownStartTimeMs < startTimeMs - CLOCK_TOLERANCE_MS) {
      instancesByRoleKey.set(role.key, { role, startTimeMs, endTimeMs });
    }
    if (action === 'deactivate' && isEarlierInstance(request, knownStartTimeMs)) {
      instancesByRoleKey.delete(role.key);
    }
    // The duplicate that the service reported is the one that has now been ended.
    if (action !== 'activate' && unconfirmedByRoleKey.get(role.key)?.progress.state === 'failed') {
      unconfirmedByRoleKey.delete(role.key);
    }
  }
  return { instancesByRoleKey, unconfirmedByRoleKey };
}
