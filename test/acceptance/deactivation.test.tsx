import { screen } from '@testing-library/react-native';
import { buildActivatedSeed } from '../builders';
import { renderApp } from '../renderApp';
import { deactivateAll, deactivateRole, pressButton, setDeviceState } from '../userActions';

const roles = ['Exchange Administrator', 'Global Reader', 'User Administrator'].map((name) =>
  buildActivatedSeed(name),
);

let app;

beforeEach(async () => {
  app = await renderApp({ roles });
});

describe('Deactivate all with three active roles', () => {
  beforeEach(deactivateAll);

  test('asks for biometrics once', () => {
    expect(app.device.promptReasons).toEqual(['Deactivate 3 roles']);
  });

  test('sends three requests', () => {
    expect(app.listWrites().map(({ action }) => action)).toEqual(Array(3).fill('selfDeactivate'));
  });

  test('lists a result for each role', () => {
    expect(screen.getAllByText('Deactivated')).toHaveLength(3);
  });

  test('empties the Active segment', async () => {
    await pressButton('Done');

    expect(screen.getByText('No roles active')).toBeVisible();
  });
});

test('deactivating one role leaves the others active', async () => {
  await deactivateRole('Global Reader');

  expect(app.cloud.listHeldRoles().map(({ name }) => name)).toEqual([
    'Exchange Administrator',
    'User Administrator',
  ]);
});

test('a refused deactivation leaves its card counting down', async () => {
  app.cloud.addFault({ bodyIncludes: 'selfDeactivate', count: 1, response: { status: 403 } });

  await deactivateAll();
  await pressButton('Done');

  expect(screen.getAllByRole('timer')).toHaveLength(1);
});

test('a cancelled request is not counted as a deactivated role', async () => {
  await screen.unmount();
  await renderApp({
    roles: [...roles, { name: 'Global Administrator', requiresApproval: true, openRequest: {} }],
  });

  await deactivateAll();

  expect(screen.getByLabelText('3 roles deactivated')).toHaveTextContent(/1 request cancelled/);
});

test('a failed biometric check deactivates nothing', async () => {
  await setDeviceState(app.device, { promptResult: 'fail' });

  await deactivateAll();

  expect(app.listWrites()).toEqual([]);
});
