import { createLogger } from './logger.js';
import { loadEnvironment, readServerSettings } from './settings.js';
import { startServer } from './startServer.js';

const logger = createLogger();

try {
  const settings = readServerSettings(loadEnvironment());
  const { port, stop } = await startServer(settings, logger);
  // The listeners stay installed: npm forwards a signal that the process group also receives.
  const signalPromise = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ host: settings.host, port, tls: Boolean(settings.tls) }, 'listening');

  logger.info({ signal: await signalPromise }, 'stopping');
  await stop();
  logger.info('stopped');
} catch (error) {
  console.error(`Floornote server: ${error.message}`);
  process.exit(1);
}
