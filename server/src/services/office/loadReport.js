import { withReadTransaction } from '../../database/transactions.js';
import { selectReportRecords } from '../../repositories/office/reportRecords.js';
import { selectUsersByIds } from '../../repositories/office/users.js';
import { requireAssignment } from './assignments.js';
import { requireOrganisation } from './organisations.js';

async function readSnapshot(client, assignmentId) {
  const { organisationId, assigneeId, templateName } = await requireAssignment(
    client,
    assignmentId,
  );
  const records = await selectReportRecords(client, assignmentId);
  const authorIds = records.observations.map(({ authorId }) => authorId);
  return {
    ...records,
    templateName,
    organisation: await requireOrganisation(client, organisationId),
    users: await selectUsersByIds(client, [...new Set([assigneeId, ...authorIds])]),
  };
}

function listMediaKeys({ floorPlans, photos }) {
  const planKeys = floorPlans.flatMap(({ imageKey, thumbnailKey, tileGrid }) => [
    imageKey,
    thumbnailKey,
    ...(tileGrid?.keys ?? []),
  ]);
  return new Set([...planKeys, ...photos.map(({ mediaKey }) => mediaKey)].filter(Boolean));
}

async function locateMedia(mediaStore, mediaKeys) {
  const mediaPaths = new Map();
  const missingMediaKeys = [];
  for (const mediaKey of mediaKeys) {
    if (await mediaStore.hasFile(mediaKey)) mediaPaths.set(mediaKey, mediaStore.getPath(mediaKey));
    else missingMediaKeys.push(mediaKey);
  }
  return { mediaPaths, missingMediaKeys };
}

/**
 * Reads everything that the report writers need from one snapshot. Each observation gains
 * levelLabel, authorName and photos. mediaPaths holds the files that exist, by media key.
 */
export async function loadReport({ pool, mediaStore }, assignmentId, timeZone) {
  const snapshot = await withReadTransaction(pool, (client) => readSnapshot(client, assignmentId));
  const { photos, observations, ...records } = snapshot;
  const userNames = new Map(records.users.map(({ id, displayName }) => [id, displayName]));
  const levelLabels = new Map(records.floorPlans.map(({ id, levelLabel }) => [id, levelLabel]));
  const photosByObservationId = new Map(observations.map(({ id }) => [id, []]));
  for (const photo of photos) photosByObservationId.get(photo.observationId).push(photo);

  return {
    ...records,
    ...(await locateMedia(mediaStore, listMediaKeys(snapshot))),
    inspectorName: userNames.get(records.assignment.assigneeId),
    observations: observations.map((observation) => ({
      ...observation,
      levelLabel: levelLabels.get(observation.floorPlanId) ?? null,
      authorName: userNames.get(observation.authorId) ?? null,
      photos: photosByObservationId.get(observation.id),
    })),
    exportedAt: new Date().toISOString(),
    timeZone,
  };
}
