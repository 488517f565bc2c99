import {
  ACTIVATED,
  AWAITING_APPROVAL,
  buildCardSources,
  buildFailedProgress,
  buildInstance,
  buildRequest,
  EARLIER_INSTANCE,
  END_TIME_MS,
  SENT_TIME_MS,
  SUCCEEDED,
  UNCONFIRMED,
} from '../../../test/roleRequests/builders';
import { REPLICATION_LAG_MS } from '../tracking/storedRequest';
import { deriveRoleCards } from './deriveRoleCards';

const LAG_END_TIME_MS = SENT_TIME_MS + REPLICATION_LAG_MS;

function deriveCardStates(sources) {
  const { eligible, activated, requests } = deriveRoleCards(buildCardSources(sources));
  return [...eligible, ...activated, ...requests].map(({ state = 'eligible' }) => state);
}

test.each([
  ['in flight', { state: 'sending' }, ['pending']],
  ['awaiting approval', AWAITING_APPROVAL, ['awaitingApproval']],
  ['unconfirmed', UNCONFIRMED, ['eligible', 'unconfirmed']],
  ['refused as a duplicate', buildFailedProgress('alreadyActive'), ['eligible', 'unconfirmed']],
  ['denied', buildFailedProgress('denied'), ['eligible']],
])('derives the cards of an activation that is %s', (_, progress, expectedStates) => {
  expect(deriveCardStates({ requests: [buildRequest({ progress })] })).toEqual(expectedStates);
});

describe('a successful activation', () => {
  const requests = [buildRequest({ progress: ACTIVATED })];

  test('overrides lists that were read during the lag', () => {
    expect(deriveCardStates({ requests, readStartTimeMs: LAG_END_TIME_MS - 1 })).toEqual([
      'active',
    ]);
  });

  test('still overrides them after the lag, until a new read', () => {
    expect(deriveCardStates({ requests, nowMs: LAG_END_TIME_MS + 1 })).toEqual(['active']);
  });

  test('yields to lists that were read after the lag', () => {
    expect(deriveCardStates({ requests, readStartTimeMs: LAG_END_TIME_MS })).toEqual(['eligible']);
  });

  test('shares one card with its listed instance', () => {
    expect(deriveCardStates({ requests, activeRoles: [buildInstance()] })).toEqual(['active']);
  });
});

describe('a successful deactivation', () => {
  const requests = [buildRequest({ action: 'deactivate', progress: SUCCEEDED })];

  test('hides the instance that it ended', () => {
    expect(deriveCardStates({ requests, activeRoles: [EARLIER_INSTANCE] })).toEqual(['eligible']);
  });

  test('does not hide an instance that started later', () => {
    const activeRoles = [buildInstance({ startTimeMs: SENT_TIME_MS + 10_000 })];

    expect(deriveCardStates({ requests, activeRoles })).toEqual(['active']);
  });

  test('yields to lists that were read after the lag', () => {
    const sources = { requests, activeRoles: [EARLIER_INSTANCE], readStartTimeMs: LAG_END_TIME_MS };

    expect(deriveCardStates(sources)).toEqual(['active']);
  });
});

test('an instance past its end is expired, and its role is eligible again', () => {
  const sources = { activeRoles: [buildInstance()], nowMs: END_TIME_MS };

  expect(deriveCardStates(sources)).toEqual(['eligible', 'expired']);
});
