import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { RuntimeContext } from '../hooks/useRuntime.js';
import { createRuntime } from '../stores/createRuntime.js';

/** Renders `children` once the stores have loaded. A start-up failure reaches the error boundary. */
export function RuntimeProvider({ services, children }) {
  const [{ runtime, error }, setStartup] = useState({});

  useEffect(() => {
    const startup = createRuntime(services).then(
      (createdRuntime) => {
        setStartup({ runtime: createdRuntime });
        return createdRuntime;
      },
      (startupError) => setStartup({ error: startupError }),
    );
    return () => {
      startup.then((createdRuntime) => createdRuntime?.stop());
    };
  }, [services]);

  if (error) throw error;
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
