import { screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '../../../src/lib/time';
import { buildActivatedSeed } from '../../builders';
import { renderApp } from '../../renderApp';
import { advanceTime, pressButton, setSwitch } from '../../userActions';
import { buildTwoTenants, CONTOSO, FABRIKAM, openSwitcher } from './organisationActions';

const INCLUDE_SWITCH = 'Include every organisation';
const CONTOSO_ROLES = [buildActivatedSeed('User Administrator')];
const FABRIKAM_ROLES = [buildActivatedSeed('Exchange Administrator')];

let app;

function countHeldRoles() {
  return [CONTOSO, FABRIKAM].map((domain) => app.cloud.listHeldRoles(domain).length);
}

/** Returns the dialog's organisation headings, role names and results, from top to bottom. */
function listResultTexts() {
  return screen
    .getAllByText(/^\w+\.example$|Administrator$|^Deactivated$|^Still active$/)
    .map(({ props }) => props.children);
}

describe('with roles active in two organisations', () => {
  beforeEach(async () => {
    app = await renderApp({ tenants: buildTwoTenants(CONTOSO_ROLES, FABRIKAM_ROLES) });
  });

  test('the toolbar covers only the current one by default', async () => {
    await pressButton('Deactivate all');
    expect(screen.getByText('Your roles in other organisations won’t change.')).toBeVisible();

    await pressButton('Deactivate all');

    expect(countHeldRoles()).toEqual([0, 1]);
  });

  test('the switcher covers both by default', async () => {
    await openSwitcher();
    await pressButton('Deactivate all');

    await pressButton('Deactivate all');

    expect(countHeldRoles()).toEqual([0, 0]);
  });

  test('the confirmation marks the roles of an organisation that needs sign-in', async () => {
    app.cloud.revokeSessions(FABRIKAM);
    await openSwitcher();

    await pressButton('Deactivate all');

    expect(screen.getByText('Needs sign-in first')).toBeVisible();
  });

  describe('including every organisation', () => {
    beforeEach(async () => {
      await pressButton('Deactivate all');
      await setSwitch(INCLUDE_SWITCH, true);
    });

    test('deactivates both after one biometric check', async () => {
      await pressButton('Deactivate all');

      expect(app.device.promptReasons).toEqual(['Deactivate 2 roles']);
      expect(countHeldRoles()).toEqual([0, 0]);
    });

    test('groups the results by organisation', async () => {
      await pressButton('Deactivate all');

      expect(listResultTexts()).toEqual([
        ...[CONTOSO, 'User Administrator', 'Deactivated'],
        ...[FABRIKAM, 'Exchange Administrator', 'Deactivated'],
      ]);
    });

    test('audits a summary for each account', async () => {
      await pressButton('Deactivate all');

      expect(
        app.readAuditEntries().filter(({ action }) => action === 'deactivateAll'),
      ).toMatchObject([
        { userPrincipalName: `admin@${CONTOSO}`, result: 'success' },
        { userPrincipalName: `admin@${FABRIKAM}`, result: 'success' },
      ]);
    });

    test('reports an organisation that needs sign-in, and finishes the other', async () => {
      app.cloud.revokeSessions(FABRIKAM);

      await pressButton('Deactivate all');

      expect(listResultTexts()).toEqual([
        ...[CONTOSO, 'User Administrator', 'Deactivated'],
        ...[FABRIKAM, 'Exchange Administrator', 'Still active'],
      ]);
    });

    test('finishes the other when the current one needs sign-in', async () => {
      app.cloud.revokeSessions(CONTOSO);

      await pressButton('Deactivate all');

      expect(countHeldRoles()).toEqual([1, 0]);
      expect(screen.getByText(`1 role active in ${CONTOSO}`)).toBeVisible();
    });

    test('does not wait for an organisation that stalls', async () => {
      app.cloud.addFault({ tokenDomain: CONTOSO, response: 'stall' });

      await pressButton('Deactivate all');

      expect(listResultTexts().slice(-2)).toEqual(['Exchange Administrator', 'Deactivated']);
    });

    test('stays selected through the lock', async () => {
      await advanceTime(6 * MS_PER_MINUTE);

      await pressButton(/^Unlock/);

      expect(screen.getByRole('switch', { name: INCLUDE_SWITCH })).toBeChecked();
    });
  });
});

test('with nothing active in the current organisation, the results name the other', async () => {
  app = await renderApp({ tenants: buildTwoTenants([], FABRIKAM_ROLES) });
  await pressButton(`1 role active in ${FABRIKAM}`);
  await pressButton('Deactivate all');

  await pressButton('Deactivate all');

  expect(listResultTexts()).toEqual([FABRIKAM, 'Exchange Administrator', 'Deactivated']);
});
