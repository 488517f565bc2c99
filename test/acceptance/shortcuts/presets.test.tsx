import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  activateRole,
  enterText,
  getButton,
  leaveAppFor,
  pressButton,
  pressControl,
  pullToRefresh,
  selectSegment,
  setDeviceState,
} from '../../userActions';
import { createPreset, getField, openPreset, toggleRole } from './shortcutActions';
import { listHeldRoleNames, updateTenantRole } from './shortcutEnvironment';

const ROLE_NAMES = ['Exchange Administrator', 'Global Reader', 'Intune Administrator'];

let app;

beforeEach(async () => {
  app = await renderApp({ roles: ROLE_NAMES.map((name) => ({ name })) });
  await createPreset('On call', ROLE_NAMES);
});

test('activates three roles in two taps from Eligible, with no typing and one biometric check', async () => {
  await pressButton(/^Activate preset On call/);
  await pressButton('Activate 3 roles');

  expect(listHeldRoleNames(app)).toEqual(ROLE_NAMES);
  expect(app.device.promptReasons).toEqual(['Activate 3 roles']);
});

test('sends the saved duration and justification after a relaunch', async () => {
  await relaunchApp(app.device);

  await openPreset('On call');
  await pressButton('Activate 3 roles');

  expect(app.listWrites()[0]).toMatchObject({
    justification: 'Major incident',
    scheduleInfo: { expiration: { duration: 'PT2H' } },
  });
});

test('sends nothing without a biometric check', async () => {
  await setDeviceState(app.device, { promptResult: 'cancel' });

  await openPreset('On call');
  await pressButton('Activate 3 roles');

  expect(app.listWrites()).toEqual([]);
});

test('cannot be sent when all of its roles are active', async () => {
  await openPreset('On call');
  await pressButton('Activate 3 roles');
  await selectSegment('Eligible');

  await openPreset('On call');

  expect(getButton('Activate')).toBeDisabled();
});

describe('a stale preset', () => {
  beforeEach(async () => {
    await activateRole('Global Reader');
    updateTenantRole(app, 'Intune Administrator', { memberTypes: [] });
    await selectSegment('Eligible');
    await pullToRefresh();
    await openPreset('On call');
  });

  test('shows why each unavailable role is skipped', () => {
    expect(screen.getAllByText('Skipped')).toHaveLength(2);
    expect(screen.getByText('Already active')).toBeVisible();
    expect(screen.getByText('No longer eligible')).toBeVisible();
  });

  test('requests only the remaining role', async () => {
    await pressButton('Activate 1 role');

    expect(app.listWrites()).toHaveLength(2);
    expect(listHeldRoleNames(app)).toEqual(['Global Reader', 'Exchange Administrator']);
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await pressButton('Edit presets');
    await pressButton('Edit On call');
  });

  async function saveAndClose() {
    await pressButton('Save preset');
    await pressButton('Close');
  }

  test('renames a preset', async () => {
    await enterText('Name', ' Night shift ');
    await saveAndClose();

    expect(getButton(/^Activate preset/)).toHaveAccessibleName(/preset Night shift,/);
  });

  test('changes the roles and the duration', async () => {
    await toggleRole('Global Reader');
    await pressControl('radio', '4 h');
    await saveAndClose();

    expect(getButton(/^Activate preset/)).toHaveAccessibleName(/2 roles · 4 h$/);
  });

  test('deletes a preset after a confirmation', async () => {
    await pressButton('Delete');
    await pressButton('Delete preset');

    expect(screen.getByText('No presets yet')).toBeVisible();
  });

  test('offers longer durations before a role is selected', async () => {
    await pressButton('Close');

    await pressButton('New preset');

    expect(getButton('Increase duration')).toBeEnabled();
  });

  test('keeps typed text through the lock', async () => {
    await enterText('Name', 'Night shift');

    await leaveAppFor(app.device, 6 * 60_000);

    expect(app.device.promptReasons).toHaveLength(1);
    expect(getField('Name')).toHaveDisplayValue('Night shift');
  });

  describe('closed with unsaved changes', () => {
    beforeEach(async () => {
      await enterText('Name', 'Night shift');
      await pressButton('Close');
    });

    test('restores them when it is reopened', async () => {
      await pressButton('Edit On call');

      expect(getField('Name')).toHaveDisplayValue('Night shift');
    });

    test('discards them on request', async () => {
      await pressButton('Edit On call');

      await pressButton('Discard changes');

      expect(getField('Name')).toHaveDisplayValue('On call');
    });

    test('does not apply them to another preset', async () => {
      await pressButton('New preset');

      expect(getField('Name')).toHaveDisplayValue('');
    });
  });
});
