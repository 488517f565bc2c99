import { fireEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { renderApp } from '../../renderApp';
import { enterText, openActivateSheet, pressButton } from '../../userActions';
import { getField } from '../shortcuts/shortcutActions';

const TICKET_LABEL = 'Ticket number (required)';

function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp({ roles: [{ name: 'Security Administrator', requiresTicket: true }] });
  await openActivateSheet('Security Administrator');
});

test('the first of several invalid fields takes the focus', async () => {
  await pressButton('Activate');

  expect(getFocusedLabel()).toBe('Justification');
});

test('submitting again moves the focus to the field that is still invalid', async () => {
  await pressButton('Activate');
  await enterText('Justification', 'Patch rollout');

  await pressButton('Activate');

  expect(getFocusedLabel()).toBe(TICKET_LABEL);
});

test('the return key moves from the ticket number to the ticket system', async () => {
  await fireEvent(getField(TICKET_LABEL), 'submitEditing');

  expect(getFocusedLabel()).toBe('Ticket system');
});

test('saving a preset without a name focuses the name', async () => {
  await pressButton('Save as preset');

  await pressButton('Save preset');

  expect(getFocusedLabel()).toBe('Name');
});
