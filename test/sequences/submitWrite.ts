import sortBy from 'lodash/sortBy';
import { listElevatedCards } from '../../src/roleRequests/cards/roleCards';
import { buildDropCommand } from '../../src/roleRequests/writing/roleCommand';
import { advanceSeconds, getCurrentSession, relaunchServices, suspendApp } from './simulation';
import { NETWORK_FAULTS } from './steps';

const DETAILS = { durationMinutes: 30, justification: 'Patch rollout' };

/** A stalled response keeps the write in flight until the app is killed. */
const KILL_FAULTS = {
  killBeforeDelivery: NETWORK_FAULTS.timeout,
  killAfterDelivery: NETWORK_FAULTS.processedTimeout,
};

export function failNextRequest({ cloud }, method, fault) {
  cloud.addFault({ ...fault, method, urlIncludes: '/v1.0/', count: 1 });
}

function buildRenewalCommand({ role }) {
  const callbacks = { isAppLocked: () => false, scheduleWarning: () => Promise.resolve() };
  return { action: 'renew', role, details: DETAILS, ...callbacks };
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
    ...cards.activated.filter(({ isRenewable }) => isRenewable).map(buildRenewalCommand),
    ...listElevatedCards(cards).map(buildDropCommand),
  ];
  return sortBy(commands, ({ role }) => role.displayName !== simulation.preferredRoleName);
}

/** Does not wait for the response, so that later steps run while the write is in flight. */
export async function submitWrite(simulation, step) {
  const { type, cardIndex, promptResult, fault, failedAction, backgroundSeconds } = step;
  const commands = listCommands(simulation).filter(({ action }) => action === type);
  if (commands.length === 0) {
    return;
  }
  if (fault !== 'none') {
    const faultFields = NETWORK_FAULTS[fault] ?? KILL_FAULTS[fault];
    failNextRequest(simulation, 'POST', { ...faultFields, bodyIncludes: failedAction });
  }

  const { device } = simulation;
  const { writePath, writer } = getCurrentSession(simulation).accountServices;
  device.setState({ promptResult });
  void writePath.submitCommands({
    commands: [{ writer, command: commands[cardIndex % commands.length] }],
    onVerified: () =>
      device.setState({ appState: backgroundSeconds > 0 ? 'background' : 'active' }),
  });
  await advanceSeconds(0);
  device.setState({ promptResult: 'pass' });

  if (backgroundSeconds > 0) {
    await suspendApp(simulation, { seconds: backgroundSeconds });
  }
  if (fault in KILL_FAULTS) {
    await relaunchServices(simulation);
  }
}
