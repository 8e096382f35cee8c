import { formatTimestamp } from '../../domain/timestamps.js';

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
