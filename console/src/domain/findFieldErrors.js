/** Returns a message for each invalid field of `input`, keyed by `getFieldPath(issue.path)`. */
export function findFieldErrors(schema, input, getFieldPath = (path) => path.join('.')) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [
      getFieldPath(path),
      `${message[0].toUpperCase()}${message.slice(1)}.`,
    ]),
  );
}
