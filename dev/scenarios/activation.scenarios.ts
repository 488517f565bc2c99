import { REQUEST_TIMEOUT_MS } from '../../src/platform/httpClient';
import type { Fault } from '../fakeTenant/faults';
import { SAMPLE_TENANT } from '../fakeTenant/sampleTenant';
import { addShortcuts, ELEVATED_TENANT } from './sampleData';
import { advanceClocks, type Scenarios, type Simulation } from './scenario';
import {
  activateRole,
  enterText,
  openActivateSheet,
  pressButton,
  pressControl,
  waitForText,
} from './userActions';

const FORBIDDEN = { status: 403, body: { error: { code: 'Authorization_RequestDenied' } } };

function failNextActivation({ cloud }: Simulation, response: Fault['response']): Promise<void> {
  return cloud.callControl('addFault', { bodyIncludes: 'selfActivate', count: 1, response });
}

async function openIncidentPreset(): Promise<void> {
  await pressControl('tab', /^Eligible/);
  await pressButton(/^Activate preset Incident/);
}

async function renewExchangeRole(): Promise<void> {
  await pressButton(/^Renew Exchange/);
  await enterText('Justification', 'Mail flow incident');
  await pressButton('Renew');
}

async function openIncidentPresetEditor(): Promise<void> {
  await pressButton('Edit presets');
  await pressButton('Edit Incident response');
}

export const SCENARIOS: Scenarios = {
  'activate-one': { act: () => openActivateSheet('Exchange Administrator') },
  'activate-ticket-and-mfa': {
    arrange: addShortcuts,
    async act() {
      await openActivateSheet('Security Administrator');
      await pressControl('radio', '2 h');
      await enterText(/^Ticket number/, 'INC4471');
      await enterText('Justification', 'Investigating risky sign-ins');
    },
  },
  'activate-approval': { act: () => openActivateSheet('Global Administrator') },
  'activate-errors': {
    async act() {
      await openActivateSheet('Security Administrator');
      await pressButton('Activate');
    },
  },
  'activate-limit-unknown': {
    tenants: [{ ...SAMPLE_TENANT, settings: { unsupportedExpansions: ['policy($expand=rules)'] } }],
    act: () => openActivateSheet('Exchange Administrator'),
  },
  'activate-several': { arrange: addShortcuts, act: openIncidentPreset },
  'activate-skipped': {
    tenants: [ELEVATED_TENANT],
    arrange: addShortcuts,
    act: openIncidentPreset,
  },
  'activate-step-up-cancelled': {
    async act({ device }) {
      await waitForText('Roles');
      device.setState({ promptResult: 'cancel' });
      await activateRole('Exchange Administrator');
    },
  },
  'activate-renewal': {
    tenants: [ELEVATED_TENANT],
    arrange: addShortcuts,
    act: () => pressButton(/^Renew Exchange/),
  },

  'result-pending': {
    arrange: (simulation) => failNextActivation(simulation, 'stall'),
    act: () => activateRole('Exchange Administrator'),
  },
  'result-active': { act: () => activateRole('Exchange Administrator') },
  'result-refused': {
    arrange: (simulation) => failNextActivation(simulation, FORBIDDEN),
    act: () => activateRole('Exchange Administrator'),
  },
  'result-unconfirmed': {
    arrange: (simulation) => failNextActivation(simulation, 'stall'),
    async act(simulation) {
      await activateRole('Exchange Administrator');
      await waitForText('Pending');
      await advanceClocks(simulation, REQUEST_TIMEOUT_MS);
      await waitForText('Unconfirmed');
    },
  },
  'result-mixed': {
    arrange: addShortcuts,
    async act(simulation) {
      await failNextActivation(simulation, FORBIDDEN);
      await openIncidentPreset();
      await pressButton('Activate 3 roles');
    },
  },
  'result-renewing': {
    tenants: [{ ...ELEVATED_TENANT, settings: { reactivationDelayMs: 90_000 } }],
    async act() {
      await renewExchangeRole();
      await waitForText('Pending');
    },
  },
  'result-renewal-refused': {
    tenants: [ELEVATED_TENANT],
    arrange: ({ cloud }) =>
      cloud.callControl('addFault', { bodyIncludes: 'selfDeactivate', response: FORBIDDEN }),
    async act() {
      await renewExchangeRole();
      await waitForText(/^Not renewed/);
    },
  },
  'result-renewal-failed': {
    tenants: [ELEVATED_TENANT],
    arrange: (simulation) => failNextActivation(simulation, FORBIDDEN),
    async act() {
      await renewExchangeRole();
      await waitForText(/is no longer active/);
    },
  },

  presets: { arrange: addShortcuts, act: () => pressButton('Edit presets') },
  'presets-edit': { arrange: addShortcuts, act: openIncidentPresetEditor },
  'presets-role-search': {
    arrange: addShortcuts,
    async act() {
      await openIncidentPresetEditor();
      await enterText('Find a role', 'admin', 'searchbox');
    },
  },
  'presets-delete': {
    arrange: addShortcuts,
    async act() {
      await openIncidentPresetEditor();
      await pressButton('Delete');
    },
  },
  'presets-unsaved-changes': {
    arrange: addShortcuts,
    async act() {
      await openIncidentPresetEditor();
      await enterText('Name', 'Major incident');
      await pressButton('Close');
      await pressButton('Edit Incident response');
    },
  },
  'presets-errors': {
    arrange: addShortcuts,
    async act() {
      await pressButton('Edit presets');
      await pressButton('New preset');
      await pressButton('Save preset');
    },
  },
  'presets-empty': {
    async act() {
      await pressButton('Settings');
      await pressButton('Presets');
    },
  },
};
