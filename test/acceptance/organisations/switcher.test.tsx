import { screen } from '@testing-library/react-native';
import { buildActivatedSeed } from '../../builders';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  getButton,
  pressButton,
  pressControl,
  selectSegment,
} from '../../userActions';
import {
  buildTwoTenants,
  CONTOSO,
  FABRIKAM,
  openSwitcher,
  switchOrganisation,
} from './organisationActions';

const ELIGIBLE_ROLES = [{ name: 'Global Reader' }];
const ACTIVE_ROLES = ['Exchange Administrator', 'Intune Administrator'].map((name) =>
  buildActivatedSeed(name),
);
const REQUESTED_ROLE = { name: 'Global Administrator', openRequest: {} };
const tenants = buildTwoTenants(ELIGIBLE_ROLES, ACTIVE_ROLES);

function getRow(name) {
  return screen.getByRole('radio', { name: new RegExp(`^${name}`) });
}

describe('switching', () => {
  test('takes two taps and shows the cache before any response', async () => {
    const { cloud } = await renderApp({ tenants });
    cloud.addFault({ response: 'stall' });

    await switchOrganisation(FABRIKAM);

    expect(screen.getAllByRole('timer')).toHaveLength(2);
  });

  test('is remembered after a relaunch', async () => {
    const { device } = await renderApp({ tenants });
    await switchOrganisation(FABRIKAM);

    await relaunchApp(device);

    expect(getButton(`Switch organisation, ${FABRIKAM}`)).toBeVisible();
  });

  test('keeps the reminders of the organisation that is left', async () => {
    const { device } = await renderApp({
      tenants: buildTwoTenants([buildActivatedSeed('Global Reader')], ELIGIBLE_ROLES),
      deviceState: { notificationPermission: 'granted' },
    });

    await switchOrganisation(FABRIKAM);

    expect([...device.notifications.values()]).toMatchObject([
      { title: 'A role ends in 10 minutes' },
    ]);
  });
});

describe('the switcher', () => {
  test("shows each organisation's active count", async () => {
    await renderApp({ tenants });

    await openSwitcher();

    expect(getRow(CONTOSO)).toHaveTextContent(/None active/);
    expect(getRow(FABRIKAM)).toHaveTextContent(/2 active/);
  });

  test('shows when each organisation was last read successfully', async () => {
    const { cloud } = await renderApp({ tenants });
    cloud.addFault({ tokenDomain: FABRIKAM, response: { status: 500 } });
    await advanceTime(125_000);

    await openSwitcher();

    expect(getRow(CONTOSO)).toHaveTextContent(/Updated 09:43/);
    expect(getRow(FABRIKAM)).toHaveTextContent(/Refresh failed.*Updated 09:41/);
  });

  test('does not claim "None active" for an organisation that was never read', async () => {
    await renderApp({ settings: { hasLicence: false } });

    await openSwitcher();

    expect(getRow(CONTOSO)).toHaveTextContent(/Not updated yet/);
    expect(screen.queryByText('None active')).toBeNull();
  });
});

describe('the notice of roles elsewhere', () => {
  test.each([
    ['2 roles active', ACTIVE_ROLES],
    ['1 role requested', [REQUESTED_ROLE]],
    ['2 roles active and 1 role requested', [...ACTIVE_ROLES, REQUESTED_ROLE]],
  ])('says "%s"', async (expectedText, fabrikamRoles) => {
    await renderApp({ tenants: buildTwoTenants(ELIGIBLE_ROLES, fabrikamRoles) });

    await selectSegment('Active');

    expect(screen.getByText(`${expectedText} in ${FABRIKAM}`)).toBeVisible();
  });

  test('adds up several organisations', async () => {
    await renderApp({
      tenants: [...tenants, { domain: 'northwind.example', roles: ACTIVE_ROLES }],
    });

    expect(screen.getByText('4 roles active in 2 other organisations')).toBeVisible();
  });

  test('leaves when the role expires', async () => {
    const endingRole = buildActivatedSeed('Global Reader', { remainingSeconds: 10 });
    await renderApp({ tenants: buildTwoTenants(ELIGIBLE_ROLES, [endingRole]) });
    const notice = screen.getByText(`1 role active in ${FABRIKAM}`);

    await advanceTime(20_000);

    expect(notice).not.toBeOnTheScreen();
  });
});

describe('an organisation whose session has ended', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ tenants });
    app.cloud.revokeSessions(FABRIKAM);
  });

  test('is marked, and keeps its active count', async () => {
    await openSwitcher();

    expect(getRow(FABRIKAM)).toHaveTextContent(/2 active.*Needs sign-in/);
  });

  test('does not stop an activation in another', async () => {
    await switchOrganisation(CONTOSO);

    await activateRole('Global Reader');

    expect(app.cloud.listHeldRoles(CONTOSO)).toHaveLength(1);
  });

  test('can be left again from its Sign-in screen', async () => {
    await switchOrganisation(FABRIKAM);

    await pressButton(/^Switch/);
    await pressControl('radio', /^contoso/);

    expect(getButton(/^Activate Global Reader/)).toBeVisible();
  });

  test('shows its roles after a sign-in', async () => {
    await switchOrganisation(FABRIKAM);

    await pressButton('Sign in');

    expect(screen.getAllByRole('timer')).toHaveLength(2);
  });
});

test('an organisation whose token is challenged is marked as needing sign-in', async () => {
  const { cloud } = await renderApp({ tenants });
  cloud.challengeAccessTokens(FABRIKAM);

  await openSwitcher();

  expect(getRow(FABRIKAM)).toHaveTextContent(/Needs sign-in/);
});
