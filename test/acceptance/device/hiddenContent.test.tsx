import { screen } from '@testing-library/react-native';
import { addShortcuts, ELEVATED_TENANT } from '../../../dev/scenarios/sampleData';
import { launchApp, renderApp } from '../../renderApp';
import { createTestEnvironment } from '../../testEnvironment';
import {
  activateRole,
  advanceTime,
  pressButton,
  selectSegment,
  setDeviceState,
} from '../../userActions';
import { DEFAULT_TIMEOUT_MS, readMountedText } from './deviceActions';

/** Role, scope and preset names, the account, the tenant, any GUID, and audit entries. */
const PRIVATE_TEXT = /Admin|Reader|EMEA|Incident|contoso|[\da-f]{8}-[\da-f]{4}-|Signed in/;

const SWITCHER = /^Switch organisation/;

/** Each route, the buttons that lead to it from Eligible, and text that only it shows. */
const ROUTES = [
  ['Roles', [], 'Global Reader'],
  ['Activate', [/^Activate Global Reader/], 'Justification'],
  ['Presets', ['Edit presets'], 'Edit Incident response'],
  ['EditPreset', ['Edit presets', 'Edit Incident response'], 'Responding to an incident'],
  ['Organisations', [SWITCHER], 'admin@contoso.example'],
  ['EditOrganisation', [SWITCHER, 'Edit contoso.example'], 'Client ID'],
  ['AddOrganisation', [SWITCHER, 'Add organisation'], 'Tenant ID or domain'],
  ['CloudChoice', [SWITCHER, 'Add organisation', /^Cloud/], 'GCC High'],
  ['PermissionChoice', [SWITCHER, 'Add organisation', /^Permissions/], 'least-privilege'],
  ['RegistrationHelp', [SWITCHER, 'Add organisation', 'How to register the app'], 'admin consent'],
  ['Settings', ['Settings'], 'Demo Admin'],
  ['LockTimeout', ['Settings', /^Lock after/], '30 minutes'],
  ['DeviceChecks', ['Settings', /^Device checks/], 'Jailbreak'],
  ['ManagedKeys', ['Settings', /^Managed settings/], 'LoginHint'],
  ['SignOut', ['Settings', 'Sign out'], 'stay active'],
  ['AuditLog', ['Audit log'], 'Signed in'],
  ['AuditEntry', ['Audit log', /Signed in/], 'Previous hash'],
  ['AuditIntegrity', ['Audit log', /^Verified/], 'Log integrity'],
];

let app;

async function launchWithRoles() {
  const deviceState = { managedConfig: { LoginHint: 'admin@contoso.example' } };
  app = await createTestEnvironment({ tenants: [ELEVATED_TENANT], deviceState });
  addShortcuts(app);
  await launchApp(app.device);
}

describe.each([
  {
    state: 'locked',
    hideContent: () => setDeviceState(app.device, { clockOffsetMs: DEFAULT_TIMEOUT_MS }),
    revealContent: () => pressButton('Unlock'),
  },
  {
    state: 'captured',
    hideContent: () => setDeviceState(app.device, { isScreenCaptured: true }),
    revealContent: () => setDeviceState(app.device, { isScreenCaptured: false }),
  },
])('while $state', ({ hideContent, revealContent }) => {
  async function expectHiddenUntilRevealed(routeText) {
    await hideContent();
    expect(readMountedText()).not.toMatch(PRIVATE_TEXT);
    expect(readMountedText()).not.toContain(routeText);

    await revealContent();
    expect(readMountedText()).toContain(routeText);
  }

  test.each(ROUTES)('%s and the routes below it are hidden', async (_, buttonNames, routeText) => {
    await launchWithRoles();
    await selectSegment('Eligible');
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    await expectHiddenUntilRevealed(routeText);
  });

  test('the Deactivate dialog and the Active list are hidden', async () => {
    await launchWithRoles();
    await pressButton('Deactivate all');

    await expectHiddenUntilRevealed('dialog');
  });

  test('Lock setup is hidden', async () => {
    app = await renderApp({ installation: 'configured' });
    await pressButton('Sign in');

    await expectHiddenUntilRevealed('Lock after');
  });

  test('Sign-in for an expired session is hidden', async () => {
    app = await createTestEnvironment();
    app.cloud.addFault({ urlIncludes: '/v1.0/', response: { status: 401 } });
    await launchApp(app.device);

    await expectHiddenUntilRevealed('Sign in');
  });

  test('an open share sheet is dismissed', async () => {
    app = await renderApp();
    await pressButton('Audit log');
    await pressButton(/^Export/);
    expect(app.device.getState().isShareSheetOpen).toBe(true);

    await hideContent();

    expect(app.device.getState().isShareSheetOpen).toBe(false);
  });

  test('the classification banners stay', async () => {
    app = await renderApp({ deviceState: { managedConfig: { Classification: 'CUI' } } });

    await hideContent();

    expect(readMountedText().match(/^CUI$/gm)).toHaveLength(2);
  });
});

test.each([
  ['locked', () => advanceTime(1000)],
  ['captured', () => setDeviceState(app.device, { isScreenCaptured: true })],
])('a toast that names a role is hidden once %s', async (_, hideContent) => {
  app = await renderApp();
  await setDeviceState(app.device, { promptResult: 'wait' });
  await activateRole('Global Reader');
  await advanceTime(DEFAULT_TIMEOUT_MS - 1000);
  await setDeviceState(app.device, { promptResult: 'pass' });
  expect(screen.getByText('Global Reader activated')).toBeVisible();

  await hideContent();

  expect(readMountedText()).not.toMatch(PRIVATE_TEXT);
});

test('the demo prompt, which names a role, is hidden while captured', async () => {
  app = await renderApp({ installation: 'fresh' });
  await pressButton('Try demo');
  await activateRole('Global Reader');

  await setDeviceState(app.device, { isScreenCaptured: true });

  expect(readMountedText()).not.toMatch(PRIVATE_TEXT);
});
