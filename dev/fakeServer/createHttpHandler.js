import { Buffer } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import { ApiError, createProblemResponse } from './responses.js';
import { handleSwitchesRequest, SWITCHES_PATH } from './switchesPage.js';

async function parseBody(incoming) {
  const bytes = await buffer(incoming);
  if (bytes.length === 0) return {};

  const contentType = incoming.headers['content-type'] ?? '';
  if (contentType.startsWith('application/json')) return JSON.parse(bytes);
  const form = await new Response(bytes, { headers: { 'content-type': contentType } }).formData();
  const { file, ...fields } = Object.fromEntries(form);
  return { ...fields, file: file && Buffer.from(await file.arrayBuffer()) };
}

async function createResponse(server, incoming) {
  if (incoming.method === 'OPTIONS') return { status: 204 };

  const { pathname, searchParams } = new URL(incoming.url, 'http://localhost');
  const request = {
    method: incoming.method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers: incoming.headers,
    body: await parseBody(incoming),
  };
  if (pathname === SWITCHES_PATH) return handleSwitchesRequest(server.switches, request);
  return server.handleRequest(request);
}

/** A `node:http` request listener for a fake server, with its switches at /switches. */
export function createHttpHandler(server, { corsOrigins = [] } = {}) {
  return async (incoming, outgoing) => {
    if (corsOrigins.includes(incoming.headers.origin)) {
      outgoing.setHeader('Access-Control-Allow-Origin', incoming.headers.origin);
      outgoing.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
      outgoing.setHeader('Access-Control-Allow-Methods', 'GET, POST, DELETE');
    }
    const response = await createResponse(server, incoming).catch((error) =>
      createProblemResponse(new ApiError(400, 'invalid_request', error.message)),
    );
    if (response === 'dropped') outgoing.destroy();
    else if (response !== 'unanswered') {
      outgoing.writeHead(response.status, response.headers).end(response.body);
    }
  };
}
