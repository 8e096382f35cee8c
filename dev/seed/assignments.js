import { addDays, addMinutes, formatISO, subHours } from 'date-fns';
import { BASEMENT, GROUND_FLOOR, LEVEL_1 } from './images.js';
import {
  HARBOUR_POINT_OBSERVATIONS,
  MILL_LANE_OBSERVATIONS,
  NORTHGATE_OBSERVATIONS,
  RIVERSIDE_OBSERVATIONS,
} from './observations.js';
import { CONDITION_TEMPLATE, FIRE_SAFETY_TEMPLATE } from './templates.js';

const MINUTES_PER_OBSERVATION = 12;

const ASSIGNMENTS = [
  {
    siteName: 'Elmfield Primary School',
    building: 'Main building',
    addressText: '3 Elmfield Avenue, Bristol',
    description: 'Fire door and escape route check. Visit after 15:30 and sign in at the office.',
    template: FIRE_SAFETY_TEMPLATE,
    dueInDays: -2,
    status: 'planned',
    plans: [GROUND_FLOOR],
  },
  {
    siteName: 'Canal Street Clinic',
    building: 'East wing',
    addressText: '82 Canal Street, Bath',
    description: 'Condition survey before the lease is renewed. Treatment rooms are free at noon.',
    template: CONDITION_TEMPLATE,
    dueInDays: 7,
    status: 'planned',
    plans: [LEVEL_1],
  },
  {
    siteName: 'Harbour Point Offices',
    building: 'Building B',
    addressText: '14 Quay Road, Bristol',
    description: 'Annual fire safety walk-through. Collect the plant room key at reception.',
    template: FIRE_SAFETY_TEMPLATE,
    dueInDays: 0,
    status: 'in_progress',
    startedHoursAgo: 2,
    plans: [LEVEL_1, GROUND_FLOOR, BASEMENT],
    observations: HARBOUR_POINT_OBSERVATIONS,
  },
  {
    siteName: 'Riverside Court',
    building: 'Block C',
    addressText: '27 Riverside Walk, Bristol',
    description: 'Basement survey after a report of damp. There is no signal below ground.',
    template: CONDITION_TEMPLATE,
    dueInDays: 3,
    status: 'in_progress',
    startedHoursAgo: 25,
    plans: [BASEMENT],
    observations: RIVERSIDE_OBSERVATIONS,
  },
  {
    siteName: 'Northgate Library',
    building: 'Reading rooms',
    addressText: '1 Northgate Square, Gloucester',
    description: 'Five-year condition survey of the public areas.',
    template: CONDITION_TEMPLATE,
    dueInDays: -1,
    status: 'completed',
    startedHoursAgo: 49,
    plans: [GROUND_FLOOR],
    observations: NORTHGATE_OBSERVATIONS,
  },
  {
    siteName: 'Mill Lane Depot',
    building: 'Workshop',
    addressText: 'Unit 6, Mill Lane, Keynsham',
    description: 'Follow-up on the fire doors that were replaced last month.',
    template: FIRE_SAFETY_TEMPLATE,
    dueInDays: -4,
    status: 'completed',
    startedHoursAgo: 98,
    plans: [BASEMENT],
    observations: MILL_LANE_OBSERVATIONS,
  },
];

const getDateAfter = (date, dayCount) =>
  formatISO(addDays(date, dayCount), { representation: 'date' });

function createObservation({ pin = [], fixInDays, values, ...content }, number, createdAt) {
  const [plan = null, pinX = null, pinY = null] = pin;
  return {
    note: '',
    drawing: null,
    photos: [],
    ...content,
    number,
    plan,
    pinX,
    pinY,
    values: fixInDays ? { ...values, fixBy: getDateAfter(createdAt, fixInDays) } : values,
    createdAt: createdAt.toISOString(),
  };
}

function createAssignment({ dueInDays, startedHoursAgo, observations = [], ...details }, now) {
  const startedAt = startedHoursAgo && subHours(now, startedHoursAgo);
  const getTimeOf = (number) => addMinutes(startedAt, number * MINUTES_PER_OBSERVATION);
  return {
    ...details,
    dueDate: getDateAfter(now, dueInDays),
    startedAt: startedAt?.toISOString() ?? null,
    completedAt:
      details.status === 'completed' ? getTimeOf(observations.length + 1).toISOString() : null,
    observations: observations.map((observation, index) =>
      createObservation(observation, index + 1, getTimeOf(index + 1)),
    ),
  };
}

/** Returns an inspector's week around `now`, without ids: each server's seeder assigns them. */
export function createSeedAssignments(now) {
  return ASSIGNMENTS.map((assignment) => createAssignment(assignment, now));
}
