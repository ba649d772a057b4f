import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pMap from 'p-map';

import { REPOSITORY_ROOT } from '../../dev/backend/repositoryRoot.js';
import { runCommand } from '../../dev/backend/runCommand.js';
import { startBackend } from '../../dev/backend/startBackend.js';
import { launchBrowser } from '../../dev/testing/launchBrowser.js';
import { captureConsoleScreenshots } from './captureConsoleScreenshots.js';
import { openPreview } from './openPreview.js';
import { servePreview } from './servePreview.js';
import { VARIANTS } from './variants.js';

const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);
const OUTPUT_ROOT = path.join(REPOSITORY_ROOT, 'screenshots');
const PAGE_CONCURRENCY = 2;

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: Object.keys(VARIANTS).join(',') },
    'running-backend': { type: 'boolean', default: false },
  },
});

function isSelected(name) {
  return nameFilters.length === 0 || nameFilters.some((filter) => name.startsWith(filter));
}

/** Each module exports `scenarios`: `{ name, isFirstLaunch?, run(preview) }`. */
async function loadScenarios() {
  const fileNames = (await readdir(SCENARIO_DIRECTORY)).filter((name) =>
    name.endsWith('Scenarios.js'),
  );
  const modules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SCENARIO_DIRECTORY))),
  );
  return modules.flatMap(({ scenarios }) => scenarios).filter(({ name }) => isSelected(name));
}

async function runScenario({ scenario, variantName }, { browser, previewUrl }) {
  const outputDirectory = path.join(OUTPUT_ROOT, variantName);
  await mkdir(outputDirectory, { recursive: true });
  const { isFirstLaunch } = scenario;
  const preview = await openPreview({
    browser,
    previewUrl,
    variant: VARIANTS[variantName],
    outputDirectory,
    isFirstLaunch,
  });
  try {
    await scenario.run(preview);
    return true;
  } catch (error) {
    console.error(`Scenario ${scenario.name} (${variantName}) failed: ${error.message}`);
    await preview.capture(`FAILED-${scenario.name}`);
    return false;
  } finally {
    await preview.page.close();
  }
}

await runCommand(async (onExit) => {
  const browser = await launchBrowser();
  onExit(() => browser.close());
  if (!options['running-backend']) {
    await startBackend(onExit, { catalogDirectory: process.env.CATALOG_DIRECTORY });
  }
  const previewUrl = await servePreview(onExit);

  const runs = (await loadScenarios()).flatMap((scenario) =>
    options.variants.split(',').map((variantName) => ({ scenario, variantName })),
  );
  const results = await pMap(runs, (run) => runScenario(run, { browser, previewUrl }), {
    concurrency: PAGE_CONCURRENCY,
  });
  console.log(
    `${results.filter(Boolean).length} of ${runs.length} scenario runs saved to screenshots/`,
  );

  // The console's scenarios add to the catalog, so they run after the app's.
  if (isSelected('console')) {
    await captureConsoleScreenshots({
      browser,
      outputDirectory: path.join(OUTPUT_ROOT, 'console'),
    });
  }
  return results.every(Boolean) ? 0 : 1;
});
