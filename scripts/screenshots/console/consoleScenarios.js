import { FEATURED_BARS } from '../../../dev/sampleCatalog/featuredBars.js';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.js';
import { signInToConsole } from '../../../dev/testing/signInToConsole.js';

const NARROW_VIEWPORT = { width: 900, height: 800 };

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function captureSignIn({ page, capture, openPath }) {
  await openPath('/queue');
  await capture('sign-in', 'Set or reset my password');
  await signInToConsole(page, { ...TEST_LOGINS.taster, password: 'wrong-password' });
  await capture('sign-in-error', 'the password is wrong');
  await signInToConsole(page, TEST_LOGINS.taster);
  await capture('sign-in-other-user', 'Curators only');
  await clickButton(page, 'Sign out');
  await signInToConsole(page, TEST_LOGINS.curator);
  await page.getByText('Oldest first').waitFor();
}

async function captureQueue({ page, capture, openPath, submissions }) {
  await openPath(`/queue/${submissions.newBar.id}`);
  await capture('queue', 'Publish photo');
  const dialogs = [
    ['r', 'queue-reject', 'Note to the contributor'],
    ['1', 'queue-merge', 'Stays in the catalog'],
    ['m', 'queue-merge-search', 'Which bar is it?'],
    ['Shift+?', 'shortcuts', 'Use single-key shortcuts'],
  ];
  for (const [key, name, text] of dialogs) {
    await page.keyboard.press(key);
    await capture(name, text);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await page.getByLabel('Cocoa %').fill('120');
  await clickButton(page, 'Approve');
  await capture('queue-invalid', 'Must be an integer');
  await page.locator(`a[href$="${submissions.link.id}"]`).click();
  await capture('queue-discard', 'Discard your edits?');
  await clickButton(page, 'Discard');
  await capture('queue-barcode-link', 'Scanned barcode');
  await openPath(`/queue/${submissions.sparseBar.id}`);
  await capture('queue-long-name', 'Allergen statement');
}

async function captureCatalog({ page, capture, openPath }) {
  await openPath('/catalog');
  await capture('catalog', 'Origins');
  await page.getByRole('searchbox').fill('zzzzzz');
  await capture('catalog-empty', 'No bars found');
  await openPath(`/catalog/${FEATURED_BARS.sambirano.id}`);
  await capture('bar', 'Score override');
  await page.getByRole('switch').check();
  await page
    .getByRole('region', { name: 'Flavor' })
    .evaluate((section) => section.scrollIntoView());
  await capture('bar-edited', 'Unsaved changes');
  await clickButton(page, 'Revert');
}

async function captureLists({ page, capture, openPath }) {
  await page.getByRole('link', { name: 'Makers' }).click();
  await capture('makers', 'Actions');
  await clickButton(page, 'Edit');
  await capture('maker-edit', 'Edit maker');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Merge');
  await page.keyboard.type('Alder');
  await page.getByRole('option').first().click();
  await capture('maker-merge', 'Merge makers');
  await openPath('/unmatched');
  await capture('unmatched', 'Last scanned');
  await openPath('/audit');
  await page.getByRole('button', { name: 'Account' }).click();
  await capture('audit', 'When and who');
}

async function captureQueueStates({ page, capture, openPath }) {
  const states = [
    ['queue-loading', 'Review queue', () => {}],
    ['queue-error', 'Could not load this', (route) => route.abort()],
    [
      'queue-empty',
      'All caught up',
      (route) => route.fulfill({ json: { submissions: [], totalCount: 0 } }),
    ],
  ];
  for (const [name, text, handleRoute] of states) {
    await page.route('**/listPendingSubmissions', handleRoute);
    await page.reload();
    await openPath('/queue');
    await capture(name, text, { isLoading: name === 'queue-loading' });
    await page.unroute('**/listPendingSubmissions');
  }
}

async function captureNarrowQueue({ page, capture, openPath, submissions }) {
  await page.setViewportSize(NARROW_VIEWPORT);
  await openPath(`/queue/${submissions.newBar.id}`);
  await page.reload();
  await capture('queue-narrow', 'Publish photo');
}

/** They share one page and run in this order. */
export const CONSOLE_SCENARIOS = [
  captureSignIn,
  captureQueue,
  captureCatalog,
  captureLists,
  captureQueueStates,
  captureNarrowQueue,
];
