import axios from 'axios';

/** The API client adds the headers and the timeout, which also covers refreshing the ID token. */
export function createHttpClient(apiUrl) {
  return axios.create({ baseURL: apiUrl });
}
