import { randomUUID } from 'node:crypto';

/** Records by key. Every write takes the next value of the store's change clock. */
function createTable(advanceClock, getKey = (record) => record.id) {
  const records = new Map();
  const changeTimes = new Map();

  return {
    get: (key) => records.get(key),
    list: () => [...records.values()],
    getChangedAtMs: (record) => changeTimes.get(getKey(record)),
    put(record) {
      records.set(getKey(record), record);
      changeTimes.set(getKey(record), advanceClock());
      return record;
    },
  };
}

const getAccessKey = ({ userId, assignmentId }) => `${userId}/${assignmentId}`;
export const getTemplateKey = ({ id, version }) => `${id}/${version}`;
export const getTimestamp = () => new Date().toISOString();

/** The server's data. A deleted record stays, with `deletedAt` set. */
export function createStore() {
  let clockMs = Date.now();
  const advanceClock = () => (clockMs = Math.max(clockMs + 1, Date.now()));

  return {
    getClockMs: () => clockMs,
    databaseEpoch: randomUUID(),
    organisationId: randomUUID(),
    users: new Map(),
    signInCodes: new Map(),
    sessions: new Map(),
    media: new Map(),
    deletionRequests: new Map(),
    /** Numbers that the 409 switch declared taken, by the id of the refused observation. */
    reservedNumbers: new Map(),
    templates: createTable(advanceClock, getTemplateKey),
    assignments: createTable(advanceClock),
    assignmentAccess: createTable(advanceClock, getAccessKey),
    floorPlans: createTable(advanceClock),
    observations: createTable(advanceClock),
    photos: createTable(advanceClock),
  };
}

/** Returns `{ isRevoked }`, or undefined if the assignment was never given to the user. */
export function findAccess(store, user, assignmentId) {
  return store.assignmentAccess.get(getAccessKey({ userId: user.id, assignmentId }));
}

export function canRead(store, user, assignmentId) {
  const isAssignee = findAccess(store, user, assignmentId)?.isRevoked === false;
  return isAssignee && !store.assignments.get(assignmentId).deletedAt;
}
