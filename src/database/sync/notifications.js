import { formatTimestamp } from '../../domain/timestamps.js';
import { IDS } from '../sqlFragments.js';

export async function insertNotifications(transaction, { type, detailsList, nowMs }) {
  if (detailsList.length === 0) return;
  await transaction.execute(
    `INSERT INTO notifications (type, details_json, created_at)
     SELECT $type, value, $now FROM json_each($detailsList)`,
    { type, detailsList, now: formatTimestamp(nowMs) },
  );
}

/** Selects the details that name an observation `o`. Callers append joins and conditions. */
export const SELECT_OBSERVATION_DETAILS = `
  SELECT o.assignment_id, o.id AS observation_id, a.site_name, o.title, o.number
  FROM observations o LEFT JOIN assignments a ON a.id = o.assignment_id`;

export function listNotifications(database) {
  return database.selectAll(`
    SELECT n.*, a.id AS assignment_id, o.id AS observation_id,
      o.id IS NOT NULL AND o.deleted_at IS NULL AS is_observation_present
    FROM notifications n
    LEFT JOIN assignments a ON a.id = n.details_json ->> 'assignmentId'
    LEFT JOIN observations o ON o.id = n.details_json ->> 'observationId'
    ORDER BY n.id DESC`);
}

export function deleteNotifications(database, ids) {
  return database.write(['notifications'], (transaction) =>
    transaction.execute(`DELETE FROM notifications WHERE id IN ${IDS}`, { ids }),
  );
}
