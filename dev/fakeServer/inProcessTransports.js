import axios, { AxiosError, AxiosHeaders, CanceledError } from 'axios';

function createRequest(method, url, headers, body = {}) {
  const { pathname, searchParams } = new URL(url);
  const lowerCaseHeaders = Object.entries(AxiosHeaders.from(headers).toJSON()).map(
    ([name, value]) => [name.toLowerCase(), value],
  );
  return {
    method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers: Object.fromEntries(lowerCaseHeaders),
    body,
  };
}

function waitUnlessAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new CanceledError());
    signal?.addEventListener('abort', handleAbort, { once: true });
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/** Connects the app to `handleRequest` without sockets: an axios adapter and a file transport. */
export function createInProcessTransports(handleRequest) {
  async function sendRequest(request, { signal, timeout, transitional }) {
    if (signal?.aborted) throw new CanceledError();
    const response = await waitUnlessAborted(handleRequest(request), signal);
    if (response === 'dropped') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (response !== 'unanswered') return response;
    if (!timeout) return waitUnlessAborted(new Promise(() => {}), signal);
    // An axios timeout fires at once, so that a test need not wait for it.
    const code = transitional.clarifyTimeoutError ? AxiosError.ETIMEDOUT : AxiosError.ECONNABORTED;
    throw new AxiosError(`timeout of ${timeout}ms exceeded`, code);
  }

  async function httpAdapter(config) {
    const request = createRequest(
      config.method.toUpperCase(),
      axios.getUri(config),
      config.headers,
      config.data ? JSON.parse(config.data) : undefined,
    );
    const { status, headers, body } = await sendRequest(request, config);
    const response = { status, headers, data: body, config };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
  }

  const fileTransport = {
    async upload({ url, headers, bytes, signal, onProgress }) {
      onProgress?.(0.5);
      const request = createRequest('POST', url, headers, { file: bytes });
      const { status, body } = await sendRequest(request, { signal });
      onProgress?.(1);
      return { status, body };
    },
    async download({ url, headers, signal, onProgress }) {
      onProgress?.(0.5);
      const { status, body } = await sendRequest(createRequest('GET', url, headers), { signal });
      onProgress?.(1);
      return { status, bytes: body };
    },
  };

  return { httpAdapter, fileTransport };
}
