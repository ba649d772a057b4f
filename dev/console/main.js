import { connectAuthEmulator } from 'firebase/auth';

import { createAuth } from '../../console/src/data/createAuth.js';
import { renderConsole } from '../../console/src/renderConsole.jsx';

const { apiUrl, authEmulatorUrl, firebaseApiKey } = import.meta.env.EMULATOR_CONNECTION;

const auth = createAuth(firebaseApiKey);
connectAuthEmulator(auth, authEmulatorUrl, { disableWarnings: true });
renderConsole({ auth, apiUrl });
