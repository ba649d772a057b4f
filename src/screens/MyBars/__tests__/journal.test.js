import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/renderApp.js';
import { setRating } from '../../../../dev/testing/setRating.js';
import { signInThroughPrompt } from '../../../../dev/testing/signInThroughPrompt.js';
import { HOUR_MS } from '../../../../functions/shared/durations.js';
import { createCollectionItem, isLiveRecord } from '../../../../functions/shared/journalRecords.js';
import { createScopedStorage, getAccountScope } from '../../../data/createScopedStorage.js';
import { writeJournalChanges } from '../../../data/journal/journalStorage.js';
import { createQueuedEntry } from '../../../domain/journalEntries.js';

const { sambirano, piura, hazelnutMilk } = FEATURED_BARS;
const BAR_PATH = `bars/${sambirano.id}`;

let user;

beforeEach(async () => {
  user = await createTestUser();
});
afterEach(() => jest.restoreAllMocks());

async function storeTasting(fields) {
  return (await user.call('saveTasting', { tasting: createTasting(fields) })).tasting;
}

function expectServerRecords(kind, expectedRecords) {
  return waitFor(async () => {
    const changes = await user.call('getJournalChanges');
    expect(changes[kind].filter(isLiveRecord)).toMatchObject(expectedRecords);
  });
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function expectRows(bars) {
  return waitFor(() => {
    const names = screen.queryAllByText(/^(Sambirano Valley|Piura Blanco|Whole Hazelnut Milk)$/);
    names.sort((left, right) => getCellIndex(left) - getCellIndex(right));
    expect(names.map(({ props }) => props.children)).toEqual(bars.map(({ name }) => name));
  });
}

async function saveRating() {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByLabelText('Private note')).not.toBeOnTheScreen());
}

async function openMyBars() {
  await pressControl('Back');
  fireEvent.press(await screen.findByLabelText('My Bars tab'));
}

describe('Rate and note', () => {
  it('acceptance check 7: a rated bar appears in My Bars with its stars', async () => {
    await renderApp({ user, path: BAR_PATH });
    await pressControl('Rate and note');
    await setRating(4.5);
    await pressControl('Fruity');
    await pressControl('Citrus');
    await enterText('Private note', 'Bright from the first melt.');
    await saveRating();
    await openMyBars();

    const row = await screen.findByRole('button', { name: new RegExp(sambirano.name) });
    expect(within(row).getByLabelText('4.5 stars')).toBeOnTheScreen();
    await expectServerRecords('tastings', [
      { rating: 4.5, flavorTags: ['fruity', 'citrus'], note: 'Bright from the first melt.' },
    ]);
  });

  it('acceptance check 11: offline, Home loads from cache and a rating syncs on reconnect', async () => {
    const { device, restart } = await renderApp({ user });
    const [bar] = (await user.call('getHomeShelves')).topScored;
    const findCards = () => screen.findAllByText(bar.name);
    await findCards();
    device.network.setOnline(false);
    await restart();

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    fireEvent.press((await findCards())[0]);
    await pressControl('Rate and note');
    await setRating(3);
    await saveRating();
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();

    act(() => device.network.setOnline(true));

    await expectServerRecords('tastings', [{ barId: bar.id, rating: 3 }]);
    await waitFor(() => expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen());
  });

  it('is still signed in and syncs a queued rating after a restart two hours later', async () => {
    const { device, restart } = await renderApp({ user, path: BAR_PATH });
    await pressControl('Rate and note');
    act(() => device.network.setOnline(false));
    await setRating(2.5);
    await saveRating();
    const laterMs = Date.now() + 2 * HOUR_MS;
    jest.spyOn(Date, 'now').mockReturnValue(laterMs);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await restart();
    act(() => device.network.setOnline(true));

    await expectServerRecords('tastings', [{ rating: 2.5 }]);
    expect(fetchSpy).toHaveBeenCalledWith(expect.stringContaining('/v1/token'), expect.anything());
  });

  it('changes only the note when only the note is edited', async () => {
    const { updatedAt, ...tasting } = await storeTasting({ flavorTags: ['fig'], buyAgain: false });
    await renderApp({ user, path: BAR_PATH });
    await pressControl('Edit rating');
    await enterText('Private note', 'Edited');
    await saveRating();

    await expectServerRecords('tastings', [{ ...tasting, note: 'Edited' }]);
  });

  it('adds a dated tasting with Taste again', async () => {
    await storeTasting({ note: 'First', updatedAt: '2026-03-02T12:00:00.000Z' });
    await renderApp({ user, path: BAR_PATH });
    await pressControl(/^Taste again/);
    await setRating(2);
    await saveRating();
    await expectServerRecords('tastings', [{ note: 'First' }, { rating: 2 }]);
  });

  it('deletes an earlier tasting after a confirmation', async () => {
    await storeTasting({ updatedAt: '2026-03-02T12:00:00.000Z' });
    await storeTasting({ rating: 2 });
    await renderApp({ user, path: BAR_PATH });

    await pressControl(/2 Mar 2026/);
    await pressControl('Delete tasting');
    await pressControl('Delete');

    await expectServerRecords('tastings', [{ rating: 2 }]);
  });

  it('shows the error of each invalid field', async () => {
    await renderApp({ user, path: BAR_PATH });
    await pressControl('Rate and note');
    await enterText('Private note', 'x'.repeat(2003));
    await pressControl('Save');

    expect(await screen.findByText('Choose a rating to save.')).toBeOnTheScreen();
    expect(screen.getByText('Shorten your note by 3 characters.')).toBeOnTheScreen();
    expect(screen.getByText('2,003 / 2,000')).toBeOnTheScreen();
  });

  it('counts an emoji as one character, as the limit does', async () => {
    await renderApp({ user, path: BAR_PATH });
    await pressControl('Rate and note');

    await enterText('Private note', '🍫'.repeat(1500));

    expect(await screen.findByText('1,500 / 2,000')).toBeOnTheScreen();
  });

  it('stores no draft for text that arrives while the saved form is closing', async () => {
    const { device } = await renderApp({ user, path: BAR_PATH });
    await pressControl('Rate and note');
    await setRating(1);
    const { onChangeText } = screen.getByLabelText('Private note').props;
    jest.spyOn(device.snackbar, 'show').mockImplementation(() => onChangeText('Autocorrected'));

    await saveRating();

    expect(device.snackbar.show).toHaveBeenCalled();
    expect([...device.keyValueStorage.values.keys()].join()).not.toContain('tastingDrafts');
  });

  it('restores an unsaved note after a restart', async () => {
    const { restart } = await renderApp({ user, path: BAR_PATH });
    await pressControl('Rate and note');
    await enterText('Private note', 'Unsaved');
    await restart({ path: BAR_PATH });
    await pressControl('Rate and note');

    expect(await screen.findByDisplayValue('Unsaved')).toBeOnTheScreen();
  });

  it('discards an unsaved note after a confirmation', async () => {
    await renderApp({ user, path: BAR_PATH });
    await pressControl('Rate and note');
    await enterText('Private note', 'Unsaved');

    await pressControl('Close');
    await pressControl('Discard');
    await pressControl('Rate and note');

    expect(await screen.findByText('0 / 2,000')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Unsaved')).not.toBeOnTheScreen();
  });

  it('shows an error and keeps the form on a full disk', async () => {
    const { device } = await renderApp({ user, path: BAR_PATH });
    await pressControl('Rate and note');
    await setRating(4);
    await enterText('Private note', 'Kept');
    device.keyValueStorage.isFull = true;
    await pressControl('Save');
    expect(await screen.findByText(/^Not saved: your phone's storage is full/)).toBeOnTheScreen();

    device.keyValueStorage.isFull = false;
    await saveRating();

    await expectServerRecords('tastings', [{ rating: 4, note: 'Kept' }]);
  });

  it("asks a guest to sign in, and saves the guest's rating afterwards", async () => {
    await renderApp({ path: BAR_PATH });
    await pressControl('Rate and note');
    await setRating(5);
    await saveRating();

    await signInThroughPrompt(user);

    await expectServerRecords('tastings', [{ barId: sambirano.id, rating: 5 }]);
  });

  it.each([2, 3])(
    'saves a long note with one press on a small phone at font scale %d',
    async (fontScale) => {
      const note = 'Long. '.repeat(300).trim();
      await renderApp({ user, path: BAR_PATH, window: { width: 320, height: 568, fontScale } });
      await pressControl('Rate and note');
      await setRating(3.5);
      await enterText('Private note', note);
      await saveRating();
      await expectServerRecords('tastings', [{ rating: 3.5, note }]);
    },
  );

  describe('when the session ends while the sheet is open', () => {
    async function saveAfterSessionEnds() {
      const { device, services } = await renderApp({ user, path: BAR_PATH });
      await pressControl('Rate and note');
      await setRating(4);
      await enterText('Private note', 'Only mine.');
      await act(() => services.auth.signOut());
      await screen.findByText(/^Your session has ended/);
      await pressControl('Save');
      await screen.findByLabelText('E-mail');
      return device;
    }

    it("keeps the note out of the guest's storage", async () => {
      const { keyValueStorage } = await saveAfterSessionEnds();
      const keysWithNote = [...keyValueStorage.values]
        .filter(([, value]) => value.includes('Only mine.'))
        .map(([key]) => key);
      expect(keysWithNote).toEqual([`v1/account.${user.userId}/tastingDrafts/${sambirano.id}`]);
    });

    it('saves the note once its owner has signed in again', async () => {
      await saveAfterSessionEnds();
      await signInThroughPrompt(user);
      await saveRating();
      await expectServerRecords('tastings', [{ note: 'Only mine.' }]);
    });
  });
});

describe('My Bars', () => {
  async function renderCollection() {
    const updatedAt = '2026-03-01T12:00:00.000Z';
    await user.call('addToCollection', { barId: hazelnutMilk.id, updatedAt });
    await storeTasting({ barId: piura.id, rating: 5, updatedAt: '2026-03-02T12:00:00.000Z' });
    await storeTasting({ rating: 3, note: 'From the market in Lisbon' });
    const app = await renderApp({ user, path: 'my-bars' });
    await expectRows([sambirano, piura, hazelnutMilk]);
    return app;
  }

  async function removeRow(bar) {
    fireEvent(await screen.findByText(bar.name), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
  }

  it('shows the empty state', async () => {
    await renderApp({ user, path: 'my-bars' });

    expect(await screen.findByText('Scan or search to start your collection.')).toBeOnTheScreen();
  });

  describe('offline', () => {
    beforeEach(async () => {
      const { device } = await renderCollection();
      act(() => device.network.setOnline(false));
    });

    it('sorts by rating', async () => {
      await pressControl('Sort by Newest');
      await pressControl('My rating', 'menuitem');

      await expectRows([piura, sambirano, hazelnutMilk]);
    });

    it('lists the untasted bars under Want to try', async () => {
      await pressControl('Want to try', 'tab');

      await expectRows([hazelnutMilk]);
    });

    it('filters by origin until the filters are cleared', async () => {
      await pressControl('Filter');
      await pressControl('Origin');
      await pressControl(/Peru/, 'checkbox');
      await pressControl('Done');
      await expectRows([piura]);

      await pressControl('Clear filters');

      await expectRows([sambirano, piura, hazelnutMilk]);
    });

    it('searches the notes', async () => {
      await pressControl('Search My Bars');
      await enterText('Search bars and notes', 'lisbon');

      await expectRows([sambirano]);
    });
  });

  it('removes a bar with a swipe alone', async () => {
    await renderCollection();

    fireEvent(screen.getByText(hazelnutMilk.name), 'swipeableWillOpen');

    await expectRows([sambirano, piura]);
  });

  it('removes a bar, keeps its tasting, and restores it with Undo', async () => {
    const { device } = await renderCollection();
    await removeRow(piura);
    await pressControl('Remove, keep tasting');
    await expectRows([sambirano, hazelnutMilk]);
    await expectServerRecords('collectionItems', [{}, {}]);
    await expectServerRecords('tastings', [{ barId: piura.id }, { barId: sambirano.id }]);

    await act(device.snackbar.getMessage().action.onPress);

    await expectRows([sambirano, piura, hazelnutMilk]);
  });

  it('deletes the tasting of a removed bar when the user confirms it', async () => {
    await renderCollection();
    await removeRow(piura);
    await pressControl('Remove and delete tasting');

    await expectServerRecords('tastings', [{ barId: sambirano.id }]);
  });

  it('marks a rejected write, which stays in the list', async () => {
    const { device, restart } = await renderCollection();
    const record = createCollectionItem(randomUUID(), new Date().toISOString());
    const entry = { kind: 'collectionItems', id: record.barId, value: createQueuedEntry(record) };
    await writeJournalChanges(
      createScopedStorage(device.keyValueStorage, getAccountScope(user.userId)),
      [entry],
    );

    await restart({ path: 'my-bars' });

    expect(await screen.findByText("Couldn't sync")).toBeOnTheScreen();
    expect(screen.getByText(/They are kept on this phone/)).toBeOnTheScreen();
  });

  it('reports a corrupt record and restores it', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { device, restart } = await renderCollection();
    const { values } = device.keyValueStorage;
    values.set(
      [...values.keys()].find((key) => key.endsWith(`collectionItems/${piura.id}`)),
      '{',
    );

    await restart({ path: 'my-bars' });

    expect(
      await screen.findByText(/^1 saved item on this phone couldn't be read/),
    ).toBeOnTheScreen();
    await expectRows([sambirano, piura, hazelnutMilk]);
  });

  it('shows a failed sync, and syncs on returning to the foreground', async () => {
    const { device } = await renderCollection();
    device.httpFaults.setFault('badGateway');
    await removeRow(hazelnutMilk);
    expect(await screen.findByText(/^Can't sync right now/)).toBeOnTheScreen();

    device.httpFaults.setFault(null);
    act(() => device.lifecycle.returnToForeground());

    await expectServerRecords('collectionItems', [{ barId: piura.id }, { barId: sambirano.id }]);
    await waitFor(() => expect(screen.queryByText(/^Can't sync right now/)).not.toBeOnTheScreen());
  });
});

describe('Export and import', () => {
  it('refuses a file that is not a backup', async () => {
    const { device } = await renderApp({ user, path: 'backup' });
    device.files.offerFile('notes.json', '[]');

    await pressControl(/^Import backup/);

    expect(await screen.findByText(/isn't a Nibnote backup/)).toBeOnTheScreen();
  });

  it('moves a journal to another account', async () => {
    const tasting = await storeTasting({ note: 'Exported' });
    const { device, restart } = await renderApp({ user, path: 'backup' });
    await pressControl(/^Export backup/);
    await waitFor(() => expect(device.sharing.sharedItems).toHaveLength(1));
    const backupText = device.files.textsByUri.get(device.sharing.sharedItems[0].uri);

    user = await createTestUser();
    await restart({ user, path: 'backup' });
    device.files.offerFile('backup.json', backupText);
    await pressControl(/^Import backup/);

    expect(await screen.findByText('Imported 1 tasting and 1 saved bar.')).toBeOnTheScreen();
    await expectServerRecords('tastings', [tasting]);
  });
});
