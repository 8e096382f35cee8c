const PARAMETER_PATTERN = /\$\w+/g;

/** Binds each `$name` in `sql` to `parameters.name`. Objects and arrays are bound as JSON text. */
function bindParameters(sql, parameters) {
  const bindings = {};
  for (const placeholder of new Set(sql.match(PARAMETER_PATTERN))) {
    const value = parameters[placeholder.slice(1)];
    if (value === undefined) throw new Error(`SQL parameter ${placeholder} is undefined`);
    const isJson = value !== null && typeof value === 'object';
    bindings[placeholder] = isJson ? JSON.stringify(value) : value;
  }
  return bindings;
}

export const getPropertyName = (column) =>
  column.replace(/_json$/, '').replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

function describeColumn(column) {
  const property = getPropertyName(column);
  if (column.endsWith('_json')) return { column, property, parse: JSON.parse };
  if (column.startsWith('is_')) return { column, property, parse: Boolean };
  return { column, property, parse: (value) => value };
}

/** Converts `tile_grid_json` to a parsed `tileGrid`, `is_new` to a boolean `isNew`, and so on. */
function mapRows(rows) {
  const columns = Object.keys(rows[0] ?? {}).map(describeColumn);
  return rows.map((row) => {
    const record = {};
    for (const { column, property, parse } of columns) record[property] = parse(row[column]);
    return record;
  });
}

/** Wraps an expo-sqlite database with named parameters and camelCase records. */
export function createConnection(sqlite) {
  async function selectAll(sql, parameters = {}) {
    return mapRows(await sqlite.getAllAsync(sql, bindParameters(sql, parameters)));
  }

  async function selectFirst(sql, parameters) {
    const [record = null] = await selectAll(sql, parameters);
    return record;
  }

  /** Resolves to the number of changed rows. */
  async function execute(sql, parameters = {}) {
    const { changes } = await sqlite.runAsync(sql, bindParameters(sql, parameters));
    return changes;
  }

  return { selectAll, selectFirst, execute };
}
