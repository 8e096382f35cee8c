import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  deleteAssignment,
  getAssignmentDetails,
  listAssignments,
  updateAssignment,
} from '../../src/services/office/assignments.js';
import { addFloorPlan, deleteFloorPlan } from '../../src/services/office/floorPlans.js';
import { deleteObservation, listRevisions } from '../../src/services/office/observations.js';
import { disableUser } from '../../src/services/office/users.js';
import { readDimensions, writeTemporaryFile } from './support/files.js';
import { setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();

const getDetails = ({ context, assignmentId }) => getAssignmentDetails(context, { assignmentId });

describe('createAssignment', () => {
  it.each([
    [{ dueDate: '23/03/2027' }, '--due-date must be a date as YYYY-MM-DD, received "23/03/2027"'],
    [{ dueDate: '2027-02-30' }, '--due-date must be a date as YYYY-MM-DD'],
    [{ site: 'x'.repeat(121) }, 'site must be at most 120 characters, received 121'],
    [{ assigneeEmail: 'nobody@example.com' }, 'No user has the email nobody@example.com'],
  ])('names the cause for %j', async (overrides, expectedMessage) => {
    await expect((await createOffice()).addAssignment(overrides)).rejects.toThrow(expectedMessage);
  });

  it("refuses another organisation's template", async () => {
    const [office, { templateId }] = [await createOffice(), await createOffice()];
    await expect(office.addAssignment({ templateId })).rejects.toThrow('another organisation');
  });

  it('refuses a disabled assignee', async () => {
    const office = await createOffice();
    await disableUser(office.context, office.user);
    await expect(office.addAssignment()).rejects.toThrow('is disabled');
  });
});

describe('updateAssignment', () => {
  it('changes only the given properties', async () => {
    const office = await createOffice();
    const { id: assignmentId, ...before } = await office.addAssignment({ dueDate: '2027-03-23' });
    await updateAssignment(office.context, { assignmentId, building: 'Annex' });
    const after = await getAssignmentDetails(office.context, { assignmentId });
    expect(after).toMatchObject({ ...before, building: 'Annex' });
  });

  it('gives the assignment to a colleague', async () => {
    const office = await createOffice();
    const { context, assignmentId } = office;
    const colleague = await office.addUser();
    await updateAssignment(context, { assignmentId, assigneeEmail: colleague.email });
    expect(await getDetails(office)).toMatchObject({ assigneeId: colleague.id });
  });

  it('refuses an assignee of another organisation', async () => {
    const { context, assignmentId } = await createOffice();
    const assigneeEmail = (await createOffice()).user.email;
    await expect(updateAssignment(context, { assignmentId, assigneeEmail })).rejects.toThrow(
      'another organisation',
    );
  });

  it('refuses a call without changes', async () => {
    const { context, assignmentId } = await createOffice();
    await expect(updateAssignment(context, { assignmentId })).rejects.toThrow('at least one');
  });
});

describe('listAssignments', () => {
  it('filters by status', async () => {
    const office = await createOffice();
    const { context, organisationId } = office;
    const { id } = await office.addAssignment();
    await office.query("UPDATE assignments SET status = 'completed' WHERE id = $1", id);
    const assignments = await listAssignments(context, { organisationId, status: 'completed' });
    expect(assignments).toMatchObject([{ id }]);
  });

  it('filters by assignee', async () => {
    const office = await createOffice();
    const assigneeEmail = (await office.addUser()).email;
    const { id } = await office.addAssignment({ assigneeEmail });
    expect(await listAssignments(office.context, { assigneeEmail })).toMatchObject([{ id }]);
  });

  it('leaves out a deleted assignment', async () => {
    const { context, organisationId, assignmentId } = await createOffice();
    await deleteAssignment(context, { assignmentId });
    expect(await listAssignments(context, { organisationId })).toEqual([]);
  });
});

describe('floor plans', () => {
  it('stores the tiles of a large sheet in row-major order', async () => {
    const office = await createOffice();
    const { tileGrid } = await office.addPlan({ width: 4100, height: 1030 });
    const tilePaths = [4, 5].map((index) =>
      office.context.mediaStore.getPath(tileGrid.keys[index]),
    );
    expect(await Promise.all(tilePaths.map(readDimensions))).toEqual([
      [4, 1024],
      [1024, 6],
    ]);
  });

  it('stores nothing for a refused file', async () => {
    const { context, assignmentId, mediaDirectory } = await createOffice();
    const filePath = await writeTemporaryFile('plan.png', 'not an image');
    const input = { assignmentId, level: 'Level 1', filePath };
    await expect(addFloorPlan(context, input)).rejects.toThrow('PNG, JPEG or PDF');
    expect(await readdir(mediaDirectory)).toEqual([]);
  });

  it("keeps a deleted plan's observations, without a position", async () => {
    const office = await createOffice();
    const { id: floorPlanId } = await office.addPlan();
    await office.addObservation({ floor_plan_id: floorPlanId, pin_x: 0.5, pin_y: 0.5 });
    await deleteFloorPlan(office.context, { floorPlanId });
    expect(await getDetails(office)).toMatchObject({
      floorPlans: [],
      observations: [{ floorPlanId: null }],
    });
  });
});

describe('observations', () => {
  it('refuses to delete an observation twice', async () => {
    const office = await createOffice();
    const input = { observationId: (await office.addObservation()).id };
    await deleteObservation(office.context, input);
    await expect(deleteObservation(office.context, input)).rejects.toThrow('No observation');
  });

  it('lists the earlier versions of a deleted observation, oldest first', async () => {
    const office = await createOffice();
    const { id: observationId } = await office.addObservation({ note: 'first' });
    await office.query("UPDATE observations SET note = 'second' WHERE id = $1", observationId);
    await deleteObservation(office.context, { observationId });
    const revisions = await listRevisions(office.context, { observationId });
    expect(revisions.map(({ note }) => note)).toEqual(['first', 'second']);
  });

  it('lists no revisions for an unchanged observation', async () => {
    const office = await createOffice();
    const { id: observationId } = await office.addObservation();
    expect(await listRevisions(office.context, { observationId })).toEqual([]);
  });
});
