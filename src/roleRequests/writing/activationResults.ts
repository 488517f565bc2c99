import keyBy from 'lodash/keyBy';
import { createStore } from 'zustand/vanilla';
import type { ActivationDetails, Role } from '../../directory/roles';
import type { ReadonlyStore } from '../../lib/store';
import type { RequestTracker } from '../tracking/requestTracker';
import type { RequestProgress, StoredRequest } from '../tracking/storedRequest';

export interface ActivationResult {
  role: Role;
  details?: ActivationDetails;
  isRenewal: boolean;
  progress: RequestProgress;
}

/** The latest result of each role's activation, kept until the user has seen it. */
export interface ActivationResults {
  store: ReadonlyStore<{ results: readonly ActivationResult[] }>;
  /** Replaces any earlier result for the same role. */
  addResult(result: ActivationResult): void;
  removeResults(shouldRemove: (result: ActivationResult) => boolean): void;
}

/** Returns each role's newest activation request. */
export function listLatestActivations(requests: readonly StoredRequest[]): StoredRequest[] {
  const activations = requests.filter(({ action }) => action === 'activate');
  return Object.values(keyBy(activations, ({ role }) => role.key));
}

function toActivationResult({ role, details, origin, progress }: StoredRequest): ActivationResult {
  return { role, details, isRenewal: origin === 'renewal', progress };
}

/** Collects responses as well as what later reads reveal, such as an approval or a denial. */
export function createActivationResults(tracker: RequestTracker): ActivationResults {
  const store = createStore<{ results: readonly ActivationResult[] }>(() => ({
    // A renewal that an earlier launch left unfinished may have cost the user the role.
    results: listLatestActivations(tracker.store.getState().requests)
      .map(toActivationResult)
      .filter(({ isRenewal, progress }) => isRenewal && progress.state !== 'succeeded'),
  }));

  function addResult(result: ActivationResult): void {
    store.setState(({ results }) => ({
      results: Object.values(keyBy([...results, result], ({ role }) => role.key)),
    }));
  }

  function removeResults(shouldRemove: (result: ActivationResult) => boolean): void {
    const { results } = store.getState();
    if (results.some(shouldRemove)) {
      store.setState({ results: results.filter((result) => !shouldRemove(result)) });
    }
  }

  function isReportable(request: StoredRequest, previousProgress?: RequestProgress): boolean {
    const { origin, progress } = request;
    if (!previousProgress) {
      return origin !== 'external';
    }
    const wasRetried = !listLatestActivations(tracker.store.getState().requests).includes(request);
    if (wasRetried && 'failure' in progress) {
      return false;
    }
    const isShown = store.getState().results.some((result) => result.progress === previousProgress);
    return isShown || progress.state !== previousProgress.state;
  }

  function handleProgress(request: StoredRequest, previousProgress?: RequestProgress): void {
    const { action, role, origin, progress } = request;
    const wasCancelled = progress.state === 'failed' && progress.failure.code === 'cancelled';
    const wasDropped = origin === 'app' && progress.state === 'succeeded';
    if (action === 'activate' ? wasCancelled : wasDropped) {
      removeResults((result) => result.role.key === role.key);
    } else if (action === 'activate' && isReportable(request, previousProgress)) {
      addResult(toActivationResult(request));
    }
  }

  tracker.store.subscribe(({ requests }, { requests: previousRequests }) => {
    for (const request of requests) {
      const previousRequest = previousRequests.find(({ localId }) => localId === request.localId);
      if (request.progress !== previousRequest?.progress) {
        handleProgress(request, previousRequest?.progress);
      }
    }
  });

  return { store, addResult, removeResults };
}
