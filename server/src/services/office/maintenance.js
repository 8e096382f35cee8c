import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DateTime } from 'luxon';
import { withWriteTransaction } from '../../database/transactions.js';
import {
  deleteExpiredTokens,
  deleteUnreferencedMedia,
  updateDatabaseEpoch,
} from '../../repositories/office/maintenance.js';
import { InputError } from './InputError.js';

const MEDIA_RETENTION = { days: 30 };
const TEMPORARY_FILE_RETENTION = { days: 1 };
// A batch holds the change clock, so it must stay short.
const PURGE_BATCH_SIZE = 100;

/** With a mistyped MEDIA_DIRECTORY, the rows would be deleted and the files left behind. */
function assertMediaDirectoryExists(mediaStore) {
  const mediaDirectory = path.dirname(mediaStore.temporaryDirectory);
  if (!existsSync(mediaDirectory)) {
    throw new InputError(`MEDIA_DIRECTORY does not exist: ${mediaDirectory}`);
  }
}

/** Removes the media that nothing has referred to since `cutoff`, and returns the file count. */
export async function purgeMedia({ pool, mediaStore }, cutoff) {
  let fileCount = 0;
  let batchSize;
  do {
    batchSize = await withWriteTransaction(pool, async (client) => {
      const mediaKeys = await deleteUnreferencedMedia(client, { cutoff, limit: PURGE_BATCH_SIZE });
      if (mediaKeys.length > 0) assertMediaDirectoryExists(mediaStore);
      // The files go before the commit: an upload of the same content waits for the row lock.
      await Promise.all(mediaKeys.map((mediaKey) => mediaStore.removeFile(mediaKey)));
      return mediaKeys.length;
    });
    fileCount += batchSize;
  } while (batchSize > 0);
  return fileCount;
}

/** Removes the partial uploads of server processes that were killed. */
async function purgeTemporaryFiles({ temporaryDirectory }, cutoff) {
  if (!existsSync(temporaryDirectory)) return;
  for (const fileName of await readdir(temporaryDirectory)) {
    const filePath = path.join(temporaryDirectory, fileName);
    // An upload in progress can rename its file at any moment.
    const stats = await stat(filePath).catch(() => null);
    if (stats && stats.mtime < cutoff) await rm(filePath, { force: true });
  }
}

export async function purgeUnusedData(context) {
  const getCutoff = (retention) => DateTime.utc().minus(retention).toJSDate();
  const mediaFileCount = await purgeMedia(context, getCutoff(MEDIA_RETENTION));
  await purgeTemporaryFiles(context.mediaStore, getCutoff(TEMPORARY_FILE_RETENTION));
  return { tokenCount: await deleteExpiredTokens(context.pool), mediaFileCount };
}

/** Returns the new epoch. A phone that sees it resends its work and downloads everything. */
export function resetDatabaseEpoch({ pool }) {
  return withWriteTransaction(pool, updateDatabaseEpoch);
}
