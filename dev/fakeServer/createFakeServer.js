import { randomUUID } from 'node:crypto';
import { createCodeChallenge, findUserByEmail, issueSignInCode } from './auth.js';
import { renderPage } from './html.js';
import { createInProcessTransports } from './inProcessTransports.js';
import { createOffice } from './office.js';
import { reserveNumbers } from './pushObservations.js';
import { ApiError, createHtmlResponse, createProblemResponse } from './responses.js';
import { routeRequest } from './routes.js';
import { createStore } from './store.js';
import { createSwitches } from './switches.js';

const FAULT_RESPONSES = {
  offline: 'dropped',
  timeout: 'unanswered',
  serverError: createProblemResponse(new ApiError(500, 'internal_error', 'The 500 switch is on')),
  captivePortal: createHtmlResponse(renderPage('Guest Wi-Fi', '<p>Accept the terms first.</p>')),
};

/** An in-memory implementation of server/openapi.yaml for one organisation. It starts empty. */
export function createFakeServer({ redirectUris = ['floornote://auth'] } = {}) {
  const store = createStore();
  const switches = createSwitches();
  const requests = [];

  /** Resolves to `{ status, headers, body }`, or to 'dropped' or 'unanswered' under a fault. */
  async function handleRequest(request) {
    requests.push(request);
    if (switches.latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, switches.latencyMs));
    }
    await switches.waitForRelease(request);

    const fault = switches.consumeFault(request);
    if (fault in FAULT_RESPONSES) return FAULT_RESPONSES[fault];
    if (fault === 'conflict') reserveNumbers(store, request.body.observations ?? []);
    const headers = fault === 'unauthorized' ? {} : request.headers;
    const response = routeRequest({ ...request, headers }, { store, redirectUris });
    return fault === 'droppedResponse' ? 'dropped' : response;
  }

  /** Completes the hosted sign-in page, by default as the first user. */
  function authorize(email) {
    const user = email ? findUserByEmail(store, email) : [...store.users.values()][0];
    if (!user) throw new Error(`No user has the email ${email}`);
    const codeVerifier = randomUUID();
    return { code: issueSignInCode(store, user, createCodeChallenge(codeVerifier)), codeVerifier };
  }

  return {
    apiUrl: 'https://api.floornote.test',
    office: createOffice(store),
    switches,
    requests,
    handleRequest,
    authorize,
    ...createInProcessTransports(handleRequest),
  };
}
