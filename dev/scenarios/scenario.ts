import type { Services } from '../../src/app/createServices';
import { createLoopbackClient, type LoopbackClient } from '../fakeTenant/loopbackClient';
import { SAMPLE_TENANT } from '../fakeTenant/sampleTenant';
import type { TenantSeed } from '../fakeTenant/tenantSeed';
import { createFakeDevice, type DeviceState, type FakeDevice } from '../platform/fakeDevice';
import { prepareInstallation, type InstallationState } from '../prepareInstallation';

export interface Simulation {
  device: FakeDevice;
  cloud: LoopbackClient;
}

/** A named starting state for the preview, the browser tests and the screenshots. */
export interface Scenario {
  /** Defaults to `signedIn`. */
  installation?: InstallationState;
  /** Defaults to the sample tenant. */
  tenants?: readonly TenantSeed[];
  deviceState?: Partial<DeviceState>;
  /** Runs before the launch, with the services of an earlier launch. */
  arrange?: (simulation: Simulation & { services: Services }) => unknown;
  /** Runs after the launch, and drives the screens as a user would. */
  act?: (simulation: Simulation) => unknown;
}

/** Every `*.scenarios.ts` file in this directory exports one of these as SCENARIOS. */
export type Scenarios = Readonly<Record<string, Scenario>>;

export async function advanceClocks(
  { device, cloud }: Simulation,
  durationMs: number,
): Promise<void> {
  await cloud.callControl('advanceClock', durationMs);
  device.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
}

export async function prepareScenario(scenario: Scenario): Promise<Simulation> {
  const { installation = 'signedIn', tenants = [SAMPLE_TENANT] } = scenario;
  const cloud = createLoopbackClient(location.origin);
  const device = createFakeDevice(cloud.fetchUrl, scenario.deviceState);
  // Matches the drawn status bar, and keeps screenshots comparable.
  await advanceClocks({ device, cloud }, new Date().setHours(9, 41, 0, 0) - Date.now());
  await Promise.all(tenants.map((tenant) => cloud.callControl('addTenant', tenant)));

  const services = await prepareInstallation(device, tenants, installation);
  await cloud.waitUntilIdle();
  await scenario.arrange?.({ device, cloud, services });
  await cloud.waitUntilIdle();
  return { device, cloud };
}
