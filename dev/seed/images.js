import path from 'node:path';

const createPlan = (levelLabel, fileName) => ({
  levelLabel,
  filePath: path.join(import.meta.dirname, 'plans', fileName),
  widthPx: 2400,
  heightPx: 1600,
});

const createPhoto = (fileName) => ({
  filePath: path.join(import.meta.dirname, 'photos', fileName),
  widthPx: 1200,
  heightPx: 1600,
});

export const LEVEL_1 = createPlan('Level 1', 'level-1.png');
export const GROUND_FLOOR = createPlan('Ground floor', 'ground-floor.png');
export const BASEMENT = createPlan('Basement', 'basement.png');

export const CEILING_STAIN_PHOTO = createPhoto('ceiling-stain.jpg');
export const EXTINGUISHER_PHOTO = createPhoto('extinguisher.jpg');
export const FIRE_DOOR_PHOTO = createPhoto('fire-door.jpg');
export const WALL_CRACK_PHOTO = createPhoto('wall-crack.jpg');
