import {
  authenticateRequest,
  createSession,
  getCurrentUser,
  refreshSession,
  revokeSession,
} from './auth.js';
import { createDeletionRequest, getDeletionRequest } from './deletionRequests.js';
import { downloadMedia, uploadPhotoFile } from './media.js';
import { pullChanges } from './pull.js';
import { pushAssignmentStatuses } from './pushAssignments.js';
import { pushObservations } from './pushObservations.js';
import { pushPhotos } from './pushPhotos.js';
import { ApiError, createJsonResponse, createProblemResponse } from './responses.js';
import { getSignInPage, submitSignInForm } from './signInPage.js';

const ROUTES = {
  'GET /health': { handle: () => createJsonResponse({ status: 'ok' }), isPublic: true },
  'GET /auth/sign-in': { handle: getSignInPage, isPublic: true },
  'POST /auth/sign-in': { handle: submitSignInForm, isPublic: true },
  'POST /auth/session': { handle: createSession, isPublic: true },
  'DELETE /auth/session': { handle: revokeSession },
  'POST /auth/refresh': { handle: refreshSession },
  'GET /me': { handle: getCurrentUser },
  'GET /sync/pull': { handle: pullChanges },
  'POST /sync/observations': { handle: pushObservations },
  'POST /sync/photos': { handle: pushPhotos },
  'POST /sync/assignments': { handle: pushAssignmentStatuses },
  'POST /media': { handle: uploadPhotoFile },
  'GET /media/:key': { handle: downloadMedia },
  'POST /account/deletion-requests': { handle: createDeletionRequest },
  'GET /account/deletion-requests': { handle: getDeletionRequest, allowsErasedAccount: true },
};

/** Maps `{ method, path, query, headers, body }` to `{ status, headers, body }`. */
export function routeRequest(request, { store, redirectUris }) {
  try {
    const routeName = `${request.method} ${request.path.replace(/^\/media\/.+/, '/media/:key')}`;
    const route = ROUTES[routeName];
    if (!route) throw new ApiError(404, 'not_found', `${routeName} is not an endpoint`);
    const session = route.isPublic ? null : authenticateRequest(store, request, route);
    return route.handle({ ...request, store, redirectUris, session, user: session?.user });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createProblemResponse(error);
  }
}
