import assert from 'node:assert/strict';
import { create as createAxios } from 'axios';
import { findSchemaViolation, OPENAPI_DOCUMENT } from '../../../dev/fakeServer/apiSchema.js';
import { createUploadForm } from '../../support/realServer/connectOverHttp.js';

const escapePointer = (segment) => encodeURIComponent(segment.replaceAll('/', '~1'));

/** Returns the response object that openapi.yaml declares, with its JSON pointer. */
function findDeclaredResponse({ method, url }, status) {
  const path = url.replace(/^\/media\/.+/, '/media/{directory}/{fileName}');
  const { responses } = OPENAPI_DOCUMENT.paths[path][method];
  const key = status in responses ? status : 'default';
  assert.ok(key === status || (key in responses && status >= 400), `${status} is not declared`);

  const { $ref } = responses[key];
  return $ref
    ? { pointer: $ref, ...OPENAPI_DOCUMENT.components.responses[$ref.split('/').at(-1)] }
    : { pointer: `#/paths/${escapePointer(path)}/${method}/responses/${key}`, ...responses[key] };
}

/** Asserts that the response is as declared, and adds `body`: parsed JSON, or else the bytes. */
function validateResponse(response) {
  const { pointer, content } = findDeclaredResponse(response.config, response.status);
  if (!content) return response;

  const [mediaType] = response.headers['content-type'].split(';');
  assert.ok(mediaType in content, `${mediaType} is not declared at ${pointer}`);
  if (!mediaType.endsWith('json')) return { ...response, mediaType, body: response.data };

  const body = JSON.parse(response.data);
  const schemaPointer = `${pointer}/content/${escapePointer(mediaType)}/schema`;
  assert.equal(findSchemaViolation(schemaPointer, body), null);
  return { ...response, mediaType, body };
}

/** An axios instance that validates every response against openapi.yaml. */
export function createContractClient(apiUrl, token) {
  const client = createAxios({
    baseURL: apiUrl,
    headers: token && { Authorization: `Bearer ${token}` },
    responseType: 'arraybuffer',
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
  });
  client.interceptors.response.use(validateResponse);

  async function push(collection, records) {
    const { status, body } = await client.post(`/sync/${collection}`, { [collection]: records });
    return { status, ...body };
  }

  return {
    get: client.get,
    post: client.post,
    delete: client.delete,
    push,
    pushOne: async (collection, record) => (await push(collection, [record])).results[0],
    pull: async (params) => (await client.get('/sync/pull', { params })).body,
    upload: (bytes) => client.post('/media', createUploadForm(bytes)),
  };
}
