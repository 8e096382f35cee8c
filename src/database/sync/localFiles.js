import { IDS } from '../sqlFragments.js';

/** The plans that lack a thumbnail, or the files that an open assignment needs offline. */
export function listIncompleteFloorPlans(database) {
  return database.selectAll(
    `SELECT p.id, p.thumbnail_key,
       p.thumbnail_key IS NOT NULL AND p.thumbnail_path IS NULL AS is_thumbnail_missing,
       p.local_path IS NULL AND a.status <> 'completed' AS is_image_missing
     FROM floor_plans p JOIN assignments a ON a.id = p.assignment_id
     WHERE NOT a.is_unassigned AND (is_thumbnail_missing OR is_image_missing)
     ORDER BY a.status <> 'in_progress', a.due_date NULLS LAST, p.created_at`,
  );
}

/** Resolves to the directory of an earlier incomplete download, else to `newDirectory`. */
export async function reserveDownloadDirectory(database, floorPlanId, newDirectory) {
  const floorPlan = await database.write([], (transaction) =>
    transaction.selectFirst(
      `UPDATE floor_plans SET download_path = coalesce(download_path, $newDirectory)
       WHERE id = $floorPlanId RETURNING download_path`,
      { floorPlanId, newDirectory },
    ),
  );
  return floorPlan?.downloadPath ?? newDirectory;
}

/** Resolves to false, and lists `path` as obsolete, if the row is gone or no longer needs it. */
function attachDownload(database, table, sql, parameters) {
  return database.write([table], async (transaction) => {
    if ((await transaction.execute(sql, parameters)) === 1) return true;
    await transaction.execute(
      'INSERT INTO obsolete_files VALUES ($path) ON CONFLICT DO NOTHING',
      parameters,
    );
    return false;
  });
}

export function attachPlanDirectory(database, { id, path }) {
  const sql = `UPDATE floor_plans SET local_path = $path, download_path = NULL
    WHERE id = $id AND download_path = $path`;
  return attachDownload(database, 'floor_plans', sql, { id, path });
}

/** Keeps an incomplete download for the next attempt, unless its plan was deleted meanwhile. */
export function retainDownloadDirectory(database, { id, path }) {
  const sql =
    'UPDATE floor_plans SET download_path = $path WHERE id = $id AND download_path = $path';
  return attachDownload(database, 'floor_plans', sql, { id, path });
}

export function attachPlanThumbnail(database, { id, path }) {
  const sql =
    'UPDATE floor_plans SET thumbnail_path = $path WHERE id = $id AND thumbnail_path IS NULL';
  return attachDownload(database, 'floor_plans', sql, { id, path });
}

export function attachPhotoFile(database, { id, mediaKey, path }) {
  const sql = `UPDATE photos SET local_path = $path
    WHERE id = $id AND media_key = $mediaKey AND deleted_at IS NULL`;
  return attachDownload(database, 'photos', sql, { id, mediaKey, path });
}

const IS_RELEASABLE_PHOTO = "local_path IS NOT NULL AND sync_state = 'synced'";
const IS_RELEASABLE_PLAN = `local_path IS NOT NULL
  AND assignment_id IN (SELECT id FROM assignments WHERE status = 'completed')`;

/** Drops the references to files that can be downloaded again; triggers list them as obsolete. */
export async function releaseDownloadableFiles(database) {
  const releasableFile = await database.selectFirst(
    `SELECT id FROM photos WHERE ${IS_RELEASABLE_PHOTO}
     UNION ALL SELECT id FROM floor_plans WHERE ${IS_RELEASABLE_PLAN} LIMIT 1`,
  );
  if (!releasableFile) return;
  await database.write(['photos', 'floor_plans'], async (transaction) => {
    await transaction.execute(`UPDATE photos SET local_path = NULL WHERE ${IS_RELEASABLE_PHOTO}`);
    await transaction.execute(
      `UPDATE floor_plans SET local_path = NULL WHERE ${IS_RELEASABLE_PLAN}`,
    );
  });
}

export async function listObsoletePaths(database) {
  const rows = await database.selectAll('SELECT path FROM obsolete_files');
  return rows.map(({ path }) => path);
}

export function deleteObsoletePaths(database, paths) {
  return database.write([], (transaction) =>
    transaction.execute(`DELETE FROM obsolete_files WHERE path IN ${IDS}`, { ids: paths }),
  );
}
