import { z } from 'zod';

import { parseEnvironment } from '../parseEnvironment.js';

const schema = z.object({ PUBLIC_URL: z.url(), LABEL: z.string().optional() });

describe('parseEnvironment', () => {
  it('names a missing variable', () => {
    expect(() => parseEnvironment(schema, {})).toThrow('PUBLIC_URL is not set');
  });

  it('names an invalid variable', () => {
    expect(() => parseEnvironment(schema, { PUBLIC_URL: 'api' })).toThrow('PUBLIC_URL is invalid');
  });

  it('treats an empty variable as unset', () => {
    const environment = { PUBLIC_URL: 'https://example.test', LABEL: '' };
    expect(parseEnvironment(schema, environment)).toEqual({ PUBLIC_URL: 'https://example.test' });
  });
});
