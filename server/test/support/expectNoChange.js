import { expect } from 'vitest';

const TABLES = [
  'assignments',
  'observations',
  'photos',
  'observation_revisions',
  'tombstones',
  'media',
  'media_uploads',
  'deletion_requests',
  'sessions',
];

async function readAllData(server) {
  const tables = TABLES.map((table) =>
    server.query(`SELECT row::text FROM ${table} row ORDER BY 1`),
  );
  return Promise.all([...tables, server.listMediaFiles()]);
}

/** Returns the result of `sendRequest`, having checked that it changed no row and no file. */
export async function expectNoChange(server, sendRequest) {
  const before = await readAllData(server);
  const result = await sendRequest();
  expect(await readAllData(server)).toEqual(before);
  return result;
}
