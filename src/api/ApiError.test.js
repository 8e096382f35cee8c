import { createResponseError } from './ApiError.js';

const HTML_BODY = '<html>Guest Wi-Fi</html>';

test.each([
  [401, { code: 'unauthenticated' }, 'unauthorized'],
  [403, { code: 'account_erased' }, 'erased'],
  [422, { code: 'invalid_jpeg' }, 'rejected'],
  [413, HTML_BODY, 'rejected'],
  [429, { code: 'too_many_requests' }, 'server'],
  [502, HTML_BODY, 'server'],
  [200, HTML_BODY, 'unreachable'],
  [403, HTML_BODY, 'unreachable'],
  [404, null, 'unreachable'],
])('classifies status %i with body %j as %s', (status, body, expectedKind) => {
  expect(createResponseError(status, body).kind).toBe(expectedKind);
});
