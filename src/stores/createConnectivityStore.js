import { createStore } from 'zustand/vanilla';

/** `resumeCount` increases on each reconnect and each return to the foreground: a cue to sync. */
export function createConnectivityStore({ services, onStop }) {
  const store = createStore(() => ({ isOnline: true, resumeCount: 0 }));

  function setOnline(isOnline) {
    const state = store.getState();
    if (isOnline === state.isOnline) return;
    store.setState({ isOnline, resumeCount: state.resumeCount + (isOnline ? 1 : 0) });
  }

  function countResume() {
    store.setState(({ resumeCount }) => ({ resumeCount: resumeCount + 1 }));
  }

  onStop(services.network.subscribe(setOnline));
  onStop(services.lifecycle.onForeground(countResume));
  return store;
}
