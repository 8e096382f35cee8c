export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_SHAPE_COUNT = 200;
export const MAX_DRAWING_POINT_COUNT = 10_000;
export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MIN_FREE_BYTES = 200_000_000;
/** Keeps an observation with 300 text answers below the size limit of a push. */
export const MAX_ANSWER_LENGTH = 8000;
