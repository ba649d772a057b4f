import { useEffect, useState } from 'react';

import { useServices } from './useRuntime.js';

/** Asks for the camera once, and returns 'unknown', 'granted' or 'denied'. */
export function useCameraPermission() {
  const { camera, lifecycle } = useServices();
  const [permission, setPermission] = useState('unknown');

  useEffect(() => {
    async function updatePermission(readPermission) {
      try {
        setPermission((await readPermission()).granted ? 'granted' : 'denied');
      } catch (error) {
        console.warn(`The camera permission was not read: ${error.message}`);
        setPermission('denied');
      }
    }
    updatePermission(camera.requestPermission);
    // The user may have changed the permission in Settings.
    return lifecycle.onForeground(() => updatePermission(camera.getPermission));
  }, [camera, lifecycle]);
  return permission;
}
