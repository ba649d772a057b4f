import { getBackendUrls } from '../../../../dev/backend/addresses.js';
import { fetchLatestCode } from '../../../../dev/mail/inbox.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createRandomEmail } from '../../../../dev/testing/createRandomRecipient.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { createOneTimeCode } from '../../auth/oneTimeCodes.js';

jest.mock('firebase-functions/logger');

describe('the static pages', () => {
  let server;

  beforeAll(async () => {
    server = await startApiServer({
      operator: { name: 'Nibs & <Notes>', email: 'operator@example.test' },
      passkeyConfig: { domain: 'example.test', ios: { appId: 'TEAM.test.example' }, android: null },
    });
  });
  afterAll(() => server.stop());

  it.each(['privacy', 'terms'])('/%s names the configured operator as text', async (path) => {
    const html = await (await fetch(`${server.apiUrl}/${path}`)).text();
    expect(html).toContain('Nibs &amp; &lt;Notes&gt;');
    expect(html).toContain('mailto:operator@example.test');
  });

  it('associates the iOS app with the domain', async () => {
    const response = await fetch(`${server.apiUrl}/.well-known/apple-app-site-association`);
    expect(response.headers.get('Content-Type')).toMatch(/^application\/json/);
    expect(await response.json()).toEqual({ webcredentials: { apps: ['TEAM.test.example'] } });
  });

  it('associates the Android app with the domain', async () => {
    const response = await fetch(`${getBackendUrls().apiUrl}/.well-known/assetlinks.json`);
    const [{ relation, target }] = await response.json();
    expect(relation).toContain('delegate_permission/common.get_login_creds');
    expect(target).toMatchObject({ package_name: 'test.example.nibnote' });
  });

  it('has no association file for a platform without configuration', async () => {
    expect((await fetch(`${server.apiUrl}/.well-known/assetlinks.json`)).status).toBe(404);
  });
});

describe('the account deletion page', () => {
  async function loadPage(url, options) {
    const response = await fetch(url, options);
    return { url, status: response.status, html: await response.text() };
  }

  /** Posts the page's form with its hidden fields, as a browser does. */
  function submitForm({ url, html }, fields) {
    const [, action] = /action="([^"]+)"/.exec(html);
    const hiddenFields = [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
    const body = new URLSearchParams([
      ...hiddenFields.map(([, name, value]) => [name, value]),
      ...Object.entries(fields),
    ]);
    return loadPage(new URL(action, url), { method: 'POST', body });
  }

  async function requestCode(recipient) {
    return submitForm(await loadPage(`${getBackendUrls().apiUrl}/delete-account`), { recipient });
  }

  it('deletes the account after the right code, and not after a wrong one', async () => {
    const user = await createTestUser();
    const codePage = await requestCode(user.email);
    const code = await fetchLatestCode(user);

    const retryPage = await submitForm(codePage, { code: code === '000000' ? '000001' : '000000' });
    expect(retryPage.html).toContain('That code isn&#39;t right');
    expect((await user.send('getAccount')).status).toBe(200);

    expect((await submitForm(retryPage, { code })).html).toContain('Your account is deleted');
    expect((await user.send('getAccount')).status).toBe(401);
  });

  it('offers a new code when the deletion fails', async () => {
    const [server, { email }] = await Promise.all([startApiServer(), createTestUser()]);
    jest.spyOn(server.services.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error());
    const attempt = await createOneTimeCode(server.services, 'accountDeletion', { email });

    const { status, html } = await loadPage(`${server.apiUrl}/confirm-account-deletion`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...attempt, recipient: email }),
    }).finally(server.stop);

    expect(status).toBe(500);
    expect(html).toContain('Get a new code and try again');
  });

  it('reveals that no account exists only to the owner of the address', async () => {
    const email = createRandomEmail();
    const codePage = await requestCode(email);
    const resultPage = await submitForm(codePage, { code: await fetchLatestCode({ email }) });
    expect(resultPage.html).toContain('No account found');
  });

  it('sends a code that cannot be used to sign in', async () => {
    const email = createRandomEmail();
    const [, challengeId] = /name="challengeId" value="([^"]+)"/.exec(
      (await requestCode(email)).html,
    );
    const attempt = { email, challengeId, code: await fetchLatestCode({ email }) };
    const { body } = await createApiCaller().send('verifySignInCode', attempt);
    expect(body.error.reason).toBe('code_incorrect');
  });

  it('shows an invalid address again as text', async () => {
    const { status, html } = await requestCode('"><b>cocoa');
    expect(status).toBe(400);
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;cocoa"');
  });
});
