import { createStore } from 'zustand/vanilla';
import type { ActivationDetails, Role } from '../../directory/roles';
import type { ReadonlyStore } from '../../lib/store';
import type { RequestTracker } from '../tracking/requestTracker';
import type { RequestProgress } from '../tracking/storedRequest';

export interface ActivationResult {
  role: Role;
  details?: ActivationDetails;
  isRenewal: boolean;
  progress: RequestProgress;
}

/** The latest news of each activation, kept until the user has seen it. */
export interface ActivationResults {
  store: ReadonlyStore<{ results: readonly ActivationResult[] }>;
  /** Replaces any earlier result for the same role. */
  addResult(result: ActivationResult): void;
  clearResults(): void;
}

/** Collects responses as well as what later reads reveal, such as an approval or a denial. */
export function createActivationResults(tracker: RequestTracker): ActivationResults {
  const resultsByRoleKey = new Map<string, ActivationResult>();
  const store = createStore<{ results: readonly ActivationResult[] }>(() => ({ results: [] }));

  function addResult(result: ActivationResult): void {
    const { role, progress } = result;
    // The user knows about their own cancellation.
    if (progress.state === 'failed' && progress.failure.code === 'cancelled') {
      resultsByRoleKey.delete(role.key);
    } else {
      resultsByRoleKey.set(role.key, result);
    }
    store.setState({ results: [...resultsByRoleKey.values()] });
  }

  tracker.store.subscribe(({ requests }, { requests: previousRequests }) => {
    for (const { localId, action, role, details, origin, progress } of requests) {
      const previousRequest = previousRequests.find((request) => request.localId === localId);
      const isDiscovery = !previousRequest && origin === 'external';
      if (
        action === 'activate' &&
        !isDiscovery &&
        progress.state !== previousRequest?.progress.state
      ) {
        addResult({ role, details, isRenewal: origin === 'renewal', progress });
      }
    }
  });

  return {
    store,
    addResult,
    clearResults() {
      resultsByRoleKey.clear();
      store.setState({ results: [] });
    },
  };
}
