import sharp from 'sharp';

import { FEATURED_BARS } from '../../../dev/sampleCatalog/featuredBars.js';
import { createApiCaller } from '../../../dev/testing/createApiCaller.js';
import { createRandomBarcode } from '../../../dev/testing/createRandomBarcode.js';
import { createTestUser, fetchIdToken } from '../../../dev/testing/createTestUser.js';
import { lookUpBarcode } from '../../../dev/testing/lookUpBarcode.js';
import { createDecision, submitTestBar } from '../../../dev/testing/submitTestBar.js';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.js';

const { sambirano, piura } = FEATURED_BARS;
const UNMATCHED_SCAN_COUNTS = [9, 6, 4, 2, 1];

const WRAPPER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1120">
  <rect width="800" height="1120" fill="#B9A58C"/>
  <g transform="rotate(-3 400 560)" font-family="serif" text-anchor="middle" fill="#FFF4E0">
    <rect x="150" y="96" width="520" height="950" rx="10" fill="#000" opacity="0.2"/>
    <rect x="140" y="80" width="520" height="950" rx="10" fill="#8E2F3F"/>
    <rect x="172" y="112" width="456" height="886" fill="none" stroke="#E5B96B" stroke-width="3"/>
    <text x="400" y="230" font-size="42" letter-spacing="5">ALDER &amp; POD</text>
    <text x="400" y="540" font-size="170" fill="#E5B96B">72%</text>
    <text x="400" y="680" font-size="62">Sambirano</text>
    <text x="400" y="930" font-size="26" letter-spacing="4">DARK CHOCOLATE 70 G</text>
  </g>
</svg>`;

async function submitPendingBars(author, barcode) {
  const jpeg = await sharp(Buffer.from(WRAPPER_SVG)).jpeg().toBuffer();
  const { photoUrl } = await author.call('uploadPhoto', { photo: jpeg.toString('base64') });
  const newBar = await submitTestBar(author, {
    name: 'Sambirano',
    makerName: sambirano.makerName,
    cocoaPercent: 72,
    originIds: sambirano.origins.map(({ id }) => id),
    ingredients: 'Cocoa beans, cane sugar, cocoa butter. May contain milk and nuts.',
    barcode,
    photoUrl,
  });
  const link = await submitTestBar(author, { barId: piura.id, barcode: createRandomBarcode() });
  await submitTestBar(author, {
    name: 'Oat & Sea Salt',
    makerName: 'Tidewater',
    type: 'milk',
    cocoaPercent: 48,
  });
  const sparseBar = await submitTestBar(author, {
    name: 'Limited winter edition with caramelized pecans, smoked salt and candied blood orange peel',
    type: 'white',
  });
  return { newBar, link, sparseBar };
}

async function recordDecisions(author) {
  const curator = createApiCaller({ idToken: await fetchIdToken(TEST_LOGINS.curator) });
  const rejected = await submitTestBar(author, { name: 'Drinking Chocolate Flakes' });
  const reviewNote = 'Nibnote lists only chocolate bars, and this looks like another product.';
  await curator.call('rejectSubmission', createDecision(rejected, { reviewNote }));

  const approved = await submitTestBar(author, {
    name: 'rio caribe',
    makerName: 'Tidewater',
    cocoaPercent: 7,
  });
  const changes = { name: 'Río Caribe', cocoaPercent: 70 };
  await curator.call('approveSubmission', createDecision(approved, { changes }));

  const merged = await submitTestBar(author, {
    name: 'Rio Caribe 70',
    barcode: createRandomBarcode(),
  });
  await curator.call('mergeSubmission', createDecision(merged, { survivorBarId: approved.barId }));
}

/** Fills the queue, the unmatched list and the audit log. Returns the pending submissions. */
export async function seedConsoleData() {
  const barcodes = UNMATCHED_SCAN_COUNTS.map(createRandomBarcode);
  for (const [index, scanCount] of UNMATCHED_SCAN_COUNTS.entries()) {
    for (let count = 0; count < scanCount; count += 1) {
      await lookUpBarcode(createApiCaller(), barcodes[index]);
    }
  }
  const author = await createTestUser();
  await recordDecisions(author);
  return submitPendingBars(author, barcodes[1]);
}
