import { withWriteTransaction } from '../../database/transactions.js';
import {
  findDeletionRequest,
  selectDeletionRequests,
  updateOpenRequestsStatus,
} from '../../repositories/office/deletionRequests.js';
import {
  backdateUnreferencedMedia,
  clearUserAuthorship,
  deleteUserRecords,
  eraseUserIdentity,
  selectUserMediaKeys,
} from '../../repositories/office/erasure.js';
import { clearSignInFailures } from '../rateLimitStore.js';
import { InputError } from './InputError.js';
import { createEnumSchema, idSchema, parseInput } from './inputSchemas.js';
import { purgeMedia } from './maintenance.js';

// An erased user's files are dated back to this, which makes them due for removal at once and
// still identifies them if the command is interrupted and run again.
const ERASED_MEDIA_DATE = new Date(0);

async function requireOpenRequest(database, id) {
  const request = await findDeletionRequest(database, id);
  if (!request) throw new InputError(`No deletion request has the id ${id}.`);
  if (request.status === 'done') throw new InputError(`Deletion request ${id} is already done.`);
  return request;
}

export async function listDeletionRequests({ pool }, input = {}) {
  const statusSchema = createEnumSchema(['sent', 'received', 'done']).optional();
  return selectDeletionRequests(pool, parseInput({ status: statusSchema }, input));
}

export async function receiveDeletionRequest({ pool }, input) {
  const { requestId } = parseInput({ requestId: idSchema }, input);
  const { userId } = await requireOpenRequest(pool, requestId);
  await updateOpenRequestsStatus(pool, userId, 'received');
}

/**
 * Erases the user, deletes or keeps their observations, and sets `done` once the files are gone.
 *
 * @returns {Promise<{ observationCount: number, openAssignmentCount: number }>}
 */
export async function completeDeletionRequest(context, input) {
  const { requestId, observations } = parseInput(
    { requestId: idSchema, observations: createEnumSchema(['delete', 'keep']) },
    input,
  );
  const { userId, email, observationCount, openAssignmentCount } = await requireOpenRequest(
    context.pool,
    requestId,
  );
  await withWriteTransaction(context.pool, async (client) => {
    await eraseUserIdentity(client, userId);
    // The count is stored under a hash of the email, which is null on a second run.
    if (email) await clearSignInFailures(client, email);
    if (observations === 'delete') {
      const mediaKeys = await selectUserMediaKeys(client, userId);
      await deleteUserRecords(client, userId);
      await backdateUnreferencedMedia(client, mediaKeys, ERASED_MEDIA_DATE);
    }
    await clearUserAuthorship(client, userId);
  });
  await purgeMedia(context, ERASED_MEDIA_DATE);
  await updateOpenRequestsStatus(context.pool, userId, 'done');
  return { observationCount, openAssignmentCount };
}
