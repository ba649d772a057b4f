import { ApiError } from './ApiError.js';

const MAX_ECHOED_LENGTH = 40;
const MAX_REPORTED_ISSUE_COUNT = 20;

function describeValue(value) {
  if (Array.isArray(value)) return `${value.length} items`;
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value === 'string' && value.length > MAX_ECHOED_LENGTH) {
    return `${value.length} characters`;
  }
  return JSON.stringify(value) ?? 'nothing';
}

/** Words zod's default type message like the schemas' own. Other issues keep their default. */
function describeIssue({ code, expected }) {
  return code === 'invalid_type' ? `must be of type ${expected}` : undefined;
}

/** Returns `body` parsed by `schema`, or throws a 400 error that names each field and value. */
export function parseInput(schema, body) {
  const result = schema.safeParse(body, { reportInput: true, error: describeIssue });
  if (result.success) return result.data;

  const fields = Object.fromEntries(
    result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(({ path, message, input }) => {
      const field = path.join('.') || 'body';
      return [field, `${field} ${message}, received ${describeValue(input)}`];
    }),
  );
  throw new ApiError('invalid_argument', Object.values(fields).join('; '), { fields });
}
