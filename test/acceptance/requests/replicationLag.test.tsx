import { screen } from '@testing-library/react-native';
import { buildActivatedSeed } from '../../builders';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  deactivateRole,
  pullToRefresh,
  selectSegment,
} from '../../userActions';
import { activateWithFault, ROLE_NAME } from './requestHelpers';

const settings = { replicationLagMs: 110_000 };

describe('an activation that the lists do not show yet', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ settings });
    await activateRole(ROLE_NAME);
  });

  test('stays active through a refresh', async () => {
    await advanceTime(100_000);

    await pullToRefresh();

    expect(screen.getByRole('timer')).toHaveTextContent('00:58:20');
  });

  test('stays active through a relaunch', async () => {
    await relaunchApp(app.device);

    expect(screen.getByRole('timer')).toBeVisible();
  });
});

describe('a deactivated role that the lists still show', () => {
  beforeEach(async () => {
    await renderApp({
      settings,
      roles: [buildActivatedSeed(ROLE_NAME, { remainingSeconds: 900 })],
    });
    await deactivateRole(ROLE_NAME);
  });

  test('stays inactive through a refresh', async () => {
    await advanceTime(100_000);

    await pullToRefresh();

    expect(screen.getByText('No roles active')).toBeVisible();
  });

  test('counts down to the new end when it is activated again', async () => {
    await activateRole(ROLE_NAME);

    await pullToRefresh();

    expect(screen.getByRole('timer')).toHaveTextContent('01:00:00');
  });
});

test('a retry that is refused as a duplicate leaves one Unconfirmed card', async () => {
  const app = await renderApp({ settings });
  await activateWithFault(app, { response: 'disconnect', isProcessed: true });

  await activateRole(ROLE_NAME);
  await selectSegment('Active');

  expect(screen.getAllByText('Unconfirmed')).toHaveLength(1);
});
