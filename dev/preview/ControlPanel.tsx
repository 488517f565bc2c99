import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MS_PER_MINUTE } from '../../src/lib/time';
import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN } from '../fakeTenant/sampleTenant';
import { takeScreenshot, type DeviceState } from '../platform/fakeDevice';
import { SAMPLE_MANAGED_CONFIG } from '../scenarios/sampleData';
import { advanceClocks, type Simulation } from '../scenarios/scenario';
import { decideRequests, reopenApp } from './panelActions';

interface ControlPanelProps {
  simulation: Simulation;
  scenarioName: string;
  scenarioNames: readonly string[];
}

/** The device sends the app no event when one of these changes. */
const FIELDS_READ_ON_FOREGROUND: readonly (keyof DeviceState)[] = [
  'isNetworkUntrusted',
  'managedConfig',
];

export function ControlPanel({
  simulation,
  scenarioName,
  scenarioNames,
}: ControlPanelProps): ReactElement {
  const { device } = simulation;
  const state = useStore(device);

  function renderToggle<Field extends keyof DeviceState>(
    label: string,
    field: Field,
    onValue: DeviceState[Field],
    offValue: DeviceState[Field],
  ): ReactElement {
    return (
      <label>
        {label}
        <input
          type="checkbox"
          checked={state[field] === onValue}
          onChange={({ target }) => {
            device.setState({ [field]: target.checked ? onValue : offValue });
            if (FIELDS_READ_ON_FOREGROUND.includes(field)) {
              reopenApp(device);
            }
          }}
        />
      </label>
    );
  }

  return (
    <>
      <fieldset>
        <legend>Scenario</legend>
        <select
          aria-label="Scenario"
          value={scenarioName}
          onChange={({ target }) => location.assign(`?scenario=${target.value}`)}
        >
          {scenarioNames.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </fieldset>
      <fieldset>
        <legend>IDs for Setup (any valid IDs work)</legend>
        <code>{SAMPLE_CLIENT_ID}</code>
        <code>{SAMPLE_DOMAIN}</code>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {renderToggle('Face ID is cancelled', 'promptResult', 'cancel', 'pass')}
        {renderToggle('Face ID fails', 'promptResult', 'fail', 'pass')}
        {renderToggle('Offline', 'isOnline', false, true)}
        {renderToggle('Untrusted network', 'isNetworkUntrusted', true, false)}
        {renderToggle('In the background', 'appState', 'background', 'active')}
        {renderToggle('Screen recording', 'isScreenCaptured', true, false)}
        {renderToggle('MDM profile', 'managedConfig', SAMPLE_MANAGED_CONFIG, {})}
        <button onClick={() => takeScreenshot(device)}>Take a screenshot</button>
      </fieldset>
      <fieldset>
        <legend>Tenant</legend>
        <button onClick={() => void decideRequests(simulation, 'approve')}>Approve requests</button>
        <button onClick={() => void decideRequests(simulation, 'deny')}>Deny requests</button>
      </fieldset>
      <fieldset>
        <legend>Advance the clock</legend>
        {[1, 5, 50].map((minutes) => (
          <button
            key={minutes}
            onClick={() => void advanceClocks(simulation, minutes * MS_PER_MINUTE)}
          >
            +{minutes} min
          </button>
        ))}
      </fieldset>
    </>
  );
}
