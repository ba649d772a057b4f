export async function findPendingSubmission() {
  return null;
}
