import { createEmitter } from './createEmitter.js';

/** `source`, the real adapter on a phone, drives the fake until `setOnline` overrides it. */
export function createFakeNetwork(source) {
  const emitter = createEmitter();
  const network = {
    isOnline: true,
    setOnline(isOnline) {
      network.isOnline = isOnline;
      emitter.emit(isOnline);
    },
    subscribe(listener) {
      listener(network.isOnline);
      return emitter.subscribe(listener);
    },
  };
  source?.subscribe(network.setOnline);
  return network;
}
