import {
  ACTIVATED,
  AWAITING_APPROVAL,
  buildInstance,
  buildRequest,
  buildScheduleRequest,
  EARLIER_INSTANCE,
  SENT_TIME_MS,
  SUCCEEDED,
  UNCONFIRMED,
} from '../../../test/roleRequests/builders';
import { reconcileRequest } from './reconcileRequest';
import { REPLICATION_LAG_MS } from './storedRequest';

const READ_TIME_MS = SENT_TIME_MS + 600_000;
const MISSING_FOR_LAG = { ...UNCONFIRMED, missingSinceMs: READ_TIME_MS - REPLICATION_LAG_MS };

function reconcileFields(requestFields, evidence) {
  return reconcileRequest(buildRequest(requestFields), {
    readStartTimeMs: READ_TIME_MS,
    history: [],
    otherRequests: [],
    ...evidence,
  });
}

describe('an unconfirmed activation', () => {
  test.each([
    ['approval', { hasApprovalStage: true }],
    ['slow provisioning', { completedTimeMs: SENT_TIME_MS + 30_000 }],
  ])('stays open after %s until its instance is listed', (_, fields) => {
    const { progress } = reconcileFields({}, { history: [buildScheduleRequest(fields)] });

    expect(progress).toMatchObject({ state: 'open', status: 'provisioning' });
  });

  test('is confirmed by a matching request, and takes its ID', () => {
    const update = reconcileFields({}, { history: [buildScheduleRequest()] });

    expect(update).toEqual({ progress: ACTIVATED, requestId: 'request-1' });
  });

  test('is confirmed by a new instance', () => {
    expect(reconcileFields({}, { instance: buildInstance() }).progress).toEqual(ACTIVATED);
  });

  test.each([
    ['an earlier instance', { instance: EARLIER_INSTANCE }],
    ['an earlier request', { history: [buildScheduleRequest({ createdTimeMs: 1 })] }],
    ['a deactivation', { history: [buildScheduleRequest({ action: 'deactivate' })] }],
  ])('is not confirmed by %s', (_, evidence) => {
    expect(reconcileFields({}, evidence).progress.state).toBe('unconfirmed');
  });

  test('is not confirmed by the request and instance of a confirmed retry', () => {
    const evidence = {
      instance: buildInstance(),
      history: [buildScheduleRequest()],
      otherRequests: [buildRequest({ progress: ACTIVATED })],
    };

    expect(reconcileFields({}, evidence).progress.state).toBe('unconfirmed');
  });

  test('is not confirmed by the approval of another request', () => {
    const evidence = {
      instance: buildInstance(),
      history: [buildScheduleRequest()],
      otherRequests: [buildRequest({ requestId: 'request-1', progress: AWAITING_APPROVAL })],
    };

    expect(reconcileFields({}, evidence).progress.state).toBe('unconfirmed');
  });

  test('does not take the ID of a denied request when an instance confirms it', () => {
    const history = [buildScheduleRequest({ status: 'denied' })];

    expect(reconcileFields({}, { instance: buildInstance(), history })).toEqual({
      progress: ACTIVATED,
    });
  });

  test('counts the lag from the first read without evidence', () => {
    expect(reconcileFields().progress).toEqual({ ...UNCONFIRMED, missingSinceMs: READ_TIME_MS });
  });

  test('fails once evidence has been missing for the whole lag', () => {
    const { progress } = reconcileFields({ progress: MISSING_FOR_LAG });

    expect(progress).toMatchObject({ state: 'failed', failure: { code: 'notReceived' } });
  });
});

describe('an open activation', () => {
  const request = { requestId: 'request-1', progress: AWAITING_APPROVAL };

  test('fails as soon as it is listed as denied', () => {
    const history = [buildScheduleRequest({ status: 'denied' })];

    expect(reconcileFields(request, { history }).progress.failure).toEqual({ code: 'denied' });
  });

  test('stays open until its instance is listed, also without an approval ID', () => {
    const { progress } = reconcileFields(request, { history: [buildScheduleRequest()] });

    expect(progress).toMatchObject({ state: 'open', status: 'provisioning' });
  });

  test('takes its start from the instance, not from the request', () => {
    const instance = buildInstance({ startTimeMs: READ_TIME_MS });

    const { progress } = reconcileFields(request, { instance, history: [buildScheduleRequest()] });

    expect(progress.startTimeMs).toBe(READ_TIME_MS);
  });
});

describe('an unconfirmed deactivation', () => {
  const request = { action: 'deactivate', progress: MISSING_FOR_LAG };

  test('is confirmed by a matching request', () => {
    const history = [buildScheduleRequest({ action: 'deactivate', status: 'revoked' })];

    expect(reconcileFields(request, { history }).progress.state).toBe('succeeded');
  });

  test('was not received if its instance outlasts the lag', () => {
    const { progress } = reconcileFields(request, { instance: EARLIER_INSTANCE });

    expect(progress.failure).toEqual({ code: 'notReceived' });
  });

  test('is not a success when the role ended without a request', () => {
    expect(reconcileFields(request).progress.failure).toEqual({ code: 'notActive' });
  });
});

describe('an unconfirmed cancellation', () => {
  const request = { action: 'cancelRequest', requestId: 'request-1' };
  const history = [buildScheduleRequest({ status: 'cancelled' })];

  test('is confirmed when its request is listed as cancelled', () => {
    expect(reconcileFields(request, { history }).progress.state).toBe('succeeded');
  });

  test('is not confirmed by the success of a retry', () => {
    const otherRequests = [buildRequest({ ...request, progress: SUCCEEDED })];

    expect(reconcileFields(request, { history, otherRequests }).progress.state).toBe('unconfirmed');
  });
});
