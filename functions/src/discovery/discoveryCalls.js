export const discoveryCalls = {};
