import * as photos from '../database/photos.js';
import { createQueryHook } from './localQueries.js';

/** Takes an observation id. */
export const usePhotos = createQueryHook('photos', ['photos'], photos.listPhotos);

/** Takes `{ observationId, uri, widthPx, heightPx }`. Resolves to whether the photo was attached. */
export function addPhoto(capture) {
  return (dispatch, getState, { photoLibrary }) => photoLibrary.addPhoto(capture);
}

export function retryPhotoProcessing() {
  return (dispatch, getState, { database }) => photos.requeueUnprocessedPhotos(database);
}

export function updatePhotoDrawing(id, drawing) {
  return async (dispatch, getState, { database, services, sync }) => {
    await photos.updatePhotoDrawing(database, { id, drawing, nowMs: services.getNowMs() });
    sync.requestSync();
  };
}

export function deletePhoto(id) {
  return async (dispatch, getState, { database, services, sync }) => {
    await photos.deletePhoto(database, { id, nowMs: services.getNowMs() });
    sync.requestSync();
  };
}
