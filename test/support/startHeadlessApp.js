import { updateAssignmentStatus } from '../../src/database/assignments.js';
import { saveDraft } from '../../src/database/drafts.js';
import * as observations from '../../src/database/observations.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import * as photos from '../../src/database/photos.js';
import { countUnsyncedWork } from '../../src/database/sync/unsyncedWork.js';
import { getLatestTemplate } from '../../src/database/templates.js';
import { NO_PLACEMENT } from '../../src/domain/placement.js';
import { startSession } from '../../src/session/startSession.js';
import { createJpegBytes } from './imageFixtures.js';

const DEFAULT_CONTENT = {
  title: 'Blocked fire exit',
  severity: 'medium',
  note: '',
  ...NO_PLACEMENT,
  values: {},
};

/** Resolves as soon as `predicate(store.getState())` holds. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** The inspector's edits, through the app's database modules. None of them requests a sync. */
function createEditActions(device, { database, session }) {
  const { createUuid, getNowMs } = device.services;

  async function createObservation(assignment, { id = createUuid(), ...content } = {}) {
    const template = await getLatestTemplate(database, assignment.templateId);
    return observations.createObservation(database, {
      id,
      assignmentId: assignment.id,
      authorId: session.getState().user.id,
      content: {
        ...DEFAULT_CONTENT,
        templateId: template.id,
        templateVersion: template.version,
        ...content,
      },
      nowMs: getNowMs(),
    });
  }

  async function updateObservation(id, changes) {
    const content = { ...(await observations.getObservation(database, id)), ...changes };
    return observations.updateObservation(database, { id, content, nowMs: getNowMs() });
  }

  async function createDraft(assignment, observationId = createUuid()) {
    await saveDraft(database, {
      observationId,
      assignmentId: assignment.id,
      isNew: !(await observations.getObservation(database, observationId)),
      content: DEFAULT_CONTENT,
      nowMs: getNowMs(),
    });
    return observationId;
  }

  /** Resolves to the photo, or to null if its observation is gone. */
  async function addPhoto(observationId, { bytes = createJpegBytes(), ...fields } = {}) {
    const id = createUuid();
    const localPath = `photos/${id}.jpg`;
    device.disk.write(localPath, { bytes });
    const isStored = await photos.createPhoto(database, {
      id,
      observationId,
      localPath,
      widthPx: 1536,
      heightPx: 2048,
      isProcessing: false,
      ...fields,
      nowMs: getNowMs(),
    });
    if (!isStored) device.disk.remove(localPath);
    return photos.getPhoto(database, id);
  }

  return {
    createObservation,
    updateObservation,
    createDraft,
    addPhoto,
    deleteObservation: (id) => observations.deleteObservation(database, { id, nowMs: getNowMs() }),
    updatePhotoDrawing: (id, drawing) =>
      photos.updatePhotoDrawing(database, { id, drawing, nowMs: getNowMs() }),
    deletePhoto: (id) => photos.deletePhoto(database, { id, nowMs: getNowMs() }),
    updateStatus: (assignmentId, status) =>
      updateAssignmentStatus(database, { assignmentId, status, nowMs: getNowMs() }),
  };
}

/** One launch of the app without its screens: the real database, session and sync engine. */
export async function startHeadlessApp(device) {
  const { services } = device;
  const database = await openDatabase(await services.openSqlite());
  const { session, sync, stop } = await startSession({ services, database });
  const waitUntilIdle = () => waitForState(sync, ({ isSyncing }) => !isSyncing);

  return {
    database,
    session,
    sync,
    stop,
    waitUntilIdle,
    ...createEditActions(device, { database, session }),
    countUnsyncedWork: () => countUnsyncedWork(database),
    getRow: (table, id) => database.selectFirst(`SELECT * FROM ${table} WHERE id = $id`, { id }),
    listRows: (table) => database.selectAll(`SELECT * FROM ${table} ORDER BY rowid`),
    async signIn() {
      await session.signIn();
      await waitUntilIdle();
    },
    /** "Sync now", including the file transfers. */
    async syncAll() {
      await sync.syncNow();
      await waitUntilIdle();
    },
  };
}
