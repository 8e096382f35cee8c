import { NO_PLACEMENT } from '../../src/domain/placement.js';
import { createRejection, processBatch, storeLastWrite } from './pushResults.js';
import { createJsonResponse } from './responses.js';
import { findAccess, getTemplateKey } from './store.js';

function listTakenNumbers(store, assignmentId) {
  return [...store.observations.list(), ...store.reservedNumbers.values()]
    .filter((observation) => observation.assignmentId === assignmentId)
    .map((observation) => observation.number);
}

export function getNextFreeNumber(store, assignmentId) {
  return Math.max(0, ...listTakenNumbers(store, assignmentId)) + 1;
}

/** Makes each new observation collide once, as if another device had taken its number. */
export function reserveNumbers(store, observations) {
  for (const { id, assignmentId, number } of observations) {
    if (store.observations.get(id) || store.reservedNumbers.has(id)) continue;
    store.reservedNumbers.set(id, { assignmentId, number });
  }
}

function findRejectionReason(store, user, sent, access) {
  if (!access) return 'unknown_assignment';

  const existing = store.observations.get(sent.id);
  if (existing && existing.assignmentId !== sent.assignmentId) return 'id_conflict';
  if (existing && access.isRevoked && existing.authorId !== user.id) return 'not_assigned';

  const floorPlan = store.floorPlans.get(sent.floorPlanId);
  if (floorPlan && floorPlan.assignmentId !== sent.assignmentId) return 'unknown_floor_plan';

  const templateKey = getTemplateKey({ id: sent.templateId, version: sent.templateVersion });
  return store.templates.get(templateKey) ? null : 'unknown_template';
}

function applyServerFields(store, user, sent) {
  const existing = store.observations.get(sent.id) ?? { ...sent, authorId: user.id };
  const { number, authorId, createdAt, templateId, templateVersion } = existing;
  const hasLostPlan =
    sent.floorPlanId && store.floorPlans.get(sent.floorPlanId)?.deletedAt !== null;
  return {
    ...sent,
    number,
    authorId,
    createdAt,
    templateId,
    templateVersion,
    ...(hasLostPlan && NO_PLACEMENT),
  };
}

function processObservation(store, user, sent) {
  const { id, assignmentId } = sent;
  const access = findAccess(store, user, assignmentId);
  const reason = findRejectionReason(store, user, sent, access);
  if (reason) return createRejection(sent, reason);
  if (store.assignments.get(assignmentId).deletedAt) return { id, status: 'deleted' };

  if (!store.observations.get(id) && listTakenNumbers(store, assignmentId).includes(sent.number)) {
    return { id, status: sent.deletedAt ? 'deleted' : 'duplicate_number' };
  }
  const candidate = applyServerFields(store, user, sent);
  return storeLastWrite(store.observations, { sent, candidate, access });
}

export function pushObservations({ store, user, body: { observations } }) {
  const results = processBatch(observations, 'Observation', (sent) =>
    processObservation(store, user, sent),
  );

  const offeredNumbers = new Map();
  results.forEach((result, index) => {
    if (result.status !== 'duplicate_number') return;
    const { assignmentId } = observations[index];
    result.nextFreeNumber = offeredNumbers.has(assignmentId)
      ? offeredNumbers.get(assignmentId) + 1
      : getNextFreeNumber(store, assignmentId);
    offeredNumbers.set(assignmentId, result.nextFreeNumber);
  });
  return createJsonResponse({ results }, offeredNumbers.size > 0 ? 409 : 200);
}
