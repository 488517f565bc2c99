import { screen } from '@testing-library/dom';
import { ROLE_PERMISSIONS, SAMPLE_TENANT } from '../fakeTenant/sampleTenant';
import { getCurrentAccount } from '../prepareInstallation';
import { buildSampleTenant, RUNNING, SAMPLE_MANAGED_CONFIG } from './sampleData';
import type { Scenarios } from './scenario';
import { enterText, pressButton, pressControl, waitForText } from './userActions';

const tenants = [
  buildSampleTenant({ 'User Administrator': RUNNING }),
  buildSampleTenant(
    { 'Exchange Administrator': RUNNING, 'Global Administrator': { openRequest: {} } },
    'fabrikam.example',
  ),
  buildSampleTenant({}, 'northwind.example'),
];

const openSwitcher = (): Promise<void> => pressButton(/^Switch organisation/);

export const SCENARIOS: Scenarios = {
  organisations: {
    tenants,
    arrange: ({ cloud }) => cloud.callControl('revokeSessions', 'northwind.example'),
    async act() {
      await openSwitcher();
      await waitForText('Needs sign-in');
    },
  },
  'organisations-empty': {
    installation: 'fresh',
    async act() {
      await pressButton('Try demo');
      await openSwitcher();
    },
  },
  'organisations-add': {
    async act() {
      await openSwitcher();
      await pressButton('Add organisation');
    },
  },
  'organisations-edit': {
    tenants,
    async act() {
      await openSwitcher();
      await pressButton('Edit fabrikam.example');
    },
  },
  'organisations-remove': {
    tenants,
    async act() {
      await openSwitcher();
      await pressButton('Edit fabrikam.example');
      await pressButton('Remove organisation');
    },
  },
  'organisations-login-locked': {
    deviceState: {
      managedConfig: {
        ...SAMPLE_MANAGED_CONFIG,
        LockLogin: true,
        LoginHint: 'admin@contoso.example',
      },
    },
    act: openSwitcher,
  },
  'organisations-active-elsewhere': { tenants },
  'organisations-needs-sign-in': {
    tenants,
    arrange: ({ cloud }) => cloud.callControl('revokeSessions'),
    act: () => waitForText('Your session has ended'),
  },
  'organisations-deactivate-all': {
    tenants,
    async act() {
      await pressButton('Deactivate all');
      await pressControl('switch', 'Include every organisation');
      // Removes the browser's focus ring.
      screen.getByRole('switch').blur();
    },
  },
  'organisations-deactivate-results': {
    tenants,
    arrange: ({ cloud }) => cloud.callControl('revokeSessions', 'fabrikam.example'),
    async act() {
      await openSwitcher();
      await waitForText('Needs sign-in');
      await pressButton('Deactivate all');
      await waitForText('Deactivate all roles?');
      await pressButton('Deactivate all');
      await waitForText('1 of 3 roles deactivated');
    },
  },
  groups: {
    arrange: ({ services }) => getCurrentAccount(services).setGroupsEnabled(true),
    act: () => enterText('Search roles and scopes', 'group', 'searchbox'),
  },
  'groups-no-consent': {
    tenants: [{ ...SAMPLE_TENANT, settings: { consentedPermissions: ROLE_PERMISSIONS } }],
    async act() {
      await pressButton('Settings');
      await pressControl('switch', 'PIM for Groups');
      (await screen.findByText('Groups need admin consent')).scrollIntoView({ block: 'center' });
    },
  },
};
