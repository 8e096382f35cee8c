import { constants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { ApiError } from './errors.js';
import { createLogger } from './logger.js';
import { handleErrors } from './middleware/handleErrors.js';
import { logRequests } from './middleware/logRequests.js';
import {
  disableCaching,
  requireTls,
  setPageSecurityHeaders,
  setSecurityHeaders,
} from './middleware/transportSecurity.js';
import { createApiRouter } from './routes/api.js';
import { createSignInAssetsRouter, createSignInRouter } from './routes/signIn.js';

const APP_REDIRECT_URI = 'floornote://auth';

// The fastest levels: higher ones cost more time on a large pull than their smaller output saves.
const COMPRESSION_OPTIONS = {
  level: 1,
  chunkSize: 128 * 1024,
  brotli: { chunkSize: 128 * 1024, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

/**
 * @param {object} options
 * @param {import('pg').Pool} options.pool
 * @param {ReturnType<import('./media/mediaStore.js').createMediaStore>} options.mediaStore
 * @param {import('pino').Logger} [options.logger]
 * @param {false | number | string} [options.trustProxy] Express's `trust proxy` setting.
 * @param {boolean} [options.allowPlainHttp] The production entry point never sets it.
 * @param {(string | RegExp)[]} [options.corsOrigins]
 * @param {string[]} [options.extraRedirectUris] Accepted in addition to the app's URI.
 */
export function createApp({
  pool,
  mediaStore,
  logger = createLogger({ level: 'silent' }),
  trustProxy = false,
  allowPlainHttp = false,
  corsOrigins = [],
  extraRedirectUris = [],
}) {
  const dependencies = { pool, mediaStore, logger };
  const redirectUris = [APP_REDIRECT_URI, ...extraRedirectUris];
  const app = express().set('trust proxy', trustProxy).disable('etag').disable('x-powered-by');

  app.use(logRequests(logger));
  app.use(setSecurityHeaders({ allowPlainHttp }));
  app.use(['/auth/sign-in', '/auth/assets'], setPageSecurityHeaders(redirectUris));
  if (!allowPlainHttp) app.use(requireTls);
  if (corsOrigins.length > 0) app.use(cors({ origin: corsOrigins, maxAge: 3600 }));
  app.use(compression(COMPRESSION_OPTIONS));

  app.use(createSignInAssetsRouter());
  app.use(disableCaching);
  app.use(createSignInRouter(dependencies, redirectUris));
  app.use(createApiRouter(dependencies));
  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(handleErrors(logger));
  return app;
}
