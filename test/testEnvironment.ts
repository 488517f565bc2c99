import { getEntryKey } from '../src/audit/auditLog';
import { createFakeCloud } from '../dev/fakeTenant/fakeCloud';
import { SAMPLE_DOMAIN } from '../dev/fakeTenant/sampleTenant';
import type { RoleSeed, TenantSeed, TenantSettings } from '../dev/fakeTenant/tenantSeed';
import { createFakeDevice, type DeviceState } from '../dev/platform/fakeDevice';
import { prepareInstallation, type InstallationState } from '../dev/prepareInstallation';

export interface EnvironmentOptions {
  /** Defaults to `signedIn`. */
  installation?: InstallationState;
  /** `roles` and `settings` describe the only tenant, unless `tenants` is given. */
  roles?: readonly RoleSeed[];
  settings?: Partial<TenantSettings>;
  tenants?: readonly TenantSeed[];
  deviceState?: Partial<DeviceState>;
}

/** Returns a fake device and a fake cloud, with the app's services running on them without a UI. */
export async function createTestEnvironment(options: EnvironmentOptions = {}) {
  const { installation = 'signedIn', roles = [{ name: 'Global Reader' }], settings } = options;
  const { tenants = [{ domain: SAMPLE_DOMAIN, roles, settings }] } = options;
  const cloud = createFakeCloud();
  tenants.forEach(cloud.addTenant);
  const device = createFakeDevice(
    (url, init) => cloud.handleRequest(new Request(url, init)),
    options.deviceState,
  );
  const services = await prepareInstallation(device, tenants, installation);
  await jest.advanceTimersByTimeAsync(0);

  return {
    cloud,
    device,
    services,

    /** Returns the body of every activation, deactivation and cancellation that was sent. */
    listWrites: () =>
      cloud.requestLog
        .filter(({ method, url }) => method === 'POST' && url.includes('/v1.0/'))
        .map(({ body }) => (body === '' ? { action: 'cancel' } : JSON.parse(body))),

    readAuditEntries: () =>
      [...device.storageFile.values]
        .map(([key, json]) => ({ key, entry: JSON.parse(json) }))
        .filter(({ key, entry }) => key === getEntryKey(entry.seq))
        .map(({ entry }) => entry),
  };
}
