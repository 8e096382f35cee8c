import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** What a proxy that terminates TLS adds to each request. */
export const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https' };

/**
 * Runs the production entry point on loopback until the test ends. Rejects with the process's
 * standard error if it exits before it listens.
 */
export async function startServerProcess(
  { databaseUrl, mediaDirectory },
  settings = { TRUST_PROXY: 'loopback' },
) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    // A directory without a .env file.
    cwd: mediaDirectory,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const logLines = createInterface({ input: child.stdout });
  const readLogEntry = async () => JSON.parse(await once(logLines, 'line'));

  const entry = await Promise.race([readLogEntry(), exitCodePromise]);
  if (!entry.port) throw new Error(`Exit code ${entry}: ${errorOutput}`);
  const url = `${entry.tls ? 'https' : 'http'}://127.0.0.1:${entry.port}`;
  return { url, child, exitCodePromise, readLogEntry };
}
