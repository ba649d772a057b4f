import { useEffect, useRef, useState } from 'react';

import { getAccountErrorMessage } from '../data/getAccountErrorMessage.js';

const IDLE_STATE = { name: null, isRunning: false, errorMessage: null };

/**
 * Runs one account operation of a screen at a time. `run(name, operation)` calls
 * `operation(signal)`; `cancel()` and leaving the screen abort the signal.
 */
export function useAccountTask() {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function finish(nextState) {
    controllerRef.current = null;
    setState(nextState);
  }

  async function run(name, operation) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ name, isRunning: true, errorMessage: null });
    try {
      await operation(signal);
      if (!signal.aborted) finish(IDLE_STATE);
    } catch (error) {
      if (signal.aborted) return;
      finish({ name, isRunning: false, errorMessage: getAccountErrorMessage(error) });
    }
  }

  function cancel() {
    controllerRef.current?.abort();
    finish(IDLE_STATE);
  }

  return { ...state, run, cancel };
}
