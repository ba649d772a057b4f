import path from 'node:path';

import { startConsole } from '../../dev/console/startConsole.js';
import { CONSOLE_SCENARIOS } from './console/consoleScenarios.js';
import { seedConsoleData } from './console/seedConsoleData.js';

const VIEWPORT = { width: 1440, height: 900 };
const COLOR_SCHEMES = ['light', 'dark'];

async function captureColorScheme(
  colorScheme,
  { browser, outputDirectory, consoleUrl, submissions },
) {
  const page = await browser.newPage({ viewport: VIEWPORT, colorScheme, reducedMotion: 'reduce' });
  page.on('pageerror', (error) => console.error(`The console threw: ${error.message}`));

  /** Saves the page once it shows `text` and, unless `isLoading`, no skeleton. */
  async function capture(name, text, { isLoading = false } = {}) {
    await page.getByText(text).first().waitFor();
    if (!isLoading) await page.getByLabel('Loading').first().waitFor({ state: 'detached' });
    await page.waitForFunction('[...document.images].every((image) => image.complete)');
    const fileName = `${name}-${colorScheme}.png`;
    await page.screenshot({ path: path.join(outputDirectory, fileName), animations: 'disabled' });
  }

  const openPath = (routePath) => page.goto(`${consoleUrl}#${routePath}`);
  for (const runScenario of CONSOLE_SCENARIOS) {
    await runScenario({ page, capture, openPath, submissions });
  }
  await page.close();
}

/** Saves every page of the console to `outputDirectory`. It adds data to the running backend. */
export async function captureConsoleScreenshots({ browser, outputDirectory }) {
  const cleanups = [];
  try {
    const consoleUrl = await startConsole((cleanup) => cleanups.push(cleanup));
    const submissions = await seedConsoleData();
    for (const colorScheme of COLOR_SCHEMES) {
      await captureColorScheme(colorScheme, { browser, outputDirectory, consoleUrl, submissions });
    }
  } finally {
    for (const cleanup of cleanups) await cleanup();
  }
}
