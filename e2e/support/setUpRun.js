import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readDatabaseUrl } from '../../dev/scripts/environment.js';
import { createDatabaseIfMissing } from '../../dev/server/databases.js';
import { prepareDatabase } from '../../dev/server/prepareDatabase.js';
import { startStaticPreview } from './preview.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

/**
 * Seeds the database and media directory that each test copies, and serves the preview unless
 * PREVIEW_URL names a running one. Workers receive the results as environment variables.
 */
export default async function setUpRun() {
  await createDatabaseIfMissing(readDatabaseUrl());
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'floornote-e2e-'));
  const mediaDirectory = path.join(runDirectory, 'media');
  const database = await createTemporaryDatabase();
  let preview;

  async function tearDownRun() {
    await preview?.stop();
    await database.drop();
    await rm(runDirectory, { recursive: true });
  }

  try {
    await prepareDatabase({ databaseUrl: database.url, mediaDirectory });
    if (!process.env.PREVIEW_URL) {
      preview = await startStaticPreview(path.join(runDirectory, 'preview'));
      process.env.PREVIEW_URL = preview.url;
    }
  } catch (error) {
    await tearDownRun();
    throw error;
  }

  process.env.E2E_SEED_DATABASE_NAME = database.name;
  process.env.E2E_SEED_MEDIA_DIRECTORY = mediaDirectory;
  return tearDownRun;
}
