import { withWriteTransaction } from '../../database/transactions.js';
import { insertPhotos, selectPhotoContexts, updatePhotos } from '../../repositories/photos.js';
import { decidePhotos } from './decidePhotos.js';
import { pushRecords } from './pushRecords.js';
import { cleanDrawing, findDrawingViolation } from './recordContent.js';
import { listRowsToWrite } from './results.js';

function findViolation({ mediaKey, deletedAt, drawing }) {
  if (mediaKey === null && deletedAt === null) return 'mediaKey can be null only with deletedAt';
  return findDrawingViolation(drawing);
}

async function storePhotos({ pool, mediaStore }, user, sentRecords) {
  const records = sentRecords.map((sent) => ({ ...sent, drawing: cleanDrawing(sent.drawing) }));
  // A restore can leave a media row without its file. unknown_media makes the phone upload it again.
  const fileChecks = await Promise.all(records.map(({ mediaKey }) => mediaStore.hasFile(mediaKey)));
  return withWriteTransaction(pool, async (client) => {
    const contexts = await selectPhotoContexts(client, user, records);
    const entries = records.map((record, index) => ({
      sent: sentRecords[index],
      record,
      context: contexts[index],
      hasFile: fileChecks[index],
    }));
    const decisions = decidePhotos(user, entries);
    await insertPhotos(client, listRowsToWrite(decisions, 'insert'), user.id);
    await updatePhotos(client, listRowsToWrite(decisions, 'update'));
    return decisions;
  });
}

export function pushPhotos(dependencies, user, photos) {
  return pushRecords(photos, {
    schemaName: 'Photo',
    findViolation,
    storeRecords: (records) => storePhotos(dependencies, user, records),
  });
}
