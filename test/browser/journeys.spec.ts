import { expect, test } from '@playwright/test';
import { SAMPLE_CLIENT_ID, SAMPLE_DOMAIN } from '../../dev/fakeTenant/sampleTenant';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function fillAndSubmitActivation(page) {
  await page.getByRole('tab', { name: /^Eligible/ }).click();
  await pressButton(page, /^Activate Global Reader/);
  await page.getByLabel('Justification').fill('Patch rollout');
  await pressButton(page, 'Activate');
}

test('a newcomer goes from Setup to an active role and back', async ({ page }) => {
  const writeActions = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/roleAssignmentScheduleRequests')) {
      writeActions.push(request.postDataJSON().action);
    }
  });
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');

  await page.getByLabel('Client ID').fill(SAMPLE_CLIENT_ID);
  await page.getByLabel('Tenant ID or domain').fill(SAMPLE_DOMAIN);
  await pressButton(page, 'Save');
  await pressButton(page, 'Sign in');
  await page.getByRole('radio', { name: '15 minutes' }).click();
  await pressButton(page, 'Continue');
  await fillAndSubmitActivation(page);
  await expect(page.getByRole('timer')).toHaveText(/^00:59:/);

  await pressButton(page, '+5 min');
  await pressButton(page, /^Deactivate Global Reader/);
  await pressButton(page, 'Deactivate');
  await expect(page.getByText('No roles active')).toBeVisible();
  expect(writeActions).toEqual(['selfActivate', 'selfDeactivate']);
});

test('the demo activates and deactivates a role without any request', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Try demo' }).waitFor();
  await page.waitForLoadState('networkidle');
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await pressButton(page, 'Try demo');
  await fillAndSubmitActivation(page);
  await pressButton(page, 'Continue');
  await pressButton(page, /^Deactivate Global Reader/);
  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Continue');

  await expect(page.getByText('Global Reader deactivated')).toBeVisible();
  expect(requestUrls).toEqual([]);
});
