import { queryPrepared } from '../database/queryPrepared.js';

/** Runs `sql` with `rows` as the JSON array $1. An empty batch costs no round trip. */
export async function writeRows(database, sql, rows, ...parameters) {
  if (rows.length > 0) await queryPrepared(database, sql, [JSON.stringify(rows), ...parameters]);
}
