import { screen } from '@testing-library/dom';
import { createRoot, type Root } from 'react-dom/client';
import { AppLauncher } from '../src/app/AppLauncher';
import { createFakePlatform } from './platform/createFakePlatform';
import { ControlPanel } from './preview/ControlPanel';
import { downloadSharedFiles } from './preview/downloadSharedFiles';
import { PhoneSafeArea } from './preview/PhoneSafeArea';
import { PrivacyCover } from './preview/PrivacyCover';
import { prepareScenario, type Scenarios } from './scenarios/scenario';

const scenarioModules = import.meta.glob<Scenarios>('./scenarios/*.scenarios.ts', {
  eager: true,
  import: 'SCENARIOS',
});
const scenariosByName = new Map(
  Object.values(scenarioModules).flatMap((scenarios) => Object.entries(scenarios)),
);

function createRootAt(elementId: string): Root {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`Element not found: elementId=${elementId}`);
  }
  return createRoot(element);
}

async function startPreview(): Promise<void> {
  const scenarioName = new URLSearchParams(location.search).get('scenario') ?? 'setup-empty';
  const scenario = scenariosByName.get(scenarioName);
  if (!scenario) {
    throw new RangeError(`Unknown scenario: scenario=${scenarioName}`);
  }
  const simulation = await prepareScenario(scenario);
  downloadSharedFiles(simulation.device);

  createRootAt('phone').render(
    <PhoneSafeArea>
      <AppLauncher platform={createFakePlatform(simulation.device)} />
      <PrivacyCover device={simulation.device} />
    </PhoneSafeArea>,
  );
  createRootAt('panel').render(
    <ControlPanel
      simulation={simulation}
      scenarioName={scenarioName}
      scenarioNames={[...scenariosByName.keys()].sort()}
    />,
  );
  await scenario.act?.(simulation);
  await screen.findAllByText(/./, { selector: '#phone *' });
  await simulation.cloud.waitUntilIdle();
}

// Browser tests and the screenshot script wait for this attribute.
startPreview().then(
  () => (document.body.dataset.scenarioStatus = 'ready'),
  (error: unknown) => {
    document.body.dataset.scenarioStatus = String(error);
    reportError(error);
  },
);
