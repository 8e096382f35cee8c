/** Holds a plain object, and notifies subscribers when an update changes one of its fields. */
export function createStateStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  function updateState(changes) {
    if (Object.keys(changes).every((key) => changes[key] === state[key])) return;
    state = { ...state, ...changes };
    for (const listener of listeners) listener(state);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getState: () => state, updateState, subscribe };
}
