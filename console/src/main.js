import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from './data/createApiClient.js';
import { createAuth } from './data/createAuth.js';
import { renderConsole } from './renderConsole.jsx';

async function startConsole() {
  const { data: config } = await axios.get('config.json', { timeout: REQUEST_TIMEOUT_MS });
  // The `api` function serves this page at <function URL>/console/.
  const apiUrl = new URL('..', window.location.href).href;
  renderConsole({ auth: createAuth(config.firebaseApiKey), apiUrl });
}

startConsole().catch((error) => {
  const message = `The console could not start (${error.message}). Reload the page to try again.`;
  document.getElementById('root').textContent = message;
});
