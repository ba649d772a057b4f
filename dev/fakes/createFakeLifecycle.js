import { createEmitter } from './createEmitter.js';

export function createFakeLifecycle() {
  const { subscribe, emit } = createEmitter();
  return { onForeground: subscribe, returnToForeground: emit };
}
