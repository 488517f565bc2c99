import {
  ACTIVATED,
  AWAITING_APPROVAL,
  buildCardSources,
  buildFailedProgress,
  buildRequest,
  EARLIER_INSTANCE,
  END_TIME_MS,
} from '../../../test/roleRequests/builders';
import { deriveRoleCards } from '../cards/deriveRoleCards';
import { needsPolling } from './needsPolling';

const APPROVAL = { requests: [buildRequest({ progress: AWAITING_APPROVAL })] };
const EXPIRED = { activeRoles: [EARLIER_INSTANCE], nowMs: END_TIME_MS };
const SCHEDULED = {
  requests: [
    buildRequest({ progress: { state: 'open', status: 'scheduled', startTimeMs: END_TIME_MS } }),
  ],
};
const ENDED_ELSEWHERE = {
  activeRoles: [EARLIER_INSTANCE],
  requests: [buildRequest({ action: 'deactivate', progress: buildFailedProgress('notActive') })],
};

function isPolled({
  kind = 'directoryRole',
  failure,
  isVisible = true,
  hasLists = true,
  ...fields
}) {
  const sources = buildCardSources(fields);
  const cards = deriveRoleCards(sources);
  return needsPolling(kind, { cards, requests: sources.requests, failure, isVisible, hasLists });
}

test.each([
  ['a request that awaits approval', APPROVAL],
  ['an open request after a refused read', { ...APPROVAL, failure: { code: 'missingConsent' } }],
  ['an unconfirmed request', { requests: [buildRequest()] }],
  ['a scheduled request after its start', { ...SCHEDULED, nowMs: END_TIME_MS }],
  ['an expired role', EXPIRED],
  ['a listed role that the service has reported as ended', ENDED_ELSEWHERE],
  ['a transient failure', { failure: { code: 'timeout' } }],
  [
    'a transient failure of the first read of a hidden account',
    { failure: { code: 'timeout' }, isVisible: false, hasLists: false },
  ],
  ['a hidden account that has never been read', { isVisible: false, hasLists: false }],
])('polls for %s', (_, state) => {
  expect(isPolled(state)).toBe(true);
});

test.each([
  ['a running activation', { requests: [buildRequest({ progress: ACTIVATED })] }],
  ['a scheduled request before its start', SCHEDULED],
  ['a request of the other kind', { ...APPROVAL, kind: 'group' }],
  ['an expired role after a refused read', { ...EXPIRED, failure: { code: 'missingConsent' } }],
  ['a transient failure of a hidden account', { failure: { code: 'timeout' }, isVisible: false }],
])('does not poll for %s', (_, state) => {
  expect(isPolled(state)).toBe(false);
});
