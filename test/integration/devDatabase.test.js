import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { INCOMPLETE_ORGANISATION_NAME } from '../../dev/seed/seedDatabase.js';
import { createDatabaseIfMissing, queryOnce } from '../../dev/server/databases.js';
import { prepareDatabase } from '../../dev/server/prepareDatabase.js';
import { createTemporaryDatabase } from '../../e2e/support/temporaryDatabase.js';
import { runMigrations } from '../../server/src/database/runMigrations.js';

let database;
let mediaDirectory;

const query = (sql, parameters) => queryOnce(database.url, sql, parameters);
const prepareTestDatabase = () => prepareDatabase({ databaseUrl: database.url, mediaDirectory });

beforeEach(async () => {
  database = await createTemporaryDatabase();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'floornote-media-'));
});

afterEach(async () => {
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});

test('creates the development database when it is missing', async () => {
  await database.drop();

  await createDatabaseIfMissing(database.url);

  assert.deepEqual(await query('SELECT current_database() AS name'), [{ name: database.name }]);
});

test('reports an unreachable server in two lines, without the password', async () => {
  const url = `postgresql://demo:secret@localhost/floornote?host=${mediaDirectory}`;

  await assert.rejects(createDatabaseIfMissing(url), ({ message }) => {
    assert.match(message, /^Cannot use the database floornote .*\nStart PostgreSQL.*$/);
    assert.doesNotMatch(message, /secret/);
    return true;
  });
});

test("keeps a developer's changes on the second start", async () => {
  await prepareTestDatabase();
  await query('DELETE FROM observations');

  await prepareTestDatabase();

  assert.deepEqual(await query('SELECT id FROM observations'), []);
});

test('seeds again after an interrupted seed', async () => {
  await prepareTestDatabase();
  await query("DELETE FROM assignments WHERE status = 'completed'");
  await query('UPDATE organisations SET name = $1', [INCOMPLETE_ORGANISATION_NAME]);

  await prepareTestDatabase();

  assert.equal((await query('SELECT id FROM assignments')).length, 6);
});

test('refuses to seed a database that holds another organisation', async () => {
  await runMigrations(database.url);
  await query("INSERT INTO organisations (name) VALUES ('Other Surveys')");

  await assert.rejects(prepareTestDatabase(), /holds another organisation, "Other Surveys"/);

  assert.deepEqual(await query('SELECT id FROM users'), []);
});
