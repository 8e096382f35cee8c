import { openTestSqlite } from '../../test/support/device/sqlite.js';
import { MIGRATIONS } from './migrations.js';
import { openDatabase } from './openDatabase.js';

const insertNotification = (transaction, type, details = {}) =>
  transaction.execute(
    `INSERT INTO notifications (type, details_json, created_at) VALUES ($type, $details, '')`,
    { type, details },
  );
const listTypes = async (database) =>
  (await database.selectAll('SELECT type FROM notifications')).map(({ type }) => type);

test('migrates a new database to the latest version', async () => {
  const database = await openDatabase(openTestSqlite());
  expect(await database.selectFirst('PRAGMA user_version')).toEqual({
    userVersion: MIGRATIONS.length,
  });
});

test('refuses a database that a later release wrote', async () => {
  const sqlite = openTestSqlite();
  await sqlite.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(openDatabase(sqlite)).rejects.toThrow('user_version must be at most');
});

test('keeps a write when an overlapping write is rolled back', async () => {
  const database = await openDatabase(openTestSqlite());
  await Promise.allSettled([
    database.write(['notifications'], async (transaction) => {
      await insertNotification(transaction, 'rolledBack');
      throw new Error('write failed');
    }),
    database.write(['notifications'], (transaction) =>
      insertNotification(transaction, 'committed'),
    ),
  ]);
  expect(await listTypes(database)).toEqual(['committed']);
});

test('reports the changed tables after a write', async () => {
  const database = await openDatabase(openTestSqlite());
  const listener = jest.fn();
  database.subscribe(listener);
  await database.write(['notifications'], (transaction) =>
    insertNotification(transaction, 'renumbered'),
  );
  expect(listener.mock.calls).toEqual([[['notifications']]]);
});

test('returns a JSON column as the object that was bound', async () => {
  const database = await openDatabase(openTestSqlite());
  const details = { title: "Robert'); DROP TABLE $type", number: 5 };
  await database.write([], (transaction) => insertNotification(transaction, 'renumbered', details));
  expect(await database.selectFirst('SELECT details_json FROM notifications')).toEqual({ details });
});

test('names a parameter that is missing', async () => {
  const database = await openDatabase(openTestSqlite());
  await expect(database.selectAll('SELECT $photoId', {})).rejects.toThrow('$photoId is undefined');
});
