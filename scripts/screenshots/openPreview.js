import path from 'node:path';

import { getBackendUrls } from '../../dev/backend/addresses.js';
import { createApiCaller } from '../../dev/testing/createApiCaller.js';
import { scaleText } from './scaleText.js';

const ANIMATION_DURATION_MS = 450;
const ACTION_TIMEOUT_MS = 30_000;

function initializePage({ fontScale, backendUrls, deviceId, isFirstLaunch }) {
  globalThis.nibnoteScreenshot = { fontScale, backendUrls };
  globalThis.localStorage.setItem('deviceId', deviceId);
  if (!isFirstLaunch) globalThis.localStorage.setItem('v1/device/hasSeenWelcome', 'true');
}

/** Opens a new fake phone and returns the functions that a scenario drives it with. */
export async function openPreview({
  browser,
  previewUrl,
  variant,
  outputDirectory,
  isFirstLaunch,
}) {
  const { viewport, insets, colorScheme, fontScale } = variant;
  const guest = createApiCaller();
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`Page error: ${error.message}`));
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.addInitScript(initializePage, {
    fontScale,
    backendUrls: getBackendUrls(),
    deviceId: guest.deviceId,
    isFirstLaunch,
  });

  const findVisible = (locator) => locator.filter({ visible: true }).last();
  const applyFontScale = () => fontScale !== 1 && page.evaluate(scaleText, fontScale);

  /** Calls `action(nibnote, argument)` in the page; `nibnote` holds the app's services. */
  function controlDevice(action, argument) {
    return page.evaluate(
      `(async () => { await (${action})(nibnote, ${JSON.stringify(argument)}); })()`,
    );
  }

  /** Launches the app at the link `linkPath`. `beforeLaunch(nibnote)` runs in the page first. */
  async function open(linkPath, { user, beforeLaunch } = {}) {
    if (beforeLaunch) await page.addInitScript(`globalThis.nibnoteBeforeLaunch = ${beforeLaunch}`);
    await page.goto(`${previewUrl}/${linkPath}`);
    await page.addInitScript('globalThis.nibnoteBeforeLaunch = undefined');
    if (user) {
      await controlDevice((nibnote, login) => nibnote.signIn(login), {
        email: user.email,
        password: user.password,
      });
    }
  }

  /** Scrolls the last visible element with `text` to the top of its list. */
  async function scrollTo(text) {
    await findVisible(page.getByText(text)).waitFor();
    await applyFontScale();
    await findVisible(page.getByText(text)).evaluate((element) => {
      element.style.scrollMarginTop = '72px';
      element.scrollIntoView({ block: 'start' });
    });
  }

  async function capture(name) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await applyFontScale();
    await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
  }

  return {
    page,
    guest,
    open,
    controlDevice,
    scrollTo,
    capture,
    press: (name, role = 'button') =>
      findVisible(page.getByRole(role, { name, exact: true })).click(),
    enterText: (label, text) => findVisible(page.getByLabel(label, { exact: true })).fill(text),
    waitForText: (text) => findVisible(page.getByText(text)).waitFor(),
  };
}
