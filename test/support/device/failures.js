/** Makes named operations, such as `files.remove` or `secureStore.getItem`, reject on demand. */
export function createFailureSwitches() {
  const remainingCounts = new Map();

  function throwIfFailing(operationName) {
    const remainingCount = remainingCounts.get(operationName) ?? 0;
    if (remainingCount === 0) return;
    remainingCounts.set(operationName, remainingCount - 1);
    throw new Error(`${operationName} failed because its failure switch is set`);
  }

  /** Returns asynchronous versions of `operations` that obey the switches. */
  function attach(serviceName, operations) {
    return Object.fromEntries(
      Object.entries(operations).map(([name, operation]) => [
        name,
        async (...parameters) => {
          throwIfFailing(`${serviceName}.${name}`);
          return operation(...parameters);
        },
      ]),
    );
  }

  return {
    attach,
    failOperation: (operationName, count = Infinity) => remainingCounts.set(operationName, count),
    clearFailures: () => remainingCounts.clear(),
  };
}
