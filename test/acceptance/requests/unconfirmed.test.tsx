import { screen } from '@testing-library/react-native';
import { buildActivatedSeed } from '../../builders';
import { renderApp } from '../../renderApp';
import { activateRole, advanceTime, deactivateRole, pressButton } from '../../userActions';
import {
  activateWithFault,
  CONCLUSION_DELAY_MS,
  failNextWrite,
  listAuditResults,
  POLL_INTERVAL_MS,
  ROLE_NAME,
} from './requestHelpers';

describe.each([
  ['a timeout', 'stall', 20_000],
  ['a dropped connection', 'disconnect', 0],
  ['a 503', { status: 503 }, 0],
])('an activation that ends in %s', (_, response, waitMs) => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
  });

  test('is Unconfirmed in Active', async () => {
    await activateWithFault(app, { response }, waitMs);

    expect(screen.getByText('Unconfirmed')).toBeVisible();
  });

  test('becomes active if the tenant carried it out', async () => {
    await activateWithFault(app, { response, isProcessed: true }, waitMs);

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('is never resent', async () => {
    await activateWithFault(app, { response }, waitMs);

    await advanceTime(CONCLUSION_DELAY_MS);

    expect(app.listWrites()).toHaveLength(1);
  });
});

describe('an activation that never reached the tenant', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await activateWithFault(app, { response: 'disconnect' });
  });

  test('stays Unconfirmed for two minutes', async () => {
    await advanceTime(120_000);

    expect(screen.getByText('Unconfirmed')).toBeVisible();
  });

  test('then fails', async () => {
    await advanceTime(CONCLUSION_DELAY_MS);

    expect(screen.getByText('The request didn’t go through')).toBeVisible();
    expect(screen.queryByText('Unconfirmed')).toBeNull();
  });

  test('stays Unconfirmed for as long as reads fail', async () => {
    app.cloud.addFault({ method: 'GET', response: 'disconnect' });

    await advanceTime(CONCLUSION_DELAY_MS);

    expect(screen.getByText('Unconfirmed')).toBeVisible();
  });

  test('is audited as a failure although the user’s retry succeeds', async () => {
    await activateRole(ROLE_NAME);

    await advanceTime(CONCLUSION_DELAY_MS);

    expect(listAuditResults(app, 'activate')).toEqual(['pending', 'success', 'failure']);
  });
});

describe('a deactivation whose response is lost', () => {
  beforeEach(async () => {
    const app = await renderApp({ roles: [buildActivatedSeed(ROLE_NAME)] });
    failNextWrite(app, { response: 'disconnect', isProcessed: true });
    await deactivateRole(ROLE_NAME);
    await pressButton('Done');
  });

  test('keeps its card, with a warning', () => {
    expect(screen.getByText(/^Deactivation unconfirmed/)).toBeVisible();
  });

  test('removes the card when a read confirms it', async () => {
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('No roles active')).toBeVisible();
  });
});
