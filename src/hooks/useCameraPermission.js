import { useEffect, useState } from 'react';

import { useServices } from './useRuntime.js';

/** Asks for the camera once, and returns 'unknown', 'granted' or 'denied'. */
export function useCameraPermission() {
  const { camera, lifecycle } = useServices();
  const [permission, setPermission] = useState('unknown');

  useEffect(() => {
    const applyResponse = ({ granted }) => setPermission(granted ? 'granted' : 'denied');
    camera.requestPermission().then(applyResponse);
    // The user may have changed the permission in Settings.
    return lifecycle.onForeground(() => camera.getPermission().then(applyResponse));
  }, [camera, lifecycle]);
  return permission;
}
