import { createEmptyContent } from '../domain/observationContent.js';
import { formatTimestamp } from '../domain/timestamps.js';
import { getLatestTemplate } from './templates.js';

export function getDraft(database, observationId) {
  return database.selectFirst('SELECT * FROM drafts WHERE observation_id = $observationId', {
    observationId,
  });
}

/** Every draft on the device, newest first. `number` is null for a new observation. */
export function listDraftSummaries(database) {
  return database.selectAll(
    `SELECT d.observation_id, d.assignment_id, d.is_new, o.number,
       d.content_json ->> 'title' AS title, d.content_json ->> 'floorPlanId' AS floor_plan_id,
       d.content_json ->> 'pinX' AS pin_x, d.content_json ->> 'pinY' AS pin_y
     FROM drafts d LEFT JOIN observations o ON o.id = d.observation_id
     ORDER BY d.updated_at DESC`,
  );
}

function upsertDraft(transaction, { observationId, assignmentId, isNew, content, nowMs }) {
  return transaction.execute(
    `INSERT OR REPLACE INTO drafts (observation_id, assignment_id, is_new, content_json, updated_at)
     SELECT $observationId, id, $isNew, $content, $now FROM assignments
     WHERE id = $assignmentId AND $isNew <> EXISTS (
       SELECT 1 FROM observations WHERE id = $observationId AND deleted_at IS NULL)`,
    { observationId, assignmentId, isNew: Number(isNew), content, now: formatTimestamp(nowMs) },
  );
}

/**
 * Stores the form's unvalidated content. A write that arrives after the observation was saved
 * (`isNew`) or deleted (not `isNew`), or after its assignment was deleted, is ignored.
 * With `isSilent` the subscribers are not told, so lists of drafts are stale until the next write.
 */
export function saveDraft(database, { isSilent = false, ...draft }) {
  return database.write(isSilent ? [] : ['drafts'], (transaction) =>
    upsertDraft(transaction, draft),
  );
}

/** Stores the draft of a new observation that has a `placement` and no other content yet. */
export function savePlacementDraft(database, { templateId, placement, ...draft }) {
  return database.write(['drafts'], async (transaction) => {
    const template = await getLatestTemplate(transaction, templateId);
    if (!template) return;
    const content = { ...createEmptyContent(template), ...placement };
    await upsertDraft(transaction, { ...draft, isNew: true, content });
  });
}

export function deleteDraftRow(transaction, observationId) {
  return transaction.execute('DELETE FROM drafts WHERE observation_id = $observationId', {
    observationId,
  });
}

/** Photos are deleted only with the draft of an observation that was never saved. */
export function discardDraft(database, observationId) {
  return database.write(['drafts', 'photos'], async (transaction) => {
    await deleteDraftRow(transaction, observationId);
    await transaction.execute(
      `DELETE FROM photos WHERE observation_id = $observationId
         AND NOT EXISTS (SELECT 1 FROM observations WHERE id = $observationId)`,
      { observationId },
    );
  });
}

/** For a form without changes. A draft that holds photos stays, so that they are not lost. */
export function discardUnchangedDraft(database, observationId) {
  return database.write(['drafts'], (transaction) =>
    transaction.execute(
      `DELETE FROM drafts WHERE observation_id = $observationId
         AND NOT (is_new AND EXISTS (SELECT 1 FROM photos WHERE observation_id = $observationId))`,
      { observationId },
    ),
  );
}
