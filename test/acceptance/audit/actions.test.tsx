import { act } from '@testing-library/react-native';
import { takeScreenshot } from '../../../dev/platform/fakeDevice';
import { buildActivatedSeed } from '../../builders';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  deactivateAll,
  deactivateRole,
  pressButton,
  setDeviceState,
} from '../../userActions';

const roles = [
  { name: 'Global Reader' },
  buildActivatedSeed('User Administrator'),
  { name: 'Global Administrator', openRequest: {} },
];

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function captureScreenshot(device) {
  await act(() => takeScreenshot(device));
  await advanceTime(0);
}

async function recordScreen(device) {
  await setDeviceState(device, { isScreenCaptured: true });
  await setDeviceState(device, { isScreenCaptured: false });
}

async function cancelStepUp(device) {
  await setDeviceState(device, { promptResult: 'cancel' });
  await activateRole('Global Reader');
}

async function launchWithDebugger(device) {
  await setDeviceState(device, { isDebuggerAttached: true });
  await relaunchApp(device);
}

test.each([
  ['signOut', 'success', 'user', () => pressButtons('Settings', 'Sign out', /^Sign out/)],
  ['activate', 'success', 'confirmed', () => activateRole('Global Reader')],
  ['deactivate', 'success', 'confirmed', () => deactivateRole('User Administrator')],
  ['deactivateAll', 'success', '2 of 2', deactivateAll],
  ['cancelRequest', 'success', 'confirmed', deactivateAll],
  ['unlockFail', 'failure', 'cancelled: activate', cancelStepUp],
  ['securityWarning', 'failure', 'debugger', launchWithDebugger],
  ['screenshot', 'success', 'Roles', captureScreenshot],
  ['recording', 'success', 'started', recordScreen],
  ['recording', 'success', 'stopped', recordScreen],
  ['export', 'success', 'verified', () => pressButtons('Audit log', 'Export')],
])(
  'the real flow writes %s/%s "%s" once, with its actor',
  async (action, result, detail, runFlow) => {
    const app = await renderApp({ roles });
    const [{ tenantId, principalId, userPrincipalName }] = app.readAuditEntries();

    await runFlow(app.device);

    expect(
      app.readAuditEntries().filter((entry) => entry.action === action && entry.detail === detail),
    ).toMatchObject([{ result, tenantId, principalId, userPrincipalName }]);
  },
);

test('signing in writes signIn', async () => {
  const app = await renderApp({ installation: 'configured' });

  await pressButton('Sign in');

  expect(app.readAuditEntries()).toMatchObject([
    { action: 'signIn', result: 'success', userPrincipalName: expect.stringContaining('@') },
  ]);
});

test('launching after a reinstall writes chainReset', async () => {
  const app = await renderApp();
  app.device.storageFile = undefined;

  await relaunchApp(app.device);

  expect(app.readAuditEntries()).toMatchObject([{ seq: 1, action: 'chainReset' }]);
});

test.each([
  ['an activation', () => activateRole('Global Reader').then(() => pressButton('Continue'))],
  ['a cancelled step-up', () => activateRole('Global Reader').then(() => pressButton('Not now'))],
  ['Deactivate all', () => deactivateAll().then(() => pressButton('Continue'))],
  ['a screenshot', captureScreenshot],
  ['a screen recording', recordScreen],
  ['an export', () => pressButtons('Audit log', 'Export')],
  ['its exit', () => pressButton('Exit demo')],
])('demo mode writes no entry for %s', async (_, runFlow) => {
  const app = await renderApp({ installation: 'fresh' });
  await pressButton('Try demo');

  await runFlow(app.device);
  await advanceTime(2000);

  expect(app.readAuditEntries()).toEqual([]);
});
