import { discardDraft } from '../database/drafts.js';
import { addSyncedObservation, createSignedInFixture } from '../../test/support/syncFixture.js';

async function createFixture() {
  const fixture = await createSignedInFixture();
  const assignTo = ({ id }) =>
    fixture.office.updateAssignment(fixture.assignment.id, { assigneeId: id });
  return { ...fixture, assignTo };
}

test('pushes the work of a former assignee, then removes the assignment', async () => {
  const { app, assignment, assignTo, device, office, otherUser } = await createFixture();
  await app.addPhoto((await app.createObservation(assignment)).id);
  assignTo(otherUser);

  await app.syncAll();

  expect(office.listPhotos()).toHaveLength(1);
  expect(await app.listRows('assignments')).toEqual([]);
  expect(await app.listRows('observations')).toEqual([]);
  expect(device.disk.listPaths()).toEqual([]);
});

test('keeps an unassigned assignment until its draft is discarded', async () => {
  const { app, assignment, assignTo, otherUser } = await createFixture();
  const draftId = await app.createDraft(assignment);
  assignTo(otherUser);

  await app.syncAll();
  expect(await app.listRows('assignments')).toMatchObject([{ isUnassigned: true }]);

  await discardDraft(app.database, draftId);
  await app.syncAll();
  expect(await app.listRows('assignments')).toEqual([]);
});

test('keeps an unassigned assignment while one of its photos cannot be uploaded', async () => {
  const { app, assignment, assignTo, otherUser, switches } = await createFixture();
  await app.addPhoto((await app.createObservation(assignment)).id);
  switches.addFault('serverError', { path: '/media' });
  assignTo(otherUser);

  await app.syncAll();

  expect(await app.listRows('assignments')).toHaveLength(1);
});

test("reports a former assignee's status change instead of retrying it", async () => {
  const { app, assignment, assignTo, otherUser } = await createFixture();
  await app.updateStatus(assignment.id, 'completed');
  assignTo(otherUser);

  await app.syncAll();

  expect(await app.listRows('assignments')).toEqual([]);
  expect(await app.listRows('notifications')).toMatchObject([
    { type: 'statusDiscarded', details: { status: 'completed' } },
  ]);
});

test("releases the assignment when a former assignee deletes an edit of another's work", async () => {
  const fixture = await createFixture();
  const { app, assignTo, office, otherUser } = fixture;
  const { id } = await addSyncedObservation(fixture, { authorId: otherUser.id });
  await app.updateObservation(id, { title: 'Phone' });
  assignTo(otherUser);
  await app.syncAll();

  await app.deleteObservation(id);
  await app.syncAll();

  expect(await app.listRows('assignments')).toEqual([]);
  expect(office.listObservations()).toHaveLength(1);
});

test('receives all children of an assignment that is given back', async () => {
  const fixture = await createFixture();
  const { app, assignTo, otherUser, user } = fixture;
  await addSyncedObservation(fixture);
  assignTo(otherUser);
  await app.syncAll();

  assignTo(user);
  await app.syncAll();

  expect(await app.listRows('observations')).toHaveLength(1);
});

test('applies the deletions that an assignment missed while it was kept for a draft', async () => {
  const fixture = await createFixture();
  const { app, assignment, assignTo, office, otherUser, user } = fixture;
  const observation = await addSyncedObservation(fixture);
  await app.createDraft(assignment);
  assignTo(otherUser);
  office.deleteObservation(observation.id);
  await app.syncAll();

  assignTo(user);
  await app.syncAll();

  expect(await app.listRows('assignments')).toMatchObject([{ isUnassigned: false }]);
  expect(await app.listRows('observations')).toEqual([]);
});
