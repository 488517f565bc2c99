import { ELEVATED_TENANT, SAMPLE_MANAGED_CONFIG } from './sampleData';
import type { Scenario, Scenarios } from './scenario';
import { openActivateSheet, pressButton } from './userActions';

const tenants = [ELEVATED_TENANT];

function buildRolesScenario(managedConfig: Record<string, unknown>): Scenario {
  return { tenants, deviceState: { managedConfig } };
}

function buildSignInScenario(overrides: Record<string, unknown>): Scenario {
  const managedConfig = { ...SAMPLE_MANAGED_CONFIG, Classification: 'None', ...overrides };
  return { installation: 'fresh', deviceState: { managedConfig } };
}

function buildBrandScenarios(namePrefix: string, brandColor: string): Scenarios {
  const managedConfig = { BrandColor: brandColor };
  return {
    [`${namePrefix}-sign-in`]: buildSignInScenario(managedConfig),
    [`${namePrefix}-roles`]: buildRolesScenario(managedConfig),
    [`${namePrefix}-activate`]: {
      ...buildRolesScenario(managedConfig),
      act: () => openActivateSheet('Security Administrator'),
    },
    [`${namePrefix}-lock`]: {
      ...buildRolesScenario(managedConfig),
      arrange: ({ device }) => device.setState({ promptResult: 'cancel' }),
    },
  };
}

export const SCENARIOS: Scenarios = {
  'managed-sign-in': buildSignInScenario({}),
  'managed-sign-in-invalid': buildSignInScenario({
    ClientId: '3f2a9c1e-77b0-4d1c',
    TenantId: '{{tenantid}}',
  }),
  'managed-setup-partial': buildSignInScenario({ ClientId: '', UseRegisteredPermissions: true }),

  'managed-cui-offline': {
    ...buildRolesScenario({ Classification: 'CUI' }),
    arrange: ({ device }) => device.setState({ isOnline: false }),
  },
  'managed-secret-sheet': {
    ...buildRolesScenario({ Classification: 'SECRET' }),
    act: () => openActivateSheet('Global Reader'),
  },
  'managed-top-secret-dialog': {
    ...buildRolesScenario({ Classification: 'TOP_SECRET' }),
    act: () => pressButton('Deactivate all'),
  },
  'managed-ts-sci': buildRolesScenario({ Classification: 'TS_SCI' }),

  ...buildBrandScenarios('managed-pale', '#FFE680'),
  ...buildBrandScenarios('managed-very-dark', '#0A1024'),
};
