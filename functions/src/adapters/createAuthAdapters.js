export const AUTH_SECRETS = [];

export function createAuthAdapters() {
  return {};
}
