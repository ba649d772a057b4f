import { getBackendUrls } from '../../../dev/backend/addresses.js';
import { fetchLatestCode } from '../../../dev/mail/inbox.js';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.js';
import { createRandomEmail } from '../../../dev/testing/createRandomRecipient.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';

async function openPrompt({ open, press, waitForText }) {
  await open('profile');
  await press('Sign in');
  await waitForText('Use a phone number');
}

async function openProfile({ open, waitForText }, user) {
  await open('profile', { user });
  await waitForText('Tasting since');
}

export const scenarios = [
  {
    name: 'sign-in-password',
    async run(preview) {
      const { press, enterText, waitForText, capture } = preview;
      await openPrompt(preview);
      await capture('sign-in');
      await press('Use a phone number');
      await enterText('Phone number', '202 555');
      await press('Text me a code');
      await capture('sign-in-phone-invalid');
      await press('Back');
      await enterText('E-mail', TEST_LOGINS.taster.email);
      await press('Use a password');
      await enterText('Password', 'wrong password');
      await press('Sign in');
      await waitForText("don't match");
      await capture('sign-in-password-refused');
      await press('Create an account');
      await capture('sign-in-new-account');
    },
  },
  {
    name: 'sign-in-code',
    async run(preview) {
      const { press, enterText, waitForText, scrollTo, controlDevice, capture } = preview;
      const email = createRandomEmail().slice(-21);
      await openPrompt(preview);
      await enterText('E-mail', email);
      await controlDevice((nibnote) => nibnote.httpFaults.setFault('noAnswer'));
      await press('E-mail me a code');
      await scrollTo('Still working');
      await capture('sign-in-slow');
      await openPrompt(preview);
      await enterText('E-mail', email);
      await press('E-mail me a code');
      await enterText('6-digit code', '4071');
      await capture('sign-in-code');
      await enterText('6-digit code', await fetchLatestCode({ email }));
      await waitForText('Tasting since');
    },
  },
  {
    name: 'profile-guest',
    async run({ open, press, waitForText, scrollTo, capture }) {
      await open('profile');
      await waitForText('Remember every bar');
      await capture('profile-guest');
      await press(/About Nibnote/);
      await capture('profile-about');
      await scrollTo('Data credits');
      await capture('profile-about-scrolled');
    },
  },
  {
    name: 'profile-taster',
    async run(preview) {
      const { press, scrollTo, capture } = preview;
      await openProfile(preview, TEST_LOGINS.taster);
      await capture('profile');
      await scrollTo(/^Account$/);
      await capture('profile-scrolled');
      await press('Sign out');
      await capture('profile-sign-out');
      await press('Cancel');
      await press('Delete account');
      await capture('profile-delete');
      await press('Delete my account');
      await capture('profile-delete-confirmation');
    },
  },
  {
    name: 'profile-passkeys',
    async run(preview) {
      const { press, waitForText, capture } = preview;
      await openProfile(preview, await createTestUser());
      await press(/Passkeys/);
      await capture('profile-passkeys-empty');
      await press('Add a passkey');
      await waitForText('Apple device');
      await capture('profile-passkeys');
    },
  },
  {
    name: 'profile-web-pages',
    async run({ page, capture }) {
      for (const pagePath of ['privacy', 'terms', 'delete-account']) {
        await page.goto(`${getBackendUrls().apiUrl}/${pagePath}`);
        await capture(`profile-web-${pagePath}`);
      }
    },
  },
  {
    name: 'profile-unverified',
    async run(preview) {
      await openProfile(preview, await createTestUser({ isEmailVerified: false }));
      await preview.capture('profile-unverified');
    },
  },
];
