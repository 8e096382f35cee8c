import { randomUUID } from 'node:crypto';
import * as recordJson from '../../../server/src/repositories/recordJson.js';
import { hashPassword } from '../../../server/src/security/passwords.js';
import { storeMedia } from '../../../server/src/services/media.js';
import { createJpegBytes } from '../imageFixtures.js';
import { TEST_PASSWORD } from './connectOverHttp.js';

const RECORD_SQL_BY_TABLE = {
  templates: recordJson.TEMPLATE_JSON_SQL,
  assignments: recordJson.ASSIGNMENT_JSON_SQL,
  floor_plans: recordJson.FLOOR_PLAN_JSON_SQL,
  observations: recordJson.OBSERVATION_JSON_SQL,
  photos: recordJson.PHOTO_JSON_SQL,
};
const passwordHash = await hashPassword(TEST_PASSWORD);

function toColumn(field) {
  if (field === 'values') return 'template_values';
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toSqlLists(fields) {
  const values = Object.values(fields);
  return {
    columns: Object.keys(fields).map(toColumn),
    placeholders: values.map((_, index) => `$${index + 1}`),
    values: values.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value)),
  };
}

/**
 * Creates an organisation, and returns the operations of the in-memory server's `office` for it.
 * Here they are asynchronous, and write plain SQL as an office tool would.
 */
export async function createSqlOffice({ pool, mediaStore }) {
  const organisationId = randomUUID();
  const userIds = [];
  const query = async (sql, parameters) => (await pool.query(sql, parameters)).rows;
  await query("INSERT INTO organisations (id, name) VALUES ($1, 'Test')", [organisationId]);

  async function insertRecord(table, fields) {
    const { columns, placeholders, values } = toSqlLists(fields);
    const sql = `INSERT INTO ${table} (${columns}) VALUES (${placeholders})
      RETURNING ${RECORD_SQL_BY_TABLE[table]} AS record`;
    return (await query(sql, values))[0].record;
  }

  async function updateRecord(table, id, changes) {
    const { columns, placeholders, values } = toSqlLists(changes);
    const sql = `UPDATE ${table} SET (${columns}) = ROW(${placeholders})
      WHERE id = $${values.length + 1} RETURNING ${RECORD_SQL_BY_TABLE[table]} AS record`;
    return (await query(sql, [...values, id]))[0]?.record;
  }

  const deleteRecord = (table, id) => query(`DELETE FROM ${table} WHERE id = $1`, [id]);

  async function listChildRecords(table) {
    const sql = `SELECT ${RECORD_SQL_BY_TABLE[table]} AS record FROM ${table}
      WHERE deleted_at IS NULL
        AND assignment_id IN (SELECT id FROM assignments WHERE organisation_id = $1)
      ORDER BY created_at, id`;
    return (await query(sql, [organisationId])).map(({ record }) => record);
  }

  async function addUser({
    email = `${randomUUID()}@example.com`,
    displayName = 'Demo Inspector',
  } = {}) {
    const [{ id }] = await query(
      `INSERT INTO users (organisation_id, email, display_name, password_hash)
       VALUES ($1, $2, $3, $4) RETURNING id`,
      [organisationId, email, displayName, passwordHash],
    );
    userIds.push(id);
    return { id, email, displayName, organisationId };
  }

  async function addTemplate({ id = randomUUID(), name = 'General inspection', fields = [] } = {}) {
    const sql = 'SELECT coalesce(max(version), 0) + 1 AS version FROM templates WHERE id = $1';
    const [{ version }] = await query(sql, [id]);
    return insertRecord('templates', { id, version, organisationId, name, fields });
  }

  async function addAssignment(fields = {}) {
    return insertRecord('assignments', {
      organisationId,
      assigneeId: userIds[0],
      siteName: 'Harbour Point',
      building: 'Building A',
      templateId: fields.templateId ?? (await addTemplate()).id,
      ...fields,
    });
  }

  function addMedia(directory, content) {
    const file = { organisationId, directory, extension: 'jpg', content };
    return storeMedia({ pool, mediaStore }, file);
  }

  async function addFloorPlan({ imageBytes = createJpegBytes(), ...fields }) {
    const imageKey = fields.imageKey ?? (await addMedia('plans', imageBytes));
    const defaults = { levelLabel: 'Ground floor', imageKey, widthPx: 2000, heightPx: 1500 };
    return insertRecord('floor_plans', { ...defaults, ...fields });
  }

  async function addObservation(fields) {
    const [defaults] = await query(
      `SELECT assignee_id AS "authorId", template_id AS "templateId",
         (SELECT max(version) FROM templates WHERE id = template_id) AS "templateVersion",
         1 + greatest(0,
           (SELECT max(number) FROM observations WHERE assignment_id = $1),
           (SELECT max(number) FROM tombstones WHERE assignment_id = $1)) AS number
       FROM assignments WHERE id = $1`,
      [fields.assignmentId],
    );
    const content = { title: 'Cracked wall tile', severity: 'medium' };
    return insertRecord('observations', { ...defaults, ...content, ...fields });
  }

  async function addPhoto({ imageBytes = createJpegBytes(), ...fields }) {
    const mediaKey = fields.mediaKey ?? (await addMedia('photos', imageBytes));
    return insertRecord('photos', { mediaKey, widthPx: 1536, heightPx: 2048, ...fields });
  }

  const setDeletionRequestStatus = (userId, status) =>
    query('UPDATE deletion_requests SET status = $2 WHERE user_id = $1', [userId, status]);

  async function eraseAccount(userId) {
    await query(
      `UPDATE users SET erased_at = now(), email = NULL, display_name = NULL, password_hash = NULL
       WHERE id = $1`,
      [userId],
    );
    await setDeletionRequestStatus(userId, 'done');
  }

  return {
    addUser,
    addTemplate,
    addAssignment,
    addFloorPlan,
    addObservation,
    addPhoto,
    addMedia,
    updateAssignment: (id, changes) => updateRecord('assignments', id, changes),
    updateObservation: (id, changes) => updateRecord('observations', id, changes),
    deleteAssignment: (id) => deleteRecord('assignments', id),
    deleteFloorPlan: (id) => deleteRecord('floor_plans', id),
    deleteObservation: (id) => deleteRecord('observations', id),
    deletePhoto: (id) => deleteRecord('photos', id),
    setDeletionRequestStatus,
    eraseAccount,
    expireSessions: () =>
      query("UPDATE sessions SET expires_at = '2000-01-01' WHERE user_id = ANY ($1)", [userIds]),
    listObservations: () => listChildRecords('observations'),
    listPhotos: () => listChildRecords('photos'),
  };
}
