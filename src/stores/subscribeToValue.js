/** Calls `listener(value, previousValue)` when `selectValue(state)` changes. Returns the unsubscribe function. */
export function subscribeToValue(store, selectValue, listener) {
  return store.subscribe((state, previousState) => {
    const value = selectValue(state);
    const previousValue = selectValue(previousState);
    if (value !== previousValue) listener(value, previousValue);
  });
}
