import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN, SAMPLE_TENANT } from '../fakeTenant/sampleTenant';
import type { Scenario, Scenarios } from './scenario';
import { activateRole, enterText, pressButton, waitForText } from './userActions';

async function enterIds(clientId: string): Promise<void> {
  await enterText('Client ID', clientId);
  await enterText('Tenant ID or domain', SAMPLE_DOMAIN);
}

function buildSignInScenario(expectedText: string | RegExp, overrides: Scenario): Scenario {
  return {
    installation: 'configured',
    async act() {
      await pressButton('Sign in');
      await waitForText(expectedText);
    },
    ...overrides,
  };
}

export const SCENARIOS: Scenarios = {
  'setup-empty': { installation: 'fresh' },
  'setup-invalid': { installation: 'fresh', act: () => enterIds('3f2a9c1e-77b0-4d1c-9e55') },
  'setup-valid': { installation: 'fresh', act: () => enterIds(SAMPLE_CLIENT_ID) },
  'setup-cloud': { installation: 'fresh', act: () => pressButton(/^Cloud/) },
  'setup-permissions': { installation: 'fresh', act: () => pressButton(/^Permissions/) },
  'setup-help': { installation: 'fresh', act: () => pressButton('How to register the app') },
  'setup-edit': { installation: 'configured', act: () => pressButton('Change') },
  'setup-unsaved-changes': {
    installation: 'configured',
    async act() {
      await pressButton('Change');
      await enterText('Tenant ID or domain', 'fabrikam.example');
      await pressButton('Back');
      await pressButton('Change');
    },
  },

  'sign-in': { installation: 'configured' },
  'sign-in-progress': buildSignInScenario('Sign in', { deviceState: { webSignInResult: 'wait' } }),
  'sign-in-cancelled': buildSignInScenario('Sign-in cancelled', {
    deviceState: { webSignInResult: 'cancel' },
  }),
  'sign-in-error': buildSignInScenario(/^Missing role-management/, {
    tenants: [{ ...SAMPLE_TENANT, settings: { consentedPermissions: [] } }],
  }),
  'sign-in-offline': { installation: 'configured', deviceState: { isOnline: false } },
  'sign-in-no-passcode': { installation: 'configured', deviceState: { unlockMethod: 'none' } },
  'lock-setup': buildSignInScenario('Lock after', {}),
  'lock-setup-capped': buildSignInScenario('Lock after', {
    deviceState: { unlockMethod: 'touchId', managedConfig: { MaxInactivityMinutes: 10 } },
  }),

  demo: { installation: 'fresh', act: () => pressButton('Try demo') },
  'demo-prompt': {
    installation: 'fresh',
    async act() {
      await pressButton('Try demo');
      await activateRole('Global Reader');
    },
  },
};
