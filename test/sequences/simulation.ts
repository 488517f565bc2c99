/** The app's services, without a UI, on a fake device that is signed in to two fake tenants. */
import cloneDeep from 'lodash/cloneDeep';
import { addSeededState } from '../../dev/fakeTenant/pim/roleState';
import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { createFakeDevice } from '../../dev/platform/fakeDevice';
import { createServices } from '../../src/app/createServices';
import { createTestEnvironment } from '../testEnvironment';

/** Names are unique across both tenants, so a name identifies a role. */
export const TENANTS = [
  {
    domain: 'contoso.example',
    roles: [
      { name: 'Exchange Administrator' },
      { name: 'Global Administrator', requiresApproval: true },
      { name: 'Intune Administrator', provisioningDelaySeconds: 15 },
      { name: 'User Administrator', activation: { elapsedSeconds: 600, remainingSeconds: 1200 } },
      { name: 'Production Operators', accessId: 'member' },
    ],
  },
  {
    domain: 'fabrikam.example',
    roles: [
      { name: 'Security Reader' },
      { name: 'Release Managers', accessId: 'owner', requiresApproval: true },
    ],
  },
];

export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

export function listOrganisations({ services, cloud }) {
  const { sessions } = services.sessionManager.store.getState();
  return sessions.map(({ organisation, status, accountServices }) => ({
    id: organisation.id,
    status,
    account: accountServices,
    tenant: cloud.getTenant(organisation.config.tenantId),
  }));
}

export function getCurrentSession({ services }) {
  return services.sessionManager.store.getState().currentSession;
}

/** Omits an organisation between its sign-out and its next sign-in. */
export function listOpenAccounts(simulation) {
  return listOrganisations(simulation).filter(({ account }) => account !== undefined);
}

export function updateTenantSettings({ cloud }, { settings }) {
  TENANTS.forEach(({ domain }) => cloud.updateSettings(settings, domain));
}

/** Responses still arrive in the background, but the app's timers do not fire. */
export async function suspendApp({ device }, { seconds }) {
  device.setState({ appState: 'background' });
  await advanceSeconds(seconds);
  device.setState({ appState: 'active' });
}

function observeCards(simulation) {
  // A store holds its listeners in a set, so subscribing again has no effect.
  const listener = () => simulation.onCardsChange(simulation);
  const subscribeToAccounts = () =>
    listOpenAccounts(simulation).forEach(({ account }) => account.cardStore.subscribe(listener));
  subscribeToAccounts();
  simulation.services.sessionManager.store.subscribe(subscribeToAccounts);
}

/** Kills the running app, if any, then cold-starts and unlocks it. */
export async function relaunchServices(simulation) {
  simulation.services = await createServices(createFakePlatform(simulation.device));
  observeCards(simulation);
  await advanceSeconds(0);
}

/** Signs in to both tenants, with groups on. It runs once, because it costs as much as a sequence. */
export async function createBaseline() {
  const environment = await createTestEnvironment({ tenants: TENANTS });
  for (const { account } of listOrganisations(environment)) {
    await account.setGroupsEnabled(true);
  }
  await advanceSeconds(0);
  stopApp(environment);
  return { cloud: environment.cloud, device: environment.device, timeMs: Date.now() };
}

function resetCloud(cloud) {
  cloud.clearFaults();
  cloud.setLatency(0);
  cloud.requestLog.length = 0;
  for (const { domain } of TENANTS) {
    const tenant = Object.assign(cloud.getTenant(domain), { instances: [], requests: [] });
    tenant.roles.forEach((role) => addSeededState(tenant, role));
  }
}

function cloneDevice({ fetchUrl, keychain, storageFile }) {
  return { ...createFakeDevice(fetchUrl), ...cloneDeep({ keychain, storageFile }) };
}

/** Returns the time, the tenants and the device to baseline, and launches the app. */
export async function startSimulation(baseline, { settings, preferredRoleName }, onCardsChange) {
  jest.setSystemTime(baseline.timeMs);
  resetCloud(baseline.cloud);
  const simulation = {
    cloud: baseline.cloud,
    device: cloneDevice(baseline.device),
    preferredRoleName,
    onCardsChange,
    hasDeviceClockChanged: false,
    /** Collected instead of thrown, because the app would catch an error from a callback. */
    violations: [],
  };
  updateTenantSettings(simulation, { settings });
  await relaunchServices(simulation);
  return simulation;
}

export function stopApp({ device }) {
  device.killApp();
  jest.clearAllTimers();
}
