import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 5183);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `build/playwright-${port}`,
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
  },
  // --bypass-lock lets the tests run while the developer's own preview is open.
  webServer: { command: `npm run dev -- --port ${port} --strictPort --bypass-lock`, port },
});
