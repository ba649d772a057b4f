export function createFakeTextRecognition() {
  return {};
}
