import { findSchemaViolation, listSchemaProperties } from '../../apiSchemas.js';
import { rejectRecord } from './results.js';

const pickProperties = (record, names) =>
  Object.fromEntries(names.filter((name) => name in record).map((name) => [name, record[name]]));

/**
 * Rejects each invalid record on its own, and passes the others to `storeRecords`, which returns a
 * decision for each. Returns the PushResults in request order.
 *
 * @param {(record: object) => string | null} [options.findViolation] Rules beyond the schema.
 */
export async function pushRecords(records, { schemaName, findViolation, storeRecords }) {
  const propertyNames = listSchemaProperties(schemaName);
  const validRecords = new Map();
  const rejections = records.map((record) => {
    const violation = findSchemaViolation(schemaName, record) ?? findViolation?.(record);
    if (violation) return rejectRecord('invalid_record', violation);
    if (validRecords.has(record.id)) return rejectRecord('duplicate_id');
    validRecords.set(record.id, pickProperties(record, propertyNames));
    return null;
  });

  const decisions = validRecords.size > 0 ? await storeRecords([...validRecords.values()]) : [];
  return records.map((record, index) => ({
    id: typeof record?.id === 'string' ? record.id : null,
    ...(rejections[index] ?? decisions.shift()).result,
  }));
}
