import { pingDatabase } from '../repositories/health.js';

export async function getHealth({ pool }) {
  await pingDatabase(pool);
  return { status: 'ok' };
}
