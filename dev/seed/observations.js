import {
  BASEMENT,
  CEILING_STAIN_PHOTO,
  EXTINGUISHER_PHOTO,
  FIRE_DOOR_PHOTO,
  GROUND_FLOOR,
  LEVEL_1,
  WALL_CRACK_PHOTO,
} from './images.js';

// Each list is in number order. `pin` is the plan and the normalised position on it.

export const HARBOUR_POINT_OBSERVATIONS = [
  {
    title: 'Deliveries block the escape route',
    severity: 'high',
    note: 'Boxes outside the post room narrow the corridor to about 700 mm.',
    pin: [GROUND_FLOOR, 0.17, 0.5],
    drawing: [
      {
        kind: 'rect',
        color: '#DC2626',
        points: [
          [0.13, 0.465],
          [0.23, 0.525],
        ],
      },
    ],
    values: { element: 'Escape route', isOnEscapeRoute: true },
  },
  {
    title: 'Detector cover left on',
    severity: 'low',
    note: 'The dust cover from the refit is still on the smoke detector.',
    pin: [LEVEL_1, 0.37, 0.71],
    values: { element: 'Alarm or lighting', isOnEscapeRoute: false, assetTag: 'SD-1-07' },
  },
  {
    title: 'Extinguisher service overdue',
    severity: 'low',
    note: 'The label shows the last service 14 months ago.',
    pin: [GROUND_FLOOR, 0.56, 0.75],
    photos: [EXTINGUISHER_PHOTO],
    values: { element: 'Extinguisher', isOnEscapeRoute: false, assetTag: 'EX-0-08' },
  },
  {
    title: 'Emergency light fails its test',
    severity: 'medium',
    note: 'Goes out after about 10 seconds on battery.',
    pin: [LEVEL_1, 0.58, 0.51],
    values: { element: 'Alarm or lighting', isOnEscapeRoute: true, assetTag: 'EL-1-04' },
  },
  {
    title: 'No assembly point sign',
    severity: 'medium',
    note: 'The post in the car park is there, but its sign is missing.',
    values: { element: 'Escape route', defects: ['Signage'], isOnEscapeRoute: true },
  },
  {
    title: 'Crack beside door frame',
    severity: 'medium',
    note: 'Runs about 600 mm from the frame, through the compartment wall.',
    pin: [LEVEL_1, 0.245, 0.42],
    photos: [WALL_CRACK_PHOTO],
    values: { element: 'Wall or ceiling', gapMm: 3, isOnEscapeRoute: true },
  },
  {
    title: 'Fire door does not close',
    severity: 'high',
    note: 'Closer arm is detached. Door stops 12 mm short of the frame.',
    pin: [LEVEL_1, 0.485, 0.424],
    photos: [FIRE_DOOR_PHOTO, WALL_CRACK_PHOTO],
    fixInDays: 14,
    values: {
      element: 'Fire door',
      gapMm: 12,
      defects: ['Closer', 'Seals'],
      isOnEscapeRoute: true,
      assetTag: 'FD-1-03',
    },
  },
];

export const RIVERSIDE_OBSERVATIONS = [
  {
    title: 'Damp along the archive wall',
    severity: 'high',
    note: 'Plaster is soft up to 400 mm. The lowest shelves are affected.',
    pin: [BASEMENT, 0.24, 0.82],
    values: { condition: 'Poor', areaM2: 3.5, action: 'Check the drain outside, then replaster.' },
  },
  {
    title: 'Pump valve is dripping',
    severity: 'low',
    pin: [BASEMENT, 0.3, 0.25],
    values: { condition: 'Fair', trades: ['Plumber'] },
  },
];

export const NORTHGATE_OBSERVATIONS = [
  {
    title: 'Water stain on ceiling tile',
    severity: 'medium',
    note: 'Dry to the touch. Staff say that it grows after heavy rain.',
    pin: [GROUND_FLOOR, 0.72, 0.38],
    photos: [CEILING_STAIN_PHOTO],
    values: { condition: 'Poor', areaM2: 0.5, trades: ['Roofer', 'Decorator'] },
  },
  {
    title: 'Loose handrail on Stair A',
    severity: 'high',
    note: 'The lowest bracket has pulled out of the wall.',
    pin: [GROUND_FLOOR, 0.1, 0.27],
    values: { condition: 'Failed', trades: ['Joiner'], action: 'Refix the bracket.' },
  },
];

export const MILL_LANE_OBSERVATIONS = [
  {
    title: 'Switch room door seal is torn',
    severity: 'low',
    pin: [BASEMENT, 0.5, 0.424],
    values: { element: 'Fire door', gapMm: 4, defects: ['Seals'], isOnEscapeRoute: false },
  },
];
