import { screen } from '@testing-library/react-native';
import { buildActivatedSeed } from '../../builders';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  deactivateRole,
  pressButton,
  setDeviceState,
} from '../../userActions';
import { CONCLUSION_DELAY_MS, failNextWrite, listAuditResults, ROLE_NAME } from './requestHelpers';

describe('an activation in flight when the app is killed', () => {
  async function killDuringActivation({ isProcessed }) {
    const app = await renderApp({ settings: { replicationLagMs: 60_000 } });
    failNextWrite(app, { response: 'stall', isProcessed });
    await activateRole(ROLE_NAME);
    await relaunchApp(app.device);
    return app;
  }

  test('is Unconfirmed at the next launch', async () => {
    await killDuringActivation({ isProcessed: true });

    expect(screen.getByText('Unconfirmed')).toBeVisible();
  });

  test('is not resent', async () => {
    const app = await killDuringActivation({ isProcessed: false });

    await advanceTime(CONCLUSION_DELAY_MS);

    expect(app.listWrites()).toHaveLength(1);
  });

  test.each([
    { isProcessed: true, expectedResult: 'success' },
    { isProcessed: false, expectedResult: 'failure' },
  ])('is audited as a $expectedResult when isProcessed is $isProcessed', async (example) => {
    const app = await killDuringActivation(example);

    await advanceTime(CONCLUSION_DELAY_MS);

    expect(listAuditResults(app, 'activate')).toEqual(['pending', example.expectedResult]);
  });
});

describe('when requests cannot be stored', () => {
  const dismissStorageWarning = () => pressButton('Continue');
  let app;

  beforeEach(async () => {
    app = await renderApp({
      roles: [{ name: ROLE_NAME }, buildActivatedSeed('User Administrator')],
    });
    await setDeviceState(app.device, { failsStorageWrites: true });
  });

  test('an activation is not sent', async () => {
    await activateRole(ROLE_NAME);

    expect(app.listWrites()).toEqual([]);
  });

  test('a refused activation names the cause', async () => {
    await activateRole(ROLE_NAME);
    await dismissStorageWarning();

    expect(screen.getByText('The request couldn’t be saved, so it wasn’t sent')).toBeVisible();
  });

  test('a deactivation is still sent', async () => {
    await deactivateRole('User Administrator');

    expect(app.cloud.listHeldRoles()).toEqual([]);
  });

  test('a deactivation shows a warning', async () => {
    await deactivateRole('User Administrator');
    await dismissStorageWarning();

    expect(screen.getByText(/couldn’t save the request/)).toBeVisible();
  });
});
