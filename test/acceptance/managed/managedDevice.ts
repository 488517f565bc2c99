import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN } from '../../../dev/fakeTenant/sampleTenant';
import { leaveAppFor } from '../../userActions';

export const MANAGED_IDS = { ClientId: SAMPLE_CLIENT_ID, TenantId: SAMPLE_DOMAIN };

/** Replaces the MDM dictionary, then brings the app to the foreground so that it is read. */
export async function pushManagedConfig(device, managedConfig) {
  device.setState({ managedConfig });
  await leaveAppFor(device, 0);
}
