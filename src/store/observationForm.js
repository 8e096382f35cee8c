import { getAssignment } from '../database/assignments.js';
import { getDraft } from '../database/drafts.js';
import { listFloorPlans } from '../database/floorPlans.js';
import { getDisplayedNumber, getObservation, listRecentTitles } from '../database/observations.js';
import { getLatestTemplate, getTemplate } from '../database/templates.js';
import { createEmptyContent, createSimilarContent } from '../domain/observationContent.js';

async function createNewContent(database, { template, similarToId }) {
  const source = similarToId ? await getObservation(database, similarToId) : null;
  return source ? createSimilarContent(source, template) : createEmptyContent(template);
}

/**
 * Reads what the form starts from, once: a cached query could be stale, and a repeated one would
 * replace typed text. `baseContent` is the content without the inspector's changes. Resolves to
 * null if the assignment or the template is not on the device.
 */
export function loadObservationForm({ assignmentId, observationId, similarToId }) {
  return async (dispatch, getState, { database }) => {
    const assignment = await getAssignment(database, assignmentId);
    if (!assignment) return null;

    const observation = await getObservation(database, observationId);
    const draft = await getDraft(database, observationId);
    const storedContent = draft?.content ?? observation;
    const template = storedContent
      ? await getTemplate(database, storedContent)
      : await getLatestTemplate(database, assignment.templateId);
    if (!template) return null;

    const baseContent =
      observation ?? (await createNewContent(database, { template, similarToId }));
    return {
      assignment,
      observationId,
      template,
      baseContent,
      content: storedContent ?? baseContent,
      isSaved: observation !== null,
      isRestored: draft !== null,
      floorPlans: await listFloorPlans(database, assignmentId),
      number: await getDisplayedNumber(database, { assignmentId, observationId }),
      recentTitles: observation ? [] : await listRecentTitles(database, assignmentId),
    };
  };
}
