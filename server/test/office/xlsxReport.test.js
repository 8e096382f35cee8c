import ExcelJS from 'exceljs';
import { expect, it } from 'vitest';
import { importTemplate } from '../../src/services/office/templates.js';
import { exportToTemporaryPath } from './support/exports.js';
import { setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();

/** Reads the export back; `rows` holds each observation's cell values by header. */
async function exportXlsx(office, timeZone) {
  const workbook = new ExcelJS.Workbook();
  await workbook.xlsx.readFile(await exportToTemporaryPath(office, 'xlsx', timeZone));
  const sheet = workbook.getWorksheet('Observations');
  const [, headers, ...valueRows] = sheet.getSheetValues();
  const rows = valueRows.map((values) =>
    Object.fromEntries(headers.flatMap((header, index) => [[header, values[index]]])),
  );
  return { workbook, sheet, rows };
}

async function exportRow(observation, timeZone) {
  const office = await createOffice();
  await office.addObservation(observation);
  return (await exportXlsx(office, timeZone)).rows[0];
}

it('has one row per observation that is not deleted, by number', async () => {
  const office = await createOffice();
  await office.addObservation({ number: 10 });
  await office.addObservation({ number: 2 });
  await office.addObservation({ number: 5, deleted_at: new Date() });
  expect((await exportXlsx(office)).rows.map((row) => row.Number)).toEqual([2, 10]);
});

it('writes numbers as numbers', async () => {
  expect(await exportRow({ template_values: { gap: -1.5 } })).toMatchObject({ 'Gap (mm)': -1.5 });
});

it('writes false as No', async () => {
  const row = await exportRow({ template_values: { isEscapeRoute: false } });
  expect(row['Escape route?']).toBe('No');
});

it('joins a multiple choice with commas', async () => {
  const row = await exportRow({ template_values: { defects: ['Closer', 'Seals'] } });
  expect(row.Defects).toBe('Closer, Seals');
});

it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'writes a date answer as the same date in %s',
  async (timeZone) => {
    const row = await exportRow({ template_values: { fixBy: '2027-03-23' } }, timeZone);
    expect(row['Fix by']).toEqual(new Date('2027-03-23T00:00:00Z'));
  },
);

it('writes times in the given time zone', async () => {
  const row = await exportRow({ created_at: '2027-03-24T06:00:00Z' }, 'America/Los_Angeles');
  expect(row.Recorded).toEqual(new Date('2027-03-23T23:00:00Z'));
});

it.each(['=1+1', '+44 117 496 0000', '007', 'Door_x0041_1', 'Line 1\nLine 2'])(
  'keeps %j as text',
  async (text) => {
    const row = await exportRow({ title: text, template_values: { action: text } });
    expect(row).toMatchObject({ Title: text, Action: text });
  },
);

it('says so when it shortens an answer to the 32,767 characters that a cell holds', async () => {
  const { Action } = await exportRow({ template_values: { action: 'x'.repeat(40_000) } });
  expect(Action).toHaveLength(32_767);
  expect(Action).toContain('Shortened');
});

it('has one column per field across template versions', async () => {
  const office = await createOffice();
  const fields = [
    { key: 'gap', label: 'Gap (mm)', type: 'number' },
    { key: 'rating', label: 'Rating', type: 'text' },
  ];
  const template = { name: 'Fire safety', fields };
  await importTemplate(office.context, { templateId: office.templateId, template });
  await office.addObservation({ template_values: { element: 'Door', gap: 4 } });
  await office.addObservation({ template_version: 2, template_values: { gap: 9, rating: 'FD30' } });
  expect((await exportXlsx(office)).rows).toMatchObject([
    { Element: 'Door', 'Gap (mm)': 4, Rating: undefined },
    { Element: undefined, 'Gap (mm)': 9, Rating: 'FD30' },
  ]);
});

it('keeps the earlier label of a reworded field in its header', async () => {
  const office = await createOffice();
  const template = { name: 'Doors', fields: [{ key: 'gap', label: 'Gap (cm)', type: 'number' }] };
  await importTemplate(office.context, { templateId: office.templateId, template });
  const { sheet } = await exportXlsx(office);
  expect(sheet.getRow(1).values).toContain('Gap (cm) (earlier: Gap (mm))');
});

it('freezes the header', async () => {
  const { sheet } = await exportXlsx(await createOffice());
  expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
});

it('adds a filter to every column', async () => {
  const office = await createOffice();
  await office.addObservation();
  const { sheet } = await exportXlsx(office);
  expect(sheet.autoFilter).toBe(`A1:${sheet.lastColumn.letter}2`);
});

it('counts missing photo files', async () => {
  const office = await createOffice();
  const observation = await office.addObservation();
  await office.addPhoto(observation);
  await office.context.mediaStore.removeFile((await office.addPhoto(observation)).media_key);
  expect((await exportXlsx(office)).rows).toMatchObject([{ Photos: 2, 'Photo files missing': 1 }]);
});

it('marks an unfinished assignment', async () => {
  const { workbook } = await exportXlsx(await createOffice());
  const values = workbook.getWorksheet('Assignment').getColumn(2).values;
  expect(values).toContainEqual(expect.stringContaining('inspection is not complete'));
});
