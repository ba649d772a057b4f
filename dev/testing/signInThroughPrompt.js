import { enterText, pressControl } from './renderApp.js';

/** Signs in with a password at the open sign-in prompt. */
export async function signInThroughPrompt({ email, password }) {
  await enterText('E-mail', email);
  await pressControl('Use a password');
  await enterText('Password', password);
  await pressControl('Sign in');
}
