import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import {
  activateRole,
  advanceTime,
  enterText,
  getButton,
  openActivateSheet,
  pressButton,
  pressControl,
  setDeviceState,
} from '../userActions';

const LATENCY_MS = 300;

let app;

beforeEach(async () => {
  app = await renderApp({ roles: [{ name: 'Global Reader', maximumDuration: 'PT8H' }] });
});

describe('activating for two hours', () => {
  beforeEach(async () => {
    app.cloud.setLatency(LATENCY_MS);
    await openActivateSheet('Global Reader');
    await pressControl('radio', '2 h');
    await enterText('Justification', '  Patch rollout ');
    await pressButton('Activate');
  });

  test('asks for biometrics with the name of the role', () => {
    expect(app.device.promptReasons).toEqual(['Activate Global Reader']);
  });

  test('sends the trimmed justification and an ISO 8601 duration', () => {
    expect(app.listWrites()).toMatchObject([
      {
        action: 'selfActivate',
        justification: 'Patch rollout',
        scheduleInfo: { expiration: { type: 'afterDuration', duration: 'PT2H' } },
      },
    ]);
  });

  test('shows Pending until the service answers', () => {
    expect(screen.getByText('Pending')).toBeVisible();
  });

  test('then counts down from two hours', async () => {
    await advanceTime(LATENCY_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('02:00:00');
  });

  test('plays the success haptic', async () => {
    await advanceTime(LATENCY_MS);

    expect(app.device.hapticFeedbacks.at(-1)).toBe('success');
  });

  test('writes an activate/success audit entry', async () => {
    await advanceTime(LATENCY_MS);

    expect(app.readAuditEntries().at(-1)).toMatchObject({
      action: 'activate',
      result: 'success',
      roleName: 'Global Reader',
    });
  });
});

test('the stepper stops at the maximum', async () => {
  await openActivateSheet('Global Reader');
  await pressControl('radio', '4 h');

  for (let pressCount = 0; pressCount < 10; pressCount += 1) {
    await pressButton('Increase duration');
  }

  expect(screen.getByTestId('duration')).toHaveTextContent('8 h');
});

describe.each([
  ['a blank justification', '   ', 'Enter a justification.'],
  ['a justification of 501 characters', 'x'.repeat(501), 'Use at most 500 characters.'],
])('%s', (_, justification, expectedError) => {
  beforeEach(() => activateRole('Global Reader', justification));

  test('gets an inline error', () => {
    expect(screen.getByText(expectedError)).toBeVisible();
  });

  test('causes no biometric prompt', () => {
    expect(app.device.promptReasons).toEqual([]);
  });
});

describe('cancelling the biometric prompt', () => {
  beforeEach(async () => {
    await setDeviceState(app.device, { promptResult: 'cancel' });
    await activateRole('Global Reader');
  });

  test('sends nothing', () => {
    expect(app.listWrites()).toEqual([]);
  });

  test('leaves the role eligible', async () => {
    await pressButton('Close');

    expect(getButton(/^Activate Global Reader/)).toBeEnabled();
  });

  test('writes an unlockFail audit entry', () => {
    expect(app.readAuditEntries().at(-1)).toMatchObject({
      action: 'unlockFail',
      result: 'failure',
    });
  });
});

describe('a 403 response', () => {
  beforeEach(async () => {
    app.cloud.addFault({ bodyIncludes: 'selfActivate', response: { status: 403 } });
    await activateRole('Global Reader', 'Quarterly review');
  });

  test('returns the card to Eligible', () => {
    expect(getButton(/^Activate Global Reader/)).toBeEnabled();
  });

  test('shows the permission message', () => {
    expect(screen.getByText('Missing role-management permission or admin consent')).toBeVisible();
  });

  test('plays the error haptic', () => {
    expect(app.device.hapticFeedbacks.at(-1)).toBe('error');
  });

  test.each(['Try again', /^Activate Global Reader/])(
    'keeps the typed text for %s',
    async (name) => {
      await pressButton(name);

      expect(screen.getByLabelText('Justification')).toHaveDisplayValue('Quarterly review');
    },
  );
});
