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

export function setSecurityHeaders({ redirectUris, allowPlainHttp }) {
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
    strictTransportSecurity: !allowPlainHttp,
  });
}

export function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
