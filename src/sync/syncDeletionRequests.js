import {
  listOpenDeletionRequests,
  saveSentDeletionRequest,
} from '../database/sync/deletionRequests.js';

export async function pullDeletionRequest({ api, database }) {
  const request = await api.getLatestDeletionRequest();
  if (request) await saveSentDeletionRequest(database, request);
}

/** Sends a queued request, or refreshes the status of a sent one. */
export async function syncDeletionRequests(context) {
  const { api, database } = context;
  for (const request of await listOpenDeletionRequests(database)) {
    if (request.status === null) {
      await saveSentDeletionRequest(database, await api.createDeletionRequest(request), request.id);
    } else {
      await pullDeletionRequest(context);
    }
  }
}
