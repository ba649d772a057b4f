import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import express from 'express';

import { LOOPBACK_HOST } from '../../dev/backend/addresses.js';
import { REPOSITORY_ROOT } from '../../dev/backend/repositoryRoot.js';

const REQUIRED_VARIABLES = {
  PUBLIC_URL: 'https://example.test/api',
  CONSOLE_FIREBASE_API_KEY: 'web-api-key',
  OPERATOR_NAME: 'Example Operator',
  OPERATOR_EMAIL: 'operator@example.test',
  MAIL_FROM: 'codes@example.test',
  SMTP_HOST: LOOPBACK_HOST,
  SMTP_USER: 'user',
  SMTP_PASSWORD: 'password',
};

const exampleVariables = parseEnv(
  readFileSync(join(REPOSITORY_ROOT, 'functions/.env.example'), 'utf8'),
);

let functions;

function setEnvironment(variables) {
  jest.replaceProperty(process, 'env', { ...process.env, ...exampleVariables, ...variables });
}

// The CLI loads the module without configuration to discover the functions.
beforeAll(async () => {
  functions = await import('../index.js');
});
afterEach(() => jest.restoreAllMocks());

it('declares as secrets the required variables that .env.example omits', () => {
  const secretNames = Object.keys(REQUIRED_VARIABLES).filter((name) => !(name in exampleVariables));

  for (const { __endpoint: endpoint } of [functions.api, functions.maintenance]) {
    expect(endpoint.secretEnvironmentVariables.map(({ key }) => key)).toEqual(secretNames);
  }
});

// An instance initializes until it succeeds once, so the failures have to come first.
describe('the api function', () => {
  it.each(Object.keys(REQUIRED_VARIABLES))('does not start without %s', async (name) => {
    setEnvironment({ ...REQUIRED_VARIABLES, [name]: '' });

    await expect(functions.api({ headers: {} }, {})).rejects.toThrow(`${name} is not set`);
  });

  describe('with the required variables, under the /api prefix', () => {
    let server;
    let apiUrl;

    beforeAll(async () => {
      server = express().use('/api', functions.api).listen(0, LOOPBACK_HOST);
      await once(server, 'listening');
      apiUrl = `http://${LOOPBACK_HOST}:${server.address().port}/api`;
    });
    beforeEach(() => setEnvironment(REQUIRED_VARIABLES));
    afterAll(() => {
      server.close();
      server.closeAllConnections();
    });

    it.each([
      ['privacy', REQUIRED_VARIABLES.OPERATOR_NAME],
      ['console/config.json', REQUIRED_VARIABLES.CONSOLE_FIREBASE_API_KEY],
    ])('serves its configuration at %s', async (path, expectedText) => {
      expect(await (await fetch(`${apiUrl}/${path}`)).text()).toContain(expectedText);
    });

    it('keeps the prefix in the redirect to the console', async () => {
      const { headers, url } = await fetch(`${apiUrl}/console`, { redirect: 'manual' });

      expect(new URL(headers.get('Location'), url).href).toBe(`${apiUrl}/console/`);
    });
  });
});
