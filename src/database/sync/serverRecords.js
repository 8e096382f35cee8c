import { getPropertyName } from '../connection.js';

// Bounds the JSON text that one statement serialises on the JavaScript thread.
const RECORDS_PER_STATEMENT = 500;

const copyColumns = (columns) =>
  columns.map((column) => `${column} = excluded.${column}`).join(', ');

/** Returns a function that stores wire records in `table`, many per statement. */
function createUpsert({ table, columns, constants = {}, onConflict }) {
  const fields = columns.map(getPropertyName);
  const values = [...columns.map((_, index) => `value ->> ${index}`), ...Object.values(constants)];
  // As materialised JSONB, a row is parsed once instead of once per column.
  const sql = `WITH records AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each($rows))
    INSERT INTO ${table} (${[...columns, ...Object.keys(constants)].join(', ')})
    SELECT ${values.join(', ')} FROM records WHERE true
    ON CONFLICT DO UPDATE SET ${onConflict}`;

  return async function upsertRecords(transaction, records) {
    for (let start = 0; start < records.length; start += RECORDS_PER_STATEMENT) {
      const rows = records
        .slice(start, start + RECORDS_PER_STATEMENT)
        .map((record) => fields.map((field) => record[field]));
      await transaction.execute(sql, { rows });
    }
  };
}

export const upsertTemplates = createUpsert({
  table: 'templates',
  columns: ['id', 'version', 'name', 'fields_json'],
  onConflict: copyColumns(['name', 'fields_json']),
});

export const STATUS_COLUMNS = ['status', 'started_at', 'completed_at', 'status_updated_at'];
const OFFICE_COLUMNS = [
  'site_name',
  'building',
  'address_text',
  'description',
  'due_date',
  'template_id',
  'created_at',
  'updated_at',
];

/** Only the status can be edited on the device, so only the status is protected while unsynced. */
export const upsertAssignments = createUpsert({
  table: 'assignments',
  columns: ['id', ...OFFICE_COLUMNS, ...STATUS_COLUMNS],
  onConflict: [
    'is_unassigned = 0',
    copyColumns(OFFICE_COLUMNS),
    ...STATUS_COLUMNS.map(
      (column) => `${column} = iif(sync_state = 'synced', excluded.${column}, ${column})`,
    ),
  ].join(', '),
});

const FLOOR_PLAN_COLUMNS = [
  'assignment_id',
  'level_label',
  'image_key',
  'thumbnail_key',
  'tile_grid_json',
  'width_px',
  'height_px',
  'created_at',
  'updated_at',
];

/** A plan's image is immutable, so its downloaded files stay valid. */
export const upsertFloorPlans = createUpsert({
  table: 'floor_plans',
  columns: ['id', ...FLOOR_PLAN_COLUMNS],
  onConflict: copyColumns(FLOOR_PLAN_COLUMNS),
});

export const OBSERVATION_COLUMNS = [
  'assignment_id',
  'number',
  'floor_plan_id',
  'author_id',
  'title',
  'severity',
  'note',
  'pin_x',
  'pin_y',
  'drawing_json',
  'template_id',
  'template_version',
  'values_json',
  'created_at',
  'updated_at',
  'deleted_at',
];

/** An unsynced row is left alone: its push settles the conflict and returns the server's record. */
export const upsertObservations = createUpsert({
  table: 'observations',
  columns: ['id', ...OBSERVATION_COLUMNS],
  onConflict: `${copyColumns(OBSERVATION_COLUMNS)} WHERE sync_state = 'synced'`,
});

export const PHOTO_COLUMNS = [
  'observation_id',
  'media_key',
  'width_px',
  'height_px',
  'taken_at',
  'drawing_json',
  'created_at',
  'updated_at',
  'deleted_at',
];

export const upsertPhotos = createUpsert({
  table: 'photos',
  columns: ['id', ...PHOTO_COLUMNS],
  constants: { upload_state: "'uploaded'" },
  onConflict: `${copyColumns([...PHOTO_COLUMNS, 'upload_state'])},
    local_path = iif(media_key = excluded.media_key, local_path, NULL)
    WHERE sync_state = 'synced'`,
});
