import { findSchemaViolation } from './apiSchema.js';
import { ApiError, createJsonResponse } from './responses.js';
import { getTimestamp } from './store.js';

export function createDeletionRequest({ store, user, body: { id, requestedAt } }) {
  if (findSchemaViolation('#/components/schemas/Uuid', id)) {
    throw new ApiError(400, 'invalid_request', `id must be a UUID, received ${id}`);
  }
  const createdAt = getTimestamp();
  const request = store.deletionRequests.get(id) ?? {
    id,
    userId: user.id,
    requestedAt: requestedAt ?? createdAt,
    status: 'sent',
    createdAt,
    updatedAt: createdAt,
  };
  if (request.userId !== user.id) {
    throw new ApiError(409, 'id_conflict', 'id belongs to the request of another user');
  }
  store.deletionRequests.set(id, request);
  return createJsonResponse(request);
}

export function getDeletionRequest({ store, user }) {
  const request = [...store.deletionRequests.values()].findLast(({ userId }) => userId === user.id);
  if (!request) throw new ApiError(404, 'deletion_request_not_found', 'The user has no request');
  return createJsonResponse(request);
}
