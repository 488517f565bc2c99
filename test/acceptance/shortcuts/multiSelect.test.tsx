import { screen } from '@testing-library/react-native';
import { addActivation } from '../../../dev/fakeTenant/pim/roleState';
import { deriveGuid } from '../../../dev/fakeTenant/tenant';
import { renderApp } from '../../renderApp';
import {
  advanceTime,
  enterText,
  leaveAppFor,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../../userActions';
import { getResultPanel, openSheetForRoles } from './shortcutActions';
import { listHeldRoleNames } from './shortcutEnvironment';

let app;

async function fillSheetForRoles(roles) {
  app = await renderApp({ roles });
  await openSheetForRoles(roles.map(({ name }) => name));
  await pressControl('radio', '2 h');
  await enterText('Justification', 'Major incident');
}

test('the requests are concurrent', async () => {
  await fillSheetForRoles([{ name: 'Global Reader' }, { name: 'Intune Administrator' }]);
  app.cloud.setLatency(300);

  await pressButton('Activate 2 roles');

  expect(app.listWrites()).toHaveLength(2);
});

test('a ticket is required when one of the roles needs it', async () => {
  await fillSheetForRoles([
    { name: 'Global Reader' },
    { name: 'Security Administrator', requiresTicket: true },
  ]);

  await pressButton('Activate 2 roles');

  expect(screen.getByText('Enter a ticket number.')).toBeVisible();
});

test('roles that need the same claims share one sign-in', async () => {
  await fillSheetForRoles([
    { name: 'Global Reader', authenticationContext: 'c1' },
    { name: 'Intune Administrator', authenticationContext: 'c1' },
  ]);

  await pressButton('Activate 2 roles');

  expect(listHeldRoleNames(app)).toHaveLength(2);
  expect(app.device.webSignInUrls).toHaveLength(1);
});

test('roles that need different claims are all activated', async () => {
  await fillSheetForRoles([
    { name: 'Global Reader', authenticationContext: 'c1' },
    { name: 'Intune Administrator', authenticationContext: 'c2' },
    { name: 'Security Administrator', requiresMfa: true },
  ]);

  await pressButton('Activate 3 roles');

  expect(listHeldRoleNames(app)).toHaveLength(3);
});

describe('a role with a shorter maximum', () => {
  beforeEach(() =>
    fillSheetForRoles([
      { name: 'Global Reader' },
      { name: 'Groups Administrator', maximumDuration: 'PT1H45M' },
    ]),
  );

  test('is marked in the form', () => {
    expect(screen.getByLabelText('Groups Administrator, limited to 1 h 45 min')).toBeVisible();
  });

  test('shortens only its own request', async () => {
    await pressButton('Activate 2 roles');

    const durations = app.listWrites().map(({ scheduleInfo }) => scheduleInfo.expiration.duration);
    expect(durations).toEqual(['PT2H', 'PT1H45M']);
  });
});

describe('a mixed result', () => {
  beforeEach(async () => {
    await fillSheetForRoles([
      { name: 'Exchange Administrator' },
      { name: 'Global Administrator', requiresApproval: true },
      { name: 'Global Reader', maximumDuration: 'PT30M' },
    ]);
    app.cloud.addFault({
      bodyIncludes: deriveGuid('Exchange Administrator'),
      count: 1,
      response: { status: 403 },
    });
    await pressButton('Activate 3 roles');
  });

  test('has one row for each role: refused, awaiting approval and active', () => {
    expect(screen.getByTestId('activationResults')).toHaveTextContent(
      /Exchange Administrator.*Missing role-management.*Global Administrator.*Awaiting approval.*Global Reader.*Active$/,
    );
  });

  test('is headed by the number of activated roles', () => {
    expect(screen.getByText('1 of 3 roles activated')).toBeVisible();
  });

  test('retries only the refused role', async () => {
    await pressButton('Try again');
    await pressButton('Activate');

    expect(app.device.promptReasons).toEqual([
      'Activate 3 roles',
      'Activate Exchange Administrator',
    ]);
  });

  test('follows a later approval', async () => {
    app.cloud.decideRequests('approve');

    await advanceTime(5000);

    expect(screen.getByText('2 of 3 roles activated')).toBeVisible();
  });

  test('stops calling a role active once it has expired', async () => {
    await leaveAppFor(app.device, 31 * 60_000);

    expect(getResultPanel().queryByText('Active')).toBeNull();
  });

  test('disappears once another client has activated the refused role', async () => {
    const tenant = app.cloud.getTenant();
    await advanceTime(10_000);
    addActivation(tenant, { role: tenant.roles[0] }, Date.now());

    await pullToRefresh();

    expect(screen.queryByTestId('activationResults')).toBeNull();
  });

  test('can be dismissed', async () => {
    await pressButton('Dismiss results');
    await advanceTime(10_000);

    expect(screen.queryByTestId('activationResults')).toBeNull();
  });
});
