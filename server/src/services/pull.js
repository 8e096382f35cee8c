import { findSchemaViolation } from '../apiSchemas.js';
import { ApiError } from '../errors.js';
import { selectChildChanges, selectParentChanges } from '../repositories/changes.js';

// Small enough that the assignment list appears at once, and large enough that a routine sync
// needs no second request.
const FIRST_PAGE_SIZE = 100;
const CHILD_COLLECTIONS = ['observations', 'photos', 'deletions'];
const COLLECTIONS = ['templates', 'assignments', 'floorPlans', ...CHILD_COLLECTIONS];

const encodeCursor = (cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url');

function decodeCursor(text) {
  const error = new ApiError('invalid_request', 'cursor is not a nextCursor of this server.');
  let cursor;
  try {
    cursor = JSON.parse(Buffer.from(text, 'base64url'));
  } catch {
    throw error;
  }
  if (findSchemaViolation('PullCursor', cursor)) throw error;
  return cursor;
}

/**
 * Reads up to `pageSize` child records from `cursor` on. All are bounded by cursor.pulledAt: a
 * record that changes during the pull gets a later changed_at and is left to the next pull.
 */
async function readChildren(pool, user, cursor, pageSize) {
  const { since, pulledAt, databaseEpoch } = cursor;
  const page = { pulledAt, databaseEpoch, nextCursor: null };
  let limit = pageSize;
  for (const collection of CHILD_COLLECTIONS.slice(CHILD_COLLECTIONS.indexOf(cursor.collection))) {
    const position = collection === cursor.collection ? cursor.position : null;
    const query = { user, since, pulledAt, position, limit };
    const { records, nextPosition } = await selectChildChanges(pool, collection, query);
    page[collection] = records;
    limit -= records.length;
    if (nextPosition) {
      const nextCursor = { since, pulledAt, databaseEpoch, collection, position: nextPosition };
      return { ...page, nextCursor: encodeCursor(nextCursor) };
    }
  }
  return page;
}

async function readFirstPage(pool, user, since, pageSize) {
  const parents = await selectParentChanges(pool, { user, since });
  const { pulledAt, databaseEpoch } = parents;
  const cursor = { since, pulledAt, databaseEpoch, collection: CHILD_COLLECTIONS[0] };
  const children = await readChildren(pool, user, cursor, Math.min(pageSize, FIRST_PAGE_SIZE));
  const deletions = [...parents.deletions, ...(children.deletions ?? [])];
  return { ...parents, ...children, deletions };
}

/** The records are JSON texts from PostgreSQL, which are joined without being parsed. */
function serializePage(page) {
  const members = [
    ...['pulledAt', 'databaseEpoch', 'nextCursor'].map(
      (name) => `"${name}":${JSON.stringify(page[name])}`,
    ),
    ...COLLECTIONS.map((name) => `"${name}":[${(page[name] ?? []).join(',')}]`),
  ];
  return `{${members.join(',')}}`;
}

/** Returns one PullPage as JSON text. */
export async function pullChanges({ pool }, user, { since = null, cursor, pageSize }) {
  const page = cursor
    ? await readChildren(pool, user, decodeCursor(cursor), pageSize)
    : await readFirstPage(pool, user, since, pageSize);
  return serializePage(page);
}
