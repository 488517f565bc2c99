import { act, fireEvent, screen } from '@testing-library/react-native';

/** Also lets every request without latency finish, even when durationMs is 0. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setDeviceState(device, changes) {
  await act(() => device.setState(changes));
  await advanceTime(0);
}

export async function leaveAppFor(device, durationMs) {
  await setDeviceState(device, { appState: 'background' });
  await advanceTime(durationMs);
  await setDeviceState(device, { appState: 'active' });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function setSwitch(name, isOn) {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await advanceTime(0);
}

export function enterText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

export function selectSegment(segmentName) {
  return pressControl('tab', new RegExp(`^${segmentName}`));
}

export async function pullToRefresh() {
  await act(() => screen.getByTestId('roleList').props.refreshControl.props.onRefresh());
  await advanceTime(0);
}

export async function openActivateSheet(roleName) {
  await selectSegment('Eligible');
  await pressButton(new RegExp(`^Activate ${roleName}`));
}

export async function activateRole(roleName, justification = 'Patch rollout') {
  await openActivateSheet(roleName);
  await enterText('Justification', justification);
  await pressButton('Activate');
}

export async function deactivateRole(roleName) {
  await pressButton(new RegExp(`^Deactivate ${roleName}`));
  await pressButton('Deactivate');
}

export async function deactivateAll() {
  await pressButton('Deactivate all');
  await pressButton('Deactivate all');
}
