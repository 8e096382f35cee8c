import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { NO_PLACEMENT } from '../../src/domain/placement.js';
import { addFieldDefaults } from '../seed/fieldDefaults.js';
import { storeMedia } from './media.js';
import { getNextFreeNumber } from './pushObservations.js';
import { getTimestamp } from './store.js';

const BLANK_PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAABAAAAAMAQAAAABDnAAsAAAADklEQVQI12P4/5+BEAIAroMX6ddQxscAAAAASUVORK5CYII=',
  'base64',
);

function createRecord(fields) {
  const createdAt = getTimestamp();
  return { id: randomUUID(), createdAt, updatedAt: createdAt, deletedAt: null, ...fields };
}

function getLaterTimestamp(previous) {
  return new Date(Math.max(Date.now(), Date.parse(previous) + 1)).toISOString();
}

function updateRecord(table, id, changes) {
  const record = table.get(id);
  return table.put({ ...record, updatedAt: getLaterTimestamp(record.updatedAt), ...changes });
}

const deleteRecord = (table, id) => updateRecord(table, id, { deletedAt: getTimestamp() });
const listLiveRecords = (table) => table.list().filter((record) => !record.deletedAt);

/**
 * What a coordinator does to the shared database. The `add` functions take a record's API fields,
 * supply defaults for the omitted ones, and return the record.
 */
export function createOffice(store) {
  const findLatestTemplate = (id) => store.templates.list().findLast((entry) => entry.id === id);

  function addUser({ id = randomUUID(), email, displayName = 'Demo Inspector' }) {
    const user = { id, email, displayName, organisationId: store.organisationId };
    store.users.set(id, user);
    return user;
  }

  /** With the `id` of an existing template, adds its next version. */
  function addTemplate({ fields = [], ...template } = {}) {
    const version = (findLatestTemplate(template.id)?.version ?? 0) + 1;
    return store.templates.put(
      createRecord({
        name: 'General inspection',
        version,
        fields: fields.map(addFieldDefaults),
        ...template,
      }),
    );
  }

  /** Defaults to the first user, and to a new template without fields. */
  function addAssignment(fields = {}) {
    const assignment = createRecord({
      organisationId: store.organisationId,
      assigneeId: [...store.users.keys()][0],
      siteName: 'Harbour Point',
      building: 'Building A',
      addressText: '',
      description: '',
      dueDate: null,
      templateId: fields.templateId ?? addTemplate().id,
      status: 'planned',
      startedAt: null,
      completedAt: null,
      statusUpdatedAt: getTimestamp(),
      ...fields,
    });
    setAccess(assignment.assigneeId, assignment.id, { isRevoked: false });
    return store.assignments.put(assignment);
  }

  function setAccess(userId, assignmentId, { isRevoked }) {
    store.assignmentAccess.put({ userId, assignmentId, isRevoked });
  }

  /** A new `assigneeId` reassigns it. */
  function updateAssignment(id, changes) {
    const { assigneeId, statusUpdatedAt } = store.assignments.get(id);
    if (changes.assigneeId && changes.assigneeId !== assigneeId) {
      setAccess(assigneeId, id, { isRevoked: true });
      setAccess(changes.assigneeId, id, { isRevoked: false });
    }
    return updateRecord(store.assignments, id, {
      ...(changes.status && { statusUpdatedAt: getLaterTimestamp(statusUpdatedAt) }),
      ...changes,
    });
  }

  function addFloorPlan({ imageBytes = BLANK_PNG_BYTES, ...fields }) {
    return store.floorPlans.put(
      createRecord({
        levelLabel: 'Ground floor',
        imageKey: fields.imageKey ?? storeMedia(store, 'plans', imageBytes),
        widthPx: 2000,
        heightPx: 1500,
        thumbnailKey: null,
        tileGrid: null,
        ...fields,
      }),
    );
  }

  function deleteFloorPlan(id) {
    deleteRecord(store.floorPlans, id);
    for (const observation of store.observations.list()) {
      if (observation.floorPlanId === id)
        store.observations.put({ ...observation, ...NO_PLACEMENT });
    }
  }

  function addObservation(fields) {
    const { assigneeId, templateId } = store.assignments.get(fields.assignmentId);
    return store.observations.put(
      createRecord({
        number: getNextFreeNumber(store, fields.assignmentId),
        authorId: assigneeId,
        title: 'Cracked wall tile',
        severity: 'medium',
        note: '',
        ...NO_PLACEMENT,
        templateId,
        templateVersion: findLatestTemplate(templateId).version,
        values: {},
        ...fields,
      }),
    );
  }

  function addPhoto({ imageBytes = BLANK_PNG_BYTES, ...fields }) {
    return store.photos.put(
      createRecord({
        mediaKey: fields.mediaKey ?? storeMedia(store, 'photos', imageBytes),
        widthPx: 1536,
        heightPx: 2048,
        takenAt: getTimestamp(),
        drawing: null,
        ...fields,
      }),
    );
  }

  function setDeletionRequestStatus(userId, status) {
    for (const request of store.deletionRequests.values()) {
      if (request.userId === userId) Object.assign(request, { status, updatedAt: getTimestamp() });
    }
  }

  function eraseAccount(userId) {
    store.users.get(userId).isErased = true;
    setDeletionRequestStatus(userId, 'done');
  }

  return {
    addUser,
    addTemplate,
    addAssignment,
    addFloorPlan,
    addObservation,
    addPhoto,
    addMedia: (directory, bytes) => storeMedia(store, directory, bytes),
    updateAssignment,
    updateObservation: (id, changes) => updateRecord(store.observations, id, changes),
    deleteAssignment: (id) => deleteRecord(store.assignments, id),
    deleteFloorPlan,
    deleteObservation: (id) => deleteRecord(store.observations, id),
    deletePhoto: (id) => deleteRecord(store.photos, id),
    setDeletionRequestStatus,
    eraseAccount,
    expireSessions: () => store.sessions.forEach((session) => (session.expiresAtMs = 0)),
    getAssignment: (id) => store.assignments.get(id),
    listObservations: () => listLiveRecords(store.observations),
    listPhotos: () =>
      listLiveRecords(store.photos).filter(
        (photo) => !store.observations.get(photo.observationId).deletedAt,
      ),
    listMediaKeys: () => [...store.media.keys()],
    listDeletionRequests: () => [...store.deletionRequests.values()],
    countSessions: () => store.sessions.size,
  };
}
