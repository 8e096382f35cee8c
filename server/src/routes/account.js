import { Router } from 'express';
import { createDeletionRequest, getLatestDeletionRequest } from '../services/deletionRequests.js';
import { createSession, refreshSession, revokeSession } from '../services/sessions.js';

export function createAccountRouter(dependencies, guards) {
  const router = Router();

  router.post('/auth/session', guards.anonymous, async (request, response) => {
    response.json(await createSession(dependencies, request.body));
  });

  router.delete('/auth/session', guards.signedIn, async (_request, response) => {
    await revokeSession(dependencies, response.locals.token);
    response.status(204).end();
  });

  router.post('/auth/refresh', guards.signedIn, async (_request, response) => {
    response.json(await refreshSession(dependencies, response.locals));
  });

  router.get('/me', guards.signedIn, (_request, response) => {
    response.json(response.locals.user);
  });

  router.post('/account/deletion-requests', guards.signedIn, async (request, response) => {
    response.json(await createDeletionRequest(dependencies, response.locals.user, request.body));
  });

  router.get('/account/deletion-requests', guards.signedInOrErased, async (_request, response) => {
    response.json(await getLatestDeletionRequest(dependencies, response.locals.user));
  });

  return router;
}
