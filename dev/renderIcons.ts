import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { CHROMIUM_OPTIONS } from '../e2e/support/chromiumOptions';

const IMAGE_SIZE = 1024;

/** Android masks the adaptive icon and the splash image with a circle, so their mark is smaller. */
const IMAGES = [
  { path: 'assets/icon.png', scale: 1.08, background: 'radial-gradient(#4d2f12, #120905 85%)' },
  { path: 'assets/adaptive-icon.png', scale: 0.72, background: 'none' },
  { path: 'assets/splash.png', scale: 1, background: 'none' },
];

async function renderIcons(): Promise<void> {
  const markSvg = await readFile('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { path, scale, background } of IMAGES) {
    await page.setContent(`
      <style>body { margin: 0; background: ${background} } svg { display: block; scale: ${scale} }</style>
      ${markSvg}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
