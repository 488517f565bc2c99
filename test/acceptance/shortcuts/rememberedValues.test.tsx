import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  enterText,
  leaveAppFor,
  openActivateSheet,
  pressButton,
  selectSegment,
  setDeviceState,
} from '../../userActions';
import { createPreset, getField, openPreset } from './shortcutActions';
import { FORBIDDEN_ACTIVATION } from './shortcutEnvironment';

const ROLE_NAMES = ['Global Reader', 'Intune Administrator'];

let app;

beforeEach(async () => {
  app = await renderApp({ roles: ROLE_NAMES.map((name) => ({ name })) });
});

async function enterTicket() {
  await enterText('Ticket number', 'INC4471');
  await enterText('Ticket system', 'ServiceDesk');
}

test('one role with a recent justification takes three taps and no typing', async () => {
  await activateRole('Global Reader', 'Quarterly review');
  await relaunchApp(app.device);
  await selectSegment('Eligible');

  await pressButton(/^Activate Intune Administrator/);
  await pressButton('Quarterly review');
  await pressButton('Activate');

  expect(app.listWrites()[1]).toMatchObject({ justification: 'Quarterly review' });
});

describe('a filled form', () => {
  beforeEach(async () => {
    await openActivateSheet('Global Reader');
    await enterText('Justification', 'Quarterly review');
    await enterTicket();
  });

  async function reopenSheet() {
    await pressButton('Close');
    await openActivateSheet('Global Reader');
  }

  async function cancelBiometricCheck() {
    await setDeviceState(app.device, { promptResult: 'cancel' });
    await pressButton('Activate');
  }

  test.each([
    ['closing the sheet', reopenSheet],
    ['the lock', () => leaveAppFor(app.device, 6 * 60_000)],
    ['a cancelled biometric check', cancelBiometricCheck],
  ])('survives %s', async (_, interruptForm) => {
    await interruptForm();

    expect(getField('Justification')).toHaveDisplayValue('Quarterly review');
    expect(getField('Ticket number')).toHaveDisplayValue('INC4471');
  });

  test('passes its ticket system on to the next form', async () => {
    await pressButton('Activate');

    await openActivateSheet('Intune Administrator');

    expect(getField('Ticket system')).toHaveDisplayValue('ServiceDesk');
  });

  test('passes no ticket on to the next request', async () => {
    await pressButton('Activate');

    await activateRole('Intune Administrator');

    expect(JSON.stringify(app.listWrites()[1])).not.toMatch(/INC4471|ServiceDesk/);
  });

  test('passes no ticket number on to a renewal', async () => {
    await pressButton('Activate');
    await leaveAppFor(app.device, 6 * 60_000);

    await pressButton(/^Renew Global Reader/);

    expect(getField('Ticket number')).toHaveDisplayValue('');
  });
});

test.each([
  ['a success', { ...FORBIDDEN_ACTIVATION, count: 0 }],
  ['a partial failure', { ...FORBIDDEN_ACTIVATION, count: 1 }],
  ['a complete failure', FORBIDDEN_ACTIVATION],
  [
    'an unknown outcome',
    { bodyIncludes: 'selfActivate', response: 'disconnect', isProcessed: true },
  ],
])('the next use of a preset has no ticket number after %s', async (_, fault) => {
  await createPreset('On call', ROLE_NAMES);
  app.cloud.addFault(fault);
  await openPreset('On call');
  await enterTicket();
  await pressButton('Activate 2 roles');
  await leaveAppFor(app.device, 3 * 3_600_000);

  await selectSegment('Eligible');
  await openPreset('On call');

  expect(getField('Ticket number')).toHaveDisplayValue('');
});

test('a justification that is used twice has one chip', async () => {
  await activateRole('Global Reader', 'Quarterly review');
  app.cloud.addFault(FORBIDDEN_ACTIVATION);
  await activateRole('Intune Administrator', ' Quarterly review ');

  await pressButton('Try again');

  expect(screen.getAllByRole('button', { name: 'Quarterly review' })).toHaveLength(1);
});
