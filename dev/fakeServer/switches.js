export const FAULT_LABELS = {
  offline: 'Offline: drop the connection',
  timeout: 'Timeout: never answer',
  unauthorized: '401: refuse the token',
  conflict: '409: duplicate observation number',
  serverError: '500: server error',
  droppedResponse: 'Store the request, drop the response',
  captivePortal: 'Answer with a Wi-Fi login page',
};

/** A filter is `{ method, path }`, both optional. `path` matches as a prefix. */
function matchesRequest({ method, path = '' }, request) {
  return (!method || method === request.method) && request.path.startsWith(path);
}

export function createSwitches() {
  let faults = [];
  let holds = [];

  return {
    latencyMs: 0,

    /** Applies the fault to the next `count` requests that match `method` and `path`. */
    addFault(type, { count = Infinity, ...filter } = {}) {
      if (!Object.hasOwn(FAULT_LABELS, type)) {
        throw new Error(`type must be one of ${Object.keys(FAULT_LABELS)}, received ${type}`);
      }
      faults.push({ type, count, ...filter });
    },
    clearFaults() {
      faults = [];
    },
    listFaultTypes: () => faults.filter(({ count }) => count > 0).map(({ type }) => type),
    consumeFault(request) {
      const fault = faults.find((entry) => entry.count > 0 && matchesRequest(entry, request));
      if (fault) fault.count -= 1;
      return fault?.type;
    },

    /** Suspends matching requests, unprocessed, until the returned function is called. */
    holdRequests(filter = {}) {
      let resolveRelease;
      const hold = { ...filter, released: new Promise((resolve) => (resolveRelease = resolve)) };
      holds.push(hold);
      return function releaseRequests() {
        holds = holds.filter((entry) => entry !== hold);
        resolveRelease();
      };
    },
    waitForRelease(request) {
      const matchingHolds = holds.filter((hold) => matchesRequest(hold, request));
      return Promise.all(matchingHolds.map((hold) => hold.released));
    },
  };
}
