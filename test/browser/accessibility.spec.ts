import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { startBundledPreview } from '../../scripts/bundledPreview';
import { listScenarioNames, openScenario } from '../../scripts/previewPage';

/** The scenario names are known only inside the preview, so each test takes a share of them. */
const SHARD_COUNT = 4;
const SHARD_TIMEOUT_MS = 900_000;
const NAME_PATTERN = new RegExp(process.env.SCENARIO_PATTERN ?? '');

let preview;

async function listSeriousFindings(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run('#phone', { resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

test.beforeAll(async () => {
  preview = await startBundledPreview();
});

test.afterAll(() => preview.stopServer());

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
  test(`no scenario has a serious axe finding (${shardIndex + 1} of ${SHARD_COUNT})`, async ({
    browser,
  }) => {
    test.setTimeout(SHARD_TIMEOUT_MS);
    const page = await browser.newPage({ baseURL: preview.baseUrl, reducedMotion: 'reduce' });
    const allNames = await listScenarioNames(page);
    const scenarioNames = allNames
      .filter((name) => NAME_PATTERN.test(name))
      .filter((_, index) => index % SHARD_COUNT === shardIndex);
    expect(scenarioNames).not.toEqual([]);

    for (const scenarioName of scenarioNames) {
      await openScenario(page, scenarioName);
      await page.evaluate(axe.source);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(
          () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
        );
        expect.soft(await listSeriousFindings(page), `${scenarioName}, ${colorScheme}`).toEqual([]);
      }
    }
  });
}
