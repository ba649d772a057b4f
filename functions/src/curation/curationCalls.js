export const curationCalls = {};
