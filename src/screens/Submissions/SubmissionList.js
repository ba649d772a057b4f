export function SubmissionList() {
  return null;
}
