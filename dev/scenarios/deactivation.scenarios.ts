import {
  buildSampleTenant,
  ELEVATED_TENANT,
  ENDING_SOON,
  JUST_STARTED,
  RUNNING,
} from './sampleData';
import type { Scenarios } from './scenario';
import { pressButton, waitForText } from './userActions';

const tenants = [ELEVATED_TENANT];

async function deactivateAll(): Promise<void> {
  await pressButton('Deactivate all');
  await waitForText('Deactivate all roles?');
  await pressButton('Deactivate all');
}

async function openSignOut(): Promise<void> {
  await pressButton('Settings');
  await pressButton('Sign out');
}

export const SCENARIOS: Scenarios = {
  'deactivate-one': { tenants, act: () => pressButton(/^Deactivate User/) },
  'deactivate-request': { tenants, act: () => pressButton(/^Cancel request/) },
  'deactivate-all': { tenants, act: () => pressButton('Deactivate all') },
  'deactivate-in-progress': {
    tenants,
    arrange: ({ cloud }) =>
      cloud.callControl('addFault', { bodyIncludes: 'selfDeactivate', response: 'stall' }),
    act: deactivateAll,
  },
  'deactivate-succeeded': { tenants, act: deactivateAll },
  'deactivate-partly-failed': {
    tenants: [
      buildSampleTenant({
        'Exchange Administrator': ENDING_SOON,
        'User Administrator': RUNNING,
        'Security Administrator': JUST_STARTED,
      }),
    ],
    act: deactivateAll,
  },
  'sign-out': { act: openSignOut },
  'sign-out-active-roles': { tenants, act: openSignOut },
};
