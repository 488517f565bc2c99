import type { Services } from '../../src/app/createServices';
import { MS_PER_MINUTE } from '../../src/lib/time';
import { CACHE_KEY_PREFIX } from '../../src/roleRequests/catalog/roleLists';
import type { Fault } from '../fakeTenant/faults';
import { generateRoles, SAMPLE_DOMAIN, SAMPLE_TENANT } from '../fakeTenant/sampleTenant';
import type { DeviceState } from '../platform/fakeDevice';
import { getCurrentAccount } from '../prepareInstallation';
import {
  addShortcuts,
  buildSampleTenant,
  ELEVATED_TENANT,
  JUST_STARTED,
  RUNNING,
} from './sampleData';
import { advanceClocks, type Scenario, type Scenarios } from './scenario';
import { enterText, pressButton, pressControl, waitForText } from './userActions';

const LONG_NAME = 'Global Secure Access and Attribute Provisioning Break-Glass Administrator';
const LONG_SCOPE = {
  type: 'administrativeUnit',
  name: 'Europe, Middle East and Africa Regional Manufacturing Sites',
} as const;
const FORBIDDEN_BODY = {
  error: {
    code: 'Authorization_RequestDenied',
    message: 'Insufficient privileges to complete the operation.',
  },
};

function clearCache({ services }: { services: Services }): void {
  getCurrentAccount(services).storage.deleteValues(CACHE_KEY_PREFIX);
}

/** The first read fails with a response from the tenant, or because of the device's state. */
function buildUncachedScenario(cause: {
  response?: Fault['response'];
  deviceState?: Partial<DeviceState>;
}): Scenario {
  return {
    async arrange({ services, device, cloud }) {
      clearCache({ services });
      device.setState(cause.deviceState ?? {});
      if (cause.response) {
        await cloud.callControl('addFault', {
          urlIncludes: 'roleEligibility',
          response: cause.response,
        });
      }
    },
  };
}

function buildOfflineScenario(elapsedMinutes: number): Scenario {
  return {
    tenants: [ELEVATED_TENANT],
    arrange(simulation) {
      simulation.device.setState({ isOnline: false });
      return advanceClocks(simulation, elapsedMinutes * MS_PER_MINUTE);
    },
  };
}

export const SCENARIOS: Scenarios = {
  'signed-in': { arrange: clearCache, act: () => waitForText(/^Payroll/) },
  'roles-active': { tenants: [ELEVATED_TENANT] },
  'roles-eligible': { arrange: addShortcuts },
  'roles-loading': buildUncachedScenario({ response: 'stall' }),
  'roles-none-active': { act: () => pressControl('tab', /^Active/) },
  'roles-none-eligible': { tenants: [{ domain: SAMPLE_DOMAIN, roles: [] }] },
  'roles-search': { act: () => enterText('Search roles and scopes', 'emea', 'searchbox') },
  'roles-search-no-result': {
    act: () => enterText('Search roles and scopes', 'kubernetes', 'searchbox'),
  },
  'roles-selection': {
    async act() {
      await pressButton('Select');
      await pressControl('checkbox', /^Exchange/);
      await pressControl('checkbox', /^Global Reader/);
    },
  },
  'roles-offline': buildOfflineScenario(2),
  'roles-offline-no-cache': buildUncachedScenario({ deviceState: { isOnline: false } }),
  'roles-refresh-failed': {
    tenants: [ELEVATED_TENANT],
    arrange: ({ cloud }) =>
      cloud.callControl('addFault', { method: 'GET', response: { status: 500 } }),
  },
  'roles-missing-licence': { tenants: [{ ...SAMPLE_TENANT, settings: { hasLicence: false } }] },
  'roles-missing-consent': buildUncachedScenario({
    response: { status: 403, body: FORBIDDEN_BODY },
  }),
  'roles-untrusted-network': buildUncachedScenario({ deviceState: { isNetworkUntrusted: true } }),
  'roles-500': { tenants: [{ domain: SAMPLE_DOMAIN, roles: generateRoles(500) }] },
  'roles-long-names-active': {
    tenants: [
      buildSampleTenant(
        {
          [LONG_NAME]: { ...RUNNING, scope: LONG_SCOPE },
          [`${LONG_NAME} 2`]: { assignment: { endsInDays: 30 } },
        },
        'international-manufacturing-holdings.contoso.example',
      ),
    ],
  },
  'roles-long-names-eligible': {
    tenants: [
      buildSampleTenant({
        [`Azure ${LONG_NAME}`]: {
          scope: LONG_SCOPE,
          requiresApproval: true,
          requiresMfa: true,
          requiresTicket: true,
        },
      }),
    ],
  },

  'card-first-five-minutes': {
    tenants: [buildSampleTenant({ 'Security Administrator': JUST_STARTED })],
  },
  'card-scheduled-and-assigned': {
    tenants: [
      buildSampleTenant({
        'Intune Administrator': { openRequest: { startsInSeconds: 29_940 } },
        'Billing Administrator': { memberTypes: ['Group'], assignment: { endsInDays: 45 } },
        'Directory Readers': { assignment: {} },
      }),
    ],
  },
  'card-deactivating': {
    tenants: [ELEVATED_TENANT],
    arrange: ({ cloud }) =>
      cloud.callControl('addFault', { bodyIncludes: 'selfDeactivate', response: 'stall' }),
    // A renewal deactivates without a dialog over the card.
    async act() {
      await pressButton(/^Renew Exchange/);
      await enterText('Justification', 'Mail flow incident');
      await pressButton('Renew');
      await waitForText('Deactivating');
    },
  },
  'card-deactivation-unconfirmed': {
    tenants: [ELEVATED_TENANT],
    arrange: ({ cloud }) =>
      cloud.callControl('addFault', { bodyIncludes: 'selfDeactivate', response: { status: 500 } }),
    async act() {
      await pressButton(/^Deactivate User/);
      await pressButton('Deactivate');
      await waitForText('May still be active');
      await pressButton('Done');
    },
  },
  'card-expired': buildOfflineScenario(9),
};
