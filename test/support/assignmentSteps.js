import { pressButton } from './controls.js';
import { createTestServer, renderSignedInApp } from './renderApp.js';

/** A server with the assignment "Harbour Point", whose template has `fields`. */
export function createAssignmentServer({ fields = [], status = 'planned' }) {
  const server = createTestServer();
  const { office } = server;
  const template = office.addTemplate({ fields });
  const assignment = office.addAssignment({ templateId: template.id, status });
  return { server, office, template, assignment };
}

export const openAssignment = () => pressButton(/^Harbour Point/);

/** Signs in to `fixture.server` and opens its assignment. Resolves to the app and the fixture. */
export async function renderFixture(fixture) {
  const app = await renderSignedInApp({ server: fixture.server });
  await openAssignment();
  return { ...app, ...fixture };
}

/** The detail screen of an assignment that has one plan and `observations`. */
export function renderAssignment({ observations = [], ...options } = {}) {
  const fixture = createAssignmentServer(options);
  const { office } = fixture;
  const assignmentId = fixture.assignment.id;
  return renderFixture({
    ...fixture,
    floorPlan: office.addFloorPlan({ assignmentId }),
    observations: observations.map((fields) => office.addObservation({ assignmentId, ...fields })),
  });
}
