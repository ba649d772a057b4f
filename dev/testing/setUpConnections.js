// Jest blocks the event loop while it compiles a module. An emulator can close an idle connection
// meanwhile, and the next request on it would fail, so no connection is reused.
const sendRequest = globalThis.fetch;
globalThis.fetch = (resource, options) => {
  const request = new Request(resource, options);
  request.headers.set('Connection', 'close');
  return sendRequest(request);
};
