import helmet from 'helmet';
import { ApiError } from '../errors.js';

export function requireTls(request, _response, next) {
  if (!request.secure) throw new ApiError('tls_required');
  next();
}

/** Returns the CSP source that matches `uri`: its origin, or the scheme of an app link. */
function toCspSource(uri) {
  const { origin, protocol } = new URL(uri);
  return origin === 'null' ? protocol : origin;
}

/** For every response. Helmet's other headers concern pages, and would add 300 bytes to a sync. */
export function setSecurityHeaders({ allowPlainHttp }) {
  return [
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    }),
    helmet.xContentTypeOptions(),
    ...(allowPlainHttp ? [] : [helmet.strictTransportSecurity()]),
  ];
}

/** For the sign-in page and its assets, in addition to `setSecurityHeaders`. */
export function setPageSecurityHeaders(redirectUris) {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers apply form-action to the redirect that follows the submission.
        formAction: ["'self'", ...new Set(redirectUris.map(toCspSource))],
      },
    },
    // The header would disconnect a sign-in popup from the page that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: false,
  });
}

export function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
