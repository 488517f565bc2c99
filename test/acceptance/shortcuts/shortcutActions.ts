import { screen, within } from '@testing-library/react-native';
import { enterText, pressButton, pressControl, selectSegment } from '../../userActions';

export function getField(label) {
  return screen.getByLabelText(label);
}

export function getResultPanel() {
  return within(screen.getByTestId('activationResults'));
}

export function toggleRole(roleName) {
  return pressControl('checkbox', new RegExp(`^${roleName}`));
}

export async function openSheetForRoles(roleNames) {
  await selectSegment('Eligible');
  await pressButton('Select');
  for (const roleName of roleNames) {
    await toggleRole(roleName);
  }
  await pressButton(`Activate ${roleNames.length} roles`);
}

/** Saves a two-hour preset from the Activate sheet, and returns to Eligible. */
export async function createPreset(presetName, roleNames) {
  await openSheetForRoles(roleNames);
  await pressControl('radio', '2 h');
  await enterText('Justification', 'Major incident');
  await pressButton('Save as preset');
  await enterText('Name', presetName);
  await pressButton('Save preset');
  await pressButton('Close');
  await pressButton('Cancel');
}

export function openPreset(presetName) {
  return pressButton(new RegExp(`^Activate preset ${presetName}`));
}

export async function renewRole(roleName) {
  await pressButton(new RegExp(`^Renew ${roleName}`));
  await pressControl('radio', '2 h');
  await enterText('Justification', 'Mail flow incident');
  await enterText(/^Ticket number/, 'INC4471');
  await pressButton('Renew');
}
