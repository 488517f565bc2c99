import {
  ACTIVATED,
  buildScheduleRequest,
  END_TIME_MS,
  SENT_TIME_MS,
} from '../../../test/roleRequests/builders';
import { interpretScheduleRequest } from './interpretScheduleRequest';

function interpretFields(fields, nowMs = SENT_TIME_MS) {
  return interpretScheduleRequest(buildScheduleRequest(fields), { nowMs, effectiveTimeMs: nowMs });
}

test.each([
  ['provisioned', ACTIVATED],
  ['pendingApproval', { state: 'open', status: 'awaitingApproval' }],
  ['provisioning', { state: 'open', status: 'provisioning' }],
  ['granted', { state: 'open', status: 'provisioning' }],
  ['denied', { state: 'failed', failure: { code: 'denied' } }],
  ['failed', { state: 'failed', failure: { code: 'provisioningFailed' } }],
  ['cancelled', { state: 'failed', failure: { code: 'cancelled' } }],
  ['revoked', { state: 'failed', failure: { code: 'cancelled' } }],
])('maps an activation with status %s', (status, expectedProgress) => {
  expect(interpretFields({ status })).toMatchObject(expectedProgress);
});

test('a revoked deactivation has succeeded', () => {
  expect(interpretFields({ action: 'deactivate', status: 'revoked' }).state).toBe('succeeded');
});

test('a future start is scheduled, even when its status is provisioned', () => {
  const startTimeMs = SENT_TIME_MS + 60_000;

  expect(interpretFields({ startTimeMs })).toEqual({
    state: 'open',
    status: 'scheduled',
    startTimeMs,
  });
});

test('a start within the clock tolerance is not scheduled', () => {
  expect(interpretFields({ startTimeMs: SENT_TIME_MS + 2000 }).state).toBe('succeeded');
});

test('a granted request whose end has passed is no longer open', () => {
  expect(interpretFields({ status: 'granted' }, END_TIME_MS).state).toBe('succeeded');
});
