/** Puts a fake device into a starting state by running the app's own services without a UI. */
import { createServices, type Services } from '../src/app/createServices';
import type { TenantConfig } from '../src/config/tenantConfig';
import type { ActivationDetails, Role } from '../src/directory/roles';
import type { SubmissionResult } from '../src/roleRequests/writing/writePath';
import type { AccountServices } from '../src/session/accountServices';
import { selectCurrentAccount } from '../src/session/sessionState';
import { SAMPLE_CLIENT_ID } from './fakeTenant/sampleTenant';
import type { TenantSeed } from './fakeTenant/tenantSeed';
import { createFakePlatform } from './platform/createFakePlatform';
import type { FakeDevice } from './platform/fakeDevice';
import { waitForState } from './waitForState';

/** `configured` has saved its IDs. `signedIn` has also finished Lock setup and cached its roles. */
export type InstallationState = 'fresh' | 'configured' | 'signedIn';

const CLOUD_IDS = { global: 'global', gccHigh: 'usGovernment', dod: 'usGovernmentDod' } as const;

export function buildTenantConfig(seed: TenantSeed): TenantConfig {
  return {
    cloudId: CLOUD_IDS[seed.cloud ?? 'global'],
    clientId: seed.clientId ?? SAMPLE_CLIENT_ID,
    tenantId: seed.domain,
    usesRegisteredPermissions: false,
  };
}

export function getCurrentAccount({ sessionManager }: Services): AccountServices {
  const sessionState = sessionManager.store.getState();
  const account = selectCurrentAccount(sessionState);
  if (!account) {
    throw new Error(
      `No account is signed in: failure=${sessionState.currentSession?.failure?.code ?? 'none'}`,
    );
  }
  return account;
}

/** Returns the first eligible role with displayName, whether or not it is active. */
export function findRole({ catalog }: AccountServices, displayName: string): Role {
  const eligibleRole = Object.values(catalog.listStore.getState())
    .flatMap(({ eligibleRoles }) => eligibleRoles)
    .find(({ role }) => role.displayName === displayName);
  if (!eligibleRole) {
    throw new RangeError(`No eligible role: displayName=${displayName}`);
  }
  return eligibleRole.role;
}

export function submitActivation(
  account: AccountServices,
  displayName: string,
  details?: Partial<ActivationDetails>,
): Promise<SubmissionResult> {
  const command = {
    action: 'activate',
    role: findRole(account, displayName),
    details: { durationMinutes: 60, justification: 'Patch rollout', ...details },
  } as const;
  return account.writePath.submitCommands({ commands: [{ writer: account.writer, command }] });
}

async function signInAndReadRoles(services: Services): Promise<void> {
  const { store, signIn } = services.sessionManager;
  signIn(store.getState().currentSession?.organisation.id ?? '');
  await waitForState(store, ({ currentSession }) => currentSession?.status !== 'signingIn');
  await getCurrentAccount(services).refresher.refreshAll();
}

/** The first tenant ends up current. The returned services run until the next launch on device. */
export async function prepareInstallation(
  device: FakeDevice,
  tenants: readonly TenantSeed[],
  state: InstallationState,
): Promise<Services> {
  const services = await createServices(createFakePlatform(device));
  const { store, addOrganisation, switchOrganisation } = services.sessionManager;
  if (state === 'fresh') {
    return services;
  }
  for (const [index, tenant] of tenants.entries()) {
    // A managed configuration has already added the first organisation.
    if (store.getState().sessions.length === index) {
      addOrganisation(buildTenantConfig(tenant));
    }
    if (state === 'signedIn') {
      await signInAndReadRoles(services);
      services.lockService.choiceStore.setState({ hasCompletedSetup: true });
    }
  }
  switchOrganisation(store.getState().sessions[0]?.organisation.id ?? '');
  return services;
}
