import escapeHtml from 'escape-html';

import { renderContactLink, renderPage } from './renderPage.js';

const STORED_DATA = `
<h2>What we store about everybody</h2>
<ul>
  <li><b>A device id.</b> A random number that the app creates. It counts a guest's scans and
    carries a guest's purchases.</li>
  <li><b>Scans.</b> The barcode, the time and whether it matched, with your account or device id,
    for 90 days. The daily count is kept for 3 days. Curators see which missing barcodes are
    scanned most, but not by whom.</li>
  <li><b>Purchases.</b> The store's receipt, the plan, its dates and whether you used a trial,
    linked to your devices and account. We never see your payment details.</li>
  <li><b>Request logs.</b> Our host logs each request with its IP address and device type, but not
    its content. To limit abuse we count requests for a day or two, under a hash of the IP address,
    device id, account, e-mail address or phone number.</li>
</ul>

<h2>What we store with an account</h2>
<ul>
  <li><b>Sign-in details.</b> Your e-mail address or phone number, when you joined and last signed
    in, a hash of your password, and the public keys of your passkeys with when each was added and
    used. If you use Google, also the account id, name and picture that Google shares. Sign-in
    codes are stored only as hashes.</li>
  <li><b>Your journal.</b> Ratings, flavor tags, notes, “would buy again” and saved bars. No other
    user or curator can see it. We use your ratings only for your own recommendations. A deleted
    entry leaves only its id and the time, so that your other devices delete it too.</li>
  <li><b>Bars that you add.</b> Their details and wrapper photo, with location and other metadata
    removed. Curators review them without seeing who you are, and a log that does not name you keeps
    the bar's name, the decision and the curator's edits, also after your account is deleted. An
    approved bar and its photo become public, without your name.
    A photo that you don't submit is deleted after a day.</li>
  <li><b>Curators only.</b> The log of catalog changes names the curator's e-mail address, also
    after that account is deleted.</li>
</ul>

<h2>What stays on your phone</h2>
<p>The camera picture while you scan. When you search by a wrapper photo, the text is read on your
phone and only that text is sent; searches are not stored on our servers. Your session is in the
phone's secure storage. A copy of your journal, unsent drafts, recent searches and the bars that
you viewed are kept for use offline. Signing out hides your journal and keeps that copy.</p>

<h2>Who else handles it</h2>
<p>Google Firebase hosts accounts and data in the United States. Our mail provider delivers sign-in
codes, through a text message gateway if you use a phone number. Apple or Google handles payments.
Some bar photos load from their publisher, such as Open Food Facts, which then sees your IP
address. On Android, Google Play services reads barcodes and wrapper text on the phone and may send
Google usage statistics.</p>

<h2>Your choices</h2>
<p>Export your journal in Profile. Delete your account in Profile or
<a href="delete-account">on this site</a>: that removes your sign-in details, journal, scans,
submissions and unpublished photos at once. Approved bars stay in the catalog, and purchases stay
restorable, neither linked to the account. Scans made as a guest expire by themselves. Only the phone
that you delete from erases its copy of your journal; on any other, uninstall the app.</p>`;

export function renderPrivacyPage(operator) {
  return renderPage({
    title: 'Privacy policy',
    body: `
<p>Nibnote is run by ${escapeHtml(operator.name)}. It has no ads and no analytics, and your data is
never sold. You can scan and search without an account.</p>
${STORED_DATA}
<p>To ask what we hold about you, or to correct it, write to ${renderContactLink(operator)}.</p>`,
  });
}
