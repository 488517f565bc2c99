import { MAX_RENEWAL_DURATION_MS } from '../../src/roleRequests/writing/renewRole';
import {
  advanceSeconds,
  getCurrentSession,
  listOrganisations,
  relaunchServices,
  suspendApp,
  TENANTS,
  updateTenantSettings,
} from './simulation';
import { NETWORK_FAULTS } from './steps';
import { failNextRequest, submitWrite } from './submitWrite';

const STEP_HANDLERS = {
  activate: submitWrite,
  deactivate: submitWrite,
  cancelRequest: submitWrite,
  renew: submitWrite,
  suspendApp,
  updateTenantSettings,

  refresh: (simulation) =>
    void getCurrentSession(simulation).accountServices?.refresher.refreshAll(),

  advanceClock: (_, { seconds }) => advanceSeconds(seconds),

  decideRequests: ({ cloud }, { decision }) =>
    TENANTS.forEach(({ domain }) => cloud.decideRequests(decision, domain)),

  setLatency: ({ cloud }, { latencyMs }) => cloud.setLatency(latencyMs),

  failNextRead: (simulation, { fault }) =>
    failNextRequest(simulation, 'GET', NETWORK_FAULTS[fault]),

  setDeviceClock(simulation, { skewMinutes }) {
    simulation.hasDeviceClockChanged = true;
    simulation.device.setState({ wallClockSkewMs: skewMinutes * 60_000 });
  },

  /** Without a response after the launch, the app has only the device's clock. */
  async relaunch(simulation, { isReadLost }) {
    simulation.device.setState({ isNetworkUntrusted: isReadLost });
    await relaunchServices(simulation);
    simulation.device.setState({ isNetworkUntrusted: false });
  },

  /** runStep signs in again afterwards. */
  async signOut(simulation, { seconds }) {
    simulation.services.sessionManager.signOut(getCurrentSession(simulation).organisation.id);
    await advanceSeconds(seconds);
  },

  switchOrganisation(simulation) {
    const currentId = getCurrentSession(simulation).organisation.id;
    const { id } = listOrganisations(simulation).find((other) => other.id !== currentId);
    simulation.services.sessionManager.switchOrganisation(id);
  },
};

/** A session ends with a sign-out, or with a second 401 for one request. */
function restartEndedSessions(simulation) {
  listOrganisations(simulation)
    .filter(({ status }) => status !== 'signedIn')
    .forEach(({ id }) => simulation.services.sessionManager.signIn(id));
}

function hasExpiryWithinMinute(simulation) {
  return listOrganisations(simulation).some(({ tenant }) =>
    tenant.instances.some(({ endTimeMs }) => Math.abs(endTimeMs - tenant.getTimeMs()) < 60_000),
  );
}

export async function runStep(simulation, step) {
  await STEP_HANDLERS[step.type](simulation, step);
  restartEndedSessions(simulation);
  await advanceSeconds(0);
}

/** Ends the faults and decides every open request, then leaves the app to poll by itself. */
export async function settleSimulation(simulation) {
  simulation.cloud.clearFaults();
  simulation.cloud.setLatency(0);
  // No write stays in flight for longer than a renewal.
  await advanceSeconds(MAX_RENEWAL_DURATION_MS / 1000);
  await runStep(simulation, { type: 'decideRequests', decision: 'deny' });
  // Longer than the replication lag plus the two minutes that fail an unconfirmed request.
  await advanceSeconds(360);
  // An Expired card stays until the next poll.
  while (hasExpiryWithinMinute(simulation)) {
    await advanceSeconds(60);
  }
}
