import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildActivatedSeed } from '../../builders';
import { renderApp } from '../../renderApp';
import {
  activateRole,
  advanceTime,
  deactivateAll,
  openActivateSheet,
  pressButton,
  selectSegment,
  setDeviceState,
} from '../../userActions';
import { renewRole } from '../shortcuts/shortcutActions';

const ROLES = [
  buildActivatedSeed('Exchange Administrator'),
  { name: 'Global Reader' },
  { name: 'Security Administrator', requiresTicket: true },
];

let app;

function listQueuedAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls
    .filter(([, { queue }]) => queue)
    .map(([message]) => message);
}

beforeEach(async () => {
  app = await renderApp({ roles: ROLES });
  jest.clearAllMocks();
});

describe('announcements', () => {
  test('an activation names its role', async () => {
    await activateRole('Global Reader');

    expect(listQueuedAnnouncements()).toContain('Global Reader activated');
  });

  test('a refused activation is announced once', async () => {
    app.cloud.addFault({ bodyIncludes: 'selfActivate', response: { status: 403 } });

    await activateRole('Global Reader');

    expect(listQueuedAnnouncements()).toEqual(['Not activated']);
  });

  test('Deactivate all announces its result', async () => {
    await deactivateAll();

    expect(listQueuedAnnouncements().at(-1)).toBe('1 role deactivated');
  });

  test('a renewal in progress says to keep the app open', async () => {
    app.cloud.addFault({ bodyIncludes: 'selfDeactivate', response: 'stall' });

    await renewRole('Exchange Administrator');

    expect(listQueuedAnnouncements().at(-1)).toMatch(/Keep the app open/);
  });

  test('field errors are announced in the order of the fields', async () => {
    await openActivateSheet('Security Administrator');

    await pressButton('Activate');

    expect(listQueuedAnnouncements()).toEqual(['Enter a justification.', 'Enter a ticket number.']);
  });

  test('the stepper announces the new duration', async () => {
    await openActivateSheet('Global Reader');

    await pressButton('Increase duration');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 h 30 min');
  });

  test('going offline is announced', async () => {
    await setDeviceState(app.device, { isOnline: false });

    expect(listQueuedAnnouncements()).toEqual(['Offline – showing last refresh at 09:41']);
  });
});

describe('labels', () => {
  test('the label of a countdown stays the same within a minute', async () => {
    await advanceTime(30_000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('60 minutes left');
  });

  test('a selectable role is read with its maximum and its requirements', async () => {
    await selectSegment('Eligible');

    await pressButton('Select');

    expect(screen.getByRole('checkbox', { name: /^Security/ })).toHaveAccessibleName(
      /up to 8 h.*Needs a ticket/,
    );
  });
});
