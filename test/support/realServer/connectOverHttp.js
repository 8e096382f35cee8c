import { createHash, randomUUID } from 'node:crypto';
import { create as createAxios, getAdapter } from 'axios';

export const TEST_PASSWORD = 'test password';
export const REDIRECT_URI = 'floornote://auth';

const sendOverHttp = getAdapter('http');

export function createUploadForm(bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/**
 * The transports that `createTestDevice` needs, for the server that listens at `apiUrl`.
 * `extraHeaders` are added to every request.
 */
export function connectOverHttp(apiUrl, extraHeaders = {}) {
  // The server is on loopback, so a proxy from the environment must not be used.
  const httpAdapter = (config) =>
    sendOverHttp({
      ...config,
      headers: config.headers.concat(extraHeaders),
      proxy: false,
      maxRedirects: 0,
    });
  const client = createAxios({ baseURL: apiUrl, adapter: httpAdapter, validateStatus: null });

  /** Submits the hosted sign-in form. */
  async function authorize(email) {
    const codeVerifier = randomUUID();
    const form = new URLSearchParams({
      redirect_uri: REDIRECT_URI,
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      state: randomUUID(),
      email,
      password: TEST_PASSWORD,
    });
    const { status, headers } = await client.post('/auth/sign-in', form);
    if (status !== 303) throw new Error(`Sign-in of ${email} answered ${status}, expected 303`);
    return { code: new URL(headers.location).searchParams.get('code'), codeVerifier };
  }

  const fileTransport = {
    async upload({ url, headers, bytes, signal, onProgress }) {
      const form = createUploadForm(bytes);
      const response = await client.post(url, form, { headers, signal, responseType: 'text' });
      onProgress?.(1);
      return { status: response.status, body: response.data };
    },
    async download({ url, headers, signal, onProgress }) {
      const response = await client.get(url, { headers, signal, responseType: 'arraybuffer' });
      onProgress?.(1);
      return { status: response.status, bytes: response.data };
    },
  };

  return { apiUrl, httpAdapter, fileTransport, authorize };
}
