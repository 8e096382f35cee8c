export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();

  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
