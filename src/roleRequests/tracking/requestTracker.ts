import isEqual from 'lodash/isEqual';
import { createActor } from 'xstate';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../lib/store';
import type { JsonStorage } from '../../storage/jsonStorage';
import { readLateResponse, type RequestAuditLog } from './readLateResponse';
import { buildRequestAuditEvent } from './requestAuditEvent';
import { roleMachine, type RoleActor } from './roleMachine';
import type { RequestUpdate, StoredRequest } from './storedRequest';

/** Owns one account's stored requests and their actors. */
export interface RequestTracker {
  /** Oldest first. */
  store: ReadonlyStore<{ requests: readonly StoredRequest[] }>;
  /** Returns false, and tracks none of newRequests, when they cannot be stored. */
  trackRequestsIfStored(newRequests: readonly StoredRequest[]): boolean;
  /** Tracks request even when it cannot be stored. */
  trackRequest(request: StoredRequest): void;
  /** Has no effect on a request that is already final. */
  updateRequest(localId: string, update: RequestUpdate): void;
  /** Applies the responses that arrived after a sign-out. */
  applyLateResponses(): void;
  /** Deletes the request. Has no effect until its final result is in the audit log. */
  releaseRequest(localId: string): void;
}

const REQUESTS_KEY = 'requests';

/** A request that was in flight when the app stopped may have reached the tenant. */
function restoreRequest(request: StoredRequest): StoredRequest {
  return request.progress.state === 'sending'
    ? { ...request, progress: { state: 'unconfirmed', failure: { code: 'interrupted' } } }
    : request;
}

function changesRequest({ progress, requestId }: RequestUpdate, request: StoredRequest): boolean {
  const addsRequestId = requestId !== undefined && request.requestId === undefined;
  return addsRequestId || !isEqual(progress, request.progress);
}

export function createRequestTracker(
  storage: JsonStorage,
  auditLog: RequestAuditLog,
): RequestTracker {
  const actorsByLocalId = new Map<string, RoleActor>();
  const store = createStore<{ requests: readonly StoredRequest[] }>(() => ({ requests: [] }));

  async function auditRequest(request: StoredRequest): Promise<boolean> {
    return (
      request.origin === 'external' ||
      auditLog.appendRequestEvent(buildRequestAuditEvent(request), request.auditSeq)
    );
  }

  function publishRequests(): void {
    const actors = [...actorsByLocalId.values()];
    const requests = actors.map((actor) => actor.getSnapshot().context.request);
    storage.writeValue(REQUESTS_KEY, requests);
    store.setState({ requests });
  }

  function startActor(request: StoredRequest): void {
    const actor = createActor(roleMachine, { input: { request, auditRequest } });
    actor.subscribe({
      complete() {
        actorsByLocalId.delete(request.localId);
        publishRequests();
      },
    });
    actorsByLocalId.set(request.localId, actor.start());
  }

  function updateRequest(localId: string, update: RequestUpdate): void {
    const actor = actorsByLocalId.get(localId);
    // Most polls of an open request report what is already known.
    if (actor && changesRequest(update, actor.getSnapshot().context.request)) {
      actor.send({ type: 'UPDATE', update });
      publishRequests();
    }
  }

  const storedRequests = (storage.readValue(REQUESTS_KEY) ?? []) as StoredRequest[];
  store.setState({ requests: storedRequests.map(restoreRequest) });
  store.getState().requests.forEach(startActor);

  return {
    store,

    trackRequestsIfStored(newRequests) {
      const requests = [...store.getState().requests, ...newRequests];
      const wasStored = storage.writeValue(REQUESTS_KEY, requests);
      if (wasStored) {
        newRequests.forEach(startActor);
        store.setState({ requests });
      }
      return wasStored;
    },

    trackRequest(request) {
      startActor(request);
      publishRequests();
    },

    updateRequest,

    applyLateResponses() {
      for (const request of store.getState().requests) {
        const update = readLateResponse(request, auditLog);
        if (update) {
          updateRequest(request.localId, update);
        }
      }
    },

    releaseRequest: (localId) => actorsByLocalId.get(localId)?.send({ type: 'RELEASE' }),
  };
}
