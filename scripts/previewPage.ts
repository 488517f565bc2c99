import type { Page } from '@playwright/test';

const SCENARIO_TIMEOUT_MS = 90_000;

/** Loads a scenario relative to the page's base URL, and waits until its steps have run. */
export async function openScenario(page: Page, scenarioName: string): Promise<void> {
  await page.goto(`/?scenario=${scenarioName}`, { timeout: SCENARIO_TIMEOUT_MS });
  const status = await page
    .locator('body[data-scenario-status]')
    .getAttribute('data-scenario-status', { timeout: SCENARIO_TIMEOUT_MS });
  if (status !== 'ready') {
    throw new Error(`Scenario failed: scenarioName=${scenarioName}, status=${String(status)}`);
  }
}

export async function listScenarioNames(page: Page): Promise<string[]> {
  await openScenario(page, 'setup-empty');
  return page.locator('#panel option').allTextContents();
}
