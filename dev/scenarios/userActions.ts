import { configure, screen, type ByRoleMatcher } from '@testing-library/dom';
import { userEvent } from '@testing-library/user-event';

// Without getElementError, every failed poll would serialize the whole page.
configure({ asyncUtilTimeout: 30_000, getElementError: (message) => new Error(message ?? '') });

export async function pressControl(role: ByRoleMatcher, name: string | RegExp): Promise<void> {
  await userEvent.click(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(
  label: string | RegExp,
  text: string,
  role = 'textbox',
): Promise<void> {
  await userEvent.clear(await screen.findByRole(role, { name: label }));
  await userEvent.paste(text);
}

export async function waitForText(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text);
}

export async function openActivateSheet(roleName: string): Promise<void> {
  await pressControl('tab', /^Eligible/);
  await pressButton(new RegExp(`^Activate ${roleName}`));
}

export async function activateRole(roleName: string): Promise<void> {
  await openActivateSheet(roleName);
  await enterText('Justification', 'Investigating risky sign-ins');
  await pressButton('Activate');
}
