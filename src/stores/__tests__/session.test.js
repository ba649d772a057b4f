import { signInWithEmailAndPassword } from 'firebase/auth';

import { createApiCaller } from '../../../dev/testing/createApiCaller.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createTestServices } from '../../../dev/testing/createTestServices.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { HOUR_MS } from '../../../functions/shared/durations.js';
import { deleteAccount } from '../accountDeletion.js';
import { createRuntime } from '../createRuntime.js';

const realFetch = globalThis.fetch;

let device;
let user;
let runtime;
let setTimeoutSpy;

async function launchApp(signedInUser) {
  runtime?.stop();
  runtime = await createRuntime(await createTestServices(device, signedInUser));
}

function getSession() {
  return runtime.stores.session.getState();
}

/** Routes the requests of Firebase Auth to `handleRequest`, and leaves the API alone. */
function interceptAuthRequests(handleRequest) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      String(url).includes('googleapis.com')
        ? handleRequest(url, options)
        : realFetch(url, options),
    );
}

/** Starts a sign-in that reaches Firebase only when `complete()` is called. */
function startSlowSignIn({ email, password }) {
  const controller = new AbortController();
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  const signedIn = getSession().signIn(
    () => released.then(() => signInWithEmailAndPassword(runtime.services.auth, email, password)),
    controller.signal,
  );
  function complete() {
    release();
    return signedIn;
  }
  return { cancel: () => controller.abort(), complete };
}

async function listAccountKeys() {
  return (await device.keyValueStorage.getAllKeys()).filter((key) => key.includes(user.userId));
}

beforeEach(async () => {
  [device, user] = await Promise.all([createTestDevice(), createTestUser()]);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
});
afterEach(() => {
  runtime.stop();
  // Firebase clears its 60 s timeout only on a response; the timer would keep the worker alive.
  for (const { value: timer } of setTimeoutSpy.mock.results) clearTimeout(timer);
  jest.restoreAllMocks();
});

describe('after a restart', () => {
  beforeEach(() => launchApp(user));

  it('the user is known although Auth never answers', async () => {
    interceptAuthRequests(() => new Promise(() => {}));
    await launchApp();
    expect(getSession().user).toMatchObject({ id: user.userId, email: user.email });
  });

  it('an expired token survives time offline and is refreshed on reconnect', async () => {
    const startMs = Date.now();
    jest.spyOn(Date, 'now').mockReturnValue(startMs + 2 * HOUR_MS);
    const fetchSpy = interceptAuthRequests(() => Promise.reject(new TypeError('Network error')));
    await launchApp();
    await expect(runtime.api.call('getAccount')).rejects.toMatchObject({ code: 'unreachable' });
    expect(getSession().user.id).toBe(user.userId);

    fetchSpy.mockClear().mockImplementation(realFetch);

    const caller = createApiCaller(await getSession().getCredentials());
    expect((await caller.call('getAccount')).account.id).toBe(user.userId);
    expect(fetchSpy).toHaveBeenCalledWith(expect.stringContaining('/v1/token'), expect.anything());
  });

  it('a user who signed out is a guest', async () => {
    await getSession().signOut();
    await launchApp();
    expect(await getSession().getCredentials()).toBeNull();
    expect(getSession()).toMatchObject({ user: null, hasSessionEnded: false });
  });

  it('a user who signed out while Auth did not answer is a guest', async () => {
    const fetchSpy = interceptAuthRequests(() => new Promise(() => {}));
    await launchApp();
    getSession().signOut();
    await waitUntil(() => expect(fetchSpy).toHaveBeenCalled());
    fetchSpy.mockRestore();

    await launchApp();

    expect(await getSession().getCredentials()).toBeNull();
    expect(getSession().user).toBeNull();
  });

  it('a user who signed out and in again is signed in', async () => {
    await getSession().signOut();
    await startSlowSignIn(user).complete();
    await launchApp();
    expect((await getSession().getCredentials()).userId).toBe(user.userId);
  });
});

describe('a late success after cancelling', () => {
  beforeEach(() => launchApp());

  it('never shows the user, and leaves a guest across a restart', async () => {
    const listener = jest.fn();
    runtime.stores.session.subscribe(listener);
    const attempt = startSlowSignIn(user);

    attempt.cancel();
    await attempt.complete();

    expect(listener).not.toHaveBeenCalled();
    await launchApp();
    expect(await getSession().getCredentials()).toBeNull();
  });

  it('does not replace an account that signed in meanwhile', async () => {
    const otherUser = await createTestUser();
    const attempt = startSlowSignIn(user);
    attempt.cancel();
    await startSlowSignIn(otherUser).complete();

    await attempt.complete();

    expect(getSession().user.id).toBe(otherUser.userId);
    await launchApp();
    expect((await getSession().getCredentials()).userId).toBe(otherUser.userId);
  });
});

describe('an account that was deleted elsewhere', () => {
  beforeEach(async () => {
    await launchApp(user);
    await user.call('deleteAccount');
  });

  it.each([
    ['the app returns to the foreground', () => device.lifecycle.returnToForeground()],
    ['a call is refused', () => Promise.allSettled([runtime.api.call('getAccount')])],
  ])('is signed out when %s', async (_description, trigger) => {
    await trigger();
    await waitUntil(() =>
      expect(getSession()).toMatchObject({ user: null, hasSessionEnded: true }),
    );
  });
});

describe('deleteAccount', () => {
  beforeEach(async () => {
    await launchApp(user);
    await runtime.getAccountStorage(user.userId).write({ privateRecord: 'note' });
  });

  async function loseDeletionResponse() {
    device.httpFaults.setFault('lostResponse', 'deleteAccount');
    await expect(deleteAccount(runtime)).rejects.toMatchObject({ code: 'unreachable' });
    device.httpFaults.setFault(null, 'deleteAccount');
  }

  it('keeps the session and the data while offline', async () => {
    device.network.setOnline(false);
    await expect(deleteAccount(runtime)).rejects.toMatchObject({ code: 'offline' });
    expect(getSession().user.id).toBe(user.userId);
    expect(await listAccountKeys()).toContainEqual(expect.stringContaining('privateRecord'));
  });

  it('works when the device storage is full', async () => {
    device.keyValueStorage.isFull = true;
    await deleteAccount(runtime);
    device.keyValueStorage.isFull = false;
    expect((await user.send('getAccount')).status).toBe(401);
  });

  it('clears the device on a retry after a lost response', async () => {
    await loseDeletionResponse();
    await deleteAccount(runtime);
    expect(await listAccountKeys()).toEqual([]);
  });

  it('clears the device on the next launch after a lost response', async () => {
    await loseDeletionResponse();
    await launchApp();
    await waitUntil(async () => expect(await listAccountKeys()).toEqual([]));
  });
});
