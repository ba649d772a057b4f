import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { getBackendUrls, PROJECT_ID } from '../../../../dev/backend/addresses.js';
import { createFakeGoogleSignIn } from '../../../../dev/fakes/createFakeGoogleSignIn.js';
import { fetchLatestCode } from '../../../../dev/mail/inbox.js';
import { createRandomBarcode } from '../../../../dev/testing/createRandomBarcode.js';
import {
  createRandomEmail,
  createRandomPhoneNumber,
} from '../../../../dev/testing/createRandomRecipient.js';
import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createTestDevice } from '../../../../dev/testing/createTestDevice.js';
import { createTestUser, fetchIdToken } from '../../../../dev/testing/createTestUser.js';
import { grantPremium } from '../../../../dev/testing/grantPremium.js';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/renderApp.js';
import { scanBarcode } from '../../../../dev/testing/scanBarcode.js';
import { signInThroughPrompt } from '../../../../dev/testing/signInThroughPrompt.js';

async function openPrompt(options) {
  const app = await renderApp({ path: 'profile', ...options });
  await pressControl('Sign in');
  return app;
}

async function expectSignedInAs(name) {
  expect(await screen.findByText(name)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Sign out/ })).toBeOnTheScreen();
}

async function signOut() {
  await pressControl(/Sign out/);
  await pressControl('Yes, sign out');
}

async function requestEmailCode(email) {
  await enterText('E-mail', email);
  await pressControl('E-mail me a code');
  await screen.findByText('Check your inbox');
  return fetchLatestCode({ email });
}

/** Waits for the link that the Auth emulator would have e-mailed, and opens it. */
async function openEmailedLink(email, requestType, query = '') {
  const url = `${getBackendUrls().authEmulatorUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const link = await waitFor(async () => {
    const { oobCodes } = await (await fetch(url)).json();
    return oobCodes.find((code) => code.email === email && code.requestType === requestType)
      .oobLink;
  });
  await fetch(link + query);
}

describe('signing in', () => {
  it('with a password shows a refusal, and the session survives a restart', async () => {
    const user = await createTestUser();
    const { restart } = await openPrompt();
    await signInThroughPrompt({ ...user, password: 'wrong password' });
    expect(await screen.findByText(/password don't match/)).toBeOnTheScreen();

    await enterText('Password', user.password);
    await pressControl('Sign in');
    await expectSignedInAs(user.email);

    await restart({ path: 'profile' });
    await expectSignedInAs(user.email);
  });

  it('with a new password account asks for verification until the link is opened', async () => {
    const email = createRandomEmail();
    const { device } = await openPrompt();
    await enterText('E-mail', email);
    await pressControl('Use a password');
    await pressControl('Create an account');
    await enterText('Password', 'short');
    await pressControl('Create account');
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    await enterText('Password', randomUUID());
    await pressControl('Create account');
    await screen.findByText('Verify your e-mail');

    await openEmailedLink(email, 'VERIFY_EMAIL');
    act(() => device.lifecycle.returnToForeground());

    await waitFor(() => expect(screen.queryByText('Verify your e-mail')).not.toBeOnTheScreen());
  });

  it('works with a password that was reset', async () => {
    const { email } = await createTestUser();
    await openPrompt();
    await enterText('E-mail', email);
    await pressControl('Use a password');
    await pressControl('Forgot password?');
    await screen.findByText(/a link to reset its password/);

    await openEmailedLink(email, 'PASSWORD_RESET', '&newPassword=new-password');
    await enterText('Password', 'new-password');
    await pressControl('Sign in');

    await expectSignedInAs(email);
  });

  it('with an e-mailed code counts a wrong attempt and accepts the right one', async () => {
    const email = createRandomEmail();
    await openPrompt();
    const code = await requestEmailCode(email);

    await enterText('6-digit code', code === '000000' ? '000001' : '000000');
    expect(await screen.findByText(/4 attempts left/)).toBeOnTheScreen();
    await enterText('6-digit code', code);

    await expectSignedInAs(email);
  });

  it('works with a phone code', async () => {
    const phoneNumber = createRandomPhoneNumber();
    await openPrompt();
    await pressControl('Use a phone number');
    await enterText('Phone number', phoneNumber.replace('+1202', '+1 (202) '));
    await pressControl('Text me a code');
    await screen.findByText('Check your messages');

    await enterText('6-digit code', await fetchLatestCode({ phoneNumber }));

    await expectSignedInAs(phoneNumber);
  });

  it('works with Google', async () => {
    const email = createRandomEmail();
    await openPrompt({
      device: await createTestDevice({ googleSignIn: createFakeGoogleSignIn({ email }) }),
    });
    await pressControl('Continue with Google');
    await expectSignedInAs(email);
  });

  it('works with a passkey that was added in Profile', async () => {
    const user = await createTestUser();
    await renderApp({ user, path: 'profile' });
    await pressControl(/Passkeys/);
    await pressControl('Add a passkey');
    await screen.findByText('Apple device');
    await pressControl('Back');
    await signOut();

    await pressControl('Sign in');
    await pressControl('Use a passkey');

    await expectSignedInAs(user.email);
  });

  it('hides the methods that this platform has no configuration for', async () => {
    const device = await createTestDevice({ googleSignIn: { isAvailable: false } });
    device.passkeys.platform = 'other';
    await openPrompt({ device });

    await screen.findByRole('button', { name: 'Use a phone number' });
    expect(screen.queryByRole('button', { name: /Google|passkey/ })).toBeNull();
  });

  it('offers Retry when the optional methods cannot be loaded', async () => {
    const device = await createTestDevice();
    device.httpFaults.setFault('refused', 'getSignInMethods');
    await openPrompt({ device });
    await screen.findByText(/other ways to sign in/);
    device.httpFaults.setFault(null, 'getSignInMethods');

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Use a passkey' })).toBeOnTheScreen();
  });

  it('explains an SMTP outage and keeps the address for a retry', async () => {
    const email = createRandomEmail();
    const { services } = await openPrompt();
    const error = { code: 'unavailable', reason: 'mail_unavailable' };
    await screen.findByRole('button', { name: 'Use a phone number' });
    jest.spyOn(services.http, 'post').mockResolvedValueOnce({ status: 503, data: { error } });
    await enterText('E-mail', email);
    await pressControl('E-mail me a code');
    expect(await screen.findByText(/can't send codes right now/)).toBeOnTheScreen();

    await pressControl('E-mail me a code');

    expect(await screen.findByText(new RegExp(`sent a code to ${email}`))).toBeOnTheScreen();
  });

  it('can be cancelled when it is slow', async () => {
    const { device, services } = await openPrompt();
    const code = await requestEmailCode(createRandomEmail());
    device.httpFaults.setFault('noAnswer');
    await enterText('6-digit code', code);
    await screen.findByText('Still working…');

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
    expect(services.auth.currentUser).toBeNull();
  });
});

describe('the sign-in prompt', () => {
  it("resumes the guest's action", async () => {
    const barcode = createRandomBarcode();
    const { device } = await renderApp({ path: 'scan' });
    await scanBarcode(device, barcode);
    await pressControl('Add this bar');
    await screen.findByText('Add a missing bar');

    await signInThroughPrompt(await createTestUser());

    expect(await screen.findByDisplayValue(barcode)).toBeOnTheScreen();
  });
});

describe('switching accounts', () => {
  it('shows nothing of the first account', async () => {
    const [firstUser, secondUser] = await Promise.all([createTestUser(), createTestUser()]);
    await firstUser.call('saveTasting', { tasting: createTasting({ note: 'First note' }) });
    await firstUser.call('submitBar', {
      submissionId: randomUUID(),
      name: 'First bar',
      type: 'dark',
    });
    await grantPremium(firstUser);
    await renderApp({ user: firstUser, path: 'my-bars' });
    await pressControl(/Sambirano Valley/);
    await screen.findByText('First note');
    await pressControl('Back');
    await pressControl('Submissions', 'tab');
    await screen.findByText('First bar');
    await pressControl('Profile tab');
    await screen.findByText('0/100');

    await signOut();
    await pressControl('Sign in');
    await signInThroughPrompt(secondUser);
    await expectSignedInAs(secondUser.email);

    expect(screen.getByText('0/5')).toBeOnTheScreen();
    await pressControl('My Bars tab');
    await pressControl('Submissions', 'tab');
    await screen.findByText("Found a bar we don't know?");
    await pressControl('All', 'tab');
    await screen.findByText('Scan or search to start your collection.');
    const firstUserTexts = new RegExp(`First note|First bar|${firstUser.email}`);
    expect(screen.queryByText(firstUserTexts, { includeHiddenElements: true })).toBeNull();
  });
});

describe('deleting the account', () => {
  it('removes it from the server and the device', async () => {
    const user = await createTestUser();
    const { device } = await renderApp({ user, path: 'profile' });
    const listAccountKeys = async () =>
      (await device.keyValueStorage.getAllKeys()).filter((key) => key.includes(user.userId));
    await waitFor(async () => expect(await listAccountKeys()).not.toEqual([]));

    await pressControl(/Delete account/);
    await pressControl('Delete my account');
    await pressControl('Delete permanently');

    await screen.findByText('Remember every bar');
    await waitFor(() =>
      expect(device.snackbar.getMessage()?.text).toBe('Your account was deleted.'),
    );
    expect(await listAccountKeys()).toEqual([]);
    expect([...device.secureStorage.values.keys()]).toEqual(['deviceId']);
    await expect(fetchIdToken(user)).rejects.toThrow('400');
  });
});
