import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { findSchemaViolation } from '../apiSchemas.js';
import { FONT_PATHS } from '../fontPaths.js';
import { handleErrors } from '../middleware/handleErrors.js';
import { limitSignInAttempts } from '../middleware/limitSignInAttempts.js';
import { issueAuthorizationCode } from '../services/sessions.js';
import { renderSignInPage } from '../views/renderSignInPage.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../views/public', import.meta.url));

const serveFont = (fontPath) => (request, response) =>
  response.sendFile(path.basename(fontPath), { root: path.dirname(fontPath), maxAge: '1d' });

const readText = (value) => (typeof value === 'string' ? value : '');

function sendPage(response, status, problem) {
  const { link, email } = response.locals;
  const retryAfterSeconds = Number(response.get('Retry-After'));
  response.status(status).send(renderSignInPage({ link, email, problem, retryAfterSeconds }));
}

/** Sets `response.locals.link` and `email`, or shows the invalid link page. */
function readParameters(redirectUris, source) {
  return (request, response, next) => {
    const parameters = request[source] ?? {};
    const { redirect_uri: redirectUri, code_challenge: codeChallenge, state } = parameters;
    const isValid =
      redirectUris.includes(redirectUri) &&
      !findSchemaViolation('CodeChallenge', codeChallenge) &&
      !findSchemaViolation('SignInState', state);
    if (!isValid) return sendPage(response, 400);
    response.locals.link = { redirectUri, codeChallenge, state };
    response.locals.email = readText(parameters.email).replaceAll('\0', '').trim().normalize('NFC');
    next();
  };
}

export function createSignInAssetsRouter() {
  return Router()
    .get('/auth/assets/fonts/Inter-Regular.ttf', serveFont(FONT_PATHS.regular))
    .get('/auth/assets/fonts/Inter-SemiBold.ttf', serveFont(FONT_PATHS.semiBold))
    .get('/auth/assets/fonts/Inter-Bold.ttf', serveFont(FONT_PATHS.bold))
    .use('/auth/assets', express.static(PUBLIC_DIRECTORY, { maxAge: '1d' }));
}

/** The hosted sign-in page. It answers with HTML, also when it fails. */
export function createSignInRouter(dependencies, redirectUris) {
  const router = Router();

  router.get('/auth/sign-in', readParameters(redirectUris, 'query'), (_request, response) => {
    sendPage(response, 200);
  });

  router.post(
    '/auth/sign-in',
    express.urlencoded({ limit: '16kb' }),
    readParameters(redirectUris, 'body'),
    limitSignInAttempts(dependencies, (_request, response) => {
      sendPage(response, 429, 'tooManyAttempts');
    }),
    async (request, response) => {
      const { link, email } = response.locals;
      const code = await issueAuthorizationCode(dependencies, {
        email,
        password: readText(request.body.password),
        codeChallenge: link.codeChallenge,
      });
      if (!code) return sendPage(response, 401, 'wrongCredentials');
      const location = new URL(link.redirectUri);
      location.searchParams.set('code', code);
      location.searchParams.set('state', link.state);
      response.redirect(303, location.href);
    },
  );

  router.use(
    handleErrors(dependencies.logger, (response, { status }) => {
      sendPage(response, status, 'unavailable');
    }),
  );
  return router;
}
