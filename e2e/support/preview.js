import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { DEV_DIRECTORY, EXPO_CLI_PATH } from '../../dev/scripts/environment.js';
import { closeServer, listen } from '../../dev/server/httpServer.js';

/** Exports the browser preview to `outputDirectory` and serves it on an ephemeral port. */
export async function startStaticPreview(outputDirectory) {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: DEV_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  const httpServer = createServer(sirv(outputDirectory, { single: true, dotfiles: true }));
  const port = await listen(httpServer, { host: '127.0.0.1', port: 0 });
  return { url: `http://localhost:${port}`, stop: () => closeServer(httpServer) };
}
