import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { getBackendUrls, LOOPBACK_HOST } from '../../../dev/backend/addresses.js';
import { REPOSITORY_ROOT } from '../../../dev/backend/repositoryRoot.js';
import { createApiCaller } from '../../../dev/testing/createApiCaller.js';
import { createRandomBarcode } from '../../../dev/testing/createRandomBarcode.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';
import { launchBrowser } from '../../../dev/testing/launchBrowser.js';
import { lookUpBarcode } from '../../../dev/testing/lookUpBarcode.js';
import { signInToConsole } from '../../../dev/testing/signInToConsole.js';
import { startEmptyApiServer } from '../../../dev/testing/startEmptyApiServer.js';
import { storeTestBar } from '../../../dev/testing/storeTestBar.js';
import {
  createDecision,
  submitTestBar,
  uploadTestPhoto,
} from '../../../dev/testing/submitTestBar.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { revokeCuratorRole } from '../../../functions/src/curation/curatorRole.js';

const PUBLICATION_DELAY_MS = 5000;

let consoleDirectory;
let server;
let browser;
let curator;
let author;
let page;
let pageErrors;

const createUser = (options) => createTestUser({ apiUrl: server.apiUrl, ...options });
const storeBar = (facts) => storeTestBar(server.services.firestore, facts);
const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
const expectText = (text) => page.getByText(text).first().waitFor();

function buildConsole(outputDirectory) {
  const buildArguments = [
    'run',
    'build',
    '--workspace',
    'console',
    '--',
    '--outDir',
    outputDirectory,
  ];
  const env = { ...process.env, NODE_ENV: 'production' };
  return promisify(execFile)('npm', buildArguments, { cwd: REPOSITORY_ROOT, env });
}

/** The production build calls Google's hosts; the Auth emulator serves them as path prefixes. */
async function forwardToAuthEmulator(route) {
  const { host, pathname, search } = new URL(route.request().url());
  const url = `${getBackendUrls().authEmulatorUrl}/${host}${pathname}${search}`;
  await route.fulfill({ response: await route.fetch({ url }) });
}

async function openConsole(routePath, user = curator) {
  await page.goto(`${server.apiUrl}/console#${routePath}`);
  await signInToConsole(page, user);
}

async function openSubmission({ id }) {
  await openConsole(`/queue/${id}`);
  await expectText('Likely duplicates');
}

async function readAuthorSubmission() {
  return (await author.call('listSubmissions')).submissions[0];
}

beforeAll(async () => {
  consoleDirectory = await mkdtemp(join(tmpdir(), 'nibnote-console-'));
  await buildConsole(consoleDirectory);
  [server, browser] = await Promise.all([
    startEmptyApiServer({ consoleDirectory }),
    launchBrowser(),
  ]);
  curator = await createUser({ isCurator: true });
}, 180_000);

beforeEach(async () => {
  author = await createUser();
  page = await browser.newPage({ viewport: { width: 1440, height: 900 }, reducedMotion: 'reduce' });
  await page.route(({ hostname }) => hostname !== LOOPBACK_HOST, forwardToAuthEmulator);
  pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) pageErrors.push(message.text());
  });
});

afterEach(async () => {
  await page.close();
  expect(pageErrors).toEqual([]);
});

afterAll(async () => {
  await Promise.all([browser?.close(), server?.stop(), rm(consoleDirectory, { recursive: true })]);
});

it('approves an edited submission, which a guest then scans, finds and sees counted', async () => {
  const guest = createApiCaller({ apiUrl: server.apiUrl });
  const { makerId, makerName } = await storeBar({ makerName: 'Tidewater' });
  const barcode = createRandomBarcode();
  const photoUrl = await uploadTestPhoto(author);
  const submission = await submitTestBar(author, { name: 'zambesi', makerName, barcode, photoUrl });
  await openSubmission(submission);
  const photo = page.getByRole('region', { name: 'Wrapper photo' }).locator('img');
  await waitUntil(async () => expect(await photo.evaluate((image) => image.naturalWidth)).toBe(40));

  await page.getByLabel('Name').fill('Zambezi Dark');
  await clickButton('Approve');
  await expectText('All caught up');

  expect((await lookUpBarcode(guest, barcode)).bar).toMatchObject({ name: 'Zambezi Dark' });
  await waitUntil(
    async () => {
      const { bars } = await guest.call('searchBars', { query: 'zambezi' });
      const { makers } = await guest.call('listMakers');
      expect(bars).toMatchObject([{ id: submission.barId }]);
      expect(makers).toMatchObject([{ id: makerId, barCount: 2 }]);
    },
    { timeoutMs: PUBLICATION_DELAY_MS },
  );
});

it('shows markup in a submitted name as text in the queue and the audit log', async () => {
  const name = '<img src=x onerror="document.title=1"><b id="injected">Bar</b>';
  const countInjectedElements = () => page.locator('#injected, img[src=x]').count();
  await openSubmission(await submitTestBar(author, { name, makerName: name }));

  expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe(name);
  expect(await countInjectedElements()).toBe(0);

  await page.keyboard.press('a');
  await expectText(`Approved “${name}”`);
  await page.getByRole('link', { name: 'Audit log' }).click();
  await page.getByRole('table').getByText(name, { exact: true }).waitFor();
  expect(await countInjectedElements()).toBe(0);
});

it('rejects with a note by keyboard, and the letters of the note trigger no shortcut', async () => {
  await openSubmission(await submitTestBar(author));

  await page.keyboard.press('r');
  await page.getByLabel('Note to the contributor').pressSequentially('a jar');
  await page.keyboard.press('Control+Enter');
  await expectText('Rejected “');

  expect(await readAuthorSubmission()).toMatchObject({ status: 'rejected', reviewNote: 'a jar' });
});

it('offers a merge when another submission of the barcode was approved first', async () => {
  const barcode = createRandomBarcode();
  const rival = await submitTestBar(await createUser(), { barcode, name: 'First Arrival' });
  await openSubmission(await submitTestBar(author, { barcode }));
  await curator.call('approveSubmission', createDecision(rival));

  await clickButton('Approve');
  await expectText('already belongs to “First Arrival”');
  await page.getByRole('article', { name: 'First Arrival' }).getByRole('button').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();
  await expectText('Merged “');

  expect(await readAuthorSubmission()).toMatchObject({
    status: 'merged',
    mergedBarId: rival.barId,
  });
});

it('keeps the edits of both curators who change one bar', async () => {
  const { id: barId } = await storeBar();
  await openConsole(`/catalog/${barId}`);
  await page.getByLabel('Score override').fill('88');
  const { revision } = (await curator.call('getEditableBar', { barId })).bar;
  await curator.call('updateBar', { barId, revision, changes: { name: 'Renamed Meanwhile' } });

  await clickButton('Save changes');
  await page.getByRole('heading', { name: 'Renamed Meanwhile' }).waitFor();
  await clickButton('Save changes');
  await expectText('Saved “');

  const { bar } = await author.call('getBar', { barId });
  expect(bar).toMatchObject({ name: 'Renamed Meanwhile', score: 88 });
});

it('shows no curator page to another user', async () => {
  await openConsole('/audit', author);

  await expectText('Curators only');

  expect(await page.getByRole('navigation').count()).toBe(0);
});

it('signs out a curator whose role is revoked', async () => {
  const revokedCurator = await createUser({ isCurator: true });
  await openConsole('/makers', revokedCurator);
  await page.getByRole('table').waitFor();

  await revokeCuratorRole(server.services, revokedCurator.email);
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expectText('Your session has ended');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
});

it('forbids foreign scripts and framing, and lets no browser reuse an old page', async () => {
  const { headers } = await fetch(`${server.apiUrl}/console/`);

  expect(headers.get('Content-Security-Policy')).toContain("script-src 'self';");
  expect(headers.get('Content-Security-Policy')).toContain("frame-ancestors 'none'");
  expect(headers.get('Cache-Control')).toContain('max-age=0');
  expect([headers.get('ETag'), headers.get('Last-Modified')]).toEqual([null, null]);
});
