import { createStore } from 'zustand/vanilla';

/** Holds the current message in `store`; the browser preview draws it. */
export function createFakeSnackbar() {
  const store = createStore(() => ({ message: null }));
  return {
    store,
    show: (message) => store.setState({ message }),
    getMessage: () => store.getState().message,
  };
}
