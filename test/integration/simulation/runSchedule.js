import assert from 'node:assert/strict';
import { checkEdits } from './checkEdits.js';
import {
  checkAgreement,
  checkLocalFiles,
  checkStoredPhotos,
  checkUniqueness,
} from './checkRecords.js';
import { createLedger } from './createLedger.js';
import { createPhone } from './createPhone.js';
import { FAULT_STEPS } from './faultSteps.js';
import { deleteObservation, deletePhoto, INSPECTOR_STEPS } from './inspectorSteps.js';
import { addAssignment, OFFICE_STEPS } from './officeSteps.js';
import { PHONE_COUNT } from './schedules.js';
import { readServerState } from './serverHistory.js';

const STEPS = { ...INSPECTOR_STEPS, ...OFFICE_STEPS, ...FAULT_STEPS };

/** A new organisation. The first user has two phones and two assignments, the second one of each. */
async function createWorld(server) {
  const office = await server.createOffice();
  const users = [await office.addUser(), await office.addUser()];
  const world = {
    server,
    office,
    users,
    phones: [],
    template: await office.addTemplate(),
    ledger: createLedger(),
    query: async (sql, parameters) => (await server.pool.query(sql, parameters)).rows,
  };
  for (let index = 0; index < PHONE_COUNT; index += 1) {
    const user = users[Math.floor(index / 2)];
    await addAssignment(world, user.id);
    world.phones.push(await createPhone({ server, user, name: `phone ${index}` }));
  }
  await FAULT_STEPS.finishAllSyncs(world);
  return world;
}

/** Reconnects without a tap on "Sync now". Signing in again is the only action that is allowed. */
async function reconnect(phone) {
  await phone.finishRequests();
  phone.device.setOnline(false);
  phone.device.setOnline(true);
  await phone.finishRequests();
  if (phone.app.session.getState().isExpired) await FAULT_STEPS.finishSync({ phone });
}

/**
 * Only a former assignee's change to another author's work may stay failed. The Sync screen shows
 * the reason, and the inspector gives the change up by deleting the record.
 */
async function discardFailedRecords(world, phone) {
  const failedRecords = await phone.app.database.selectAll(
    `SELECT failed.*, o.assignment_id, o.author_id, a.is_unassigned FROM (
       SELECT id AS observation_id, NULL AS photo_id, sync_error FROM observations
       WHERE sync_state = 'error'
       UNION ALL SELECT observation_id, id, sync_error FROM photos WHERE sync_state = 'error') failed
     JOIN observations o ON o.id = observation_id JOIN assignments a ON a.id = o.assignment_id`,
  );
  for (const record of failedRecords) {
    const { assignmentId, observationId, photoId, syncError } = record;
    const photoEdit = world.ledger.edits.find((edit) => photoId && edit.photoId === photoId);
    const authorIds = [record.authorId, photoEdit?.writer.user.id ?? record.authorId];
    const isOthersWork = authorIds.some((authorId) => authorId !== phone.user.id);
    assert.ok(record.isUnassigned && isOthersWork, `Stuck on ${phone.name}: ${syncError}`);
    if (photoId) await deletePhoto({ ...world, phone }, { assignmentId, observationId, photoId });
    else await deleteObservation({ ...world, phone }, { assignmentId, observationId });
  }
  if (failedRecords.length > 0) await reconnect(phone);
}

/** The faults stop. Each phone sends its work, and then pulls the work of the others. */
async function recover(world) {
  for (const phone of world.phones) {
    while ((await phone.app.countUnsyncedWork()).draftCount > 0) {
      await INSPECTOR_STEPS.saveDraft({ ...world, phone }, { target: 0 });
    }
    await reconnect(phone);
    await discardFailedRecords(world, phone);
    while (phone.network.countLateRequests() > 0) await phone.network.deliverLateRequest(0);
  }
  for (const phone of world.phones) await reconnect(phone);
}

async function checkWorld(world) {
  const serverState = await readServerState(world);
  for (const phone of world.phones) {
    const unsyncedWork = Object.entries(await phone.app.countUnsyncedWork());
    const remainingWork = unsyncedWork.filter(([, count]) => count > 0);
    assert.deepEqual(remainingWork, [], `Stuck on ${phone.name}: ${remainingWork}`);
    assert.equal(phone.app.sync.getState().failure, null, `Stuck on ${phone.name}: sync fails`);
  }
  const editCounts = await checkEdits(world, serverState);
  checkUniqueness(serverState);
  await checkStoredPhotos(world, serverState);
  for (const phone of world.phones) {
    checkAgreement(phone, serverState);
    checkLocalFiles(phone);
  }
  return editCounts;
}

/** Throws if the schedule breaks a guarantee. Resolves to the count of edits by their outcome. */
export async function runSchedule(server, steps) {
  const world = await createWorld(server);
  try {
    for (const step of steps) {
      const phone = world.phones[step.phone];
      await STEPS[step.type]({ ...world, phone }, step);
      await phone?.runUntilBlocked();
    }
    await recover(world);
    return await checkWorld(world);
  } finally {
    for (const phone of world.phones) phone.dispose();
  }
}
