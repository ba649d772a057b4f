import { randomUUID } from 'node:crypto';

import { getBackendUrls } from '../../../../dev/backend/addresses.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';

describe('the api function', () => {
  it('answers an unknown call with a JSON 404', async () => {
    expect(await createApiCaller().send('unknownCall')).toMatchObject({
      status: 404,
      body: { error: { code: 'not_found' } },
    });
  });

  it('names the field and value of invalid input', async () => {
    const { body } = await createApiCaller().send('getScanQuota', { utcOffsetMinutes: 900 });
    expect(body.error.fields).toEqual({
      utcOffsetMinutes: 'utcOffsetMinutes must be an integer from -720 to 840, received 900',
    });
  });

  it('requires a UUID in X-Device-Id', async () => {
    const { body } = await createApiCaller({ deviceId: 'phone' }).send('getScanQuota', {
      utcOffsetMinutes: 0,
    });
    expect(body.error.message).toBe('X-Device-Id must be a UUID, received "phone"');
  });

  it('answers an invalid token with 401 on a guest call', async () => {
    const { status } = await createApiCaller({ idToken: 'null' }).send('getBar', {
      barId: randomUUID(),
    });
    expect(status).toBe(401);
  });

  it('names the expected type of a body that is not an object', async () => {
    const { body } = await createApiCaller().send('getBar', []);
    expect(body.error.message).toBe('body must be of type object, received 0 items');
  });

  it('names a Content-Type other than JSON', async () => {
    const response = await fetch(`${getBackendUrls().apiUrl}/searchBars`, {
      method: 'POST',
      headers: { 'Content-Type': 'text/plain' },
      body: '{}',
    });
    expect((await response.json()).error.message).toBe(
      'Content-Type must be application/json, received text/plain',
    );
  });

  it('answers an oversized body with 413', async () => {
    const { status } = await createApiCaller().send('getBar', { barId: 'x'.repeat(100_000) });
    expect(status).toBe(413);
  });
});
