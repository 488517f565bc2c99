import type { Services } from '../../src/app/createServices';
import type { Role } from '../../src/directory/roles';
import { getActivationHistoryStore } from '../../src/features/activation/activationHistory';
import { savePreset } from '../../src/features/presets/presets';
import { toggleFavourite } from '../../src/features/roles/eligible/favourites';
import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN, SAMPLE_ROLES } from '../fakeTenant/sampleTenant';
import type { RoleSeed, TenantSeed } from '../fakeTenant/tenantSeed';
import { findRole, getCurrentAccount } from '../prepareInstallation';

export const SAMPLE_MANAGED_CONFIG = {
  ClientId: SAMPLE_CLIENT_ID,
  TenantId: SAMPLE_DOMAIN,
  EnforceAppLock: true,
  MaxInactivityMinutes: 5,
  AppTitle: 'Contoso Admin',
  Tagline: 'Privileged access for Contoso IT.',
  BrandColor: '#0B6A58',
  Classification: 'CUI',
};

export const ENDING_SOON = { activation: { elapsedSeconds: 6708, remainingSeconds: 492 } };
export const RUNNING = { activation: { elapsedSeconds: 1043, remainingSeconds: 6157 } };
export const JUST_STARTED = { activation: { elapsedSeconds: 128, remainingSeconds: 14_272 } };

/** Returns the sample tenant with changes to the named roles. Unknown names are added. */
export function buildSampleTenant(
  changesByRoleName: Readonly<Record<string, Partial<RoleSeed>>>,
  domain = SAMPLE_DOMAIN,
): TenantSeed {
  const addedRoles = Object.keys(changesByRoleName)
    .filter((name) => !SAMPLE_ROLES.some((role) => role.name === name))
    .map((name) => ({ name }));
  return {
    domain,
    roles: [...SAMPLE_ROLES, ...addedRoles].map((role) => ({
      ...role,
      ...changesByRoleName[role.name],
    })),
  };
}

export const ELEVATED_TENANT = buildSampleTenant({
  'Exchange Administrator': ENDING_SOON,
  'User Administrator': RUNNING,
  'Global Administrator': { openRequest: {} },
  'Directory Readers': { memberTypes: [], assignment: {} },
});

/** Adds the favourites, presets and recent justifications of a regular user. */
export function addShortcuts({ services }: { services: Services }): void {
  const account = getCurrentAccount(services);
  const findRoles = (...names: string[]): Role[] => names.map((name) => findRole(account, name));

  findRoles('Security Administrator', 'Intune Administrator').forEach(({ key }) =>
    toggleFavourite(account, key),
  );
  savePreset(account, {
    id: 'incident',
    name: 'Incident response',
    roles: findRoles('Exchange Administrator', 'Global Administrator', 'Global Reader'),
    durationMinutes: 120,
    justification: 'Responding to an incident',
  });
  savePreset(account, {
    id: 'rollout',
    name: 'Device rollout',
    roles: findRoles('Groups Administrator', 'Intune Administrator'),
    durationMinutes: 240,
    justification: '',
  });
  getActivationHistoryStore(account).setState({
    justifications: ['Patch rollout', 'Quarterly access review'],
    ticketSystem: 'ServiceDesk',
  });
}
