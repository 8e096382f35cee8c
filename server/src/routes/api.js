import { Router } from 'express';
import { authenticate } from '../middleware/authenticate.js';
import { parseJsonBody, validateRequests } from '../middleware/validateRequests.js';
import { getHealth } from '../services/health.js';
import { createAccountRouter } from './account.js';
import { createMediaRouter } from './media.js';
import { createSyncRouter } from './sync.js';

const MAX_ANONYMOUS_BODY_BYTES = 4096;

/** The endpoints of openapi.yaml, except the sign-in page. */
export function createApiRouter(dependencies) {
  const validate = validateRequests();
  // A request is authenticated before its body is read.
  const guards = {
    anonymous: [parseJsonBody(MAX_ANONYMOUS_BODY_BYTES), validate],
    signedIn: [authenticate(dependencies), parseJsonBody(), validate],
    signedInOrErased: [authenticate(dependencies, { allowErasedAccount: true }), validate],
  };

  return Router()
    .get('/health', async (_request, response) => {
      response.json(await getHealth(dependencies));
    })
    .use(createAccountRouter(dependencies, guards))
    .use(createSyncRouter(dependencies, guards))
    .use(createMediaRouter(dependencies, guards));
}
