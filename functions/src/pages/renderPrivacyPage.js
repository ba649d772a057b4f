import escapeHtml from 'escape-html';

import { renderContactLink, renderPage } from './renderPage.js';

export function renderPrivacyPage(operator) {
  return renderPage({
    title: 'Privacy',
    body: `
<p>Nibnote is run by ${escapeHtml(operator.name)}. It has no ads and no analytics, and your data is
never sold.</p>
<p>${renderContactLink(operator)}</p>`,
  });
}
