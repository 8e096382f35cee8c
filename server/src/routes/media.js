import { Router } from 'express';
import { receiveUpload } from '../middleware/receiveUpload.js';
import { getReadableMediaPath, storePhotoUpload } from '../services/media.js';

export function createMediaRouter(dependencies, guards) {
  const router = Router();
  const receivePhoto = receiveUpload(dependencies.mediaStore);

  router.post('/media', guards.signedIn, receivePhoto, async (request, response) => {
    const mediaKey = await storePhotoUpload(dependencies, response.locals.user, request.file.path);
    response.json({ mediaKey });
  });

  router.get('/media/:directory/:fileName', guards.signedIn, async (request, response) => {
    const mediaKey = `${request.params.directory}/${request.params.fileName}`;
    const filePath = await getReadableMediaPath(dependencies, response.locals.user, mediaKey);
    // MEDIA_DIRECTORY itself may lie under a directory whose name starts with a dot.
    response.sendFile(filePath, { dotfiles: 'allow' });
  });

  return router;
}
