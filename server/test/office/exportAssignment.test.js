import { writeFileSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { exportAssignment } from '../../src/services/office/exports.js';
import { createTemporaryDirectory } from './support/files.js';
import { setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();
const FORMATS = ['pdf', 'xlsx', 'json'];

async function prepareExport() {
  const office = await createOffice();
  await office.addPhoto(await office.addObservation());
  const directory = await createTemporaryDirectory();
  const output = path.join(directory, 'report');
  const { context, assignmentId } = office;
  const runExport = (input, options) =>
    exportAssignment(context, { assignmentId, format: 'pdf', output, ...input }, options);
  return { directory, output, runExport };
}

it.each(FORMATS)('leaves only the %s export in the output directory', async (format) => {
  const { directory, runExport } = await prepareExport();
  await runExport({ format });
  expect(await readdir(directory)).toEqual(['report']);
});

it.each(FORMATS)('leaves nothing behind when a %s export is aborted', async (format) => {
  const { directory, runExport } = await prepareExport();
  await expect(runExport({ format }, { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
  expect(await readdir(directory)).toEqual([]);
});

it('does not overwrite an earlier export', async () => {
  const { output, runExport } = await prepareExport();
  await writeFile(output, 'earlier');
  await expect(runExport()).rejects.toThrow('already exists');
  expect(await readFile(output, 'utf8')).toBe('earlier');
});

it('does not overwrite a file that appears during the export', async () => {
  const { output, runExport } = await prepareExport();
  const onProgress = () => writeFileSync(output, 'concurrent');
  await expect(runExport({}, { onProgress })).rejects.toThrow('already exists');
  expect(await readFile(output, 'utf8')).toBe('concurrent');
});

it('reports progress', async () => {
  const { runExport } = await prepareExport();
  const events = [];
  await runExport({}, { onProgress: (event) => events.push(event) });
  expect(events).toEqual([{ stage: 'Observations', completedCount: 1, totalCount: 1 }]);
});

it.each([
  [{ format: 'csv' }, 'format must be one of pdf, xlsx, json, received "csv"'],
  [{ timeZone: 'London' }, '--time-zone must be an IANA time zone'],
  [{ output: '/no-such-directory/report.pdf' }, '/no-such-directory does not exist'],
])('refuses %j', async (input, expectedMessage) => {
  const { runExport } = await prepareExport();
  await expect(runExport(input)).rejects.toThrow(expectedMessage);
});
