import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { load as parseYaml } from 'js-yaml';

// Relative to the repository root, where npm runs scripts. Jest has no import.meta.url.
export const OPENAPI_DOCUMENT = parseYaml(readFileSync('server/openapi.yaml', 'utf8'));

const ajv = addFormats(new Ajv({ strict: false })).addSchema(OPENAPI_DOCUMENT, 'openapi');

/** Describes how `value` violates the schema at the JSON `pointer`, or returns null. */
export function findSchemaViolation(pointer, value) {
  const validate = ajv.getSchema(`openapi${pointer}`);
  return validate(value) ? null : ajv.errorsText(validate.errors);
}

export function getSchemaFields(schemaName) {
  return Object.keys(OPENAPI_DOCUMENT.components.schemas[schemaName].properties);
}
