-- Up Migration

-- Millisecond precision and a four-digit year, so that a value survives the round trip through JSON.
CREATE DOMAIN instant AS timestamptz(3)
  CHECK (VALUE >= '1000-01-01Z' AND VALUE < '9000-01-01Z');

CREATE DOMAIN media_key AS text
  CHECK (VALUE ~ '^(photos|plans)/[\w-]+\.(jpg|png)$');

CREATE FUNCTION format_instant(value timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE FUNCTION is_valid_drawing(drawing jsonb) RETURNS boolean
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
  IF jsonb_typeof(drawing) <> 'array' OR jsonb_array_length(drawing) > 200 THEN
    RETURN false;
  END IF;
  -- A missing property or a wrong type makes a strict predicate unknown, which fails the count.
  -- The unary plus does that for null, which a comparison alone accepts.
  RETURN (
    SELECT count(*) = jsonb_array_length(drawing) AND coalesce(sum(point_count::int), 0) <= 10000
    FROM jsonb_path_query(drawing, 'strict $[*] ? (
      @.color like_regex "^#[0-9A-Fa-f]{6}$"
      && (@.kind == "path" && @.points.size() >= 1
        || (@.kind == "line" || @.kind == "rect") && @.points.size() == 2)
      && !(@.points[*].size() != 2)
      && !(@.points[*][*] < 0 || +@.points[*][*] > 1)
    ).points.size()') AS point_count
  );
END $$;

CREATE FUNCTION is_valid_template_values(template_values jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN jsonb_typeof(template_values) = 'object'
  AND NOT template_values @? 'strict $.* ? (
    @.type() == "object" || @.type() == "array" && exists(@[*] ? (@.type() != "string"))
  )';

CREATE FUNCTION is_valid_template_fields(fields jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN jsonb_array_length(fields) <= 300 AND jsonb_array_length(fields) = (
  SELECT count(DISTINCT field_key)
  FROM jsonb_path_query(fields, 'strict $[*] ? (
    @.key like_regex "\\S" && @.label like_regex "\\S" && @.required.type() == "boolean"
    && (@.type like_regex "^(text|number|boolean|date)$" && @.options == null
      || @.type like_regex "^(multi)?choice$" && @.options.size() >= 1 && @.options.size() <= 500
        && !exists(@.options[*] ? (@.type() != "string")))
    && (@.min == null || @.min.type() == "number")
    && (@.max == null || @.max.type() == "number")
    && (@.min == null || @.max == null || @.min <= @.max)
    && (@.maxLength == null || @.maxLength >= 1 && @.maxLength == @.maxLength.floor())
  ).key') AS field_key
);

-- The body is a string because pg_dump writes a parsed path without the parentheses before
-- .ceiling(), and the restored check would then reject valid rows.
CREATE FUNCTION is_valid_tile_grid(tile_grid jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE STRICT AS $$
SELECT coalesce(tile_grid @@ 'strict
  $.widthPx >= 1 && $.heightPx >= 1 && $.tileSizePx >= 1
  && $.columnCount == ($.widthPx / $.tileSizePx).ceiling()
  && $.rowCount == ($.heightPx / $.tileSizePx).ceiling()
  && $.keys.size() == $.columnCount * $.rowCount
  && !exists($.keys[*] ? (@.type() != "string"))', false);
$$;

CREATE FUNCTION list_plan_media_keys(image_key text, thumbnail_key text, tile_grid jsonb)
RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN array_remove(ARRAY[image_key, thumbnail_key], NULL)
  || ARRAY(SELECT jsonb_array_elements_text(tile_grid -> 'keys'));
