import supertest from 'supertest';
import { expect } from 'vitest';
import { findSchemaViolation } from '../../src/apiSchemas.js';
import { createJpeg } from './fixtures.js';

const COLLECTIONS = [
  'templates',
  'assignments',
  'floorPlans',
  'observations',
  'photos',
  'deletions',
];

function readValidBody(response, schemaName, expectedStatuses = [200]) {
  expect(expectedStatuses, response.text).toContain(response.status);
  expect(findSchemaViolation(schemaName, response.body)).toBeNull();
  return response.body;
}

/** A phone's view of the API. Successful responses are validated against openapi.yaml. */
export function createApiClient(url, { token, ca, headers = {} } = {}) {
  const http = supertest.agent(url, { ca }).set(headers);
  if (token) http.auth(token, { type: 'bearer' });

  const pullPage = async (query = {}) =>
    readValidBody(await http.get('/sync/pull').query(query), 'PullPage');

  /** Follows nextCursor from `firstPage` on, and returns all pages merged. */
  async function finishPull(firstPage, pageSize) {
    const pages = [firstPage];
    while (pages.at(-1).nextCursor) {
      pages.push(await pullPage({ cursor: pages.at(-1).nextCursor, pageSize }));
    }
    const merged = COLLECTIONS.map((name) => [name, pages.flatMap((page) => page[name])]);
    return { ...pages.at(-1), ...Object.fromEntries(merged), pages };
  }

  const send = (collection, records) =>
    http.post(`/sync/${collection}`).send({ [collection]: records });
  const push = async (collection, records) =>
    readValidBody(await send(collection, records), 'PushResults', [200, 409]).results;
  const pushOne = async (collection, record) => (await push(collection, [record]))[0];
  const upload = (content) => http.post('/media').attach('file', content, 'photo.jpg');

  return {
    http,
    pullPage,
    finishPull,
    pull: async (query) => finishPull(await pullPage(query), query?.pageSize),
    send,
    push,
    pushObservation: (record) => pushOne('observations', record),
    pushPhoto: (record) => pushOne('photos', record),
    pushStatus: (record) => pushOne('assignments', record),
    upload,
    uploadJpeg: async () => (await upload(await createJpeg()).expect(200)).body.mediaKey,
  };
}
