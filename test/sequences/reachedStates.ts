import { listOpenAccounts } from './simulation';

/** A run that misses one of these proves too little, so the test fails. */
export const REQUIRED_STATES = [
  'card active',
  'card awaitingApproval',
  'card cancelling',
  'card deactivating',
  'card deactivationUnconfirmed',
  'card expired',
  'card pending',
  'card unconfirmed',
  'activate succeeded',
  'activate unconfirmed connectionLost',
  'activate unconfirmed interrupted',
  'activate unconfirmed serviceUnavailable',
  'activate unconfirmed timeout',
  'activate failed cancelled',
  'activate failed denied',
  'activate failed notReceived',
  'activate failed throttled',
  'deactivate succeeded',
  'deactivate failed activeDurationTooShort',
  'deactivate failed notReceived',
  'cancelRequest succeeded',
  'renew succeeded',
  'renew failed interrupted',
  'renew unconfirmed interrupted',
  // An approval, slow provisioning, a group and the second organisation.
  'activated Global Administrator',
  'activated Intune Administrator',
  'activated Production Operators',
  'activated Security Reader',
];

function describeRequest({ action, origin, progress: { state, failure } }) {
  const command = origin === 'renewal' && action === 'activate' ? 'renew' : action;
  return failure ? `${command} ${state} ${failure.code}` : `${command} ${state}`;
}

export function listCurrentStates(simulation) {
  return listOpenAccounts(simulation).flatMap(({ account }) => {
    const { activated, requests } = account.cardStore.getState();
    const storedRequests = account.requestStore.getState().requests;
    return [
      ...[...activated, ...requests].map(({ state }) => `card ${state}`),
      ...activated.map(({ role }) => `activated ${role.displayName}`),
      ...storedRequests.map(describeRequest),
    ];
  });
}
