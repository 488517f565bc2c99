import {
  ACTIVATED,
  AWAITING_APPROVAL,
  buildFailedProgress,
  buildRequest,
} from '../../../test/roleRequests/builders';
import { createJsonStorage } from '../../storage/jsonStorage';
import { createMemoryKeyValueStore } from '../../storage/memoryKeyValueStore';
import { createRequestTracker } from './requestTracker';

const { localId } = buildRequest();

let storage;
let auditWriter;
let tracker;

async function finishRequest(progress) {
  tracker.updateRequest(localId, { progress });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  storage = createJsonStorage(createMemoryKeyValueStore(), jest.fn());
  auditWriter = { appendRequestEvent: jest.fn().mockResolvedValue(true) };
  tracker = createRequestTracker(storage, auditWriter);
  tracker.trackRequest(buildRequest({ progress: { state: 'sending' } }));
});

test('restores a request that was in flight as unconfirmed', () => {
  const [{ progress }] = createRequestTracker(storage, auditWriter).store.getState().requests;

  expect(progress).toEqual({ state: 'unconfirmed', failure: { code: 'interrupted' } });
});

test('never changes a final result', async () => {
  await finishRequest(ACTIVATED);

  await finishRequest(buildFailedProgress('cancelled'));

  expect(tracker.store.getState().requests[0].progress).toEqual(ACTIVATED);
});

test('publishes nothing for an update that repeats the stored progress', () => {
  tracker.updateRequest(localId, { progress: AWAITING_APPROVAL, requestId: 'request-1' });
  const listener = jest.fn();
  tracker.store.subscribe(listener);

  tracker.updateRequest(localId, { progress: { ...AWAITING_APPROVAL }, requestId: 'request-1' });

  expect(listener).not.toHaveBeenCalled();
});

test('releases a request whose result is in the audit log', async () => {
  await finishRequest(ACTIVATED);

  tracker.releaseRequest(localId);

  expect(tracker.store.getState().requests).toEqual([]);
});

describe('releasing a request whose audit entry could not be written', () => {
  beforeEach(async () => {
    auditWriter.appendRequestEvent.mockResolvedValueOnce(false);
    await finishRequest(ACTIVATED);
    tracker.releaseRequest(localId);
  });

  test('keeps the request', () => {
    expect(tracker.store.getState().requests).toHaveLength(1);
  });

  test('writes the entry again', () => {
    expect(auditWriter.appendRequestEvent).toHaveBeenCalledTimes(2);
  });
});
