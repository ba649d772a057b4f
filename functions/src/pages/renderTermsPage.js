import escapeHtml from 'escape-html';

import { FREE_SCAN_LIMIT, PREMIUM_SCAN_LIMIT } from '../../shared/limits.js';
import { renderContactLink, renderPage } from './renderPage.js';

export function renderTermsPage(operator) {
  return renderPage({
    title: 'Terms of use',
    body: `
<p>Nibnote is provided by ${escapeHtml(operator.name)}. By using it, you agree to these terms.</p>

<h2>Always read the wrapper</h2>
<p>Ingredients, allergens and nutrition come from public databases and from other users. They can
be incomplete or out of date. If you have an allergy, rely on the wrapper, not on Nibnote.</p>

<h2>Scores</h2>
<p>A score is an opinion, based on a published tasting, the label or a curator's review. No maker
can pay for a score or a position in a list.</p>

<h2>Your account and your content</h2>
<p>Your ratings and notes belong to you. When you add a bar, you confirm that you took its photo
and allow us to edit, publish and keep the details and the photo in the catalog. We may reject a
submission, and may close an account that is used for abuse.</p>

<h2>Premium</h2>
<p>Free use includes ${FREE_SCAN_LIMIT} scans a day. Premium raises that to ${PREMIUM_SCAN_LIMIT}
and unlocks more detail and discovery tools. The App Store or Google Play shows the price, takes
the payment and handles refunds.</p>
<p>Monthly and yearly plans renew until you cancel them in your store account, at least 24 hours
before the period ends. A free trial becomes a paid plan unless you cancel the same way. Lifetime
is a single payment. Deleting your account or the app does not cancel a subscription.</p>

<h2>Liability</h2>
<p>Nibnote is provided as it is and may change or be unavailable. As far as the law allows, we are
not liable for losses that come from relying on its content. Your rights as a consumer are not
affected.</p>

<h2>Contact</h2>
<p>${renderContactLink(operator)}</p>`,
  });
}
