import { createApiClient } from '../createApiClient.js';

const CREDENTIALS = { userId: 'user-1', idToken: 'token-1' };

function createClient({ response = { status: 200, data: {} }, ...options } = {}) {
  const post = jest.fn(async () => response);
  const onUnauthenticated = jest.fn();
  const { call } = createApiClient({
    http: { post },
    deviceId: 'device-1',
    isOnline: () => true,
    getCredentials: async () => CREDENTIALS,
    onUnauthenticated,
    ...options,
  });
  return { call, post, onUnauthenticated, getSentHeaders: () => post.mock.calls[0][2].headers };
}

const neverSettle = () => new Promise(() => {});

describe('createApiClient', () => {
  it('sends the device id and the ID token', async () => {
    const { call, getSentHeaders } = createClient();
    await call('getBar');
    expect(getSentHeaders()).toEqual({
      'X-Device-Id': 'device-1',
      Authorization: 'Bearer token-1',
    });
  });

  it('does not wait for credentials on a public call', async () => {
    const { call, getSentHeaders } = createClient({ getCredentials: neverSettle });
    await call('searchBars', {}, { isPublic: true });
    expect(getSentHeaders()).toEqual({ 'X-Device-Id': 'device-1' });
  });

  it("never sends one user's write with another user's token", async () => {
    const { call, post } = createClient();
    await expect(call('saveTasting', {}, { userId: 'user-2' })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(post).not.toHaveBeenCalled();
  });

  it('does not send the call as a guest when the token cannot be refreshed', async () => {
    const { call, post } = createClient({
      getCredentials: () => Promise.reject(new Error('auth/network-request-failed')),
    });
    await expect(call('lookupBarcode')).rejects.toMatchObject({ code: 'unreachable' });
    expect(post).not.toHaveBeenCalled();
  });

  it('sends nothing when its signal is already aborted', async () => {
    const { call, post } = createClient();
    const controller = new AbortController();
    controller.abort();
    await expect(call('lookupBarcode', {}, { signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(post).not.toHaveBeenCalled();
  });

  it('applies the timeout to the token refresh', async () => {
    const { call } = createClient({ getCredentials: neverSettle });
    await expect(call('getBar', {}, { timeoutMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
  });

  it("rejects with the server's error code, status and details", async () => {
    const error = {
      code: 'invalid_argument',
      message: 'name is required',
      fields: { name: 'required' },
    };
    const { call } = createClient({ response: { status: 400, data: { error } } });
    await expect(call('submitBar')).rejects.toMatchObject({
      code: 'invalid_argument',
      status: 400,
      details: error,
    });
  });

  it.each([200, 404, 502])(
    'treats an HTML page with status %d as no answer from the API',
    async (status) => {
      const { call } = createClient({ response: { status, data: '<h1>Sign in to Wi-Fi</h1>' } });
      await expect(call('saveTasting')).rejects.toMatchObject({
        code: 'bad_response',
        status: null,
      });
    },
  );

  it('reports a 401 to the session', async () => {
    const error = { code: 'unauthenticated', message: 'rejected' };
    const { call, onUnauthenticated } = createClient({
      response: { status: 401, data: { error } },
    });
    await expect(call('getBar')).rejects.toThrow('rejected');
    expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  });
});
