import { getFloorPlan } from '../database/floorPlans.js';
import {
  attachPlanDirectory,
  attachPlanThumbnail,
  listIncompleteFloorPlans,
  reserveDownloadDirectory,
  retainDownloadDirectory,
} from '../database/sync/localFiles.js';
import { getPlanFilePath } from '../domain/planFiles.js';
import { createProgressTracker } from './createProgressTracker.js';
import { throwMostSevereError } from './failures.js';

export const PLAN_DIRECTORY = 'plans';

/** `download` is `{ status, fraction }`, or null once the plan is complete. */
function reportDownload(syncState, floorPlanId, download) {
  const planDownloads = { ...syncState.getState().planDownloads, [floorPlanId]: download };
  if (!download) delete planDownloads[floorPlanId];
  syncState.updateState({ planDownloads });
}

/** A file exists only once it is complete, so the files of an earlier attempt are kept. */
async function downloadPlanFiles(context, floorPlan, directory) {
  const { media, services, syncState, transferQueue } = context;
  const mediaKeys = [...new Set([floorPlan.imageKey, ...(floorPlan.tileGrid?.keys ?? [])])];
  const progress = createProgressTracker(mediaKeys.length, ({ fraction }) =>
    reportDownload(syncState, floorPlan.id, { status: 'downloading', fraction }),
  );
  let hasFailed = false;

  await transferQueue.transferAll(mediaKeys, async (mediaKey) => {
    const path = getPlanFilePath(directory, mediaKey);
    const onProgress = (fraction) => progress.updateTransfer(mediaKey, fraction);
    if (hasFailed) return;
    try {
      if (!(await services.files.exists(path))) {
        await media.downloadMedia({ mediaKey, path, onProgress });
      }
      progress.finishTransfer(mediaKey);
    } catch (error) {
      hasFailed = true;
      throw error;
    }
  });
}

/** Resolves to true once all files of the plan are on the device, and to false if it was deleted. */
export async function downloadFloorPlan(context, id) {
  const { database, services, syncState } = context;
  const floorPlan = await getFloorPlan(database, id);
  if (!floorPlan) return false;
  const { localPath, imageKey } = floorPlan;
  if (localPath && (await services.files.exists(getPlanFilePath(localPath, imageKey)))) return true;

  const newDirectory = `${PLAN_DIRECTORY}/${services.createUuid()}`;
  const path = await reserveDownloadDirectory(database, id, newDirectory);
  try {
    await downloadPlanFiles(context, floorPlan, path);
    const isAttached = await attachPlanDirectory(database, { id, path });
    reportDownload(syncState, id, null);
    return isAttached;
  } catch (error) {
    reportDownload(syncState, id, { status: 'failed', fraction: 0 });
    await retainDownloadDirectory(database, { id, path });
    throw error;
  }
}

async function downloadThumbnail({ database, media, services }, { id, thumbnailKey }) {
  const path = `${PLAN_DIRECTORY}/${services.createUuid()}.${thumbnailKey.split('.').pop()}`;
  await media.downloadMedia({ mediaKey: thumbnailKey, path });
  await attachPlanThumbnail(database, { id, path });
}

/** Downloads every thumbnail, then the plans of open assignments, the most urgent first. */
export async function downloadFloorPlans(context) {
  const floorPlans = await listIncompleteFloorPlans(context.database);
  const errors = [];
  const collectError = (error) => errors.push(error);

  await context.transferQueue
    .transferAll(
      floorPlans.filter(({ isThumbnailMissing }) => isThumbnailMissing),
      async (floorPlan) => context.canSync() && downloadThumbnail(context, floorPlan),
    )
    .catch(collectError);
  for (const { id, isImageMissing } of floorPlans) {
    if (isImageMissing && context.canSync()) await context.joinPlanDownload(id).catch(collectError);
  }
  // A refused download belongs to a plan that the office removed after the pull.
  throwMostSevereError(errors.filter(({ kind }) => kind !== 'rejected'));
}
