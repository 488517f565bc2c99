import { screen } from '@testing-library/react-native';
import { MAX_RESPONSE_BYTES } from '../../../src/platform/httpClient';
import { buildActivatedSeed } from '../../builders';
import { renderApp } from '../../renderApp';
import { advanceTime, pressButton, pullToRefresh, setDeviceState } from '../../userActions';

const UNREADABLE_TITLE = 'Microsoft’s response couldn’t be read';
const CONSENT_TITLE = 'Missing role-management permission or admin consent';

function buildLinkedPage(origin) {
  return { value: [], '@odata.nextLink': `${origin}/v1.0/roleAssignmentScheduleInstances` };
}

describe('with a cached active role', () => {
  let app;

  async function refreshWithResponse(response) {
    app.cloud.addFault({ urlIncludes: 'roleAssignmentScheduleInstances', response });
    await pullToRefresh();
  }

  beforeEach(async () => {
    app = await renderApp({ roles: [buildActivatedSeed('Global Reader')] });
  });

  test.each([
    ['an empty body', '', UNREADABLE_TITLE],
    ['an HTML page', '<html>Wi-Fi sign-in</html>', UNREADABLE_TITLE],
    ['truncated JSON', '{"value":[{"id"', UNREADABLE_TITLE],
    ['an object without rows', {}, UNREADABLE_TITLE],
    ['a row without a role', { value: [{ id: '1' }] }, UNREADABLE_TITLE],
    ['a link to another origin', buildLinkedPage('https://other.example'), UNREADABLE_TITLE],
    [
      'an endless list',
      buildLinkedPage('https://graph.microsoft.com'),
      'The list has more than 100 pages',
    ],
    ['an oversized body', ' '.repeat(MAX_RESPONSE_BYTES + 1), 'Microsoft’s response is over 20 MB'],
  ])('%s is reported, and the role stays', async (_, body, expectedTitle) => {
    await refreshWithResponse({ status: 200, body });

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('a failed read keeps the time of the last refresh', async () => {
    await advanceTime(120_000);

    await refreshWithResponse({ status: 500 });

    expect(screen.getByText('Updated 09:41')).toBeVisible();
  });

  test('"Try again" clears the error once the service has recovered', async () => {
    await refreshWithResponse({ status: 200, body: '' });
    app.cloud.clearFaults();

    await pressButton('Try again');

    expect(screen.queryByText(UNREADABLE_TITLE)).toBeNull();
  });

  test('a 403 shows the reason that the service states', async () => {
    const error = { code: 'Forbidden', message: 'The directory is read-only.' };

    await refreshWithResponse({ status: 403, body: { error } });

    expect(screen.getByText(/Microsoft says: The directory is read-only/)).toBeVisible();
  });

  test('a 403 from Conditional Access is not attributed to consent', async () => {
    const error = { code: 'Forbidden', message: 'Blocked by a Conditional Access policy.' };

    await refreshWithResponse({ status: 403, body: { error } });

    expect(screen.getByText('Blocked by Conditional Access')).toBeVisible();
  });

  test('a pin mismatch says to use another network', async () => {
    await setDeviceState(app.device, { isNetworkUntrusted: true });

    await pullToRefresh();

    expect(screen.getByText('Untrusted network connection')).toBeVisible();
    expect(screen.getByText(/Use mobile data or another network/)).toBeVisible();
  });
});

describe('without a cache', () => {
  test('an unlicensed tenant shows the licence to ask for, not the empty state', async () => {
    await renderApp({ settings: { hasLicence: false } });

    expect(screen.getByText(/^Ask an administrator for Microsoft Entra ID P2/)).toBeVisible();
    expect(screen.queryByText('No eligible roles assigned')).toBeNull();
  });

  test('a missing permission that is nested in a generic error is named', async () => {
    await renderApp({
      settings: { consentedPermissions: ['RoleAssignmentSchedule.ReadWrite.Directory'] },
      deviceState: { managedConfig: { UseRegisteredPermissions: true } },
    });

    expect(screen.getByText(CONSENT_TITLE)).toBeVisible();
    expect(
      screen.getByText(/permission scope RoleEligibilitySchedule\.Read\.Directory/),
    ).toBeVisible();
  });
});

test.each([400, 500])('open requests are read when their filter gets a %d', async (status) => {
  const { cloud } = await renderApp({
    installation: 'configured',
    roles: [{ name: 'Global Administrator', openRequest: {} }],
  });
  cloud.addFault({ urlIncludes: 'status ne', response: { status } });

  await pressButton('Sign in');
  await pressButton('Continue');

  expect(screen.getByText('Awaiting approval')).toBeVisible();
});
