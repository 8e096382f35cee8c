import { AxiosError, create, isCancel } from 'axios';
import { ApiError, createResponseError } from './ApiError.js';

/** @typedef {import('./schema.d.ts').components['schemas']} Schemas */

export const REQUEST_TIMEOUT_MS = 30_000;

const isSession = (body) => typeof body?.token === 'string' && typeof body.user?.id === 'string';
const isPullPage = (body) => typeof body?.pulledAt === 'string' && Array.isArray(body.deletions);
const isDeletionRequest = (body) => typeof body?.requestedAt === 'string';
const hasResults = (body) => Array.isArray(body?.results);

function createTransportError(cause, elapsedMs) {
  if (isCancel(cause)) return new ApiError('aborted', cause.message, { cause });
  // React Native on Android reports an expired timeout as a plain network error.
  const isTimeout = cause.code === AxiosError.ETIMEDOUT || elapsedMs >= REQUEST_TIMEOUT_MS;
  return new ApiError(isTimeout ? 'timeout' : 'unreachable', cause.message, { cause });
}

export const getAuthorizationHeader = (token) => ({ Authorization: `Bearer ${token}` });

/** The JSON endpoints. Every method rejects only with an ApiError. */
export function createApiClient({ services, token, signal }) {
  const httpClient = create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    headers: token ? getAuthorizationHeader(token) : {},
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    signal,
  });

  /** Success is recognised by the body, because a Wi-Fi login page also answers 200. */
  async function sendRequest(config, isExpectedBody) {
    const startMs = Date.now();
    const response = await httpClient.request(config).catch((cause) => {
      throw createTransportError(cause, Date.now() - startMs);
    });
    if (isExpectedBody(response.data, response.status)) return response.data;
    throw createResponseError(response.status, response.data);
  }

  const post = (url, data, isExpectedBody) =>
    sendRequest({ method: 'post', url, data }, isExpectedBody);

  return {
    /** @returns {Promise<Schemas['Session']>} */
    createSession: ({ code, codeVerifier }) =>
      post('/auth/session', { code, codeVerifier }, isSession),

    /** @returns {Promise<Schemas['Session']>} */
    refreshSession: () => post('/auth/refresh', undefined, isSession),

    deleteSession: () =>
      sendRequest({ method: 'delete', url: '/auth/session' }, (_, status) => status === 204),

    /** @returns {Promise<Schemas['PullPage']>} */
    getPullPage: ({ since, cursor, pageSize }) =>
      sendRequest({ url: '/sync/pull', params: { since, cursor, pageSize } }, isPullPage),

    /**
     * @param {'observations' | 'photos' | 'assignments'} collection
     * @returns {Promise<Schemas['PushResult'][]>}
     */
    async pushRecords(collection, records) {
      const { results } = await post(`/sync/${collection}`, { [collection]: records }, hasResults);
      return results;
    },

    /** @returns {Promise<Schemas['DeletionRequest']>} */
    createDeletionRequest: ({ id, requestedAt }) =>
      post('/account/deletion-requests', { id, requestedAt }, isDeletionRequest),

    /** @returns {Promise<Schemas['DeletionRequest'] | null>} */
    async getLatestDeletionRequest() {
      const body = await sendRequest(
        { url: '/account/deletion-requests' },
        (body) => isDeletionRequest(body) || body?.code === 'deletion_request_not_found',
      );
      return isDeletionRequest(body) ? body : null;
    },
  };
}
