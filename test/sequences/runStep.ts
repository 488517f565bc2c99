import sortBy from 'lodash/sortBy';
import { listElevatedCards } from '../../src/roleRequests/cards/roleCards';
import { buildDropCommand } from '../../src/roleRequests/writing/roleCommand';
import {
  advanceSeconds,
  getCurrentSession,
  listOrganisations,
  relaunchServices,
  setReplicationLag,
  TENANTS,
} from './simulation';
import { NETWORK_FAULTS } from './steps';

const DETAILS = { durationMinutes: 30, justification: 'Patch rollout' };

/** A stalled response keeps the write in flight until the app is killed. */
const KILL_FAULTS = {
  killBeforeDelivery: NETWORK_FAULTS.timeout,
  killAfterDelivery: NETWORK_FAULTS.processedTimeout,
};

function failNextRequest({ cloud }, method, fault) {
  cloud.addFault({ ...fault, method, urlIncludes: '/v1.0/', count: 1 });
}

/** Returns every command that the current account's cards and "Deactivate all" offer. */
function listCommands(simulation) {
  const { status, accountServices } = getCurrentSession(simulation);
  if (status !== 'signedIn') {
    return [];
  }
  const cards = accountServices.cardStore.getState();
  const commands = [
    ...cards.eligible.map(({ role }) => ({ action: 'activate', role, details: DETAILS })),
    ...listElevatedCards(cards).map(buildDropCommand),
  ];
  return sortBy(commands, ({ role }) => role.displayName !== simulation.preferredRoleName);
}

/** Does not wait for the response, so that later steps run while the write is in flight. */
async function submitWrite(simulation, action, { cardIndex, promptResult, fault }) {
  const commands = listCommands(simulation).filter((command) => command.action === action);
  if (commands.length === 0) {
    return;
  }
  if (fault !== 'none') {
    failNextRequest(simulation, 'POST', NETWORK_FAULTS[fault] ?? KILL_FAULTS[fault]);
  }
  const { writePath, writer } = getCurrentSession(simulation).accountServices;
  const command = commands[cardIndex % commands.length];
  simulation.device.setState({ promptResult });
  void writePath.submitCommands({ commands: [{ writer, command }] });
  await advanceSeconds(0);
  simulation.device.setState({ promptResult: 'pass' });
  if (fault in KILL_FAULTS) {
    await relaunchServices(simulation);
  }
}

const STEP_HANDLERS = {
  activate: (simulation, step) => submitWrite(simulation, 'activate', step),

  deactivate: (simulation, step) => submitWrite(simulation, 'deactivate', step),

  cancel: (simulation, step) => submitWrite(simulation, 'cancelRequest', step),

  refresh: (simulation) =>
    void getCurrentSession(simulation).accountServices.refresher.refreshAll(),

  advanceClock: (_, { seconds }) => advanceSeconds(seconds),

  async suspendApp({ device }, { seconds }) {
    device.setState({ appState: 'background' });
    await advanceSeconds(seconds);
    device.setState({ appState: 'active' });
  },

  decideRequests: ({ cloud }, { decision }) =>
    TENANTS.forEach(({ domain }) => cloud.decideRequests(decision, domain)),

  setReplicationLag,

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

  switchOrganisation(simulation) {
    const currentId = getCurrentSession(simulation).organisation.id;
    const { id } = listOrganisations(simulation).find((other) => other.id !== currentId);
    simulation.services.sessionManager.switchOrganisation(id);
  },
};

/** A second 401 for one request ends the session, so the user has to sign in again. */
function signInWhereExpired(simulation) {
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
  signInWhereExpired(simulation);
  await advanceSeconds(0);
}

/** Ends the faults and decides every open request, then leaves the app to poll by itself. */
export async function settleSimulation(simulation) {
  simulation.cloud.clearFaults();
  simulation.cloud.setLatency(0);
  // Longer than the timeout of a write in flight.
  await advanceSeconds(21);
  await runStep(simulation, { type: 'decideRequests', decision: 'deny' });
  // Longer than the replication lag plus the two minutes that fail an unconfirmed request.
  await advanceSeconds(360);
  // An Expired card stays until the next poll.
  while (hasExpiryWithinMinute(simulation)) {
    await advanceSeconds(60);
  }
}
