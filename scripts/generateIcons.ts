/** Writes iconPaths.ts and the iOS image assets from Fluent's SVG icons. */
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import camelCase from 'lodash/camelCase';
import iconNames from '../src/ui/icons/iconNames.json';
import { getChromiumLaunchOptions } from './chromium';

const ICON_PATHS_FILE = 'src/ui/icons/iconPaths.ts';
const ASSET_DIRECTORY = 'ios/RoleActivation/Images.xcassets';
const APP_ICON_PIXELS = 1024;
const SHIELD_MARK_POINTS = 96;

function readPathData(name: string, style: string): string {
  const svg = readFileSync(
    `node_modules/@fluentui/svg-icons/icons/${name}_24_${style}.svg`,
    'utf8',
  );
  return [...svg.matchAll(/ d="([^"]+)"/g)].map((match) => match[1]).join('M0 0');
}

function writeIconPaths(): void {
  const properties = [
    ...iconNames.regular.map((name) => `${camelCase(name)}: '${readPathData(name, 'regular')}'`),
    ...iconNames.filled.map(
      (name) => `${camelCase(name)}Filled: '${readPathData(name, 'filled')}'`,
    ),
  ];
  const lines = [
    '// Generated from iconNames.json by `npm run icons`.',
    '// Fluent UI System Icons, copyright Microsoft Corporation, MIT licence.',
    'export const ICON_PATHS = {',
    ...properties.map((property) => `  ${property},`),
    '};',
  ];
  writeFileSync(ICON_PATHS_FILE, `${lines.join('\n')}\n`);
}

async function writeImageAssets(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const shield = `<path fill="#fff" d="${readPathData('shield_keyhole', 'filled')}"/>`;

  async function writePng(fileName: string, sizePixels: number, svg: string): Promise<void> {
    const page = await browser.newPage({ viewport: { width: sizePixels, height: sizePixels } });
    await page.setContent(`<body style="margin:0;display:grid">${svg}</body>`);
    await page.screenshot({ path: `${ASSET_DIRECTORY}/${fileName}`, omitBackground: true });
  }

  const gradient = 'linear-gradient(150deg, #2886de, #0f6cbd 40%, #0c3b5e)';
  await writePng(
    'AppIcon.appiconset/AppIcon.png',
    APP_ICON_PIXELS,
    `<svg viewBox="-5 -5 34 34" style="background:${gradient}">${shield}</svg>`,
  );
  for (const scale of [2, 3]) {
    await writePng(
      `ShieldMark.imageset/ShieldMark@${scale}x.png`,
      SHIELD_MARK_POINTS * scale,
      `<svg viewBox="0 0 24 24">${shield}</svg>`,
    );
  }
  await browser.close();
}

writeIconPaths();
void writeImageAssets();
