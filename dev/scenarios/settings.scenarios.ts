import { screen } from '@testing-library/dom';
import { SAMPLE_MANAGED_CONFIG } from './sampleData';
import type { Scenarios } from './scenario';
import { pressButton } from './userActions';

const MANAGED_DEVICE = { managedConfig: SAMPLE_MANAGED_CONFIG };

const MISCONFIGURED_DEVICE = {
  managedConfig: {
    ...SAMPLE_MANAGED_CONFIG,
    EnforceAppLock: 'always',
    LoginHint: '{{userprincipalname}}',
    SessionTimeout: 15,
  },
};

const COMPROMISED_DEVICE = { jailbreakIndicators: ['/var/jb'], isDebuggerAttached: true };

const openSettings = (): Promise<void> => pressButton('Settings');

async function openSettingsRow(rowName: RegExp): Promise<void> {
  await openSettings();
  await pressButton(rowName);
}

export const SCENARIOS: Scenarios = {
  settings: { act: openSettings },
  'settings-managed': { deviceState: MANAGED_DEVICE, act: openSettings },
  'settings-managed-ids': {
    deviceState: MANAGED_DEVICE,
    async act() {
      await openSettings();
      (await screen.findByText('Sign out')).scrollIntoView({ block: 'center' });
    },
  },
  'settings-managed-keys': {
    deviceState: MISCONFIGURED_DEVICE,
    act: () => openSettingsRow(/^Managed settings/),
  },
  'settings-lock-timeout': {
    deviceState: MANAGED_DEVICE,
    act: () => openSettingsRow(/^Lock after/),
  },
  'settings-device-checks': { act: () => openSettingsRow(/^Device checks/) },
  'settings-security-warnings': {
    deviceState: COMPROMISED_DEVICE,
    act: () => pressButton('I understand').then(openSettings),
  },
  'settings-device-checks-warnings': {
    deviceState: COMPROMISED_DEVICE,
    async act() {
      await pressButton('I understand');
      await openSettingsRow(/^Device checks/);
    },
  },
  'settings-notifications-denied': {
    deviceState: { notificationPermission: 'denied' },
    act: openSettings,
  },
  'settings-demo': {
    installation: 'fresh',
    async act() {
      await pressButton('Try demo');
      await openSettings();
    },
  },
};
