export function createGoogleSignIn() {
  return {};
}
