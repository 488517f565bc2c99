/** Usage: npm run screenshots [-- PATTERN]. PATTERN is a regular expression for scenario names. */
import { chromium, type Page } from '@playwright/test';
import pLimit from 'p-limit';
import { startBundledPreview } from './bundledPreview';
import { getChromiumLaunchOptions } from './chromium';
import { listScenarioNames, openScenario } from './previewPage';

const OUTPUT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const CONCURRENT_PAGE_COUNT = 3;
const ANIMATION_MS = 250;

async function captureScenario(page: Page, scenarioName: string): Promise<void> {
  await openScenario(page, scenarioName);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_MS);
      const sizeName = `${viewport.width}x${viewport.height}`;
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${sizeName}/${scenarioName}-${colorScheme}.png`,
        // Scripted presses leave a keyboard focus ring that a tap does not.
        style: ':not(input, textarea):focus-visible { outline: none }',
      });
    }
  }
  await page.close();
}

async function captureScreenshots(namePattern: RegExp): Promise<void> {
  const server = await startBundledPreview();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const openPage = (): Promise<Page> =>
      browser.newPage({
        baseURL: server.baseUrl,
        viewport: VIEWPORTS[0],
        deviceScaleFactor: 2,
      });
    const allNames = await listScenarioNames(await openPage());
    const names = allNames.filter((name) => namePattern.test(name));
    const limitConcurrency = pLimit(CONCURRENT_PAGE_COUNT);
    await Promise.all(
      names.map((name) => limitConcurrency(async () => captureScenario(await openPage(), name))),
    );
    console.log(`Captured ${names.length} scenarios in ${OUTPUT_DIRECTORY}/`);
  } finally {
    await browser.close();
    await server.stopServer();
  }
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
