export const PROJECT_ID = 'demo-nibnote';
export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 2525,
  inbox: 2580,
  expo: 8081,
  console: 5173,
};

/** Returns the ports by service. PORT_OFFSET shifts all of them, so two runs can coexist. */
export function getPorts() {
  const portOffset = Number(process.env.PORT_OFFSET ?? 0);
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
}

/** Returns the host that clients use: the LAN address under `--lan`, else loopback. */
export function getPublicHost() {
  return process.env.NIBNOTE_LAN_HOST ?? LOOPBACK_HOST;
}

export function getBackendUrls() {
  const host = getPublicHost();
  const ports = getPorts();
  return {
    apiUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/api`,
    authEmulatorUrl: `http://${host}:${ports.auth}`,
  };
}

/** Returns the variables that point the Admin SDK at the emulators. */
export function getEmulatorEnvironment() {
  const ports = getPorts();
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    // Google's libraries otherwise probe the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}
