import { Buffer } from 'node:buffer';
import { ApiError, createJsonResponse } from './responses.js';
import { canRead, findAccess } from './store.js';

const DEFAULT_PAGE_SIZE = 5000;
const FIRST_PAGE_SIZE = 100;
const PARENT_TYPES = ['template', 'assignment', 'floorPlan'];
const CHILD_TYPES = ['observation', 'photo'];

const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw new ApiError(400, 'invalid_request', 'cursor must be the nextCursor of a previous page');
  }
}

function createInitialPosition(store, since) {
  const sinceMs = since === undefined ? 0 : Date.parse(since);
  if (Number.isNaN(sinceMs)) {
    throw new ApiError(400, 'invalid_request', `since must be a timestamp, received ${since}`);
  }
  return { sinceMs, pulledAtMs: store.getClockMs(), offset: 0 };
}

function getAssignmentId(store, type, record) {
  if (type === 'assignment') return record.id;
  if (type === 'photo') return store.observations.get(record.observationId).assignmentId;
  return record.assignmentId;
}

/** Returns the record's change as `user` sees it, or null when they cannot read it. */
function describeChange(store, user, type, record) {
  const changedAtMs = store[`${type}s`].getChangedAtMs(record);
  const change = { type, record, changedAtMs, deletionReason: record.deletedAt && 'deleted' };
  if (type === 'template') return change;
  if (type === 'photo' && store.observations.get(record.observationId).deletedAt) return null;

  const assignmentId = getAssignmentId(store, type, record);
  const access = findAccess(store, user, assignmentId);
  if (!access || (type !== 'assignment' && !canRead(store, user, assignmentId))) return null;

  // A change of access counts as a change of the assignment and of all its children.
  const accessChangedAtMs = store.assignmentAccess.getChangedAtMs(access);
  return {
    ...change,
    changedAtMs: Math.max(changedAtMs, accessChangedAtMs),
    deletionReason: change.deletionReason ?? (access.isRevoked ? 'unassigned' : null),
  };
}

function listChanges(store, user, types, { sinceMs, pulledAtMs }) {
  return types.flatMap((type) =>
    store[`${type}s`]
      .list()
      .map((record) => describeChange(store, user, type, record))
      .filter((change) => change?.changedAtMs > sinceMs && change.changedAtMs <= pulledAtMs)
      .sort((first, second) => second.changedAtMs - first.changedAtMs),
  );
}

function groupChanges(changes) {
  const groups = Object.fromEntries(
    [...PARENT_TYPES, ...CHILD_TYPES, 'deletion'].map((type) => [`${type}s`, []]),
  );
  for (const { type, record, deletionReason } of changes) {
    if (deletionReason) groups.deletions.push({ type, id: record.id, reason: deletionReason });
    else groups[`${type}s`].push(record);
  }
  return groups;
}

/** Later pages come from a snapshot, so a write between two pages cannot shift the offsets. */
export function pullChanges({ store, user, session, query }) {
  const isFirstPage = query.cursor === undefined;
  const position = isFirstPage
    ? createInitialPosition(store, query.since)
    : decodeCursor(query.cursor);
  const snapshotKey = `${position.sinceMs}/${position.pulledAtMs}`;
  session.pullSnapshots ??= {};
  session.pullSnapshots[snapshotKey] ??= listChanges(store, user, CHILD_TYPES, position);
  const children = session.pullSnapshots[snapshotKey];

  const pageSize = Number(query.pageSize ?? DEFAULT_PAGE_SIZE);
  const endOffset = position.offset + Math.min(pageSize, isFirstPage ? FIRST_PAGE_SIZE : Infinity);
  const parents = isFirstPage ? listChanges(store, user, PARENT_TYPES, position) : [];
  return createJsonResponse({
    ...groupChanges([...parents, ...children.slice(position.offset, endOffset)]),
    pulledAt: new Date(position.pulledAtMs).toISOString(),
    nextCursor:
      endOffset < children.length ? encodeCursor({ ...position, offset: endOffset }) : null,
    databaseEpoch: store.databaseEpoch,
  });
}
