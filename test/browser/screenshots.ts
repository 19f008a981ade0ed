import { chromium, type Browser } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

import { exitWithError, ROOT_DIRECTORY } from '../../dev/scripts/expo';
import { startTestServer } from '../support/server';
import { AppDriver } from './support/AppDriver';
import { getLaunchOptions } from './support/chromium';
import prepareFakeCamera from './support/globalSetup';
import { visitAllScreens } from './support/visitScreens';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/screenshots');
const ANIMATION_DURATION_MS = 350;

const LAYOUTS = {
  phone: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, fontScale: 1 },
  wide: { viewport: { width: 1100, height: 800 }, fontScale: 1 },
  largeText: { viewport: { width: 390, height: 844 }, fontScale: 1.6 },
};
type Layout = keyof typeof LAYOUTS;

const README_SCREENS = ['phone-dark/home', 'phone-dark/refuel', 'phone-light/alerts', 'phone-light/asset'];
const README_GAP = 16;

async function captureScreens(browser: Browser, layout: Layout, theme: 'dark' | 'light') {
  const { viewport, fontScale } = LAYOUTS[layout];
  const server = await startTestServer();
  const app = await AppDriver.launch(browser, server.url, undefined, { theme, viewport });

  async function inspectScreen(name: string) {
    await app.page.evaluate(
      (scale) => (document.documentElement.style.fontSize = `${100 * scale}%`),
      fontScale,
    );
    // Toasts cover the header.
    if (name !== 'home-offline') await app.page.getByRole('alert').waitFor({ state: 'hidden' });
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${layout}-${theme}`, `${name}.png`) });
  }

  try {
    await visitAllScreens({ app, server, inspectScreen });
  } catch (error) {
    await inspectScreen('failure');
    console.error(app.uncaughtErrors);
    throw error;
  } finally {
    await app.close();
    await server.stop();
  }
}

async function writeReadmeImage() {
  const { width, height } = LAYOUTS.phone.viewport;
  const layers = README_SCREENS.map((name, index) => ({
    input: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    left: index * (width + README_GAP),
    top: 0,
  }));
  await sharp({
    create: {
      width: layers.length * (width + README_GAP) - README_GAP,
      height,
      channels: 4,
      background: '#0000',
    },
  })
    .composite(layers)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ROOT_DIRECTORY, 'docs/screens.png'));
}

/** Usage: `npm run screenshots -- [layout…]`. The default layout is `phone`. */
async function main() {
  const layouts = (process.argv.length > 2 ? process.argv.slice(2) : ['phone']) as Layout[];
  await prepareFakeCamera();
  const browser = await chromium.launch(getLaunchOptions());
  for (const layout of layouts)
    await Promise.all([captureScreens(browser, layout, 'dark'), captureScreens(browser, layout, 'light')]);
  await browser.close();
  if (layouts.includes('phone')) await writeReadmeImage();
  console.log(`Screenshots written to ${OUTPUT_DIRECTORY}`);
}

main().catch(exitWithError);
