import { useEffect, useState } from 'react';

import { SLOW_REQUEST_NOTICE_MS } from '../constants/timeouts.js';

/** Returns true once `isActive` has been true for SLOW_REQUEST_NOTICE_MS. */
export function useIsSlow(isActive = true) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_NOTICE_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isActive]);
  return isSlow;
}
