import '@fontsource/fraunces/600.css';
import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './global.css';

import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';

import { createRouter } from './createRouter.jsx';
import { createApiClient } from './data/createApiClient.js';
import { createQueryClient } from './data/createQueryClient.js';
import { ServicesContext } from './data/useServices.js';
import { resolveCssVariables, theme } from './theme.js';

/** Renders the console. `auth` is a Firebase Auth instance; `apiUrl` is the function's URL. */
export function renderConsole({ auth, apiUrl }) {
  const services = { auth, callApi: createApiClient({ auth, apiUrl }) };
  createRoot(document.getElementById('root')).render(
    <StrictMode>
      <MantineProvider
        theme={theme}
        cssVariablesResolver={resolveCssVariables}
        defaultColorScheme="auto"
      >
        <Notifications position="bottom-left" limit={2} containerWidth={320} />
        <ServicesContext value={services}>
          <QueryClientProvider client={createQueryClient(auth)}>
            <RouterProvider router={createRouter()} />
          </QueryClientProvider>
        </ServicesContext>
      </MantineProvider>
    </StrictMode>,
  );
}
