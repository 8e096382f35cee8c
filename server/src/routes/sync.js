import { Router } from 'express';
import { pullChanges } from '../services/pull.js';
import { pushAssignmentStatuses } from '../services/push/pushAssignmentStatuses.js';
import { pushObservations } from '../services/push/pushObservations.js';
import { pushPhotos } from '../services/push/pushPhotos.js';

const PUSH_SERVICES = {
  observations: pushObservations,
  photos: pushPhotos,
  assignments: pushAssignmentStatuses,
};

export function createSyncRouter(dependencies, guards) {
  const router = Router();

  router.get('/sync/pull', guards.signedIn, async (request, response) => {
    response
      .type('json')
      .send(await pullChanges(dependencies, response.locals.user, request.query));
  });

  for (const [collection, push] of Object.entries(PUSH_SERVICES)) {
    router.post(`/sync/${collection}`, guards.signedIn, async (request, response) => {
      const results = await push(dependencies, response.locals.user, request.body[collection]);
      const hasDuplicate = results.some(({ status }) => status === 'duplicate_number');
      response.status(hasDuplicate ? 409 : 200).json({ results });
    });
  }

  return router;
}
