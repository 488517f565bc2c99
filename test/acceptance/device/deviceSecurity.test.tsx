import { act, screen } from '@testing-library/react-native';
import { takeScreenshot } from '../../../dev/platform/fakeDevice';
import { renderApp } from '../../renderApp';
import {
  advanceTime,
  leaveAppFor,
  openActivateSheet,
  pressButton,
  setDeviceState,
} from '../../userActions';
import { launchSignedInApp, queryLockScreen } from './deviceActions';

const ACTOR = { principalId: expect.any(String), userPrincipalName: expect.stringContaining('@') };

let app;

async function pressScreenshotButtons() {
  await act(() => takeScreenshot(app.device));
  await advanceTime(0);
}

const listEntries = (action) => app.readAuditEntries().filter((entry) => entry.action === action);

describe('a screenshot', () => {
  beforeEach(async () => {
    app = await renderApp();
    await openActivateSheet('Global Reader');
    await pressScreenshotButtons();
  });

  test('shows a toast', () => {
    expect(screen.getByText('Screenshot taken')).toBeVisible();
  });

  test('is recorded with its route', () => {
    expect(listEntries('screenshot')).toMatchObject([
      { result: 'success', detail: 'Activate', ...ACTOR },
    ]);
  });
});

describe('a capture that started before the launch', () => {
  beforeEach(async () => {
    app = await launchSignedInApp({ isScreenCaptured: true });
  });

  test('shows the notice', () => {
    expect(screen.getByText('Your screen is being captured')).toBeVisible();
  });

  test('has one entry for its start and one for its end', async () => {
    await leaveAppFor(app.device, 1000);
    await setDeviceState(app.device, { isScreenCaptured: false });

    expect(listEntries('recording')).toMatchObject([
      { result: 'success', detail: 'started', ...ACTOR },
      { result: 'success', detail: 'stopped', ...ACTOR },
    ]);
  });
});

describe.each([
  [
    'Jailbreak detected',
    { jailbreakIndicators: ['/var/jb', 'ellekit'] },
    'jailbreak: /var/jb, ellekit',
  ],
  ['Debugger attached', { isDebuggerAttached: true }, 'debugger'],
])('the warning "%s"', (title, deviceState, detail) => {
  test('is shown at launch', async () => {
    app = await launchSignedInApp(deviceState);

    expect(screen.getByText(title)).toBeVisible();
  });

  test('is shown when it first applies on a return from the background', async () => {
    app = await renderApp();
    await setDeviceState(app.device, deviceState);
    await leaveAppFor(app.device, 1000);

    expect(screen.getByText(title)).toBeVisible();
  });

  test('is recorded once', async () => {
    app = await launchSignedInApp(deviceState);
    await leaveAppFor(app.device, 1000);

    expect(listEntries('securityWarning')).toMatchObject([{ result: 'failure', detail, ...ACTOR }]);
  });

  test('stays dismissed after "I understand"', async () => {
    app = await launchSignedInApp(deviceState);
    await pressButton('I understand');
    await leaveAppFor(app.device, 1000);

    expect(screen.getByText('Global Reader')).toBeVisible();
  });
});

test('a warning cannot be dismissed while the app is locked', async () => {
  app = await launchSignedInApp({ isDebuggerAttached: true, promptResult: 'cancel' });

  expect(queryLockScreen()).toBeVisible();
  expect(screen.queryByText('I understand')).toBeNull();
});

test('demo mode records no device event', async () => {
  app = await renderApp({ installation: 'fresh' });
  await pressButton('Try demo');

  await pressScreenshotButtons();
  await setDeviceState(app.device, { isScreenCaptured: true, isDebuggerAttached: true });
  await leaveAppFor(app.device, 1000);

  expect(app.readAuditEntries()).toEqual([]);
});
