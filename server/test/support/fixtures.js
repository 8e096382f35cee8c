import { randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { generateSecret, hashSecret } from '../../src/security/secrets.js';
import { storeMedia } from '../../src/services/media.js';

export const CREATED_AT = '2026-03-01T10:00:00.000Z';

export const addMilliseconds = (timestamp, milliseconds) =>
  new Date(Date.parse(timestamp) + milliseconds).toISOString();

/** Returns a JPEG with unique content. */
export function createJpeg({ edgePx = 64, progressive = false } = {}) {
  const noise = { type: 'gaussian', mean: randomInt(64, 192), sigma: 40 };
  return sharp({ create: { width: edgePx, height: edgePx, channels: 3, noise } })
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg({ progressive })
    .toBuffer();
}

/** Inserts a row with plain SQL, as an office tool would, and returns it. */
export async function insertRow(database, table, columns) {
  const names = Object.keys(columns);
  const { rows } = await database.query(
    `INSERT INTO ${table} (${names}) VALUES (${names.map((_, index) => `$${index + 1}`)}) RETURNING *`,
    Object.values(columns),
  );
  return rows[0];
}

export async function createToken(database, userId) {
  const token = generateSecret();
  const expiresAt = new Date(Date.now() + 86_400_000);
  const columns = { token_hash: hashSecret(token), user_id: userId, expires_at: expiresAt };
  await insertRow(database, 'sessions', columns);
  return token;
}

/** Creates a signed-in user, in a new organisation unless `organisationId` is given. */
export async function createTestUser(database, { organisationId, passwordHash } = {}) {
  organisationId ??= (await insertRow(database, 'organisations', { name: 'Demo Office' })).id;
  const { id, email } = await insertRow(database, 'users', {
    organisation_id: organisationId,
    email: `inspector-${randomUUID()}@example.com`,
    display_name: 'Demo Inspector',
    password_hash: passwordHash,
  });
  return { id, email, organisationId, token: await createToken(database, id) };
}

/** Creates an assignment of `user` with its own template and one floor plan. */
export async function createTestAssignment({ pool, mediaStore }, user) {
  const { organisationId } = user;
  const template = await insertRow(pool, 'templates', {
    organisation_id: organisationId,
    name: 'Fire safety',
    fields: JSON.stringify([{ key: 'room', label: 'Room', type: 'text' }]),
  });
  const { id } = await insertRow(pool, 'assignments', {
    organisation_id: organisationId,
    assignee_id: user.id,
    template_id: template.id,
    site_name: 'Harbour Point Offices',
    due_date: '2026-03-23',
    status_updated_at: CREATED_AT,
  });
  const file = {
    organisationId,
    directory: 'plans',
    extension: 'jpg',
    content: await createJpeg(),
  };
  const imageKey = await storeMedia({ pool, mediaStore }, file);
  const plan = await insertRow(pool, 'floor_plans', {
    assignment_id: id,
    level_label: 'Level 1',
    image_key: imageKey,
    width_px: 64,
    height_px: 64,
  });
  return { id, templateId: template.id, floorPlanId: plan.id, imageKey };
}

export const buildObservation = (assignment, overrides) => ({
  id: randomUUID(),
  assignmentId: assignment.id,
  number: 1,
  floorPlanId: assignment.floorPlanId,
  title: 'Fire door does not close',
  severity: 'high',
  note: '',
  pinX: 0.25,
  pinY: 0.5,
  drawing: null,
  templateId: assignment.templateId,
  templateVersion: 1,
  values: { room: 'Corridor' },
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  deletedAt: null,
  ...overrides,
});

export const buildObservations = (assignment, count, firstNumber = 1) =>
  Array.from({ length: count }, (_, index) =>
    buildObservation(assignment, { number: firstNumber + index }),
  );

export const buildPhoto = (observation, mediaKey, overrides) => ({
  id: randomUUID(),
  observationId: observation.id,
  mediaKey,
  widthPx: 64,
  heightPx: 64,
  takenAt: CREATED_AT,
  drawing: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  deletedAt: null,
  ...overrides,
});

export const buildStatusChange = (assignment, overrides) => ({
  id: assignment.id,
  status: 'in_progress',
  startedAt: CREATED_AT,
  completedAt: null,
  statusUpdatedAt: addMilliseconds(CREATED_AT, 1000),
  ...overrides,
});

export const buildRectangle = () => ({
  kind: 'rect',
  color: '#DC2626',
  points: [
    [0.1, 0.2],
    [0.3, 0.4],
  ],
});

/** Returns the record as a phone holds it after an edit. */
export const editRecord = (record, changes) => ({
  ...record,
  updatedAt: addMilliseconds(record.updatedAt, 1),
  ...changes,
});

export const deleteRecord = (record) => editRecord(record, { deletedAt: record.updatedAt });
