import { buildResultToast, summarizeFailedResults } from './describeActivationResults';

function buildResults(states) {
  return states.map((state) => ({ role: { displayName: 'Global Reader' }, progress: { state } }));
}

test.each([
  [['succeeded'], 'Global Reader activated'],
  [['succeeded', 'succeeded'], '2 roles activated'],
  [['succeeded', 'open'], '1 of 2 roles activated'],
  [['open'], 'Request sent'],
  [['open', 'open'], '2 requests sent'],
])('the toast for %j is %j', (states, expectedTitle) => {
  expect(buildResultToast(buildResults(states)).title).toBe(expectedTitle);
});

test.each([
  [['failed'], 'Not activated'],
  [['unconfirmed'], 'No answer from Microsoft'],
  [['succeeded', 'failed'], '1 of 2 roles activated'],
  [['succeeded', 'unconfirmed'], '1 of 2 roles confirmed'],
])('the summary of %j is %j', (states, expectedTitle) => {
  expect(summarizeFailedResults(buildResults(states))).toBe(expectedTitle);
});
