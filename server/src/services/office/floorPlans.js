import pMap from 'p-map';
import { z } from 'zod';
import { withWriteTransaction } from '../../database/transactions.js';
import { createPlanImages } from '../../floorPlans/createPlanImages.js';
import { insertFloorPlan, markFloorPlanDeleted } from '../../repositories/office/floorPlans.js';
import { storeMedia } from '../media.js';
import { requireAssignment } from './assignments.js';
import { InputError } from './InputError.js';
import { createRequiredTextSchema, idSchema, parseInput } from './inputSchemas.js';

const STORE_CONCURRENCY = 4;

const pageNumberSchema = z.coerce.number('must be a whole number from 1').int().min(1);

async function storePlanImages(context, organisationId, planImages) {
  const { widthPx, heightPx, image, thumbnail, tiles } = planImages;
  const [imageKey, thumbnailKey, ...keys] = await pMap(
    [image, thumbnail, ...(tiles?.images ?? [])],
    ({ bytes, extension }) =>
      storeMedia(context, { organisationId, directory: 'plans', extension, content: bytes }),
    { concurrency: STORE_CONCURRENCY },
  );
  return {
    imageKey,
    widthPx,
    heightPx,
    thumbnailKey,
    tileGrid: tiles && { ...tiles.layout, keys },
  };
}

/** Converts the whole file before storing anything, so a refused file changes nothing. */
export async function addFloorPlan(context, input) {
  const { assignmentId, level, page } = parseInput(
    {
      assignmentId: idSchema,
      level: createRequiredTextSchema(80),
      page: pageNumberSchema.optional(),
    },
    input,
  );
  const { organisationId } = await requireAssignment(context.pool, assignmentId);
  const planImages = await createPlanImages(input.filePath, page);
  const media = await storePlanImages(context, organisationId, planImages);
  return withWriteTransaction(context.pool, async (client) => {
    // The assignment may have been deleted during the conversion.
    await requireAssignment(client, assignmentId);
    return insertFloorPlan(client, { assignmentId, levelLabel: level, ...media });
  });
}

export async function deleteFloorPlan({ pool }, input) {
  const { floorPlanId } = parseInput({ floorPlanId: idSchema }, input);
  if (!(await markFloorPlanDeleted(pool, floorPlanId))) {
    throw new InputError(`No floor plan has the id ${floorPlanId}.`);
  }
}
