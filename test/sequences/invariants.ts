import range from 'lodash/range';
import { getCurrentStatus, listHeldInstances } from '../../dev/fakeTenant/pim/roleState';
import { CLOCK_TOLERANCE_MS } from '../../src/directory/serverClock';
import { listElevatedCards } from '../../src/roleRequests/cards/roleCards';
import { listOpenAccounts, listOrganisations } from './simulation';

function listMissingRoles({ account, tenant }, hasDeviceClockChanged) {
  const cards = account.cardStore.getState();
  const listsByKind = account.catalog.listStore.getState();
  // Until the first read after a sign-in, the screen shows that it is loading, or the failure.
  const hasLists = ({ role }) => (role.accessId ? 'group' : 'directoryRole') in listsByKind;
  const instances = listHeldInstances(tenant).filter(hasLists);
  return instances.filter(({ role, endTimeMs }) => {
    // An Expired card is in Active too, but only a clock error excuses it.
    const mayBeExpired =
      hasDeviceClockChanged || endTimeMs - tenant.getTimeMs() <= CLOCK_TOLERANCE_MS;
    const activeCards = [...listElevatedCards(cards), ...(mayBeExpired ? cards.activated : [])];
    return !activeCards.some((card) => card.role.displayName === role.name);
  });
}

function listPrematureCards({ account, tenant }) {
  const hasStarted = (card) =>
    tenant.instances.some(
      ({ role, startTimeMs }) =>
        role.name === card.role.displayName &&
        startTimeMs >= card.startTimeMs - CLOCK_TOLERANCE_MS &&
        startTimeMs <= tenant.getTimeMs(),
    );
  return account.cardStore.getState().activated.filter((card) => !hasStarted(card));
}

/** Returns a message for each card that is wrong about privilege. It applies at every moment. */
export function listCardViolations(simulation) {
  return listOpenAccounts(simulation).flatMap((organisation) => [
    ...listMissingRoles(organisation, simulation.hasDeviceClockChanged).map(
      ({ role }) => `Held role is missing from Active: name=${role.name}`,
    ),
    ...listPrematureCards(organisation).map(
      ({ role }) => `Role is shown as active before the tenant held it: name=${role.displayName}`,
    ),
  ]);
}

export function expectCardsToMatchTenants(simulation) {
  for (const { account, tenant } of listOrganisations(simulation)) {
    const { eligible, activated, requests } = account.cardStore.getState();
    const heldRoles = listHeldInstances(tenant).map(({ role }) => role);
    const actualStates = [...eligible, ...activated, ...requests].map(
      ({ role, state = 'eligible' }) => `${role.displayName}: ${state}`,
    );
    const expectedStates = tenant.roles.map(
      (role) => `${role.name}: ${heldRoles.includes(role) ? 'active' : 'eligible'}`,
    );
    expect(actualStates.sort()).toEqual(expectedStates.sort());
  }
}

function readRequestEntries({ services: { auditLog } }) {
  return range(1, auditLog.getLastSeq() + 1)
    .map((seq) => auditLog.readEntry(seq))
    .filter(({ localId }) => localId !== undefined);
}

export function expectOneFinalEntryEach(simulation, sentLocalIds) {
  const entries = readRequestEntries(simulation);
  const allLocalIds = new Set([...sentLocalIds, ...entries.map(({ localId }) => localId)]);
  const finalEntries = entries.filter(({ result }) => result !== 'pending');
  expect(finalEntries.map(({ localId }) => localId).sort()).toEqual([...allLocalIds].sort());
}

const ACTIONS_BY_STATUS = {
  Provisioned: 'activate',
  Revoked: 'deactivate',
  Canceled: 'cancelRequest',
};

/** The log records a success for each change that a tenant made, and for nothing else. */
export function expectAuditLogToMatchTenants(simulation) {
  const actualChanges = readRequestEntries(simulation)
    .filter(({ result }) => result === 'success')
    .map(({ action, roleName }) => `${action} ${roleName}`);
  const expectedChanges = listOrganisations(simulation).flatMap(({ tenant }) =>
    tenant.requests.flatMap((request) => {
      const action = ACTIONS_BY_STATUS[getCurrentStatus(tenant, request)];
      return action ? `${action} ${request.role.name}` : [];
    }),
  );
  expect(actualChanges.sort()).toEqual(expectedChanges.sort());
}
