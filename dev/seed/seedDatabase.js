import { readFile } from 'node:fs/promises';
import { storeMedia } from '../../server/src/services/media.js';
import { createAssignment } from '../../server/src/services/office/assignments.js';
import { addFloorPlan } from '../../server/src/services/office/floorPlans.js';
import { createOrganisation } from '../../server/src/services/office/organisations.js';
import { importTemplate } from '../../server/src/services/office/templates.js';
import { createUser } from '../../server/src/services/office/users.js';
import { createSeedAssignments } from './assignments.js';
import { INSPECTOR_LOGIN, NEW_INSPECTOR_LOGIN, ORGANISATION_NAME } from './logins.js';
import { TEMPLATES } from './templates.js';

/** The organisation has this name until the seed is complete, which spans many transactions. */
export const INCOMPLETE_ORGANISATION_NAME = `${ORGANISATION_NAME} (incomplete seed)`;

// The office services create what a coordinator would. What an inspector would have recorded on
// the phone is inserted with SQL.

async function insertRow({ pool }, table, row) {
  const columns = Object.keys(row);
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  const { rows } = await pool.query(
    `INSERT INTO ${table} (${columns}) VALUES (${placeholders}) RETURNING id`,
    Object.values(row),
  );
  return rows[0].id;
}

function addLogin(context, organisationId, { email, displayName, password }) {
  return createUser(context, { organisationId, email, password, name: displayName });
}

async function addObservation(context, { inspector, links, observation }) {
  const { createdAt, drawing } = observation;
  const commonColumns = { author_id: inspector.id, created_at: createdAt, updated_at: createdAt };
  const observationId = await insertRow(context, 'observations', {
    ...commonColumns,
    assignment_id: links.assignmentId,
    floor_plan_id: links.floorPlanId,
    template_id: links.templateId,
    template_version: 1,
    template_values: observation.values,
    number: observation.number,
    title: observation.title,
    severity: observation.severity,
    note: observation.note,
    pin_x: observation.pinX,
    pin_y: observation.pinY,
    drawing: drawing && JSON.stringify(drawing),
  });

  for (const [index, photo] of observation.photos.entries()) {
    await insertRow(context, 'photos', {
      ...commonColumns,
      observation_id: observationId,
      width_px: photo.widthPx,
      height_px: photo.heightPx,
      taken_at: new Date(Date.parse(createdAt) + index * 1000),
      media_key: await storeMedia(context, {
        organisationId: inspector.organisationId,
        directory: 'photos',
        extension: 'jpg',
        content: await readFile(photo.filePath),
      }),
    });
  }
}

async function addAssignment(context, { inspector, templateId, assignment }) {
  const { id: assignmentId } = await createAssignment(context, {
    assigneeEmail: inspector.email,
    templateId,
    site: assignment.siteName,
    building: assignment.building,
    address: assignment.addressText,
    description: assignment.description,
    dueDate: assignment.dueDate,
  });
  await context.pool.query(
    'UPDATE assignments SET status = $2, started_at = $3, completed_at = $4 WHERE id = $1',
    [assignmentId, assignment.status, assignment.startedAt, assignment.completedAt],
  );

  const planIds = new Map();
  for (const plan of assignment.plans) {
    const { levelLabel: level, filePath } = plan;
    planIds.set(plan, (await addFloorPlan(context, { assignmentId, level, filePath })).id);
  }
  for (const observation of assignment.observations) {
    const links = { assignmentId, templateId, floorPlanId: planIds.get(observation.plan) ?? null };
    await addObservation(context, { inspector, links, observation });
  }
}

/** Fills a migrated, empty database. `context` is `{ pool, mediaStore }`. */
export async function seedDatabase(context, now) {
  const { id: organisationId } = await createOrganisation(context, {
    name: INCOMPLETE_ORGANISATION_NAME,
  });
  const inspector = await addLogin(context, organisationId, INSPECTOR_LOGIN);
  await addLogin(context, organisationId, NEW_INSPECTOR_LOGIN);

  const templateIds = new Map();
  for (const template of TEMPLATES) {
    templateIds.set(template, (await importTemplate(context, { organisationId, template })).id);
  }
  for (const assignment of createSeedAssignments(now)) {
    const templateId = templateIds.get(assignment.template);
    await addAssignment(context, { inspector, templateId, assignment });
  }
  await context.pool.query('UPDATE organisations SET name = $2 WHERE id = $1', [
    organisationId,
    ORGANISATION_NAME,
  ]);
}
