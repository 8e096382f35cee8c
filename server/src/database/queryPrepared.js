const statementNames = new Map();

/**
 * Like `database.query(text, values)`, but each connection parses and plans `text` once. For the
 * statements of a routine sync that takes longer than their execution. `text` must be a constant.
 */
export function queryPrepared(database, text, values) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return database.query({ name: statementNames.get(text), text, values });
}
