/** Parses `environment` with a zod `schema`. The thrown error names each invalid variable. */
export function parseEnvironment(schema, environment) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(definedEntries));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [name], message }) =>
    environment[name] ? `${name} is invalid (${message})` : `${name} is not set`,
  );
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
