import { validateObservation } from './validation.js';

/**
 * Returns the reasons why an assignment cannot be marked complete, or none. A draft blocks too:
 * a completed assignment is read-only, so the draft could no longer be saved.
 */
export function getCompletionBlockers({ observations, templates, drafts }) {
  const blockers = observations.length === 0 ? [{ type: 'noObservations' }] : [];
  for (const { observationId, number, title } of drafts) {
    blockers.push({ type: 'draft', observationId, number, title });
  }
  for (const observation of observations) {
    const { id: observationId, number, title, templateId, templateVersion } = observation;
    const template = templates.find(
      ({ id, version }) => id === templateId && version === templateVersion,
    );
    const errorCount = Object.keys(validateObservation(observation, template)).length;
    if (errorCount > 0)
      blockers.push({ type: 'invalid', observationId, number, title, errorCount });
  }
  return blockers;
}
