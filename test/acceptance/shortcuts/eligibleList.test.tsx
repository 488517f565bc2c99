import { screen } from '@testing-library/react-native';
import { SAMPLE_DOMAIN } from '../../../dev/fakeTenant/sampleTenant';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  enterText,
  getButton,
  openActivateSheet,
  pressButton,
  pressControl,
} from '../../userActions';
import { createPreset, toggleRole } from './shortcutActions';

const ROLE_NAMES = ['Exchange Administrator', 'Global Reader', 'Lecteur Sécurité'];
const ROLES = ROLE_NAMES.map((name) => ({ name }));
const SEARCH_LABEL = 'Search roles and scopes';

let app;

function listRoleRows() {
  return screen.getAllByRole('button', { name: /^Activate (?!preset)/ });
}

async function pressFavouriteButton(roleName, buttonName = 'Add to favourites') {
  await openActivateSheet(roleName);
  await pressButton(buttonName);
  await pressButton('Close');
}

beforeEach(async () => {
  app = await renderApp({
    tenants: [
      { domain: SAMPLE_DOMAIN, roles: ROLES },
      { domain: 'fabrikam.example', roles: ROLES },
    ],
  });
});

test('search filters the list, ignoring case and accents', async () => {
  await enterText(SEARCH_LABEL, 'SECURITE');

  expect(getButton(/^Activate /)).toHaveAccessibleName(/Lecteur Sécurité/);
});

test('a selection includes the roles that the search now hides', async () => {
  await pressButton('Select');
  await toggleRole('Global Reader');

  await enterText(SEARCH_LABEL, 'exchange');
  await toggleRole('Exchange Administrator');

  expect(getButton('Activate 2 roles')).toBeEnabled();
});

test('a favourite is at the top of Eligible after a relaunch', async () => {
  await pressFavouriteButton('Global Reader');

  await relaunchApp(app.device);

  expect(listRoleRows()[0]).toHaveAccessibleName(/Global Reader/);
});

test('a removed favourite returns to its position', async () => {
  await pressFavouriteButton('Global Reader');

  await pressFavouriteButton('Global Reader', 'Remove from favourites');

  expect(listRoleRows()[1]).toHaveAccessibleName(/Global Reader/);
});

describe('another account with the same roles', () => {
  async function switchAccount() {
    await pressButton(/^Switch organisation/);
    await pressControl('radio', /fabrikam/);
  }

  test('has its own favourites', async () => {
    await pressFavouriteButton('Global Reader');

    await switchAccount();

    expect(listRoleRows()[0]).toHaveAccessibleName(/Exchange Administrator/);
  });

  test('has its own presets', async () => {
    await createPreset('On call', ROLE_NAMES);

    await switchAccount();

    expect(screen.queryByText('On call')).toBeNull();
  });

  test('has its own recent justifications', async () => {
    await activateRole('Global Reader', 'Quarterly review');

    await switchAccount();
    await openActivateSheet('Global Reader');

    expect(screen.queryByText('Quarterly review')).toBeNull();
  });
});
