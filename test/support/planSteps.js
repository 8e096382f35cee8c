import { screen } from '@testing-library/react-native';
import { projectPoint } from '../../src/domain/geometry.js';
import { createAssignmentServer, openAssignment } from './assignmentSteps.js';
import { pressButton } from './controls.js';
import { renderSignedInApp } from './renderApp.js';
import { getImageFrame, getScreenRect, layOutViewport, tapViewport } from './viewportSteps.js';

// Plans are listed by createdAt, which two records added in the same millisecond would share.
const FIRST_PLAN_CREATED_AT = '2020-01-01T00:00:00.000Z';

/** An assignment with the plans "Level 1", which has `pins` and `planFields`, and "Level 2". */
export function createPlanServer({
  pins = [],
  fields = [],
  status = 'in_progress',
  planFields,
} = {}) {
  const fixture = createAssignmentServer({ fields, status });
  const { office } = fixture;
  const assignmentId = fixture.assignment.id;
  const floorPlans = [
    office.addFloorPlan({
      assignmentId,
      levelLabel: 'Level 1',
      createdAt: FIRST_PLAN_CREATED_AT,
      ...planFields?.(office),
    }),
    office.addFloorPlan({ assignmentId, levelLabel: 'Level 2' }),
  ];
  const observations = pins.map((pin) =>
    office.addObservation({ assignmentId, floorPlanId: floorPlans[0].id, ...pin }),
  );
  return { ...fixture, assignmentId, floorPlans, observations };
}

export async function openPlanCard() {
  await openAssignment();
  await pressButton(/^Level 1 plan/);
}

export async function openPlan() {
  await openPlanCard();
  await layOutViewport();
}

/** Signs in and opens "Level 1"; see createPlanServer for the options. */
export async function renderPlan(options) {
  const records = createPlanServer(options);
  const app = await renderSignedInApp({ server: records.server });
  await openPlan();
  return { ...app, ...records };
}

/** The screen point of a normalised point of the plan. */
export const getPlanPoint = (point) => projectPoint(point, getImageFrame());

export const findPin = (number) =>
  screen.findByRole('button', { name: new RegExp(`^Pin ${number},`) });

export function getPinTip(pin) {
  const { x, y, width, height } = getScreenRect(pin);
  return [x + width / 2, y + height];
}

export async function tapPin(pin) {
  const { x, y, width, height } = getScreenRect(pin);
  await tapViewport([x + width / 2, y + height / 2]);
}

/** Resolves to the observation `number` as the server holds it once the phone has synced. */
export async function getSyncedObservation(app, number = 1) {
  await app.waitUntilSynced();
  return app.office.listObservations().find((observation) => observation.number === number);
}
