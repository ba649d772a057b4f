import { createStore } from 'zustand/vanilla';

export async function createSubmissionStore() {
  return createStore(() => ({}));
}
