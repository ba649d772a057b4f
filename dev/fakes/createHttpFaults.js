import axios, { AxiosError } from 'axios';

const ALL_CALLS = '*';

function waitForAbort(config) {
  return new Promise((resolve, reject) => {
    config.signal.addEventListener('abort', () => reject(new AxiosError('Aborted')));
  });
}

const FAULTS = {
  noAnswer: (config) => waitForAbort(config),
  refused: () => Promise.reject(new AxiosError('Network Error')),
  badGateway: async (config) => ({
    config,
    status: 502,
    headers: {},
    data: '<h1>Bad Gateway</h1>',
  }),
  async lostResponse(config, send) {
    await send();
    throw new AxiosError('Network Error');
  },
};

/** Injects failures between the app and the real API, and records each request in `requests`. */
export function createHttpFaults() {
  const faultsByCall = new Map();
  const requests = [];

  /** `fault` is a key of FAULTS, or null to remove it. Without `callName` it affects every call. */
  function setFault(fault, callName = ALL_CALLS) {
    faultsByCall.set(callName, FAULTS[fault]);
  }

  /** Withholds the responses of `callName`. Returns a function that delivers them. */
  function holdResponses(callName) {
    let release;
    const released = new Promise((resolve) => {
      release = resolve;
    });
    const deliveries = [];
    faultsByCall.set(callName, (config, send) => {
      const delivery = Promise.all([send(), released]).then(([response]) => response);
      deliveries.push(delivery);
      return delivery;
    });
    return () => {
      faultsByCall.delete(callName);
      release();
      return Promise.allSettled(deliveries);
    };
  }

  function install(http) {
    const sendRequest = axios.getAdapter(http.defaults.adapter);
    http.defaults.adapter = (config) => {
      requests.push({ callName: config.url, input: JSON.parse(config.data) });
      const fault = faultsByCall.get(config.url) ?? faultsByCall.get(ALL_CALLS);
      return fault ? fault(config, () => sendRequest(config)) : sendRequest(config);
    };
    return http;
  }

  const listInputs = (callName) =>
    requests.filter((request) => request.callName === callName).map(({ input }) => input);

  return { requests, listInputs, setFault, holdResponses, install };
}
