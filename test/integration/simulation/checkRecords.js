import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

const COMPARED_COLUMNS = {
  assignments: 'id description status started_at completed_at status_updated_at',
  floor_plans: 'id image_key',
  observations: 'id number title author_id floor_plan_id pin_x pin_y updated_at deleted_at',
  photos: 'id observation_id media_key drawing updated_at deleted_at',
};

function normalizeRows(table, rows) {
  function getValue(row, column) {
    if (`${column}_json` in row) return JSON.parse(row[`${column}_json`]);
    return row[column] instanceof Date ? row[column].toISOString() : row[column];
  }
  const columns = COMPARED_COLUMNS[table].split(' ');
  return rows
    .map((row) => Object.fromEntries(columns.map((column) => [column, getValue(row, column)])))
    .sort((first, second) => first.id.localeCompare(second.id));
}

/** The phone holds exactly the live records of its user's assignments. */
export function checkAgreement(phone, serverState) {
  const assignmentIds = serverState.assignments
    .filter((assignment) => assignment.assignee_id === phone.user.id)
    .map(({ id }) => id);
  for (const table of Object.keys(COMPARED_COLUMNS)) {
    const expectedRows = serverState[table].filter((row) =>
      assignmentIds.includes(row.assignment_id ?? row.id),
    );
    const actual = normalizeRows(table, phone.device.sqlite.selectAll(`SELECT * FROM ${table}`));
    const expected = normalizeRows(table, expectedRows);
    assert.deepEqual(actual, expected, `Diverged: ${table} of ${phone.name}`);
  }
}

/** Every file that a row names exists, and the plans of open assignments are downloaded. */
export function checkLocalFiles({ name, device }) {
  const rows = device.sqlite.selectAll(
    `SELECT local_path FROM photos WHERE local_path IS NOT NULL
     UNION ALL
     SELECT local_path FROM floor_plans JOIN assignments ON assignments.id = assignment_id
     WHERE status <> 'completed' OR local_path IS NOT NULL`,
  );
  for (const { local_path: path } of rows) {
    assert.notEqual(device.disk.listPaths(path).length, 0, `Missing file: ${path} of ${name}`);
  }
}

/** No number ever named two observations, and no edit was ever stored under two ids. */
export function checkUniqueness({ observationVersions }) {
  const idsByKey = new Map();
  for (const { id, assignment_id: assignmentId, number, title } of observationVersions) {
    for (const key of [`number ${number} of ${assignmentId}`, title]) {
      assert.equal(idsByKey.get(key) ?? id, id, `Duplicated: ${key}`);
      idsByKey.set(key, id);
    }
  }
}

/** Each stored photo is one that a phone took, and its file has the bytes that were captured. */
export async function checkStoredPhotos({ ledger, server }, { photos }) {
  for (const { id, media_key: mediaKey } of photos) {
    const edit = ledger.edits.find(({ type, photoId }) => type === 'photo' && photoId === id);
    assert.ok(edit, `Duplicated: photo ${id}`);
    const content = await readFile(server.mediaStore.getPath(mediaKey));
    assert.ok(content.equals(edit.bytes), `Corrupted: photo ${id}`);
  }
}
