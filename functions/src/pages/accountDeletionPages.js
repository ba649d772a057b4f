import escapeHtml from 'escape-html';

import { CODE_LENGTH } from '../../shared/schemas/authSchemas.js';
import { renderContactLink, renderPage } from './renderPage.js';

const TITLE = 'Delete your account';

const CONSEQUENCES = `
<p>This permanently removes your sign-in details, ratings, notes, collection, scan history,
passkeys and submissions. Bars of yours that were approved stay in the catalog, with no link to
you. It does not cancel a subscription: do that in the App Store or Google Play.</p>`;

function renderProblem(problem) {
  return problem ? `<p role="alert">${escapeHtml(problem)}</p>` : '';
}

export function renderRecipientForm({ operator, smsGatewayAddress }, { recipient = '', problem }) {
  const label = smsGatewayAddress ? 'E-mail address or phone number' : 'E-mail address';
  return renderPage({
    title: TITLE,
    body: `${CONSEQUENCES}${renderProblem(problem)}
<form method="post" action="delete-account">
  <label for="recipient">${label}</label>
  <input id="recipient" name="recipient" value="${escapeHtml(recipient)}" autocomplete="username"
    autocapitalize="none" required>
  <button>Send me a code</button>
</form>
<p>You can also use Profile › Delete account in the app. If you can no longer receive a code, write
to ${renderContactLink(operator)}.</p>`,
  });
}

export function renderCodeForm({ recipient, challengeId, problem }) {
  return renderPage({
    title: TITLE,
    body: `${CONSEQUENCES}${renderProblem(problem)}
<form method="post" action="confirm-account-deletion">
  <input type="hidden" name="recipient" value="${escapeHtml(recipient)}">
  <input type="hidden" name="challengeId" value="${escapeHtml(challengeId)}">
  <label for="code">${CODE_LENGTH}-digit code sent to ${escapeHtml(recipient)}</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
  <button class="destructive">Delete my account permanently</button>
</form>`,
  });
}

export function renderDeletionResult({ recipient, wasAccountFound }) {
  return wasAccountFound
    ? renderPage({
        title: 'Your account is deleted',
        body: '<p>To remove the copy of your journal on your phone too, uninstall the app.</p>',
      })
    : renderPage({
        title: 'No account found',
        body: `<p>No account uses ${escapeHtml(recipient)}, so there was nothing to delete.</p>`,
      });
}
