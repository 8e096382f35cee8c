import { readFileSync } from 'node:fs';
import { createSeedAssignments } from './assignments.js';
import { LOGINS } from './logins.js';
import { TEMPLATES } from './templates.js';

const readImage = ({ filePath, ...fields }) => ({ ...fields, imageBytes: readFileSync(filePath) });

function addAssignment(office, { plans, observations, ...fields }) {
  const { id: assignmentId } = office.addAssignment(fields);
  const planIds = new Map(
    plans.map((plan) => [plan, office.addFloorPlan({ assignmentId, ...readImage(plan) }).id]),
  );

  for (const { plan, photos, ...content } of observations) {
    const { id: observationId } = office.addObservation({
      ...content,
      assignmentId,
      floorPlanId: planIds.get(plan) ?? null,
      updatedAt: content.createdAt,
    });
    for (const photo of photos) {
      office.addPhoto({ observationId, takenAt: content.createdAt, ...readImage(photo) });
    }
  }
}

/** Fills an empty in-memory server. The assignments go to the first login. */
export function seedFakeServer({ office }, now) {
  for (const login of LOGINS) office.addUser(login);
  const templateIds = new Map(
    TEMPLATES.map((template) => [template, office.addTemplate(template).id]),
  );
  for (const { template, ...assignment } of createSeedAssignments(now)) {
    addAssignment(office, { ...assignment, templateId: templateIds.get(template) });
  }
}
