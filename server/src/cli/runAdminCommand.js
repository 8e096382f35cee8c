import { CommanderError } from 'commander';
import pg from 'pg';
import { createPool } from '../database/pool.js';
import { createMediaStore } from '../media/mediaStore.js';
import { InputError } from '../services/office/InputError.js';
import { readDatabaseUrl, readMediaDirectory, SettingsError } from '../settings.js';
import { createProgram } from './createProgram.js';

const DATABASE_ERROR_MESSAGES = {
  '42P01': 'The database has no Floornote tables. Run: npm run migrate',
  42883: 'The database has no Floornote tables. Run: npm run migrate',
  '55P03': 'The database is busy: another transaction holds its write lock. Try again.',
};
const FILE_ERROR_DESCRIPTIONS = {
  ENOENT: 'No such file or directory',
  EACCES: 'Permission denied',
  EISDIR: 'Expected a file, found a directory',
  ENOSPC: 'The disk is full',
};
const CANCELLATION_ERROR_NAMES = ['AbortError', 'ExitPromptError'];

/** Only a programming error keeps its stack trace. */
function describeError(error) {
  if (error instanceof InputError || error instanceof SettingsError) return error.message;
  if (CANCELLATION_ERROR_NAMES.includes(error.name)) return 'Cancelled. Nothing was changed.';
  if (error instanceof pg.DatabaseError)
    return DATABASE_ERROR_MESSAGES[error.code] ?? error.message;
  if (error.syscall) {
    const description = FILE_ERROR_DESCRIPTIONS[error.code];
    return description ? [description, error.path].filter(Boolean).join(': ') : error.message;
  }
  return error.stack;
}

async function assertDatabaseReachable(pool) {
  try {
    await pool.query('SELECT');
  } catch (cause) {
    const reason = cause.message || cause.code;
    throw new SettingsError(`Cannot connect to DATABASE_URL: ${reason}`, { cause });
  }
}

async function callWithContext(environment, callback) {
  const databaseUrl = readDatabaseUrl(environment);
  const mediaStore = createMediaStore(readMediaDirectory(environment));
  const pool = createPool(databaseUrl);
  try {
    await assertDatabaseReachable(pool);
    return await callback({ pool, mediaStore });
  } finally {
    await pool.end();
  }
}

/** Runs one command line and resolves to its exit code. */
export async function runAdminCommand(args, { environment, streams }) {
  const withContext = (callback) => callWithContext(environment, callback);
  try {
    await createProgram({ streams, withContext }).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // commander has already printed its message or the help.
    if (error instanceof CommanderError) return error.exitCode;
    streams.stderr.write(`error: ${describeError(error)}\n`);
    return 1;
  }
}
