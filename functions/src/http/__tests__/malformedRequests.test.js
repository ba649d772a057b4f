import fc from 'fast-check';

import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { createSampleRequest } from '../../../../dev/testing/sampleRequests.js';
import { startEmptyApiServer } from '../../../../dev/testing/startEmptyApiServer.js';
import { storeTestBar } from '../../../../dev/testing/storeTestBar.js';
import { calls } from '../../calls.js';

const CALL_NAMES = Object.keys(calls);
const TOTAL_REQUEST_COUNT = 1000;

const AWKWARD_VALUES = [
  undefined,
  null,
  '',
  ' ',
  '/',
  '../users',
  '__proto__',
  '__id__',
  '\u0000',
  '\ud800',
  '<script>',
  -1,
  0.5,
  1e308,
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:00',
  '00000000-0000-0000-0000-000000000000',
  'x'.repeat(5001),
  'x'.repeat(2_000_000),
  [],
  [[]],
  [null],
  Array(5000).fill(0),
  {},
  { toString: null },
];
const valueArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD_VALUES), weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
);

/** Returns the path of `value` itself and of everything nested in it. */
function listPaths(value, path = []) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replaceAtPath(value[key], remainingKeys, replacement),
  });
}

let server;
let context;

beforeAll(async () => {
  server = await startEmptyApiServer();
  const { firestore } = server.services;
  context = {
    apiUrl: server.apiUrl,
    firestore,
    bar: await storeTestBar(firestore, FEATURED_BARS.sambirano),
  };
});
afterAll(() => server.stop());

describe.each(CALL_NAMES)('%s', (callName) => {
  it('accepts its sample request', async () => {
    const { caller, input } = await createSampleRequest(callName, context);
    expect(await caller.send(callName, input)).toMatchObject({ status: 200 });
  });

  it('answers no malformed or oversized request with a server error', async () => {
    const { caller, input } = await createSampleRequest(callName, context);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listPaths(input)),
        valueArbitrary,
        async (path, value) => {
          const { status } = await caller.send(callName, replaceAtPath(input, path, value));
          expect(status).toBeLessThan(500);
        },
      ),
      { numRuns: Math.ceil(TOTAL_REQUEST_COUNT / CALL_NAMES.length), endOnFailure: true },
    );
  });
});
