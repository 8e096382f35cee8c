import { loadEnvironment } from '../settings.js';
import { runAdminCommand } from './runAdminCommand.js';

// A reader such as `head` may close the pipe before a long listing ends.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
});

const { stdin, stdout, stderr } = process;
process.exitCode = await runAdminCommand(process.argv.slice(2), {
  environment: loadEnvironment(),
  streams: { stdin, stdout, stderr },
});
