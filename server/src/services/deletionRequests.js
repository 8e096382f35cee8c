import { ApiError } from '../errors.js';
import {
  findDeletionRequest,
  findLatestDeletionRequest,
  insertDeletionRequest,
} from '../repositories/deletionRequests.js';

export async function createDeletionRequest({ pool }, user, { id, requestedAt }) {
  await insertDeletionRequest(pool, { id, userId: user.id, requestedAt });
  const deletionRequest = await findDeletionRequest(pool, { id, userId: user.id });
  if (!deletionRequest) throw new ApiError('id_conflict');
  return deletionRequest;
}

export async function getLatestDeletionRequest({ pool }, user) {
  const deletionRequest = await findLatestDeletionRequest(pool, user.id);
  if (!deletionRequest) throw new ApiError('deletion_request_not_found');
  return deletionRequest;
}
