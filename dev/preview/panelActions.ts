import type { FakeDevice } from '../platform/fakeDevice';
import type { Simulation } from '../scenarios/scenario';

/** Leaves the app and returns to it, so that it reads its managed config and its lists again. */
export function reopenApp(device: FakeDevice): void {
  if (device.getState().appState === 'active') {
    device.setState({ appState: 'background' });
    device.setState({ appState: 'active' });
  }
}

/** Decides the open requests in every tenant that the device has signed in to. */
export async function decideRequests(
  { device, cloud }: Simulation,
  decision: 'approve' | 'deny',
): Promise<void> {
  const tenantIds = new Set(device.webSignInUrls.map((url) => new URL(url).pathname.split('/')[1]));
  for (const tenantId of tenantIds) {
    await cloud.callControl('decideRequests', decision, tenantId);
  }
  reopenApp(device);
}
