import { writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { updateAssignment } from '../../src/services/office/assignments.js';
import { deleteObservation } from '../../src/services/office/observations.js';
import { importTemplate } from '../../src/services/office/templates.js';
import { exportPdf } from './support/exports.js';
import { setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();

describe('the first page', () => {
  it('names the site, the inspector and the status', async () => {
    const { pageTexts } = await exportPdf(await createOffice());
    expect(pageTexts[0]).toMatch(/Planned Harbour Point Building B .*Inspector Demo Inspector/);
  });

  it('counts the observations by severity', async () => {
    const office = await createOffice();
    for (const severity of ['high', 'low', 'low']) await office.addObservation({ severity });
    const { pageTexts } = await exportPdf(office);
    expect(pageTexts[0]).toContain('3 Observations 1 High 0 Medium 2 Low');
  });

  it('gives the page of each observation', async () => {
    const office = await createOffice();
    const plan = await office.addPlan();
    await office.addObservation({ floor_plan_id: plan.id, pin_x: 0.5, pin_y: 0.5 });
    const { pageTexts } = await exportPdf(office);
    expect(pageTexts[0]).toContain('1 Fire door does not close Level 1 High');
    expect(pageTexts[0]).toMatch(/High 3 Harbour Point/);
    expect(pageTexts[2]).toContain('Fire door does not close');
  });

  it('marks an unfinished assignment', async () => {
    expect((await exportPdf(await createOffice())).text).toContain('inspection is not complete');
  });

  it('does not mark a completed assignment', async () => {
    const office = await createOffice();
    const sql = "UPDATE assignments SET status = 'completed', completed_at = now() WHERE id = $1";
    await office.query(sql, office.assignmentId);
    expect((await exportPdf(office)).text).not.toMatch(/not complete/i);
  });
});

describe('an observation', () => {
  it('shows an answer of each field type', async () => {
    const office = await createOffice();
    await office.addObservation({
      template_values: {
        element: 'Door',
        gap: 0,
        defects: ['Closer', 'Seals'],
        isEscapeRoute: false,
        fixBy: '2027-03-23',
        action: 'Replace',
      },
    });
    expect((await exportPdf(office)).text).toContain(
      'Element Door Gap (mm) 0 Defects Closer, Seals Escape route? No ' +
        'Fix by 23 March 2027 Action Replace',
    );
  });

  it('uses the labels of its own template version', async () => {
    const office = await createOffice();
    const fields = [{ key: 'gap', label: 'Gap (cm)', type: 'number' }];
    const template = { name: 'Fire safety', fields };
    await importTemplate(office.context, { templateId: office.templateId, template });
    await office.addObservation({ template_values: { gap: 12 } });
    await office.addObservation({ template_version: 2, template_values: { gap: 3 } });
    expect((await exportPdf(office)).text).toMatch(/Gap \(mm\) 12 .*Gap \(cm\) 3/);
  });

  it('shows an answer whose key the template lacks', async () => {
    const office = await createOffice();
    await office.addObservation({ template_values: { serialNumber: 'A-17' } });
    expect((await exportPdf(office)).text).toContain('serialNumber A-17');
  });

  it('renders Latin, Greek, Cyrillic and emoji', async () => {
    const office = await createOffice();
    const note = 'Żółć façade Ρωγμή Трещина 🔥';
    await office.addObservation({ note });
    expect((await exportPdf(office)).text).toContain(note);
  });

  it('is left out once deleted', async () => {
    const office = await createOffice();
    const { id } = await office.addObservation({ title: 'Entered by mistake' });
    await deleteObservation(office.context, { observationId: id });
    expect((await exportPdf(office)).text).not.toContain('Entered by mistake');
  });
});

describe('missing files', () => {
  it('marks a missing photo', async () => {
    const office = await createOffice();
    const photo = await office.addPhoto(await office.addObservation());
    await office.context.mediaStore.removeFile(photo.media_key);
    expect((await exportPdf(office)).text).toContain('Photo file missing');
  });

  it('marks a damaged photo', async () => {
    const office = await createOffice();
    const photo = await office.addPhoto(await office.addObservation());
    await writeFile(office.context.mediaStore.getPath(photo.media_key), 'not a JPEG');
    expect((await exportPdf(office)).text).toContain('Photo file missing');
  });

  it('marks a missing plan and still shows its observations', async () => {
    const office = await createOffice();
    const plan = await office.addPlan();
    await office.addObservation({ floor_plan_id: plan.id, pin_x: 0.5, pin_y: 0.5 });
    await office.context.mediaStore.removeFile(plan.imageKey);
    const { pageTexts } = await exportPdf(office);
    expect(pageTexts[1]).toContain('Floor plan file missing');
    expect(pageTexts[2]).toContain('Fire door does not close');
  });
});

describe('pagination', () => {
  it('numbers every page', async () => {
    const office = await createOffice();
    await office.addObservation();
    const { pageTexts } = await exportPdf(office);
    const pageLabels = pageTexts.map((text) => text.match(/Page \d+ of \d+/)[0]);
    expect(pageLabels).toEqual(['Page 1 of 2', 'Page 2 of 2']);
  });

  it('moves an observation to the next page instead of splitting it', async () => {
    const office = await createOffice();
    await office.addObservation({ note: 'line\n'.repeat(30) });
    await office.addObservation({ title: 'Second', note: `${'line\n'.repeat(30)}end` });
    expect((await exportPdf(office)).pageTexts[2]).toMatch(/Second .* end/);
  });

  it('continues an answer that is longer than a page without losing a line', async () => {
    const office = await createOffice();
    await office.addObservation({ template_values: { action: 'step\n'.repeat(80) } });
    const { text } = await exportPdf(office);
    expect(text).toContain('Fire door does not close (continued)');
    expect(text.match(/step/g)).toHaveLength(80);
  });
});

describe.each([
  ['Pacific/Auckland', '2027-03-22T11:30:00Z', '00:30'],
  ['Pacific/Auckland', '2027-03-23T10:30:00Z', '23:30'],
  ['America/Los_Angeles', '2027-03-23T07:30:00Z', '00:30'],
  ['America/Los_Angeles', '2027-03-24T06:30:00Z', '23:30'],
])('in %s at %s', (timeZone, createdAt, expectedTime) => {
  it('shows the due date, a date answer and the time of recording on 23 March', async () => {
    const office = await createOffice();
    const { context, assignmentId } = office;
    await updateAssignment(context, { assignmentId, dueDate: '2027-03-23' });
    await office.addObservation({
      created_at: createdAt,
      template_values: { fixBy: '2027-03-23' },
    });
    const { text } = await exportPdf(office, timeZone);
    expect(text).toContain('Due 23 March 2027');
    expect(text).toContain('Fix by 23 March 2027');
    expect(text).toContain(`23 March 2027, ${expectedTime}`);
  });
});
