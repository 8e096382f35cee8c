import { listPhotos } from '../database/photos.js';
import { createQueryHook } from './localQueries.js';

/** Takes an observation id. */
export const usePhotos = createQueryHook('photos', ['photos'], listPhotos);
