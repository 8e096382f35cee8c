const suspendForever = () => new Promise(() => {});

/**
 * One launch of the app. JavaScript cannot be killed from within, so after `kill` the operations
 * wrapped by `bind` neither start nor settle: the old code stops at its next `await`, and runs no
 * error handler.
 */
export function createProcess() {
  let isAlive = true;
  const subscriptions = [];

  function bind(operation) {
    return async (...parameters) => {
      if (!isAlive) return suspendForever();
      try {
        return await operation(...parameters);
      } finally {
        if (!isAlive) await suspendForever();
      }
    };
  }

  function bindAll(operations) {
    return Object.fromEntries(
      Object.entries(operations).map(([name, operation]) => [name, bind(operation)]),
    );
  }

  function bindSubscribe(subscribe) {
    return (listener) => {
      const unsubscribe = subscribe(listener);
      subscriptions.push(unsubscribe);
      return unsubscribe;
    };
  }

  function kill() {
    isAlive = false;
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  return { bind, bindAll, bindSubscribe, kill };
}
